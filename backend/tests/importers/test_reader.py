"""Files that have been through a spreadsheet, and files that are refused."""

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from bassinote.importers.errors import FileRefusedError, SkipReason
from bassinote.importers.parser import SkippedRow
from bassinote.limits import IMPORT_MAX_ROWS
from tests.importers.parsing import (
    BABY_BUDDY_FEEDING,
    BABY_CONNECT,
    HUCKLEBERRY,
    parse_bytes,
    parse_lines,
)

BOTTLE = "Feed,2026-02-14 09:00,,,Formula,Bottle,2.5oz,Café"
ORIGINAL = f"{HUCKLEBERRY}\n{BOTTLE}\n"


def get_refusal(content: bytes) -> FileRefusedError:
    with pytest.raises(FileRefusedError) as error:
        parse_bytes(content)
    return error.value


@pytest.mark.parametrize(
    "variant",
    [
        pytest.param("\ufeff" + ORIGINAL, id="byte-order mark"),
        pytest.param(ORIGINAL.replace("\n", "\r\n"), id="CRLF"),
        pytest.param(ORIGINAL.replace("\n", "\r"), id="CR"),
        pytest.param(ORIGINAL.replace(",", ";").replace("2.5", "2,5"), id="decimal comma"),
        pytest.param(ORIGINAL.replace(",", "\t"), id="tabs"),
        pytest.param(ORIGINAL.replace(",", ", "), id="spaces after delimiters"),
        pytest.param(f'sep=,\n"My export\n,,,\n\n{ORIGINAL}', id="title rows"),
        pytest.param(f"{HUCKLEBERRY}\n,,,,,,,\n \n{BOTTLE}\n\n", id="empty rows"),
        pytest.param(f"{HUCKLEBERRY}\n\ufeff{ORIGINAL}", id="repeated header"),
        pytest.param(f"{HUCKLEBERRY.upper()}\n{BOTTLE.replace('Feed', 'FEED')}", id="letter case"),
        pytest.param(ORIGINAL.replace("\n", ",,\n"), id="trailing delimiters"),
        pytest.param(ORIGINAL.replace("2.5oz", "2.50 fl oz"), id="number spelling"),
        pytest.param(ORIGINAL.replace("2026-02-14 09:00", "14.02.26 9:00"), id="date spelling"),
    ],
)
def test_spreadsheet_variant_gives_the_same_entries_and_keys(variant: str) -> None:
    assert parse_lines(variant).entries == parse_lines(ORIGINAL).entries != []


def test_skipped_row_reports_the_line_it_starts_on() -> None:
    parsed_file = parse_lines(
        "Title", HUCKLEBERRY, 'Bath,2026-02-14 09:00,,,,,,"One', 'Two"', "", "Bath,soon,,,,,,"
    )

    assert parsed_file.skipped_rows == [SkippedRow(6, SkipReason.INVALID_TIME, "soon")]


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        ("Bath,,,,,,,", SkipReason.MISSING_TIME),
        ("Bath,2026-02-30 09:00,,,,,,", SkipReason.INVALID_TIME),
        ("Bath,0001-01-01 00:00,,,,,,", SkipReason.INVALID_TIME),
        ("Bath,2026-03-10 12:01,,,,,,", SkipReason.FUTURE_TIME),
        ("Sleep,2026-02-14 09:00,2026-02-14 08:00,,,,,", SkipReason.END_BEFORE_START),
        (BOTTLE.replace("2.5oz", "-2oz"), SkipReason.INVALID_NUMBER),
        (BOTTLE.replace("2.5oz", "NaN"), SkipReason.INVALID_NUMBER),
        (BOTTLE.replace("2.5oz", "1.200ml"), SkipReason.AMBIGUOUS_NUMBER),
        (BOTTLE.replace("2.5oz", "150oz"), SkipReason.AMOUNT_TOO_LARGE),
        (BOTTLE.replace("2.5oz", "2 cups"), SkipReason.UNKNOWN_VALUE),
        (BOTTLE.replace("2.5oz", "2,5oz"), SkipReason.EXTRA_CELLS),
        (BOTTLE + "\0", SkipReason.INVALID_TEXT),
        (",2026-02-14 09:00,,,,,,", SkipReason.EMPTY),
    ],
)
def test_bad_row_is_skipped_and_the_others_are_kept(row: str, expected_reason: SkipReason) -> None:
    parsed_file = parse_lines(HUCKLEBERRY, row, BOTTLE)

    assert [skipped.reason for skipped in parsed_file.skipped_rows] == [expected_reason]
    assert len(parsed_file.entries) == 1


@pytest.mark.parametrize("encoding", ["cp1252", "utf-16"])
def test_other_encoding_is_refused(encoding: str) -> None:
    assert get_refusal(ORIGINAL.encode(encoding)).code == "import_not_utf8"


@pytest.mark.parametrize("content", [b"", b"name,price\ntea,3", BOTTLE.encode(), b"x" * 200_000])
def test_file_without_a_known_header_is_refused(content: bytes) -> None:
    assert get_refusal(content).code == "import_unknown_format"


def test_unclosed_quote_is_refused_with_its_line() -> None:
    refusal = get_refusal(f'{ORIGINAL}Bath,2026-02-14 09:00,,,,,,"Open\n{BOTTLE}'.encode())

    assert (refusal.code, refusal.details) == ("import_malformed_csv", {"line": 3})


def test_later_header_with_other_columns_is_refused_with_its_line() -> None:
    lines = [
        BABY_BUDDY_FEEDING,
        "id,child_id,child_first_name,child_last_name,start,end,nap,notes,tags",
        "1,1,Iris,,2026-02-14 09:00,2026-02-14 10:00,1,,",
    ]

    refusal = get_refusal("\n".join(lines).encode())

    assert (refusal.code, refusal.details) == ("import_mixed_headers", {"line": 2})


def test_file_over_the_row_limit_is_refused() -> None:
    refusal = get_refusal((ORIGINAL + f"{BOTTLE}\n" * IMPORT_MAX_ROWS).encode())

    assert (refusal.code, refusal.details) == ("import_too_many_rows", {"maxRows": IMPORT_MAX_ROWS})


def test_file_with_more_empty_rows_than_a_spreadsheet_has_is_refused() -> None:
    assert get_refusal(ORIGINAL.encode() + b"\n" * 2_000_000).code == "import_too_many_rows"


CELLS = st.text(st.characters(codec="utf-8", exclude_characters='",'), max_size=12).map(
    lambda text: f'"{text}"'
) | st.sampled_from(["2026-02-14 09:00", "Feed", "Bottle", "Sleep", "Nursing", "1e4", "9" * 40, ""])


@settings(derandomize=True, deadline=None)
@given(
    header=st.sampled_from([HUCKLEBERRY, BABY_CONNECT, BABY_BUDDY_FEEDING]),
    cells=st.lists(CELLS, max_size=11),
)
def test_any_row_gives_an_entry_or_a_reason(header: str, cells: list[str]) -> None:
    parsed_file = parse_lines(header, ",".join(cells), unit="ml", date_order="dayFirst")

    assert len(parsed_file.entries) + len(parsed_file.skipped_rows) == parsed_file.row_count
