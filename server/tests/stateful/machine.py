"""The state that the rules share, and the invariants that hold after each of them."""

from datetime import date, timedelta
from itertools import product
from uuid import uuid4

from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, invariant, precondition, rule

from plait.enums import ApplicationStatus
from plait.models.orders import ServiceCard
from plait.models.settlement import SalonAccount
from plait.models.wallets import Wallet
from plait.services.ledger.verification import find_ledger_mismatches
from tests.stateful.ledger_model import CREDIT_LIMIT_CENTS, WALLET_METHODS, LedgerModel
from tests.support.databases import delete_all_rows
from tests.support.reports import get_salon_report
from tests.support.settlement import insert_application

INITIAL_BALANCE_CENTS = 100_000
# 04:00 in Paris in winter.
BRANCH_DAY_START_UTC = timedelta(hours=3)

indexes = st.integers(0, 99)


def select_item(items, index):
    return list(items)[index % len(items)]


class BaseMachine(RuleBasedStateMachine):
    def __init__(self, api, factory, outcome_counts):
        super().__init__()
        self.api, self.factory, self.context = api, factory, factory.context
        self.outcome_counts = outcome_counts
        self.committed_requests = []

        delete_all_rows(self.context.database)
        self.context.clock.set_time("2027-01-29T12:00+01:00")
        self.model = LedgerModel(date(2027, 1, 29))
        salons = [factory.create_salon(credit_limit_cents=CREDIT_LIMIT_CENTS) for _ in range(2)]
        customers = [factory.create_customer(balance_cents=INITIAL_BALANCE_CENTS) for _ in range(2)]
        self.salons = {salon.id: salon for salon in salons}
        self.customers = {customer.id: customer for customer in customers}
        self.operator = factory.create_customer(is_operator=True)
        self.memberships = list(product(salons, customers))
        # The salon whose owner sent the latest request. No other salon's reports can have changed.
        self.current_salon = salons[0]
        self.staff_ids = {}
        for salon in salons:
            self.staff_ids[salon.id] = [salon.owner.staff_id, factory.create_staff(salon).staff_id]
            insert_application(factory, salon, ApplicationStatus.APPROVED)
        for salon, customer in self.memberships:
            factory.create_member(salon, customer)
        self.model.balances.update(dict.fromkeys(self.customers, INITIAL_BALANCE_CENTS))
        self.model.operator_cash_cents = self.model.balances.total()

    def send_request(self, account, path, body=None, *, is_allowed=True):
        owned_salons = (salon for salon in self.salons.values() if salon.owner == account)
        self.current_salon = next(owned_salons, self.current_salon)
        key = str(uuid4())
        response = self.api.post(account, path, body, idempotency_key=key)
        assert response.status_code in ((200, 201, 204) if is_allowed else (409,)), response.text
        payload = response.json() if response.content else None
        self.outcome_counts.update(
            [path.rpartition("/")[2]] if is_allowed else [payload["code"], "refusals"]
        )
        if is_allowed:
            self.committed_requests.append((account, path, body, key))
        return payload

    @precondition(lambda self: self.committed_requests)
    @rule(index=indexes)
    def retry_request(self, index):
        account, path, body, key = select_item(self.committed_requests[-10:], index)
        self.api.post(account, path, body, idempotency_key=key).raise_for_status()
        self.outcome_counts["retry"] += 1

    @rule(minutes=st.sampled_from([1, 29, 30, 1000]))
    def advance_clock(self, minutes):
        self.context.clock.advance_time(minutes=minutes)
        self.model.day = (self.factory.now - BRANCH_DAY_START_UTC).date()

    @invariant()
    def check_stored_state(self):
        self.outcome_counts["steps"] += 1
        for wallet in self.factory.list_rows(Wallet):
            assert wallet.balance_cents == self.model.balances[wallet.user_id]
        for account in self.factory.list_rows(SalonAccount):
            assert account.owed_cents == self.model.owed[account.salon_id]
        cards = self.factory.list_rows(ServiceCard, closed_at=None)
        assert {card.id: card.uses_left for card in cards} == self.model.open_card_uses

    @invariant()
    def check_ledger_invariant(self):
        totals = self.api.get(self.operator, "/operator/overview").json()["totals"]
        assert totals["pendingRefundCents"] == self.model.pending_withdrawal_cents
        assert totals["operatorCashCents"] == self.model.operator_cash_cents
        assert find_ledger_mismatches(self.context.database) == []

    @invariant()
    def check_reports_agree(self):
        api, model, salon = self.api, self.model, self.current_salon
        period = {"fromDate": str(model.day), "toDate": str(model.day)}
        dashboard = get_salon_report(api, salon, "dashboard")
        report = get_salon_report(api, salon, "reports/revenue", **period)
        list_totals = get_salon_report(api, salon, "transactions/totals", **period)
        rows = get_salon_report(api, salon, "transactions", limit=100, **period)["items"]
        day_close = api.get(salon.owner, f"/branches/{salon.branch.id}/day-close").json()
        totals, revenue_cents = model.get_totals(salon.id), model.get_revenue(salon.id)
        total_cents = revenue_cents + totals["tip"] + totals["topup"]

        for response in (dashboard, report, list_totals, day_close):
            assert response["revenueCents"] == revenue_cents
        for day in dashboard["dailyRevenue"]:
            assert day["revenueCents"] == model.get_revenue(
                salon.id, date.fromisoformat(day["date"])
            )
        assert (
            dashboard["visitCount"] == report["visitCount"] == len(model.get_visitor_ids(salon.id))
        )
        assert report["tipCents"] == list_totals["tipCents"] == totals["tip"]
        assert sum(row["amountCents"] for row in rows) == list_totals["totalCents"] == total_cents
        assert day_close["methods"] == {
            "cashCents": totals["cash"],
            "bankCardCents": totals["bank_card"],
            "unrecordedCents": 0,
            "walletCents": sum(totals[method] for method in WALLET_METHODS),
        }
        for staff_id, kind in product(self.staff_ids[salon.id], ("service", "product", "tip")):
            cents = sum(row[f"{kind}Cents"] for row in report["stylists"] if row["id"] == staff_id)
            assert cents == totals[kind, staff_id]
