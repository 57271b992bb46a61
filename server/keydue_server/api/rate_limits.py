"""Request rate limits."""

import math
import time
from ipaddress import IPv6Address, IPv6Network, ip_address

from flask import Flask, request
from flask_limiter import Limiter

from keydue_server.auth import get_current_device
from keydue_server.config import REDIS_OPTIONS, Settings, get_settings

# One subscriber controls a whole /64.
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_address_key() -> str:
    try:
        address = ip_address(request.remote_addr or "")
    except ValueError:
        return "unknown"
    if isinstance(address, IPv6Address):
        network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
        return str(address.ipv4_mapped or network)
    return str(address)


limiter = Limiter(
    get_address_key,
    application_limits=[lambda: get_settings().rate_limit_per_address],
    # Sync keeps working, with per-worker limits, while Redis is down.
    in_memory_fallback_enabled=True,
)

limit_per_device = limiter.shared_limit(
    lambda: get_settings().rate_limit_per_device,
    scope="device",
    key_func=lambda: get_current_device().id,
)

limit_registrations = limiter.shared_limit(
    lambda: get_settings().rate_limit_registration, scope="registration"
)


def get_retry_after_seconds() -> int:
    """Return the time until the limit that the current request exceeded is reset."""
    exceeded_limit = limiter.current_limit
    reset_at = 0 if exceeded_limit is None else exceeded_limit.reset_at
    return max(1, math.ceil(reset_at - time.time()))


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config["RATELIMIT_STORAGE_URI"] = settings.redis_url or "memory://"
    app.config["RATELIMIT_STORAGE_OPTIONS"] = REDIS_OPTIONS
    limiter.init_app(app)
