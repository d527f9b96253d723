"""Sign-in with a discoverable passkey."""

from sqlalchemy import select, update
from webauthn import generate_authentication_options, verify_authentication_response
from webauthn.helpers import options_to_json_dict, parse_authentication_credential_json
from webauthn.helpers.structs import UserVerificationRequirement

from bassinote.context import Context
from bassinote.errors import PasskeyInvalidError
from bassinote.models import passkeys
from bassinote.schemas.passkeys import PasskeyResponse, WebAuthnJson
from bassinote.schemas.users import SignInResult
from bassinote.services.passkey_challenges import (
    CHALLENGE_LIFETIME_MS,
    consume_challenge,
    convert_webauthn_errors,
    issue_challenge,
)
from bassinote.services.relying_party import require_relying_party
from bassinote.services.sessions import create_session


def create_sign_in_options(context: Context, client_address: str) -> WebAuthnJson:
    options = generate_authentication_options(
        rp_id=require_relying_party(context.settings).id,
        challenge=issue_challenge(context, None, client_address),
        timeout=CHALLENGE_LIFETIME_MS,
        user_verification=UserVerificationRequirement.REQUIRED,
    )
    return options_to_json_dict(options)


def verify_passkey(context: Context, request: PasskeyResponse) -> SignInResult:
    relying_party = require_relying_party(context.settings)
    with convert_webauthn_errors():
        credential = parse_authentication_credential_json(request.credential)
    challenge = consume_challenge(context, None, credential.response.client_data_json)
    passkey = context.connection.execute(
        select(passkeys).where(passkeys.c.credential_id == credential.raw_id).with_for_update()
    ).first()
    if passkey is None or credential.response.user_handle != passkey.user_id.bytes:
        raise PasskeyInvalidError

    with convert_webauthn_errors():
        authentication = verify_authentication_response(
            credential=credential,
            expected_challenge=challenge,
            expected_rp_id=relying_party.id,
            expected_origin=relying_party.origins,
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    context.connection.execute(
        update(passkeys)
        .where(passkeys.c.id == passkey.id)
        .values(sign_count=authentication.new_sign_count, last_used_at=context.now)
    )
    return create_session(context, passkey.user_id, request.device_name)
