"""Entry point of gunicorn and of the `flask` command."""

from keydue_server.app import create_app

app = create_app()
