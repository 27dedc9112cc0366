"""Response classes for downloads."""

from fastapi import Response


class DownloadResponse(Response):
    """Documents hold client data, so no HTTP cache may store them."""

    def __init__(self, content: bytes, status_code: int = 200) -> None:
        super().__init__(content, status_code, {"Cache-Control": "no-store", "Content-Disposition": "attachment"})


class CsvResponse(DownloadResponse):
    media_type = "text/csv"


class PdfResponse(DownloadResponse):
    media_type = "application/pdf"
