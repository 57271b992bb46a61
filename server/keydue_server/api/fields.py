"""The base schema and the field types that resources share."""

import re
from typing import Any

import pybase64
from marshmallow import EXCLUDE, Schema, ValidationError, fields
from pydantic.alias_generators import to_camel

from keydue_server.tokens import TOKEN_PATTERN, decode_token, encode_token

# Lower case only: ids are associated data of the ciphertext, so the server cannot normalize them.
UUID_PATTERN = re.compile(r"[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}")
UUID_JSON_SCHEMA = {"type": "string", "pattern": f"^{UUID_PATTERN.pattern}$"}
BASE64_PATTERN = r"^(?:[A-Za-z0-9+/]{4})*(?:[A-Za-z0-9+/]{4}|[A-Za-z0-9+/]{3}=|[A-Za-z0-9+/]{2}==)$"
# JavaScript's Number.MAX_SAFE_INTEGER.
MAX_SAFE_INTEGER = 2**53 - 1


def parse_uuid(value: object) -> str:
    if not isinstance(value, str) or not UUID_PATTERN.fullmatch(value):
        raise ValidationError("Not a lower-case UUID.")
    return value


def parse_timestamp(value: object) -> int:
    # isinstance() would also accept a bool.
    if type(value) is not int or not 0 <= value <= MAX_SAFE_INTEGER:
        raise ValidationError(f"Not an integer from 0 to {MAX_SAFE_INTEGER}.")
    return value


def parse_boolean(value: object) -> bool:
    if not isinstance(value, bool):
        raise ValidationError("Not a boolean.")
    return value


def parse_base64(value: object) -> bytes:
    if not isinstance(value, str) or not value:
        raise ValidationError("Not a non-empty string.")
    try:
        return pybase64.b64decode(value, validate=True)
    except ValueError:
        raise ValidationError("Not padded base64.") from None


class ApiSchema(Schema):
    """Maps snake_case fields to camelCase keys and ignores keys that a newer client adds."""

    class Meta:
        unknown = EXCLUDE

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or to_camel(field_name)


class Uuid(fields.Field[str]):
    def __init__(self) -> None:
        super().__init__(
            required=True, metadata={**UUID_JSON_SCHEMA, "description": "Lower-case UUID."}
        )

    def _deserialize(self, value: object, *_args: Any, **_kwargs: Any) -> str:
        return parse_uuid(value)


class Timestamp(fields.Field[int]):
    def __init__(self, description: str = "Epoch milliseconds.") -> None:
        metadata = {
            "type": "integer",
            "minimum": 0,
            "maximum": MAX_SAFE_INTEGER,
            "description": description,
        }
        super().__init__(required=True, metadata=metadata)

    def _deserialize(self, value: object, *_args: Any, **_kwargs: Any) -> int:
        return parse_timestamp(value)


class StrictBoolean(fields.Boolean):
    def _deserialize(self, value: object, *_args: Any, **_kwargs: Any) -> bool:
        return parse_boolean(value)


class Token(fields.Field[bytes]):
    def __init__(self, description: str, **kwargs: Any) -> None:
        metadata = {
            "type": "string",
            "pattern": f"^{TOKEN_PATTERN.pattern}$",
            "description": f"{description} 32 bytes in unpadded base64url.",
        }
        super().__init__(required=True, metadata=metadata, **kwargs)

    def _serialize(self, value: bytes | None, *_args: Any, **_kwargs: Any) -> str | None:
        return None if value is None else encode_token(value)

    def _deserialize(self, value: object, *_args: Any, **_kwargs: Any) -> bytes:
        token = decode_token(value)
        if token is None:
            raise ValidationError("Not 32 bytes in unpadded base64url.")
        return token


class Base64(fields.Field[bytes]):
    """At least one byte, in padded standard base64."""

    def __init__(self, description: str, *, max_bytes: int | None = None, **kwargs: Any) -> None:
        size_note = "" if max_bytes is None else f" of at most {max_bytes} bytes"
        metadata = {
            "type": "string",
            "pattern": BASE64_PATTERN,
            "description": f"{description} Padded base64{size_note}.",
        }
        super().__init__(metadata=metadata, **kwargs)
        self.max_bytes = max_bytes

    def _serialize(self, value: bytes | None, *_args: Any, **_kwargs: Any) -> str | None:
        return None if value is None else pybase64.b64encode_as_string(value)

    def _deserialize(self, value: object, *_args: Any, **_kwargs: Any) -> bytes:
        decoded = parse_base64(value)
        if self.max_bytes is not None and len(decoded) > self.max_bytes:
            raise ValidationError(f"Decoded length {len(decoded)} exceeds {self.max_bytes} bytes.")
        return decoded
