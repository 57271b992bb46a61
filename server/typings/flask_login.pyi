# The part of Flask-Login that the server uses. The package has no type annotations.

from collections.abc import Callable
from typing import Any, TypeVar

from flask import Flask

_Function = TypeVar("_Function", bound=Callable[..., Any])

current_user: Any

class UserMixin: ...

class LoginManager:
    session_protection: str | None
    def init_app(self, app: Flask) -> None: ...
    def request_loader(self, callback: _Function) -> _Function: ...
    def unauthorized_handler(self, callback: _Function) -> _Function: ...

def login_required(func: _Function) -> _Function: ...
