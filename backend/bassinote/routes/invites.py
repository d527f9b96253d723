from uuid import UUID

from fastapi import APIRouter

from bassinote.routes.dependencies import CallerDependency, ClientAddress
from bassinote.schemas.invites import Invite, InviteCreate, InviteRedemption
from bassinote.schemas.members import Membership
from bassinote.services import invites

router = APIRouter(tags=["invites"])


@router.post("/invites", status_code=201)
async def create_invite(body: InviteCreate, caller: CallerDependency) -> Invite:
    return await caller.write(invites.create_invite, body)


@router.post("/invites/redeem", status_code=201)
async def redeem_invite(
    body: InviteRedemption, caller: CallerDependency, client_address: ClientAddress
) -> Membership:
    """Unknown, expired, cancelled and used codes all reply 400 `invite_invalid`."""
    # A separate transaction, because a refused code rolls back the redemption's.
    await caller.write(invites.count_redemption_attempt, client_address)
    return await caller.write(invites.redeem_invite, body.code)


@router.get("/circles/{circle_id}/invites")
async def list_open_invites(circle_id: UUID, caller: CallerDependency) -> list[Invite]:
    """Newest first."""
    return await caller.read(invites.list_open_invites, circle_id)


@router.delete("/invites/{invite_id}", status_code=204)
async def cancel_invite(invite_id: UUID, caller: CallerDependency) -> None:
    """Replies 400 `invite_invalid` if the invite has been redeemed."""
    await caller.write(invites.cancel_invite, invite_id)
