"""Limits on Socket.IO connections, which bypass Flask's request handling."""

import socket
from collections.abc import Iterable
from http import HTTPStatus
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

import orjson
from werkzeug import Request, Response
from wsproto import ConnectionType, WSConnection
from wsproto.utilities import RemoteProtocolError

from keydue_server import quotas
from keydue_server.errors import ErrorCode

SOCKETIO_PATH = "/socket.io"


class WebSocketMiddleware:
    """Validates the handshake and bounds the bytes that a connection can send.

    python-engineio answers a malformed handshake with 500, and buffers a whole message, before
    authentication, until it checks the size.
    """

    def __init__(self, app: WSGIApplication) -> None:
        self._app = app

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if not environ["PATH_INFO"].startswith(SOCKETIO_PATH):
            return self._app(environ, start_response)

        # Declines compression, with which a message could exceed the bytes received.
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        if not _is_valid_handshake(Request(environ)):
            return _build_handshake_error()(environ, start_response)
        if "gunicorn.socket" in environ:
            environ["gunicorn.socket"] = _LimitedSocket(environ["gunicorn.socket"])
        return self._app(environ, start_response)


class _LimitedSocket:
    """The socket methods that simple-websocket calls. It closes the connection on OSError."""

    def __init__(self, connection: socket.socket) -> None:
        self._connection = connection
        self._received_byte_count = 0

    def recv(self, buffer_size: int) -> bytes:
        data = self._connection.recv(buffer_size)
        self._received_byte_count += len(data)
        if self._received_byte_count > quotas.MAX_SOCKET_RECEIVED_BYTES:
            raise OSError(f"WebSocket input exceeds {quotas.MAX_SOCKET_RECEIVED_BYTES} bytes")
        return data

    def sendall(self, data: bytes) -> None:
        self._connection.sendall(data)

    def close(self) -> None:
        self._connection.close()


def _is_valid_handshake(request: Request) -> bool:
    handshake = f"{request.method} / HTTP/1.1\r\n{request.headers}"
    try:
        WSConnection(ConnectionType.SERVER).receive_data(handshake.encode())
    except (RemoteProtocolError, UnicodeError):
        return False
    return True


def _build_handshake_error() -> Response:
    error = {"code": ErrorCode.INVALID_REQUEST, "message": "request is not a WebSocket handshake"}
    return Response(orjson.dumps(error), HTTPStatus.BAD_REQUEST, mimetype="application/json")
