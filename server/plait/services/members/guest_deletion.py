"""Removes a guest's personal data. Their orders and tickets stay, under an anonymous user row."""

from sqlalchemy import delete, exists, select, update

from plait.enums import AuditAction, OrderStatus
from plait.errors.members import GuestHasOpenOrderError, GuestHasSoldCardError, GuestQueuedError
from plait.models.audit import AuditEntry
from plait.models.imports import ImportedRecord
from plait.models.orders import Order, ServiceCard
from plait.models.queue import QueueTicket
from plait.models.visit_notes import VisitNote
from plait.rules.service_cards import ServiceCardStatus
from plait.services.common import access, audit, memberships
from plait.services.common.salon_dates import load_salon_date
from plait.services.common.unit_of_work import UnitOfWork, transactional
from plait.services.members import guest_transfers, imported_cards

ANONYMOUS_GUEST_NAME = "Deleted guest"


@transactional
def delete_guest(work: UnitOfWork, *, actor_id: str, salon_id: str, guest_id: str) -> None:
    """A repeat has no effect. A guest that was merged or linked gives `not_found`."""
    access.require_salon_owner(work, actor_id, salon_id)
    if _is_deleted(work, salon_id, guest_id):
        return
    guest = memberships.lock_guest(work, salon_id, guest_id)
    _check_no_visit_in_progress(work, guest_id)
    _close_usable_cards(work, salon_id, guest_id, actor_id)

    guest_transfers.erase_former_names(work, guest_id, ANONYMOUS_GUEST_NAME)
    work.session.execute(
        update(QueueTicket).filter_by(user_id=guest_id).values(removal_reason=None)
    )
    for user_model in (ImportedRecord, VisitNote):
        work.session.execute(delete(user_model).filter_by(user_id=guest_id))
    guest.user.display_name = ANONYMOUS_GUEST_NAME
    guest.user.deleted_at = work.now
    work.session.delete(guest)
    audit.record_action(
        work,
        AuditAction.GUEST_DELETED,
        salon_id=salon_id,
        actor_id=actor_id,
        subject_user_id=guest_id,
    )


def _is_deleted(work: UnitOfWork, salon_id: str, guest_id: str) -> bool:
    statement = select(AuditEntry.id).filter_by(
        subject_user_id=guest_id, salon_id=salon_id, action=AuditAction.GUEST_DELETED
    )
    return work.session.scalar(statement) is not None


def _check_no_visit_in_progress(work: UnitOfWork, guest_id: str) -> None:
    is_queued = exists().where(QueueTicket.user_id == guest_id, QueueTicket.is_active_at(work.now))
    if work.session.scalar(select(is_queued)):
        raise GuestQueuedError
    has_open_order = exists().where(Order.user_id == guest_id, Order.status == OrderStatus.OPEN)
    if work.session.scalar(select(has_open_order)):
        raise GuestHasOpenOrderError


def _close_usable_cards(work: UnitOfWork, salon_id: str, guest_id: str, actor_id: str) -> None:
    local_date = load_salon_date(work, salon_id)
    cards = work.session.scalars(select(ServiceCard).filter_by(user_id=guest_id).with_for_update())
    for card in cards.all():
        if card.get_status(local_date) is not ServiceCardStatus.ACTIVE:
            continue
        if not card.is_correctable:
            raise GuestHasSoldCardError
        imported_cards.close_locked_card(work, card, actor_id)
