"""Registers blueprints with flask-smorest, which derives the OpenAPI document from them."""

import json
from collections.abc import Iterable

from flask import Flask
from flask_smorest import Api
from werkzeug.routing import BaseConverter

from keydue_server import quotas
from keydue_server.api.blueprint import SECURITY_SCHEME_NAME, ApiBlueprint
from keydue_server.api.error_handlers import ErrorSchema
from keydue_server.api.fields import UUID_JSON_SCHEMA, UUID_PATTERN
from keydue_server.live_updates import CHANGED_EVENT

DESCRIPTION = f"""\
Stores ciphertext that only the phones can read.

A body is at most {quotas.MAX_RECORDS_BODY_BYTES} bytes under `/records` and \
{quotas.MAX_BODY_BYTES} bytes elsewhere.

Live updates use Socket.IO at the default path with `transports: ["websocket"]` and \
`auth: {{token: syncToken}}`. The server emits `{CHANGED_EVENT}`, without data, when another \
device changes the vault's records, devices or recovery slot. It refuses an unknown token with \
the message `unauthorized`, and disconnects a device that is revoked or that connects again."""


class UuidConverter(BaseConverter):
    regex = UUID_PATTERN.pattern


class KeydueApi(Api):
    ERROR_SCHEMA = ErrorSchema
    # Each operation lists its errors, so there is no catch-all response.
    DEFAULT_ERROR_RESPONSE_NAME = None


def init_api(app: Flask, blueprints: Iterable[ApiBlueprint]) -> None:
    app.url_map.converters["id"] = UuidConverter
    # Merging slashes would answer with an HTML redirect.
    app.url_map.merge_slashes = False
    api = KeydueApi(
        app,
        spec_kwargs={
            "title": "Keydue API",
            "version": "1.0.0",
            "openapi_version": "3.1.0",
            "info": {"description": DESCRIPTION},
        },
    )
    api.spec.components.security_scheme(SECURITY_SCHEME_NAME, {"type": "http", "scheme": "bearer"})
    api.register_converter(UuidConverter, lambda _converter: dict(UUID_JSON_SCHEMA))
    for blueprint in blueprints:
        api.register_blueprint(blueprint)
    app.extensions["api"] = api


def render_openapi_document(app: Flask) -> str:
    document = app.extensions["api"].spec.to_dict()
    # flask-smorest registers this schema even though no route uses its pagination.
    document["components"]["schemas"].pop("PaginationMetadata", None)
    return json.dumps(document, indent=2) + "\n"
