from typing import Any
from uuid import UUID

from fastapi import APIRouter

from bassinote.routes.dependencies import CallerDependency, ClientAddress, RuntimeDependency
from bassinote.schemas.passkeys import Passkey, PasskeyResponse, SignInMethods, WebAuthnJson
from bassinote.schemas.users import SignInResult
from bassinote.services import passkey_sign_in, passkeys, relying_party

router = APIRouter(tags=["passkeys"])


@router.get("/auth/methods")
async def get_sign_in_methods(runtime: RuntimeDependency) -> SignInMethods:
    """The platforms on which the server's settings allow passkeys."""
    platforms = relying_party.get_origins_by_platform(runtime.settings)
    return SignInMethods(passkey_platforms=list(platforms))


@router.post("/auth/passkey/options")
async def create_passkey_sign_in_options(
    runtime: RuntimeDependency, client_address: ClientAddress
) -> WebAuthnJson:
    return await runtime.write(passkey_sign_in.create_sign_in_options, client_address)


@router.post("/auth/passkey/verify")
async def verify_passkey(body: PasskeyResponse, runtime: RuntimeDependency) -> SignInResult:
    return await runtime.write(passkey_sign_in.verify_passkey, body)


@router.get("/me/passkeys")
async def list_passkeys(caller: CallerDependency) -> list[Passkey]:
    return await caller.read(passkeys.list_passkeys)


@router.post("/me/passkeys/options")
async def create_passkey_registration_options(caller: CallerDependency) -> WebAuthnJson:
    return await caller.write(passkeys.create_registration_options)


@router.post("/me/passkeys", status_code=201)
async def register_passkey(body: PasskeyResponse, caller: CallerDependency) -> Passkey:
    return await caller.write(passkeys.register_passkey, body)


@router.delete("/me/passkeys/{passkey_id}", status_code=204)
async def delete_passkey(passkey_id: UUID, caller: CallerDependency) -> None:
    await caller.write(passkeys.delete_passkey, passkey_id)


@router.get("/.well-known/apple-app-site-association")
async def get_apple_association(runtime: RuntimeDependency) -> dict[str, Any]:
    return relying_party.build_apple_association(runtime.settings)


@router.get("/.well-known/assetlinks.json")
async def get_android_asset_links(runtime: RuntimeDependency) -> list[dict[str, Any]]:
    return relying_party.build_android_asset_links(runtime.settings)
