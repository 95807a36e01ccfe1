"""Account deletion: its preconditions, the refund of the balance and the wallet's closure."""

from sqlalchemy import select

from plait.context import AppContext
from plait.enums import OrderKind, OrderStatus, UserCouponStatus
from plait.errors.account import BalanceRemainingError, DeletionBlockedError
from plait.interfaces import Email
from plait.models.orders import Order, ServiceCard
from plait.models.queue import QueueTicket
from plait.models.salons import Branch, Salon
from plait.models.settlement import SalonAccount
from plait.models.users import User
from plait.models.wallets import Wallet
from plait.rules.service_cards import ServiceCardStatus
from plait.rules.spreadsheets import convert_to_units
from plait.schemas.account import DeletionBlocker, DeletionBlockerReason, DeletionPreviewResponse
from plait.services.accounts import users
from plait.services.common.unit_of_work import UnitOfWork, read_only, transactional
from plait.services.coupons import user_coupons
from plait.services.deletion import account_erasure
from plait.services.orders import refunds, service_cards
from plait.services.reports.unused_visits import build_usable_card_filter
from plait.services.wallet import pin_reset_limits, topups, wallets, withdrawals
from plait.services.wallet.pin_verification import verify_pin

_RecordIdsByReason = dict[DeletionBlockerReason, str | None]


@read_only
def preview_deletion(work: UnitOfWork, *, user_id: str) -> DeletionPreviewResponse:
    wallet = work.get_row(Wallet, user_id)
    cards = service_cards.list_card_responses(work, user_id)
    coupons = user_coupons.list_coupon_responses(work, user_id)
    return DeletionPreviewResponse(
        blockers=_list_blockers(work, wallet, _find_owned_salon_id(work, user_id)),
        balance_cents=wallet.balance_cents,
        service_cards=[card for card in cards if card.status is ServiceCardStatus.ACTIVE],
        coupons=[coupon for coupon in coupons if coupon.status is UserCouponStatus.UNUSED],
    )


def delete_account(context: AppContext, *, user_id: str, pin: str | None) -> None:
    """Takes no idempotency key: a deletion ends every sign-in, so a repeat is unauthenticated."""
    if pin is not None:
        verify_pin(context, user_id=user_id, pin=pin)
    _commit_deletion(context, user_id, is_refund_authorized=pin is not None)


@transactional
def _commit_deletion(work: UnitOfWork, user_id: str, *, is_refund_authorized: bool) -> None:
    # This lock waits for uncommitted tickets and orders, whose foreign keys share-lock the user.
    user = work.lock_row(User, user_id)
    wallet = wallets.lock_open_wallet(work, user_id)
    salon_id = _find_owned_salon_id(work, user_id)
    if salon_id:
        work.lock_row(SalonAccount, salon_id)
    if blockers := _list_blockers(work, wallet, salon_id):
        raise DeletionBlockedError(reason=blockers[0].reason)
    if wallet.balance_cents and not is_refund_authorized:
        raise BalanceRemainingError

    confirmation = _build_confirmation(work, wallet)
    work.run_after_commit(lambda: work.context.mailer.send_email(confirmation))
    _close_wallet(work, wallet)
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


def _list_blockers(work: UnitOfWork, wallet: Wallet, salon_id: str | None) -> list[DeletionBlocker]:
    record_ids = _find_customer_blockers(work, wallet)
    if salon_id:
        record_ids |= _find_owner_blockers(work, salon_id)
    return [
        DeletionBlocker(reason=reason, record_id=record_id)
        for reason, record_id in record_ids.items()
        if record_id
    ]


def _find_customer_blockers(work: UnitOfWork, wallet: Wallet) -> _RecordIdsByReason:
    user_id = wallet.user_id
    tickets = select(QueueTicket.id).where(
        QueueTicket.user_id == user_id, QueueTicket.is_active_at(work.now)
    )
    orders = select(Order.id).where(Order.user_id == user_id, Order.status == OrderStatus.OPEN)
    record_ids = {
        DeletionBlockerReason.ACTIVE_TICKET: work.session.scalar(tickets.limit(1)),
        DeletionBlockerReason.OPEN_BILL: work.session.scalar(orders.limit(1)),
    }
    if wallet.balance_cents and wallet.pin_hash is None:
        record_ids[DeletionBlockerReason.PIN_NOT_SET] = user_id
    if wallet.balance_cents and pin_reset_limits.get_limit_end(wallet, work.now):
        record_ids[DeletionBlockerReason.RECENT_PIN_RESET] = user_id
    return record_ids


def _find_owner_blockers(work: UnitOfWork, salon_id: str) -> _RecordIdsByReason:
    # An imported card has no sale that the owner could refund.
    cards = (
        select(ServiceCard.id)
        .join_from(Order, Order.service_card)
        .where(Order.kind == OrderKind.CARD_SALE, build_usable_card_filter(work, salon_id))
    )
    branches = select(Branch.id).where(Branch.salon_id == salon_id, Branch.active)
    is_settled = work.get_row(SalonAccount, salon_id).owed_cents == 0
    return {
        DeletionBlockerReason.UNUSED_SALON_CARDS: work.session.scalar(cards.limit(1)),
        DeletionBlockerReason.ACTIVE_BRANCHES: work.session.scalar(branches.limit(1)),
        DeletionBlockerReason.UNSETTLED_SALON: None if is_settled else salon_id,
    }


def _build_confirmation(work: UnitOfWork, wallet: Wallet) -> Email:
    body = "Your Plait account and its personal details have been deleted.\n"
    if wallet.balance_cents:
        amount = convert_to_units(wallet.balance_cents)
        currency_code = work.context.settings.currency_code
        body += (
            f"\nYour refund of {amount:,} {currency_code} is pending. "
            "We will contact you at this address to pay it, and then erase the address too.\n"
        )
    recipient = users.get_account_email(work, wallet.user_id)
    return Email(recipient, "Your Plait account has been deleted", body)
