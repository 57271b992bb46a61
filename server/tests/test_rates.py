from datetime import date, timedelta

import pytest
import requests
import responses

from dev.rates_feed import UNITS_PER_EURO, build_feed
from tests.support.values import get_error

TODAY = date(2027, 1, 8)
FEED_URL = "https://rates.test/daily.xml"

pytestmark = [pytest.mark.settings(rates_feed_url=FEED_URL), pytest.mark.usefixtures("clock")]


def refresh_rates(app, body, status=200):
    with responses.RequestsMock() as feed_server:
        feed_server.get(FEED_URL, body=body, status=status)
        return app.test_cli_runner().invoke(args=["rates", "refresh"])


def build_feed_with_rates(**rates):
    return build_feed(TODAY, UNITS_PER_EURO | rates)


def test_rates_are_unavailable_before_the_first_feed(client):
    assert get_error(client.get("/rates")) == (503, "rates_unavailable")


def test_the_response_names_the_base_and_the_fetch_time(app, client):
    refresh_rates(app, build_feed(TODAY))

    body = client.get("/rates").json

    assert body.keys() == {"base", "rates", "fetchedAt"}
    assert (body["base"], body["fetchedAt"]) == ("USD", "2027-01-08T12:00:00Z")


def test_rates_are_rebased_to_usd(app, client):
    refresh_rates(app, build_feed_with_rates(USD="1.25", GBP="0.625", IDR="17654.32"))

    rates = client.get("/rates").json["rates"]

    assert [rates[currency] for currency in ("USD", "EUR", "GBP", "IDR")] == [
        1,
        0.8,
        0.5,
        14123.456,
    ]


def test_currencies_that_the_app_lacks_are_ignored(app, client):
    refresh_rates(app, build_feed_with_rates(ZAR="N/A"))

    assert len(client.get("/rates").json["rates"]) == 20


def test_a_later_feed_replaces_the_rates(app, client):
    refresh_rates(app, build_feed(TODAY - timedelta(days=1)))

    refresh_rates(app, build_feed_with_rates(USD="2"))

    assert client.get("/rates").json["rates"]["EUR"] == 0.5


BAD_FEED_BY_MESSAGE = {
    "failed with ConnectionError": requests.ConnectionError(),
    "failed with Timeout": requests.Timeout(),
    "exceeds MAX_FEED_BYTES": b" " * 1_048_577,
    "not valid XML: no element found": b"",
    "not valid XML: unclosed token": build_feed(TODAY)[:-5],
    "not valid XML: unknown encoding": b'<?xml version="1.0" encoding="none"?><a/>',
    "not valid XML: EntitiesForbidden": b'<!DOCTYPE a [<!ENTITY b "c">]><a>&b;</a>',
    "no Cube element": b"<html>Down for maintenance</html>",
    "no rate for GBP": build_feed(TODAY, {"USD": "1.1"}),
    "rate 0 for USD is outside": build_feed_with_rates(USD="0"),
    "rate -1 for JPY is outside": build_feed_with_rates(JPY="-1"),
    "rate Infinity for JPY is outside": build_feed_with_rates(JPY="Infinity"),
    "rate 'NaN' for JPY is not a number": build_feed_with_rates(JPY="NaN"),
    "rate '1,5' for JPY is not a number": build_feed_with_rates(JPY="1,5"),
    "not an ISO 8601 date": build_feed("today"),
    "before the stored date": build_feed(TODAY - timedelta(days=1)),
    "in the future": build_feed(TODAY + timedelta(days=2)),
}


@pytest.mark.parametrize("expected_message", BAD_FEED_BY_MESSAGE)
def test_a_bad_feed_keeps_the_last_good_rates(clock, app, client, expected_message):
    refresh_rates(app, build_feed(TODAY))
    expected_body = client.get("/rates").json
    clock.shift(timedelta(hours=1))

    result = refresh_rates(app, BAD_FEED_BY_MESSAGE[expected_message])

    assert result.exit_code == 1
    assert expected_message in result.output
    assert client.get("/rates").json == expected_body


def test_the_body_of_an_error_response_is_not_loaded(app, client):
    result = refresh_rates(app, build_feed(TODAY), status=500)

    assert "status 500" in result.output
    assert client.get("/rates").status_code == 503


def test_rates_load_from_a_file(app, client, tmp_path):
    feed_path = tmp_path / "daily.xml"
    feed_path.write_bytes(build_feed_with_rates(USD="2"))

    result = app.test_cli_runner().invoke(args=["rates", "load", str(feed_path)])

    assert result.output == "Loaded the rates of 2027-01-08.\n"
    assert client.get("/rates").json["rates"]["EUR"] == 0.5
