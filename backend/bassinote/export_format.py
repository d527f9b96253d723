"""The columns and the cell escaping of Bassinote's CSV, shared by the export and the import."""

import re
from enum import StrEnum

# A spreadsheet set to another delimiter starts a new cell after each of these characters.
CELL_BOUNDARY = r"(?:^|(?<=[;\t\r\n]))"
# The last four are the full-width forms, which East Asian versions of Excel also evaluate.
FORMULA_START = r"[ \"]*[=+\-@\uff1d\uff0b\uff0d\uff20]"
# An apostrophe at a boundary is escaped too, so that unescaping restores any text exactly.
ESCAPE_POSITION = re.compile(rf"^(?=\s)|{CELL_BOUNDARY}(?={FORMULA_START}|')")
ESCAPE_CHARACTER = re.compile(rf"{CELL_BOUNDARY}'")


class Column(StrEnum):
    TYPE = "Type"
    START = "Start"
    END = "End"
    FEED_KIND = "Feed kind"
    AMOUNT_ML = "Amount (ml)"
    MINUTES = "Minutes"
    MILK_TYPE = "Milk type"
    WET = "Wet"
    DIRTY = "Dirty"
    MOOD = "Mood (1-5)"
    MEDICINE = "Medicine"
    DOSE = "Dose"
    GIVEN_AT = "Given at"
    TEXT = "Text"
    AUTHOR = "Logged by"
    ID = "ID"


def escape_cell(text: str) -> str:
    """Put an apostrophe wherever a spreadsheet could start a formula."""
    return ESCAPE_POSITION.sub("'", text)


def unescape_cell(cell: str) -> str:
    return ESCAPE_CHARACTER.sub("", cell)
