"""Request parsing that turns every malformed input into `invalid_request`."""

from collections.abc import Iterator
from itertools import islice
from typing import Any, NoReturn

import orjson
from flask import Request
from marshmallow import Schema, ValidationError
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import RequestEntityTooLarge

from keydue_server.errors import ApiError, ErrorCode

MAX_REPORTED_ERROR_COUNT = 5


class RequestParser(FlaskParser):
    DEFAULT_VALIDATION_STATUS = 400

    def load_json(self, req: Request, schema: Schema) -> object:
        """Parse with orjson, which rejects deep nesting, NaN and lone surrogates."""
        if not req.is_json:
            raise ApiError(ErrorCode.INVALID_REQUEST, "Content-Type is not application/json")
        body = req.get_data()
        # Werkzeug truncates a chunked body at the limit without raising.
        if req.content_length is None and len(body) == req.max_content_length:
            raise RequestEntityTooLarge
        try:
            return orjson.loads(body)
        except orjson.JSONDecodeError:
            raise ApiError(ErrorCode.INVALID_REQUEST, "body is not valid JSON") from None

    def handle_error(self, error: ValidationError, *_args: Any, **_kwargs: Any) -> NoReturn:
        messages = islice(_flatten_messages(error.messages, ()), MAX_REPORTED_ERROR_COUNT)
        raise ApiError(ErrorCode.INVALID_REQUEST, " ".join(messages))


def _flatten_messages(messages: object, path: tuple[str, ...]) -> Iterator[str]:
    """Yield marshmallow's nested messages as `json.records.0.id: message`."""
    if isinstance(messages, dict):
        for key, nested_messages in messages.items():
            yield from _flatten_messages(nested_messages, (*path, str(key)))
    elif isinstance(messages, list):
        for message in messages:
            yield from _flatten_messages(message, path)
    else:
        yield f"{'.'.join(path)}: {messages}"
