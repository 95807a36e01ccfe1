from functools import partial

import pytest
from sqlalchemy import select

from plait.models.push import PushToken
from plait.models.users import User
from plait.models.voice import VoiceClip
from plait.models.wallets import Withdrawal
from plait.services.accounts import auth
from tests.support.accounts import delete_account, register_push_token
from tests.support.audio import AAC_CLIP
from tests.support.concurrency import count_outcomes, run_concurrently
from tests.support.factory import PIN
from tests.support.orders import pay_order, refund_order
from tests.support.statements import ANY_STATEMENT, run_before_statement


def test_parallel_deletions_create_one_withdrawal(api, factory):
    customer = factory.create_customer(balance_cents=5000)

    responses = run_concurrently(lambda _: delete_account(api, customer, PIN), range(4))

    assert count_outcomes(responses)["success"] == 1
    assert len(factory.list_rows(Withdrawal)) == 1


@pytest.fixture
def paid_order(api, factory, customer, order):
    factory.credit_wallet(customer, 6000)
    pay_order(api, customer, order.id).raise_for_status()
    return order


def test_refund_started_before_a_deletion_returns_account_deleted(
    api, database, factory, salon, customer, paid_order
):
    with run_before_statement(database, "FROM wallets", partial(delete_account, api, customer)):
        response = refund_order(api, salon.owner, paid_order.id)

    assert (response.status_code, response.json().get("code")) == (409, "account_deleted")
    assert factory.get_balance(customer) == 0


def test_deletion_started_before_a_refund_returns_amount_changed(
    api, database, factory, salon, customer, paid_order
):
    refund = partial(refund_order, api, salon.owner, paid_order.id)

    with run_before_statement(database, "FROM users", refund):
        response = delete_account(api, customer, expectedAmountCents=0)

    assert count_outcomes([response]) == {"amount_changed": 1}
    assert factory.get_balance(customer) == 6000


def test_parallel_registrations_leave_a_token_with_one_user(api, factory):
    customers = [factory.create_customer() for _ in range(2)]

    responses = run_concurrently(partial(register_push_token, api), customers)

    assert count_outcomes(responses) == {"success": 2}
    assert len(factory.list_rows(PushToken)) == 1


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "/me", {"displayName": "Zoë"}),
        ("PUT", "/me/hair-profile", {"length": "long", "scalp": "dry"}),
        ("POST", "/salons", {"name": "Maison Ocre"}),
        ("POST", "/coupons/{coupon_id}/claim", None),
        ("POST", "/wallet/topup", {"amountCents": 1000}),
    ],
)
def test_write_authenticated_before_a_deletion_is_refused_with_account_deleted(
    api, database, factory, salon, customer, method, path, body
):
    path = path.format(coupon_id=factory.create_coupon(salon).id)

    with run_before_statement(database, ANY_STATEMENT, partial(delete_account, api, customer)):
        response = api.send_request(method, customer, path, body)

    assert (response.status_code, response.json()["code"]) == (409, "account_deleted")


def test_join_authenticated_before_a_deletion_is_refused_with_account_deleted(
    api, database, queue, customer
):
    with run_before_statement(database, ANY_STATEMENT, partial(delete_account, api, customer)):
        response = queue.join_queue(customer)

    assert response.json()["code"] == "account_deleted"


def test_greeting_saved_during_a_deletion_is_not_kept(api, database, factory, salon):
    stylist = factory.create_staff(salon)

    with run_before_statement(database, "FOR UPDATE", partial(delete_account, api, stylist)):
        response = api.put(stylist, "/me/greeting", files={"file": AAC_CLIP})

    assert (response.status_code, response.json().get("code")) == (409, "account_deleted")
    assert factory.list_rows(VoiceClip) == []


def test_sign_in_holds_the_lock_that_a_deletion_needs(context, database, factory, customer):
    statement = select(User.id).where(User.id == customer.id).with_for_update(skip_locked=True)

    def assert_user_is_locked():
        assert factory.run_transaction(lambda work: work.session.scalar(statement)) is None

    with run_before_statement(database, "INSERT INTO auth_sessions", assert_user_is_locked):
        auth.create_auth_session(context, email=customer.email)
