"""Derives the resource and public channels of a transaction from the ORM rows that it writes.

A bulk statement bypasses the ORM, so its caller publishes `get_resource_channel` itself. On a
public table it empties the public cache, unless it has the option `changes_public_data=False`.
"""

from collections.abc import Callable

from sqlalchemy import UpdateBase, event
from sqlalchemy.orm import ORMExecuteState, Session, UOWTransaction

from plait.models.base import Base
from plait.models.coupons import Coupon, UserCoupon
from plait.models.orders import Order, ServiceCard
from plait.models.queue import QueueTicket, TicketService
from plait.models.salons import Branch, Salon, Service, StaffPrice
from plait.models.settlement import SalonAccount
from plait.models.staff import Staff, StaffAssignment, StaffInvitation
from plait.models.users import User
from plait.models.visit_notes import VisitNote
from plait.models.wallets import Transaction, Wallet
from plait.schemas.realtime import Resource
from plait.services.common.channels import (
    PUBLIC_BULK_WRITE_CHANNEL,
    PUBLIC_LISTING_CHANNEL,
    get_public_channel,
    get_public_tickets_channel,
    get_resource_channel,
)

# The resources that show a model's rows, each with the attribute that holds its owner's id.
_OWNER_ATTRIBUTES: dict[type[Base], dict[Resource, str]] = {
    Branch: {Resource.BRANCHES: "salon_id"},
    Order: {Resource.ORDERS: "user_id", Resource.SALON_ORDERS: "salon_id"},
    Salon: {Resource.SALON: "id"},
    Service: {Resource.SERVICES: "salon_id"},
    ServiceCard: {Resource.SERVICE_CARDS: "user_id"},
    Staff: {Resource.PROFILE: "user_id", Resource.STAFF: "salon_id"},
    StaffInvitation: {Resource.STAFF: "salon_id"},
    Transaction: {Resource.WALLET: "user_id"},
    User: {Resource.PROFILE: "id"},
    UserCoupon: {Resource.COUPONS: "user_id"},
    VisitNote: {Resource.ORDERS: "user_id"},
    Wallet: {Resource.WALLET: "user_id"},
}

# Every model that a cached loader reads, with its channel and the attribute of its owner's id.
_PUBLIC_OWNERS: dict[type[Base], tuple[Callable[[str], str], str]] = {
    Branch: (get_public_channel, "salon_id"),
    Coupon: (get_public_channel, "salon_id"),
    QueueTicket: (get_public_tickets_channel, "branch_id"),
    Salon: (get_public_channel, "id"),
    SalonAccount: (get_public_channel, "salon_id"),
    Service: (get_public_channel, "salon_id"),
    Staff: (get_public_channel, "salon_id"),
    StaffAssignment: (get_public_channel, "branch_id"),
    StaffPrice: (get_public_channel, "service_id"),
    TicketService: (get_public_channel, "ticket_id"),
    User: (get_public_channel, "id"),
}
_LISTING_MODELS = (Branch, Salon, Service)
PUBLIC_TABLE_NAMES = {model.__tablename__ for model in _PUBLIC_OWNERS}


class TrackedSession(Session):
    """A session whose writes are recorded."""


def get_changed_channels(session: Session) -> set[str]:
    """Return the resource channels of the rows that `session` has flushed."""
    channels: set[str] = session.info.setdefault("changed_channels", set())
    return channels


def get_public_channels(session: Session) -> set[str]:
    """Return the channels of the public data that `session` has written."""
    channels: set[str] = session.info.setdefault("public_channels", set())
    return channels


def record_change(session: Session, row: Base) -> None:
    """Report `row` as changed. Call it where only the rows that refer to `row` are written."""
    get_changed_channels(session).update(
        get_resource_channel(resource, getattr(row, attribute))
        for resource, attribute in _OWNER_ATTRIBUTES.get(type(row), {}).items()
    )


def _record_public_change(session: Session, row: Base) -> None:
    if type(row) in _PUBLIC_OWNERS:
        get_channel, attribute = _PUBLIC_OWNERS[type(row)]
        get_public_channels(session).add(get_channel(getattr(row, attribute)))
    if isinstance(row, _LISTING_MODELS):
        get_public_channels(session).add(PUBLIC_LISTING_CHANNEL)


@event.listens_for(TrackedSession, "after_flush")
def _record_flushed_rows(session: Session, _flush_context: UOWTransaction) -> None:
    for row in [*session.new, *filter(session.is_modified, session.dirty), *session.deleted]:
        record_change(session, row)
        _record_public_change(session, row)


@event.listens_for(TrackedSession, "do_orm_execute")
def _record_bulk_write(execution: ORMExecuteState) -> None:
    statement = execution.statement
    if (
        isinstance(statement, UpdateBase)
        and statement.entity_description["table"].name in PUBLIC_TABLE_NAMES
        and execution.execution_options.get("changes_public_data", True)
    ):
        get_public_channels(execution.session).add(PUBLIC_BULK_WRITE_CHANNEL)
