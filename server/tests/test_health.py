from tests.support.devices import DeviceClient
from tests.support.values import get_error


def test_health_is_ok_when_the_database_answers(client):
    response = client.get("/health")

    assert (response.status_code, response.json) == (200, {"status": "ok"})


def test_responses_are_not_cacheable(client):
    assert client.get("/health").headers["Cache-Control"] == "no-store"


def test_health_asks_for_a_retry_when_the_database_is_unavailable(app_without_database):
    response = app_without_database.test_client().get("/health")

    assert get_error(response) == (503, "service_unavailable")
    assert response.headers["Retry-After"] == "5"


def test_an_unavailable_database_is_not_reported_as_a_revocation(app_without_database):
    response = DeviceClient(app_without_database).send_request("GET", "/records")

    assert get_error(response) == (503, "service_unavailable")
