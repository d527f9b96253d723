from typing import Literal

from fastapi import APIRouter

from bassinote.routes.dependencies import RuntimeDependency
from bassinote.schemas.base import ReplyModel
from bassinote.services.sync_epoch import get_sync_epoch

router = APIRouter(tags=["health"])


class Health(ReplyModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(runtime: RuntimeDependency) -> Health:
    """Replies 200 when the database answers."""
    await runtime.read(get_sync_epoch)
    return Health(status="ok")
