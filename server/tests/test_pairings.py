from datetime import timedelta

import pytest

from keydue_server import quotas
from tests.support.database import dump_database
from tests.support.devices import DeviceClient, pair_device
from tests.support.values import NOW_MS, build_pairing, create_token, get_error


@pytest.fixture
def pairing(clock, device):
    return device.create_pairing()


@pytest.fixture
def new_device(app):
    return DeviceClient(app)


def test_a_claim_returns_the_wrapped_key(pairing, new_device):
    response = new_device.claim_pairing(pairing)

    assert response.json == {"wrappedKey": pairing["wrappedKey"]}


def test_a_claim_adds_the_device_to_the_vault(pairing, device, new_device):
    new_device.claim_pairing(pairing)

    assert new_device.list_device_ids() == {device.id, pairing["deviceId"]}


def test_the_pairing_token_is_not_a_sync_token(pairing, app):
    assert not DeviceClient(app, token=pairing["pairingToken"]).is_authorized()


def test_the_status_follows_claim_and_confirmation(pairing, device, new_device):
    assert device.get_pairing(pairing).json == {"status": "pending"}
    new_device.claim_pairing(pairing)
    assert device.get_pairing(pairing).json == {"status": "claimed"}
    new_device.confirm_pairing(pairing)
    assert device.get_pairing(pairing).json == {"status": "completed"}


def test_a_repeated_creation_keeps_the_first_expiry(pairing, clock, device):
    clock.shift(timedelta(minutes=5))

    response = device.send_request("POST", "/pairings", pairing)

    assert response.json == {"deviceId": pairing["deviceId"], "expiresAt": NOW_MS + 600_000}


def test_a_new_pairing_replaces_the_previous_one(pairing, device, new_device):
    device.create_pairing()

    assert get_error(new_device.claim_pairing(pairing)) == (404, "pairing_not_found")


def test_a_pairing_cannot_reuse_a_registered_device_id(device):
    response = device.send_request("POST", "/pairings", build_pairing() | {"deviceId": device.id})

    assert get_error(response) == (409, "device_conflict")


def test_a_repeated_claim_with_the_same_token_succeeds(pairing, new_device):
    new_device.claim_pairing(pairing)

    assert new_device.claim_pairing(pairing).json == {"wrappedKey": pairing["wrappedKey"]}


def test_a_second_claim_with_another_token_is_refused(pairing, app, new_device):
    new_device.claim_pairing(pairing)

    response = DeviceClient(app).claim_pairing(pairing)

    assert get_error(response) == (409, "pairing_already_claimed")


def test_a_wrong_pairing_token_is_refused(pairing, new_device):
    response = new_device.claim_pairing(pairing | {"pairingToken": create_token()})

    assert get_error(response) == (404, "pairing_not_found")


def test_a_claim_cannot_reuse_a_registered_sync_token(pairing, app, device):
    response = DeviceClient(app, token=device.token).claim_pairing(pairing)

    assert get_error(response) == (409, "device_conflict")


def test_confirmation_deletes_the_wrapped_key(pairing, app, new_device):
    new_device.claim_pairing(pairing)

    new_device.confirm_pairing(pairing)

    assert dump_database(app)["pairings"] == []


def test_a_repeated_confirmation_succeeds(pairing, new_device):
    new_device.claim_pairing(pairing)
    new_device.confirm_pairing(pairing)

    assert new_device.confirm_pairing(pairing).status_code == 204


def test_only_the_new_device_can_confirm(pairing, device):
    assert get_error(device.confirm_pairing(pairing)) == (404, "pairing_not_found")


def test_a_cancelled_pairing_cannot_be_claimed(pairing, device, new_device):
    device.cancel_pairing(pairing)

    assert get_error(new_device.claim_pairing(pairing)) == (404, "pairing_not_found")


def test_cancelling_after_the_claim_keeps_the_device(pairing, device, new_device):
    new_device.claim_pairing(pairing)

    device.cancel_pairing(pairing)

    assert new_device.is_authorized()


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 200), (600, 404)])
def test_a_pairing_expires_after_10_minutes(
    pairing, clock, device, new_device, elapsed_seconds, expected_status
):
    clock.shift(elapsed_seconds)

    assert device.get_pairing(pairing).status_code == expected_status
    assert new_device.claim_pairing(pairing).status_code == expected_status


def test_a_claimed_device_can_confirm_after_the_expiry(pairing, clock, new_device):
    new_device.claim_pairing(pairing)
    clock.shift(timedelta(days=1))

    assert new_device.confirm_pairing(pairing).status_code == 204


def test_revoking_a_device_cancels_its_pairing(device, paired_device, new_device):
    pairing = paired_device.create_pairing()

    device.revoke_device(paired_device)

    assert get_error(new_device.claim_pairing(pairing)) == (404, "pairing_not_found")


def test_a_device_revoked_before_confirming_cannot_claim_again(pairing, device, new_device):
    new_device.claim_pairing(pairing)

    device.revoke_device(new_device)

    assert get_error(new_device.claim_pairing(pairing)) == (404, "pairing_not_found")


def test_a_vault_with_20_devices_cannot_start_a_pairing(device):
    for _ in range(19):
        pair_device(device)

    response = device.send_request("POST", "/pairings", build_pairing())

    assert get_error(response) == (409, "device_limit_reached")


def test_a_claim_checks_the_device_limit_again(pairing, new_device, monkeypatch):
    monkeypatch.setattr(quotas, "MAX_DEVICES_PER_VAULT", 1)

    assert get_error(new_device.claim_pairing(pairing)) == (409, "device_limit_reached")
