from plait.enums import AuditAction
from plait.models.audit import AuditEntry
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
