"""Periodic jobs, as Celery tasks with their schedule."""

from collections.abc import Callable

from celery import Celery
from celery.schedules import crontab
from flask import Flask

from keydue_server.pairings.service import delete_expired_pairings
from keydue_server.rates.alerts import report_stale_rates
from keydue_server.rates.service import refresh_rates

JOB_TIMEOUT_SECONDS = 300

# Times are UTC.
SCHEDULE_BY_JOB: dict[Callable[[], None], crontab] = {
    delete_expired_pairings: crontab(),
    refresh_rates: crontab(minute="20"),
    report_stale_rates: crontab(hour="17", minute="0"),
}


def create_celery_app(flask_app: Flask) -> Celery:
    celery_app = Celery(flask_app.name, broker=flask_app.config["SETTINGS"].redis_url)
    celery_app.conf.update(task_ignore_result=True, task_time_limit=JOB_TIMEOUT_SECONDS)
    for job, schedule in SCHEDULE_BY_JOB.items():
        _schedule_job(celery_app, flask_app, job, schedule)
    return celery_app


def _schedule_job(
    celery_app: Celery, flask_app: Flask, job: Callable[[], None], schedule: crontab
) -> None:
    @celery_app.task(name=job.__name__, shared=False)
    def run_job() -> None:
        with flask_app.app_context():
            job()

    # The expiry discards the runs that queue up while no worker is running.
    celery_app.add_periodic_task(
        schedule, run_job.s(), name=job.__name__, expires=JOB_TIMEOUT_SECONDS
    )
