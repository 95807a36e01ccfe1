"""The guests whom an account holder brings to a salon."""

from collections.abc import Sequence

from sqlalchemy import select

from plait.errors.queue import TooManyCompanionsError
from plait.models.members import Member
from plait.schemas.tickets import CompanionResponse
from plait.services.common import memberships
from plait.services.common.unit_of_work import UnitOfWork, read_only

# Without a limit, one account could fill a salon's member list.
MAX_COMPANIONS_PER_SALON = 12


@read_only
def list_companions(work: UnitOfWork, *, user_id: str, salon_id: str) -> list[CompanionResponse]:
    return [
        CompanionResponse(display_name=guest.display_name)
        for guest in _list_guests(work, salon_id, user_id)
    ]


def list_companion_ids(work: UnitOfWork, holder_user_id: str) -> Sequence[str]:
    """Return the holder's companions at every salon."""
    statement = select(Member.user_id).filter_by(holder_user_id=holder_user_id)
    return work.session.scalars(statement).all()


def get_or_create_companion(
    work: UnitOfWork, salon_id: str, holder_user_id: str, display_name: str
) -> Member:
    """Return the holder's companion with this name, whatever its letter case."""
    guests = _list_guests(work, salon_id, holder_user_id)
    for guest in guests:
        if guest.display_name.casefold() == display_name.casefold():
            # Locked because a concurrent merge of guests deletes this row.
            return memberships.lock_guest(work, salon_id, guest.user_id)
    if len(guests) >= MAX_COMPANIONS_PER_SALON:
        raise TooManyCompanionsError(max_count=MAX_COMPANIONS_PER_SALON)
    guest = memberships.create_guest(work, salon_id, display_name, None)
    guest.holder_user_id = holder_user_id
    return guest


def _list_guests(work: UnitOfWork, salon_id: str, holder_user_id: str) -> Sequence[Member]:
    statement = select(Member).filter_by(salon_id=salon_id, holder_user_id=holder_user_id)
    return work.session.scalars(statement.order_by(Member.user_id)).all()
