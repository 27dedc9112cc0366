"""The parts of an email. Features supply plain text; the worker renders it in the shared layout."""

from pydantic import BaseModel


class EmailLink(BaseModel):
    """path starts with a slash, and is appended to PUBLIC_URL."""

    label: str
    path: str


class EmailAttachment(BaseModel, ser_json_bytes="base64", val_json_bytes="base64"):
    file_name: str
    mime_type: str
    data: bytes
    # Parameters of the Content-Type header, such as {"method": "CANCEL"}.
    mime_parameters: dict[str, str] = {}


class EmailContent(BaseModel):
    subject: str
    heading: str
    paragraphs: list[str] = []
    code: str | None = None
    # (label, value) rows, such as ("When", "Monday, June 7").
    details: list[tuple[str, str]] = []
    # The first link is the primary button.
    links: list[EmailLink] = []
    footnote: str = ""
    sender_name: str = "Effleur"
    reply_to: str | None = None
    attachments: list[EmailAttachment] = []
