"""Reads a business's reminder settings."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from app.messaging.models import MessageChannel, ReminderSetting

# A channel, and the minutes between a reminder on it and the appointment's start.
ChannelOffset = tuple[MessageChannel, int]


def create_default_setting(business_id: UUID) -> ReminderSetting:
    return ReminderSetting(
        business_id=business_id,
        is_email_enabled=True,
        is_sms_enabled=True,
        email_offsets_min=[1440],
        sms_offsets_min=[120],
        templates={},
    )


async def load_reminder_setting(db_session: AsyncSession, business_id: UUID) -> ReminderSetting:
    return await db_session.get(ReminderSetting, business_id) or create_default_setting(business_id)


def get_enabled_offsets(setting: ReminderSetting) -> set[ChannelOffset]:
    return {
        *((MessageChannel.EMAIL, offset_min) for offset_min in setting.email_offsets_min if setting.is_email_enabled),
        *((MessageChannel.SMS, offset_min) for offset_min in setting.sms_offsets_min if setting.is_sms_enabled),
    }
