"""The interface that an operator's card gateway implements."""

from typing import Protocol


class PaymentGateway(Protocol):
    def get_tokenization_url(self) -> str:
        """Return the URL that card fields post to, so that card numbers never reach this server."""
        ...
