from datetime import datetime

from pydantic import Field

from app.core.schemas import ApiSchema


class CalendarFeedResponse(ApiSchema):
    created_at: datetime | None = Field(description="Null while the member has no feed.")


class CalendarFeedUrlResponse(ApiSchema):
    url: str
