from uuid import UUID

from fastapi import APIRouter

from bassinote.routes.dependencies import CallerDependency
from bassinote.schemas.children import Child, ChildCreate, ChildUpdate
from bassinote.services import children

router = APIRouter(tags=["children"])


@router.post("/children", status_code=201)
async def create_child(body: ChildCreate, caller: CallerDependency) -> Child:
    return await caller.write(children.create_child, body)


@router.patch("/children/{child_id}")
async def update_child(child_id: UUID, body: ChildUpdate, caller: CallerDependency) -> Child:
    """Replies 409 only if a field that this request changes was changed after `baseVersion`."""
    return await caller.write(children.update_child, child_id, body)
