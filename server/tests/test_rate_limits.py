import pytest

from tests.support.devices import DeviceClient
from tests.support.values import build_pairing, create_token, get_error


def get_health_status(client, address="192.0.2.1", forwarded_for=None):
    headers = {} if forwarded_for is None else {"X-Forwarded-For": forwarded_for}
    return client.get("/health", environ_base={"REMOTE_ADDR": address}, headers=headers).status_code


@pytest.mark.settings(rate_limit_per_device="2/minute")
def test_the_device_limit_spans_all_routes(device):
    device.pull_page()
    device.list_devices()

    assert get_error(device.send_request("GET", "/recovery")) == (429, "rate_limited")


@pytest.mark.settings(rate_limit_per_device="1/minute")
def test_a_request_succeeds_after_the_retry_after_delay(clock, device):
    device.pull_page()
    retry_after_seconds = int(device.send_request("GET", "/records").headers["Retry-After"])

    clock.shift(retry_after_seconds)

    assert retry_after_seconds <= 61
    assert device.send_request("GET", "/records").status_code == 200


@pytest.mark.settings(rate_limit_per_device="1/minute")
def test_devices_at_one_address_have_separate_limits(device, other_vault_device):
    device.pull_page()

    assert other_vault_device.send_request("GET", "/records").status_code == 200


@pytest.mark.settings(rate_limit_registration="2/hour")
def test_registrations_and_claims_share_one_limit(app):
    DeviceClient(app).send_registration()
    DeviceClient(app).claim_pairing(build_pairing())

    assert get_error(DeviceClient(app).claim_recovery(create_token())) == (429, "rate_limited")


@pytest.mark.settings(rate_limit_per_address="1/minute")
def test_unauthorized_requests_count_against_the_address(client):
    assert [client.get("/records").status_code for _ in range(2)] == [401, 429]


@pytest.mark.settings(rate_limit_per_address="1/minute")
@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.2", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
    ],
)
def test_the_address_limit_applies_per_ipv4_address_or_ipv6_prefix(
    client, first_address, second_address, expected_status
):
    get_health_status(client, first_address)

    assert get_health_status(client, second_address) == expected_status


@pytest.mark.settings(rate_limit_per_address="1/minute")
def test_x_forwarded_for_is_ignored_by_default(client):
    get_health_status(client, forwarded_for="198.51.100.1")

    assert get_health_status(client, forwarded_for="198.51.100.2") == 429


@pytest.mark.settings(rate_limit_per_address="1/minute", trusted_proxy_count=1)
def test_clients_behind_the_proxy_have_separate_limits(client):
    get_health_status(client, forwarded_for="198.51.100.1")

    assert get_health_status(client, forwarded_for="198.51.100.2") == 200


@pytest.mark.settings(rate_limit_per_address="1/minute", trusted_proxy_count=1)
def test_only_the_address_that_the_proxy_appends_is_trusted(client):
    get_health_status(client, forwarded_for="203.0.113.1, 198.51.100.1")

    assert get_health_status(client, forwarded_for="203.0.113.2, 198.51.100.1") == 429
