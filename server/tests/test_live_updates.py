import pytest

from keydue_server.live_updates import socketio
from tests.support.devices import DeviceClient
from tests.support.values import build_record, build_records, build_recovery_slot, create_token

CHANGED_EVENT = {"name": "changed", "args": [], "namespace": "/"}


def test_a_batch_sends_the_paired_device_one_event_without_data(device, paired_device):
    socket = paired_device.connect_socket()

    device.push_records(build_records(3))

    assert socket.get_received() == [CHANGED_EVENT]


def test_the_writer_receives_no_event(device):
    socket = device.connect_socket()

    device.put_record(build_record())

    assert socket.get_received() == []


def test_a_write_that_changes_nothing_sends_no_event(device, paired_device):
    record = build_record()
    device.put_record(record)
    socket = paired_device.connect_socket()

    device.put_record(record)

    assert socket.get_received() == []


def test_a_new_recovery_slot_sends_an_event(device, paired_device):
    socket = paired_device.connect_socket()

    device.send_request("PUT", "/recovery", build_recovery_slot(create_token()))

    assert socket.get_received() == [CHANGED_EVENT]


def test_a_pairing_claim_sends_an_event(app, device):
    socket = device.connect_socket()

    DeviceClient(app).claim_pairing(device.create_pairing())

    assert socket.get_received() == [CHANGED_EVENT]


@pytest.mark.parametrize("auth", [None, {}, ["token"], {"token": 1}, {"token": "A" * 43}])
def test_a_connection_without_a_valid_token_is_refused(app, auth):
    assert not socketio.test_client(app, auth=auth).is_connected()


def test_a_connection_is_refused_while_the_database_is_unavailable(app_without_database):
    assert not DeviceClient(app_without_database).connect_socket().is_connected()


def test_revocation_disconnects_only_the_revoked_device(device, paired_device):
    socket, revoked_socket = device.connect_socket(), paired_device.connect_socket()

    device.revoke_device(paired_device)

    assert (socket.is_connected(), revoked_socket.is_connected()) == (True, False)


def test_deleting_the_vault_disconnects_its_devices(device, paired_device):
    socket = paired_device.connect_socket()

    device.send_request("DELETE", "/vault")

    assert not socket.is_connected()


def test_a_second_connection_replaces_the_first(device):
    first_socket, second_socket = device.connect_socket(), device.connect_socket()

    assert (first_socket.is_connected(), second_socket.is_connected()) == (False, True)
