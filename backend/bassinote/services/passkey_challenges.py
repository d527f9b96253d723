"""Single-use WebAuthn challenges. py-webauthn itself would accept a replayed response."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, insert
from webauthn.helpers import generate_challenge, parse_client_data_json
from webauthn.helpers.exceptions import WebAuthnException

from bassinote.context import Context
from bassinote.errors import PasskeyInvalidError
from bassinote.models import passkey_challenges
from bassinote.services.rate_limits import RateLimit, consume_rate_limit

CHALLENGE_LIFETIME = timedelta(minutes=5)
CHALLENGE_LIFETIME_MS = CHALLENGE_LIFETIME // timedelta(milliseconds=1)
CHALLENGES_PER_SUBJECT = RateLimit("passkey_challenges", 300, timedelta(hours=1))


@contextmanager
def convert_webauthn_errors() -> Iterator[None]:
    """py-webauthn raises the built-in types for malformed Base64, CBOR and key parameters."""
    try:
        yield
    except (WebAuthnException, ValueError, LookupError, TypeError, RecursionError) as error:
        raise PasskeyInvalidError from error


def issue_challenge(context: Context, user_id: UUID | None, rate_limit_subject: str) -> bytes:
    """`user_id` is the registering user, or None for a sign-in."""
    consume_rate_limit(context, CHALLENGES_PER_SUBJECT, rate_limit_subject)
    challenge = generate_challenge()
    context.connection.execute(
        insert(passkey_challenges).values(
            challenge=challenge, user_id=user_id, expires_at=context.now + CHALLENGE_LIFETIME
        )
    )
    return challenge


def consume_challenge(context: Context, user_id: UUID | None, client_data_json: bytes) -> bytes:
    """Delete and return the challenge that `client_data_json` answers, if issued to `user_id`."""
    with convert_webauthn_errors():
        challenge = parse_client_data_json(client_data_json).challenge
    result = context.connection.execute(
        delete(passkey_challenges).where(
            passkey_challenges.c.challenge == challenge,
            passkey_challenges.c.user_id == user_id,
            passkey_challenges.c.expires_at > context.now,
        )
    )
    if result.rowcount == 0:
        raise PasskeyInvalidError
    return challenge
