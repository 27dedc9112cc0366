from fastapi import APIRouter

from app.auth.dependencies import CurrentMember
from app.core.dependencies import DbSession
from app.core.pagination import Page, Pagination
from app.core.resources import Resource
from app.members.models import Member
from app.members.schemas import MemberResponse
from app.members.visibility import select_visible_members

SORT_COLUMNS = (Member.created_at, Member.id)

router = APIRouter(prefix="/members", tags=[Resource.MEMBERS])


@router.get("")
async def list_members(
    db_session: DbSession, current_member: CurrentMember, pagination: Pagination
) -> Page[MemberResponse]:
    members = await db_session.scalars(pagination.restrict_query(select_visible_members(current_member), SORT_COLUMNS))
    return pagination.build_page(MemberResponse.model_validate, members.all(), SORT_COLUMNS)
