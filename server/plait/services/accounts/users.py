"""Accounts and their profiles."""

from sqlalchemy import select

from plait.enums import UserRole
from plait.errors.base import NotFoundError
from plait.errors.ledger import AccountDeletedError
from plait.models.staff import Staff
from plait.models.users import User
from plait.models.wallets import Wallet
from plait.schemas.photos import build_optional_photo_url
from plait.schemas.users import EmploymentResponse, UpdateProfileRequest, UserResponse
from plait.services.common import access, memberships
from plait.services.common.queue_versions import publish_branch_change
from plait.services.common.unit_of_work import UnitOfWork, read_only, transactional


def get_or_create_account(work: UnitOfWork, email: str) -> User:
    # Locked, so that a concurrent deletion cannot miss the sign-in that the caller creates.
    user = work.session.scalar(select(User).where(User.email == email).with_for_update())
    if user is None:
        work.retry_on_key_violation()
        user = work.insert_row(User(email=email, created_at=work.now))
        work.insert_row(Wallet(user_id=user.id))
    return user


def lock_account(work: UnitOfWork, user_id: str) -> User:
    """Lock the user, and raise if the account was deleted after this request authenticated."""
    user = work.lock_row(User, user_id)
    if user.deleted_at:
        raise AccountDeletedError
    return user


def get_account_email(work: UnitOfWork, user_id: str) -> str:
    email = work.get_row(User, user_id).email
    if email is None:
        raise AccountDeletedError
    return email


@read_only
def get_profile(work: UnitOfWork, *, user_id: str) -> UserResponse:
    return build_user_response(work, work.get_row(User, user_id))


@transactional
def update_profile(
    work: UnitOfWork, *, user_id: str, request: UpdateProfileRequest
) -> UserResponse:
    user = lock_account(work, user_id)
    if request.display_name is not None:
        user.display_name = request.display_name
        if staff := access.find_active_staff(work, user_id):
            for branch_id in staff.branch_ids:
                publish_branch_change(work, branch_id)
    if "phone" in request.model_fields_set:
        user.phone = request.phone
    if request.notifications_enabled is not None:
        user.notifications_enabled = request.notifications_enabled
    if request.campaign_notifications_enabled is not None:
        user.campaign_notifications_enabled = request.campaign_notifications_enabled
    memberships.update_search_columns(work, user)
    return build_user_response(work, user)


@transactional
def set_operator_role(work: UnitOfWork, *, email: str, is_operator: bool) -> None:
    """Grant or revoke the role of the existing account `email`. No API route calls this."""
    user = work.session.scalar(select(User).where(User.email == email))
    if user is None:
        raise NotFoundError
    user.is_operator = is_operator


def build_user_response(work: UnitOfWork, user: User) -> UserResponse:
    staff = access.find_active_staff(work, user.id)
    return UserResponse(
        id=user.id,
        email=user.email,
        display_name=user.display_name,
        phone=user.phone,
        role=_get_role(staff),
        is_operator=user.is_operator,
        notifications_enabled=user.notifications_enabled,
        campaign_notifications_enabled=user.campaign_notifications_enabled,
        employment=_build_employment_response(staff) if staff else None,
        created_at=user.created_at,
    )


def _get_role(staff: Staff | None) -> UserRole:
    if staff is None:
        return UserRole.CUSTOMER
    return UserRole.OWNER if staff.is_owner else UserRole.STAFF


def _build_employment_response(staff: Staff) -> EmploymentResponse:
    return EmploymentResponse(
        staff_id=staff.id,
        salon_id=staff.salon_id,
        salon_name=staff.salon.name,
        title=staff.title,
        is_owner=staff.is_owner,
        is_cashier=staff.is_cashier,
        is_stylist=bool(staff.categories),
        is_public=staff.is_public,
        photo_url=build_optional_photo_url(staff.photo_key),
    )
