"""Invitations by email address: the only way to join a salon's team."""

from datetime import timedelta
from functools import partial

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import joinedload

from plait.enums import AuditAction
from plait.errors.base import NotFoundError
from plait.errors.salons import (
    AlreadyOnTeamError,
    InvitationExpiredError,
    InvitationRateLimitedError,
)
from plait.interfaces import Email
from plait.models.audit import AuditEntry
from plait.models.staff import Staff, StaffInvitation
from plait.models.users import User
from plait.schemas.staff import InvitationRequest, InvitationResponse, StaffResponse
from plait.services.common import access, audit
from plait.services.common.unit_of_work import UnitOfWork, read_only, transactional
from plait.services.salons import records, staff

INVITATION_LIFETIME = timedelta(days=7)
# How long after its expiry an invitation stays in the owner's list.
EXPIRED_LISTING_PERIOD = timedelta(days=30)
MAX_INVITATIONS_PER_DAY = 50
MAX_STAFF_PER_SALON = 1000


@read_only
def list_sent_invitations(
    work: UnitOfWork, *, actor_id: str, salon_id: str
) -> list[InvitationResponse]:
    access.require_salon_owner(work, actor_id, salon_id)
    return _list_invitations(
        work,
        StaffInvitation.salon_id == salon_id,
        StaffInvitation.expires_at > work.now - EXPIRED_LISTING_PERIOD,
    )


@read_only
def list_received_invitations(work: UnitOfWork, *, user_id: str) -> list[InvitationResponse]:
    email = work.get_row(User, user_id).email
    return _list_invitations(
        work, StaffInvitation.email == email, StaffInvitation.expires_at > work.now
    )


@transactional
def invite_staff(
    work: UnitOfWork, *, actor_id: str, salon_id: str, request: InvitationRequest
) -> InvitationResponse:
    """Email an invitation, which replaces the salon's previous one to the same address."""
    owner = access.require_salon_owner(work, actor_id, salon_id)
    staff.check_branch_ids(work, salon_id, request.branch_ids)
    if work.session.scalar(
        select(Staff.id)
        .join(Staff.user)
        .where(Staff.salon_id == salon_id, Staff.active, User.email == request.email)
    ):
        raise AlreadyOnTeamError
    records.check_record_limit(work, Staff, salon_id, MAX_STAFF_PER_SALON)
    _check_rate_limit(work, salon_id)

    invitation = work.session.scalar(
        select(StaffInvitation).filter_by(salon_id=salon_id, email=request.email).with_for_update()
    ) or StaffInvitation(salon_id=salon_id, email=request.email, created_at=work.now)
    invitation.title = request.title
    invitation.is_cashier = request.is_cashier
    invitation.branch_ids = sorted(set(request.branch_ids))
    return _send_invitation(work, owner, invitation)


@transactional
def resend_invitation(work: UnitOfWork, *, actor_id: str, invitation_id: str) -> InvitationResponse:
    owner = _require_sender(work, actor_id, invitation_id)
    _check_rate_limit(work, owner.salon_id)
    return _send_invitation(work, owner, work.lock_row(StaffInvitation, invitation_id))


@transactional
def revoke_invitation(work: UnitOfWork, *, actor_id: str, invitation_id: str) -> None:
    _require_sender(work, actor_id, invitation_id)
    work.session.delete(work.lock_row(StaffInvitation, invitation_id))


@transactional
def accept_invitation(work: UnitOfWork, *, user_id: str, invitation_id: str) -> StaffResponse:
    invitation = work.lock_row(StaffInvitation, invitation_id)
    if invitation.email != work.get_row(User, user_id).email:
        raise NotFoundError
    if invitation.expires_at <= work.now:
        raise InvitationExpiredError
    staff.lock_unemployed_user(work, user_id)

    # A former employee keeps their row, because their history refers to it.
    employee = work.session.scalar(
        select(Staff).filter_by(salon_id=invitation.salon_id, user_id=user_id)
    ) or Staff(salon_id=invitation.salon_id, user_id=user_id, created_at=work.now)
    branch_ids = staff.filter_branch_ids(work, invitation.salon_id, invitation.branch_ids)
    staff.assign_branches(employee, branch_ids)
    employee.title = invitation.title
    employee.is_cashier = invitation.is_cashier
    employee.active = True
    work.insert_row(employee)
    work.session.delete(invitation)

    staff.record_staff_action(work, AuditAction.STAFF_JOINED, user_id, employee)
    if employee.is_cashier:
        owner_id = invitation.salon.owner_id
        staff.record_staff_action(work, AuditAction.CASHIER_GRANTED, owner_id, employee)
    staff.publish_staff_change(work, user_id, branch_ids)
    return staff.build_staff_response(employee)


def _require_sender(work: UnitOfWork, actor_id: str, invitation_id: str) -> Staff:
    salon_id = work.get_row(StaffInvitation, invitation_id).salon_id
    return access.require_salon_owner(work, actor_id, salon_id)


def _check_rate_limit(work: UnitOfWork, salon_id: str) -> None:
    # Counts audit entries, because revoking an invitation deletes its row.
    statement = select(func.count()).where(
        AuditEntry.salon_id == salon_id,
        AuditEntry.action == AuditAction.STAFF_INVITED,
        AuditEntry.created_at > work.now - timedelta(days=1),
    )
    if work.session.execute(statement).scalar_one() >= MAX_INVITATIONS_PER_DAY:
        raise InvitationRateLimitedError(max_count=MAX_INVITATIONS_PER_DAY)


def _send_invitation(
    work: UnitOfWork, owner: Staff, invitation: StaffInvitation
) -> InvitationResponse:
    invitation.expires_at = work.now + INVITATION_LIFETIME
    invitation.has_delivery_failed = False
    # A concurrent request can insert an invitation to the same address first.
    work.retry_on_key_violation()
    work.insert_row(invitation)
    audit.record_action(
        work,
        AuditAction.STAFF_INVITED,
        salon_id=owner.salon_id,
        actor_id=owner.user_id,
        detail=invitation.title,
    )
    message = _build_email(invitation, owner.user.display_name)
    on_failure = partial(_record_delivery_failure, work.context, invitation.id)
    work.run_after_commit(partial(work.context.mailer.send_email, message, on_failure=on_failure))
    return _build_invitation_response(work, invitation)


@transactional
def _record_delivery_failure(work: UnitOfWork, invitation_id: str) -> None:
    if invitation := work.lock_optional_row(StaffInvitation, invitation_id):
        invitation.has_delivery_failed = True


def _build_email(invitation: StaffInvitation, owner_name: str) -> Email:
    # A header value cannot contain a line break.
    salon_name = " ".join(invitation.salon.name.split())
    return Email(
        recipient=invitation.email,
        subject=f"Join {salon_name} on Plait",
        body=(
            f"{owner_name or 'The owner'} has invited you to join {salon_name} on Plait "
            f"as {invitation.title}.\n\n"
            "Open the Plait app, sign in with this email address and choose “Join a salon”. "
            "If you already use Plait, open Me and choose “Join or create a salon”.\n\n"
            f"The invitation works for {INVITATION_LIFETIME.days} days. "
            "If you weren’t expecting it, you can ignore this email.\n"
        ),
    )


def _list_invitations(
    work: UnitOfWork, *conditions: ColumnElement[bool]
) -> list[InvitationResponse]:
    invitations = work.session.scalars(
        select(StaffInvitation)
        .where(*conditions)
        .options(joinedload(StaffInvitation.salon))
        .order_by(StaffInvitation.id.desc())
    )
    return [_build_invitation_response(work, invitation) for invitation in invitations]


def _build_invitation_response(work: UnitOfWork, invitation: StaffInvitation) -> InvitationResponse:
    return InvitationResponse(
        id=invitation.id,
        salon_id=invitation.salon_id,
        salon_name=invitation.salon.name,
        email=invitation.email,
        title=invitation.title,
        is_cashier=invitation.is_cashier,
        branch_ids=invitation.branch_ids,
        expires_at=invitation.expires_at,
        is_expired=invitation.expires_at <= work.now,
        has_delivery_failed=invitation.has_delivery_failed,
    )
