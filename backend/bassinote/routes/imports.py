from datetime import UTC
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Query, Response
from fastapi.concurrency import run_in_threadpool

from bassinote import limits
from bassinote.errors import BodyTooLargeError
from bassinote.importers.parser import ParseOptions
from bassinote.routes.dependencies import CallerDependency
from bassinote.schemas.imports import Import, ImportForm, ImportSummary, TimeZone
from bassinote.services import exports, imports

router = APIRouter(tags=["imports"])


@router.post(
    "/children/{child_id}/imports",
    status_code=201,
    responses={200: {"model": ImportSummary, "description": "A dry run, or nothing was new."}},
    max_body_size=limits.IMPORT_MAX_BYTES + limits.BODY_MAX_BYTES,
)
async def create_import(
    child_id: UUID,
    form: Annotated[ImportForm, Form(media_type="multipart/form-data")],
    caller: CallerDependency,
    response: Response,
) -> ImportSummary:
    """Adds the file's new rows to the diary, all or nothing. `dryRun` only counts them."""
    known_keys = await caller.read(imports.list_known_keys, child_id)
    content = await form.file.read()
    if len(content) > limits.IMPORT_MAX_BYTES:
        raise BodyTooLargeError(f"file exceeds {limits.IMPORT_MAX_BYTES} bytes.", field="file")

    options = ParseOptions(form.time_zone, form.unit, form.date_order, form.source_child_name)
    file_name = form.file.filename or ""
    prepared = await run_in_threadpool(
        imports.prepare_import, content, file_name, options, known_keys, caller.runtime.clock()
    )
    if form.dry_run:
        summary = await caller.read(imports.preview_import, child_id, prepared)
    else:
        summary = await caller.write(imports.create_import, child_id, prepared)
    if summary.id is None:
        response.status_code = HTTPStatus.OK
    return summary


@router.get("/children/{child_id}/imports")
async def list_imports(child_id: UUID, caller: CallerDependency) -> list[Import]:
    return await caller.read(imports.list_imports, child_id)


@router.delete("/imports/{import_id}", status_code=204)
async def undo_import(import_id: UUID, caller: CallerDependency) -> None:
    await caller.write(imports.undo_import, import_id)


@router.get(
    "/children/{child_id}/export",
    response_class=Response,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
async def export_diary(
    child_id: UUID,
    caller: CallerDependency,
    time_zone: Annotated[TimeZone | None, Query(alias="timeZone")] = None,
) -> Response:
    """The whole diary. Times carry their offset, and are in `timeZone` or else in UTC."""
    content = await caller.read(exports.export_diary, child_id, time_zone or UTC)
    headers = {"Content-Disposition": 'attachment; filename="bassinote-diary.csv"'}
    return Response(content, media_type="text/csv", headers=headers)
