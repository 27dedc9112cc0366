"""Writes CSV files that are safe to open in a spreadsheet."""

import csv
import re
from collections.abc import Iterable, Sequence
from io import StringIO

# Leading apostrophes match too, so that a reader can reverse the escaping by removing exactly one.
FORMULA_PATTERN = re.compile(r"'*\s*[=+\-@]")


def escape_formula(cell: object) -> object:
    return f"'{cell}" if isinstance(cell, str) and FORMULA_PATTERN.match(cell) else cell


def write_csv(header: Sequence[str], rows: Iterable[Sequence[object]]) -> bytes:
    """Return the file. A str cell is never evaluated as a formula, so pass amounts as int or Decimal."""
    output = StringIO()
    writer = csv.writer(output)
    writer.writerow(header)
    writer.writerows([escape_formula(cell) for cell in row] for row in rows)
    # Without a byte order mark, Excel decodes the file with the system's legacy code page.
    return output.getvalue().encode("utf-8-sig")
