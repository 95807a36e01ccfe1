"""The short-lived code with which a customer agrees to become a salon's member."""

from datetime import timedelta

from sqlalchemy import select

from plait.errors.members import InvalidMemberCodeError
from plait.models.members import Member, MemberCode
from plait.models.users import User
from plait.rules.short_codes import generate_short_code
from plait.schemas.members import MemberCodeResponse, MemberResponse
from plait.services.common import access, memberships
from plait.services.common.unit_of_work import UnitOfWork, transactional
from plait.services.members import members

CODE_LIFETIME = timedelta(minutes=3)
# A code outlives its renewal, so that staff can finish typing it.
RENEWAL_OVERLAP = timedelta(minutes=1)


@transactional
def issue_member_code(work: UnitOfWork, *, user_id: str) -> MemberCodeResponse:
    """Return the user's current code, or a new one when that is due for renewal."""
    current_codes = select(MemberCode).where(
        MemberCode.user_id == user_id, MemberCode.expires_at > work.now + RENEWAL_OVERLAP
    )
    member_code = work.session.scalar(current_codes) or work.insert_row(
        MemberCode(code=generate_short_code(), user_id=user_id, expires_at=work.now + CODE_LIFETIME)
    )
    return MemberCodeResponse(
        short_code=member_code.code,
        renews_at=member_code.expires_at - RENEWAL_OVERLAP,
        expires_at=member_code.expires_at,
    )


@transactional
def add_member(
    work: UnitOfWork, *, actor_id: str, salon_id: str, short_code: str
) -> MemberResponse:
    staff = access.require_salon_staff(work, actor_id, salon_id)
    return members.build_member_response(
        work, staff, enroll_code_holder(work, salon_id, short_code)
    )


def enroll_code_holder(work: UnitOfWork, salon_id: str, short_code: str) -> Member:
    """Return the locked `Member` of the code's holder, who becomes one if necessary."""
    member_code = work.session.get(MemberCode, short_code)
    if member_code is None or member_code.expires_at <= work.now:
        raise InvalidMemberCodeError
    member = work.lock_optional_row(Member, (salon_id, member_code.user_id))
    customer = work.lock_row(User, member_code.user_id)
    if customer.deleted_at:
        raise InvalidMemberCodeError
    member = member or memberships.get_or_create_member(work, salon_id, customer)
    member.is_salon_blocked = False
    return member
