"""Stores forms and keeps the client's derived columns current. A caller that writes holds the business lock."""

from datetime import datetime, timedelta

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.appointments.models import Appointment
from app.businesses.models import Business
from app.clients.models import Client
from app.intake_forms.alerts import build_reported_alerts
from app.intake_forms.links import FormTarget
from app.intake_forms.models import IntakeForm
from app.intake_forms.questions import get_consent_text
from app.intake_forms.schemas import IntakeAnswers

# An identical form within this time is a double submit. A later one renews the consent.
DUPLICATE_WINDOW = timedelta(hours=1)


async def refresh_client_columns(db_session: AsyncSession, business: Business, client: Client) -> None:
    query = select(IntakeForm).filter_by(client_id=client.id).order_by(IntakeForm.created_at.desc())
    forms = (await db_session.scalars(query)).all()
    client.intake_submitted_at = forms[0].created_at
    client.reported_alerts = build_reported_alerts(forms, business.zone_info)


async def store_form(
    db_session: AsyncSession, target: FormTarget, answers: IntakeAnswers, current_time: datetime
) -> None:
    """Append a form. Client.version is unchanged, so that an edit that staff have open does not conflict."""
    column_values = answers.model_dump() | {
        "business_id": target.business.id,
        "client_id": target.client.id,
        "appointment_id": target.appointment.id if target.appointment else None,
        "consent_text": get_consent_text(target.business),
    }
    duplicate_query = select(IntakeForm.id).filter_by(**column_values)
    if await db_session.scalar(duplicate_query.where(IntakeForm.created_at > current_time - DUPLICATE_WINDOW)):
        return
    db_session.add(IntakeForm(**column_values, created_at=current_time))
    await refresh_client_columns(db_session, target.business, target.client)


async def set_alert_visibility(
    db_session: AsyncSession, business: Business, form: IntakeForm, *, shows_alerts: bool
) -> None:
    client = await db_session.get_one(Client, form.client_id)
    form.shows_alerts = shows_alerts
    await refresh_client_columns(db_session, business, client)


async def has_appointment_form(db_session: AsyncSession, appointment: Appointment) -> bool:
    """Return whether a form came through appointment's own link. Other forms would reveal an existing client."""
    has_form = exists().where(
        IntakeForm.appointment_id == appointment.id, IntakeForm.client_id == appointment.client_id
    )
    return bool(await db_session.scalar(select(has_form)))
