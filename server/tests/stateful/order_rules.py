"""Rules that create, pay and refund orders."""

from datetime import datetime

from hypothesis import strategies as st
from hypothesis.stateful import precondition, rule

from plait.services.orders.lifecycle import MAX_DAILY_ORDERS
from tests.stateful.ledger_model import (
    CARD_PRICE_CENTS,
    CARD_USES,
    COUNTER_METHODS,
    PRICE_CENTS,
    WALLET_METHODS,
    Line,
    Order,
)
from tests.stateful.machine import BaseMachine, indexes, select_item
from tests.support.factory import PIN
from tests.support.orders import build_order_request, complete_visit

COUPON_EXPIRY = datetime.fromisoformat("2027-02-01T00:00+01:00")

methods = st.sampled_from(WALLET_METHODS + COUNTER_METHODS)
tips = st.sampled_from([0, 500, 333])
# Each line is a kind, a standard price and the index of its stylist.
service_lines = st.tuples(
    st.just("service"), st.sampled_from([PRICE_CENTS, 9002, 3333, 0]), indexes
)
product_lines = st.tuples(st.just("product"), st.sampled_from([2400, 999]), indexes)


class OrderRules(BaseMachine):
    def __init__(self, *args):
        super().__init__(*args)
        self.orders = []
        self.coupon_ids = {}
        self.order_days = []

    @rule(
        index=indexes,
        lines=st.lists(service_lines | product_lines, min_size=1, max_size=4),
        method=methods,
        tip_cents=tips,
    )
    def sell_lines(self, index, lines, method, tip_cents):
        self._bill_order(self._build_order(index, method, lines), tip_cents)

    @rule(
        index=indexes, lines=st.tuples(service_lines, service_lines), method=methods, tip_cents=tips
    )
    def sell_shared_visit(self, index, lines, method, tip_cents):
        order = self._build_order(index, method, lines)
        salon = self.salons[order.salon_id]
        ticket_ids = [complete_visit(self.api, salon, user) for user in self.customers.values()]
        self.model.get_visitor_ids(salon.id).extend(self.customers)
        self.outcome_counts["shared_order"] += 1
        self._bill_order(order, tip_cents, ticket_ids)

    @rule(index=indexes, method=st.sampled_from(["balance", *COUNTER_METHODS]))
    def sell_card(self, index, method):
        order = self._build_order(index, method, [("card", CARD_PRICE_CENTS, 0)])
        salon = self.salons[order.salon_id]
        request = {
            "branchId": salon.branch.id,
            "userId": order.user_id,
            "serviceId": salon.service.id,
            "usesTotal": CARD_USES,
            "priceCents": CARD_PRICE_CENTS,
        }
        order.price_lines()
        payment = (
            {"paidBy": method} if method == "balance" else {"paidBy": "counter", "method": method}
        )
        response = self.send_request(salon.owner, "/service-cards", request | payment)
        order.id = response["id"]
        if method == "balance":
            response = self._pay_order(order, tip_cents=0)
        else:
            assert self.model.pay_order(order)
            self._record_payment(order, response)
        if response:
            order.card_id = response["serviceCardId"]
            self.model.open_card_uses[order.card_id] = CARD_USES

    @precondition(lambda self: any(self.model.open_card_uses.values()))
    @rule(index=indexes)
    def redeem_card(self, index):
        sale = select_item([order for order in reversed(self.orders) if order.is_card_sale], index)
        line = Line("service", sale.lines[0].staff_id, PRICE_CENTS)
        self._count_order(sale.salon_id, sale.user_id)
        self._bill_order(Order(sale.salon_id, sale.user_id, "service_card", [line], sale.card_id))

    @precondition(lambda self: any(order.refundable_lines for order in self.orders))
    @rule(index=indexes, line_index=indexes)
    def refund_line(self, index, line_index):
        order = self._select_refundable_order(index)
        lines = order.pending_lines or [select_item(order.lines, line_index)]
        self._refund_lines(order, lines, [line.id for line in lines])

    @precondition(lambda self: any(order.refundable_lines for order in self.orders))
    @rule(index=indexes)
    def refund_remaining_lines(self, index):
        order = self._select_refundable_order(index)
        self._refund_lines(order, order.pending_lines or order.refundable_lines, line_ids=None)

    def _select_refundable_order(self, index):
        return select_item(
            [order for order in reversed(self.orders) if order.refundable_lines], index
        )

    def _refund_lines(self, order, lines, line_ids):
        self.send_request(
            self.salons[order.salon_id].owner,
            f"/orders/{order.id}/refund",
            {"reason": "Returned", "lineIds": line_ids},
            is_allowed=self.model.refund_lines(order, lines),
        )

    def _build_order(self, index, method, line_values):
        salon, customer = select_item(self.memberships, index)
        self._count_order(salon.id, customer.id)
        lines = [
            Line(kind, select_item(self.staff_ids[salon.id], staff_index), price_cents)
            for kind, price_cents, staff_index in line_values
        ]
        coupon_id = self._get_coupon_id(salon, customer) if method == "coupon_balance" else None
        return Order(salon.id, customer.id, method, lines, coupon_id=coupon_id)

    def _count_order(self, salon_id, user_id):
        """Move to a later day once the customer has had the most orders that a day allows."""
        while self.order_days.count((salon_id, user_id, self.model.day)) == MAX_DAILY_ORDERS:
            self.advance_clock(minutes=1000)
        self.order_days.append((salon_id, user_id, self.model.day))

    def _get_coupon_id(self, salon, customer):
        """Return the latest coupon if it is unused, as after a refund, and otherwise a new one."""
        key = (salon.id, customer.id)
        if key not in self.coupon_ids or self.coupon_ids[key] in self.model.used_coupons:
            self.coupon_ids[key] = self.factory.create_user_coupon(salon, customer).id
        return self.coupon_ids[key]

    def _bill_order(self, order, tip_cents=0, ticket_ids=()):
        salon = self.salons[order.salon_id]
        lines = [build_line_request(salon, line) for line in order.lines]
        for line, ticket_id in zip(lines, ticket_ids, strict=False):
            line["ticketId"] = ticket_id
        customer = self.customers[order.user_id]
        request = build_order_request(salon, customer, lines=lines, ticketIds=ticket_ids)
        order.id = self.send_request(salon.owner, "/orders", request)["id"]

        order.price_lines()
        if tip_cents := min(tip_cents, order.paid_cents):
            order.lines.append(Line("tip", order.lines[0].staff_id, tip_cents, tip_cents))
        self._pay_order(order, tip_cents)

    def _pay_order(self, order, tip_cents):
        """Return the paid order, or cancel it and return None when the model refuses it."""
        owner, path = self.salons[order.salon_id].owner, f"/orders/{order.id}"
        is_allowed = self.model.pay_order(order, is_coupon_valid=self.factory.now < COUPON_EXPIRY)
        payment = {"tipCents": tip_cents, "expectedAmountCents": order.paid_cents}
        if order.method in COUNTER_METHODS:
            payment["method"] = order.method
            response = self.send_request(owner, f"{path}/counter-payment", payment)
        else:
            payment |= {"paidBy": order.method, "pin": PIN}
            payment |= {"serviceCardId": order.card_id, "userCouponId": order.coupon_id}
            customer = self.customers[order.user_id]
            response = self.send_request(customer, f"{path}/pay", payment, is_allowed=is_allowed)
        if not is_allowed:
            self.api.post(owner, f"{path}/cancel").raise_for_status()
            return None
        self._record_payment(order, response)
        return response

    def _record_payment(self, order, response):
        for line, stored_line in zip(order.lines, response["lines"], strict=True):
            assert stored_line["paidCents"] == line.paid_cents
            line.id = stored_line["id"]
            self.outcome_counts[
                "edited_line" if stored_line["priceReason"] else f"{line.kind}_line"
            ] += 1
        self.orders.append(order)


def build_line_request(salon, line):
    request = {"staffId": line.staff_id}
    if line.kind == "product":
        return request | {"productName": "Shampoo", "priceCents": line.price_cents}
    if line.price_cents != PRICE_CENTS:
        request |= {"priceCents": line.price_cents, "priceReason": "Agreed"}
    return request | {"serviceId": salon.service.id}
