"""Finds the practices that chose to be listed."""

from dataclasses import dataclass

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from app.booking.catalog import IS_BOOKABLE_ONLINE
from app.businesses.models import Business
from app.core.text import fold_text
from app.services.models import Service

PAGE_SIZE = 20
MAX_TERM_COUNT = 6


@dataclass(frozen=True)
class DirectoryPage:
    listings: list[tuple[Business, list[Service]]]
    has_next_page: bool


def match_term(term: str) -> ColumnElement[bool]:
    offering_ids = select(Service.business_id).where(
        IS_BOOKABLE_ONLINE, Service.search_text.contains(term, autoescape=True)
    )
    return or_(Business.search_text.contains(term, autoescape=True), Business.id.in_(offering_ids))


async def search_directory(db_session: AsyncSession, search_text: str, page_number: int) -> DirectoryPage:
    """Return the practices whose name, town or services contain every word of search_text. page_number starts at 1."""
    terms = fold_text(search_text).replace(",", " ").split()[:MAX_TERM_COUNT]
    business_query = (
        select(Business)
        .where(Business.is_published, Business.directory_listed, *map(match_term, terms))
        .order_by(Business.search_text, Business.id)
        .offset((page_number - 1) * PAGE_SIZE)
        .limit(PAGE_SIZE + 1)
    )
    businesses = (await db_session.scalars(business_query)).all()
    service_query = (
        select(Service)
        .where(Service.business_id.in_([business.id for business in businesses]), IS_BOOKABLE_ONLINE)
        .order_by(Service.created_at, Service.id)
    )
    services = (await db_session.scalars(service_query)).all()
    listings = [
        (business, [service for service in services if service.business_id == business.id])
        for business in businesses[:PAGE_SIZE]
    ]
    return DirectoryPage(listings, has_next_page=len(businesses) > PAGE_SIZE)
