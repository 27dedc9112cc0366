from uuid import UUID

from fastapi import APIRouter

from app.accounts.deletion import erase_business
from app.auth.dependencies import OwnerMember
from app.businesses.locking import lock_business
from app.businesses.visibility import get_visible_business
from app.core.dependencies import CurrentTime, DbSession
from app.core.resources import Resource
from app.core.schemas import ShortText

router = APIRouter(prefix="/businesses", tags=[Resource.BUSINESSES])


@router.delete("/{business_id}", status_code=204)
async def delete_business(
    business_id: UUID, name: ShortText, db_session: DbSession, current_member: OwnerMember, current_time: CurrentTime
) -> None:
    """Delete the business and all of its records. name must repeat the business's name."""
    business = await lock_business(db_session, get_visible_business(current_member, business_id).id)
    await erase_business(db_session, business, name, current_time)
