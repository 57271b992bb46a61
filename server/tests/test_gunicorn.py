"""The production entry point, over real sockets."""

import os
import subprocess
import sys
from threading import Event

import pytest
import requests
import socketio

from dev.server_process import SERVER_DIRECTORY, start_server
from tests.support.values import build_record

TIMEOUT_SECONDS = 20


@pytest.fixture(scope="module")
def server(database_url):
    with start_server(
        "gunicorn", {"DATABASE_URL": database_url, "REDIS_URL": "", "WEB_CONCURRENCY": "1"}
    ) as server:
        yield server


@pytest.fixture
def socket():
    socket = socketio.Client(reconnection=False, handle_sigint=False)
    yield socket
    socket.disconnect()


def connect_socket(socket, server, token):
    socket.connect(
        server.url, auth={"token": token}, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
    )


def send_request(server, device, method, path, **options):
    headers = {"Authorization": f"Bearer {device.token}", "Content-Type": "application/json"}
    return requests.request(
        method, server.url + path, headers=headers, timeout=TIMEOUT_SECONDS, **options
    )


def test_a_push_reaches_the_paired_device_over_websocket(server, socket, device, paired_device):
    changed_event = Event()
    socket.on("changed", changed_event.set)
    connect_socket(socket, server, paired_device.token)

    send_request(server, device, "PUT", "/records", json={"records": [build_record()]})

    assert changed_event.wait(TIMEOUT_SECONDS)


def test_revocation_closes_the_websocket(server, socket, device, paired_device):
    disconnected_event = Event()
    socket.on("disconnect", lambda _reason: disconnected_event.set())
    connect_socket(socket, server, paired_device.token)

    send_request(server, device, "DELETE", f"/devices/{paired_device.id}")

    assert disconnected_event.wait(TIMEOUT_SECONDS)


def test_an_unknown_token_is_refused_as_unauthorized(server, socket):
    errors = []
    socket.on("connect_error", errors.append)

    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(socket, server, "A" * 43)

    assert errors == [{"message": "unauthorized"}]


def test_a_chunked_body_cannot_bypass_the_size_limit(server, device):
    chunks = iter([b'{"padding": "', b"a" * 65_536, b'", "name": "app_unlocked"}'])

    response = send_request(server, device, "POST", "/events", data=chunks)

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


def test_a_sync_session_logs_no_secret_and_no_traceback(server, socket, device):
    record = build_record()
    connect_socket(socket, server, device.token)
    socket.disconnect()

    send_request(server, device, "PUT", "/records", json={"records": [record]})

    log = server.read_log()
    assert [text for text in (device.token, record["ciphertext"], "Traceback") if text in log] == []


def test_several_workers_do_not_start_without_redis(database_url):
    process = subprocess.run(
        [sys.executable, "-m", "gunicorn", "--workers=2", "--bind=127.0.0.1:0"],
        cwd=SERVER_DIRECTORY,
        env=os.environ | {"DATABASE_URL": database_url},
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )

    assert process.returncode == 1
    assert "REDIS_URL is not set" in process.stderr
