from typing import Any

from app.businesses.models import Business
from app.core.errors import ApiError


class ContactRequiredError(ApiError):
    """A block refuses the request. The customer can read the response, so nothing in it mentions the block."""

    status_code = 409
    code = "contact_required"

    def __init__(self, business: Business) -> None:
        super().__init__("request cannot be completed online; see contactMessage")
        self.business = business

    def build_body(self) -> dict[str, Any]:
        return super().build_body() | {"contactMessage": self.business.contact_message}
