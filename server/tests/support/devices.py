"""A phone's side of the API. Every request uses a new test client, so threads can share one."""

from dataclasses import dataclass, field

from flask import Flask

from keydue_server.live_updates import socketio
from tests.support.values import build_pairing, create_id, create_token


@dataclass
class DeviceClient:
    app: Flask
    id: str = field(default_factory=create_id)
    token: str = field(default_factory=create_token)

    def send_request(self, method, path, json=None, **options):
        headers = {"Authorization": f"Bearer {self.token}"}
        return self.app.test_client().open(
            path, method=method, json=json, headers=headers, **options
        )

    def send_registration(self, **extra_fields):
        body = {"deviceId": self.id, "syncToken": self.token, **extra_fields}
        return self.app.test_client().post("/devices", json=body)

    def list_devices(self):
        return self.send_request("GET", "/devices").json["devices"]

    def list_device_ids(self):
        return {device["id"] for device in self.list_devices()}

    def revoke_device(self, device):
        return self.send_request("DELETE", f"/devices/{device.id}")

    def is_authorized(self):
        return {200: True, 401: False}[self.send_request("GET", "/devices").status_code]

    def put_record(self, record):
        return self._send_record("PUT", record)

    def delete_record(self, tombstone):
        return self._send_record("DELETE", tombstone)

    def push_records(self, records):
        """Return the rejections."""
        response = self.send_request("PUT", "/records", {"records": records})
        assert response.status_code == 200, response.json
        return response.json["rejected"]

    def pull_page(self, since=0):
        response = self.send_request("GET", f"/records?since={since}")
        assert response.status_code == 200, response.json
        return response.json

    def pull_pages(self, since=0):
        pages = [self.pull_page(since)]
        while pages[-1]["hasMore"]:
            pages.append(self.pull_page(pages[-1]["cursor"]))
        return pages

    def pull_records(self, since=0):
        return [record for page in self.pull_pages(since) for record in page["records"]]

    def create_pairing(self):
        pairing = build_pairing()
        response = self.send_request("POST", "/pairings", pairing)
        assert response.status_code == 201, response.json
        return pairing

    def get_pairing(self, pairing):
        return self.send_request("GET", f"/pairings/{pairing['deviceId']}")

    def cancel_pairing(self, pairing):
        return self.send_request("DELETE", f"/pairings/{pairing['deviceId']}")

    def claim_pairing(self, pairing):
        self.id = pairing["deviceId"]
        body = {"pairingToken": pairing["pairingToken"], "syncToken": self.token}
        return self.app.test_client().post(f"/pairings/{self.id}/claim", json=body)

    def confirm_pairing(self, pairing):
        return self.send_request("POST", f"/pairings/{pairing['deviceId']}/confirm")

    def claim_recovery(self, recovery_token):
        body = {"recoveryToken": recovery_token, "deviceId": self.id, "syncToken": self.token}
        return self.app.test_client().post("/recovery/claim", json=body)

    def connect_socket(self):
        return socketio.test_client(self.app, auth={"token": self.token})

    def _send_record(self, method, record):
        body = {"ciphertext": record["ciphertext"], "updatedAt": record["updatedAt"]}
        return self.send_request(method, f"/records/{record['id']}", body)


def register_device(app):
    device = DeviceClient(app)
    assert device.send_registration().status_code == 201
    return device


def pair_device(first_device):
    pairing = first_device.create_pairing()
    second_device = DeviceClient(first_device.app)
    assert second_device.claim_pairing(pairing).status_code == 200
    assert second_device.confirm_pairing(pairing).status_code == 204
    return second_device
