"""One data row, with cells addressed by column name."""

from dataclasses import dataclass
from datetime import date, datetime
from functools import lru_cache

from bassinote.importers.dates import DateOrder, parse_date, parse_timestamp
from bassinote.importers.errors import RowSkippedError, SkipReason
from bassinote.importers.text import normalize_keyword


@lru_cache(maxsize=1024)
def normalize_name(name: str) -> str:
    """Make a column name independent of letter case, spacing and underscores."""
    return normalize_keyword(name.replace("_", " "))


@dataclass(frozen=True, slots=True)
class Row:
    line_number: int
    cells: list[str]
    column_indexes: dict[str, int]
    date_order: DateOrder | None

    def get_exact_text(self, column: str) -> str:
        """Return the cell as written, or "" when the file or the row lacks the column."""
        index = self.column_indexes.get(normalize_name(column), len(self.cells))
        return self.cells[index] if index < len(self.cells) else ""

    def get_text(self, column: str) -> str:
        return self.get_exact_text(column).strip().replace("\r\n", "\n")

    def get_keyword(self, column: str) -> str:
        return normalize_keyword(self.get_exact_text(column)).removesuffix(".")

    def get_boolean(self, column: str) -> bool:
        keyword = self.get_keyword(column)
        if keyword in ("1", "1.0", "1,0", "true", "yes"):
            return True
        if keyword in ("", "0", "0.0", "0,0", "false", "no"):
            return False
        raise RowSkippedError(SkipReason.UNKNOWN_VALUE, self.get_text(column))

    def get_date(self, column: str) -> date:
        return parse_date(self._get_required_time_text(column), self.date_order)

    def get_timestamp(self, column: str) -> datetime:
        return parse_timestamp(self._get_required_time_text(column), self.date_order)

    def get_optional_timestamp(self, column: str) -> datetime | None:
        return self.get_timestamp(column) if self.get_text(column) else None

    def list_filled_columns(self, prefix: str) -> list[str]:
        """List the normalized, sorted names that start with `prefix` and have a value."""
        columns = (column for column in self.column_indexes if column.startswith(prefix))
        return sorted(filter(self.get_text, columns))

    def _get_required_time_text(self, column: str) -> str:
        if text := self.get_text(column):
            return text
        raise RowSkippedError(SkipReason.MISSING_TIME)
