"""A software WebAuthn authenticator with one ES256 credential."""

import hashlib
import json
import secrets
from typing import Any

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from webauthn.helpers import bytes_to_base64url, encode_cbor

from tests.support.api import Actor, Json, read_json

DOMAIN = "diary.example.com"
ORIGIN = f"https://{DOMAIN}"
PASSKEY_SETTINGS = {
    "passkey_domain": DOMAIN,
    "passkey_apple_app_id": "ABCDE12345.app.bassinote.mobile",
    "passkey_android_cert_fingerprints": [":".join(["FB"] * 32)],
}
USER_PRESENT, USER_VERIFIED, HAS_CREDENTIAL_DATA = 0x01, 0x04, 0x40


class Authenticator:
    """Like a synced passkey, it reports a signature count of zero unless a test sets one."""

    def __init__(self) -> None:
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        self.credential_id = secrets.token_bytes(16)
        self.origin = ORIGIN
        self.flags = USER_PRESENT | USER_VERIFIED
        self.sign_count = 0
        self.user_handle = ""

    def create_credential(self, options: Json) -> Json:
        self.user_handle = options["user"]["id"]
        point = self.private_key.public_key().public_numbers()
        cose_key = {1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)}
        credential_data = (
            bytes(16) + len(self.credential_id).to_bytes(2) + self.credential_id
        ) + encode_cbor(cose_key)
        authenticator_data = self._build_authenticator_data(HAS_CREDENTIAL_DATA) + credential_data
        attestation = {"fmt": "none", "attStmt": {}, "authData": authenticator_data}
        return self._build_credential(
            clientDataJSON=self._build_client_data("webauthn.create", options),
            attestationObject=encode_cbor(attestation),
        )

    def get_credential(self, options: Json) -> Json:
        client_data = self._build_client_data("webauthn.get", options)
        authenticator_data = self._build_authenticator_data()
        signed_data = authenticator_data + hashlib.sha256(client_data).digest()
        credential = self._build_credential(
            clientDataJSON=client_data,
            authenticatorData=authenticator_data,
            signature=self.private_key.sign(signed_data, ec.ECDSA(hashes.SHA256())),
        )
        credential["response"]["userHandle"] = self.user_handle
        return credential

    def build_registration(self, actor: Actor) -> Json:
        options = read_json(actor.post("/me/passkeys/options"))
        return {"credential": self.create_credential(options), "deviceName": "Pixel 9"}

    def register(self, actor: Actor) -> Any:
        return read_json(actor.post("/me/passkeys", self.build_registration(actor)), 201)

    def _build_client_data(self, ceremony: str, options: Json) -> bytes:
        client_data = {"type": ceremony, "challenge": options["challenge"], "origin": self.origin}
        return json.dumps(client_data).encode()

    def _build_authenticator_data(self, extra_flags: int = 0) -> bytes:
        flags = bytes([self.flags | extra_flags])
        return hashlib.sha256(DOMAIN.encode()).digest() + flags + self.sign_count.to_bytes(4)

    def _build_credential(self, **response: bytes) -> Json:
        credential_id = bytes_to_base64url(self.credential_id)
        return {
            "id": credential_id,
            "rawId": credential_id,
            "type": "public-key",
            "response": {name: bytes_to_base64url(value) for name, value in response.items()},
        }
