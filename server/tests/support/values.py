"""Builders of request values and readers of responses."""

import base64
import hashlib
import secrets
import uuid
from datetime import UTC, datetime

NOW = datetime(2027, 1, 8, 12, 0, tzinfo=UTC)
NOW_MS = 1_799_409_600_000


def create_id():
    return str(uuid.uuid4())


def create_token():
    return secrets.token_urlsafe(32)


def encode_base64(content):
    return base64.b64encode(content).decode()


def create_ciphertext(byte_count=48):
    return encode_base64(secrets.token_bytes(byte_count))


def build_record(record_id=None, *, updated_at=1000, byte_count=48, deleted=False):
    return {
        "id": record_id or create_id(),
        "ciphertext": create_ciphertext(byte_count),
        "updatedAt": updated_at,
        "deleted": deleted,
    }


def build_records(count, **options):
    return [build_record(**options) for _ in range(count)]


def build_pairing():
    return {
        "deviceId": create_id(),
        "pairingToken": create_token(),
        "wrappedKey": create_ciphertext(),
    }


def build_recovery_slot(recovery_token, updated_at=1000):
    digest = hashlib.sha256(base64.urlsafe_b64decode(recovery_token + "=")).digest()
    return {
        "recoveryTokenHash": base64.urlsafe_b64encode(digest).decode().rstrip("="),
        "wrappedKey": create_ciphertext(),
        "updatedAt": updated_at,
    }


def get_error(response):
    return response.status_code, response.json["code"]
