"""The audit log as a salon's owner reads it. `audit.record_action` writes it."""

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from plait.models.audit import AuditEntry
from plait.models.staff import Staff
from plait.schemas.base import Page, PageQuery
from plait.schemas.reports import AuditEntryResponse
from plait.services.common import access, audit
from plait.services.common.pagination import NEWEST_FIRST, fetch_page
from plait.services.common.unit_of_work import UnitOfWork, read_only


@read_only
def list_audit_entries(
    work: UnitOfWork, *, actor_id: str, salon_id: str, query: PageQuery
) -> Page[AuditEntryResponse]:
    access.require_salon_owner(work, actor_id, salon_id)
    staff_user_ids = set(work.session.scalars(select(Staff.user_id).filter_by(salon_id=salon_id)))
    return fetch_page(
        work,
        select(AuditEntry)
        .where(AuditEntry.salon_id == salon_id)
        .options(joinedload(AuditEntry.actor), joinedload(AuditEntry.subject_user)),
        query,
        sort_column=AuditEntry.created_at,
        sort_order=NEWEST_FIRST,
        id_column=AuditEntry.id,
        build_item=lambda entry: _build_entry_response(entry, staff_user_ids),
    )


def _build_entry_response(entry: AuditEntry, staff_user_ids: set[str]) -> AuditEntryResponse:
    # Not `User.is_operator`, which can have been revoked since.
    is_by_operator = entry.actor_id not in staff_user_ids | {entry.subject_user_id}
    return audit.build_entry_response(entry, None if is_by_operator else entry.actor.display_name)
