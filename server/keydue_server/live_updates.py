"""Socket.IO: tells a vault's other devices to pull."""

from collections.abc import Iterable

from flask import Flask, request
from flask_socketio import SocketIO, disconnect
from socketio import RedisManager
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy import select

from keydue_server.auth import AuthenticatedDevice, authenticate_device
from keydue_server.config import REDIS_OPTIONS, Settings
from keydue_server.database import UNAVAILABLE_ERRORS, db
from keydue_server.errors import ErrorCode
from keydue_server.models import Device
from keydue_server.websocket_middleware import WebSocketMiddleware

CHANGED_EVENT = "changed"

socketio = SocketIO()


def init_live_updates(app: Flask, settings: Settings) -> None:
    redis_url = settings.redis_url
    socketio.init_app(  # type: ignore[call-arg]  # The stubs omit `transports`.
        app,
        async_mode="gevent",
        client_manager=RedisManager(redis_url, redis_options=REDIS_OPTIONS) if redis_url else None,
        # Long polling would need sticky sessions.
        transports=["websocket"],
        # No Origin check: the credential is an explicit token, which no browser attaches itself.
        cors_allowed_origins=[],
    )
    app.wsgi_app = WebSocketMiddleware(app.wsgi_app)  # type: ignore[method-assign]


@socketio.on("connect")
def accept_connection(auth: object = None) -> None:
    """Authenticate `{token}` and make this the device's only connection."""
    sync_token = auth.get("token") if isinstance(auth, dict) else None
    socket_id = request.sid  # type: ignore[attr-defined]  # Flask-SocketIO adds it.
    try:
        _replace_socket(sync_token, socket_id)
    except UNAVAILABLE_ERRORS as error:
        raise SocketRefusedError(ErrorCode.SERVICE_UNAVAILABLE.value) from error


def _replace_socket(sync_token: object, socket_id: str) -> None:
    caller = authenticate_device(sync_token)
    device = db.session.get(Device, caller.id, with_for_update=True) if caller else None
    if device is None:
        raise SocketRefusedError(ErrorCode.UNAUTHORIZED.value)
    previous_socket_id = device.socket_id
    device.socket_id = socket_id
    db.session.commit()
    disconnect_sockets([previous_socket_id])


def commit_and_notify(caller: AuthenticatedDevice) -> None:
    """Commit the session, then emit CHANGED_EVENT to the vault's devices except `caller`."""
    socket_ids = db.session.scalars(
        select(Device.socket_id).where(
            Device.vault_id == caller.vault_id,
            Device.id != caller.id,
            Device.socket_id.is_not(None),
        )
    ).all()
    db.session.commit()
    # An empty `to` would broadcast to every vault.
    if socket_ids:
        socketio.emit(CHANGED_EVENT, to=socket_ids)  # type: ignore[arg-type]  # The stubs omit lists.


def disconnect_sockets(socket_ids: Iterable[str | None]) -> None:
    """Close each connection that is still open, on whichever worker holds it."""
    for socket_id in socket_ids:
        if socket_id is not None:
            disconnect(sid=socket_id, namespace="/")
