"""Lists, searches and counts clients."""

import re
from dataclasses import replace
from datetime import datetime
from uuid import UUID

import phonenumbers
from sqlalchemy import ColumnElement, Select, and_, func, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from app.clients.models import Client
from app.clients.responses import select_client_rows
from app.clients.schemas import ClientCounts, ClientResponse
from app.clients.visibility import select_visible_clients
from app.core.database import force_custom_plans
from app.core.errors import AccessDeniedError
from app.core.pagination import MAX_PAGE_SIZE, Page, PageRequest
from app.core.text import fold_text
from app.members.models import Member

SORT_COLUMNS = (Client.sort_name, Client.id)
PHONE_PUNCTUATION_PATTERN = re.compile(r"[\s()+./-]")
TRIGRAM_PATTERN = re.compile(r"\w{3}")


def list_phone_terms(digits: str, country_code: str) -> list[str]:
    """Return the forms that digits can have in E.164, where a leading 00 or 0 is a dialing prefix that is dropped."""
    if digits.startswith("00"):
        return [digits, f"+{digits[2:]}"]
    if digits.startswith("0"):
        return [digits, f"+{phonenumbers.country_code_for_region(country_code)}{digits[1:]}"]
    return [digits]


def build_term_condition(term: str) -> ColumnElement[bool]:
    if TRIGRAM_PATTERN.search(term):
        return Client.search_text.contains(term, autoescape=True)
    # LIKE would let the planner choose the trigram index, which returns every row for a term without a trigram.
    return func.strpos(Client.search_text, term) > 0


def build_search_condition(query: str, country_code: str) -> ColumnElement[bool]:
    """Match a phone number by its digits, and any other query by all of its words, in any order."""
    folded_query = fold_text(query)
    digits = PHONE_PUNCTUATION_PATTERN.sub("", folded_query)
    if digits.isdigit():
        return or_(*map(build_term_condition, list_phone_terms(digits, country_code)))
    return and_(true(), *map(build_term_condition, folded_query.split()))


def select_page_ids(matches: Select[UUID, str], query: str, pagination: PageRequest) -> Select[UUID]:
    """Select the ids of one page of matches, plus one.

    Under a small LIMIT the planner reads the name index in order, assuming evenly spread matches. Those of "zoe" are
    all at the end. Under the CTE's larger LIMIT it prefers the trigram index unless the term is very common.
    """
    inner_limit = MAX_PAGE_SIZE if TRIGRAM_PATTERN.search(query) else pagination.limit
    inner_query = replace(pagination, limit=inner_limit).restrict_query(matches, SORT_COLUMNS)
    sorted_matches = inner_query.cte().prefix_with("MATERIALIZED")
    return (
        select(sorted_matches.c.id)
        .order_by(sorted_matches.c.sort_name, sorted_matches.c.id)
        .limit(pagination.limit + 1)
    )


async def search_clients(
    db_session: AsyncSession,
    current_member: Member,
    query: str,
    pagination: PageRequest,
    current_time: datetime,
    *,
    is_deleted: bool,
) -> Page[ClientResponse]:
    if is_deleted and not current_member.has_full_access:
        raise AccessDeniedError(f"role={current_member.role} cannot set isDeleted")
    matches = (
        select_visible_clients(current_member)
        .with_only_columns(Client.id, Client.sort_name)
        .where(
            Client.deleted_at.is_not(None) if is_deleted else Client.deleted_at.is_(None),
            build_search_condition(query, current_member.business.country_code),
        )
    )
    page_ids = select_page_ids(matches, query, pagination)
    page_query = select_client_rows(current_member).where(Client.id.in_(page_ids)).order_by(*SORT_COLUMNS)

    await force_custom_plans(db_session)
    rows = await db_session.execute(page_query, {"current_time": current_time})
    return pagination.build_row_page(ClientResponse.model_validate, rows, SORT_COLUMNS)


async def count_clients(db_session: AsyncSession, current_member: Member) -> ClientCounts:
    client_count = select_visible_clients(current_member).with_only_columns(func.count())
    count_query = select(
        client_count.where(Client.deleted_at.is_(None)).scalar_subquery(),
        client_count.where(Client.deleted_at.is_not(None)).scalar_subquery(),
    )
    active_count, deleted_count = (await db_session.execute(count_query)).one()
    return ClientCounts(active_count=active_count, deleted_count=deleted_count if current_member.has_full_access else 0)
