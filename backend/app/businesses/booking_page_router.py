from fastapi import APIRouter

from app.auth.dependencies import CurrentMember, FullAccessMember
from app.businesses.booking_page import load_booking_page
from app.businesses.locking import lock_business
from app.businesses.photos import convert_photo, remove_photo, replace_photo
from app.businesses.schemas import BookingPageResponse, BusinessResponse, PhotoUpload
from app.core.dependencies import Context, CurrentTime, DbSession
from app.core.resources import Resource

router = APIRouter(prefix="/booking-page", tags=[Resource.BUSINESSES])


@router.get("", tags=[Resource.APPOINTMENTS, Resource.AVAILABILITY, Resource.MEMBERS, Resource.SERVICES])
async def get_booking_page(
    context: Context, db_session: DbSession, current_member: CurrentMember, current_time: CurrentTime
) -> BookingPageResponse:
    return await load_booking_page(db_session, current_member, context.settings.public_url, current_time)


@router.put("/photo")
async def update_booking_page_photo(
    photo_upload: PhotoUpload, db_session: DbSession, current_member: FullAccessMember
) -> BusinessResponse:
    photo = await convert_photo(photo_upload.base64)
    business = await lock_business(db_session, current_member.business_id)
    await replace_photo(db_session, business, photo)
    return BusinessResponse.model_validate(business)


@router.delete("/photo", status_code=204)
async def delete_booking_page_photo(db_session: DbSession, current_member: FullAccessMember) -> None:
    await remove_photo(db_session, await lock_business(db_session, current_member.business_id))
