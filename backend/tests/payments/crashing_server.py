"""An API process that is killed after the gateway has charged the card and before the result is committed."""

import os
import signal
from dataclasses import replace

import time_machine
import uvicorn

from app.main import create_app
from dev.application import create_dev_adapters
from dev.fake_gateway import FakePaymentGateway
from dev.settings import DevSettings


class CrashingGateway(FakePaymentGateway):
    async def charge(self, request):
        await super().charge(request)
        os.kill(os.getpid(), signal.SIGKILL)


if __name__ == "__main__":
    settings = DevSettings()
    adapters = replace(create_dev_adapters(settings), payment_gateway=CrashingGateway(settings))
    with time_machine.travel(settings.initial_time.timestamp()):
        uvicorn.run(create_app(settings, adapters), host=settings.host, port=settings.port, log_level="warning")
