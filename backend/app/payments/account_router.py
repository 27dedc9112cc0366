from fastapi import APIRouter

from app.auth.dependencies import CurrentMember, OwnerMember
from app.core.dependencies import Context, DbSession
from app.core.pagination import Page
from app.core.resources import Resource
from app.payments.accounts import build_account_response, connect_account, fetch_readers
from app.payments.schemas import PaymentAccountResponse, ReaderResponse

router = APIRouter(prefix="/payments", tags=[Resource.BUSINESSES])


@router.get("/account")
async def get_payment_account(context: Context, current_member: CurrentMember) -> PaymentAccountResponse:
    return build_account_response(context, current_member.business)


@router.post("/account")
async def connect_payment_account(
    context: Context, db_session: DbSession, current_member: OwnerMember
) -> PaymentAccountResponse:
    """When the response has onboardingUrl, the owner completes that page and the request is repeated."""
    return await connect_account(context, db_session, current_member)


@router.get("/readers")
async def list_readers(context: Context, db_session: DbSession, current_member: CurrentMember) -> Page[ReaderResponse]:
    readers = await fetch_readers(context, db_session, current_member.business)
    return Page(items=[ReaderResponse.model_validate(reader) for reader in readers])
