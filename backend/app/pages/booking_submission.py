"""Submits the details form, and chooses the page for each outcome."""

from urllib.parse import urlsplit

from fastapi import Response
from fastapi.responses import RedirectResponse
from sqlalchemy.ext.asyncio import AsyncSession

from app.booking.bookings import submit_booking
from app.booking.schemas import BookingRequest
from app.core.context import ServerContext
from app.core.errors import SlotUnavailableError, ValidationFailedError
from app.pages.booking_flow import BookingFlow, render_step
from app.pages.routing import validate_form
from app.pages.time_picker import TimePicker, load_time_picker
from app.payments.errors import PaymentDeclinedError
from app.payments.gateway_calls import get_gateway_account

DETAIL_FIELD_NAMES = ("id", "firstName", "lastName", "email", "phone", "smsOptIn")


async def load_flow_picker(db_session: AsyncSession, flow: BookingFlow) -> TimePicker:
    chosen_date = flow.local_start.date() if flow.local_start else None
    return await load_time_picker(db_session, flow.slot_search, flow.choice.date or chosen_date)


def render_details_step(
    context: ServerContext,
    flow: BookingFlow,
    values: dict[str, str],
    status_code: int = 200,
    *,
    errors: dict[str, str] | None = None,
    picker: TimePicker | None = None,
) -> Response:
    """With picker, the form also asks for a new time. Status 409 says that the previous one is gone."""
    return render_step(
        "booking/details.html",
        flow,
        status_code,
        values=values,
        errors=errors or {},
        picker=picker,
        is_slot_lost=status_code == SlotUnavailableError.status_code,
        has_sms=context.adapters.sms_sender is not None,
    )


def render_payment_step(
    context: ServerContext, flow: BookingFlow, details: dict[str, str], *, is_declined: bool
) -> Response:
    gateway, _account_id = get_gateway_account(context, flow.business)
    tokenization_url = gateway.get_tokenization_url()
    url_parts = urlsplit(tokenization_url)
    return render_step(
        "booking/payment.html",
        flow,
        PaymentDeclinedError.status_code if is_declined else 200,
        connect_origin=f"{url_parts.scheme}://{url_parts.netloc}" if url_parts.netloc else "'self'",
        tokenization_url=tokenization_url,
        details=details,
        is_declined=is_declined,
    )


async def submit_details_form(
    context: ServerContext, db_session: AsyncSession, flow: BookingFlow, form_values: dict[str, str]
) -> Response:
    details = {name: form_values[name] for name in DETAIL_FIELD_NAMES if name in form_values}
    try:
        booking = validate_form(BookingRequest, form_values | flow.choice.model_dump(by_alias=True))
        if booking.sms_opt_in and not booking.phone:
            raise ValidationFailedError({"phone": "Enter your mobile number to get a text reminder."})
        appointment = await submit_booking(context, db_session, flow.business, booking, flow.slot_search.current_time)
    except ValidationFailedError as error:
        if "id" in error.field_errors:
            raise
        # submit_booking asks for the card last, so the details and the slot are valid.
        if list(error.field_errors) == ["cardToken"] and flow.amount_due_cents > 0:
            return render_payment_step(context, flow, details, is_declined=False)
        return render_details_step(context, flow, details, error.status_code, errors=error.field_errors)
    except PaymentDeclinedError:
        return render_payment_step(context, flow, details, is_declined=True)
    except SlotUnavailableError as error:
        # Releases the business lock before the slots are listed.
        await db_session.commit()
        picker = await load_flow_picker(db_session, flow)
        return render_details_step(context, flow, details, error.status_code, picker=picker)
    if appointment is None:
        return render_step("booking/pending.html", flow, 202, details=details | {"cardToken": booking.card_token or ""})
    return RedirectResponse(f"{appointment.manage_path}?outcome=booked", 303)
