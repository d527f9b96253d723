"""The children of the demo daycare, with their last hours relative to the current time."""

from dataclasses import dataclass, field
from typing import Any, Literal

from bassinote.models import EntryType


@dataclass(frozen=True)
class RecentEntry:
    type: EntryType
    minutes_ago: int
    author: Literal["owner", "helper"]
    data: dict[str, Any] = field(default_factory=dict)
    ended_minutes_ago: int | None = None


@dataclass(frozen=True)
class DemoChild:
    name: str
    age_days: int
    room_name: str | None = None
    is_demo_parents_child: bool = False
    profile: dict[str, Any] = field(default_factory=dict)
    # A child without recent entries has no history either, to show the empty states.
    recent_entries: tuple[RecentEntry, ...] = ()


WET = {"wet": True, "dirty": False}
VITAMIN_DOSE = {"name": "Vitamin D", "dose": "1 drop"}
VITAMIN = {"name": "Vitamin D", "defaultDose": "1 drop"}
PRIYA = {"name": "Priya", "relation": "Mother", "phone": "+1 202 555 0142"}
PEDIATRICIAN = {"name": "Dr. Osei", "relation": "Pediatrician", "phone": "+1 202 555 0177"}


def build_bottle(amount_ml: int) -> dict[str, Any]:
    return {"kind": "bottle", "amountMl": amount_ml, "milkType": "formula"}


ROOM_NAMES = ("Nursery", "Playroom")

DEMO_CHILDREN = (
    DemoChild(
        "Mila Okafor",
        age_days=222,
        room_name="Nursery",
        is_demo_parents_child=True,
        profile={
            "allergies": ["Peanut", "Egg"],
            "safetyNotes": "Auto-injector is in the front of her bag.",
            "instructions": (
                "Naps in her sleep sack with the white noise on. Warm the bottle a little."
            ),
            "medications": [{"name": "Paracetamol", "defaultDose": "2.5 ml"}, VITAMIN],
            "contacts": [PRIYA, PEDIATRICIAN],
        },
        recent_entries=(
            RecentEntry(EntryType.FEED, 285, "helper", build_bottle(130)),
            RecentEntry(EntryType.MED, 272, "helper", VITAMIN_DOSE),
            RecentEntry(EntryType.SLEEP, 250, "helper", ended_minutes_ago=185),
            RecentEntry(EntryType.DIAPER, 178, "helper", {"wet": True, "dirty": True}),
            RecentEntry(EntryType.MOOD, 147, "helper", {"level": 4}),
            RecentEntry(EntryType.FEED, 70, "owner", build_bottle(120)),
            RecentEntry(EntryType.DIAPER, 55, "owner", WET),
            RecentEntry(EntryType.SLEEP, 42, "owner"),
        ),
    ),
    DemoChild(
        "Leo Kim",
        age_days=315,
        room_name="Nursery",
        profile={
            "instructions": "Settles fastest with his grey rabbit. Likes to hold his own spoon.",
            "medications": [VITAMIN],
            "contacts": [{"name": "Jun", "relation": "Father", "phone": "+1 202 555 0119"}],
        },
        recent_entries=(
            RecentEntry(EntryType.MED, 265, "helper", VITAMIN_DOSE),
            RecentEntry(EntryType.FEED, 215, "helper", {"kind": "solids", "text": "Oat porridge"}),
            RecentEntry(EntryType.SLEEP, 160, "helper", ended_minutes_ago=85),
            RecentEntry(EntryType.DIAPER, 78, "owner", WET),
            RecentEntry(EntryType.FEED, 20, "owner", build_bottle(150)),
        ),
    ),
    DemoChild(
        "Ada Singh",
        age_days=560,
        room_name="Playroom",
        is_demo_parents_child=True,
        profile={
            "instructions": "Cut grapes and tomatoes into quarters. Water in the green cup.",
            "medications": [VITAMIN],
            "contacts": [PRIYA, PEDIATRICIAN],
        },
        recent_entries=(
            RecentEntry(EntryType.MED, 270, "helper", VITAMIN_DOSE),
            RecentEntry(EntryType.SLEEP, 205, "helper", ended_minutes_ago=125),
            RecentEntry(EntryType.DIAPER, 118, "helper", WET),
            RecentEntry(EntryType.FEED, 105, "owner", {"kind": "solids", "text": "Lentil soup"}),
            RecentEntry(EntryType.NOTE, 35, "owner", {"text": "Built a tower of five blocks!"}),
        ),
    ),
    DemoChild("Noah Berg", age_days=130),
)
