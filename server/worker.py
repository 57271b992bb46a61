"""Entry point of the Celery worker and scheduler: `celery --app worker`."""

from keydue_server.app import create_app
from keydue_server.config import Settings
from keydue_server.jobs import create_celery_app

settings = Settings()
if settings.redis_url is None:
    raise SystemExit("REDIS_URL is not set; Celery uses it as its broker")

app = create_celery_app(create_app(settings))
