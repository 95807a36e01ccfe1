from functools import partial

from tests.support.concurrency import count_outcomes, run_concurrently
from tests.support.operator import (
    complete_withdrawal,
    get_owed_cents,
    list_settlement_lines,
    mark_run_paid,
    record_transfer,
    reverse_transfer,
    reverse_withdrawal_completion,
    start_run,
)
from tests.support.settlement import create_creditor
from tests.support.wallet import request_withdrawal


def test_concurrent_transfers_cannot_share_a_reference(api, factory, operator):
    responses = run_concurrently(
        lambda salon: record_transfer(api, operator, salon, "from_salon", 1000),
        [factory.create_salon() for _ in range(4)],
    )

    assert count_outcomes(responses) == {"success": 1, "duplicate_reference": 3}


def test_concurrent_completions_pay_a_withdrawal_once(api, factory, operator):
    withdrawal_id = request_withdrawal(api, factory.create_customer(balance_cents=100)).json()["id"]

    responses = run_concurrently(
        lambda index: complete_withdrawal(api, operator, withdrawal_id, f"PO-{index}"), range(4)
    )

    assert count_outcomes(responses) == {"success": 1, "refund_request_paid": 3}


def test_concurrent_starts_open_one_run(api, factory, operator):
    create_creditor(api, factory, "Atelier Lune")

    responses = run_concurrently(lambda _: start_run(api, operator), range(4))

    assert count_outcomes(responses) == {"success": 1, "settlement_run_open": 3}


def test_concurrent_run_payments_pay_a_balance_once(api, factory, operator):
    salon = create_creditor(api, factory, "Atelier Lune")
    run = start_run(api, operator).json()

    responses = run_concurrently(
        lambda index: mark_run_paid(api, operator, run, reference=f"BATCH-{index}"), range(4)
    )

    assert count_outcomes(responses) == {"success": 1, "settlement_run_closed": 3}
    assert get_owed_cents(api, salon) == 0


def test_run_payment_racing_transfers_pays_each_balance_once(api, factory, operator):
    salons = [create_creditor(api, factory, f"Salon {index}") for index in range(6)]
    run = start_run(api, operator).json()
    requests = [
        partial(
            record_transfer,
            api,
            operator,
            salon,
            "to_salon",
            6000,
            salon.id,
            expectedAmountCents=6000,
        )
        for salon in salons
    ]

    run_concurrently(lambda send: send(), [*requests, partial(mark_run_paid, api, operator, run)])

    amounts = [
        [line["amountCents"] for line in list_settlement_lines(api, operator, salon)]
        for salon in salons
    ]
    assert amounts == [[-6000, 6000]] * 6


def test_concurrent_reversals_reverse_a_transfer_once(api, operator, salon):
    record_transfer(api, operator, salon, "from_salon", 1000)
    [line] = list_settlement_lines(api, operator, salon)

    responses = run_concurrently(lambda _: reverse_transfer(api, operator, line["id"]), range(4))

    assert count_outcomes(responses) == {"success": 1, "entry_already_reversed": 3}
    assert get_owed_cents(api, salon) == 0


def test_concurrent_reversals_of_a_run_free_its_reference(api, factory, operator):
    salons = [create_creditor(api, factory, f"Salon {index}") for index in range(4)]
    mark_run_paid(api, operator, start_run(api, operator).json())
    entry_ids = [list_settlement_lines(api, operator, salon)[0]["id"] for salon in salons]

    run_concurrently(lambda entry_id: reverse_transfer(api, operator, entry_id), entry_ids)

    assert record_transfer(api, operator, salons[0], "to_salon", 6000, "BATCH-1").is_success


def test_concurrent_reversals_reopen_a_withdrawal_once(api, factory, operator):
    withdrawal_id = request_withdrawal(api, factory.create_customer(balance_cents=100)).json()["id"]
    entry_id = complete_withdrawal(api, operator, withdrawal_id).json()["entryId"]

    responses = run_concurrently(
        lambda _: reverse_withdrawal_completion(api, operator, entry_id), range(4)
    )

    assert count_outcomes(responses) == {"success": 1, "entry_already_reversed": 3}
