"""Each way to pay an order, with its total or the refusal that the payment would get."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date, timedelta
from math import ceil

from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from plait.enums import OrderKind, OrderStatus, PaymentSource
from plait.errors.base import RefusalError
from plait.models.coupons import Coupon, UserCoupon
from plait.models.orders import Order, ServiceCard
from plait.models.settlement import SalonAccount
from plait.models.wallets import Wallet
from plait.rules.service_cards import ServiceCardStatus
from plait.rules.topups import MAX_TOPUP_CENTS, MIN_TOPUP_CENTS, TOPUP_STEP_CENTS
from plait.schemas.payments import (
    CustomerPaymentSource,
    PaymentOption,
    PaymentOptionCard,
    PaymentOptionCoupon,
    PaymentOptionsResponse,
    PaymentRefusal,
)
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.ledger import ledger
from plait.services.orders import payment_sources, service_cards
from plait.services.orders.lifecycle import get_current_date, require_order_customer
from plait.services.wallet.pin_reset_limits import check_payment_limit

# A coupon that expired within this period is still listed, with its reason.
EXPIRED_COUPON_VISIBILITY = timedelta(days=7)


@read_only
def list_payment_options(
    work: UnitOfWork, *, user_id: str, order_id: str
) -> PaymentOptionsResponse:
    order = work.get_row(Order, order_id)
    require_order_customer(order, user_id)
    wallet = work.get_row(Wallet, user_id)
    options = build_options(work, order) if order.status is OrderStatus.OPEN else []
    for option in options:
        if option.refusal is None:
            with _capture_refusal(option):
                _check_wallet(work, order, wallet, option)
    return PaymentOptionsResponse(
        balance_cents=wallet.balance_cents,
        default_option_id=min(options, key=_rank_default_option).id if options else None,
        options=options,
    )


def _check_wallet(work: UnitOfWork, order: Order, wallet: Wallet, option: PaymentOption) -> None:
    """Raise the refusal that `wallet` causes for `option`, and set the option's shortfall."""
    ledger.check_not_frozen(work, wallet)
    if option.card:
        check_payment_limit(work, wallet, option.deduction_cents)
        return
    option.shortfall_cents = max(0, option.total_cents - wallet.balance_cents)
    if option.shortfall_cents:
        option.topup_cents = _find_topup_amount(work, order, wallet, option.shortfall_cents)
    check_payment_limit(work, wallet, option.total_cents)
    ledger.check_payment(wallet, order.salon, option.total_cents)


def _find_topup_amount(
    work: UnitOfWork, order: Order, wallet: Wallet, shortfall_cents: int
) -> int | None:
    """Return the next top-up towards `shortfall_cents`, or None if the salon cannot take it."""
    rounded_cents = ceil(shortfall_cents / TOPUP_STEP_CENTS) * TOPUP_STEP_CENTS
    required_cents = max(MIN_TOPUP_CENTS, rounded_cents)
    if required_cents > ledger.get_remaining_capacity(work, wallet):
        return None
    if work.context.payment_gateway.requires_counter:
        account = work.get_row(SalonAccount, order.salon_id)
        try:
            ledger.check_counter_topup(work, wallet, account, required_cents)
        except RefusalError:
            return None
    return min(required_cents, MAX_TOPUP_CENTS)


def _rank_default_option(option: PaymentOption) -> tuple[bool, ...]:
    """Sort usable options first, then the one that staff preselected, then service cards."""
    is_usable = option.refusal is None or option.shortfall_cents > 0
    return (not is_usable, not option.is_preselected, option.card is None)


def build_options(work: UnitOfWork, order: Order) -> list[PaymentOption]:
    """Return the coupons (best first), the balance and the cards, with refused options last.

    The wallet is not read, so staff may see the result.
    """
    balance_option = _create_option(order, PaymentSource.BALANCE, PaymentSource.BALANCE)
    if order.kind is OrderKind.CARD_SALE:
        return [balance_option]

    local_date = get_current_date(work, order)
    coupon_options = [
        _build_coupon_option(order, user_coupon, local_date)
        for user_coupon in _list_relevant_coupons(work, order, local_date)
    ]
    coupon_options.sort(key=lambda option: option.total_cents)
    card_options = [
        _build_card_option(order, card, local_date)
        for card in _list_relevant_cards(work, order, local_date)
    ]
    options = [*coupon_options, balance_option, *card_options]
    return sorted(options, key=lambda option: option.refusal is not None)


def _list_relevant_coupons(work: UnitOfWork, order: Order, local_date: date) -> list[UserCoupon]:
    statement = (
        select(UserCoupon)
        .join(UserCoupon.coupon)
        .options(contains_eager(UserCoupon.coupon))
        .where(
            UserCoupon.user_id == order.user_id,
            UserCoupon.used_order_id.is_(None),
            Coupon.salon_id == order.salon_id,
            Coupon.valid_to >= local_date - EXPIRED_COUPON_VISIBILITY,
        )
        .order_by(Coupon.valid_to, Coupon.id)
    )
    return list(work.session.scalars(statement))


def _list_relevant_cards(work: UnitOfWork, order: Order, local_date: date) -> list[ServiceCard]:
    """Return the active cards, and the newest card of each billed service in any status."""
    cards = service_cards.list_cards(work, order.user_id, order.salon_id)
    service_ids = {line.service_id for line in order.lines}
    newest_cards = {card.service_id: card for card in cards if card.service_id in service_ids}
    return [
        card
        for card in cards
        if card in newest_cards.values() or card.get_status(local_date) is ServiceCardStatus.ACTIVE
    ]


def _build_coupon_option(order: Order, user_coupon: UserCoupon, local_date: date) -> PaymentOption:
    option = _create_option(order, user_coupon.id, PaymentSource.COUPON_BALANCE)
    option.coupon = PaymentOptionCoupon.model_validate(user_coupon.coupon)
    option.is_preselected = user_coupon.coupon_id == order.preselected_coupon_id
    with _capture_refusal(option):
        option.deduction_cents = payment_sources.get_coupon_discount(order, user_coupon, local_date)
    option.total_cents -= option.deduction_cents
    option.savings_cents += option.deduction_cents
    return option


def _build_card_option(order: Order, card: ServiceCard, local_date: date) -> PaymentOption:
    option = _create_option(order, card.id, PaymentSource.SERVICE_CARD)
    option.card = PaymentOptionCard(service_name=card.service.name, uses_left=card.uses_left)
    option.is_preselected = card.id == order.preselected_card_id
    with _capture_refusal(option):
        covered_line = payment_sources.get_covered_line(order, card, local_date)
        option.deduction_cents = covered_line.member_price_cents
    option.total_cents -= option.deduction_cents
    return option


def _create_option(order: Order, option_id: str, paid_by: CustomerPaymentSource) -> PaymentOption:
    return PaymentOption(
        id=option_id,
        paid_by=paid_by,
        deduction_cents=0,
        total_cents=order.member_total_cents,
        savings_cents=order.standard_total_cents - order.member_total_cents,
    )


@contextmanager
def _capture_refusal(option: PaymentOption) -> Iterator[None]:
    """Store a `RefusalError` that the block raises as the refusal of `option`."""
    try:
        yield
    except RefusalError as error:
        option.refusal = PaymentRefusal(code=error.code, message=str(error))
