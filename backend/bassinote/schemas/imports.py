from typing import Annotated
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import UploadFile
from pydantic import PlainValidator, WithJsonSchema
from pydantic_core import PydanticCustomError

from bassinote.importers.dates import DateOrder
from bassinote.importers.errors import SkipReason
from bassinote.importers.quantities import VolumeUnit
from bassinote.importers.source import SourceName
from bassinote.schemas.base import Instant, ReplyModel, RequestModel
from bassinote.time_zones import find_time_zone


def require_time_zone(name: object) -> ZoneInfo:
    if time_zone := find_time_zone(str(name)):
        return time_zone
    raise PydanticCustomError("time_zone", "Input should be an IANA name such as Europe/Berlin")


TimeZone = Annotated[
    ZoneInfo,
    PlainValidator(require_time_zone),
    WithJsonSchema({"type": "string", "examples": ["Europe/Berlin"]}),
]


class ImportForm(RequestModel):
    file: UploadFile
    time_zone: TimeZone
    unit: VolumeUnit | None = None
    date_order: DateOrder | None = None
    source_child_name: str | None = None
    dry_run: bool = False


class SkippedRow(ReplyModel):
    line: int
    reason: SkipReason
    value: str | None


class ImportSummary(ReplyModel):
    """What an import added, or would add. `id` is null for a dry run and when nothing is new."""

    id: UUID | None
    source: SourceName
    row_count: int
    entry_count: int
    counts_by_type: dict[str, int]
    duplicate_count: int
    other_child_row_count: int
    first_occurred_at: Instant | None
    last_occurred_at: Instant | None
    uses_time_zone: bool
    skipped_rows: list[SkippedRow]


class Import(ReplyModel):
    id: UUID
    child_id: UUID
    source: SourceName
    file_name: str
    time_zone: str | None
    entry_count: int
    first_occurred_at: Instant
    last_occurred_at: Instant
    created_at: Instant
