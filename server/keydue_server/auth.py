"""Resolves a sync token to a device."""

from dataclasses import dataclass
from typing import NoReturn

from flask import Request
from flask_login import LoginManager, UserMixin, current_user
from sqlalchemy import select, update

from keydue_server.clock import get_time_ms
from keydue_server.database import db
from keydue_server.errors import ApiError, ErrorCode
from keydue_server.models import Device
from keydue_server.tokens import decode_token, hash_token

# Keeps most requests from writing to the device row.
LAST_SEEN_RESOLUTION_MS = 60_000

login_manager = LoginManager()
# There is no session cookie to protect.
login_manager.session_protection = None


@dataclass(frozen=True)
class AuthenticatedDevice(UserMixin):
    id: str
    vault_id: int


def authenticate_device(sync_token: object) -> AuthenticatedDevice | None:
    """Look up `sync_token` in its own transaction, so that a slow upload holds no connection."""
    token = decode_token(sync_token)
    if token is None:
        return None
    with db.engine.begin() as connection:
        row = connection.execute(
            select(Device.id, Device.vault_id, Device.last_seen_at).where(
                Device.token_hash == hash_token(token)
            )
        ).one_or_none()
        if row is None:
            return None
        now_ms = get_time_ms()
        if now_ms - row.last_seen_at >= LAST_SEEN_RESOLUTION_MS:
            connection.execute(
                update(Device).where(Device.id == row.id).values(last_seen_at=now_ms)
            )
    return AuthenticatedDevice(id=row.id, vault_id=row.vault_id)


def get_current_device() -> AuthenticatedDevice:
    device: AuthenticatedDevice = current_user
    return device


@login_manager.request_loader
def load_device(request: Request) -> AuthenticatedDevice | None:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer":
        return None
    return authenticate_device(authorization.token)


@login_manager.unauthorized_handler
def raise_unauthorized() -> NoReturn:
    raise ApiError(ErrorCode.UNAUTHORIZED, "bearer token is missing, unknown or revoked")
