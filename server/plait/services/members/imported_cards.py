"""An owner's corrections to an imported service card, which has no sale to refund."""

from plait.enums import AuditAction
from plait.errors.base import NotFoundError
from plait.errors.members import CardNotCorrectableError, CardUsesChangedError
from plait.models.orders import ServiceCard
from plait.schemas.members import CardCorrectionRequest, MemberResponse
from plait.services.common import access, audit, notifications
from plait.services.common.unit_of_work import UnitOfWork, transactional
from plait.services.members import members


@transactional
def correct_card(
    work: UnitOfWork, *, actor_id: str, salon_id: str, card_id: str, request: CardCorrectionRequest
) -> MemberResponse:
    card = _lock_card_as_owner(work, actor_id, salon_id, card_id)
    if not card.is_correctable:
        raise CardNotCorrectableError
    previous_terms = _format_terms(card)
    if request.uses_left is not None and request.uses_left != card.uses_left:
        if request.expected_uses_left not in (None, card.uses_left):
            raise CardUsesChangedError(uses_left=card.uses_left)
        # `uses_total - uses_left` stays the number of redemptions, which verify-ledger checks.
        card.uses_total += request.uses_left - card.uses_left
        card.uses_left = request.uses_left
    if "expires_at" in request.model_fields_set:
        card.expires_at = request.expires_at

    if (terms := _format_terms(card)) != previous_terms:
        change = f"from {previous_terms} to {terms}"
        _record_change(work, card, AuditAction.CARD_CORRECTED, actor_id, change)
        _notify_holder(work, card, f"Your {card.service.name} card now has {terms}.")
    return members.load_member(work, actor_id, card.user_id)


@transactional
def close_card(work: UnitOfWork, *, actor_id: str, salon_id: str, card_id: str) -> MemberResponse:
    card = _lock_card_as_owner(work, actor_id, salon_id, card_id)
    if card.import_id is None:
        raise CardNotCorrectableError
    if card.closed_at is None:
        close_locked_card(work, card, actor_id)
    return members.load_member(work, actor_id, card.user_id)


def close_locked_card(work: UnitOfWork, card: ServiceCard, actor_id: str) -> None:
    card.closed_at = work.now
    terms = _format_terms(card)
    _record_change(work, card, AuditAction.CARD_CLOSED, actor_id, terms)
    _notify_holder(work, card, f"Your {card.service.name} card with {terms} was closed.")


def _lock_card_as_owner(
    work: UnitOfWork, actor_id: str, salon_id: str, card_id: str
) -> ServiceCard:
    access.require_salon_owner(work, actor_id, salon_id)
    if work.get_row(ServiceCard, card_id).salon_id != salon_id:
        raise NotFoundError
    return work.lock_row(ServiceCard, card_id)


def _format_terms(card: ServiceCard) -> str:
    visits = "1 visit" if card.uses_left == 1 else f"{card.uses_left} visits"
    expiry = card.expires_at
    return f"{visits} until {expiry.day} {expiry:%b %Y}" if expiry else visits


def _record_change(
    work: UnitOfWork, card: ServiceCard, action: AuditAction, actor_id: str, description: str
) -> None:
    audit.record_action(
        work,
        action,
        salon_id=card.salon_id,
        actor_id=actor_id,
        subject_user_id=card.user_id,
        detail=f"{card.service.name}, {description}",
    )


def _notify_holder(work: UnitOfWork, card: ServiceCard, body: str) -> None:
    notifications.notify_user(work, card.user_id, title=card.salon.name, body=body, data={})
