"""The current time in the units that the database stores."""

import time
from datetime import UTC, date, datetime


def get_time_ms() -> int:
    return time.time_ns() // 1_000_000


def get_time_us() -> int:
    return time.time_ns() // 1_000


def get_utc_date() -> date:
    return datetime.now(UTC).date()
