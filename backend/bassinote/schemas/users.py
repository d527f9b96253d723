from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field, StrictBool

from bassinote import limits
from bassinote.schemas.base import Instant, NoNul, ReplyModel, RequestModel

Unit = Literal["ml", "oz"]
Language = Literal["en", "es", "fr", "pt", "de"]


def remove_whitespace(value: object) -> object:
    return "".join(value.split()) if isinstance(value, str) else value


Email = Annotated[EmailStr, AfterValidator(str.lower)]
DisplayName = Annotated[str, Field(min_length=1, max_length=limits.DISPLAY_NAME_MAX_LENGTH), NoNul]
DeviceName = Annotated[str, Field(max_length=limits.DEVICE_NAME_MAX_LENGTH), NoNul]
SignInCode = Annotated[
    str,
    Field(pattern=f"^[0-9]{{{limits.SIGN_IN_CODE_LENGTH}}}$"),
    BeforeValidator(remove_whitespace),
]


class NotifyPrefs(ReplyModel):
    feed: bool = False
    sleep: bool = False
    med: bool = False
    handoff: bool = False


class User(ReplyModel):
    id: UUID
    email: str
    display_name: str | None
    unit: Unit
    language: Language
    notify_prefs: NotifyPrefs
    created_at: Instant


class NotifyPrefsUpdate(RequestModel):
    feed: StrictBool | None = None
    sleep: StrictBool | None = None
    med: StrictBool | None = None
    handoff: StrictBool | None = None


class UserUpdate(RequestModel):
    """Omitted and null fields stay unchanged, also inside `notifyPrefs`."""

    display_name: DisplayName | None = None
    unit: Unit | None = None
    language: Language | None = None
    notify_prefs: NotifyPrefsUpdate | None = None


class CodeRequest(RequestModel):
    email: Email
    language: Language = "en"


class CodeVerification(RequestModel):
    email: Email
    code: SignInCode
    device_name: DeviceName | None = None


class SignInResult(ReplyModel):
    token: str
    user: User
