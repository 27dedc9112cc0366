"""The SQL expression for the address that a reminder would go to now."""

from sqlalchemy import Boolean, DateTime, and_, bindparam, case

from app.appointments.models import Appointment, AppointmentStatus
from app.clients.models import Client
from app.messaging.models import CONTENT_CLIENT_ID, MessageChannel, MessageLog

IS_APPLICABLE = and_(
    Appointment.status == AppointmentStatus.BOOKED,
    Appointment.starts_at > bindparam("current_time"),
    Appointment.starts_at == MessageLog.content["starts_at"].as_string().cast(DateTime(timezone=True)),
    Appointment.client_id == CONTENT_CLIENT_ID,
    Client.deleted_at.is_(None),
)
CONSENTED_PHONE = case(
    (Appointment.booking_sms_opt_in.is_(True), Appointment.booking_phone),
    (Appointment.booking_sms_opt_in.is_(None) & Client.sms_opt_in, Client.phone),
)
IS_SMS_AVAILABLE = bindparam("is_sms_available", type_=Boolean)
# NULL when the reminder must not be sent. Its query joins MessageLog, Appointment and Client, and sets the parameters
# current_time and is_sms_available.
REMINDER_RECIPIENT = case(
    (and_(IS_APPLICABLE, MessageLog.channel == MessageChannel.EMAIL, Client.email_opt_in), Client.email),
    (and_(IS_APPLICABLE, MessageLog.channel == MessageChannel.SMS, IS_SMS_AVAILABLE), CONSENTED_PHONE),
)
