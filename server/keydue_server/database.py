"""The SQLAlchemy extension, its engine options and migrations."""

from pathlib import Path

from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import exc

from keydue_server.config import Settings, build_engine_url
from keydue_server.models import Base

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
CONNECT_TIMEOUT_SECONDS = 5
CONNECTION_LIFETIME_SECONDS = 240
POOL_TIMEOUT_SECONDS = 10
# A lost connection, a lock timeout or an exhausted pool: the request can be retried.
UNAVAILABLE_ERRORS = (exc.OperationalError, exc.TimeoutError)

db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def init_database(app: Flask, settings: Settings) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = build_engine_url(settings.database_url)
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        # Under REPEATABLE READ, a read before the vault lock would fix a snapshot that lacks
        # the previous lock holder's writes.
        "isolation_level": "READ COMMITTED",
        # Keeps ciphertext and token hashes out of exception messages, and so out of logs.
        "hide_parameters": True,
        # Instead of a ping per checkout. After a MySQL restart one request gets 503 and the
        # pool reconnects.
        "pool_recycle": CONNECTION_LIFETIME_SECONDS,
        "pool_size": settings.database_pool_size,
        "max_overflow": 0,
        "pool_timeout": POOL_TIMEOUT_SECONDS,
        "connect_args": {"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
