"""Support for one customer's account. Every read and write is audited."""

from sqlalchemy import func, select
from sqlalchemy.orm import joinedload

from plait.context import AppContext
from plait.enums import AuditAction
from plait.errors.auth import OwnAccountError
from plait.errors.operator import CustomerNotFoundError
from plait.interfaces import Email
from plait.models.audit import AuditEntry
from plait.models.auth import AuthSession
from plait.models.users import User
from plait.models.wallets import Wallet
from plait.schemas.base import Page, PageQuery
from plait.schemas.operator import CustomerEmailRequest, CustomerResponse, WalletFreezeRequest
from plait.schemas.orders import OrderResponse
from plait.schemas.reports import AuditEntryResponse
from plait.schemas.wallet import WalletEntryResponse, WalletHistoryQuery
from plait.services.accounts import auth, email_changes, users
from plait.services.common import access
from plait.services.common.audit import build_entry_response
from plait.services.common.operator_emails import send_signed_email
from plait.services.common.pagination import NEWEST_FIRST, fetch_page
from plait.services.common.unit_of_work import UnitOfWork, transactional
from plait.services.operator import support_audit
from plait.services.orders.queries import list_customer_orders
from plait.services.wallet import history, wallets


def find_customer(context: AppContext, *, actor_id: str, email: str) -> CustomerResponse:
    customer = _search_customer(context, actor_id, email)
    # Raised outside the transaction, so that the audit entry is committed.
    if customer is None:
        raise CustomerNotFoundError
    return customer


@transactional
def get_customer(work: UnitOfWork, *, actor_id: str, user_id: str) -> CustomerResponse:
    _authorize_view(work, actor_id, user_id)
    return _load_customer(work, actor_id, user_id)


def list_wallet_entries(
    context: AppContext, *, actor_id: str, user_id: str, query: WalletHistoryQuery
) -> Page[WalletEntryResponse]:
    _commit_view(context, actor_id, user_id)
    return history.list_entries(context, user_id=user_id, query=query)


def list_orders(
    context: AppContext, *, actor_id: str, user_id: str, query: PageQuery
) -> Page[OrderResponse]:
    _commit_view(context, actor_id, user_id)
    return list_customer_orders(context, user_id=user_id, query=query)


@transactional
def list_audit_entries(
    work: UnitOfWork, *, actor_id: str, user_id: str, query: PageQuery
) -> Page[AuditEntryResponse]:
    _authorize_view(work, actor_id, user_id)
    return fetch_page(
        work,
        select(AuditEntry)
        .filter_by(subject_user_id=user_id)
        .options(joinedload(AuditEntry.actor), joinedload(AuditEntry.subject_user)),
        query,
        sort_column=AuditEntry.created_at,
        sort_order=NEWEST_FIRST,
        id_column=AuditEntry.id,
        build_item=lambda entry: build_entry_response(entry, entry.actor.display_name),
    )


@transactional
def revoke_sessions(work: UnitOfWork, *, actor_id: str, user_id: str) -> CustomerResponse:
    _authorize_change(work, actor_id, user_id)
    auth.revoke_sessions(work, user_id)
    support_audit.record_action(work, AuditAction.SESSIONS_REVOKED, actor_id, user_id, None)
    return _load_customer(work, actor_id, user_id)


@transactional
def set_wallet_freeze(
    work: UnitOfWork, *, actor_id: str, user_id: str, request: WalletFreezeRequest
) -> CustomerResponse:
    _authorize_change(work, actor_id, user_id)
    wallet = wallets.lock_open_wallet(work, user_id)
    if request.is_frozen != (wallet.frozen_at is not None):
        wallet.frozen_at = work.now if request.is_frozen else None
        action = AuditAction.WALLET_FROZEN if request.is_frozen else AuditAction.WALLET_RELEASED
        support_audit.record_action(work, action, actor_id, user_id, request.reason)
        recipient = users.get_account_email(work, user_id)
        send_signed_email(work, _build_freeze_email(recipient, is_frozen=request.is_frozen))
    return _load_customer(work, actor_id, user_id)


@transactional
def change_email(
    work: UnitOfWork, *, actor_id: str, user_id: str, request: CustomerEmailRequest
) -> CustomerResponse:
    _authorize_change(work, actor_id, user_id)
    if users.lock_account(work, user_id).email != request.email:
        email_changes.change_email(work, user_id, request.email)
        support_audit.record_action(
            work, AuditAction.EMAIL_CHANGED, actor_id, user_id, request.reason
        )
    return _load_customer(work, actor_id, user_id)


@transactional
def _search_customer(work: UnitOfWork, actor_id: str, email: str) -> CustomerResponse | None:
    access.require_operator(work, actor_id)
    user_id = work.session.scalar(select(User.id).filter_by(email=email))
    # `email` is not stored: account deletion could not erase it from an entry without a subject.
    support_audit.record_action(work, AuditAction.CUSTOMER_LOOKED_UP, actor_id, user_id, None)
    return _load_customer(work, actor_id, user_id) if user_id else None


@transactional
def _commit_view(work: UnitOfWork, actor_id: str, user_id: str) -> None:
    _authorize_view(work, actor_id, user_id)


def _authorize_view(work: UnitOfWork, actor_id: str, user_id: str) -> None:
    _require_account_access(work, actor_id, user_id)
    support_audit.record_view(work, AuditAction.CUSTOMER_LOOKED_UP, actor_id, user_id)


def _authorize_change(work: UnitOfWork, actor_id: str, user_id: str) -> None:
    _require_account_access(work, actor_id, user_id)
    if user_id == actor_id:
        raise OwnAccountError


def _require_account_access(work: UnitOfWork, actor_id: str, user_id: str) -> None:
    """Require an operator, and a `user_id` that is neither a guest nor deleted."""
    access.require_operator(work, actor_id)
    if work.get_row(User, user_id).email is None:
        raise CustomerNotFoundError


def _load_customer(work: UnitOfWork, actor_id: str, user_id: str) -> CustomerResponse:
    user = work.get_row(User, user_id)
    wallet = work.get_row(Wallet, user_id)
    session_count = select(func.count()).where(
        AuthSession.user_id == user_id,
        AuthSession.revoked_at.is_(None),
        AuthSession.expires_at > work.now,
    )
    return CustomerResponse(
        id=user_id,
        display_name=user.display_name,
        email=users.get_account_email(work, user_id),
        phone=user.phone,
        created_at=user.created_at,
        balance_cents=wallet.balance_cents,
        frozen_at=wallet.frozen_at,
        pin_reset_at=wallet.pin_reset_at,
        session_count=work.session.scalars(session_count).one(),
        is_own_account=user_id == actor_id,
    )


def _build_freeze_email(recipient: str, *, is_frozen: bool) -> Email:
    if is_frozen:
        body = (
            "We have frozen your Plait card. Your balance and service cards are safe, but you "
            "can’t pay, top up or ask for a refund until we release it. Contact us for help."
        )
        return Email(recipient, "Your Plait card is frozen", body)
    return Email(recipient, "Your Plait card works again", "You can pay and top up again.")
