import os
import socket
import subprocess
import sys

import pytest
import requests

from dev.databases import create_temporary_database
from dev.server_process import SERVER_DIRECTORY, STARTUP_TIMEOUT_SECONDS, start_server

PREVIEW_ORIGIN = "http://localhost:8081"


@pytest.fixture(scope="module")
def server():
    with (
        create_temporary_database("keydue_test") as database_url,
        start_server("dev", {"DATABASE_URL": database_url}) as server,
    ):
        yield server


def test_it_migrates_the_database_and_loads_rates(server):
    assert requests.get(f"{server.url}/rates").json()["rates"]["JPY"] == 150


def test_it_lets_the_browser_preview_read_retry_after(server):
    headers = requests.get(f"{server.url}/records", headers={"Origin": PREVIEW_ORIGIN}).headers

    assert headers["Access-Control-Allow-Origin"] == PREVIEW_ORIGIN
    assert headers["Access-Control-Expose-Headers"] == "Retry-After"


def test_the_production_application_has_no_cors(client):
    headers = client.get("/health", headers={"Origin": PREVIEW_ORIGIN}).headers

    assert "Access-Control-Allow-Origin" not in headers


def test_it_exits_with_one_line_when_mysql_is_unreachable():
    with socket.socket() as closed_socket:
        # Bound but not listening, so a connection is refused.
        closed_socket.bind(("127.0.0.1", 0))
        database_url = f"mysql://root@127.0.0.1:{closed_socket.getsockname()[1]}/keydue"
        process = subprocess.run(
            [sys.executable, "-m", "dev"],
            cwd=SERVER_DIRECTORY,
            env=os.environ | {"DATABASE_URL": database_url},
            capture_output=True,
            text=True,
            timeout=STARTUP_TIMEOUT_SECONDS,
        )

    [line] = (process.stdout + process.stderr).splitlines()
    assert process.returncode == 1
    assert "DATABASE_URL" in line
