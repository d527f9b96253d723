"""Notes that a parent leaves for the caregivers, optionally with a dose given at home."""

from uuid import UUID

from bassinote.context import UserContext
from bassinote.errors import InvalidInputError, RoleForbiddenError
from bassinote.models import home_notes
from bassinote.schemas.home_notes import HomeNote, HomeNoteCreate
from bassinote.services.access import Permission, has_permission
from bassinote.services.log_times import require_backdate_window, resolve_write_time
from bassinote.services.records import RecordStore
from bassinote.services.revisions import begin_child_write

home_note_store = RecordStore(home_notes, HomeNote, "homeNote")


def create_home_note(context: UserContext, request: HomeNoteCreate) -> tuple[HomeNote, bool]:
    """Return the note and whether this request created it."""
    begin_child_write(context, request.child_id, Permission.WRITE_HOME_NOTE)
    if duplicate := home_note_store.find_duplicate(context, request.client_id, request.child_id):
        return duplicate, False
    if request.medication is None and not request.text:
        raise InvalidInputError("text is required when there is no medication.", field="text")
    if request.medication is None and request.given_at is not None:
        raise InvalidInputError("givenAt is valid only with a medication.", field="givenAt")

    write_time = resolve_write_time(request.logged_at, context.now)
    values: dict[str, object] = {
        "client_id": request.client_id,
        "author_id": context.user_id,
        "text": request.text,
        "logged_at": write_time.saved_at,
    }
    if request.medication is not None:
        given_at = write_time.saved_at
        if request.given_at is not None:
            given_at = require_backdate_window(
                request.given_at - write_time.clock_skew, write_time.saved_at, "givenAt"
            )
        values |= {"medication": request.medication.model_dump(), "given_at": given_at}
    return home_note_store.insert(context, request.child_id, values), True


def delete_home_note(context: UserContext, note_id: UUID) -> None:
    row, role = home_note_store.get_for_write(context, note_id, Permission.READ)
    if row.author_id != context.user_id and not has_permission(role, Permission.MANAGE):
        raise RoleForbiddenError
    if row.deleted_at is None:
        values = {"deleted_at": context.now, "text": "", "medication": None, "given_at": None}
        home_note_store.update(context, row, values)


def acknowledge_home_note(context: UserContext, note_id: UUID) -> HomeNote:
    row, _role = home_note_store.get_for_write(context, note_id, Permission.LOG)
    if row.deleted_at is not None:
        return HomeNote.model_validate(row)
    return home_note_store.acknowledge(context, row, sender_id=row.author_id)
