"""Creates databases on the developer's MySQL server."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import flask_migrate
from flask import Flask
from sqlalchemy import NullPool, create_engine

from keydue_server.config import build_engine_url
from keydue_server.database import CONNECT_TIMEOUT_SECONDS

DEFAULT_DATABASE_URL = "mysql://root@127.0.0.1:3306/keydue_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def create_database(database_url: str) -> None:
    _execute_on_server(database_url, "CREATE DATABASE IF NOT EXISTS {} CHARACTER SET utf8mb4")


def migrate_database(app: Flask) -> None:
    with app.app_context():
        flask_migrate.upgrade()


@contextmanager
def create_temporary_database(name_prefix: str) -> Iterator[str]:
    """Yield the URL of a new, empty database on DATABASE_URL's server, and drop it afterwards."""
    url = build_engine_url(get_database_url()).set(database=f"{name_prefix}_{secrets.token_hex(8)}")
    database_url = url.render_as_string(hide_password=False)
    create_database(database_url)
    try:
        yield database_url
    finally:
        _execute_on_server(database_url, "DROP DATABASE {}")


def _execute_on_server(database_url: str, statement_template: str) -> None:
    """Execute `statement_template` with the quoted database name, without selecting a database."""
    url = build_engine_url(database_url)
    engine = create_engine(
        url.set(database=""),
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    quoted_name = engine.dialect.identifier_preparer.quote_identifier(str(url.database))
    with engine.connect() as connection:
        connection.exec_driver_sql(statement_template.format(quoted_name))
