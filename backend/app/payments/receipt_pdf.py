"""Lays out a receipt as a PDF."""

from collections.abc import Iterator, Sequence

from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable, Paragraph, Spacer, Table

from app.businesses.models import Business
from app.core.formatting import format_amount
from app.documents.pdf import CONTENT_WIDTH, build_paragraph, build_rule, render_pdf
from app.documents.styles import BODY_STYLE, CAPTION_STYLE, HEADING_STYLE, LABEL_STYLE, STRONG_STYLE
from app.payments.receipt_content import AmountLine, ReceiptContent, sum_lines

# Lengths are in points.
NARROW_COLUMN_WIDTH = 120
WIDE_COLUMN_WIDTH = CONTENT_WIDTH - NARROW_COLUMN_WIDTH
SECTION_GAP = 10


def build_row(cells: list[Paragraph], column_widths: Sequence[int]) -> Table:
    style = [(padding, (0, 0), (-1, -1), 0) for padding in ("LEFTPADDING", "RIGHTPADDING")]
    return Table([cells], colWidths=column_widths, style=style)


def build_amount_row(line: AmountLine, currency: str, style: ParagraphStyle = BODY_STYLE) -> Table:
    label, amount_cents = line
    amount = build_paragraph(format_amount(amount_cents, currency), ParagraphStyle("amount", style, alignment=TA_RIGHT))
    return build_row([build_paragraph(label, style), amount], [WIDE_COLUMN_WIDTH, NARROW_COLUMN_WIDTH])


def build_amount_section(title: str, lines: Sequence[AmountLine], total_label: str, currency: str) -> list[Flowable]:
    return [
        build_rule(),
        build_paragraph(title, LABEL_STYLE),
        *(build_amount_row(line, currency) for line in lines),
        build_amount_row((total_label, sum_lines(lines)), currency, HEADING_STYLE),
    ]


def build_flowables(receipt: ReceiptContent, currency: str) -> Iterator[Flowable]:
    if receipt.notice:
        yield build_paragraph(receipt.notice, STRONG_STYLE)
    yield Spacer(0, SECTION_GAP)
    for label, value in receipt.details:
        cells = [build_paragraph(label, CAPTION_STYLE), build_paragraph(value)]
        yield build_row(cells, [NARROW_COLUMN_WIDTH, WIDE_COLUMN_WIDTH])
    yield from build_amount_section("Charges", receipt.charge_lines, "Total", currency)
    yield from build_amount_section("Payments", receipt.payment_lines, f"Total paid ({currency})", currency)
    if receipt.due_cents > 0:
        yield build_amount_row(("Balance due", receipt.due_cents), currency, STRONG_STYLE)


async def render_receipt(business: Business, receipt: ReceiptContent) -> bytes:
    title = f"Receipt {receipt.number}"
    return await render_pdf(business, title, build_flowables(receipt, business.currency), f"{title} · {business.name}")
