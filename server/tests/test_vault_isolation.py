import pytest

from tests.support.devices import DeviceClient
from tests.support.values import build_record, build_recovery_slot, create_token, get_error


def test_records_are_invisible_to_another_vault(device, other_vault_device):
    device.put_record(build_record())
    own_record = build_record()
    other_vault_device.put_record(own_record)

    page = other_vault_device.pull_page()

    assert (page["records"], page["recordCount"]) == ([own_record], 1)


@pytest.mark.parametrize("deleted", [False, True])
def test_one_record_id_is_independent_in_two_vaults(device, other_vault_device, deleted):
    record = build_record(updated_at=1000)
    other_record = build_record(record["id"], updated_at=2000, deleted=deleted)
    device.put_record(record)

    other_vault_device.put_record(record)
    other_vault_device.push_records([other_record])

    assert device.pull_records() == [record]
    assert other_vault_device.pull_records() == [other_record]


def test_devices_are_invisible_to_another_vault(device, other_vault_device):
    assert other_vault_device.list_device_ids() == {other_vault_device.id}


def test_another_vault_cannot_revoke_a_device(device, other_vault_device):
    other_vault_device.revoke_device(device)

    assert device.is_authorized()


def test_another_vault_cannot_rename_a_device(device, other_vault_device):
    response = other_vault_device.send_request(
        "PATCH", f"/devices/{device.id}", {"encryptedName": "bmV3"}
    )

    assert get_error(response) == (404, "not_found")


def test_a_pairing_is_invisible_to_another_vault(device, other_vault_device):
    response = other_vault_device.get_pairing(device.create_pairing())

    assert get_error(response) == (404, "pairing_not_found")


def test_another_vault_cannot_cancel_a_pairing(app, device, other_vault_device):
    pairing = device.create_pairing()

    other_vault_device.cancel_pairing(pairing)

    assert DeviceClient(app).claim_pairing(pairing).status_code == 200


def test_another_vault_cannot_replace_a_pairing(device, other_vault_device):
    response = other_vault_device.send_request("POST", "/pairings", device.create_pairing())

    assert get_error(response) == (409, "device_conflict")


def test_the_recovery_slot_is_invisible_to_another_vault(device, other_vault_device):
    device.send_request("PUT", "/recovery", build_recovery_slot(create_token()))

    response = other_vault_device.send_request("GET", "/recovery")

    assert get_error(response) == (404, "recovery_not_found")


def test_deleting_a_vault_keeps_the_others(device, other_vault_device):
    record = build_record()
    device.put_record(record)

    other_vault_device.send_request("DELETE", "/vault")

    assert device.pull_records() == [record]


def test_another_vault_receives_no_live_event(device, other_vault_device):
    socket = other_vault_device.connect_socket()

    device.put_record(build_record())

    assert socket.get_received() == []
