"""The background task of a confirmed import."""

import structlog

from plait.context import AppContext
from plait.enums import AuditAction
from plait.models.members import MemberImport
from plait.rules.imports.enums import ImportStatus
from plait.rules.imports.rows import MemberRow, RowIssue
from plait.services.common import audit
from plait.services.common.unit_of_work import UnitOfWork, transactional
from plait.services.imports import writes
from plait.services.imports.files import ImportFile

ROWS_PER_PROGRESS_UPDATE = 2000

logger = structlog.get_logger()


def run_import(context: AppContext, import_id: str, file: ImportFile) -> None:
    try:
        _save_import(context, import_id, _parse_rows(context, import_id, file))
    # No request waits for this task, so nothing else would report the error.
    except Exception:
        logger.exception("member_import_failed", import_id=import_id)
        transactional(fail_import)(context, import_id)


def fail_import(work: UnitOfWork, import_id: str) -> None:
    member_import = work.lock_row(MemberImport, import_id)
    if member_import.is_running:
        _end_import(work, member_import, ImportStatus.FAILED)


def _parse_rows(
    context: AppContext, import_id: str, file: ImportFile
) -> list[MemberRow | RowIssue]:
    rows: list[MemberRow | RowIssue] = []
    for start_index in range(0, len(file.table.rows), ROWS_PER_PROGRESS_UPDATE):
        batch = file.table.rows[start_index : start_index + ROWS_PER_PROGRESS_UPDATE]
        rows += map(file.parser.parse_row, batch)
        _record_progress(context, import_id, len(rows))
    return rows


@transactional
def _record_progress(work: UnitOfWork, import_id: str, read_row_count: int) -> None:
    member_import = work.lock_row(MemberImport, import_id)
    member_import.read_row_count = read_row_count
    member_import.updated_at = work.now
    if member_import.is_running and read_row_count == member_import.row_count:
        member_import.status = ImportStatus.SAVING


@transactional
def _save_import(work: UnitOfWork, import_id: str, rows: list[MemberRow | RowIssue]) -> None:
    member_import = work.lock_row(MemberImport, import_id)
    # A later confirmation has replaced this import, after it timed out.
    if not member_import.is_running:
        return
    plan = writes.save_rows(work, member_import.salon_id, rows)
    member_import.guest_count = len(plan.guests_by_fingerprint)
    member_import.card_count = len(plan.cards)
    member_import.skipped_count = len(plan.skipped_rows)
    member_import.refused_count = len(plan.refused_rows)
    if plan.created_rows:
        audit.record_action(
            work,
            AuditAction.MEMBERS_IMPORTED,
            salon_id=member_import.salon_id,
            actor_id=member_import.actor_id,
            detail=member_import.file_name,
        )
    _end_import(work, member_import, ImportStatus.SUCCEEDED)


def _end_import(work: UnitOfWork, member_import: MemberImport, status: ImportStatus) -> None:
    member_import.status = status
    member_import.running_salon_id = None
    member_import.updated_at = work.now
