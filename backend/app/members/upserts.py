"""Invites and edits members. The caller holds the business lock."""

from collections import Counter
from datetime import datetime
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.database import assign_columns
from app.core.errors import AccessDeniedError, ValidationFailedError
from app.core.field_errors import REQUIRED_TEXT
from app.core.visibility import find_visible_record
from app.members.deactivation import deactivate_member
from app.members.invites import clear_invite, expire_sent_invites, send_invite
from app.members.models import MEMBER_COLORS, Member, MemberRole, MemberStatus
from app.members.schemas import MemberUpsert
from app.members.visibility import select_visible_members

INVITE_FIELD_NAMES = ("email", "display_name", "role")
DUPLICATE_EMAIL_TEXT_BY_STATUS = {
    MemberStatus.INVITED: "This person already has an invite. You can resend it from Staff.",
    MemberStatus.ACTIVE: "This person is already on your staff.",
    MemberStatus.DEACTIVATED: "This person was deactivated. You can reactivate them from Staff.",
}


async def choose_least_used_color(db_session: AsyncSession, current_member: Member) -> str:
    colors = await db_session.scalars(select_visible_members(current_member).with_only_columns(Member.color))
    count_by_color = Counter(colors)
    return min(MEMBER_COLORS, key=lambda color: count_by_color[color])


async def build_invited_member(
    db_session: AsyncSession, current_member: Member, member_id: UUID, member_upsert: MemberUpsert
) -> Member:
    if not current_member.has_full_access:
        raise AccessDeniedError(f"role={current_member.role} cannot invite")
    if missing_names := [name for name in INVITE_FIELD_NAMES if name not in member_upsert.model_fields_set]:
        raise ValidationFailedError({to_camel(name): REQUIRED_TEXT for name in missing_names})
    color = await choose_least_used_color(db_session, current_member)
    return Member(id=member_id, business_id=current_member.business_id, status=MemberStatus.INVITED, color=color)


def check_changes_are_permitted(current_member: Member, member: Member, changes: dict[str, object]) -> None:
    is_own_record = member.id == current_member.id
    if member.role == MemberRole.OWNER and not is_own_record:
        raise AccessDeniedError(f"role={current_member.role} cannot change the owner")
    if is_own_record and ("role" in changes or changes.get("status") == MemberStatus.DEACTIVATED):
        raise AccessDeniedError("a member cannot change their own role or status")
    if changes.get("role") == MemberRole.OWNER:
        raise AccessDeniedError("role=owner cannot be assigned")


async def check_email_is_unused(db_session: AsyncSession, current_member: Member, email: str) -> None:
    if colleague := await db_session.scalar(select_visible_members(current_member).where(Member.email == email)):
        raise ValidationFailedError({"email": DUPLICATE_EMAIL_TEXT_BY_STATUS[colleague.status]})


async def save_member(
    db_session: AsyncSession,
    current_member: Member,
    member_id: UUID,
    member_upsert: MemberUpsert,
    current_time: datetime,
) -> tuple[Member, str | None]:
    """Return the saved member, and the invite token when an invite was sent.

    An invite goes to a new member, to a corrected address, and to a reactivated member who has no account.
    """
    member = await find_visible_record(db_session, select_visible_members, current_member, member_id)
    member = member or await build_invited_member(db_session, current_member, member_id, member_upsert)
    field_values = member_upsert.model_dump(exclude_unset=True, exclude={"email"} if member.user_id else None)
    changes = {name: value for name, value in field_values.items() if value != getattr(member, name)}
    check_changes_are_permitted(current_member, member, changes)
    if "email" in changes:
        await check_email_is_unused(db_session, current_member, member_upsert.email)
        clear_invite(member)

    requested_status = changes.pop("status", None)
    assign_columns(member, changes)
    db_session.add(member)
    if changes.get("role") == MemberRole.PARTIAL:
        await expire_sent_invites(db_session, member, current_time)
    if requested_status == MemberStatus.DEACTIVATED:
        await deactivate_member(db_session, member, current_time)
    elif requested_status == MemberStatus.ACTIVE and member.status == MemberStatus.DEACTIVATED:
        member.status = MemberStatus.ACTIVE if member.user_id else MemberStatus.INVITED

    if member.status == MemberStatus.INVITED and member.invite_token_hash is None:
        return member, await send_invite(db_session, current_member, member, current_time)
    return member, None
