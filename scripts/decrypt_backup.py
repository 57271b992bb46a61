"""Print a Keydue backup as JSON, following docs/formats.md.

Usage: python3 decrypt_backup.py BACKUP_FILE > vault.json

Needs `pip install cryptography`. The password is read from the terminal or from standard input.
"""

import argparse
import getpass
import hashlib
import json
import struct
import sys
import unicodedata
from pathlib import Path
from typing import Any

from cryptography.exceptions import InvalidTag
from cryptography.hazmat.primitives.ciphers.aead import AESGCM

HEADER = struct.Struct(">8sBI16s")
FRAME_LENGTH = struct.Struct(">I")
ITERATION_COUNTS = range(600_000, 10_000_001)


def split_envelopes(content: bytes) -> list[bytes]:
    envelopes = []
    offset = HEADER.size
    while offset < len(content):
        (envelope_length,) = FRAME_LENGTH.unpack_from(content, offset)
        offset += FRAME_LENGTH.size + envelope_length
        envelopes.append(content[offset - envelope_length : offset])
    return envelopes


def decrypt_frame(cipher: AESGCM, envelope: bytes, frame_id: str) -> bytes:
    format_version, nonce = struct.unpack_from("B12s", envelope)
    associated_data = f"keydue:{format_version}:backup:{frame_id}".encode()
    return cipher.decrypt(nonce, envelope[13:], associated_data)


def decrypt_backup(content: bytes, password: str) -> dict[str, Any]:
    """Return the manifest, every record, and under "items" the current state of each item."""
    magic, format_version, iteration_count, salt = HEADER.unpack_from(content)
    if (magic, format_version) != (b"KEYDUEBK", 1):
        raise ValueError("header is not that of a Keydue backup with format_version 1")
    if iteration_count not in ITERATION_COUNTS:
        raise ValueError(f"iteration_count {iteration_count} is outside {ITERATION_COUNTS}")

    password_bytes = unicodedata.normalize("NFKC", password).encode()
    cipher = AESGCM(hashlib.pbkdf2_hmac("sha256", password_bytes, salt, iteration_count))
    envelopes = split_envelopes(content)
    manifest, *record_frames = (
        json.loads(decrypt_frame(cipher, envelope, f"{frame_index}/{len(envelopes)}"))
        for frame_index, envelope in enumerate(envelopes)
    )

    records = [record for frame in record_frames for record in frame]
    records.sort(key=lambda record: (record["item"]["updatedAt"], record["id"]))
    items_by_id = {record["item"]["id"]: record["item"] for record in records}
    return {**manifest, "items": list(items_by_id.values()), "records": records}


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("backup_file", type=Path)
    backup_file = parser.parse_args().backup_file
    password = getpass.getpass("Backup password: ") if sys.stdin.isatty() else input()
    try:
        backup = decrypt_backup(backup_file.read_bytes(), password)
    except InvalidTag:
        sys.exit("Can't open backup: the password is wrong or the file is damaged")
    except (OSError, ValueError, struct.error) as error:
        sys.exit(f"Can't open backup: {error}")
    json.dump(backup, sys.stdout, indent=2)


if __name__ == "__main__":
    main()
