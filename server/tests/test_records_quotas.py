from keydue_server import quotas
from tests.support.values import build_record, build_records, get_error


def test_an_oversized_record_is_refused(device):
    response = device.put_record(build_record(byte_count=1_048_577))

    assert get_error(response) == (413, "record_too_large")


def test_an_oversized_record_does_not_block_its_batch(device):
    first_record, last_record = build_records(2)
    oversized_record = build_record(byte_count=1_048_577)

    rejections = device.push_records([first_record, oversized_record, last_record])

    assert rejections == [{"id": oversized_record["id"], "code": "record_too_large"}]
    assert device.pull_records() == [first_record, last_record]


def test_a_batch_of_501_is_refused(device):
    response = device.send_request("PUT", "/records", {"records": build_records(501)})

    assert response.json == {
        "code": "invalid_request",
        "message": "json.records: Length 501 exceeds 500.",
    }


def test_a_body_over_8_mib_is_refused(device):
    records = build_records(7, byte_count=1_048_576)

    response = device.send_request("PUT", "/records", {"records": records})

    assert get_error(response) == (413, "body_too_large")


def test_records_past_the_vault_count_limit_are_rejected(device, monkeypatch):
    monkeypatch.setattr(quotas, "MAX_RECORDS_PER_VAULT", 2)
    records = build_records(3)

    rejections = device.push_records(records)

    assert rejections == [{"id": records[2]["id"], "code": "vault_full"}]
    assert device.pull_records() == records[:2]


def test_a_vault_at_the_count_limit_accepts_a_deletion(device, monkeypatch):
    monkeypatch.setattr(quotas, "MAX_RECORDS_PER_VAULT", 1)
    record = build_record()
    tombstone = build_record(record["id"], deleted=True)
    device.put_record(record)

    device.delete_record(tombstone)

    assert device.pull_records() == [tombstone]


def test_a_record_past_the_vault_byte_limit_is_refused(device, monkeypatch):
    monkeypatch.setattr(quotas, "MAX_VAULT_BYTES", 100)
    device.put_record(build_record(byte_count=60))

    response = device.put_record(build_record(byte_count=41))

    assert get_error(response) == (409, "vault_full")


def test_a_deletion_frees_bytes(device, monkeypatch):
    monkeypatch.setattr(quotas, "MAX_VAULT_BYTES", 100)
    record = build_record(byte_count=100)
    device.put_record(record)
    device.delete_record(build_record(record["id"], byte_count=30))

    response = device.put_record(build_record(byte_count=70))

    assert response.status_code == 204
