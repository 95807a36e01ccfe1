"""Runs random money operations through the API and compares them with a reference model.

Set STATE_MACHINE_EXAMPLES for a longer run, and pass `-s` to see the count of each outcome.
"""

import os
from collections import Counter
from dataclasses import replace
from datetime import datetime, timedelta
from itertools import product
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from plait.enums import TransactionStatus
from plait.models.orders import ServiceCard
from plait.models.settlement import SalonAccount
from plait.services.ledger.verification import find_ledger_mismatches
from tests.stateful.ledger_model import (
    CARD_PRICE_CENTS,
    CARD_USES,
    CREDIT_LIMIT_CENTS,
    LedgerModel,
    Purchase,
)
from tests.support.databases import delete_all_rows
from tests.support.factory import PIN
from tests.support.orders import build_order_request

SETTINGS = settings(
    max_examples=int(os.environ.get("STATE_MACHINE_EXAMPLES", "8")),
    stateful_step_count=60,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
COUPON_EXPIRY = datetime.fromisoformat("2027-02-01T00:00+01:00")

indexes = st.integers(0, 99)
amounts = st.sampled_from([1000, 6000, 10000, 16000])


def select_item(items, index):
    return list(items)[index % len(items)]


class SwitchableGateway:
    status = TransactionStatus.SUCCEEDED

    def start_charge(self, transaction_id, amount_cents):
        return self.status


class LedgerMachine(RuleBasedStateMachine):
    def __init__(self, api, factory, outcome_counts):
        super().__init__()
        self.api, self.factory, self.context = api, factory, factory.context
        self.outcome_counts = outcome_counts
        self.model = LedgerModel()
        self.topups, self.purchases, self.withdrawals, self.committed_requests = [], [], [], []

        delete_all_rows(self.context.database)
        self.context.clock.set_time("2027-01-29T12:00+01:00")
        salons = [factory.create_salon(credit_limit_cents=CREDIT_LIMIT_CENTS) for _ in range(2)]
        customers = [factory.create_customer() for _ in range(2)]
        self.salons = {salon.id: salon for salon in salons}
        self.customers = {customer.id: customer for customer in customers}
        self.operator = factory.create_customer(is_operator=True)
        self.coupon_ids = {}
        for salon, customer in product(salons, customers):
            factory.create_member(salon, customer)
            self.coupon_ids[salon.id, customer.id] = factory.create_user_coupon(salon, customer).id
        self.start_topup(0, 30000, TransactionStatus.SUCCEEDED)

    def send_request(self, account, path, body, *, is_allowed=True):
        key = str(uuid4())
        response = self.api.post(account, path, body, idempotency_key=key)
        assert response.status_code in ((200, 201) if is_allowed else (409,)), response.text
        self.outcome_counts[path.rpartition("/")[2] if is_allowed else response.json()["code"]] += 1
        if is_allowed:
            self.committed_requests.append((account, path, body, key))
        return response.json()

    @rule(index=indexes, amount_cents=amounts, status=st.sampled_from(TransactionStatus))
    def start_topup(self, index, amount_cents, status):
        customer = select_item(self.customers.values(), index)
        self.context.payment_gateway.status = status
        topup = self.send_request(customer, "/wallet/topup", {"amountCents": amount_cents})
        if status is TransactionStatus.SUCCEEDED:
            self.model.balances[customer.id] += amount_cents
            self.model.operator_cash_cents += amount_cents
        elif status is TransactionStatus.PENDING:
            self.topups.append({**topup, "deadline": self.factory.now + timedelta(minutes=30)})

    @precondition(lambda self: self.topups)
    @rule(index=indexes, salon_index=indexes)
    def confirm_topup(self, index, salon_index):
        topup = select_item(self.topups[-2:], index)
        salon = select_item(self.salons.values(), salon_index)
        is_open = topup["status"] == "pending" and self.factory.now < topup["deadline"]
        is_allowed = is_open and self.model.move_to_salon(
            topup["userId"], salon.id, -topup["amountCents"]
        )
        path = f"/branches/{salon.branch.id}/topups/confirm"
        self.send_request(salon.owner, path, {"code": topup["code"]}, is_allowed=is_allowed)
        if is_allowed:
            topup["status"] = "succeeded"

    @rule(index=indexes, source=st.sampled_from(["balance", "coupon_balance", "counter"]))
    def pay_for_cut(self, index, source):
        self.create_paid_order(Purchase(*select_item(self.coupon_ids, index), source))

    @precondition(lambda self: any(purchase.is_card_sale for purchase in self.purchases))
    @rule(index=indexes)
    def redeem_card(self, index):
        sale = select_item(
            [purchase for purchase in self.purchases if purchase.is_card_sale], index
        )
        self.create_paid_order(
            Purchase(sale.salon_id, sale.user_id, "service_card", card_id=sale.card_id)
        )

    def create_paid_order(self, purchase):
        salon = self.salons[purchase.salon_id]
        order = build_order_request(salon, self.customers[purchase.user_id])
        purchase.order_id = self.send_request(salon.owner, "/orders", order)["id"]

        is_allowed = self.model.pay_purchase(
            purchase, is_coupon_valid=self.factory.now < COUPON_EXPIRY
        )
        path = f"/orders/{purchase.order_id}"
        if purchase.source == "counter":
            self.send_request(salon.owner, f"{path}/counter-payment", None)
        else:
            payment = {"paidBy": purchase.source, "pin": PIN, "serviceCardId": purchase.card_id}
            if purchase.source == "coupon_balance":
                payment["userCouponId"] = self.coupon_ids[salon.id, purchase.user_id]
            self.send_request(
                self.customers[purchase.user_id], f"{path}/pay", payment, is_allowed=is_allowed
            )
        if is_allowed:
            self.purchases.append(purchase)

    @rule(index=indexes, source=st.sampled_from(["balance", "counter"]))
    def sell_card(self, index, source):
        sale = Purchase(*select_item(self.coupon_ids, index), source, is_card_sale=True)
        salon = self.salons[sale.salon_id]
        terms = {
            "serviceId": salon.service.id,
            "usesTotal": CARD_USES,
            "priceCents": CARD_PRICE_CENTS,
        }
        request = {"branchId": salon.branch.id, "userId": sale.user_id, "paidBy": source, **terms}
        order = self.send_request(salon.owner, "/service-cards", request)

        is_allowed = self.model.pay_purchase(sale)
        if source == "balance":
            payment = {"paidBy": source, "pin": PIN}
            order = self.send_request(
                self.customers[sale.user_id],
                f"/orders/{order['id']}/pay",
                payment,
                is_allowed=is_allowed,
            )
        if is_allowed:
            self.purchases.append(
                replace(sale, order_id=order["id"], card_id=order["serviceCardId"])
            )
            self.model.open_card_uses[order["serviceCardId"]] = CARD_USES

    @precondition(lambda self: self.purchases)
    @rule(index=indexes)
    def refund_order(self, index):
        purchase = select_item(self.purchases, index)
        self.send_request(
            self.salons[purchase.salon_id].owner,
            f"/orders/{purchase.order_id}/refund",
            {"reason": "Test"},
            is_allowed=self.model.refund_purchase(purchase),
        )

    @precondition(lambda self: any(self.model.owed.values()))
    @rule(index=indexes)
    def settle_salon(self, index):
        salon_id, owed_cents = select_item(
            [item for item in self.model.owed.items() if item[1]], index
        )
        transfer = {
            "direction": "to_salon" if owed_cents > 0 else "from_salon",
            "amountCents": abs(owed_cents),
            "reference": str(uuid4()),
        }
        self.send_request(self.operator, f"/operator/salons/{salon_id}/transfers", transfer)
        self.model.operator_cash_cents -= self.model.owed.pop(salon_id)

    @rule()
    def request_withdrawal(self):
        # Only the second customer withdraws, so that the first usually has money to spend.
        customer = select_item(self.customers.values(), 1)
        balance_cents = self.model.balances.pop(customer.id, 0)
        refund = self.send_request(
            customer, "/wallet/refund-requests", {"pin": PIN}, is_allowed=balance_cents > 0
        )
        if balance_cents:
            self.model.pending_withdrawal_cents += balance_cents
            self.withdrawals.append((refund["id"], balance_cents))

    @precondition(lambda self: self.withdrawals)
    @rule()
    def pay_out_refund(self):
        refund_id, amount_cents = self.withdrawals.pop()
        self.send_request(
            self.operator, f"/operator/refund-requests/{refund_id}/payout", {"reference": refund_id}
        )
        self.model.pending_withdrawal_cents -= amount_cents
        self.model.operator_cash_cents -= amount_cents

    @rule(index=indexes)
    def retry_request(self, index):
        account, path, body, key = select_item(self.committed_requests[-10:], index)
        self.api.post(account, path, body, idempotency_key=key).raise_for_status()
        self.outcome_counts["retry"] += 1

    @rule(minutes=st.sampled_from([1, 29, 30, 720]))
    def advance_clock(self, minutes):
        self.context.clock.advance_time(minutes=minutes)

    @invariant()
    def check_stored_state(self):
        self.outcome_counts["steps"] += 1
        for user_id, customer in self.customers.items():
            assert self.factory.get_balance(customer) == self.model.balances[user_id]
        for account in self.factory.list_rows(SalonAccount):
            assert account.owed_cents == self.model.owed[account.salon_id] >= -CREDIT_LIMIT_CENTS
        cards = self.factory.list_rows(ServiceCard, closed_at=None)
        assert {card.id: card.uses_left for card in cards} == self.model.open_card_uses

    @invariant()
    def check_ledger_invariant(self):
        totals = self.api.get(self.operator, "/operator/overview").json()["totals"]
        assert totals["pendingRefundCents"] == self.model.pending_withdrawal_cents
        assert totals["operatorCashCents"] == self.model.operator_cash_cents
        assert find_ledger_mismatches(self.context.database) == []


@pytest.fixture
def context(context):
    return replace(context, payment_gateway=SwitchableGateway())


def test_api_matches_the_reference_model(api, factory):
    outcome_counts = Counter()

    run_state_machine_as_test(
        lambda: LedgerMachine(api, factory, outcome_counts), settings=SETTINGS
    )

    print(outcome_counts)
    assert outcome_counts["pay"] > 0
