import json

import pytest

from dev.write_openapi import OPENAPI_PATH
from keydue_server.api.openapi import render_openapi_document
from tests.support.values import create_id, get_error

OPERATIONS = [
    (method.upper(), path, operation)
    for path, path_item in json.loads(OPENAPI_PATH.read_text())["paths"].items()
    for method, operation in path_item.items()
    if method != "parameters"
]
PUBLIC_OPERATION_IDS = {
    "registerDevice",
    "claimPairing",
    "claimRecovery",
    "getRates",
    "countEvent",
    "getHealth",
}


def test_openapi_json_is_current(app):
    assert OPENAPI_PATH.read_text() == render_openapi_document(app), (
        "run `python -m dev.write_openapi`"
    )


@pytest.mark.parametrize(
    ("method", "path"),
    [
        (method, path)
        for method, path, operation in OPERATIONS
        if operation["operationId"] not in PUBLIC_OPERATION_IDS
    ],
)
def test_an_operation_that_is_not_public_needs_a_token(client, method, path):
    response = client.open(path.format(id=create_id()), method=method, json={})

    assert get_error(response) == (401, "unauthorized")
