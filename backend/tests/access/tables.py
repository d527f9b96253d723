"""Who may call each route, and who receives each socket event."""

from tests.access.world import VIEWER_NAMES

OK = "ok"
ROLE = "403 role_forbidden"
NONE = "403 no_access"
AUTH = "401 unauthenticated"
LAST = "409 last_owner"
SAME = "409 already_member"

# Columns: owner, helper, helper of another child, parent, parent of another child, revoked member,
# stranger, signed out. `Ids` says whose resource each id names.
# fmt: off
PUBLIC =           (OK,   OK,   OK,   OK,   OK,   OK,   OK,   OK)
SIGNED_IN =        (OK,   OK,   OK,   OK,   OK,   OK,   OK,   AUTH)
CIRCLE_MEMBERS =   (OK,   OK,   OK,   OK,   OK,   NONE, NONE, AUTH)
CIRCLE_OWNER =     (OK,   ROLE, ROLE, ROLE, ROLE, NONE, NONE, AUTH)
CHILD_VIEWERS =    (OK,   OK,   NONE, OK,   NONE, NONE, NONE, AUTH)
CHILD_CAREGIVERS = (OK,   OK,   NONE, ROLE, NONE, NONE, NONE, AUTH)
CHILD_GUARDIANS =  (OK,   ROLE, NONE, OK,   NONE, NONE, NONE, AUTH)
CHILD_OWNER =      (OK,   ROLE, NONE, ROLE, NONE, NONE, NONE, AUTH)
OWNER_PRIVATE =    (OK,   NONE, NONE, NONE, NONE, NONE, NONE, AUTH)
MEMBERSHIP =       (OK,   NONE, NONE, ROLE, NONE, NONE, NONE, AUTH)
SHIFT_HOLDER =     (ROLE, OK,   NONE, ROLE, NONE, NONE, NONE, AUTH)
REDEMPTION =       (SAME, OK,   OK,   OK,   OK,   OK,   OK,   AUTH)
LEAVING =          (LAST, OK,   OK,   OK,   OK,   NONE, NONE, AUTH)
ACCOUNT_DELETION = (LAST, OK,   OK,   OK,   OK,   OK,   LAST, AUTH)
# fmt: on

OUTCOMES_BY_ROUTE = {
    "GET /health": PUBLIC,
    "GET /.well-known/apple-app-site-association": PUBLIC,
    "GET /.well-known/assetlinks.json": PUBLIC,
    "GET /auth/methods": PUBLIC,
    "POST /auth/code": PUBLIC,
    "POST /auth/verify": PUBLIC,
    "POST /auth/passkey/options": PUBLIC,
    "POST /auth/passkey/verify": PUBLIC,
    "POST /auth/sign-out": SIGNED_IN,
    "GET /me": SIGNED_IN,
    "PATCH /me": SIGNED_IN,
    "DELETE /me": ACCOUNT_DELETION,
    "GET /me/sole-owned-circles": SIGNED_IN,
    "GET /me/passkeys": SIGNED_IN,
    "POST /me/passkeys": SIGNED_IN,
    "POST /me/passkeys/options": SIGNED_IN,
    "DELETE /me/passkeys/{passkey_id}": OWNER_PRIVATE,
    "GET /me/sessions": SIGNED_IN,
    "DELETE /me/sessions/{session_id}": OWNER_PRIVATE,
    "PUT /me/device": SIGNED_IN,
    "GET /me/notifications": SIGNED_IN,
    "POST /me/notifications/acknowledge": SIGNED_IN,
    "GET /circles": SIGNED_IN,
    "POST /circles": SIGNED_IN,
    "PATCH /circles/{circle_id}": CIRCLE_OWNER,
    "DELETE /circles/{circle_id}": CIRCLE_OWNER,
    "POST /rooms": CIRCLE_OWNER,
    "PATCH /rooms/{room_id}": CHILD_OWNER,
    "DELETE /rooms/{room_id}": CHILD_OWNER,
    "PUT /circles/{circle_id}/room-order": CIRCLE_OWNER,
    "POST /children": CIRCLE_OWNER,
    "PATCH /children/{child_id}": CHILD_GUARDIANS,
    "DELETE /children/{child_id}": CHILD_OWNER,
    "POST /children/{child_id}/archive": CHILD_OWNER,
    "POST /children/{child_id}/restore": CHILD_OWNER,
    "GET /children/{child_id}/entries": CHILD_VIEWERS,
    "GET /children/{child_id}/recent": CHILD_VIEWERS,
    "POST /entries": CHILD_CAREGIVERS,
    "PATCH /entries/{entry_id}": CHILD_CAREGIVERS,
    "DELETE /entries/{entry_id}": CHILD_CAREGIVERS,
    "POST /entries/{entry_id}/end": CHILD_CAREGIVERS,
    "POST /shifts": CHILD_CAREGIVERS,
    "POST /shifts/{shift_id}/end": CHILD_CAREGIVERS,
    "POST /handoffs": SHIFT_HOLDER,
    "POST /handoffs/{handoff_id}/acknowledge": CHILD_CAREGIVERS,
    "POST /home-notes": CHILD_GUARDIANS,
    "DELETE /home-notes/{note_id}": CHILD_GUARDIANS,
    "POST /home-notes/{note_id}/acknowledge": CHILD_CAREGIVERS,
    "GET /children/{child_id}/imports": CHILD_OWNER,
    "POST /children/{child_id}/imports": CHILD_OWNER,
    "DELETE /imports/{import_id}": CHILD_OWNER,
    "GET /children/{child_id}/export": CHILD_GUARDIANS,
    "POST /invites": CIRCLE_OWNER,
    "POST /invites/redeem": REDEMPTION,
    "GET /circles/{circle_id}/invites": CIRCLE_OWNER,
    "DELETE /invites/{invite_id}": OWNER_PRIVATE,
    "GET /circles/{circle_id}/members": CIRCLE_MEMBERS,
    "DELETE /circles/{circle_id}/members/{user_id}": CIRCLE_OWNER,
    "POST /circles/{circle_id}/leave": LEAVING,
    "PATCH /memberships/{membership_id}": MEMBERSHIP,
    "DELETE /memberships/{membership_id}": MEMBERSHIP,
}

# Each event's value is the route that causes it, who calls that route, and who receives the event.
SOCKET_CASES = {
    "entry:created": ("POST /entries", "helper", VIEWER_NAMES),
    "entry:updated": ("POST /entries/{entry_id}/end", "helper", VIEWER_NAMES),
    "entry:deleted": ("DELETE /entries/{entry_id}", "helper", VIEWER_NAMES),
    "handoff:created": ("POST /handoffs", "helper", VIEWER_NAMES),
    "handoff:updated": ("POST /handoffs/{handoff_id}/acknowledge", "helper", VIEWER_NAMES),
    "homeNote:created": ("POST /home-notes", "parent", VIEWER_NAMES),
    "homeNote:updated": ("POST /home-notes/{note_id}/acknowledge", "helper", VIEWER_NAMES),
    "homeNote:deleted": ("DELETE /home-notes/{note_id}", "parent", VIEWER_NAMES),
    "child:changed": ("POST /children/{child_id}/imports", "owner", VIEWER_NAMES),
    "circles:changed": ("PATCH /children/{child_id}", "parent", VIEWER_NAMES),
    "access:revoked": ("DELETE /children/{child_id}", "owner", VIEWER_NAMES),
    "notification:created": ("POST /handoffs", "helper", {"owner", "parent"}),
    "session:ended": ("POST /auth/sign-out", "parent", {"parent"}),
}
