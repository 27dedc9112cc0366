"""The fonts and paragraph styles of PDF documents. Roboto covers Latin, Greek and Cyrillic."""

from pathlib import Path

from reportlab.lib.colors import HexColor
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont

FONT_DIRECTORY = Path(__file__).parent / "fonts"
REGULAR_FONT = "Roboto-Regular"
BOLD_FONT = "Roboto-Bold"

REGULAR_TYPEFACE = TTFont(REGULAR_FONT, FONT_DIRECTORY / f"{REGULAR_FONT}.ttf")
registerFont(REGULAR_TYPEFACE)
registerFont(TTFont(BOLD_FONT, FONT_DIRECTORY / f"{BOLD_FONT}.ttf"))

# Arrows are common charting shorthand. Roboto lacks them, and PDF's built-in Symbol font has them.
ARROWS = "←↑→↓↔"
PRINTABLE_CHARACTERS = {*map(chr, REGULAR_TYPEFACE.face.charToGlyph), *ARROWS}

TEXT_COLOR = HexColor("#1A1A1A")
MUTED_COLOR = HexColor("#55555E")
ACCENT_COLOR = HexColor("#5B21D0")
RULE_COLOR = HexColor("#D5D5DC")

BODY_STYLE = ParagraphStyle("body", fontName=REGULAR_FONT, fontSize=10, leading=14, textColor=TEXT_COLOR)
STRONG_STYLE = ParagraphStyle("strong", BODY_STYLE, fontName=BOLD_FONT)
TITLE_STYLE = ParagraphStyle("title", STRONG_STYLE, fontSize=20, leading=25, spaceBefore=18, spaceAfter=4)
HEADING_STYLE = ParagraphStyle("heading", STRONG_STYLE, fontSize=12.5, leading=17)
LABEL_STYLE = ParagraphStyle("label", STRONG_STYLE, textColor=ACCENT_COLOR)
CAPTION_STYLE = ParagraphStyle("caption", BODY_STYLE, fontSize=9, leading=13, textColor=MUTED_COLOR)
