"""The WebAuthn relying party that the passkey settings describe, and its association files."""

from dataclasses import dataclass
from typing import Any

from webauthn.helpers import bytes_to_base64url

from bassinote.errors import PasskeysDisabledError
from bassinote.schemas.passkeys import Platform
from bassinote.settings import Settings


@dataclass(frozen=True)
class RelyingParty:
    id: str
    origins: list[str]


def format_android_origin(fingerprint: str) -> str:
    digest = bytes.fromhex(fingerprint.replace(":", ""))
    return f"android:apk-key-hash:{bytes_to_base64url(digest)}"


def get_origins_by_platform(settings: Settings) -> dict[Platform, list[str]]:
    """Return the origins that each configured platform puts in its responses."""
    if settings.passkey_domain is None:
        return {}
    origins_by_platform: dict[Platform, list[str]] = {
        "ios": [f"https://{settings.passkey_domain}"] if settings.passkey_apple_app_id else [],
        "android": list(map(format_android_origin, settings.passkey_android_cert_fingerprints)),
        "web": settings.passkey_web_origins,
    }
    return {platform: origins for platform, origins in origins_by_platform.items() if origins}


def require_relying_party(settings: Settings) -> RelyingParty:
    origins = [origin for group in get_origins_by_platform(settings).values() for origin in group]
    if settings.passkey_domain is None or not origins:
        raise PasskeysDisabledError
    return RelyingParty(settings.passkey_domain, origins)


def build_apple_association(settings: Settings) -> dict[str, Any]:
    if "ios" not in get_origins_by_platform(settings):
        raise PasskeysDisabledError
    return {"webcredentials": {"apps": [settings.passkey_apple_app_id]}}


def build_android_asset_links(settings: Settings) -> list[dict[str, Any]]:
    if "android" not in get_origins_by_platform(settings):
        raise PasskeysDisabledError
    return [
        {
            "relation": [
                "delegate_permission/common.handle_all_urls",
                "delegate_permission/common.get_login_creds",
            ],
            "target": {
                "namespace": "android_app",
                "package_name": settings.passkey_android_package,
                "sha256_cert_fingerprints": settings.passkey_android_cert_fingerprints,
            },
        }
    ]
