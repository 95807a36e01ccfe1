"""Confirmation of an import, and its status."""

from datetime import timedelta
from functools import partial
from uuid import uuid4

from sqlalchemy import select

from plait.context import AppContext
from plait.errors.base import NotFoundError
from plait.errors.imports import DateOrderRequiredError, ImportRunningError, NameColumnRequiredError
from plait.models.imports import MemberImport
from plait.rules.imports.enums import ImportStatus
from plait.rules.imports.rows import NAME_FIELDS
from plait.rules.spreadsheets import Spreadsheet
from plait.schemas.base import Page, PageQuery
from plait.schemas.imports import ImportResponse
from plait.services.common import access
from plait.services.common.idempotency import IdempotencyKey, idempotent
from plait.services.common.pagination import NEWEST_FIRST, fetch_page
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.imports import files, jobs
from plait.services.imports.files import ImportUpload, ParsedRows, ParserSettings

# An import that reports no progress for this long has lost its worker, and counts as failed.
PROGRESS_TIMEOUT = timedelta(minutes=3)
MAX_FILE_NAME_LENGTH = 200
TEMPLATE_HEADERS = ("Name", "Mobile Number", "Note", "Service", "Visits Left", "Expiry Date")


@read_only
def get_template(work: UnitOfWork, *, actor_id: str, salon_id: str) -> Spreadsheet:
    """The template has no sample row, which an owner could import by mistake."""
    access.require_salon_owner(work, actor_id, salon_id)
    return Spreadsheet(["Plait members template"], TEMPLATE_HEADERS, [])


def start_import(
    context: AppContext,
    *,
    actor_id: str,
    salon_id: str,
    upload: ImportUpload,
    key_value: str | None,
) -> ImportResponse:
    """Parse the file, then import it in the background.

    A repeat returns the import created with `key_value`, or the running import of `upload`.
    """
    settings = files.load_parser_settings(context, actor_id, salon_id)
    parse_upload = partial(_parse_confirmed_upload, upload, settings)
    rows, row_count = context.file_decoder.decode_file("spreadsheet", actor_id, parse_upload)
    digest = upload.calculate_digest()
    key = IdempotencyKey(actor_id, key_value or str(uuid4()), digest)
    return _create_import(context, key, actor_id, salon_id, upload, digest, rows, row_count)


def _parse_confirmed_upload(
    upload: ImportUpload, settings: ParserSettings
) -> tuple[ParsedRows, int]:
    """Return every row, and the number of rows below the header."""
    file = files.parse_upload(upload, settings)
    if not any(field in NAME_FIELDS for field in file.fields):
        raise NameColumnRequiredError
    if file.ambiguous_date_text and upload.options.date_order is None:
        raise DateOrderRequiredError(example=file.ambiguous_date_text)
    return file.parsed_rows, len(file.table.rows)


def _load_import(work: UnitOfWork, actor_id: str, import_id: str) -> ImportResponse:
    member_import = work.get_row(MemberImport, import_id)
    access.require_salon_owner(work, actor_id, member_import.salon_id)
    return _build_response(work, member_import)


@idempotent(_load_import)
def _create_import(
    work: UnitOfWork,
    actor_id: str,
    salon_id: str,
    upload: ImportUpload,
    digest: str,
    rows: ParsedRows,
    row_count: int,
) -> str:
    if running_import := find_running_import(work, salon_id):
        if running_import.request_digest != digest:
            raise ImportRunningError
        return running_import.id

    files.check_record_limit(work, salon_id)
    work.retry_on_key_violation()
    member_import = work.insert_row(
        MemberImport(
            salon_id=salon_id,
            running_salon_id=salon_id,
            actor_id=actor_id,
            file_name=upload.file_name[:MAX_FILE_NAME_LENGTH],
            request_digest=digest,
            row_count=row_count,
            updated_at=work.now,
        )
    )
    context = work.context
    work.run_after_commit(
        lambda: context.background_executor.submit(jobs.run_import, context, member_import.id, rows)
    )
    return member_import.id


def find_running_import(work: UnitOfWork, salon_id: str) -> MemberImport | None:
    statement = select(MemberImport).where(MemberImport.running_salon_id == salon_id)
    member_import = work.session.scalar(statement)
    if member_import and _has_timed_out(work, member_import):
        jobs.set_status(work, member_import.id, ImportStatus.FAILED)
        return None
    return member_import


@read_only
def get_import(work: UnitOfWork, *, actor_id: str, salon_id: str, import_id: str) -> ImportResponse:
    access.require_salon_owner(work, actor_id, salon_id)
    member_import = work.get_row(MemberImport, import_id)
    if member_import.salon_id != salon_id:
        raise NotFoundError
    return _build_response(work, member_import)


@read_only
def list_imports(
    work: UnitOfWork, *, actor_id: str, salon_id: str, query: PageQuery
) -> Page[ImportResponse]:
    access.require_salon_owner(work, actor_id, salon_id)
    return fetch_page(
        work,
        select(MemberImport).where(MemberImport.salon_id == salon_id),
        query,
        sort_column=MemberImport.updated_at,
        sort_order=NEWEST_FIRST,
        id_column=MemberImport.id,
        build_item=partial(_build_response, work),
    )


def _build_response(work: UnitOfWork, member_import: MemberImport) -> ImportResponse:
    response = ImportResponse.model_validate(member_import)
    if _has_timed_out(work, member_import):
        response.status = ImportStatus.FAILED
    return response


def _has_timed_out(work: UnitOfWork, member_import: MemberImport) -> bool:
    return member_import.is_running and work.now >= member_import.updated_at + PROGRESS_TIMEOUT
