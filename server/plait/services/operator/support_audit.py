"""Audit entries for support. They belong to no salon, so only operators read them."""

from datetime import timedelta

from sqlalchemy import select

from plait.enums import AuditAction
from plait.models.audit import AuditEntry
from plait.services.common import audit
from plait.services.common.unit_of_work import UnitOfWork

VIEW_AUDIT_INTERVAL = timedelta(minutes=15)


def record_action(
    work: UnitOfWork, action: AuditAction, actor_id: str, user_id: str | None, detail: str | None
) -> None:
    audit.record_action(
        work, action, salon_id=None, actor_id=actor_id, subject_user_id=user_id, detail=detail
    )


def record_view(
    work: UnitOfWork, action: AuditAction, actor_id: str, user_id: str, detail: str | None = None
) -> None:
    """Record a read once per `VIEW_AUDIT_INTERVAL`, because one screen sends several."""
    recent_entries = (
        select(AuditEntry.id)
        .filter_by(subject_user_id=user_id, actor_id=actor_id, action=action, detail=detail)
        .where(
            AuditEntry.salon_id.is_(None), AuditEntry.created_at > work.now - VIEW_AUDIT_INTERVAL
        )
    )
    if not work.session.scalar(recent_entries.limit(1)):
        record_action(work, action, actor_id, user_id, detail)
