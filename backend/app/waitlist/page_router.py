"""The pages on which a customer joins and leaves the waitlist."""

from datetime import timedelta

from fastapi import Response
from fastapi.responses import RedirectResponse

from app.core.dependencies import CurrentTime, DbSession
from app.core.errors import ValidationFailedError
from app.core.schemas import ShortText
from app.pages.booking_flow import Flow, PageBusiness, render_step
from app.pages.rendering import PageMessage, render_message_page, render_page
from app.pages.routing import FormValues, create_page_router, validate_form
from app.rate_limits.limiter import PUBLIC_RATE_LIMIT
from app.waitlist.entries import find_waitlist_business, join_waitlist, leave_waitlist
from app.waitlist.schemas import WaitlistEntryUpsert

DEFAULT_RANGE = timedelta(days=6)
LEFT_MESSAGE = PageMessage(
    "check", "success", "You’re off the waitlist", "We won’t email you about this request again."
)

router = create_page_router()


@router.get("/book/{slug}/waitlist")
async def show_join_page(flow: Flow) -> Response:
    start_date = flow.choice.date or flow.slot_search.current_date
    values = {"startDate": start_date, "endDate": start_date + DEFAULT_RANGE}
    return render_step("waitlist/join.html", flow, values=values, errors={})


@router.post("/book/{slug}/waitlist", dependencies=[PUBLIC_RATE_LIMIT])
async def submit_join_page(
    flow: Flow, form_values: FormValues, db_session: DbSession, current_time: CurrentTime
) -> Response:
    checked_ids = {"serviceId": flow.service.id, "memberId": flow.choice.member_id}
    try:
        upsert = validate_form(WaitlistEntryUpsert, {**form_values, **checked_ids})
        await join_waitlist(db_session, flow.business, upsert, current_time)
    except ValidationFailedError as error:
        return render_step("waitlist/join.html", flow, error.status_code, values=form_values, errors=error.field_errors)
    return RedirectResponse(f"{flow.business.booking_path}/waitlist/joined", 303)


@router.get("/book/{slug}/waitlist/joined")
async def show_joined_page(business: PageBusiness) -> Response:
    text = "When a time that suits you is open, we’ll email you a link to book it."
    link = (f"Back to {business.name}", business.booking_path)
    return render_message_page(PageMessage("bell-outline", "success", "You’re on the waitlist", text, link))


@router.get("/waitlist/{leave_token}")
async def show_leave_page(leave_token: ShortText, db_session: DbSession) -> Response:
    business = await find_waitlist_business(db_session, leave_token)
    return render_page("waitlist/leave.html", {"business": business}) if business else render_message_page(LEFT_MESSAGE)


@router.post("/waitlist/{leave_token}", dependencies=[PUBLIC_RATE_LIMIT])
async def submit_leave_page(leave_token: ShortText, db_session: DbSession) -> Response:
    await leave_waitlist(db_session, leave_token)
    return render_message_page(LEFT_MESSAGE)
