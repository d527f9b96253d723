from fastapi import APIRouter

from bassinote.routes.dependencies import CallerDependency
from bassinote.schemas.circles import Circle, CircleCreate, CircleState
from bassinote.services import circle_state, circles

router = APIRouter(tags=["circles"])


@router.get("/circles")
async def get_circle_state(caller: CallerDependency) -> CircleState:
    return await caller.read(circle_state.get_circle_state)


@router.post("/circles", status_code=201)
async def create_circle(body: CircleCreate, caller: CallerDependency) -> Circle:
    return await caller.write(circles.create_circle, body)
