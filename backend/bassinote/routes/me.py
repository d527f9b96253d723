from fastapi import APIRouter

from bassinote.routes.dependencies import CallerDependency
from bassinote.schemas.users import User, UserUpdate
from bassinote.services import users

router = APIRouter(tags=["account"])


@router.get("/me")
async def get_current_user(caller: CallerDependency) -> User:
    return await caller.read(users.get_current_user)


@router.patch("/me")
async def update_current_user(body: UserUpdate, caller: CallerDependency) -> User:
    return await caller.write(users.update_current_user, body)
