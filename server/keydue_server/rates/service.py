"""The stored exchange rates."""

from collections.abc import Sequence
from datetime import date, timedelta

from sqlalchemy import delete, func, select

from keydue_server.clock import get_time_ms, get_utc_date
from keydue_server.config import get_settings
from keydue_server.database import db
from keydue_server.models import ExchangeRate
from keydue_server.rates.feed import FeedError, download_feed, parse_feed

# The publisher's time zone may be ahead of UTC.
FUTURE_DATE_TOLERANCE = timedelta(days=1)


def list_rates() -> Sequence[ExchangeRate]:
    """Return the stored rates, which all come from one feed."""
    return db.session.scalars(select(ExchangeRate).order_by(ExchangeRate.currency)).all()


def get_publication_date() -> date | None:
    return db.session.scalar(select(func.max(ExchangeRate.published_on)))


def refresh_rates() -> None:
    """Load the feed at RATES_FEED_URL."""
    feed_url = get_settings().rates_feed_url
    if feed_url is None:
        raise FeedError("RATES_FEED_URL is not set")
    load_rates(download_feed(feed_url))


def load_rates(content: bytes) -> None:
    """Replace the stored rates with the feed in `content`, or raise FeedError and keep them."""
    feed = parse_feed(content)
    # A future date would make every correct feed look out of date until then.
    if feed.published_on > get_utc_date() + FUTURE_DATE_TOLERANCE:
        raise FeedError(f"feed date {feed.published_on} is in the future")
    stored_date = get_publication_date()
    if stored_date is not None and feed.published_on < stored_date:
        raise FeedError(f"feed date {feed.published_on} is before the stored date {stored_date}")

    fetched_at = get_time_ms()
    db.session.execute(delete(ExchangeRate))
    db.session.add_all(
        ExchangeRate(
            currency=currency,
            units_per_usd=rate,
            published_on=feed.published_on,
            fetched_at=fetched_at,
        )
        for currency, rate in feed.units_per_usd.items()
    )
    db.session.commit()
