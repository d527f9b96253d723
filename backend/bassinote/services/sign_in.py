"""Sign-in with a one-time code sent by e-mail.

Hashing and SMTP are slow, so they run between transactions and never hold the write lock.
"""

import asyncio
import secrets
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError
from sqlalchemy import delete, update

from bassinote import limits
from bassinote.context import Context
from bassinote.database import build_upsert
from bassinote.errors import InvalidCodeError, MailUnavailableError
from bassinote.models import sign_in_codes
from bassinote.runtime import Runtime
from bassinote.schemas.users import CodeRequest, CodeVerification, SignInResult
from bassinote.services.rate_limits import (
    RateLimit,
    compute_digest,
    consume_rate_limit,
    refund_rate_limit,
    reset_rate_limit,
)
from bassinote.services.sessions import create_session
from bassinote.services.sign_in_email import build_sign_in_email
from bassinote.services.users import find_or_create_user

CODE_LIFETIME = timedelta(minutes=limits.SIGN_IN_CODE_VALID_MINUTES)


CODES_PER_CLIENT = RateLimit("codes_per_client", 300, timedelta(hours=1))
ATTEMPTS_PER_CLIENT = RateLimit("code_attempts_per_client", 600, timedelta(hours=1))
CODES_PER_EMAIL = (
    RateLimit("codes_per_email", 5, CODE_LIFETIME),
    RateLimit("daily_codes_per_email", 30, timedelta(days=1)),
)
# Only a successful sign-in resets these, so requesting a new code grants no further guesses.
ATTEMPTS_PER_EMAIL = (
    RateLimit("code_attempts_per_email", limits.SIGN_IN_CODE_MAX_ATTEMPTS, CODE_LIFETIME),
    RateLimit("daily_code_attempts_per_email", 20, timedelta(days=1)),
)

# OWASP's recommended Argon2id parameters. Two threads bound the memory that a burst can claim.
code_hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)
hash_executor = ThreadPoolExecutor(2, "argon2")


def generate_code() -> str:
    return f"{secrets.randbelow(10**limits.SIGN_IN_CODE_LENGTH):0{limits.SIGN_IN_CODE_LENGTH}}"


def is_code_correct(code_hash: str, code: str) -> bool:
    try:
        return code_hasher.verify(code_hash, code)
    except VerifyMismatchError:
        return False


def compute_email_digest(context: Context, email: str) -> str:
    return compute_digest(context.settings, "sign_in_code", email)


def count_code_request(context: Context, email: str, client_address: str) -> None:
    consume_rate_limit(context, CODES_PER_CLIENT, client_address)
    for limit in CODES_PER_EMAIL:
        consume_rate_limit(context, limit, email)


def refund_code_request(context: Context, email: str) -> None:
    for limit in CODES_PER_EMAIL:
        refund_rate_limit(context, limit, email)


def store_code(context: Context, request: CodeRequest, code_hash: str) -> None:
    values = {
        "code_hash": code_hash,
        "language": request.language,
        "attempt_count": 0,
        "expires_at": context.now + CODE_LIFETIME,
    }
    context.connection.execute(
        build_upsert(context.connection, sign_in_codes)
        .values(email_digest=compute_email_digest(context, request.email), **values)
        .on_conflict_do_update(index_elements=[sign_in_codes.c.email_digest], set_=values)
    )


async def send_code(runtime: Runtime, request: CodeRequest, client_address: str) -> None:
    """Behaves the same whether or not the address has an account."""
    await runtime.write(count_code_request, request.email, client_address)
    code = generate_code()
    loop = asyncio.get_running_loop()
    code_hash = await loop.run_in_executor(hash_executor, code_hasher.hash, code)
    await runtime.write(store_code, request, code_hash)
    message = build_sign_in_email(runtime.settings.mail_from, request.email, code, request.language)
    try:
        await runtime.mail_sender.send(message)
    except MailUnavailableError:
        await runtime.write(refund_code_request, request.email)
        raise


def count_attempt(context: Context, email: str, client_address: str) -> str | None:
    """Count an attempt before it is checked, and return the hash of the code if one is usable."""
    consume_rate_limit(context, ATTEMPTS_PER_CLIENT, client_address)
    code_hash: str | None = context.connection.scalar(
        update(sign_in_codes)
        .where(
            sign_in_codes.c.email_digest == compute_email_digest(context, email),
            sign_in_codes.c.expires_at > context.now,
            sign_in_codes.c.attempt_count < limits.SIGN_IN_CODE_MAX_ATTEMPTS,
        )
        .values(attempt_count=sign_in_codes.c.attempt_count + 1)
        .returning(sign_in_codes.c.code_hash)
    )
    if code_hash is not None:
        for limit in ATTEMPTS_PER_EMAIL:
            consume_rate_limit(context, limit, email)
    return code_hash


def redeem_code(context: Context, request: CodeVerification, code_hash: str) -> SignInResult:
    language = context.connection.scalar(
        delete(sign_in_codes)
        .where(
            sign_in_codes.c.email_digest == compute_email_digest(context, request.email),
            sign_in_codes.c.code_hash == code_hash,
        )
        .returning(sign_in_codes.c.language)
    )
    if language is None:
        raise InvalidCodeError
    for limit in (*CODES_PER_EMAIL, *ATTEMPTS_PER_EMAIL):
        reset_rate_limit(context, limit, request.email)
    user_id = find_or_create_user(context, request.email, language)
    return create_session(context, user_id, request.device_name)


async def verify_code(
    runtime: Runtime, request: CodeVerification, client_address: str
) -> SignInResult:
    code_hash = await runtime.write(count_attempt, request.email, client_address)
    if code_hash is None:
        raise InvalidCodeError
    loop = asyncio.get_running_loop()
    if not await loop.run_in_executor(hash_executor, is_code_correct, code_hash, request.code):
        raise InvalidCodeError
    return await runtime.write(redeem_code, request, code_hash)
