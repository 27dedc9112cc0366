"""Lists, searches and counts clients."""

import re
from datetime import datetime
from uuid import UUID

import phonenumbers
from sqlalchemy import ColumnElement, CompoundSelect, Select, and_, func, or_, select, true, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from app.clients.models import Client
from app.clients.responses import select_client_rows
from app.clients.schemas import ClientCounts, ClientResponse
from app.clients.visibility import select_linked_client_ids, select_visible_clients
from app.core.database import execute_with_custom_plan
from app.core.errors import AccessDeniedError
from app.core.json_responses import build_json_items
from app.core.pagination import PageRequest, decode_cursor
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


def build_search_condition(folded_query: str, country_code: str) -> ColumnElement[bool]:
    """Match a phone number by its digits, and any other query by all of its words, in any order."""
    digits = PHONE_PUNCTUATION_PATTERN.sub("", folded_query)
    if digits.isdigit():
        return or_(*map(build_term_condition, list_phone_terms(digits, country_code)))
    return and_(true(), *map(build_term_condition, folded_query.split()))


def select_page_ids(
    client_ids: Select[UUID], folded_query: str, country_code: str, pagination: PageRequest
) -> Select[UUID] | CompoundSelect[UUID]:
    """Select the ids of one page of matches, plus one. Names that start with folded_query precede the others."""
    if not folded_query:
        return pagination.restrict_query(client_ids, SORT_COLUMNS)
    has_prefix = Client.sort_name.startswith(folded_query, autoescape=True)
    other_ids = client_ids.where(~has_prefix, build_search_condition(folded_query, country_code))
    if pagination.cursor and not decode_cursor(pagination.cursor, SORT_COLUMNS)[0].startswith(folded_query):
        return pagination.restrict_query(other_ids, SORT_COLUMNS)
    prefix_ids = pagination.restrict_query(client_ids.where(has_prefix), SORT_COLUMNS).cte()
    remaining_count = select(pagination.limit + 1 - func.count(prefix_ids.c.id)).scalar_subquery()
    return union_all(select(prefix_ids), other_ids.order_by(*SORT_COLUMNS).limit(remaining_count))


async def search_clients(
    db_session: AsyncSession,
    current_member: Member,
    query: str,
    pagination: PageRequest,
    current_time: datetime,
    *,
    is_deleted: bool,
) -> dict[str, object]:
    """Return one page, as Page[ClientResponse] serializes it."""
    if is_deleted and not current_member.has_full_access:
        raise AccessDeniedError(f"role={current_member.role} cannot set isDeleted")
    folded_query = fold_text(query)
    is_listed = Client.deleted_at.is_not(None) if is_deleted else Client.deleted_at.is_(None)
    client_ids = select_visible_clients(current_member).with_only_columns(Client.id).where(is_listed)
    page_ids = select_page_ids(client_ids, folded_query, current_member.business.country_code, pagination)
    page_query = select_client_rows(select(Client).where(Client.id.in_(page_ids)), current_member).order_by(
        func.starts_with(Client.sort_name, folded_query).desc(), *SORT_COLUMNS
    )

    rows = (await execute_with_custom_plan(db_session, page_query.params(current_time=current_time))).all()
    return {
        "items": build_json_items(ClientResponse, rows[: pagination.limit]),
        "nextCursor": pagination.encode_next_cursor(rows, SORT_COLUMNS),
    }


async def count_clients(db_session: AsyncSession, current_member: Member) -> ClientCounts:
    client_count = select_visible_clients(current_member).with_only_columns(func.count())
    # Counting a partial member's links needs no client row.
    link_count = select(func.count(select_linked_client_ids(current_member).subquery().c.client_id.distinct()))
    count_query = select(
        (client_count if current_member.has_full_access else link_count).scalar_subquery(),
        client_count.where(Client.deleted_at.is_not(None)).scalar_subquery(),
    )
    total_count, deleted_count = (await execute_with_custom_plan(db_session, count_query)).one()
    return ClientCounts(
        active_count=total_count - deleted_count, deleted_count=deleted_count if current_member.has_full_access else 0
    )
