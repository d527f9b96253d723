"""Concurrent writers and a reader that follows the cursor."""

from collections.abc import Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress
from threading import Event
from typing import Any

import httpx2

from tests.support.api import Actor


def pull_entries(actor: Actor, child_id: str, cursor: str = "") -> tuple[list[Any], str]:
    """Return all entries after `cursor`, and the cursor that follows them."""
    entries: list[Any] = []
    while True:
        page = actor.pull(child_id, since=cursor)
        entries += page["entries"]
        cursor = page["cursor"]
        if not page["hasMore"]:
            return entries, cursor


def pull_entry_ids(actor: Actor, child_id: str) -> set[str]:
    return {entry["id"] for entry in pull_entries(actor, child_id)[0]}


@contextmanager
def write_continuously(writers: Sequence[Actor], child_id: str) -> Iterator[list[str]]:
    """Yield the growing list of acknowledged entry ids. A writer stops if its server goes away."""
    acknowledged_ids: list[str] = []
    should_stop = Event()

    def write_entries(writer: Actor) -> None:
        with suppress(httpx2.TransportError):
            while not should_stop.is_set():
                acknowledged_ids.append(writer.create_entry(child_id)["id"])

    with ThreadPoolExecutor(len(writers)) as executor:
        futures = [executor.submit(write_entries, writer) for writer in writers]
        try:
            yield acknowledged_ids
        finally:
            should_stop.set()
            for future in futures:
                future.result()
