"""Headers of the supported formats, and shortcuts for parsing small files."""

from datetime import UTC, datetime
from typing import Any
from zoneinfo import ZoneInfo

from bassinote.importers.conversion import DiaryValues
from bassinote.importers.parser import ParsedFile, ParseOptions, parse_file

NOW = datetime(2026, 3, 10, 12, tzinfo=UTC)

HUCKLEBERRY = "Type,Start,End,Duration,Start Condition,Start Location,End Condition,Notes"
BABY_CONNECT = (
    "Date and Time,End Time,Duration (min),Activity,Quantity,Extra data,Text,Notes,Caregiver"
)
BABY_BUDDY_CHILD = "id,child_id,child_first_name,child_last_name"
BABY_BUDDY_FEEDING = f"{BABY_BUDDY_CHILD},start,end,type,method,amount,notes,tags"


def parse_bytes(content: bytes, time_zone: str = "UTC", **answers: Any) -> ParsedFile:
    return parse_file(content, ParseOptions(ZoneInfo(time_zone), **answers), NOW)


def parse_lines(*lines: str, **answers: Any) -> ParsedFile:
    return parse_bytes("\n".join(lines).encode(), **answers)


def list_values(parsed_file: ParsedFile) -> list[DiaryValues]:
    assert parsed_file.skipped_rows == []
    return [entry.values for entry in parsed_file.entries]


def parse_entry(*lines: str, **answers: Any) -> DiaryValues:
    (values,) = list_values(parse_lines(*lines, **answers))
    return values


def parse_utc(text: str) -> datetime:
    return datetime.fromisoformat(text).replace(tzinfo=UTC)
