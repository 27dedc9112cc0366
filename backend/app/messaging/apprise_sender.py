import asyncio
from urllib.parse import quote

from apprise import Apprise, NotifyFormat

PHONE_PLACEHOLDER = "{phone}"
EXAMPLE_PHONE = "+12025550123"


class SmsDeliveryError(Exception):
    pass


class AppriseSmsSender:
    """Sends through any gateway that Apprise supports. sms_gateway_url has `{phone}` in the recipient's position."""

    def __init__(self, sms_gateway_url: str) -> None:
        self.sms_gateway_url = sms_gateway_url
        if PHONE_PLACEHOLDER not in sms_gateway_url or not self.create_client(EXAMPLE_PHONE):
            raise ValueError(f"SMS_GATEWAY_URL must be an Apprise URL that contains {PHONE_PLACEHOLDER}")

    def create_client(self, e164_phone: str) -> Apprise:
        return Apprise(self.sms_gateway_url.replace(PHONE_PLACEHOLDER, quote(e164_phone)))

    async def send(self, e164_phone: str, body: str) -> None:
        result = await asyncio.to_thread(self.create_client(e164_phone).notify, body, body_format=NotifyFormat.TEXT)
        if not result:
            raise SmsDeliveryError(f"Apprise returned status={result.status.name}")
