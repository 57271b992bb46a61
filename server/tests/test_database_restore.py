"""The server's database is replaced with an older backup while the devices keep their state."""

from datetime import timedelta

import pytest

from tests.support.database import dump_database, restore_database
from tests.support.values import build_record

BACKED_UP_RECORD = build_record()
LOST_RECORD = build_record()


@pytest.fixture
def cursor_before_restore(clock, app, device):
    device.put_record(BACKED_UP_RECORD)
    backup = dump_database(app)
    clock.shift(timedelta(hours=2))
    device.put_record(LOST_RECORD)
    cursor = device.pull_page()["cursor"]
    restore_database(app, backup)
    clock.shift(1)
    return cursor


def test_a_cursor_ahead_of_the_server_restarts_the_pull(cursor_before_restore, device):
    page = device.pull_page(cursor_before_restore)

    assert page["records"] == [BACKED_UP_RECORD]
    assert page["cursor"] < cursor_before_restore


def test_the_record_count_reveals_the_loss(cursor_before_restore, device):
    assert device.pull_page(cursor_before_restore)["recordCount"] == 1


def test_a_new_write_follows_the_old_cursor(cursor_before_restore, device):
    record = build_record()

    device.put_record(record)

    assert device.pull_records(cursor_before_restore) == [record]


def test_a_new_write_is_delivered_when_the_restored_server_clock_is_behind(
    cursor_before_restore, clock, device
):
    clock.shift(timedelta(hours=-1))
    record = build_record()

    device.put_record(record)

    assert device.pull_records(cursor_before_restore) == [BACKED_UP_RECORD, record]


@pytest.mark.usefixtures("cursor_before_restore")
def test_uploading_everything_repairs_the_vault(device):
    device.push_records([BACKED_UP_RECORD, LOST_RECORD])

    assert device.pull_records() == [BACKED_UP_RECORD, LOST_RECORD]
