from datetime import date, timedelta

import pytest
import responses

from dev.rates_feed import build_feed
from keydue_server.jobs import create_celery_app
from keydue_server.mail import mail
from keydue_server.rates.feed import FeedError
from keydue_server.rates.service import load_rates
from tests.support.database import dump_database

FEED_URL = "https://rates.test/daily.xml"
OPERATOR_EMAIL = "operator@keydue.test"


def run_scheduled_job(app, name):
    """Run, in this process, the task that the schedule entry `name` would enqueue."""
    celery_app = create_celery_app(app)
    celery_app.tasks[celery_app.conf.beat_schedule[name]["task"]].apply(throw=True)


def list_alerts(app, published_on=None):
    if published_on is not None:
        with app.app_context():
            load_rates(build_feed(published_on))
    with mail.record_messages() as messages:
        run_scheduled_job(app, "report_stale_rates")
    return messages


def test_the_pairing_job_deletes_only_expired_pairings(clock, app, device, paired_device):
    device.create_pairing()
    clock.shift(timedelta(minutes=10))
    unexpired_pairing = paired_device.create_pairing()

    run_scheduled_job(app, "delete_expired_pairings")

    assert [row["device_id"] for row in dump_database(app)["pairings"]] == [
        unexpired_pairing["deviceId"]
    ]


@pytest.mark.settings(rates_feed_url=FEED_URL)
@responses.activate
def test_the_rates_job_loads_the_feed(clock, app, client):
    responses.get(FEED_URL, body=build_feed(date(2027, 1, 8)))

    run_scheduled_job(app, "refresh_rates")

    assert client.get("/rates").json["rates"]["JPY"] == 150


def test_the_rates_job_fails_without_a_feed_url(app):
    with pytest.raises(FeedError, match="RATES_FEED_URL is not set"):
        run_scheduled_job(app, "refresh_rates")


@pytest.mark.settings(operator_email=OPERATOR_EMAIL)
def test_rates_of_six_days_ago_alert_the_operator(clock, app):
    [message] = list_alerts(app, published_on=date(2027, 1, 2))

    assert message.recipients == [OPERATOR_EMAIL]
    assert "published on 2027-01-02" in message.body


@pytest.mark.settings(operator_email=OPERATOR_EMAIL)
def test_rates_of_five_days_ago_send_no_alert(clock, app):
    assert list_alerts(app, published_on=date(2027, 1, 3)) == []


@pytest.mark.settings(operator_email=OPERATOR_EMAIL)
def test_missing_rates_alert_the_operator(app):
    [message] = list_alerts(app)

    assert message.body.startswith("No exchange rates are stored.")


def test_without_an_operator_address_the_alert_is_only_logged(app, caplog):
    assert list_alerts(app) == []
    assert "No exchange rates are stored." in caplog.messages
