"""The text of an appointment's receipt.

Insurers reimburse treatments, so the service, its length and the license appear only once the client has attended.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment, AppointmentStatus
from app.businesses.models import Business
from app.clients.models import Client
from app.core.errors import NotFoundError
from app.core.formatting import format_clock_time, format_full_date
from app.members.models import Member
from app.payments.balances import list_succeeded_payments
from app.payments.labels import METHOD_LABELS
from app.payments.ledger import calculate_paid_tax
from app.payments.models import Payment, PaymentKind, Receipt
from app.services.models import Service

# status: (the line's label, the notice above it)
UNATTENDED_TEXTS = {
    AppointmentStatus.BOOKED: ("Prepayment", "This is a prepayment. It is not a receipt for a treatment."),
    AppointmentStatus.CANCELLED: ("Cancellation fee", "The appointment was cancelled. No treatment was provided."),
    AppointmentStatus.NO_SHOW: ("Missed appointment fee", "The appointment was missed. No treatment was provided."),
}

# (label, amount_cents)
AmountLine = tuple[str, int]


@dataclass(frozen=True)
class VisitDescription:
    details: list[tuple[str, str]]
    main_line: AmountLine
    tax_cents: int
    discount_cents: int = 0
    due_cents: int = 0
    notice: str | None = None


@dataclass(frozen=True)
class ReceiptContent:
    number: str
    client: Client
    notice: str | None
    details: list[tuple[str, str]]
    charge_lines: list[AmountLine]
    payment_lines: list[AmountLine]
    due_cents: int


def sum_lines(lines: Sequence[AmountLine]) -> int:
    return sum(amount_cents for _label, amount_cents in lines)


def sum_retained_tips(payments: Sequence[Payment]) -> int:
    return sum(-payment.tip_cents if payment.kind == PaymentKind.REFUND else payment.tip_cents for payment in payments)


def format_tax_label(appointment: Appointment) -> str:
    return f"Tax ({Decimal(appointment.tax_rate_ppm).scaleb(-4).normalize():f}%)"


def build_payment_line(payment: Payment, business: Business) -> AmountLine:
    date_text = format_full_date(payment.created_at.astimezone(business.zone_info))
    method_text = METHOD_LABELS[payment.method]
    if payment.card_last_digits:
        method_text += f" ending in {payment.card_last_digits}"
    if payment.kind == PaymentKind.REFUND:
        return f"{date_text} · Refund · {method_text}", -payment.amount_cents
    return f"{date_text} · {method_text}", payment.amount_cents


def describe_unattended_visit(appointment: Appointment, start_text: str) -> VisitDescription:
    label, notice = UNATTENDED_TEXTS[appointment.status]
    tax_cents = calculate_paid_tax(appointment)
    return VisitDescription(
        details=[("Scheduled for", start_text)],
        main_line=(label, appointment.paid_cents - tax_cents),
        tax_cents=tax_cents,
        notice=notice,
    )


async def describe_visit(db_session: AsyncSession, business: Business, appointment: Appointment) -> VisitDescription:
    local_start = appointment.starts_at.astimezone(business.zone_info)
    start_text = f"{format_full_date(local_start)}, {format_clock_time(local_start)}"
    if appointment.status in UNATTENDED_TEXTS:
        return describe_unattended_visit(appointment, start_text)

    service = await db_session.get_one(Service, appointment.service_id)
    member = await db_session.get_one(Member, appointment.member_id)
    details = [("Date of service", start_text), ("Therapist", member.display_name)]
    if member.license_number:
        details.append(("License number", member.license_number))
    return VisitDescription(
        details=details,
        main_line=(f"{service.name}, {appointment.duration_min} minutes", appointment.price_cents),
        tax_cents=appointment.tax_cents,
        discount_cents=appointment.discount_cents,
        due_cents=appointment.balance_cents,
    )


async def load_receipt_content(
    db_session: AsyncSession, business: Business, appointment: Appointment
) -> ReceiptContent:
    number = await db_session.scalar(select(Receipt.number).where(Receipt.appointment_id == appointment.id))
    if number is None:
        raise NotFoundError(f"appointment id={appointment.id} has no succeeded payment")
    client = await db_session.get_one(Client, appointment.client_id)
    payments = await list_succeeded_payments(db_session, appointment)
    visit = await describe_visit(db_session, business, appointment)
    adjustments = [
        ("Discount", -visit.discount_cents),
        (format_tax_label(appointment), visit.tax_cents),
        ("Tip", sum_retained_tips(payments)),
    ]
    return ReceiptContent(
        number=f"{number:05}",
        client=client,
        notice=visit.notice,
        details=[("Client", client.full_name), *visit.details],
        charge_lines=[visit.main_line, *((label, amount_cents) for label, amount_cents in adjustments if amount_cents)],
        payment_lines=[build_payment_line(payment, business) for payment in payments],
        due_cents=visit.due_cents,
    )
