"""The visit notes of one order. `members.hair_profiles` has those of one person."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import joinedload

from plait.enums import OrderKind, OrderStatus
from plait.errors.base import NotFoundError
from plait.errors.orders import VisitNoteExistsError, VisitNotesClosedError
from plait.errors.records import RecordType
from plait.models.members import Member
from plait.models.orders import Order
from plait.models.staff import Staff
from plait.models.visit_notes import VisitNote
from plait.schemas.hair_profiles import (
    OrderVisitNotesResponse,
    UpdateVisitNoteRequest,
    VisitNoteAuthor,
    VisitNoteRequest,
    VisitNoteResponse,
    Visitor,
)
from plait.schemas.photos import build_optional_photo_url
from plait.services.common import access
from plait.services.common.change_tracking import record_change
from plait.services.common.unit_of_work import UnitOfWork, read_only, transactional
from plait.services.queue import companions

# Counted from the order's creation. After it, a salon cannot rewrite a customer's record.
EDIT_PERIOD = timedelta(hours=48)

SELECT_NOTES = select(VisitNote).options(
    joinedload(VisitNote.user),
    joinedload(VisitNote.staff).options(joinedload(Staff.user), joinedload(Staff.salon)),
)


@read_only
def get_order_notes(work: UnitOfWork, *, actor_id: str, order_id: str) -> OrderVisitNotesResponse:
    """The branch's staff get every note. The payer gets only the notes that they own."""
    order = work.get_row(Order, order_id)
    conditions = [VisitNote.order_id == _get_root_order(work, order).id]
    staff = access.find_active_staff(work, actor_id)
    visitors = []
    if staff and order.branch_id in staff.branch_ids:
        visitors = _list_editable_visitors(work, order)
    elif order.user_id == actor_id:
        conditions.append(build_owner_condition(work, actor_id))
    else:
        raise NotFoundError
    notes = [] if order.status is OrderStatus.CANCELLED else _list_notes(work, *conditions)
    return OrderVisitNotesResponse(notes=notes, editable_visitors=visitors)


@transactional
def add_note(work: UnitOfWork, *, actor_id: str, order_id: str, request: VisitNoteRequest) -> None:
    _insert_note(work, _lock_order_as_staff(work, actor_id, order_id), request)


@transactional
def update_note(
    work: UnitOfWork, *, actor_id: str, note_id: str, request: UpdateVisitNoteRequest
) -> None:
    note = _lock_note_as_staff(work, actor_id, note_id)
    if request.staff_id:
        note.staff = _require_author(work, note.order, request.staff_id)
    if request.text and request.text != note.text:
        note.text = request.text
        # The customer agreed to share the previous text only.
        note.is_shared = False


@transactional
def remove_note(work: UnitOfWork, *, actor_id: str, note_id: str) -> None:
    work.session.delete(_lock_note_as_staff(work, actor_id, note_id))


def insert_notes(work: UnitOfWork, order: Order, requests: Sequence[VisitNoteRequest]) -> None:
    """Store the notes of the new `order`. They replace those of the payer's cancelled orders."""
    is_replaced = VisitNote.order.has(
        user_id=order.user_id, branch_id=order.branch_id, status=OrderStatus.CANCELLED
    )
    for request in requests:
        delete_notes(work, (VisitNote.user_id == request.user_id) & is_replaced)
        _insert_note(work, order, request)


def list_copied_notes(work: UnitOfWork, order_id: str) -> list[VisitNoteResponse]:
    """Return the notes for a copy of `order_id`. An order that was not cancelled keeps its own."""
    is_cancelled = VisitNote.order.has(status=OrderStatus.CANCELLED)
    return _list_notes(work, VisitNote.order_id == order_id, is_cancelled)


def delete_notes(work: UnitOfWork, condition: ColumnElement[bool]) -> None:
    statement = select(VisitNote).options(joinedload(VisitNote.order)).where(condition)
    for note in work.session.scalars(statement).all():
        record_change(work.session, note.order)
        work.session.delete(note)


def build_owner_condition(work: UnitOfWork, user_id: str) -> ColumnElement[bool]:
    """Match the notes about `user_id` and about their companions."""
    return VisitNote.user_id.in_([user_id, *companions.list_companion_ids(work, user_id)])


def build_note_response(note: VisitNote) -> VisitNoteResponse:
    """`note` must come from `SELECT_NOTES`, which loads the relationships read here."""
    return VisitNoteResponse(
        id=note.id,
        user_id=note.user_id,
        customer_name=note.user.display_name,
        text=note.text,
        created_at=note.created_at,
        author=VisitNoteAuthor(
            staff_id=note.staff_id,
            staff_name=note.staff.user.display_name,
            staff_photo_url=build_optional_photo_url(note.staff.photo_key),
            salon_name=note.staff.salon.name,
        ),
    )


def _list_notes(work: UnitOfWork, *conditions: ColumnElement[bool]) -> list[VisitNoteResponse]:
    notes = work.session.scalars(SELECT_NOTES.where(*conditions).order_by(VisitNote.id))
    return [build_note_response(note) for note in notes]


def _insert_note(work: UnitOfWork, order: Order, request: VisitNoteRequest) -> None:
    """A repeat has no effect."""
    _lock_editable_visitor(work, order, request.user_id)
    columns = {"order_id": _get_root_order(work, order).id, "user_id": request.user_id}
    stored_text = work.session.scalar(select(VisitNote.text).filter_by(**columns))
    if stored_text is None:
        author = _require_author(work, order, request.staff_id)
        work.insert_row(VisitNote(staff=author, text=request.text, created_at=work.now, **columns))
    elif stored_text != request.text:
        raise VisitNoteExistsError


def _lock_order_as_staff(work: UnitOfWork, actor_id: str, order_id: str) -> Order:
    order = work.lock_row(Order, order_id)
    access.require_branch_staff(work, actor_id, order.branch_id)
    record_change(work.session, order)
    return order


def _lock_note_as_staff(work: UnitOfWork, actor_id: str, note_id: str) -> VisitNote:
    note = work.get_row(VisitNote, note_id)
    _lock_editable_visitor(work, _lock_order_as_staff(work, actor_id, note.order_id), note.user_id)
    return work.lock_row(VisitNote, note_id)


def _lock_editable_visitor(work: UnitOfWork, order: Order, user_id: str) -> None:
    """The lock excludes a second note, and the deletion or transfer of `user_id`."""
    work.lock_row(Member, (order.salon_id, user_id))
    if all(visitor.user_id != user_id for visitor in _list_editable_visitors(work, order)):
        raise VisitNotesClosedError


def _list_editable_visitors(work: UnitOfWork, order: Order) -> list[Visitor]:
    """Return the people on `order` whose notes staff may write now, the payer first."""
    root_order = _get_root_order(work, order)
    is_expired = work.now >= root_order.created_at + EDIT_PERIOD
    if is_expired or order.status is OrderStatus.CANCELLED or order.kind is OrderKind.CARD_SALE:
        return []
    members = work.session.scalars(
        select(Member)
        .filter_by(salon_id=order.salon_id, is_salon_blocked=False)
        .where(Member.user_id.in_(_list_visitor_ids(root_order)))
        .order_by(Member.user_id != order.user_id, Member.display_name)
    )
    return [Visitor(user_id=row.user_id, customer_name=row.display_name) for row in members]


def _list_visitor_ids(order: Order) -> list[str]:
    remainder_ids = _list_visitor_ids(order.remainder_order) if order.remainder_order else []
    ticket_user_ids = [line.ticket.user_id for line in order.lines if line.ticket]
    return [order.user_id, *ticket_user_ids, *remainder_ids]


def _get_root_order(work: UnitOfWork, order: Order) -> Order:
    """Return the first part of an order that service cards split. It holds every part's notes."""
    while order.parent_order_id:
        order = work.get_row(Order, order.parent_order_id)
    return order


def _require_author(work: UnitOfWork, order: Order, staff_id: str) -> Staff:
    staff = work.get_row(Staff, staff_id)
    if staff.salon_id != order.salon_id:
        raise NotFoundError(record_type=RecordType.STAFF)
    # The staff member may be deleted before the note refers to them.
    work.retry_on_key_violation()
    return staff
