from tests.support.concurrency import count_outcomes, run_concurrently
from tests.support.operator import complete_withdrawal, record_transfer
from tests.support.wallet import request_withdrawal


def test_concurrent_transfers_cannot_share_a_reference(api, factory, operator):
    responses = run_concurrently(
        lambda salon: record_transfer(api, operator, salon, "from_salon", 1000),
        [factory.create_salon() for _ in range(4)],
    )

    assert count_outcomes(responses) == {"success": 1, "duplicate_reference": 3}


def test_concurrent_withdrawal_completions_pay_a_request_once(api, factory, operator):
    withdrawal_id = request_withdrawal(api, factory.create_customer(balance_cents=100)).json()["id"]

    responses = run_concurrently(
        lambda index: complete_withdrawal(api, operator, withdrawal_id, f"PO-{index}"), range(4)
    )

    assert count_outcomes(responses) == {"success": 1, "refund_request_paid": 3}
