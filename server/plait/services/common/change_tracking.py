"""Derives the resource channels that a transaction publishes from the ORM rows that it writes.

A bulk statement bypasses the ORM, so its caller publishes `get_resource_channel` itself.
"""

from sqlalchemy import event
from sqlalchemy.orm import Session, UOWTransaction

from plait.models.base import Base
from plait.models.coupons import UserCoupon
from plait.models.orders import Order, ServiceCard
from plait.models.salons import Branch, Salon, Service
from plait.models.staff import Staff, StaffInvitation
from plait.models.users import User
from plait.models.wallets import Transaction, Wallet
from plait.schemas.realtime import Resource
from plait.services.common.channels import get_resource_channel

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
    Wallet: {Resource.WALLET: "user_id"},
}


def get_changed_channels(session: Session) -> set[str]:
    """Return the resource channels of the rows that `session` has flushed."""
    channels: set[str] = session.info.setdefault("changed_channels", set())
    return channels


def record_change(session: Session, row: Base) -> None:
    """Report `row` as changed. Call it where only the rows that refer to `row` are written."""
    get_changed_channels(session).update(
        get_resource_channel(resource, getattr(row, attribute))
        for resource, attribute in _OWNER_ATTRIBUTES.get(type(row), {}).items()
    )


@event.listens_for(Session, "after_flush")
def _record_flushed_rows(session: Session, _flush_context: UOWTransaction) -> None:
    for row in [*session.new, *filter(session.is_modified, session.dirty), *session.deleted]:
        record_change(session, row)
