"""Renders a PDF with the business's letterhead and numbered pages."""

import asyncio
import unicodedata
from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from io import BytesIO
from xml.sax.saxutils import escape

from reportlab.lib.pagesizes import A4, LETTER
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, HRFlowable, PageTemplate, Paragraph

from app.businesses.models import Business
from app.core.formatting import format_phone
from app.documents.styles import (
    ARROWS,
    BODY_STYLE,
    CAPTION_STYLE,
    HEADING_STYLE,
    PRINTABLE_CHARACTERS,
    RULE_COLOR,
    TITLE_STYLE,
)

LETTER_COUNTRY_CODES = {"US", "CA", "MX"}
# Lengths are in points.
CONTENT_WIDTH = 480
VERTICAL_MARGIN = 60
FOOTER_BASELINE = 36
MAX_FOOTER_LENGTH = 80
ARROW_MARKUP = {ord(arrow): f'<font name="Symbol">{arrow}</font>' for arrow in ARROWS}
# ReportLab's registered fonts hold mutable state, so documents are rendered one at a time.
RENDER_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="pdf")


def make_printable(text: str) -> str:
    """Replace each character that the fonts lack with U+FFFD, because it would print as a blank."""
    return "".join(
        character if character.isspace() or character in PRINTABLE_CHARACTERS else "\N{REPLACEMENT CHARACTER}"
        for character in unicodedata.normalize("NFC", text)
    )


def build_paragraph(text: str, style: ParagraphStyle = BODY_STYLE) -> Paragraph:
    """Return a paragraph that prints text literally, with its line breaks. ReportLab would parse it as markup."""
    return Paragraph("<br/>".join(escape(make_printable(text)).translate(ARROW_MARKUP).splitlines()), style)


def build_rule() -> Flowable:
    return HRFlowable(width="100%", thickness=0.6, color=RULE_COLOR, spaceBefore=12, spaceAfter=12)


def join_details(*parts: str | None) -> str:
    return " · ".join(filter(None, parts))


def build_letterhead(business: Business) -> list[Flowable]:
    phone = business.phone and format_phone(business.phone, business.country_code)
    return [
        build_paragraph(business.name, HEADING_STYLE),
        build_paragraph(join_details(business.address, phone, business.contact_email), CAPTION_STYLE),
    ]


def draw_footer(footer_text: str, left_margin: float, canvas: Canvas, _document: BaseDocTemplate) -> None:
    canvas.saveState()
    canvas.setFont(CAPTION_STYLE.fontName, CAPTION_STYLE.fontSize)
    canvas.setFillColor(CAPTION_STYLE.textColor)
    canvas.drawString(left_margin, FOOTER_BASELINE, make_printable(footer_text)[:MAX_FOOTER_LENGTH])
    canvas.drawRightString(left_margin + CONTENT_WIDTH, FOOTER_BASELINE, f"Page {canvas.getPageNumber()}")
    canvas.restoreState()


def write_pdf(business: Business, title: str, flowables: Iterable[Flowable], footer_text: str) -> bytes:
    page_width, page_height = LETTER if business.country_code in LETTER_COUNTRY_CODES else A4
    left_margin = (page_width - CONTENT_WIDTH) / 2
    frame = Frame(
        left_margin, VERTICAL_MARGIN, CONTENT_WIDTH, page_height - 2 * VERTICAL_MARGIN, leftPadding=0, rightPadding=0
    )
    output = BytesIO()
    document = BaseDocTemplate(output, pagesize=(page_width, page_height), title=title, author=business.name)
    document.addPageTemplates(PageTemplate(frames=[frame], onPage=partial(draw_footer, footer_text, left_margin)))
    document.build([*build_letterhead(business), build_paragraph(title, TITLE_STYLE), *flowables])
    return output.getvalue()


async def render_pdf(business: Business, title: str, flowables: Iterable[Flowable], footer_text: str = "") -> bytes:
    """Return the document. It is rendered, and flowables is iterated, outside the event loop."""
    return await asyncio.wrap_future(RENDER_EXECUTOR.submit(write_pdf, business, title, flowables, footer_text))
