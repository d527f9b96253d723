"""Values beyond the diary's limits are moved into text, never dropped."""

from bassinote.limits import NOTE_MAX_LENGTH
from tests.importers.parsing import HUCKLEBERRY, list_values, parse_entry, parse_lines


def test_long_text_continues_in_a_note() -> None:
    text = "a" * NOTE_MAX_LENGTH + "rest"

    diaper, note = list_values(parse_lines(HUCKLEBERRY, f"Diaper,2026-02-14 09:00,,,,,Pee,{text}"))

    assert (diaper.data["text"], note.data["text"]) == (text[:NOTE_MAX_LENGTH], "rest")


def test_forgotten_feed_timer_keeps_the_feed_and_its_duration_as_text() -> None:
    entry = parse_entry(HUCKLEBERRY, "Feed,2026-02-14 09:00,2026-02-14 21:00,,,Breast,,")

    assert entry.data == {"kind": "breast", "text": "720 min"}


def test_long_medicine_name_is_shortened_and_kept_whole_as_text() -> None:
    name = "n" * 100

    entry = parse_entry(HUCKLEBERRY, f"Meds,2026-02-14 09:00,,,1ml,{name},,")

    assert entry.data == {"name": "n" * 79 + "…", "dose": "1ml", "text": name}
