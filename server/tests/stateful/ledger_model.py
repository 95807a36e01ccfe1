"""A reference model of the money rules. Each operation returns whether it is allowed."""

from collections import Counter
from dataclasses import dataclass

CREDIT_LIMIT_CENTS = 10000
MEMBER_PRICE_CENTS = 6000
COUPON_CENTS = 1000
CARD_USES = 2
CARD_PRICE_CENTS = 10001


@dataclass
class Purchase:
    """An order for one cut or, with `is_card_sale`, a card of CARD_USES cuts."""

    salon_id: str
    user_id: str
    source: str
    is_card_sale: bool = False
    card_id: str | None = None
    order_id: str | None = None
    is_refunded: bool = False

    @property
    def wallet_cents(self):
        price_cents = CARD_PRICE_CENTS if self.is_card_sale else MEMBER_PRICE_CENTS
        return {"balance": price_cents, "coupon_balance": price_cents - COUPON_CENTS}.get(
            self.source, 0
        )


class LedgerModel:
    def __init__(self):
        self.balances = Counter()
        self.owed = Counter()
        self.pending_withdrawal_cents = 0
        self.operator_cash_cents = 0
        self.used_coupons = set()
        self.open_card_uses = {}

    def move_to_salon(self, user_id, salon_id, amount_cents):
        """Apply a payment or, when `amount_cents` is negative, a counter top-up or refund."""
        exceeds_credit_limit = (
            amount_cents < 0 and self.owed[salon_id] + amount_cents < -CREDIT_LIMIT_CENTS
        )
        if exceeds_credit_limit or amount_cents > self.balances[user_id]:
            return False
        self.balances[user_id] -= amount_cents
        self.owed[salon_id] += amount_cents
        return True

    def pay_purchase(self, purchase, *, is_coupon_valid=True):
        coupon = (purchase.salon_id, purchase.user_id)
        if purchase.source == "service_card":
            if not self.open_card_uses.get(purchase.card_id):
                return False
            self.open_card_uses[purchase.card_id] -= 1
        if purchase.source == "coupon_balance" and (
            coupon in self.used_coupons or not is_coupon_valid
        ):
            return False
        if not self.move_to_salon(purchase.user_id, purchase.salon_id, purchase.wallet_cents):
            return False
        if purchase.source == "coupon_balance":
            self.used_coupons.add(coupon)
        return True

    def refund_purchase(self, purchase):
        if purchase.is_refunded or (
            purchase.card_id and purchase.card_id not in self.open_card_uses
        ):
            return False
        refund_cents = purchase.wallet_cents
        if purchase.is_card_sale:
            refund_cents = refund_cents * self.open_card_uses[purchase.card_id] // CARD_USES
        if not self.move_to_salon(purchase.user_id, purchase.salon_id, -refund_cents):
            return False

        purchase.is_refunded = True
        if purchase.is_card_sale:
            del self.open_card_uses[purchase.card_id]
        elif purchase.source == "service_card":
            self.open_card_uses[purchase.card_id] += 1
        elif purchase.source == "coupon_balance":
            self.used_coupons.remove((purchase.salon_id, purchase.user_id))
        return True
