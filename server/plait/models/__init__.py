"""SQLAlchemy tables. Importing this package registers all of them on `metadata`."""

from plait.models import (
    audit,
    auth,
    coupons,
    day_closes,
    idempotency,
    imports,
    jobs,
    members,
    orders,
    push,
    queue,
    salons,
    settings,
    settlement,
    staff,
    users,
    visit_notes,
    voice,
    wallets,
)
from plait.models.base import Base

metadata = Base.metadata

__all__ = [
    "audit",
    "auth",
    "coupons",
    "day_closes",
    "idempotency",
    "imports",
    "jobs",
    "members",
    "metadata",
    "orders",
    "push",
    "queue",
    "salons",
    "settings",
    "settlement",
    "staff",
    "users",
    "visit_notes",
    "voice",
    "wallets",
]
