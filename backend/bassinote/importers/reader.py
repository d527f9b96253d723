"""Reads a CSV file and recognises its source by its header."""

import csv
import io
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import islice

from bassinote.importers.dates import DateOrder, infer_date_order
from bassinote.importers.errors import (
    MalformedCsvError,
    MixedHeadersError,
    NotUtf8Error,
    TooManyRowsError,
    UnknownFormatError,
)
from bassinote.importers.row import Row, normalize_name
from bassinote.importers.source import Source
from bassinote.limits import IMPORT_MAX_ROWS

DELIMITERS = (",", ";", "\t", "|")
# A spreadsheet can leave title and empty rows above the header.
HEADER_SEARCH_LINE_COUNT = 50
HEADER_MAX_LENGTH = 10_000
# Empty rows are outside the row limit, since a spreadsheet can save all of its 1,048,576 rows.
MAX_LINE_COUNT = 1_100_000


@dataclass(frozen=True)
class Header:
    source: Source
    line_number: int
    delimiter: str
    columns: list[str]


@dataclass(frozen=True)
class Table:
    source: Source
    column_count: int
    rows: list[Row]


def read_table(content: bytes, sources: Sequence[Source], date_order: DateOrder | None) -> Table:
    """Read the data rows. `date_order` applies only when the file's dates prove no order."""
    try:
        lines = io.StringIO(content.decode("utf-8-sig"), newline="")
    except UnicodeDecodeError as error:
        raise NotUtf8Error from error

    header = _find_header(lines, sources)
    records = list(islice(_iterate_records(lines, header, sources), IMPORT_MAX_ROWS + 1))
    check_row_count(len(records))

    column_indexes = {name: index for index, name in reversed(list(enumerate(header.columns)))}
    date_columns = {normalize_name(column) for column in header.source.date_columns}
    date_indexes = [index for name, index in column_indexes.items() if name in date_columns]
    inferred_order = infer_date_order(
        cells[index].strip() for _, cells in records for index in date_indexes if index < len(cells)
    )
    rows = [
        Row(line_number, cells, column_indexes, inferred_order or date_order)
        for line_number, cells in records
    ]
    return Table(header.source, len(header.columns), rows)


def check_row_count(row_count: int) -> None:
    if row_count > IMPORT_MAX_ROWS:
        raise TooManyRowsError(IMPORT_MAX_ROWS)


def _find_header(lines: Iterator[str], sources: Sequence[Source]) -> Header:
    for line_number, line in enumerate(islice(lines, HEADER_SEARCH_LINE_COUNT), start=1):
        for delimiter in DELIMITERS:
            cells = next(
                csv.reader([line[:HEADER_MAX_LENGTH]], delimiter=delimiter, skipinitialspace=True)
            )
            columns = [normalize_name(cell) for cell in cells]
            if source := _find_source(columns, sources):
                return Header(source, line_number, delimiter, columns)
    raise UnknownFormatError


def _find_source(columns: list[str], sources: Sequence[Source]) -> Source | None:
    for source in sources:
        if all(normalize_name(column) in columns for column in source.required_columns):
            return source
    return None


def _iterate_records(
    lines: Iterator[str], header: Header, sources: Sequence[Source]
) -> Iterator[tuple[int, list[str]]]:
    """Yield each record with the line it starts on, without empty rows and repeated headers."""
    # Without `strict`, an unclosed quote swallows every later row into one cell.
    reader = csv.reader(lines, delimiter=header.delimiter, skipinitialspace=True, strict=True)
    line_number = header.line_number + 1
    try:
        for cells in reader:
            if columns := _read_later_header(cells, header, sources):
                # The rows below it would be read with the first header's columns.
                if columns != header.columns[: len(columns)]:
                    raise MixedHeadersError(line_number)
            elif any(map(str.strip, cells)):
                yield line_number, cells
            line_number = header.line_number + reader.line_num + 1
            if line_number > MAX_LINE_COUNT:
                raise TooManyRowsError(IMPORT_MAX_ROWS)
    except csv.Error as error:
        raise MalformedCsvError(line_number) from error


def _read_later_header(cells: list[str], header: Header, sources: Sequence[Source]) -> list[str]:
    """Return the columns of a header in a file joined from two exports, or [] for another row."""
    if not cells or _normalize_header_cell(cells[0]) not in header.columns:
        return []
    columns = [_normalize_header_cell(cell) for cell in cells]
    return columns if _find_source(columns, sources) else []


def _normalize_header_cell(cell: str) -> str:
    # The second export's byte-order mark comes before the opening quotation mark of its header.
    return normalize_name(cell.strip('\ufeff"'))
