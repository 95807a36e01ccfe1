"""Rules for topups, withdrawals, transfers, settlement runs and reversals."""

from collections import Counter
from datetime import timedelta
from uuid import uuid4

from hypothesis import strategies as st
from hypothesis.stateful import precondition, rule

from plait.enums import TransactionStatus
from plait.models.settlement import SettlementEntry
from tests.stateful.ledger_model import COUNTER_METHODS
from tests.stateful.machine import BaseMachine, indexes, select_item
from tests.support.factory import PIN

TOPUP_LIFETIME = timedelta(minutes=30)

amounts = st.sampled_from([6000, 1000, 10_000, 16_000])


class SettlementRules(BaseMachine):
    def __init__(self, *args):
        super().__init__(*args)
        self.topups, self.withdrawals, self.completions, self.transfers = [], [], [], []
        self.run_id = None
        # By salon id: what was owed at the open run's cut-off, and has been transferred since.
        self.frozen_cents, self.transferred_cents = {}, Counter()

    @rule(index=indexes, amount_cents=amounts, status=st.sampled_from(TransactionStatus))
    def start_topup(self, index, amount_cents, status):
        customer = select_item(self.customers.values(), index)
        self.context.payment_gateway.status = status
        topup = self.send_request(customer, "/wallet/topup", {"amountCents": amount_cents})
        if status is TransactionStatus.SUCCEEDED:
            self.model.balances[customer.id] += amount_cents
            self.model.operator_cash_cents += amount_cents
        elif status is TransactionStatus.PENDING:
            self.topups.append({**topup, "deadline": self.factory.now + TOPUP_LIFETIME})

    @rule(index=indexes, amount_cents=amounts, method=st.sampled_from(COUNTER_METHODS))
    def confirm_topup(self, index, amount_cents, method):
        if not self.topups:
            self.start_topup(index, amount_cents, TransactionStatus.PENDING)
        topup = self.topups.pop()
        salon, _ = select_item(self.memberships, index)
        is_allowed = self.factory.now < topup["deadline"] and self.model.confirm_topup(
            topup["userId"], salon.id, topup["amountCents"], method
        )
        path = f"/branches/{salon.branch.id}/topups/confirm"
        request = {"code": topup["code"], "method": method}
        self.send_request(salon.owner, path, request, is_allowed=is_allowed)

    # Only the second customer withdraws, so that the first has money to spend.
    @precondition(lambda self: self.model.balances[select_item(self.customers, 1)])
    @rule()
    def request_withdrawal(self):
        customer = select_item(self.customers.values(), 1)
        withdrawal = self.send_request(customer, "/wallet/refund-requests", {"pin": PIN})
        balance_cents = self.model.balances.pop(customer.id)
        self.model.pending_withdrawal_cents += balance_cents
        self.withdrawals.append((withdrawal["id"], balance_cents))

    @precondition(lambda self: self.withdrawals)
    @rule()
    def complete_withdrawal(self):
        withdrawal_id, amount_cents = withdrawal = self.withdrawals.pop()
        path = f"/operator/refund-requests/{withdrawal_id}/payout"
        completion = self.send_request(self.operator, path, {"reference": withdrawal_id})
        self.model.pending_withdrawal_cents -= amount_cents
        self.model.operator_cash_cents -= amount_cents
        self.completions.append((completion["entryId"], withdrawal))

    @precondition(lambda self: self.completions)
    @rule()
    def reverse_withdrawal_completion(self):
        entry_id, (withdrawal_id, amount_cents) = self.completions.pop()
        path = f"/operator/payouts/{entry_id}/reversal"
        self.send_request(self.operator, path, {"reason": "Wrong row"})
        self.model.pending_withdrawal_cents += amount_cents
        self.model.operator_cash_cents += amount_cents
        self.withdrawals.append((withdrawal_id, amount_cents))

    @precondition(lambda self: any(self.model.owed.values()))
    @rule(index=indexes, max_cents=st.sampled_from([1000, 1_000_000]))
    def record_transfer(self, index, max_cents):
        salon_id = select_item([key for key, cents in self.model.owed.items() if cents], index)
        amount_cents = max(-max_cents, min(max_cents, self.model.owed[salon_id]))
        request = {
            "direction": "to_salon" if amount_cents > 0 else "from_salon",
            "amountCents": abs(amount_cents),
            "reference": str(uuid4()),
        }
        self.send_request(self.operator, f"/operator/salons/{salon_id}/transfers", request)
        self._record_transfer(salon_id, amount_cents, request["reference"])

    @precondition(lambda self: self.transfers)
    @rule(index=indexes)
    def reverse_transfer(self, index):
        entry_id, salon_id, amount_cents = self.transfers.pop(index % len(self.transfers))
        path = f"/operator/transfers/{entry_id}/reversal"
        self.send_request(self.operator, path, {"reason": "Wrong salon"})
        self.model.record_transfer(salon_id, -amount_cents)
        self.transferred_cents[salon_id] -= amount_cents

    @precondition(lambda self: not self.run_id and any(self.model.owed.values()))
    @rule()
    def start_run(self):
        self.run_id = self.send_request(self.operator, "/operator/settlement-runs")["id"]
        self.frozen_cents, self.transferred_cents = dict(self.model.owed), Counter()

    @precondition(lambda self: self.run_id)
    @rule(index=st.none() | indexes)
    def pay_or_close_run(self, index):
        """Pay every due salon, or with `index` one of them. Close the run if none is due."""
        path, due_cents = f"/operator/settlement-runs/{self.run_id}", self._get_due_cents()
        if due_cents:
            salon_ids = None if index is None else [select_item(due_cents, index)]
            request = {"reference": str(uuid4()), "salonIds": salon_ids}
            run = self.send_request(self.operator, f"{path}/payments", request)
            for salon_id in salon_ids or due_cents:
                self._record_transfer(salon_id, due_cents[salon_id], request["reference"])
        else:
            run = self.send_request(self.operator, f"{path}/close")
        assert (run["closedAt"] is None) == bool(self._get_due_cents())
        if run["closedAt"]:
            self.run_id = None

    def _get_due_cents(self):
        """Return the nonzero part of each frozen amount that no later transfer has settled."""
        due_cents = {
            salon_id: sorted([0, cents, cents - self.transferred_cents[salon_id]])[1]
            for salon_id, cents in self.frozen_cents.items()
        }
        return {salon_id: cents for salon_id, cents in due_cents.items() if cents}

    def _record_transfer(self, salon_id, amount_cents, reference):
        [entry] = self.factory.list_rows(SettlementEntry, salon_id=salon_id, reference=reference)
        self.model.record_transfer(salon_id, amount_cents)
        self.transferred_cents[salon_id] += amount_cents
        self.transfers.append((entry.id, salon_id, amount_cents))
