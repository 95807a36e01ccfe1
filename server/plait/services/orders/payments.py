"""Paying an open order: by the customer with their PIN, or recorded by staff."""

from plait.context import AppContext
from plait.enums import OrderKind, OrderLineKind, PaymentSource
from plait.errors.orders import CustomerConfirmationRequiredError, TipStylistError, TipTooLargeError
from plait.models.coupons import Coupon, UserCoupon
from plait.models.orders import Order, OrderLine, ServiceCard
from plait.models.staff import Staff
from plait.models.wallets import Wallet
from plait.rules.pricing import allocate_cents
from plait.schemas.orders import OrderResponse
from plait.schemas.payments import (
    CounterPayment,
    CounterPaymentRequest,
    PayOrderRequest,
    TipRequest,
)
from plait.services.common.amounts import check_expected_amount
from plait.services.common.idempotency import IdempotencyKey, idempotent, is_key_committed
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.ledger import ledger
from plait.services.orders import lifecycle, payment_sources, permissions, receipts, service_cards
from plait.services.orders.queries import reload_order
from plait.services.wallet.pin_reset_limits import check_payment_limit
from plait.services.wallet.pin_verification import verify_pin


def pay_order(
    context: AppContext,
    key: IdempotencyKey,
    *,
    user_id: str,
    order_id: str,
    request: PayOrderRequest,
) -> OrderResponse:
    # A replay moves no money, and must succeed even if the PIN has since been locked or changed.
    if not is_key_committed(context, key):
        _check_order_access(context, user_id=user_id, order_id=order_id)
        verify_pin(context, user_id=user_id, pin=request.pin)
    return _commit_payment(context, key, user_id=user_id, order_id=order_id, request=request)


@idempotent(reload_order)
def record_counter_payment(
    work: UnitOfWork, *, actor_id: str, order_id: str, request: CounterPaymentRequest
) -> str:
    order, staff = lifecycle.lock_open_order_as_staff(work, actor_id, order_id)
    pay_at_counter(work, order, staff, request)
    check_expected_amount(request.expected_amount_cents, order.paid_cents)
    return order.id


@idempotent(reload_order)
def redeem_guest_card(
    work: UnitOfWork, *, actor_id: str, order_id: str, service_card_id: str
) -> str:
    order, staff = lifecycle.lock_open_order_as_staff(work, actor_id, order_id)
    if not order.user.is_guest:
        raise CustomerConfirmationRequiredError
    order.cashier_staff_id = staff.id
    _pay_with_card(work, order, service_card_id, wallet=None)
    return order.id


def pay_at_counter(work: UnitOfWork, order: Order, staff: Staff, payment: CounterPayment) -> None:
    permissions.require_counter_permission(staff, order.kind, order.user_id)
    order.cashier_staff_id = staff.id
    order.counter_method = payment.method
    for line in order.lines:
        line.paid_cents = line.price_cents
    _add_tip(order, payment)
    receipts.mark_order_paid(work, order, PaymentSource.COUNTER)


@read_only
def _check_order_access(work: UnitOfWork, *, user_id: str, order_id: str) -> None:
    lifecycle.require_order_customer(work.get_row(Order, order_id), user_id)


@idempotent(reload_order)
def _commit_payment(
    work: UnitOfWork, *, user_id: str, order_id: str, request: PayOrderRequest
) -> str:
    order = lifecycle.lock_open_order_as_customer(work, user_id, order_id)
    wallet = work.lock_row(Wallet, user_id)
    ledger.check_not_frozen(work, wallet)
    if request.service_card_id:
        _pay_with_card(work, order, request.service_card_id, wallet)
    else:
        _pay_from_balance(work, order, wallet, request)
    check_expected_amount(request.expected_amount_cents, order.paid_cents)
    return order.id


def _pay_from_balance(
    work: UnitOfWork, order: Order, wallet: Wallet, request: PayOrderRequest
) -> None:
    for line in order.lines:
        line.paid_cents = line.member_price_cents
    if request.user_coupon_id:
        _redeem_coupon(work, order, request.user_coupon_id)
    _add_tip(order, request)
    amount_cents = sum(line.paid_cents for line in order.lines)
    check_payment_limit(work, wallet, amount_cents)
    ledger.record_payment(work, order, amount_cents)
    receipts.mark_order_paid(work, order, request.paid_by)


def _add_tip(order: Order, tip: TipRequest) -> None:
    """Append the tip's line, if any. The other lines must have their `paid_cents`."""
    if not tip.tip_cents:
        return
    staff_id = tip.tip_staff_id or order.lines[0].staff_id
    max_tip_cents = sum(line.paid_cents for line in order.lines)
    if order.kind is OrderKind.CARD_SALE or all(line.staff_id != staff_id for line in order.lines):
        raise TipStylistError
    if tip.tip_cents > max_tip_cents:
        raise TipTooLargeError(max_tip_cents=max_tip_cents)
    order.lines.append(
        OrderLine(
            kind=OrderLineKind.TIP,
            name="Tip",
            staff_id=staff_id,
            listed_price_cents=tip.tip_cents,
            price_cents=tip.tip_cents,
            member_price_cents=tip.tip_cents,
            paid_cents=tip.tip_cents,
        )
    )


def _redeem_coupon(work: UnitOfWork, order: Order, user_coupon_id: str) -> None:
    coupon_id = payment_sources.get_customer_coupon(work, order, user_coupon_id).coupon_id
    coupon = work.lock_row(Coupon, coupon_id)
    user_coupon = work.lock_row(UserCoupon, user_coupon_id)
    local_date = lifecycle.get_current_date(work, order)

    order.discount_cents = payment_sources.get_coupon_discount(order, user_coupon, local_date)
    order.coupon_id = coupon.id
    user_coupon.used_order_id = order.id
    coupon.used_count += 1

    prices = [line.member_price_cents for line in order.service_lines]
    discounts = allocate_cents(order.discount_cents, prices)
    for line, discount_cents in zip(order.service_lines, discounts, strict=True):
        line.paid_cents -= discount_cents


def _pay_with_card(
    work: UnitOfWork, order: Order, service_card_id: str, wallet: Wallet | None
) -> None:
    card = work.lock_row(ServiceCard, service_card_id)
    payment_sources.require_customer_card(order, card)
    local_date = lifecycle.get_current_date(work, order)
    covered_line = payment_sources.get_covered_line(order, card, local_date)
    if wallet:
        check_payment_limit(work, wallet, covered_line.member_price_cents)

    covered_line.prepaid_value_cents = service_cards.calculate_use_value(work, card, covered_line)
    card.uses_left -= 1
    order.service_card_id = card.id
    if len(order.lines) > 1:
        _split_order(work, order, covered_line)
    receipts.mark_order_paid(work, order, PaymentSource.SERVICE_CARD)


def _split_order(work: UnitOfWork, order: Order, covered_line: OrderLine) -> None:
    """Move every line of `order` except `covered_line` to a new open order, with its ticket."""
    lines = [line for line in order.lines if line is not covered_line]
    ticket_ids = {line.ticket_id for line in lines}
    tickets = [ticket for ticket in order.tickets if ticket.id in ticket_ids]
    remainder_order = Order(
        salon_id=order.salon_id,
        branch_id=order.branch_id,
        user_id=order.user_id,
        staff_id=order.staff_id,
        ticket_id=order.ticket_id,
        parent_order_id=order.id,
        preselected_coupon_id=order.preselected_coupon_id,
        lines=lines,
        tickets=tickets,
    )
    remainder_order.update_totals()
    order.tickets = [ticket for ticket in order.tickets if ticket not in tickets]
    order.lines = [covered_line]
    order.update_totals()
    lifecycle.insert_order(work, remainder_order)
