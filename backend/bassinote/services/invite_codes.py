"""The text of invite codes."""

import secrets

from bassinote import limits

# Leaves out characters that look like another: 0 O Q, 1 I L, 2 Z, 5 S, U V, B (8) and G (6).
CODE_ALPHABET = "346789ACDEFHJKMNPRTWXY"


def generate_invite_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(limits.INVITE_CODE_LENGTH))


def normalize_invite_code(text: str) -> str:
    """Keep only letters and digits, which also keeps NUL out of the query."""
    return "".join(character for character in text.upper() if character.isalnum())
