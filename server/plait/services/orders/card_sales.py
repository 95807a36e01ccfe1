"""Selling a service card. The card is created when its order is paid."""

from plait.enums import OrderKind, PaymentSource
from plait.errors.ledger import SalonSuspendedError
from plait.errors.orders import CardExpiryInPastError, GuestHasNoWalletError
from plait.models.orders import Order
from plait.models.salons import Branch, Service
from plait.models.staff import Staff
from plait.rules.pricing import calculate_default_card_price
from plait.schemas.checkout import OrderLineRequest, QuoteOrderRequest
from plait.schemas.payments import CounterPayment
from plait.schemas.service_cards import CardPriceResponse, IssueCardRequest
from plait.services.common import access
from plait.services.common.amounts import check_expected_amount
from plait.services.common.idempotency import idempotent
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.orders import lifecycle, payments
from plait.services.orders.drafts import build_draft_order
from plait.services.orders.queries import reload_order


@read_only
def get_default_card_price(
    work: UnitOfWork, *, actor_id: str, service_id: str, uses_total: int
) -> CardPriceResponse:
    service = work.get_row(Service, service_id)
    access.require_salon_staff(work, actor_id, service.salon_id)
    price_cents = calculate_default_card_price(service.member_price_cents, uses_total)
    return CardPriceResponse(price_cents=price_cents)


@idempotent(reload_order)
def issue_card(work: UnitOfWork, *, actor_id: str, request: IssueCardRequest) -> str:
    staff = access.require_branch_staff(work, actor_id, request.branch_id)
    access.require_cashier(staff, request.user_id)
    order = _build_card_sale(work, staff, request)

    check_expected_amount(request.expected_amount_cents, order.standard_total_cents)
    lifecycle.require_price_permission(order, actor_id)

    lifecycle.open_order(work, order)
    if request.paid_by is PaymentSource.COUNTER:
        payments.pay_at_counter(work, order, staff, CounterPayment(method=request.method))
    elif order.user.is_guest:
        raise GuestHasNoWalletError
    elif not order.salon.participating:
        raise SalonSuspendedError
    else:
        lifecycle.send_order_notification(work, order)
    return order.id


def _build_card_sale(work: UnitOfWork, staff: Staff, request: IssueCardRequest) -> Order:
    draft_request = QuoteOrderRequest(
        branch_id=request.branch_id,
        user_id=request.user_id,
        staff_id=staff.id,
        lines=[OrderLineRequest(service_id=request.service_id)],
    )
    branch = work.lock_row(Branch, request.branch_id)
    order = build_draft_order(work, branch, draft_request, OrderKind.CARD_SALE, tickets=[])
    if request.expires_at and request.expires_at < lifecycle.get_current_date(work, order):
        raise CardExpiryInPastError
    order.card_uses = request.uses_total
    order.card_expires_at = request.expires_at

    [line] = order.lines
    # The card is valid with every stylist, so the seller's own prices do not apply.
    member_price_cents = work.get_row(Service, request.service_id).member_price_cents
    line.listed_price_cents = calculate_default_card_price(member_price_cents, request.uses_total)
    price_cents = line.listed_price_cents if request.price_cents is None else request.price_cents
    # A card costs the same at the counter as from the balance.
    line.price_cents = line.member_price_cents = price_cents
    order.update_totals()
    return order
