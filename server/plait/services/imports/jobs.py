"""The background task of a confirmed import."""

import structlog

from plait.context import AppContext
from plait.enums import AuditAction
from plait.models.imports import MemberImport
from plait.rules.imports.enums import ImportStatus
from plait.services.accounts import users
from plait.services.common import access, audit
from plait.services.common.unit_of_work import UnitOfWork, transactional
from plait.services.imports import writes
from plait.services.imports.files import ParsedRows

_FINAL_STATUSES = (ImportStatus.SUCCEEDED, ImportStatus.FAILED)

logger = structlog.get_logger()


def run_import(context: AppContext, import_id: str, rows: ParsedRows) -> None:
    try:
        _commit_status(context, import_id, ImportStatus.SAVING)
        _save_import(context, import_id, rows)
    # No request waits for this task, so nothing else would report the error.
    except Exception:
        logger.exception("member_import_failed", import_id=import_id)
        _commit_status(context, import_id, ImportStatus.FAILED)


def set_status(work: UnitOfWork, import_id: str, status: ImportStatus) -> None:
    """Set the status of an import, unless it has ended."""
    member_import = work.lock_row(MemberImport, import_id)
    if not member_import.is_running:
        return
    member_import.status = status
    member_import.updated_at = work.now
    if status in _FINAL_STATUSES:
        member_import.running_salon_id = None


@transactional
def _commit_status(work: UnitOfWork, import_id: str, status: ImportStatus) -> None:
    set_status(work, import_id, status)


@transactional
def _save_import(work: UnitOfWork, import_id: str, rows: ParsedRows) -> None:
    member_import = work.lock_row(MemberImport, import_id)
    # A later confirmation has replaced this import, after it timed out.
    if not member_import.is_running:
        return
    salon_id, actor_id = member_import.salon_id, member_import.actor_id
    plan = writes.save_rows(work, member_import, rows)
    # The owner may have left since the confirmation. Locking last keeps their account usable.
    users.lock_account(work, actor_id)
    access.require_salon_owner(work, actor_id, salon_id)

    set_status(work, import_id, ImportStatus.SUCCEEDED)
    for column_name, count in plan.count_outcomes()._asdict().items():
        setattr(member_import, column_name, count)
    if plan.saved_rows:
        audit.record_action(
            work,
            AuditAction.MEMBERS_IMPORTED,
            salon_id=salon_id,
            actor_id=actor_id,
            detail=member_import.file_name,
        )
