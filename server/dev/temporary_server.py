"""Runs the dev server on a free port and a temporary database until stdin closes.

The first line of stdout is the server's URL. Each line of stdin is answered with one line of JSON
that maps each table's name to its rows. The app's end-to-end tests run it.
"""

import json
import os
import subprocess
import sys

from sqlalchemy import MetaData, NullPool, create_engine

from dev.databases import create_temporary_database
from keydue_server.config import build_engine_url


def format_value(value: object) -> str:
    """Decode bytes as Latin-1, which keeps any ASCII text in them searchable."""
    return value.decode("latin-1") if isinstance(value, bytes) else str(value)


def dump_tables(database_url: str) -> dict[str, list[list[str]]]:
    engine = create_engine(build_engine_url(database_url), poolclass=NullPool)
    metadata = MetaData()
    with engine.connect() as connection:
        metadata.reflect(connection)
        return {
            name: [list(map(format_value, row)) for row in connection.execute(table.select())]
            for name, table in metadata.tables.items()
        }


def main() -> None:
    with (
        create_temporary_database("keydue_e2e") as database_url,
        subprocess.Popen(
            [sys.executable, "-m", "dev"],
            env={**os.environ, "DATABASE_URL": database_url, "PORT": "0"},
            stdout=subprocess.PIPE,
            text=True,
        ) as server,
    ):
        try:
            listening_message = server.stdout.readline() if server.stdout else ""
            if not listening_message:
                raise SystemExit(f"dev server exited with code {server.wait()}")
            print(listening_message.split()[-1], flush=True)
            for _request in sys.stdin:
                print(json.dumps(dump_tables(database_url)), flush=True)
        finally:
            server.terminate()


if __name__ == "__main__":
    main()
