import pytest

from tests.support.values import build_record, create_id, create_token, get_error


@pytest.mark.parametrize(
    "body",
    [
        b"",
        b"{",
        b"null",
        b"[]",
        b"{}",
        b"\xff\xfe",
        b'{"records": {}}',
        b'{"records": [null]}',
        b'{"records": [{"updatedAt": NaN}]}',
        b'{"records": [{"id": "\\ud800"}]}',
        pytest.param(b"[" * 100_000 + b"]" * 100_000, id="deep nesting"),
        pytest.param(b'{"records": [{"updatedAt": ' + b"9" * 10_000 + b"}]}", id="long integer"),
    ],
)
def test_a_malformed_body_is_an_invalid_request(device, body):
    response = device.send_request("PUT", "/records", data=body, content_type="application/json")

    assert get_error(response) == (400, "invalid_request")


@pytest.mark.parametrize(
    ("key", "value"),
    [
        ("id", "abc"),
        ("id", "6F9619FF-8B86-4011-B42D-00C04FC964FF"),
        ("id", "6f9619ff-8b86-4011-b42d-00c04fc964ff\n"),
        ("ciphertext", ""),
        ("ciphertext", "!!!!"),
        ("ciphertext", "===="),
        ("ciphertext", "YQ"),
        ("ciphertext", "éééé"),
        ("ciphertext", 1),
        ("updatedAt", -1),
        ("updatedAt", 2**53),
        ("updatedAt", 1.5),
        ("updatedAt", "1000"),
        ("updatedAt", True),
        ("deleted", "false"),
        ("deleted", []),
    ],
)
def test_an_invalid_field_is_named_and_fails_the_whole_batch(device, key, value):
    records = [build_record(), build_record() | {key: value}]

    response = device.send_request("PUT", "/records", {"records": records})

    assert get_error(response) == (400, "invalid_request")
    assert response.json["message"].startswith(f"json.records.1.{key}: ")
    assert device.pull_records() == []


@pytest.mark.parametrize("since", ["", "-1", "1.5", "yesterday", "9007199254740992"])
def test_an_invalid_cursor_is_an_invalid_request(device, since):
    response = device.send_request("GET", f"/records?since={since}")

    assert get_error(response) == (400, "invalid_request")


@pytest.mark.parametrize("sync_token", ["", "A" * 42, "A" * 44, "A" * 42 + "+", None])
def test_an_invalid_sync_token_cannot_be_registered(client, sync_token):
    response = client.post("/devices", json={"deviceId": create_id(), "syncToken": sync_token})

    assert get_error(response) == (400, "invalid_request")


def test_a_form_body_is_an_invalid_request(client):
    response = client.post("/devices", data={"deviceId": create_id(), "syncToken": create_token()})

    assert get_error(response) == (400, "invalid_request")


def test_a_body_over_64_kib_is_refused_outside_records(client):
    response = client.post("/devices", json={"deviceId": "a" * 65_536})

    assert get_error(response) == (413, "body_too_large")


@pytest.mark.parametrize("path", ["/", "/records/", "/records/abc", "/recovery//claim"])
def test_an_unknown_path_is_not_found(device, path):
    assert get_error(device.send_request("PUT", path)) == (404, "not_found")


def test_a_wrong_method_lists_the_allowed_ones(client):
    response = client.post("/health")

    assert get_error(response) == (405, "method_not_allowed")
    assert set(response.allow) == {"GET", "HEAD", "OPTIONS"}
