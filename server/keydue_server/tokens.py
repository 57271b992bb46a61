"""Sync, pairing and recovery tokens: 32 random bytes in unpadded base64url."""

import base64
import hashlib
import re

TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-]{43}")


def decode_token(value: object) -> bytes | None:
    """Return the 32 bytes that `value` encodes, or None if it is not a token."""
    if not isinstance(value, str) or not TOKEN_PATTERN.fullmatch(value):
        return None
    return base64.urlsafe_b64decode(value + "=")


def encode_token(token: bytes) -> str:
    return base64.urlsafe_b64encode(token).rstrip(b"=").decode()


def hash_token(token: bytes) -> bytes:
    """Hash without salt or stretching, which 256 random bits do not need."""
    return hashlib.sha256(token).digest()
