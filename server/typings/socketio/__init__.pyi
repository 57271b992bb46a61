# The part of python-socketio that the project uses. The package has no type annotations.

from collections.abc import Callable, Mapping

class RedisManager:
    def __init__(self, url: str, *, redis_options: Mapping[str, object] = ...) -> None: ...

class Client:
    connected: bool
    def __init__(self, *, reconnection: bool = ..., handle_sigint: bool = ...) -> None: ...
    def on(self, event: str, handler: Callable[[], object]) -> None: ...
    def connect(
        self,
        url: str,
        *,
        auth: object = ...,
        transports: list[str] = ...,
        wait_timeout: float = ...,
    ) -> None: ...
    def disconnect(self) -> None: ...
