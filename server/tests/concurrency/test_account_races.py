from functools import partial
from operator import call

import pytest

from plait.models.push import PushToken
from plait.models.wallets import RefundRequest, Wallet
from tests.support.accounts import delete_account, register_push_token
from tests.support.concurrency import count_outcomes, run_concurrently
from tests.support.factory import PIN
from tests.support.orders import pay_order, refund_order


def test_parallel_deletions_create_one_refund_request(api, factory):
    customer = factory.create_customer(balance_cents=5000)

    responses = run_concurrently(lambda _: delete_account(api, customer, PIN), range(4))

    assert count_outcomes(responses)["success"] == 1
    assert len(factory.list_rows(RefundRequest)) == 1


@pytest.mark.parametrize("repetition", range(5))
def test_refund_racing_a_deletion_never_credits_a_closed_wallet(api, factory, salon, repetition):
    customer = factory.create_customer(balance_cents=6000)
    order = factory.create_order(salon, customer)
    pay_order(api, customer, order.id)
    requests = [
        partial(delete_account, api, customer),
        partial(refund_order, api, salon.owner, order.id),
    ]

    responses = run_concurrently(call, requests)

    wallet = factory.get_row(Wallet, customer.id)
    assert count_outcomes(responses)["success"] == 1
    assert wallet.balance_cents == (0 if wallet.closed_at else 6000)


def test_parallel_registrations_leave_a_token_with_one_user(api, factory):
    customers = [factory.create_customer() for _ in range(2)]

    responses = run_concurrently(partial(register_push_token, api), customers)

    assert count_outcomes(responses) == {"success": 2}
    assert len(factory.list_rows(PushToken)) == 1
