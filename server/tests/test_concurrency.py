"""Requests that race on real threads and database connections."""

import random
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from threading import Barrier

import pytest

from keydue_server import quotas
from keydue_server.auth import authenticate_device
from keydue_server.errors import ApiError
from keydue_server.records.push import RecordWrite, push_records
from tests.support.database import dump_database
from tests.support.devices import DeviceClient, pair_device, register_device
from tests.support.values import build_record, build_records, create_id

THREAD_COUNT = 8


def run_concurrently(functions):
    """Start all `functions` at the same moment and return their results in order."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def pull_during_writes(device, write_functions):
    """Follow the cursor until every function has returned, and return the pages."""
    pages = [device.pull_page()]
    with ThreadPoolExecutor(len(write_functions)) as executor:
        futures = [executor.submit(function) for function in write_functions]
        while not all(future.done() for future in futures):
            pages.append(device.pull_page(pages[-1]["cursor"]))
    for future in futures:
        future.result()
    return pages + device.pull_pages(pages[-1]["cursor"])


def push_one_by_one(device, records):
    for record in records:
        device.push_records([record])


def list_status_codes(responses):
    return sorted(response.status_code for response in responses)


def test_a_reader_receives_every_concurrent_write_exactly_once(device, paired_device):
    batches = [build_records(15) for _ in range(THREAD_COUNT)]

    pages = pull_during_writes(
        paired_device, [partial(push_one_by_one, device, batch) for batch in batches]
    )

    pulled_ids = [record["id"] for page in pages for record in page["records"]]
    assert sorted(pulled_ids) == sorted(record["id"] for batch in batches for record in batch)


def test_the_counts_always_match_the_records_pulled_so_far(device, paired_device):
    batches = [build_records(8) for _ in range(THREAD_COUNT)]
    for batch in batches:
        batch += [build_record(record["id"], deleted=True) for record in batch]

    pages = pull_during_writes(
        paired_device, [partial(push_one_by_one, device, batch) for batch in batches]
    )

    deleted_by_id = {}
    for page in pages:
        deleted_by_id |= {record["id"]: record["deleted"] for record in page["records"]}
        flags = list(deleted_by_id.values())
        assert (page["recordCount"], page["deletedCount"]) == (
            flags.count(False),
            flags.count(True),
        )


def test_the_newest_version_wins_every_race_with_its_own_ciphertext(device):
    expected_records = []
    for _ in range(10):
        record_id = create_id()
        versions = [build_record(record_id, updated_at=index) for index in range(THREAD_COUNT)]
        expected_records.append(versions[-1])

        run_concurrently([partial(device.push_records, [version]) for version in versions])

    assert device.pull_records() == expected_records


def test_overlapping_batches_in_different_orders_do_not_deadlock(device):
    record_ids = [create_id() for _ in range(100)]
    batches = [
        [
            build_record(record_id, updated_at=index)
            for record_id in random.Random(index).sample(record_ids, 100)
        ]
        for index in range(THREAD_COUNT)
    ]

    run_concurrently([partial(device.push_records, batch) for batch in batches])

    assert device.pull_records() == batches[-1]


def test_deletions_in_different_vaults_do_not_deadlock(app):
    for _ in range(10):
        pushes = []
        for _ in range(THREAD_COUNT):
            device = register_device(app)
            record = build_record()
            device.push_records([record])
            batch = [build_record(record["id"], deleted=True), *build_records(200)]
            pushes.append(partial(device.send_request, "PUT", "/records", {"records": batch}))

        assert list_status_codes(run_concurrently(pushes)) == [200] * THREAD_COUNT


def test_concurrent_writers_cannot_exceed_the_record_limit(device, monkeypatch):
    monkeypatch.setattr(quotas, "MAX_RECORDS_PER_VAULT", 25)

    run_concurrently([partial(device.push_records, build_records(10)) for _ in range(THREAD_COUNT)])

    assert len(device.pull_records()) == 25


def test_concurrent_retries_of_a_registration_create_one_vault(app):
    responses = run_concurrently([DeviceClient(app).send_registration] * THREAD_COUNT)

    assert list_status_codes(responses) == [201] * THREAD_COUNT
    assert len(dump_database(app)["vaults"]) == 1


def test_one_of_several_concurrent_pairing_claims_succeeds(app, device):
    pairing = device.create_pairing()

    responses = run_concurrently(
        [partial(DeviceClient(app).claim_pairing, pairing) for _ in range(THREAD_COUNT)]
    )

    assert list_status_codes(responses) == [200] + [409] * (THREAD_COUNT - 1)


def test_one_of_two_devices_that_revoke_each_other_remains(app):
    for _ in range(10):
        first_device = register_device(app)
        second_device = pair_device(first_device)

        responses = run_concurrently(
            [
                partial(first_device.revoke_device, second_device),
                partial(second_device.revoke_device, first_device),
            ]
        )

        assert list_status_codes(responses) == [204, 401]


def test_writes_that_race_a_vault_deletion_leave_no_row(app, device):
    writes = [partial(device.put_record, record) for record in build_records(THREAD_COUNT)]

    responses = run_concurrently([partial(device.send_request, "DELETE", "/vault"), *writes])

    assert set(list_status_codes(responses)) <= {204, 401}
    assert not any(dump_database(app).values())


def test_a_device_revoked_during_its_upload_cannot_write(app, device, paired_device):
    with app.app_context():
        caller = authenticate_device(paired_device.token)
    device.revoke_device(paired_device)

    with app.app_context(), pytest.raises(ApiError, match="revoked"):
        push_records(caller, [RecordWrite(create_id(), b"ciphertext", 1000)])
