from typing import Annotated

from fastapi import APIRouter, Query

from app.booking.bookings import book_online
from app.booking.catalog import get_bookable_service, get_published_business, list_provider_ids
from app.booking.online_slots import SlotSearch, list_online_slots
from app.booking.schemas import BookingRequest, BookingResponse, SlotQuery, SlotResponse
from app.core.dependencies import CurrentTime, DbSession
from app.core.pagination import Page
from app.core.schemas import ShortText
from app.rate_limits.limiter import PUBLIC_RATE_LIMIT

router = APIRouter(prefix="/public/businesses/{slug}")


@router.get("/slots")
async def list_public_slots(
    slug: ShortText, slot_query: Annotated[SlotQuery, Query()], db_session: DbSession, current_time: CurrentTime
) -> Page[SlotResponse]:
    business = await get_published_business(db_session, slug)
    service = await get_bookable_service(db_session, business, slot_query.service_id)
    provider_ids = list_provider_ids(service, slot_query.member_id)
    search = SlotSearch(business, provider_ids, service.duration_min, service.buffer_min, current_time)
    starts = await list_online_slots(db_session, search, slot_query.start_date, slot_query.end_date)
    return Page[SlotResponse].model_validate({"items": [{"startsAt": start} for start in starts]})


@router.post("/bookings", status_code=201, dependencies=[PUBLIC_RATE_LIMIT])
async def create_public_booking(
    slug: ShortText, booking: BookingRequest, db_session: DbSession, current_time: CurrentTime
) -> BookingResponse:
    business = await get_published_business(db_session, slug)
    appointment = await book_online(db_session, business.id, booking, current_time)
    return BookingResponse(appointment_id=appointment.id, manage_token=appointment.manage_token)
