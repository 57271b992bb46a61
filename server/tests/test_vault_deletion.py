from tests.support.database import dump_database
from tests.support.values import build_records, build_recovery_slot, create_token


def test_deleting_the_vault_leaves_no_row(app, device, paired_device):
    device.push_records(build_records(3))
    device.send_request("PUT", "/recovery", build_recovery_slot(create_token()))
    device.create_pairing()

    response = paired_device.send_request("DELETE", "/vault")

    assert response.status_code == 204
    assert not any(dump_database(app).values())


def test_a_device_can_register_again_with_an_empty_vault(device):
    device.push_records(build_records(3))
    device.send_request("DELETE", "/vault")

    device.send_registration()

    assert device.pull_records() == []
