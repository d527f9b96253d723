from typing import Any, Literal
from uuid import UUID

from bassinote.schemas.base import Instant, ReplyModel, RequestModel
from bassinote.schemas.users import DeviceName

Platform = Literal["ios", "android", "web"]

# WebAuthn's own JSON forms of options and credentials, which py-webauthn writes and parses.
WebAuthnJson = dict[str, Any]


class SignInMethods(ReplyModel):
    passkey_platforms: list[Platform]


class PasskeyResponse(RequestModel):
    """An authenticator's answer to registration or sign-in options."""

    credential: WebAuthnJson
    device_name: DeviceName | None = None


class Passkey(ReplyModel):
    id: UUID
    device_name: str | None
    created_at: Instant
    last_used_at: Instant | None
