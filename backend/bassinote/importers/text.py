"""Spellings of one text that differ only in form."""

import unicodedata


def normalize_spacing(text: str) -> str:
    """Collapse white space, and replace full-width and decomposed characters."""
    return " ".join(unicodedata.normalize("NFKC", text).split())


def normalize_keyword(text: str) -> str:
    return normalize_spacing(text).casefold()
