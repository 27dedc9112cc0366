from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from app.accounts.schemas import DeviceResponse
from app.auth.dependencies import CurrentSession
from app.auth.models import AuthSession
from app.auth.sessions import revoke_sessions
from app.auth.user_agents import describe_browser
from app.core.dependencies import CurrentTime, DbSession
from app.core.errors import NotFoundError
from app.core.pagination import Page, Pagination
from app.core.resources import Resource

SORT_COLUMNS = (AuthSession.expires_at, AuthSession.id)
DEFAULT_DEVICE_NAME = "Effleur app"

router = APIRouter(prefix="/account/devices", tags=[Resource.ACCOUNT])


def build_device_response(auth_session: AuthSession, current_session: AuthSession) -> DeviceResponse:
    browser_name = describe_browser(auth_session.user_agent)
    return DeviceResponse(
        id=auth_session.id,
        name=browser_name or auth_session.device_name or DEFAULT_DEVICE_NAME,
        is_browser=browser_name is not None,
        is_current=auth_session.id == current_session.id,
        last_used_at=auth_session.renewed_at or auth_session.created_at,
    )


@router.get("")
async def list_devices(
    db_session: DbSession, current_session: CurrentSession, pagination: Pagination, current_time: CurrentTime
) -> Page[DeviceResponse]:
    """Return the account's sessions in all of its businesses, the one used last first."""
    query = select(AuthSession).where(
        AuthSession.user_id == current_session.user_id, AuthSession.expires_at > current_time
    )
    auth_sessions = await db_session.scalars(pagination.restrict_query(query, SORT_COLUMNS, is_descending=True))
    return pagination.build_page(
        lambda auth_session: build_device_response(auth_session, current_session), auth_sessions.all(), SORT_COLUMNS
    )


@router.delete("/{device_id}", status_code=204)
async def sign_out_device(
    device_id: UUID, db_session: DbSession, current_session: CurrentSession, current_time: CurrentTime
) -> None:
    """The device gets `session_revoked` on its next request, and erases its cached records."""
    is_own_device = (AuthSession.id == device_id) & (AuthSession.user_id == current_session.user_id)
    if await revoke_sessions(db_session, is_own_device, current_time) == 0:
        raise NotFoundError(f"account has no session with id={device_id}")
