"""The dev server: one process on MySQL alone, with stand-in rates and CORS for the preview."""

import os
import signal

import gevent
from flask import Flask
from flask_cors import CORS
from gevent.pywsgi import WSGIServer
from sqlalchemy.exc import OperationalError

from dev.databases import create_database, get_database_url, migrate_database
from dev.rates_feed import build_feed
from keydue_server.app import create_app
from keydue_server.clock import get_utc_date
from keydue_server.config import Settings
from keydue_server.rates.service import load_rates

DEFAULT_PORT = 5050
# A phone on the same network connects to it. There is no debugger to expose.
ALL_INTERFACES = "0.0.0.0"  # noqa: S104


def run_dev_server() -> None:
    database_url = get_database_url()
    try:
        create_database(database_url)
    except ValueError as error:
        raise SystemExit(f"The server did not start: {error}") from None
    except OperationalError as error:
        raise SystemExit(
            f"The server did not start: start MySQL or set DATABASE_URL {error.orig}"
        ) from None

    port = int(os.environ.get("PORT") or DEFAULT_PORT)
    server = WSGIServer((ALL_INTERFACES, port), _create_dev_app(database_url))
    try:
        server.start()
    except OSError as error:
        raise SystemExit(
            f"The server did not start: cannot listen on PORT {port}: {error}"
        ) from None
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        gevent.signal_handler(signal_number, server.stop)
    print(f"Keydue server listening on http://localhost:{server.server_port}", flush=True)
    server.serve_forever()


def _create_dev_app(database_url: str) -> Flask:
    app = create_app(Settings(database_url=database_url, redis_url=None))
    CORS(app, expose_headers=["Retry-After"])
    migrate_database(app)
    with app.app_context():
        load_rates(build_feed(get_utc_date()))
    return app
