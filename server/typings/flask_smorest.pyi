# The part of flask-smorest that the server uses. The package has no type annotations.

from collections.abc import Callable
from typing import Any, ClassVar, TypeAlias

import flask
from apispec import APISpec
from marshmallow import Schema
from webargs.flaskparser import FlaskParser
from werkzeug.routing import BaseConverter

_ViewDecorator: TypeAlias = Callable[[Callable[..., Any]], Callable[..., Any]]

class Blueprint(flask.Blueprint):
    ARGUMENTS_PARSER: ClassVar[FlaskParser]
    def __init__(self, name: str, import_name: str, *, description: str = ...) -> None: ...
    def arguments(
        self, schema: type[Schema], *, location: str = ..., as_kwargs: bool = ...
    ) -> _ViewDecorator: ...
    def response(self, status_code: int, schema: type[Schema] | None = ...) -> _ViewDecorator: ...
    @staticmethod
    def doc(**kwargs: object) -> _ViewDecorator: ...

class Api:
    ERROR_SCHEMA: ClassVar[type[Schema]]
    DEFAULT_ERROR_RESPONSE_NAME: ClassVar[str | None]
    spec: APISpec
    def __init__(self, app: flask.Flask, *, spec_kwargs: dict[str, object] = ...) -> None: ...
    def register_blueprint(self, blp: Blueprint) -> None: ...
    def register_converter(
        self, converter: type[BaseConverter], func: Callable[[BaseConverter], object]
    ) -> None: ...
