from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped

from app.core.database import BusinessRecord

MAX_INTERVAL_WEEKS = 8
MAX_VISIT_COUNT = 52


class AppointmentSeries(BusinessRecord):
    """Groups recurring appointments. Each visit is an ordinary appointment with series_id and series_index."""

    __tablename__ = "appointment_series"
    __table_args__ = (
        Index(None, "business_id"),
        CheckConstraint(f"interval_weeks BETWEEN 1 AND {MAX_INTERVAL_WEEKS}", name="interval"),
    )

    interval_weeks: Mapped[int]
