"""Reads downloaded files."""

from io import BytesIO

from pypdf import PdfReader


def read_pdf_text(pdf_bytes):
    """Return the text of all pages, with each run of whitespace as one space."""
    return " ".join(" ".join(page.extract_text() for page in PdfReader(BytesIO(pdf_bytes)).pages).split())
