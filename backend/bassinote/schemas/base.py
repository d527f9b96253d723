"""Base models and field types. JSON is camelCase, Python is snake_case."""

from datetime import UTC, datetime
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from bassinote.clock import format_instant, normalize_instant

EARLIEST_INSTANT = datetime(1970, 1, 1, tzinfo=UTC)
LATEST_INSTANT = datetime(3000, 1, 1, tzinfo=UTC)


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        hide_input_in_errors=True,
    )


class RequestModel(ApiModel):
    # An unknown key is refused, because ignoring a misspelled one would lose its value.
    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True, allow_inf_nan=False)


class ReplyModel(ApiModel):
    """Built from a database row with `model_validate(row)`."""

    model_config = ConfigDict(from_attributes=True)


def reject_nul(text: str) -> str:
    """PostgreSQL cannot store U+0000, so it is refused on every database."""
    if "\x00" in text:
        raise PydanticCustomError("string_nul", "String should not contain the NUL character")
    return text


def require_iso_text(value: object) -> object:
    """Refuse numbers, which Pydantic would otherwise read as Unix timestamps."""
    if isinstance(value, int | float) or (isinstance(value, str) and value[4:5] != "-"):
        raise PydanticCustomError("iso_format", "Input should be an ISO 8601 string")
    return value


def is_none(value: object) -> bool:
    return value is None


# Every text field is `Annotated[str, Field(max_length=...), NoNul]`. The length constraint also
# makes Pydantic refuse lone surrogates.
NoNul = AfterValidator(reject_nul)

Instant = Annotated[
    datetime,
    PlainSerializer(format_instant, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]

# The bounds keep date arithmetic from overflowing.
RequestInstant = Annotated[
    AwareDatetime,
    Field(ge=EARLIEST_INSTANT, lt=LATEST_INSTANT),
    BeforeValidator(require_iso_text),
    AfterValidator(normalize_instant),
]


class ErrorReply(ReplyModel):
    code: str
    message: str
    field: str | None = Field(default=None, exclude_if=is_none)
    details: dict[str, Any] | None = Field(default=None, exclude_if=is_none)
