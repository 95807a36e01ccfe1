"""Runs random money operations through the API and compares them with a reference model.

Set STATE_MACHINE_EXAMPLES for a longer run, and pass `-s` to see the count of each outcome.
"""

import os
from collections import Counter
from dataclasses import replace

import pytest
from hypothesis import HealthCheck, settings
from hypothesis.stateful import run_state_machine_as_test

from plait.enums import TransactionStatus
from tests.stateful.order_rules import OrderRules
from tests.stateful.settlement_rules import SettlementRules

SETTINGS = settings(
    max_examples=int(os.environ.get("STATE_MACHINE_EXAMPLES", "6")),
    stateful_step_count=40,
    derandomize=True,
    deadline=None,
    suppress_health_check=list(HealthCheck),
)
MAX_REFUSED_STEP_RATIO = 0.25


class LedgerMachine(OrderRules, SettlementRules):
    pass


class SwitchableGateway:
    status = TransactionStatus.SUCCEEDED

    @property
    def requires_counter(self):
        return self.status is TransactionStatus.PENDING

    def start_charge(self, transaction_id, amount_cents):
        return self.status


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
    assert outcome_counts["refusals"] <= outcome_counts["steps"] * MAX_REFUSED_STEP_RATIO
