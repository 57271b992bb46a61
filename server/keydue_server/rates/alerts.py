"""Tells the operator when the rates stop being refreshed."""

from datetime import timedelta

from flask import current_app

from keydue_server.clock import get_utc_date
from keydue_server.mail import send_operator_mail
from keydue_server.rates.service import get_publication_date

# The longest regular gap between publications: from the Thursday before Easter to the Tuesday.
MAX_RATES_AGE = timedelta(days=5)


def report_stale_rates() -> None:
    """Log and mail an alert if there are no rates or they are older than MAX_RATES_AGE."""
    published_on = get_publication_date()
    if published_on is None:
        problem = "No exchange rates are stored."
    elif get_utc_date() - published_on > MAX_RATES_AGE:
        problem = f"The stored exchange rates were published on {published_on}."
    else:
        return
    current_app.logger.warning(problem)
    send_operator_mail(
        "Keydue: exchange rates are stale",
        f"{problem}\nRun `flask rates refresh` to see why the feed at RATES_FEED_URL fails.",
    )
