from tests.support.concurrency import count_outcomes, run_concurrently
from tests.support.wallet import create_topup, request_withdrawal


def test_parallel_retries_of_a_topup_charge_once(api, context, factory, customer):
    run_concurrently(lambda _: create_topup(api, customer, idempotency_key="key"), range(8))

    assert len(context.payment_gateway.charged_cents_by_transaction_id) == 1
    assert factory.get_balance(customer) == 20_000


def test_parallel_topups_cannot_exceed_the_balance_limit(api, factory):
    customer = factory.create_customer(balance_cents=960_000)

    responses = run_concurrently(lambda _: create_topup(api, customer, 20_000), range(8))

    assert count_outcomes(responses) == {"success": 2, "balance_limit_exceeded": 6}
    assert factory.get_balance(customer) == 1_000_000


def test_parallel_withdrawals_take_the_balance_once(api, factory):
    customer = factory.create_customer(balance_cents=10_000)

    responses = run_concurrently(lambda _: request_withdrawal(api, customer), range(4))

    assert count_outcomes(responses) == {"success": 1, "zero_balance": 3}


def test_only_one_of_two_first_pins_is_stored(api, factory):
    customer = factory.create_customer(has_pin=False)

    responses = run_concurrently(
        lambda pin: api.put(customer, "/wallet/pin", {"pin": pin}), ["123456", "654321"]
    )

    assert count_outcomes(responses) == {"success": 1, "current_pin_required": 1}
