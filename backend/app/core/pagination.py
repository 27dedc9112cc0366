"""Keyset pagination. A cursor encodes the sort key of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from pydantic import TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Result, Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from app.core.database import execute_with_custom_plan
from app.core.errors import ValidationFailedError
from app.core.schemas import ApiSchema, Instant, LongText

DEFAULT_PAGE_SIZE = 100
MAX_PAGE_SIZE = 2_000
SORT_VALUE_ADAPTERS: dict[type, TypeAdapter[Any]] = {
    str: TypeAdapter(LongText),
    datetime: TypeAdapter(Instant),
    UUID: TypeAdapter(UUID),
}

ItemT = TypeVar("ItemT", bound=ApiSchema)
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])
SortColumns = Sequence[InstrumentedAttribute[Any]]
PageLimit = Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)]


class Page(ApiSchema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None = None


def decode_cursor(cursor: str, sort_columns: SortColumns) -> list[Any]:
    try:
        return [
            SORT_VALUE_ADAPTERS[column.type.python_type].validate_python(value)
            for column, value in zip(sort_columns, from_json(urlsafe_b64decode(cursor)), strict=True)
        ]
    except (ValueError, TypeError) as error:
        raise ValidationFailedError({"cursor": "Use the nextCursor of the previous page."}) from error


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None
    limit: int

    def restrict_query(self, query: SelectT, sort_columns: SortColumns, *, is_descending: bool = False) -> SelectT:
        """Order query by sort_columns, which must be unique together, and select this page plus one row."""
        if self.cursor:
            sort_key, cursor_key = tuple_(*sort_columns), tuple(decode_cursor(self.cursor, sort_columns))
            query = query.where(sort_key < cursor_key if is_descending else sort_key > cursor_key)
        ordering = [column.desc() if is_descending else column.asc() for column in sort_columns]
        return query.order_by(*ordering).limit(self.limit + 1)

    async def fetch_rows(
        self, db_session: AsyncSession, query: SelectT, sort_columns: SortColumns, *, is_descending: bool = False
    ) -> Result[*tuple[Any, ...]]:
        """Execute the restricted column query on a table whose row count varies widely between businesses."""
        page_query = self.restrict_query(query, sort_columns, is_descending=is_descending)
        return await execute_with_custom_plan(db_session, page_query)

    def encode_next_cursor(self, rows: Sequence[Any], sort_columns: SortColumns) -> str | None:
        if len(rows) <= self.limit:
            return None
        sort_values = [getattr(rows[self.limit - 1], column.key) for column in sort_columns]
        return urlsafe_b64encode(to_json(sort_values)).decode()

    def build_page(
        self, build_item: Callable[[Any], ItemT], rows: Sequence[Any], sort_columns: SortColumns
    ) -> Page[ItemT]:
        """Return the page for the rows or entities of a query that restrict_query produced."""
        items = [build_item(row) for row in rows[: self.limit]]
        return Page(items=items, next_cursor=self.encode_next_cursor(rows, sort_columns))

    def build_row_page(
        self, build_item: Callable[[dict[str, Any]], ItemT], result: Result[*tuple[Any, ...]], sort_columns: SortColumns
    ) -> Page[ItemT]:
        """Like build_page, but build_item receives each row as a dict. Row._asdict takes four times as long."""
        names = list(result.keys())
        return self.build_page(lambda row: build_item(dict(zip(names, row, strict=True))), result.all(), sort_columns)


async def get_page_request(cursor: str | None = None, limit: PageLimit = DEFAULT_PAGE_SIZE) -> PageRequest:
    return PageRequest(cursor, limit)


Pagination = Annotated[PageRequest, Depends(get_page_request)]
