import base64
import logging

import pytest

from keydue_server.records import push
from tests.support.devices import DeviceClient
from tests.support.values import build_record, encode_base64, get_error

# Printable bytes, so that a repr() of them can be found in the log.
TOKEN_BYTES = b"secret-token-of-thirty-two-bytes"
CIPHERTEXT_BYTES = b"secret-ciphertext"
TOKEN = base64.urlsafe_b64encode(TOKEN_BYTES).decode().rstrip("=")
RECORD = build_record() | {"ciphertext": encode_base64(CIPHERTEXT_BYTES)}
SECRET_ENCODINGS = [
    TOKEN,
    TOKEN_BYTES.decode(),
    TOKEN_BYTES.hex(),
    RECORD["ciphertext"],
    CIPHERTEXT_BYTES.decode(),
    CIPHERTEXT_BYTES.hex(),
]


@pytest.fixture
def device(app):
    device = DeviceClient(app, token=TOKEN)
    device.send_registration()
    return device


def find_secrets(text):
    return [secret for secret in SECRET_ENCODINGS if secret in text]


def test_the_sql_log_holds_no_token_or_ciphertext(device, caplog):
    caplog.set_level(logging.INFO, logger="sqlalchemy.engine")
    caplog.set_level(logging.DEBUG)

    device.put_record(RECORD)
    device.pull_records()

    assert "INSERT INTO records" in caplog.text
    assert find_secrets(caplog.text) == []


def test_a_failed_statement_is_logged_without_its_parameters(device, caplog, monkeypatch):
    # A cursor beyond BIGINT makes the INSERT fail.
    monkeypatch.setattr(push, "get_time_us", lambda: 2**64)

    response = device.put_record(RECORD)

    assert get_error(response) == (500, "internal_error")
    assert "INSERT INTO records" in caplog.text
    assert find_secrets(caplog.text + response.text) == []
