"""An API process that is killed after the gateway has charged the card and before the result is committed."""

import os
import signal

from dev.fake_gateway import FakePaymentGateway
from tests.support.api_process import serve_api


class CrashingGateway(FakePaymentGateway):
    async def charge(self, request):
        await super().charge(request)
        os.kill(os.getpid(), signal.SIGKILL)


if __name__ == "__main__":
    serve_api(CrashingGateway)
