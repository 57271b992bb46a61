from datetime import date, timedelta

import pytest

from tests.support.database import dump_database
from tests.support.values import get_error


def test_events_are_counted_per_name_and_utc_day(clock, app, client):
    for name in ("app_unlocked", "app_unlocked", "entry_created"):
        client.post("/events", json={"name": name})
    clock.shift(timedelta(hours=12))
    client.post("/events", json={"name": "app_unlocked"})

    assert dump_database(app)["event_counts"] == [
        {"day": date(2027, 1, 8), "name": "app_unlocked", "count": 2},
        {"day": date(2027, 1, 8), "name": "entry_created", "count": 1},
        {"day": date(2027, 1, 9), "name": "app_unlocked", "count": 1},
    ]


@pytest.mark.parametrize("name", ["password_copied", "APP_UNLOCKED", "", None, ["app_unlocked"]])
def test_a_name_outside_the_allow_list_is_refused(client, name):
    assert get_error(client.post("/events", json={"name": name})) == (400, "invalid_request")


def test_other_fields_are_not_stored(app, client):
    response = client.post("/events", json={"name": "sync_enabled", "deviceId": "identifier"})

    assert response.status_code == 204
    assert "identifier" not in repr(dump_database(app))
