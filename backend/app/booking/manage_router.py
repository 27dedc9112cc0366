from datetime import datetime

from fastapi import APIRouter

from app.appointments.models import AppointmentStatus
from app.booking.management import cancel_booking, reschedule_booking
from app.core.dependencies import CurrentTime, DbSession
from app.core.schemas import ApiSchema, Instant, ShortText
from app.rate_limits.limiter import PUBLIC_RATE_LIMIT

router = APIRouter(prefix="/public/appointments/{manage_token}", dependencies=[PUBLIC_RATE_LIMIT])


class RescheduleRequest(ApiSchema):
    starts_at: Instant


class PublicAppointmentResponse(ApiSchema):
    status: AppointmentStatus
    starts_at: datetime
    ends_at: datetime


@router.post("/cancel")
async def cancel_public_appointment(
    manage_token: ShortText, db_session: DbSession, current_time: CurrentTime
) -> PublicAppointmentResponse:
    return PublicAppointmentResponse.model_validate(await cancel_booking(db_session, manage_token, current_time))


@router.post("/reschedule")
async def reschedule_public_appointment(
    manage_token: ShortText, reschedule: RescheduleRequest, db_session: DbSession, current_time: CurrentTime
) -> PublicAppointmentResponse:
    appointment = await reschedule_booking(db_session, manage_token, reschedule.starts_at, current_time)
    return PublicAppointmentResponse.model_validate(appointment)
