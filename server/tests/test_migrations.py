import flask_migrate
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.databases import create_temporary_database
from keydue_server.app import create_app
from keydue_server.config import Settings
from keydue_server.database import db


def test_models_and_migrations_agree(app):
    with app.app_context(), db.engine.connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})

        assert compare_metadata(context, db.metadata) == []


def test_downgrading_removes_every_table():
    with (
        create_temporary_database("keydue_test") as database_url,
        create_app(Settings(database_url=database_url)).app_context(),
    ):
        flask_migrate.upgrade()
        flask_migrate.downgrade(revision="base")
        table_names = inspect(db.engine).get_table_names()
        db.engine.dispose()

    assert table_names == ["alembic_version"]
