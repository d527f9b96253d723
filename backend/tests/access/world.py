"""One of every resource, all about the child Mila, and the eight kinds of caller."""

from dataclasses import dataclass, fields, replace
from uuid import uuid4

from dev.mail import RecordingMailSender
from tests.support.api import Actor, Api, Daycare, read_json
from tests.support.authenticator import Authenticator
from tests.support.imports import build_file, import_file
from tests.support.sharing import create_invite, create_room, list_members

CALLER_NAMES = (
    "owner",
    "helper",
    "other_helper",
    "parent",
    "other_parent",
    "revoked",
    "stranger",
    "signed_out",
)
VIEWER_NAMES = {"owner", "helper", "parent"}

PRIVATE_TEXT = "Private text"
IMPORTED_FILE = build_file("Feed,2026-02-14 09:00,,,Formula,Bottle,90ml,")
NEW_FILE = build_file("Feed,2026-02-15 09:00,,,Formula,Bottle,90ml,")


@dataclass(frozen=True)
class Ids:
    """Field names match the routes' path parameters."""

    circle_id: str
    child_id: str
    room_id: str
    entry_id: str  # An open sleep that the helper started.
    shift_id: str  # The helper's.
    handoff_id: str  # Sent by the revoked member.
    note_id: str  # The parent's.
    import_id: str
    invite_id: str
    membership_id: str  # The parent's.
    user_id: str  # The parent.
    session_id: str  # The owner's.
    passkey_id: str  # The owner's.

    def randomize(self) -> "Ids":
        return replace(self, **{field.name: str(uuid4()) for field in fields(self)})


@dataclass(frozen=True)
class World:
    api: Api
    daycare: Daycare
    actors: dict[str, Actor]
    ids: Ids
    authenticator: Authenticator
    mail_sender: RecordingMailSender
    # Invites to a third child, so that redeeming it reveals nothing of Mila.
    invite_code: str

    def find_private_values(self, text: str) -> list[str]:
        """Return the values in `text` that only Mila's viewers may learn."""
        parent = self.actors["parent"]
        values = (self.ids.child_id, "Mila", PRIVATE_TEXT, parent.id, parent.email, "Priya")
        return [value for value in values if value in text]


def create_actors(api: Api, daycare: Daycare) -> dict[str, Actor]:
    """The caller called "revoked" is still a co-owner, the strongest access there is to lose."""
    helper, other_helper, revoked, stranger = map(api.sign_in, ["Hana", "Omar", "Rex", "Sam"])
    api.add_member(daycare.circle_id, helper, "helper", [daycare.child_id])
    api.add_member(daycare.circle_id, other_helper, "helper", [daycare.other_child_id])
    api.add_member(daycare.circle_id, revoked, "owner")
    stranger.create_child(stranger.create_circle("Elsewhere")["id"], "Zoe")
    return {
        "owner": daycare.owner,
        "helper": helper,
        "other_helper": other_helper,
        "parent": daycare.parent,
        "other_parent": daycare.other_parent,
        "revoked": revoked,
        "stranger": stranger,
    }


def create_resources(daycare: Daycare, actors: dict[str, Actor], passkey_id: str) -> Ids:
    owner, helper, parent = actors["owner"], actors["helper"], actors["parent"]
    circle_id, child_id = daycare.circle_id, daycare.child_id
    room_id = create_room(owner, circle_id, "Mila's room")["id"]
    profile = {"roomId": room_id, "instructions": PRIVATE_TEXT, "baseVersion": 1}
    read_json(owner.patch(f"/children/{child_id}", profile))
    return Ids(
        circle_id=circle_id,
        child_id=child_id,
        room_id=room_id,
        entry_id=helper.create_sleep(child_id, occurredAt=helper.clock.format_time(hours=-1))["id"],
        shift_id=helper.start_shift([child_id])["id"],
        handoff_id=actors["revoked"].hand_off({child_id: PRIVATE_TEXT})[0]["id"],
        note_id=parent.create_home_note(child_id, text=PRIVATE_TEXT)["id"],
        import_id=import_file(owner, child_id, IMPORTED_FILE)["id"],
        invite_id=create_invite(owner, circle_id, "parent", [child_id])["id"],
        membership_id=list_members(parent, circle_id)[0]["memberships"][0]["id"],
        user_id=parent.id,
        session_id=read_json(owner.get("/me/sessions"))[0]["id"],
        passkey_id=passkey_id,
    )


def create_world(api: Api, daycare: Daycare, mail_sender: RecordingMailSender) -> World:
    actors = create_actors(api, daycare)
    authenticator = Authenticator()
    ids = create_resources(daycare, actors, authenticator.register(daycare.owner)["id"])
    third_child = daycare.owner.create_child(daycare.circle_id, "Noah")
    invite = create_invite(daycare.owner, daycare.circle_id, "parent", [third_child["id"]])
    return World(api, daycare, actors, ids, authenticator, mail_sender, invite["code"])


def revoke_member(world: World) -> None:
    path = f"/circles/{world.ids.circle_id}/members/{world.actors['revoked'].id}"
    assert world.actors["owner"].delete(path).status_code == 204
