from uuid import UUID

from fastapi import APIRouter

from bassinote.routes.dependencies import CallerDependency
from bassinote.schemas.children import Child, ChildCreate, ChildUpdate
from bassinote.services import child_removal, children

router = APIRouter(tags=["children"])


@router.post("/children", status_code=201)
async def create_child(body: ChildCreate, caller: CallerDependency) -> Child:
    return await caller.write(children.create_child, body)


@router.patch("/children/{child_id}")
async def update_child(child_id: UUID, body: ChildUpdate, caller: CallerDependency) -> Child:
    """Replies 409 only if a field that this request changes was changed after `baseVersion`."""
    return await caller.write(children.update_child, child_id, body)


@router.post("/children/{child_id}/archive")
async def archive_child(child_id: UUID, caller: CallerDependency) -> Child:
    """Access and history stay as they are, and writes are still accepted."""
    return await caller.write(child_removal.set_archived, child_id, is_archived=True)


@router.post("/children/{child_id}/restore")
async def restore_child(child_id: UUID, caller: CallerDependency) -> Child:
    return await caller.write(child_removal.set_archived, child_id, is_archived=False)


@router.delete("/children/{child_id}", status_code=204)
async def erase_child(child_id: UUID, caller: CallerDependency) -> None:
    """Also ends the memberships and open invites that covered only this child."""
    await caller.write(child_removal.erase_child, child_id)
