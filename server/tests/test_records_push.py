import pytest

from tests.support.values import build_record, build_records, encode_base64


def test_a_record_reaches_the_paired_device(device, paired_device):
    record = build_record()

    response = device.put_record(record)

    assert response.status_code == 204
    assert paired_device.pull_records() == [record]


def test_every_byte_value_is_preserved(device):
    record = build_record() | {"ciphertext": encode_base64(bytes(range(256)))}

    device.put_record(record)

    assert device.pull_records() == [record]


def test_updated_at_keeps_every_digit(device):
    device.put_record(build_record(updated_at=9_007_199_254_740_991))

    assert device.pull_records()[0]["updatedAt"] == 9_007_199_254_740_991


def test_a_newer_version_replaces_the_stored_one(device):
    stored_record = build_record(updated_at=1000)
    newer_record = build_record(stored_record["id"], updated_at=1001)
    device.put_record(stored_record)

    device.put_record(newer_record)

    assert device.pull_records() == [newer_record]


@pytest.mark.parametrize("updated_at", [999, 1000])
def test_an_older_or_equal_version_is_acknowledged_and_ignored(device, updated_at):
    stored_record = build_record(updated_at=1000)
    device.put_record(stored_record)

    response = device.put_record(build_record(stored_record["id"], updated_at=updated_at))

    assert response.status_code == 204
    assert device.pull_records() == [stored_record]


def test_a_repeated_batch_changes_nothing(device):
    records = [build_record(), build_record(deleted=True)]
    device.push_records(records)
    expected_page = device.pull_page()

    rejections = device.push_records(records)

    assert rejections == []
    assert device.pull_page() == expected_page


def test_a_tombstone_replaces_a_newer_record(device):
    record = build_record(updated_at=2000)
    tombstone = build_record(record["id"], updated_at=1000, deleted=True)
    device.put_record(record)

    response = device.delete_record(tombstone)

    assert response.status_code == 204
    assert device.pull_records() == [tombstone]


@pytest.mark.parametrize("deleted", [False, True])
def test_a_tombstone_is_final(device, deleted):
    tombstone = build_record(updated_at=1000, deleted=True)
    device.delete_record(tombstone)

    device.push_records([build_record(tombstone["id"], updated_at=2000, deleted=deleted)])

    assert device.pull_records() == [tombstone]


def test_a_batch_keeps_its_order(device):
    records = build_records(500)

    device.push_records(records)

    assert device.pull_records() == records


def test_a_record_without_the_deleted_key_is_not_a_tombstone(device):
    record = build_record()
    del record["deleted"]

    device.push_records([record])

    assert device.pull_records() == [record | {"deleted": False}]


def test_an_id_that_repeats_in_a_batch_is_applied_in_order(device):
    record, other_record = build_records(2)
    tombstone = build_record(record["id"], deleted=True)
    late_record = build_record(record["id"], updated_at=9000)

    device.push_records([record, other_record, tombstone, late_record])

    page = device.pull_page()
    assert page["records"] == [other_record, tombstone]
    assert (page["recordCount"], page["deletedCount"]) == (1, 1)


def test_an_empty_batch_is_acknowledged(device):
    assert device.push_records([]) == []
