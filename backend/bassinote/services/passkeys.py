"""Registering, listing and removing a user's passkeys."""

from uuid import UUID

from sqlalchemy import delete, select
from webauthn import generate_registration_options, verify_registration_response
from webauthn.helpers import options_to_json_dict, parse_registration_credential_json
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialDescriptor,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)

from bassinote import limits
from bassinote.context import UserContext
from bassinote.database import build_upsert
from bassinote.errors import LimitReachedError, NoAccessError, PasskeyInvalidError
from bassinote.models import passkeys
from bassinote.schemas.passkeys import Passkey, PasskeyResponse, WebAuthnJson
from bassinote.services.passkey_challenges import (
    CHALLENGE_LIFETIME_MS,
    consume_challenge,
    convert_webauthn_errors,
    issue_challenge,
)
from bassinote.services.relying_party import require_relying_party
from bassinote.services.users import get_current_user

RELYING_PARTY_NAME = "Bassinote"
# The maximum in the WebAuthn specification.
CREDENTIAL_ID_MAX_BYTES = 1023


def list_passkeys(context: UserContext) -> list[Passkey]:
    rows = context.connection.execute(
        select(passkeys)
        .where(passkeys.c.user_id == context.user_id)
        .order_by(passkeys.c.created_at, passkeys.c.id)
    )
    return [Passkey.model_validate(row) for row in rows]


def require_passkey_capacity(context: UserContext) -> None:
    if len(list_passkeys(context)) >= limits.PASSKEYS_MAX_COUNT:
        raise LimitReachedError(f"A user can have at most {limits.PASSKEYS_MAX_COUNT} passkeys.")


def create_registration_options(context: UserContext) -> WebAuthnJson:
    relying_party = require_relying_party(context.settings)
    require_passkey_capacity(context)
    user = get_current_user(context)
    credential_ids = context.connection.scalars(
        select(passkeys.c.credential_id).where(passkeys.c.user_id == user.id)
    ).all()
    options = generate_registration_options(
        rp_id=relying_party.id,
        rp_name=RELYING_PARTY_NAME,
        user_id=user.id.bytes,
        user_name=user.email,
        user_display_name=user.display_name,
        challenge=issue_challenge(context, user.id, str(user.id)),
        timeout=CHALLENGE_LIFETIME_MS,
        # A discoverable credential signs in without an address, so none can be probed.
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED,
            user_verification=UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[PublicKeyCredentialDescriptor(id=value) for value in credential_ids],
    )
    return options_to_json_dict(options)


def register_passkey(context: UserContext, request: PasskeyResponse) -> Passkey:
    relying_party = require_relying_party(context.settings)
    require_passkey_capacity(context)
    with convert_webauthn_errors():
        credential = parse_registration_credential_json(request.credential)
    challenge = consume_challenge(context, context.user_id, credential.response.client_data_json)
    with convert_webauthn_errors():
        registration = verify_registration_response(
            credential=credential,
            expected_challenge=challenge,
            expected_rp_id=relying_party.id,
            expected_origin=relying_party.origins,
            require_user_verification=True,
        )
    if len(registration.credential_id) > CREDENTIAL_ID_MAX_BYTES:
        raise PasskeyInvalidError

    row = context.connection.execute(
        build_upsert(context.connection, passkeys)
        .values(
            user_id=context.user_id,
            credential_id=registration.credential_id,
            public_key=registration.credential_public_key,
            sign_count=registration.sign_count,
            device_name=request.device_name or None,
            created_at=context.now,
        )
        .on_conflict_do_nothing()
        .returning(passkeys)
    ).first()
    if row is None:
        raise PasskeyInvalidError("The credential id is already registered.")
    return Passkey.model_validate(row)


def delete_passkey(context: UserContext, passkey_id: UUID) -> None:
    result = context.connection.execute(
        delete(passkeys).where(passkeys.c.id == passkey_id, passkeys.c.user_id == context.user_id)
    )
    if result.rowcount == 0:
        raise NoAccessError
