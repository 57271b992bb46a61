"""Creates databases on the developer's MySQL server."""

import os

DEFAULT_DATABASE_URL = "mysql://root@127.0.0.1:3306/keydue_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL
