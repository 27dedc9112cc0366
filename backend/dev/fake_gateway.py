from fastapi import APIRouter

from app.settings import Settings

router = APIRouter(prefix="/dev", include_in_schema=False)


class FakePaymentGateway:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    def get_tokenization_url(self) -> str:
        return f"{self.settings.public_url}/dev/card-tokens"
