"""The stored exchange rates."""

from collections.abc import Sequence

from sqlalchemy import select

from keydue_server.database import db
from keydue_server.models import ExchangeRate


def list_rates() -> Sequence[ExchangeRate]:
    """Return the stored rates, which all come from one feed."""
    return db.session.scalars(select(ExchangeRate).order_by(ExchangeRate.currency)).all()
