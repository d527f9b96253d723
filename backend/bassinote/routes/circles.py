from uuid import UUID

from fastapi import APIRouter

from bassinote.routes.dependencies import CallerDependency
from bassinote.schemas.circles import Circle, CircleCreate, CircleState, CircleUpdate
from bassinote.services import circle_state, circles

router = APIRouter(tags=["circles"])


@router.get("/circles")
async def get_circle_state(caller: CallerDependency) -> CircleState:
    return await caller.read(circle_state.get_circle_state)


@router.post("/circles", status_code=201)
async def create_circle(body: CircleCreate, caller: CallerDependency) -> Circle:
    return await caller.write(circles.create_circle, body)


@router.patch("/circles/{circle_id}")
async def rename_circle(circle_id: UUID, body: CircleUpdate, caller: CallerDependency) -> Circle:
    return await caller.write(circles.rename_circle, circle_id, body)


@router.delete("/circles/{circle_id}", status_code=204)
async def delete_circle(circle_id: UUID, caller: CallerDependency) -> None:
    """Erases the circle and its children's diaries, for every member."""
    await caller.write(circles.delete_circle, circle_id)
