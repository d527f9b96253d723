"""All HTTP routes."""

from fastapi import APIRouter

from bassinote.routes import (
    auth,
    children,
    circles,
    devices,
    entries,
    health,
    home_notes,
    imports,
    invites,
    me,
    members,
    passkeys,
    rooms,
    shifts,
    sync,
)
from bassinote.schemas.base import ErrorReply

api_router = APIRouter(
    responses={
        "4XX": {"model": ErrorReply, "description": "The request was refused."},
        "5XX": {"model": ErrorReply, "description": "The request failed and can be retried."},
    },
    generate_unique_id_function=lambda route: route.name,
)
api_router.include_router(health.router)
api_router.include_router(auth.router)
api_router.include_router(me.router)
api_router.include_router(passkeys.router)
api_router.include_router(devices.router)
api_router.include_router(circles.router)
api_router.include_router(children.router)
api_router.include_router(entries.router)
api_router.include_router(sync.router)
api_router.include_router(shifts.router)
api_router.include_router(home_notes.router)
api_router.include_router(imports.router)
api_router.include_router(rooms.router)
api_router.include_router(invites.router)
api_router.include_router(members.router)
