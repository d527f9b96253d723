from bassinote.importers.errors import SkipReason
from bassinote.importers.parser import SkippedRow
from tests.importers.parsing import list_values, parse_lines

HEADER = "Type;Start;Feed kind;Amount (ml);Minutes;Mood (1-5);Text"
START = "2026-02-14T09:00:00.000+01:00"


def test_rows_typed_in_a_spreadsheet_are_read() -> None:
    parsed_file = parse_lines(
        HEADER, f"Feed;{START};BOTTLE;72,5 ml;7 min;;", f"Mood;{START};;;;4,0;"
    )

    assert [values.data for values in list_values(parsed_file)] == [
        {"kind": "bottle", "amountMl": 72.5, "minutes": 7},
        {"level": 4},
    ]


def test_mood_outside_the_scale_is_skipped() -> None:
    parsed_file = parse_lines(HEADER, f"mood;{START};;;;6;")

    assert parsed_file.skipped_rows == [SkippedRow(2, SkipReason.UNKNOWN_VALUE, "6")]
