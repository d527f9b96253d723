"""Which `data` fields belong to which entry type."""

from typing import Any

from bassinote.errors import InvalidInputError
from bassinote.models import EntryType
from bassinote.schemas.entries import EntryDataInput

REQUIRED_FIELDS = {
    EntryType.FEED: {"kind"},
    EntryType.DIAPER: {"wet", "dirty"},
    EntryType.MOOD: {"level"},
    EntryType.MED: {"name"},
    EntryType.NOTE: {"text"},
}
OPTIONAL_FIELDS = {
    EntryType.FEED: {"amountMl", "minutes", "milkType"},
    EntryType.MED: {"dose"},
}


def normalize_entry_data(entry_type: EntryType, data: EntryDataInput) -> dict[str, Any]:
    """Return `data` as it is stored, or raise InvalidInputError if it does not fit the type."""
    values = data.model_dump(exclude_none=True)
    if not data.text:
        values.pop("text", None)

    required_fields = REQUIRED_FIELDS.get(entry_type, set())
    allowed_fields = {"text", *required_fields, *OPTIONAL_FIELDS.get(entry_type, ())}
    if missing_fields := required_fields - values.keys():
        field = f"data.{min(missing_fields)}"
        raise InvalidInputError(f"{field} is required for type {entry_type}.", field=field)
    if unexpected_fields := values.keys() - allowed_fields:
        field = f"data.{min(unexpected_fields)}"
        raise InvalidInputError(f"{field} is not valid for type {entry_type}.", field=field)

    if entry_type == EntryType.MED:
        values.setdefault("dose", "")
    return values
