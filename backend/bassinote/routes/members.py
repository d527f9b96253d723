from uuid import UUID

from fastapi import APIRouter

from bassinote.routes.dependencies import CallerDependency
from bassinote.schemas.members import Member, Membership, MembershipUpdate
from bassinote.services import members

router = APIRouter(tags=["members"])


@router.get("/circles/{circle_id}/members")
async def list_members(circle_id: UUID, caller: CallerDependency) -> list[Member]:
    """One item a person. A caller who is not an owner gets only their own."""
    return await caller.read(members.list_members, circle_id)


@router.delete("/circles/{circle_id}/members/{user_id}", status_code=204)
async def remove_member(circle_id: UUID, user_id: UUID, caller: CallerDependency) -> None:
    """Ends all of the user's memberships in the circle."""
    await caller.write(members.remove_member, circle_id, user_id)


@router.post("/circles/{circle_id}/leave", status_code=204)
async def leave_circle(circle_id: UUID, caller: CallerDependency) -> None:
    await caller.write(members.leave_circle, circle_id)


@router.patch("/memberships/{membership_id}")
async def update_membership(
    membership_id: UUID, body: MembershipUpdate, caller: CallerDependency
) -> Membership:
    return await caller.write(members.update_membership, membership_id, body)


@router.delete("/memberships/{membership_id}", status_code=204)
async def delete_membership(membership_id: UUID, caller: CallerDependency) -> None:
    await caller.write(members.delete_membership, membership_id)
