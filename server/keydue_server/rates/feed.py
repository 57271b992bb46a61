"""Downloads and parses a feed in the European Central Bank's XML format."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal, InvalidOperation

import requests
from defusedxml import ElementTree

from keydue_server.quotas import MIB

# fmt: off
CURRENCIES = (
    "USD", "EUR", "GBP", "JPY", "CNY", "INR", "CAD", "AUD", "CHF", "KRW",
    "BRL", "MXN", "SEK", "NOK", "DKK", "PLN", "TRY", "IDR", "SGD", "HKD",
)
# fmt: on
DOWNLOAD_TIMEOUT_SECONDS = 30
MAX_FEED_BYTES = 1 * MIB
# The ratio of these bounds fits the `units_per_usd` column.
MIN_RATE = Decimal("0.001")
MAX_RATE = Decimal(10_000_000)


class FeedError(Exception):
    """The feed is unreachable, malformed, incomplete or out of date."""


@dataclass(frozen=True)
class Feed:
    published_on: date
    units_per_usd: dict[str, Decimal]


def download_feed(url: str) -> bytes:
    content = b""
    try:
        with requests.get(url, timeout=DOWNLOAD_TIMEOUT_SECONDS, stream=True) as response:
            if not response.ok:
                raise FeedError(f"feed responded with status {response.status_code}")
            for chunk in response.iter_content(MAX_FEED_BYTES):
                content += chunk
                if len(content) > MAX_FEED_BYTES:
                    raise FeedError(f"feed exceeds MAX_FEED_BYTES ({MAX_FEED_BYTES})")
    except requests.RequestException as error:
        # The exception's own message holds the URL, which may hold an access key.
        raise FeedError(f"feed request failed with {type(error).__name__}") from None
    return content


def parse_feed(content: bytes) -> Feed:
    """Read the first day in `content`, which must list all CURRENCIES, and rebase it to USD."""
    try:
        day_element = ElementTree.fromstring(content).find(".//{*}Cube[@time]")
    except (ElementTree.ParseError, LookupError, ValueError) as error:
        raise FeedError(f"feed is not valid XML: {error}") from None
    if day_element is None:
        raise FeedError("feed has no Cube element with a time attribute")

    rate_texts = {element.get("currency"): element.get("rate") for element in day_element}
    # The feed is in units per euro and has no row for the euro.
    rate_texts["EUR"] = "1"
    units_per_euro = {
        currency: _parse_rate(currency, rate_texts.get(currency)) for currency in CURRENCIES
    }
    return Feed(
        published_on=_parse_date(day_element.attrib["time"]),
        units_per_usd={
            currency: rate / units_per_euro["USD"] for currency, rate in units_per_euro.items()
        },
    )


def _parse_rate(currency: str, text: str | None) -> Decimal:
    if text is None:
        raise FeedError(f"feed has no rate for {currency}")
    try:
        rate = Decimal(text)
        is_in_range = MIN_RATE <= rate <= MAX_RATE
    except InvalidOperation:
        raise FeedError(f"rate {text!r} for {currency} is not a number") from None
    if not is_in_range:
        raise FeedError(f"rate {text} for {currency} is outside {MIN_RATE} to {MAX_RATE}")
    return rate


def _parse_date(text: str) -> date:
    try:
        return date.fromisoformat(text)
    except ValueError:
        raise FeedError(f"time {text!r} is not an ISO 8601 date") from None
