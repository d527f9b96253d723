from uuid import UUID

from fastapi import APIRouter, Response

from bassinote.routes.dependencies import CallerDependency
from bassinote.routes.idempotency import describe_duplicate, set_create_status
from bassinote.schemas.handoffs import Handoff, HandoffCreate
from bassinote.schemas.shifts import Shift, ShiftCreate, ShiftEnd
from bassinote.services import handoffs, shifts

router = APIRouter(tags=["shifts"])


@router.post("/shifts", status_code=201, responses=describe_duplicate(Shift))
async def start_shift(body: ShiftCreate, caller: CallerDependency, response: Response) -> Shift:
    return set_create_status(response, await caller.write(shifts.start_shift, body))


@router.post("/shifts/{shift_id}/end")
async def end_shift(shift_id: UUID, body: ShiftEnd, caller: CallerDependency) -> Shift:
    """Ends the caller's shift without a handoff, or a forgotten one if the caller is an owner."""
    return await caller.write(shifts.end_shift, shift_id, body.ended_at)


@router.post("/handoffs", status_code=201, responses=describe_duplicate(list[Handoff]))
async def create_handoffs(
    body: HandoffCreate, caller: CallerDependency, response: Response
) -> list[Handoff]:
    """Ends the shift and creates one handoff for each of its children."""
    return set_create_status(response, await caller.write(handoffs.create_handoffs, body))


@router.post("/handoffs/{handoff_id}/acknowledge")
async def acknowledge_handoff(handoff_id: UUID, caller: CallerDependency) -> Handoff:
    return await caller.write(handoffs.acknowledge_handoff, handoff_id)
