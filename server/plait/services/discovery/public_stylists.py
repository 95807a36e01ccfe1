"""The stylists who chose to appear on their salon's public page."""

from typing import NamedTuple

from sqlalchemy import bindparam, select

from plait.models.staff import Staff, StaffAssignment
from plait.models.users import User
from plait.rules.queue_snapshot import QueueSnapshot
from plait.schemas.discovery import PublicStylistResponse
from plait.schemas.photos import build_optional_photo_url
from plait.services.common.unit_of_work import UnitOfWork

_SELECT_PUBLIC_STAFF = (
    select(
        Staff.id, Staff.user_id, User.display_name, Staff.title, Staff.photo_key, Staff.categories
    )
    .join(Staff.user)
    .join(Staff.assignments)
    .where(StaffAssignment.branch_id == bindparam("branch_id"), Staff.active, Staff.is_public)
    .order_by(Staff.id)
)


class PublicStylist(NamedTuple):
    id: str
    user_id: str
    display_name: str
    title: str
    photo_key: str | None


def load_public_stylists(work: UnitOfWork, branch_id: str) -> list[PublicStylist]:
    """Return the stylists with `is_public`, oldest row first, whether on shift or not."""
    return [
        PublicStylist(row.id, row.user_id, row.display_name, row.title, row.photo_key)
        for row in work.session.execute(_SELECT_PUBLIC_STAFF, {"branch_id": branch_id})
        if row.categories
    ]


def build_stylist_response(
    stylist: PublicStylist, snapshot: QueueSnapshot
) -> PublicStylistResponse:
    is_available = snapshot.is_stylist_available(stylist.id)
    return PublicStylistResponse(
        id=stylist.id,
        display_name=stylist.display_name,
        title=stylist.title,
        photo_url=build_optional_photo_url(stylist.photo_key),
        next_call_min=snapshot.estimate_next_call_min(stylist.id) if is_available else None,
    )
