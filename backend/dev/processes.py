"""Runs servers and workers as child processes, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator, Sequence
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import IO

import httpx

from app.settings import BACKEND_DIRECTORY

STARTUP_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.1


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until_healthy(server_url: str, process: subprocess.Popen[bytes]) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    with httpx.Client(base_url=server_url) as http_client:
        while time.monotonic() < deadline and process.poll() is None:
            with suppress(httpx.HTTPError):
                http_client.get("/health").raise_for_status()
                return
            time.sleep(POLL_INTERVAL_SECONDS)
    raise RuntimeError(f"server_url={server_url} did not become healthy; exit code={process.poll()}")


@contextmanager
def run_python_process(
    arguments: Sequence[str],
    environment: dict[str, str],
    *,
    working_directory: Path = BACKEND_DIRECTORY,
    output_file: IO[str] | None = None,
) -> Iterator[subprocess.Popen[bytes]]:
    """Run Python with arguments, and with environment added to this process's. Terminate it on exit."""
    command = [sys.executable, *arguments]
    with subprocess.Popen(command, cwd=working_directory, env=os.environ | environment, stdout=output_file) as process:
        try:
            yield process
        finally:
            process.terminate()
