"""All HTTP routes."""

from fastapi import APIRouter

from bassinote.routes import auth, children, circles, health, me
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
api_router.include_router(circles.router)
api_router.include_router(children.router)
