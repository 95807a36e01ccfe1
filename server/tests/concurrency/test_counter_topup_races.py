import pytest

from plait.models.settlement import SalonAccount
from tests.support.concurrency import count_outcomes, run_concurrently
from tests.support.statements import run_before_statement
from tests.support.wallet import cancel_topup, confirm_topup, create_topup, use_counter_gateway


@pytest.fixture
def context(context):
    return use_counter_gateway(context)


def test_cashiers_confirming_one_code_credit_it_once(api, factory, customer):
    salons = [factory.create_salon(credit_limit_cents=200_000) for _ in range(6)]
    topup = create_topup(api, customer, 20_000).json()

    responses = run_concurrently(lambda salon: confirm_topup(api, salon, topup), salons)

    assert count_outcomes(responses) == {"success": 1, "topup_already_confirmed": 5}
    assert factory.get_balance(customer) == 20_000
    assert sum(account.owed_cents for account in factory.list_rows(SalonAccount)) == -20_000


def test_topups_racing_for_the_remaining_credit_cannot_both_pass(api, factory):
    salon = factory.create_salon(credit_limit_cents=30_000)
    topups = [create_topup(api, factory.create_customer(), 20_000).json() for _ in range(6)]

    responses = run_concurrently(lambda topup: confirm_topup(api, salon, topup), topups)

    assert count_outcomes(responses) == {"success": 1, "credit_limit_exceeded": 5}
    assert factory.get_row(SalonAccount, salon.id).owed_cents == -20_000


def test_cancellation_between_the_code_lookup_and_the_lock_wins(api, database, factory, customer):
    salon = factory.create_salon(credit_limit_cents=20_000)
    topup = create_topup(api, customer, 20_000).json()

    with run_before_statement(database, "FROM wallets", lambda: cancel_topup(api, customer, topup)):
        response = confirm_topup(api, salon, topup)

    assert factory.get_balance(customer) == 0
    assert response.json()["code"] == "topup_expired"
