from datetime import timedelta

import pytest

from keydue_server import quotas
from tests.support.devices import DeviceClient
from tests.support.values import build_record, build_recovery_slot, create_token, get_error

RECOVERY_TOKEN = create_token()


@pytest.fixture
def slot(device):
    slot = build_recovery_slot(RECOVERY_TOKEN, updated_at=1000)
    device.send_request("PUT", "/recovery", slot)
    return slot


def test_a_new_vault_has_no_slot(device):
    assert get_error(device.send_request("GET", "/recovery")) == (404, "recovery_not_found")


def test_a_paired_device_reads_the_slot(slot, paired_device):
    assert paired_device.send_request("GET", "/recovery").json == slot


def test_the_recovery_token_restores_the_vault_on_a_new_device(app, slot, device):
    record = build_record()
    device.put_record(record)
    new_device = DeviceClient(app)

    response = new_device.claim_recovery(RECOVERY_TOKEN)

    assert response.json == slot
    assert new_device.pull_records() == [record]


def test_a_repeated_claim_succeeds(app, slot):
    new_device = DeviceClient(app)
    new_device.claim_recovery(RECOVERY_TOKEN)

    assert new_device.claim_recovery(RECOVERY_TOKEN).json == slot


def test_a_wrong_token_adds_no_device(app, slot):
    new_device = DeviceClient(app)

    response = new_device.claim_recovery(create_token())

    assert get_error(response) == (404, "recovery_not_found")
    assert not new_device.is_authorized()


def test_the_stored_hash_is_not_accepted_as_the_token(app, slot):
    response = DeviceClient(app).claim_recovery(slot["recoveryTokenHash"])

    assert get_error(response) == (404, "recovery_not_found")


def test_a_newer_slot_invalidates_the_previous_token(app, slot, device):
    new_token = create_token()

    device.send_request("PUT", "/recovery", build_recovery_slot(new_token, updated_at=1001))

    assert DeviceClient(app).claim_recovery(RECOVERY_TOKEN).status_code == 404
    assert DeviceClient(app).claim_recovery(new_token).status_code == 200


@pytest.mark.parametrize("updated_at", [999, 1000])
def test_an_older_or_equal_slot_is_answered_with_the_stored_one(slot, device, updated_at):
    response = device.send_request(
        "PUT", "/recovery", build_recovery_slot(create_token(), updated_at)
    )

    assert response.json == slot
    assert device.send_request("GET", "/recovery").json == slot


def test_a_device_of_another_vault_cannot_claim_with_its_credentials(slot, other_vault_device):
    assert get_error(other_vault_device.claim_recovery(RECOVERY_TOKEN)) == (409, "device_conflict")


def test_a_claim_at_the_device_limit_revokes_the_least_recently_seen_device(
    clock, app, slot, device, paired_device, monkeypatch
):
    monkeypatch.setattr(quotas, "MAX_DEVICES_PER_VAULT", 2)
    clock.shift(timedelta(days=1))
    device.pull_page()
    new_device = DeviceClient(app)

    new_device.claim_recovery(RECOVERY_TOKEN)

    assert new_device.list_device_ids() == {device.id, new_device.id}


def test_the_token_of_another_vault_cannot_be_stored(slot, other_vault_device):
    response = other_vault_device.send_request("PUT", "/recovery", slot)

    assert get_error(response) == (409, "recovery_conflict")


def test_the_token_of_a_deleted_vault_can_be_stored(slot, device, other_vault_device):
    device.send_request("DELETE", "/vault")

    assert other_vault_device.send_request("PUT", "/recovery", slot).json == slot


def test_a_revoked_device_cannot_redirect_recovery_to_its_new_vault(
    app, slot, device, paired_device
):
    device.revoke_device(paired_device)
    paired_device.send_registration()
    paired_device.send_request("PUT", "/recovery", slot)
    paired_device.put_record(build_record())
    new_device = DeviceClient(app)

    new_device.claim_recovery(RECOVERY_TOKEN)

    assert new_device.list_device_ids() == {device.id, new_device.id}
