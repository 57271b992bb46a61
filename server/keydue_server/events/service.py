"""Counts allow-listed events per UTC day. Nothing about the sender is stored."""

from enum import StrEnum, auto

from sqlalchemy.dialects.mysql import insert

from keydue_server.clock import get_utc_date
from keydue_server.database import db
from keydue_server.models import EventCount


class EventName(StrEnum):
    APP_UNLOCKED = auto()
    ONBOARDING_COMPLETED = auto()
    ENTRY_CREATED = auto()
    SUBSCRIPTION_CREATED = auto()
    IMPORT_COMPLETED = auto()
    BACKUP_CREATED = auto()
    SYNC_ENABLED = auto()
    PREMIUM_VIEWED = auto()
    PREMIUM_PURCHASED = auto()


def increment_event_count(name: EventName) -> None:
    db.session.execute(
        insert(EventCount)
        .values(day=get_utc_date(), name=name.value, count=1)
        .on_duplicate_key_update(count=EventCount.count + 1)
    )
    db.session.commit()
