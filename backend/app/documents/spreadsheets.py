"""Writes CSV files that are safe to open in a spreadsheet."""

import asyncio
import codecs
import csv
import re
from collections.abc import Callable, Iterable, Sequence
from io import BytesIO, StringIO
from typing import Any

from sqlalchemy import Row, Select
from sqlalchemy.ext.asyncio import AsyncSession

BATCH_ROW_COUNT = 1_000
# Leading apostrophes match too, so that a reader can reverse the escaping by removing exactly one.
FORMULA_PATTERN = re.compile(r"'*\s*[=+\-@]")


def escape_formula(cell: object) -> object:
    return f"'{cell}" if isinstance(cell, str) and FORMULA_PATTERN.match(cell) else cell


def encode_rows(rows: Iterable[Sequence[object]]) -> bytes:
    """A str cell is never evaluated as a formula, so pass amounts as int or Decimal."""
    output = StringIO()
    csv.writer(output).writerows([escape_formula(cell) for cell in row] for row in rows)
    return output.getvalue().encode()


async def build_csv(
    db_session: AsyncSession,
    header: Sequence[str],
    query: Select[*tuple[Any, ...]],
    build_cells: Callable[[Row[*tuple[Any, ...]]], Sequence[object]] = tuple,
) -> bytes:
    """Return a file with one line for each row of query. Only BATCH_ROW_COUNT rows are in memory at a time."""
    output = BytesIO()
    # Without a byte order mark, Excel decodes the file with the system's legacy code page.
    output.write(codecs.BOM_UTF8 + encode_rows([header]))
    result = await db_session.stream(query.execution_options(yield_per=BATCH_ROW_COUNT))
    async for rows in result.partitions():
        output.write(await asyncio.to_thread(encode_rows, map(build_cells, rows)))
    return output.getvalue()
