"""Routes that set up test data. They answer only on the loopback interface."""

import secrets
from datetime import timedelta
from ipaddress import ip_address
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Depends, HTTPException, Request
from pydantic import Field

from bassinote.models import Role
from bassinote.routes.dependencies import RuntimeDependency
from bassinote.schemas.base import RequestModel
from bassinote.schemas.users import DisplayName, Email, SignInResult
from dev import accounts, demo, history
from dev.mail import RecordingMailSender, extract_code

HISTORY_MAX_DAYS = 3660


class SessionRequest(RequestModel):
    email: Email
    display_name: DisplayName | None = None


class MembershipRequest(RequestModel):
    user_id: UUID
    circle_id: UUID
    role: Role
    child_ids: list[UUID] = Field(default_factory=list)


class DemoRequest(RequestModel):
    time_zone: ZoneInfo = ZoneInfo("UTC")


class HistoryRequest(DemoRequest):
    child_id: UUID
    days: int = Field(ge=1, le=HISTORY_MAX_DAYS)


class BackdateRequest(RequestModel):
    code: str
    days: int = Field(ge=1, le=HISTORY_MAX_DAYS)


async def require_loopback(request: Request) -> None:
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise HTTPException(404)


def create_dev_router(mail_sender: RecordingMailSender) -> APIRouter:
    router = APIRouter(prefix="/dev", dependencies=[Depends(require_loopback)])

    @router.get("/mail")
    async def get_latest_code(email: str | None = None) -> dict[str, str]:
        message = mail_sender.find_latest_message(email and email.strip().lower())
        if message is None:
            raise HTTPException(404)
        return {
            "email": str(message["To"]),
            "subject": str(message["Subject"]),
            "code": extract_code(message),
        }

    @router.post("/sessions", status_code=201)
    async def create_session(body: SessionRequest, runtime: RuntimeDependency) -> SignInResult:
        return await runtime.write(accounts.sign_in_without_code, body.email, body.display_name)

    @router.post("/memberships", status_code=201)
    async def add_member(body: MembershipRequest, runtime: RuntimeDependency) -> dict[str, UUID]:
        membership_id = await runtime.write(
            accounts.add_member, body.circle_id, body.user_id, body.role, body.child_ids
        )
        return {"id": membership_id}

    @router.post("/invites/backdate", status_code=204)
    async def backdate_invite(body: BackdateRequest, runtime: RuntimeDependency) -> None:
        await runtime.write(accounts.backdate_invite, body.code, timedelta(days=body.days))

    @router.post("/history", status_code=201)
    async def add_history(body: HistoryRequest, runtime: RuntimeDependency) -> dict[str, int]:
        count = await runtime.write(history.add_history, body.child_id, body.days, body.time_zone)
        return {"entryCount": count}

    @router.post("/demo", status_code=201)
    async def create_demo(runtime: RuntimeDependency, body: DemoRequest | None = None) -> demo.Demo:
        time_zone = (body or DemoRequest()).time_zone
        return await runtime.write(demo.create_demo, time_zone, f"+{secrets.token_hex(3)}")

    return router
