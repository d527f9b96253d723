"""Why a file is refused or a row is skipped."""

from enum import StrEnum

from bassinote.errors import ApiError


class FileRefusedError(ApiError):
    """The whole file is refused. Values from the file are in `details`, never in the message."""

    status_code = 422


class NotUtf8Error(FileRefusedError):
    code = "import_not_utf8"
    default_message = "The file is not UTF-8 text. Save it as CSV UTF-8."


class UnknownFormatError(FileRefusedError):
    code = "import_unknown_format"
    default_message = (
        "The file has no header of a Huckleberry, Nara, Baby Buddy, Baby Connect "
        "or Bassinote CSV export."
    )


class MalformedCsvError(FileRefusedError):
    code = "import_malformed_csv"

    def __init__(self, line_number: int) -> None:
        super().__init__(
            f"The row on line {line_number} has an unclosed or misplaced quotation mark.",
            details={"line": line_number},
        )


class MixedHeadersError(FileRefusedError):
    code = "import_mixed_headers"

    def __init__(self, line_number: int) -> None:
        super().__init__(
            f"Line {line_number} is a header with other columns. Import each export separately.",
            details={"line": line_number},
        )


class TooManyRowsError(FileRefusedError):
    code = "import_too_many_rows"

    def __init__(self, max_row_count: int) -> None:
        super().__init__(
            f"The file has more than {max_row_count} rows. Split it into several files.",
            details={"maxRows": max_row_count},
        )


class MixedDateOrderError(FileRefusedError):
    code = "import_mixed_date_order"
    default_message = "The file has both day-first and month-first dates. Use one order."


class AnswersNeededError(FileRefusedError):
    """Lists every open question at once, so that the client uploads the file less often."""

    code = "import_needs_answers"

    def __init__(
        self, child_names: list[str], needs_unit: bool, ambiguous_date: str | None
    ) -> None:
        messages = []
        if child_names:
            messages.append("The file holds several children: set sourceChildName.")
        if needs_unit:
            messages.append("The file has amounts without a unit: set unit to ml or oz.")
        if ambiguous_date:
            messages.append(
                "Day and month cannot be told apart in the file's dates: "
                "set dateOrder to dayFirst or monthFirst."
            )
        super().__init__(
            " ".join(messages),
            details={
                "childNames": child_names,
                "needsUnit": needs_unit,
                "ambiguousDate": ambiguous_date,
            },
        )


class SkipReason(StrEnum):
    PROFILE = "profile"
    EMPTY = "empty"
    EXTRA_CELLS = "extra_cells"
    MISSING_TIME = "missing_time"
    INVALID_TIME = "invalid_time"
    FUTURE_TIME = "future_time"
    END_BEFORE_START = "end_before_start"
    INVALID_NUMBER = "invalid_number"
    AMBIGUOUS_NUMBER = "ambiguous_number"
    AMOUNT_TOO_LARGE = "amount_too_large"
    UNKNOWN_VALUE = "unknown_value"
    INVALID_TEXT = "invalid_text"


class RowSkippedError(Exception):
    """One row gives no entry. `value` is the cell at fault, when there is one."""

    def __init__(self, reason: SkipReason, value: str | None = None) -> None:
        super().__init__(f"{reason}: {value!r}")
        self.reason = reason
        self.value = value


class AmbiguousDateError(Exception):
    """`value` reads both day first and month first, and no date order is known."""

    def __init__(self, value: str) -> None:
        super().__init__(f"Date {value!r} is ambiguous.")
        self.value = value
