"""Regenerates openapi.json: `python -m dev.write_openapi`. It opens no database connection."""

from pathlib import Path

from dev.databases import DEFAULT_DATABASE_URL
from keydue_server.api.openapi import render_openapi_document
from keydue_server.app import create_app
from keydue_server.config import Settings

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    app = create_app(Settings(database_url=DEFAULT_DATABASE_URL, redis_url=None))
    OPENAPI_PATH.write_text(render_openapi_document(app), encoding="utf-8")
