import base64
import hashlib
from datetime import timedelta

import pytest

from tests.support.database import dump_database
from tests.support.devices import DeviceClient, pair_device
from tests.support.values import NOW_MS, build_record, build_recovery_slot, create_token, get_error


def test_registration_returns_the_device(clock, app):
    device = DeviceClient(app)

    response = device.send_registration(encryptedName="bmFtZQ==")

    assert response.status_code == 201
    assert response.json == {
        "id": device.id,
        "encryptedName": "bmFtZQ==",
        "createdAt": NOW_MS,
        "lastSeenAt": NOW_MS,
    }


def test_a_repeated_registration_creates_no_second_vault(app, device):
    response = device.send_registration()

    assert response.status_code == 201
    assert len(dump_database(app)["vaults"]) == 1


def test_a_registered_id_with_another_token_is_refused(app, device):
    response = DeviceClient(app, id=device.id).send_registration()

    assert get_error(response) == (409, "device_conflict")
    assert device.is_authorized()


def test_a_registered_token_with_another_id_is_refused(app, device):
    response = DeviceClient(app, token=device.token).send_registration()

    assert get_error(response) == (409, "device_conflict")


def test_only_the_sha256_of_the_token_is_stored(app, device):
    token_bytes = base64.urlsafe_b64decode(device.token + "=")

    [row] = dump_database(app)["devices"]

    assert row["token_hash"] == hashlib.sha256(token_bytes).digest()
    assert {device.token, token_bytes}.isdisjoint(row.values())


@pytest.mark.parametrize(
    "header",
    [
        "",
        "Bearer",
        "Bearer short",
        "Bearer a=b",
        "Basic YTpi",
        "Bearer " + "é" * 43,
        "Bearer " + "A" * 43,
    ],
)
def test_a_malformed_or_unknown_token_is_unauthorized(client, header):
    response = client.get("/devices", headers={"Authorization": header})

    assert get_error(response) == (401, "unauthorized")
    assert response.headers["WWW-Authenticate"] == "Bearer"


def test_devices_are_listed_oldest_first(clock, device):
    clock.shift(1)
    second_device = pair_device(device)

    listed_ids = [listed["id"] for listed in second_device.list_devices()]

    assert listed_ids == [device.id, second_device.id]


def test_a_request_updates_last_seen_at(clock, device):
    clock.shift(timedelta(minutes=2))

    [listed_device] = device.list_devices()

    assert listed_device["lastSeenAt"] == NOW_MS + 120_000


def test_a_device_can_be_renamed(device):
    device.send_request("PATCH", f"/devices/{device.id}", {"encryptedName": "bmV3"})

    assert device.list_devices()[0]["encryptedName"] == "bmV3"


def test_a_revoked_device_loses_access(device, paired_device):
    device.revoke_device(paired_device)

    assert not paired_device.is_authorized()
    assert device.list_device_ids() == {device.id}


def test_a_repeated_revocation_succeeds(device, paired_device):
    device.revoke_device(paired_device)

    assert device.revoke_device(paired_device).status_code == 204


def test_records_outlive_the_device_that_wrote_them(device, paired_device):
    record = build_record()
    device.push_records([record])

    device.revoke_device(device)

    assert paired_device.pull_records() == [record]


def test_revoking_the_last_device_deletes_an_unrecoverable_vault(app, device):
    device.push_records([build_record()])

    device.revoke_device(device)

    assert not any(dump_database(app).values())


def test_revoking_the_last_device_keeps_a_recoverable_vault(app, device):
    record = build_record()
    recovery_token = create_token()
    device.push_records([record])
    device.send_request("PUT", "/recovery", build_recovery_slot(recovery_token))

    device.revoke_device(device)

    new_device = DeviceClient(app)
    new_device.claim_recovery(recovery_token)
    assert new_device.pull_records() == [record]
