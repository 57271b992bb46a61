"""gunicorn reads this file from the working directory. WEB_CONCURRENCY sets the worker count."""

import os

from gunicorn.arbiter import Arbiter

wsgi_app = "wsgi:app"
# Loopback only: a TLS proxy faces the network.
bind = f"127.0.0.1:{os.environ.get('PORT') or 5050}"
# A sync or gthread worker would be held by each open WebSocket.
worker_class = "gevent"
worker_connections = 10_000
# Longer than the proxy's idle timeout, so that the proxy closes a connection first.
keepalive = 75
control_socket_disable = True


def on_starting(arbiter: Arbiter) -> None:
    if arbiter.cfg.workers > 1 and not os.environ.get("REDIS_URL"):
        raise RuntimeError(
            f"REDIS_URL is not set; {arbiter.cfg.workers} workers need it to share live updates "
            "and rate limits"
        )
