"""The production entry point, over real sockets."""

import os
import subprocess
import sys
from contextlib import closing
from socket import create_server
from threading import Event

import pytest
import requests
import socketio
import websocket

from dev.server_process import SERVER_DIRECTORY, start_server
from tests.support.devices import pair_device
from tests.support.values import build_record

TIMEOUT_SECONDS = 20
WEBSOCKET_PATH = "/socket.io/?EIO=4&transport=websocket"
HANDSHAKE_HEADERS = {
    "Connection": "Upgrade",
    "Upgrade": "websocket",
    "Sec-WebSocket-Version": "13",
    "Sec-WebSocket-Key": "dGhlIHNhbXBsZSBub25jZQ==",
}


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


def open_websocket(server, **options):
    """Open a WebSocket without Socket.IO's authentication."""
    url = f"ws://127.0.0.1:{server.port}{WEBSOCKET_PATH}"
    return closing(websocket.create_connection(url, timeout=TIMEOUT_SECONDS, **options))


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


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("Connection", "close"),
        ("Upgrade", None),
        ("Sec-WebSocket-Version", "8"),
        ("Sec-WebSocket-Key", None),
        ("Sec-WebSocket-Protocol", "é"),
    ],
)
def test_a_malformed_handshake_is_an_invalid_request(server, name, value):
    headers = HANDSHAKE_HEADERS | {name: value}

    response = requests.get(server.url + WEBSOCKET_PATH, headers=headers, timeout=TIMEOUT_SECONDS)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_request")


def test_an_unfinished_message_over_16_kib_closes_the_websocket(server):
    fragment = websocket.ABNF.create_frame("a" * 16_385, websocket.ABNF.OPCODE_TEXT, fin=0)
    with open_websocket(server) as connection:
        connection.recv()  # Engine.IO's open packet.

        connection.send_frame(fragment)

        with pytest.raises((websocket.WebSocketConnectionClosedException, ConnectionResetError)):
            connection.recv()


def test_websocket_compression_is_declined(server):
    offer = {"Sec-WebSocket-Extensions": "permessage-deflate"}
    with open_websocket(server, header=offer) as connection:
        assert "sec-websocket-extensions" not in connection.getheaders()


def test_a_push_succeeds_while_redis_does_not_respond(database_url, device):
    for _ in range(3):
        pair_device(device).connect_socket()
    with create_server(("127.0.0.1", 0)) as unresponsive_socket:
        redis_url = f"redis://127.0.0.1:{unresponsive_socket.getsockname()[1]}/0"
        environment = {"DATABASE_URL": database_url, "REDIS_URL": redis_url}
        with start_server("gunicorn", environment) as server:
            body = {"records": [build_record()]}
            response = send_request(server, device, "PUT", "/records", json=body)

    assert response.json() == {"rejected": []}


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
