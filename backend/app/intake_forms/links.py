"""Issues links to the form, and resolves a link's token to the client that it is for."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment, AppointmentStatus
from app.appointments.visibility import get_visible_appointment
from app.businesses.models import Business
from app.clients.models import Client
from app.clients.visibility import get_visible_client
from app.core.errors import ValidationFailedError
from app.core.tokens import generate_token, hash_token
from app.intake_forms.emails import build_form_path, build_request_email
from app.intake_forms.models import IntakeLink
from app.intake_forms.schemas import IntakeLinkRequest
from app.members.models import Member
from app.messaging.models import MessageKind
from app.messaging.outbox import queue_email
from app.rate_limits.limiter import consume_rate_limit

LINK_LIFETIME = timedelta(days=30)
# How long after its appointment a manage token still opens the form.
APPOINTMENT_GRACE_PERIOD = timedelta(days=1)
EMAIL_RATE_LIMIT = "3/10 minutes"


@dataclass(frozen=True)
class FormTarget:
    """appointment is set when the token is its manage token."""

    business: Business
    client: Client
    appointment: Appointment | None = None


async def find_form_target(db_session: AsyncSession, token: str, current_time: datetime) -> FormTarget | None:
    query = select(Business, Client).join_from(Client, Business)
    link_query = query.join(IntakeLink, IntakeLink.client_id == Client.id).where(
        IntakeLink.token_hash == hash_token(token), IntakeLink.expires_at > current_time, Client.deleted_at.is_(None)
    )
    appointment_query = (
        query.add_columns(Appointment)
        .join(Appointment, Appointment.client_id == Client.id)
        .where(
            Appointment.manage_token == token,
            Appointment.status != AppointmentStatus.CANCELLED,
            Appointment.ends_at > current_time - APPOINTMENT_GRACE_PERIOD,
        )
    )
    row = (await db_session.execute(appointment_query)).first() or (await db_session.execute(link_query)).first()
    return FormTarget(*row) if row else None


async def get_link_client(db_session: AsyncSession, current_member: Member, link_request: IntakeLinkRequest) -> Client:
    client = await get_visible_client(db_session, current_member, link_request.client_id)
    if link_request.appointment_id:
        appointment = await get_visible_appointment(db_session, current_member, link_request.appointment_id)
        if appointment.client_id != client.id:
            raise ValidationFailedError({"appointmentId": "This appointment is for another client."})
    if client.deleted_at:
        raise ValidationFailedError({"clientId": "Restore this client before sending them a form."})
    return client


async def issue_link(
    db_session: AsyncSession, current_member: Member, link_request: IntakeLinkRequest, current_time: datetime
) -> str:
    """Return the path of a new link, which is emailed if link_request says so. Deletes the business's expired links."""
    business = current_member.business
    client = await get_link_client(db_session, current_member, link_request)
    token = generate_token()
    if link_request.sends_email:
        if client.email is None:
            raise ValidationFailedError({"clientId": "This client has no email address. Share the link instead."})
        await consume_rate_limit(db_session, f"intake_email:{client.id}", EMAIL_RATE_LIMIT, current_time)
        queue_email(
            db_session,
            MessageKind.INTAKE_REQUEST,
            client.email,
            build_request_email(business, client, token, LINK_LIFETIME.days),
            current_time,
            business_id=business.id,
            appointment_id=link_request.appointment_id,
        )
    await db_session.execute(
        delete(IntakeLink).where(IntakeLink.business_id == business.id, IntakeLink.expires_at <= current_time)
    )
    expires_at = current_time + LINK_LIFETIME
    db_session.add(
        IntakeLink(business_id=business.id, client_id=client.id, token_hash=hash_token(token), expires_at=expires_at)
    )
    return build_form_path(token)
