from datetime import timedelta

from tests.support.values import NOW_MS, build_record, build_records


def test_an_empty_vault_has_an_empty_page(device):
    response = device.send_request("GET", "/records")

    assert response.json == {
        "records": [],
        "cursor": 0,
        "hasMore": False,
        "recordCount": 0,
        "deletedCount": 0,
    }


def test_the_cursor_is_the_server_time_in_microseconds(clock, device):
    device.put_record(build_record())

    assert device.pull_page()["cursor"] == NOW_MS * 1000


def test_an_up_to_date_cursor_is_returned_unchanged(device):
    device.put_record(build_record())
    cursor = device.pull_page()["cursor"]

    page = device.pull_page(cursor)

    assert (page["records"], page["cursor"], page["hasMore"]) == ([], cursor, False)


def test_a_late_upload_of_an_old_edit_follows_the_cursor(device):
    device.put_record(build_record(updated_at=5000))
    cursor = device.pull_page()["cursor"]
    offline_record = build_record(updated_at=1)

    device.put_record(offline_record)

    assert device.pull_records(cursor) == [offline_record]


def test_the_cursor_advances_when_the_server_clock_goes_back(clock, device):
    device.put_record(build_record())
    cursor = device.pull_page()["cursor"]
    clock.shift(timedelta(hours=-1))
    record = build_record()

    device.put_record(record)

    assert device.pull_records(cursor) == [record]


def test_records_and_tombstones_are_counted_separately(device):
    records = build_records(4)
    device.push_records(records)
    device.put_record(build_record(records[0]["id"], updated_at=2000))
    device.delete_record(build_record(records[1]["id"]))
    device.delete_record(build_record())

    page = device.pull_page()

    assert (page["recordCount"], page["deletedCount"]) == (3, 2)


def test_a_page_holds_at_most_4_mib(device):
    records = build_records(5, byte_count=1_048_576)
    device.push_records(records)

    pages = device.pull_pages()

    assert max(len(page["records"]) for page in pages) <= 4
    assert [record for page in pages for record in page["records"]] == records


def test_a_vault_of_50000_records_is_pulled_in_pages_of_2000(device):
    records = build_records(50_000)
    for index in range(0, len(records), 500):
        device.push_records(records[index : index + 500])

    pages = device.pull_pages()

    assert [len(page["records"]) for page in pages] == [2000] * 25
    assert [record for page in pages for record in page["records"]] == records
