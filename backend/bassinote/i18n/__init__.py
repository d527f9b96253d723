"""The texts that the server writes for users, from one JSON catalogue for each language."""

import json
from collections.abc import Sequence
from pathlib import Path
from typing import get_args

from bassinote.schemas.users import Language

CATALOGUES: dict[Language, dict[str, str]] = {
    language: json.loads(Path(__file__).with_name(f"{language}.json").read_bytes())
    for language in get_args(Language)
}


def translate(language: Language, key: str, **values: object) -> str:
    return CATALOGUES[language][key].format(**values)


def translate_count(language: Language, key: str, count: int) -> str:
    """`count` is at least 1: the supported languages differ only in the plural form of zero."""
    return translate(language, f"{key}_one" if count == 1 else f"{key}_other", count=count)


def format_list(language: Language, items: Sequence[str]) -> str:
    *first_items, last_item = items
    if not first_items:
        return last_item
    return translate(language, "list.pair", first=", ".join(first_items), last=last_item)
