from plait.enums import AuditAction
from plait.models.audit import AuditEntry
from plait.schemas.reports import AuditEntryResponse
from plait.services.common.unit_of_work import UnitOfWork


def record_action(
    work: UnitOfWork,
    action: AuditAction,
    *,
    salon_id: str | None,
    actor_id: str,
    subject_user_id: str | None = None,
    detail: str | None = None,
    amount_cents: int | None = None,
    previous_amount_cents: int | None = None,
) -> None:
    """Append to the audit log in the action's own transaction. `actor_id` is a user id."""
    work.session.add(
        AuditEntry(
            action=action,
            salon_id=salon_id,
            actor_id=actor_id,
            subject_user_id=subject_user_id,
            detail=detail,
            amount_cents=amount_cents,
            previous_amount_cents=previous_amount_cents,
            created_at=work.now,
        )
    )


def build_entry_response(entry: AuditEntry, actor_name: str | None) -> AuditEntryResponse:
    return AuditEntryResponse(
        id=entry.id,
        action=entry.action,
        actor_name=actor_name,
        subject_name=entry.subject_user.display_name if entry.subject_user else None,
        detail=entry.detail,
        amount_cents=entry.amount_cents,
        previous_amount_cents=entry.previous_amount_cents,
        created_at=entry.created_at,
    )
