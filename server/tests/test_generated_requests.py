"""Sends valid and malformed requests that schemathesis generates from openapi.json."""

import pytest
import schemathesis
from hypothesis import HealthCheck, seed, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_headers_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.rates_feed import build_feed
from dev.write_openapi import OPENAPI_PATH
from keydue_server.clock import get_utc_date
from keydue_server.rates.service import load_rates

RANDOM_SEED = 1
UNREACHABLE_RATE_LIMIT = "1000000/second"
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_headers_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(
    OPENAPI_PATH,
    config=schemathesis.Config.from_dict(
        {
            "seed": RANDOM_SEED,
            "generation": {"mode": "all"},
            # A method that a path lacks has no operation whose responses could be documented.
            "phases": {"coverage": {"unexpected-methods": []}},
        }
    ),
)


@pytest.fixture(autouse=True)
def load_stand_in_rates(app):
    with app.app_context():
        load_rates(build_feed(get_utc_date()))


@pytest.mark.settings(
    rate_limit_per_address=UNREACHABLE_RATE_LIMIT,
    rate_limit_per_device=UNREACHABLE_RATE_LIMIT,
    rate_limit_registration=UNREACHABLE_RATE_LIMIT,
)
@schema.parametrize()
@seed(RANDOM_SEED)
@settings(max_examples=30, deadline=None, database=None, suppress_health_check=list(HealthCheck))
def test_every_response_is_documented_and_no_server_error(case, app, device):
    if case.operation.label == "DELETE /vault":
        # The previous example may have deleted the device.
        device.send_registration()

    response = case.call(app=app, headers={"Authorization": f"Bearer {device.token}"})

    case.validate_response(response, checks=CHECKS)
