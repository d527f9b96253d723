from typing import Any

import httpx2

from tests.importers.parsing import HUCKLEBERRY
from tests.support.api import Actor, read_json


def build_file(*rows: str) -> bytes:
    return "\n".join([HUCKLEBERRY, *rows]).encode()


def upload_file(
    actor: Actor, child_id: str, content: bytes, file_name: str = "history.csv", **fields: str
) -> httpx2.Response:
    return actor.post(
        f"/children/{child_id}/imports",
        data={"timeZone": "UTC", **fields},
        files={"file": (file_name, content, "text/csv")},
    )


def import_file(actor: Actor, child_id: str, content: bytes, **fields: str) -> Any:
    return read_json(upload_file(actor, child_id, content, **fields), 201)


def list_live_entries(actor: Actor, child_id: str) -> list[Any]:
    """Return the entries that are not deleted, oldest first."""
    live_entries = [entry for entry in actor.pull(child_id)["entries"] if not entry["deletedAt"]]
    return sorted(live_entries, key=lambda entry: entry["occurredAt"])
