"""A reference model of the money rules. Each operation returns whether it is allowed."""

from collections import Counter, defaultdict
from dataclasses import dataclass, field
from fractions import Fraction
from math import floor

CREDIT_LIMIT_CENTS = 30_000
PRICE_CENTS = 8000
MEMBER_PRICE_CENTS = 6000
COUPON_CENTS = 1000
CARD_USES = 2
CARD_PRICE_CENTS = 10_001
WALLET_METHODS = ("balance", "coupon_balance")
COUNTER_METHODS = ("cash", "bank_card")


@dataclass
class Line:
    kind: str
    staff_id: str
    price_cents: int
    paid_cents: int = 0
    id: str | None = None
    is_refunded: bool = False

    @property
    def member_price_cents(self):
        ratio = Fraction(MEMBER_PRICE_CENTS, PRICE_CENTS) if self.kind == "service" else 1
        return floor(self.price_cents * ratio + Fraction(1, 2))


@dataclass
class Order:
    salon_id: str
    user_id: str
    method: str
    lines: list[Line]
    card_id: str | None = None
    coupon_id: str | None = None
    id: str | None = None
    # The lines of a refund that the credit limit refused.
    pending_lines: list[Line] = field(default_factory=list)

    @property
    def is_card_sale(self):
        return self.lines[0].kind == "card"

    @property
    def service_lines(self):
        return [line for line in self.lines if line.kind == "service"]

    @property
    def refundable_lines(self):
        return [line for line in self.lines if not line.is_refunded]

    @property
    def paid_cents(self):
        return sum(line.paid_cents for line in self.lines)

    def price_lines(self):
        for line in self.lines:
            if self.method in COUNTER_METHODS:
                line.paid_cents = line.price_cents
            elif self.method in WALLET_METHODS:
                line.paid_cents = line.member_price_cents
        if self.method == "coupon_balance":
            deduct_coupon(self.service_lines)


def deduct_coupon(lines):
    subtotal_cents = sum(line.paid_cents for line in lines)
    discount_cents = min(COUPON_CENTS, subtotal_cents)
    quotas = [Fraction(discount_cents * line.paid_cents, subtotal_cents or 1) for line in lines]
    remainder_cents = discount_cents - sum(map(floor, quotas))
    by_remainder = sorted(zip(lines, quotas, strict=True), key=lambda pair: -(pair[1] % 1))
    for rank, (line, quota) in enumerate(by_remainder):
        line.paid_cents -= floor(quota) + (rank < remainder_cents)


class LedgerModel:
    def __init__(self, day):
        self.day = day
        self.balances = Counter()
        self.owed = Counter()
        self.pending_withdrawal_cents = 0
        self.operator_cash_cents = 0
        self.used_coupons = set()
        self.open_card_uses = {}
        self._totals = defaultdict(Counter)
        self._visitor_ids = defaultdict(list)

    def get_totals(self, salon_id, day=None):
        """Return a day's cents by line kind, by payment method and by (line kind, staff id)."""
        return self._totals[salon_id, day or self.day]

    def get_revenue(self, salon_id, day=None):
        totals = self.get_totals(salon_id, day)
        return totals["service"] + totals["product"] + totals["card"]

    def get_visitor_ids(self, salon_id):
        """Return the user id of each visit of the current day."""
        return self._visitor_ids[salon_id, self.day]

    def confirm_topup(self, user_id, salon_id, amount_cents, method):
        if not self._move_to_salon(user_id, salon_id, -amount_cents):
            return False
        self.get_totals(salon_id).update({"topup": amount_cents, method: amount_cents})
        return True

    def record_transfer(self, salon_id, amount_cents):
        """`amount_cents` is positive from the operator to the salon."""
        self.owed[salon_id] -= amount_cents
        self.operator_cash_cents -= amount_cents

    def pay_order(self, order, *, is_coupon_valid=True):
        is_coupon_usable = is_coupon_valid and order.coupon_id not in self.used_coupons
        if order.coupon_id and not (is_coupon_usable and order.service_lines):
            return False
        if order.method == "service_card" and not self.open_card_uses.get(order.card_id):
            return False
        if not self._post_amounts(order, [(line, line.paid_cents) for line in order.lines]):
            return False

        if order.method == "coupon_balance":
            self.used_coupons.add(order.coupon_id)
        elif order.method == "service_card":
            self.open_card_uses[order.card_id] -= 1
        visitor_ids = self.get_visitor_ids(order.salon_id)
        if order.service_lines and order.user_id not in visitor_ids:
            visitor_ids.append(order.user_id)
        return True

    def refund_lines(self, order, lines):
        is_card_closed = order.card_id and order.card_id not in self.open_card_uses
        if is_card_closed or any(line.is_refunded for line in lines):
            return False
        ratio = Fraction(self.open_card_uses[order.card_id], CARD_USES) if order.is_card_sale else 1
        if not self._post_amounts(
            order, [(line, -floor(line.paid_cents * ratio)) for line in lines]
        ):
            order.pending_lines = lines
            return False

        order.pending_lines = []
        for line in lines:
            line.is_refunded = True
        if order.is_card_sale:
            del self.open_card_uses[order.card_id]
        elif order.method == "service_card":
            self.open_card_uses[order.card_id] += 1
        elif order.method == "coupon_balance" and not order.refundable_lines:
            self.used_coupons.remove(order.coupon_id)
        return True

    def _post_amounts(self, order, line_amounts):
        total_cents = sum(cents for _, cents in line_amounts)
        wallet_cents = total_cents if order.method in WALLET_METHODS else 0
        if not self._move_to_salon(order.user_id, order.salon_id, wallet_cents):
            return False
        for line, cents in line_amounts:
            keys = (line.kind, order.method, (line.kind, line.staff_id))
            self.get_totals(order.salon_id).update(dict.fromkeys(keys, cents))
        return True

    def _move_to_salon(self, user_id, salon_id, amount_cents):
        """Apply a payment or, when `amount_cents` is negative, a counter topup or refund."""
        exceeds_credit_limit = (
            amount_cents < 0 and self.owed[salon_id] + amount_cents < -CREDIT_LIMIT_CENTS
        )
        if exceeds_credit_limit or amount_cents > self.balances[user_id]:
            return False
        self.balances[user_id] -= amount_cents
        self.owed[salon_id] += amount_cents
        return True
