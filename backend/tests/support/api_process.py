"""An API in a child process, with a test's database and initial time, and without a worker or demo data."""

from contextlib import contextmanager
from dataclasses import replace

import time_machine
import uvicorn

from app.main import create_app
from dev.application import create_dev_adapters
from dev.fake_gateway import FakePaymentGateway
from dev.processes import find_free_port, run_python_process
from dev.settings import DevSettings
from tests.support.times import INITIAL_TIME


@contextmanager
def run_api_process(settings, module_name=__name__):
    """Run module_name, which calls serve_api. Yield its URL and its process, which may still be starting."""
    port = find_free_port()
    environment = {
        "DATABASE_URL": settings.database_url,
        "DATABASE_POOL_SIZE": "5",
        "PUBLIC_RATE_LIMIT": settings.public_rate_limit,
        "PORT": str(port),
    }
    with run_python_process(["-m", module_name], environment) as process:
        yield f"http://127.0.0.1:{port}", process


def serve_api(gateway_class):
    settings = DevSettings()
    adapters = replace(create_dev_adapters(settings), payment_gateway=gateway_class(settings))
    with time_machine.travel(INITIAL_TIME):
        uvicorn.run(create_app(settings, adapters), host=settings.host, port=settings.port, log_level="warning")


if __name__ == "__main__":
    serve_api(FakePaymentGateway)
