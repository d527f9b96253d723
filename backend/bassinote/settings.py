"""Server settings, read from the environment."""

from typing import Annotated, Literal

from pydantic import BeforeValidator, Field, SecretStr, StringConstraints, ValidationError
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def split_commas(value: object) -> object:
    return [item.strip() for item in value.split(",")] if isinstance(value, str) else value


CommaSeparated = BeforeValidator(split_commas)
DomainName = Annotated[
    str, StringConstraints(strip_whitespace=True, to_lower=True, pattern=r"^[A-Za-z0-9.-]+$")
]
AppleAppId = Annotated[str, StringConstraints(pattern=r"^[A-Z0-9]{10}\.[A-Za-z0-9.-]+$")]
Sha256Fingerprint = Annotated[
    str, StringConstraints(to_upper=True, pattern=r"^([0-9A-Fa-f]{2}:){31}[0-9A-Fa-f]{2}$")
]


class DatabaseSettings(BaseSettings):
    """The subset that migrations and backups need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(
        default="sqlite:///bassinote.sqlite3",
        pattern=r"^(sqlite:///.+|postgres(ql)?(\+psycopg)?://)",
    )


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    redis_url: str | None = Field(default=None, pattern=r"^(rediss?|unix)://")
    user_requests_per_minute: int = Field(default=12_000, gt=0)

    smtp_host: str
    # Unset, the port follows smtp_security: 587, 465 or 25.
    smtp_port: int | None = None
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    mail_from: str = "Bassinote <no-reply@localhost>"

    passkey_domain: DomainName | None = None
    passkey_apple_app_id: AppleAppId | None = None
    passkey_android_package: str = "app.bassinote.mobile"
    passkey_android_cert_fingerprints: Annotated[
        list[Sha256Fingerprint], NoDecode, CommaSeparated
    ] = []
    passkey_web_origins: Annotated[list[str], NoDecode, CommaSeparated] = []


def load_settings() -> Settings:
    """Read the environment, or exit with one line per missing or invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid server settings:", *problems])) from None
