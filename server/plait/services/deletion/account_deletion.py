"""Account deletion: its preview, the withdrawal of what is owed and the wallet's closure."""

from sqlalchemy import select

from plait.context import AppContext
from plait.enums import RefundStatus, UserCouponStatus
from plait.errors.account import BalanceRemainingError, DeletionBlockedError
from plait.errors.pins import PinRequiredError
from plait.interfaces import Email
from plait.models.orders import Order, Refund
from plait.models.salons import Salon
from plait.models.settlement import SalonAccount
from plait.models.users import User
from plait.models.wallets import Wallet
from plait.rules.service_cards import ServiceCardStatus
from plait.schemas.account import DeleteAccountRequest, DeletionPreviewResponse
from plait.services.accounts import users
from plait.services.common.amounts import check_expected_amount, format_money
from plait.services.common.unit_of_work import UnitOfWork, read_only, transactional
from plait.services.coupons import user_coupons
from plait.services.deletion import account_erasure
from plait.services.deletion.blockers import list_blockers
from plait.services.deletion.retention import WITHDRAWAL_CONTACT_RETENTION
from plait.services.ledger import ledger
from plait.services.orders import refunds, service_cards
from plait.services.wallet import topups, wallets, withdrawals
from plait.services.wallet.pin_verification import verify_pin


@read_only
def preview_deletion(work: UnitOfWork, *, user_id: str) -> DeletionPreviewResponse:
    wallet = work.get_row(Wallet, user_id)
    order_refund_cents = _sum_pending_order_refunds(work, user_id)
    withdrawal_cents = wallet.balance_cents + order_refund_cents
    is_email_kept = withdrawal_cents > 0 or withdrawals.has_stored_contact_email(work, user_id)
    cards = service_cards.list_card_responses(work, user_id)
    coupons = user_coupons.list_coupon_responses(work, user_id)
    return DeletionPreviewResponse(
        blockers=list_blockers(work, wallet, withdrawal_cents, _find_owned_salon_id(work, user_id)),
        has_pin=wallet.pin_hash is not None,
        balance_cents=wallet.balance_cents,
        pending_order_refund_cents=order_refund_cents,
        withdrawal_cents=withdrawal_cents,
        pending_withdrawal_cents=withdrawals.sum_pending_cents(work, user_id),
        email_retention_days=WITHDRAWAL_CONTACT_RETENTION.days if is_email_kept else None,
        service_cards=[card for card in cards if card.status is ServiceCardStatus.ACTIVE],
        coupons=[coupon for coupon in coupons if coupon.status is UserCouponStatus.UNUSED],
    )


def delete_account(context: AppContext, *, user_id: str, request: DeleteAccountRequest) -> None:
    """Takes no idempotency key: a deletion ends every sign-in, so a repeat is unauthenticated."""
    if request.pin is not None:
        verify_pin(context, user_id=user_id, pin=request.pin)
    _commit_deletion(
        context, user_id, request.expected_amount_cents, is_pin_verified=request.pin is not None
    )


@transactional
def _commit_deletion(
    work: UnitOfWork, user_id: str, expected_cents: int | None, *, is_pin_verified: bool
) -> None:
    # This lock waits for uncommitted tickets and orders, whose foreign keys share-lock the user.
    user = work.lock_row(User, user_id)
    wallet = wallets.lock_open_wallet(work, user_id)
    ledger.check_not_frozen(work, wallet)
    salon_id = _find_owned_salon_id(work, user_id)
    if salon_id:
        work.lock_row(SalonAccount, salon_id)
    withdrawal_cents = wallet.balance_cents + _sum_pending_order_refunds(work, user_id)
    if blockers := list_blockers(work, wallet, withdrawal_cents, salon_id):
        raise DeletionBlockedError(reason=blockers[0].reason)
    if wallet.pin_hash and not is_pin_verified:
        raise BalanceRemainingError if withdrawal_cents else PinRequiredError
    check_expected_amount(expected_cents, withdrawal_cents)

    _close_wallet(work, wallet)
    work.send_email_after_commit(_build_confirmation(work, user_id))
    if salon_id:
        account_erasure.close_salon(work, salon_id)
    account_erasure.erase_personal_data(work, user)


def _close_wallet(work: UnitOfWork, wallet: Wallet) -> None:
    topups.fail_pending_topups(work, wallet.user_id)
    refunds.complete_pending_refunds(work, wallet.user_id)
    if wallet.balance_cents:
        withdrawals.create_withdrawal(work, wallet.user_id)
    wallet.closed_at = work.now
    wallet.pin_hash = None


def _find_owned_salon_id(work: UnitOfWork, user_id: str) -> str | None:
    return work.session.scalar(select(Salon.id).where(Salon.owner_id == user_id))


def _sum_pending_order_refunds(work: UnitOfWork, user_id: str) -> int:
    """Use the current amounts: a visit used since the request lowers a card's refund."""
    orders = work.session.scalars(
        select(Order)
        .join(Refund)
        .where(Order.user_id == user_id, Refund.status == RefundStatus.PENDING)
    )
    return sum(order.get_refundable_cents() for order in orders.all())


def _build_confirmation(work: UnitOfWork, user_id: str) -> Email:
    paragraphs = ["Your Plait account and its personal details have been deleted."]
    if pending_cents := withdrawals.sum_pending_cents(work, user_id):
        paragraphs.append(
            f"Your refund of {format_money(work, pending_cents)} is pending. "
            "We will contact you at this address to pay it."
        )
    if withdrawals.has_stored_contact_email(work, user_id):
        paragraphs.append(
            "We keep this email address only for your refund, "
            f"and erase it {WITHDRAWAL_CONTACT_RETENTION.days} days after the refund is paid."
        )
    recipient = users.get_account_email(work, user_id)
    return Email(recipient, "Your Plait account has been deleted", "\n\n".join(paragraphs))
