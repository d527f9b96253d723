from bassinote.services.notification_batches import send_due_batches
from tests.support.api import Actor, Json, read_json
from tests.support.server import LiveServer

FEED: Json = {"type": "feed", "data": {"kind": "bottle"}}
MEDICINE: Json = {"type": "med", "data": {"name": "Paracetamol", "dose": "2.5 ml"}}


def opt_in(actor: Actor, *topics: str) -> None:
    """Switch `topics` on, and register the actor's device as the app does."""
    read_json(actor.patch("/me", {"notifyPrefs": dict.fromkeys(topics, True)}))
    assert actor.put("/me/device").status_code == 204


def run_notification_job(server: LiveServer) -> None:
    server.run(send_due_batches(server.runtime))


def list_notification_bodies(actor: Actor) -> list[str]:
    return [notification["body"] for notification in read_json(actor.get("/me/notifications"))]
