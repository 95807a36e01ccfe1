import pytest

from tests.support.orders import refund_order
from tests.support.reports import TODAY, redeem_card, sell_at_counter, sell_card, sell_from_balance
from tests.support.wallet import complete_counter_topup, use_counter_gateway

AMOUNT_FIELDS = ("paymentCents", "cardSaleCents", "topupCents", "refundCents", "totalCents")


@pytest.fixture
def context(context):
    return use_counter_gateway(context)


def get_day_close(api, salon, **params):
    return api.get(salon.owner, f"/branches/{salon.branch.id}/day-close", params=params).json()


def list_amounts(totals):
    return [totals[field] for field in AMOUNT_FIELDS]


def test_counter_money_is_summed_by_cashier(api, factory, customer):
    salon = factory.create_salon(credit_limit_cents=50_000)
    cashier = factory.create_staff(salon, is_cashier=True)
    order_id = sell_at_counter(api, factory, salon, cashier=cashier)
    complete_counter_topup(api, salon, customer, 20_000, cashier=cashier)
    sell_card(api, factory, salon)
    refund_order(api, salon.owner, order_id)

    day_close = get_day_close(api, salon)

    assert list_amounts(day_close) == [8000, 50_000, 20_000, -8000, 70_000]
    assert {row["name"]: list_amounts(row) for row in day_close["cashiers"]} == {
        "Camille": [0, 50_000, 0, -8000, 42_000],
        "Maya": [8000, 0, 20_000, 0, 28_000],
    }


def test_wallet_money_redemptions_and_other_branches_are_excluded(api, factory, salon):
    refund_order(api, salon.owner, sell_from_balance(api, factory, salon))
    redeem_card(api, factory, salon)
    sell_at_counter(api, factory, salon, branch_id=factory.create_branch(salon).id)

    assert get_day_close(api, salon)["cashiers"] == []


def test_refund_belongs_to_the_day_on_which_it_is_made(api, factory, salon, clock):
    order_id = sell_at_counter(api, factory, salon)
    clock.advance_time(days=1)
    refund_order(api, salon.owner, order_id)

    assert get_day_close(api, salon, day=TODAY)["totalCents"] == 8000
    assert get_day_close(api, salon)["totalCents"] == -8000


def test_counter_refund_by_the_operator_has_no_cashier(api, factory, salon, operator):
    refund_order(api, operator, sell_at_counter(api, factory, salon))

    cashiers = get_day_close(api, salon)["cashiers"]

    assert {row["name"]: row["totalCents"] for row in cashiers} == {None: -8000, "Camille": 8000}
