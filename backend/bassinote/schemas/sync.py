from pydantic import Field

from bassinote.schemas.base import ReplyModel
from bassinote.schemas.entries import Entry
from bassinote.schemas.handoffs import Handoff
from bassinote.schemas.home_notes import HomeNote

CURSOR_PATTERN = r"^([0-9a-f]{1,32}\.[0-9]{1,18})?$"


class Records(ReplyModel):
    entries: list[Entry]
    handoffs: list[Handoff]
    home_notes: list[HomeNote]


class RecordPage(Records):
    cursor: str = Field(description="Opaque. Pass it as `since` to continue.")
    has_more: bool
    revision: int = Field(description="The revision that the cursor has reached.")
    sync_epoch: str
