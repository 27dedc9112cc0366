"""Response classes for downloads."""

from fastapi import Response


class CsvResponse(Response):
    media_type = "text/csv"


class PdfResponse(Response):
    media_type = "application/pdf"
