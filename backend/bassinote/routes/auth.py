from fastapi import APIRouter

from bassinote.routes.dependencies import CallerDependency, ClientAddress, RuntimeDependency
from bassinote.schemas.users import CodeRequest, CodeVerification, SignInResult
from bassinote.services import sessions, sign_in

router = APIRouter(tags=["auth"])


@router.post("/auth/code", status_code=204)
async def request_code(
    body: CodeRequest, runtime: RuntimeDependency, client_address: ClientAddress
) -> None:
    await sign_in.send_code(runtime, body, client_address)


@router.post("/auth/verify")
async def verify_code(
    body: CodeVerification, runtime: RuntimeDependency, client_address: ClientAddress
) -> SignInResult:
    """Creates the account on an address's first sign-in."""
    return await sign_in.verify_code(runtime, body, client_address)


@router.post("/auth/sign-out", status_code=204)
async def sign_out(caller: CallerDependency) -> None:
    await caller.write(sessions.sign_out)
