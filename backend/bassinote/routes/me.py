from fastapi import APIRouter

from bassinote.routes.dependencies import CallerDependency
from bassinote.schemas.account import AccountDeletion, SoleOwnedCircle
from bassinote.schemas.users import User, UserUpdate
from bassinote.services import account_deletion, users

router = APIRouter(tags=["account"])


@router.get("/me")
async def get_current_user(caller: CallerDependency) -> User:
    return await caller.read(users.get_current_user)


@router.patch("/me")
async def update_current_user(body: UserUpdate, caller: CallerDependency) -> User:
    return await caller.write(users.update_current_user, body)


@router.get("/me/sole-owned-circles")
async def list_sole_owned_circles(caller: CallerDependency) -> list[SoleOwnedCircle]:
    """The circles for which `DELETE /me` needs a choice."""
    return await caller.read(account_deletion.list_sole_owned_circles)


@router.delete("/me", status_code=204)
async def delete_account(caller: CallerDependency, body: AccountDeletion | None = None) -> None:
    await caller.write(account_deletion.delete_account, body or AccountDeletion())
