"""A payment gateway that moves no money. It approves every card except the test cards below."""

import re
import secrets
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter
from pydantic import AfterValidator, Field
from sqlalchemy import Row, case, func, insert, or_, select
from sqlalchemy.ext.asyncio import AsyncConnection

from app.core.field_errors import create_field_error
from app.core.schemas import ApiSchema
from app.payments.gateway import AccountConnection, AccountRequest, ChargeRequest, GatewayResult, Reader, RefundRequest
from app.payments.models import PaymentStatus
from app.settings import Settings
from dev.fake_ledger import LEDGER_ENTRIES, FakeLedger

APPROVED_CARD_NUMBER = "4242424242424242"
DECLINED_CARD_NUMBER = "4000000000000002"
# This card is charged, but the first call for each payment times out.
TIMEOUT_CARD_NUMBER = "4000000000000119"

OUTCOME_BY_CARD_NUMBER = {DECLINED_CARD_NUMBER: "decline", TIMEOUT_CARD_NUMBER: "timeout"}
# mobile/dev/fakeCardReader.js issues tokens of the same form.
CARD_TOKEN_PATTERN = re.compile(r"tok_(?P<outcome>approve|decline|timeout)_(?P<last_digits>[0-9]{4})_\w+")
FAKE_READER = Reader(
    id="reader_front_desk",
    name="Front desk reader",
    service_uuid="7e1f0001-5c3a-4b8e-9d52-0a6f3c1e8b47",
    characteristic_uuid="7e1f0002-5c3a-4b8e-9d52-0a6f3c1e8b47",
)

router = APIRouter(prefix="/dev", include_in_schema=False)


def validate_card_number(number: str) -> str:
    digits = re.sub(r"[\s-]", "", number)
    if not re.fullmatch(r"[0-9]{12,19}", digits):
        raise create_field_error("Enter the long number on the card.")
    return digits


def validate_cvc(cvc: str) -> str:
    if not re.fullmatch(r"[0-9]{3,4}", cvc):
        raise create_field_error("Enter 3 or 4 digits.")
    return cvc


class CardDetails(ApiSchema):
    number: Annotated[str, AfterValidator(validate_card_number)]
    expiry_month: int = Field(ge=1, le=12)
    expiry_year: int = Field(ge=0, le=9999)
    cvc: Annotated[str, AfterValidator(validate_cvc)]


def generate_card_token(card_number: str) -> str:
    return f"tok_{OUTCOME_BY_CARD_NUMBER.get(card_number, 'approve')}_{card_number[-4:]}_{secrets.token_hex(8)}"


@router.post("/card-tokens")
async def create_card_token(card: CardDetails) -> dict[str, str]:
    return {"cardToken": generate_card_token(card.number)}


def format_account_id(business_id: UUID) -> str:
    return f"acct_{business_id.hex[:16]}"


def format_provider_ref(entry_id: UUID) -> str:
    return f"txn_{entry_id.hex[:16]}"


def build_result(entry: Row[*tuple[Any, ...]]) -> GatewayResult:
    return GatewayResult(PaymentStatus(entry.status), format_provider_ref(entry.id), entry.card_last_digits)


async def find_result(connection: AsyncConnection, account_id: str, entry_id: UUID) -> GatewayResult | None:
    entry = (await connection.execute(select(LEDGER_ENTRIES).filter_by(id=entry_id, account_id=account_id))).first()
    return build_result(entry) if entry else None


async def insert_entry(
    connection: AsyncConnection, request: ChargeRequest | RefundRequest, *, is_approved: bool, **column_values: object
) -> GatewayResult:
    statement = insert(LEDGER_ENTRIES).values(
        account_id=request.account_id,
        amount_cents=request.amount_cents,
        status=PaymentStatus.SUCCEEDED if is_approved else PaymentStatus.FAILED,
        **column_values,
    )
    return build_result((await connection.execute(statement.returning(LEDGER_ENTRIES))).one())


async def sum_unrefunded_cents(connection: AsyncConnection, request: RefundRequest) -> int:
    columns = LEDGER_ENTRIES.columns
    signed_amount = case((columns.charge_id.is_(None), columns.amount_cents), else_=-columns.amount_cents)
    query = select(func.sum(signed_amount)).where(
        columns.account_id == request.account_id,
        columns.status == PaymentStatus.SUCCEEDED,
        or_(columns.id == request.payment_id, columns.charge_id == request.payment_id),
    )
    return await connection.scalar(query) or 0


class FakePaymentGateway:
    def __init__(self, settings: Settings) -> None:
        self.ledger = FakeLedger(settings.database_url)

    def get_tokenization_url(self) -> str:
        # Relative, because a phone reaches the development server under another host name than a browser does.
        return "/dev/card-tokens"

    async def connect_account(self, request: AccountRequest) -> AccountConnection:
        return AccountConnection(account_id=format_account_id(request.business_id))

    async def charge(self, request: ChargeRequest) -> GatewayResult:
        token_match = CARD_TOKEN_PATTERN.fullmatch(request.card_token)
        outcome, last_digits = token_match.groups() if token_match else ("decline", None)
        async with self.ledger.begin_transaction(request.account_id) as connection:
            if stored_result := await find_result(connection, request.account_id, request.payment_id):
                return stored_result
            result = await insert_entry(
                connection,
                request,
                is_approved=outcome != "decline",
                id=request.payment_id,
                card_last_digits=last_digits,
            )
        if outcome == "timeout":
            raise TimeoutError(f"simulated timeout after charging payment_id={request.payment_id}")
        return result

    async def get_charge(self, account_id: str, payment_id: UUID) -> GatewayResult | None:
        async with self.ledger.begin_transaction(account_id) as connection:
            return await find_result(connection, account_id, payment_id)

    async def refund(self, request: RefundRequest) -> GatewayResult:
        async with self.ledger.begin_transaction(request.account_id) as connection:
            if stored_result := await find_result(connection, request.account_id, request.refund_id):
                return stored_result
            is_approved = request.amount_cents <= await sum_unrefunded_cents(connection, request)
            return await insert_entry(
                connection, request, is_approved=is_approved, id=request.refund_id, charge_id=request.payment_id
            )

    async def list_readers(self, account_id: str) -> list[Reader]:
        return [FAKE_READER]
