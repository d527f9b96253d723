from uuid import UUID

from fastapi import APIRouter

from bassinote.routes.dependencies import CallerDependency
from bassinote.schemas.account import Notification, NotificationAcknowledgement, SessionSummary
from bassinote.services import devices

router = APIRouter(tags=["devices"])


@router.get("/me/sessions")
async def list_sessions(caller: CallerDependency) -> list[SessionSummary]:
    return await caller.read(devices.list_sessions)


@router.delete("/me/sessions/{session_id}", status_code=204)
async def end_session(session_id: UUID, caller: CallerDependency) -> None:
    await caller.write(devices.end_own_session, session_id)


@router.put("/me/device", status_code=204)
async def register_device(caller: CallerDependency) -> None:
    """From now on, notifications are kept for this session until it acknowledges them."""
    await caller.write(devices.register_current_device)


@router.get("/me/notifications")
async def list_notifications(caller: CallerDependency) -> list[Notification]:
    """This session's unacknowledged notifications, oldest first."""
    return await caller.read(devices.list_notifications)


@router.post("/me/notifications/acknowledge", status_code=204)
async def acknowledge_notifications(
    body: NotificationAcknowledgement, caller: CallerDependency
) -> None:
    await caller.write(devices.acknowledge_notifications, body.ids)
