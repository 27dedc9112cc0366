from fastapi import APIRouter, Response
from sqlalchemy import delete, select
from sqlalchemy.orm import joinedload

from app.auth.dependencies import CurrentMember
from app.calendar_feeds.models import CalendarFeed
from app.calendar_feeds.rendering import render_calendar_feed
from app.calendar_feeds.schemas import CalendarFeedResponse, CalendarFeedUrlResponse
from app.core.dependencies import Context, CurrentTime, DbSession
from app.core.errors import NotFoundError
from app.core.resources import Resource
from app.core.schemas import ShortText
from app.core.tokens import generate_token, hash_token
from app.members.models import Member, MemberStatus

FEED_PATH = "/public/calendar-feeds/{feed_token}.ics"

router = APIRouter(tags=[Resource.ACCOUNT])


@router.get("/account/calendar-feed")
async def get_calendar_feed(db_session: DbSession, current_member: CurrentMember) -> CalendarFeedResponse:
    query = select(CalendarFeed.created_at).where(CalendarFeed.member_id == current_member.id)
    return CalendarFeedResponse(created_at=await db_session.scalar(query))


@router.delete("/account/calendar-feed", status_code=204)
async def delete_calendar_feed(db_session: DbSession, current_member: CurrentMember) -> None:
    await db_session.execute(delete(CalendarFeed).where(CalendarFeed.member_id == current_member.id))


@router.post("/account/calendar-feed")
async def create_calendar_feed(
    context: Context, db_session: DbSession, current_member: CurrentMember
) -> CalendarFeedUrlResponse:
    """Replace the member's feed URL. Its token is stored hashed, so only this response contains it."""
    await delete_calendar_feed(db_session, current_member)
    feed_token = generate_token()
    db_session.add(CalendarFeed(member_id=current_member.id, token_hash=hash_token(feed_token)))
    return CalendarFeedUrlResponse(url=context.settings.public_url + FEED_PATH.format(feed_token=feed_token))


@router.get(FEED_PATH, response_class=Response)
async def download_calendar_feed(feed_token: ShortText, db_session: DbSession, current_time: CurrentTime) -> Response:
    member = await db_session.scalar(
        select(Member)
        .join(CalendarFeed)
        .where(CalendarFeed.token_hash == hash_token(feed_token), Member.status == MemberStatus.ACTIVE)
        .options(joinedload(Member.business))
    )
    if member is None:
        raise NotFoundError("feed_token matches no calendar feed")
    return Response(await render_calendar_feed(db_session, member, current_time), media_type="text/calendar")
