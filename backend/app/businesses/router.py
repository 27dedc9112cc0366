from uuid import UUID

from fastapi import APIRouter

from app.auth.dependencies import CurrentMember, FullAccessMember
from app.businesses.locking import lock_business
from app.businesses.schemas import BusinessResponse, BusinessUpdate
from app.businesses.updates import apply_business_update
from app.businesses.visibility import get_visible_business
from app.core.dependencies import DbSession
from app.core.pagination import Page
from app.core.resources import Resource

router = APIRouter(prefix="/businesses", tags=[Resource.BUSINESSES])


@router.get("")
async def list_businesses(current_member: CurrentMember) -> Page[BusinessResponse]:
    """Return the business of the current session."""
    return Page(items=[BusinessResponse.model_validate(current_member.business)])


@router.put("/{business_id}")
async def update_business(
    business_id: UUID, business_update: BusinessUpdate, db_session: DbSession, current_member: FullAccessMember
) -> BusinessResponse:
    business = await lock_business(db_session, get_visible_business(current_member, business_id).id)
    await apply_business_update(db_session, business, business_update)
    return BusinessResponse.model_validate(business)
