"""Runs the server in a child process, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator, Mapping
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import psutil
import requests

SERVER_DIRECTORY = Path(__file__).parent.parent
STARTUP_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.1


@dataclass(frozen=True)
class ServerProcess:
    port: int
    process: psutil.Popen
    log_path: Path

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"

    def read_log(self) -> str:
        return self.log_path.read_text()


@contextmanager
def start_server(module_name: str, environment: Mapping[str, str]) -> Iterator[ServerProcess]:
    """Run `python -m module_name` on a free port until the context exits."""
    port = _find_free_port()
    with TemporaryDirectory() as log_directory:
        log_path = Path(log_directory) / "server.log"
        with log_path.open("wb") as log_file:
            process = psutil.Popen(
                [sys.executable, "-m", module_name],
                cwd=SERVER_DIRECTORY,
                env={**os.environ, **environment, "PORT": str(port)},
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )
        server = ServerProcess(port, process, log_path)
        try:
            _wait_until_healthy(server)
            yield server
        finally:
            _kill_process_tree(process)


def _find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def _wait_until_healthy(server: ServerProcess) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while server.process.poll() is None and time.monotonic() < deadline:
        with suppress(requests.ConnectionError):
            if requests.get(f"{server.url}/health", timeout=STARTUP_TIMEOUT_SECONDS).ok:
                return
        time.sleep(POLL_INTERVAL_SECONDS)
    raise RuntimeError(f"server at {server.url} did not become healthy:\n{server.read_log()}")


def _kill_process_tree(process: psutil.Popen) -> None:
    if process.poll() is None:
        for member in [process, *process.children(recursive=True)]:
            with suppress(psutil.NoSuchProcess):
                member.kill()
        process.wait()
