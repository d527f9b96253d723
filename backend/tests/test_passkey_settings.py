"""What the passkey settings switch on: the sign-in method and the association files."""

import httpx2
import pytest

from bassinote.settings import Settings, load_settings
from tests.support.api import get_error, read_json

APPLE_APP_ID = "ABCDE12345.app.bassinote.mobile"
FINGERPRINTS = [":".join([byte] * 32) for byte in ("0A", "FB")]
APPLE_PATH = "/.well-known/apple-app-site-association"
ANDROID_PATH = "/.well-known/assetlinks.json"

APPLE = {"PASSKEY_DOMAIN": "diary.example.com", "PASSKEY_APPLE_APP_ID": APPLE_APP_ID}
ANDROID = {
    "PASSKEY_DOMAIN": " Diary.Example.com",
    "PASSKEY_ANDROID_CERT_FINGERPRINTS": f"{FINGERPRINTS[0]}, {FINGERPRINTS[1].lower()}",
}


def load_with_environment(monkeypatch: pytest.MonkeyPatch, variables: dict[str, str]) -> Settings:
    for name, value in {"SECRET_KEY": "x" * 32, "SMTP_HOST": "127.0.0.1", **variables}.items():
        monkeypatch.setenv(name, value)
    return load_settings().model_copy(update={"redis_url": None})


@pytest.fixture
def settings(
    monkeypatch: pytest.MonkeyPatch, database_url: str, variables: dict[str, str]
) -> Settings:
    return load_with_environment(monkeypatch, {"DATABASE_URL": database_url, **variables})


@pytest.mark.parametrize(
    ("variables", "expected_platforms"),
    [({}, []), (APPLE, ["ios"]), (ANDROID, ["android"]), (APPLE | ANDROID, ["ios", "android"])],
)
def test_only_configured_platforms_are_offered(
    client: httpx2.Client, expected_platforms: list[str]
) -> None:
    assert read_json(client.get("/auth/methods")) == {"passkeyPlatforms": expected_platforms}


@pytest.mark.parametrize("variables", [APPLE])
def test_apple_association_names_the_app(client: httpx2.Client) -> None:
    assert read_json(client.get(APPLE_PATH)) == {"webcredentials": {"apps": [APPLE_APP_ID]}}


@pytest.mark.parametrize("variables", [ANDROID])
def test_asset_links_name_the_package_and_its_certificates(client: httpx2.Client) -> None:
    (statement,) = read_json(client.get(ANDROID_PATH))

    assert "delegate_permission/common.get_login_creds" in statement["relation"]
    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "app.bassinote.mobile",
        "sha256_cert_fingerprints": FINGERPRINTS,
    }


@pytest.mark.parametrize("variables", [{}])
@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", APPLE_PATH), ("GET", ANDROID_PATH), ("POST", "/auth/passkey/options")],
)
def test_passkeys_are_off_without_settings(client: httpx2.Client, method: str, path: str) -> None:
    assert get_error(client.request(method, path)) == (404, "passkeys_disabled")


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("PASSKEY_DOMAIN", "https://diary.example.com"),
        ("PASSKEY_APPLE_APP_ID", "app.bassinote.mobile"),
        ("PASSKEY_ANDROID_CERT_FINGERPRINTS", "0A:FB"),
    ],
)
def test_malformed_setting_stops_the_server_and_is_named(
    monkeypatch: pytest.MonkeyPatch, name: str, value: str
) -> None:
    with pytest.raises(SystemExit, match=name):
        load_with_environment(monkeypatch, {name: value})
