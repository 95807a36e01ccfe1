from tests.support.concurrency import count_outcomes, run_concurrently
from tests.support.operator import record_payout, record_transfer
from tests.support.wallet import request_refund


def test_concurrent_transfers_cannot_share_a_reference(api, factory, operator):
    responses = run_concurrently(
        lambda salon: record_transfer(api, operator, salon, "from_salon", 1000),
        [factory.create_salon() for _ in range(4)],
    )

    assert count_outcomes(responses) == {"success": 1, "duplicate_reference": 3}


def test_concurrent_payouts_pay_a_request_once(api, factory, operator):
    refund_request_id = request_refund(api, factory.create_customer(balance_cents=100)).json()["id"]

    responses = run_concurrently(
        lambda index: record_payout(api, operator, refund_request_id, f"PO-{index}"), range(4)
    )

    assert count_outcomes(responses) == {"success": 1, "refund_request_paid": 3}
