"""The demo practice's payment account and payments. Card payments are in the fake gateway's ledger too."""

from collections.abc import Iterator
from datetime import datetime
from random import Random
from uuid import uuid4

from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment, AppointmentSource, AppointmentStatus
from app.payments.amounts import calculate_percentage
from app.payments.balances import assign_balance
from app.payments.deposits import calculate_deposit_cents
from app.payments.models import Payment, PaymentKind, PaymentMethod, PaymentStatus, Receipt
from dev.demo.practice import DemoPractice
from dev.fake_gateway import format_account_id, format_provider_ref
from dev.fake_ledger import LEDGER_ENTRIES, create_ledger_table

CHECKOUT_METHODS = (PaymentMethod.READER, PaymentMethod.IN_PERSON_CARD, PaymentMethod.CASH, PaymentMethod.EXTERNAL)
CHECKOUT_METHOD_WEIGHTS = (8, 5, 4, 1)
TIP_PERCENTS = (0, 0, 15, 15, 20, 20, 25)
# Indexes into the completed appointments, latest first.
UNPAID_INDEXES = (3, 9)
REFUNDED_INDEX = 4
REFUND_CENTS = 2000


def build_payment(
    appointment: Appointment, kind: PaymentKind, method: PaymentMethod, amount_cents: int, created_at: datetime
) -> Payment:
    payment_id = uuid4()
    return Payment(
        id=payment_id,
        business_id=appointment.business_id,
        appointment_id=appointment.id,
        client_id=appointment.client_id,
        amount_cents=amount_cents,
        tip_cents=0,
        kind=kind,
        method=method,
        status=PaymentStatus.SUCCEEDED,
        provider_ref=format_provider_ref(payment_id) if method.uses_gateway else None,
        card_last_digits=f"{appointment.client_id.int % 10_000:04}" if method.uses_gateway else None,
        created_at=created_at,
    )


def build_charges(appointment: Appointment, random: Random, *, is_paid: bool) -> Iterator[Payment]:
    deposit_cents = 0
    if appointment.source == AppointmentSource.ONLINE:
        deposit_cents = calculate_deposit_cents(appointment.price_cents, None)
        yield build_payment(
            appointment, PaymentKind.DEPOSIT, PaymentMethod.ONLINE_CARD, deposit_cents, appointment.created_at
        )
    if is_paid:
        [method] = random.choices(CHECKOUT_METHODS, CHECKOUT_METHOD_WEIGHTS)
        kind = PaymentKind.BALANCE if deposit_cents else PaymentKind.FULL
        charge = build_payment(appointment, kind, method, appointment.price_cents - deposit_cents, appointment.ends_at)
        charge.tip_cents = calculate_percentage(appointment.price_cents, random.choice(TIP_PERCENTS))
        charge.amount_cents += charge.tip_cents
        yield charge


def build_refund(appointment: Appointment, charge: Payment) -> Payment:
    refund = build_payment(appointment, PaymentKind.REFUND, charge.method, REFUND_CENTS, appointment.blocked_until)
    refund.original_payment_id = charge.id
    refund.refund_reason = "Session started late"
    return refund


async def copy_to_ledger(db_session: AsyncSession, account_id: str, payments: list[Payment]) -> None:
    await create_ledger_table(await db_session.connection())
    entries = [
        {
            "id": payment.id,
            "account_id": account_id,
            "charge_id": payment.original_payment_id,
            "amount_cents": payment.amount_cents,
            "status": payment.status,
        }
        for payment in payments
        if payment.method.uses_gateway
    ]
    await db_session.execute(insert(LEDGER_ENTRIES), entries)


async def create_payments(db_session: AsyncSession, practice: DemoPractice, appointments: list[Appointment]) -> None:
    random = Random(11)
    completed = [appointment for appointment in appointments if appointment.status == AppointmentStatus.COMPLETED]
    completed.sort(key=lambda appointment: appointment.ends_at, reverse=True)
    paid_ids = {appointment.id for index, appointment in enumerate(completed) if index not in UNPAID_INDEXES}

    all_payments: list[Payment] = []
    for appointment in appointments:
        payments = list(build_charges(appointment, random, is_paid=appointment.id in paid_ids))
        if appointment is completed[REFUNDED_INDEX]:
            payments.append(build_refund(appointment, payments[-1]))
        assign_balance(appointment, payments)
        all_payments += payments

    all_payments.sort(key=lambda payment: payment.created_at)
    appointment_ids = dict.fromkeys(payment.appointment_id for payment in all_payments)
    db_session.add_all(all_payments)
    db_session.add_all(
        Receipt(business_id=practice.business.id, appointment_id=appointment_id, number=number)
        for number, appointment_id in enumerate(appointment_ids, start=1)
    )
    practice.business.payment_account_id = account_id = format_account_id(practice.business.id)
    await copy_to_ledger(db_session, account_id, all_payments)
