import pytest

from plait.enums import SalonStatus, TransactionStatus
from plait.models.salons import Branch, Salon
from plait.models.settlement import SalonAccount
from plait.models.wallets import Transaction
from tests.support.wallet import (
    cancel_topup,
    confirm_topup,
    create_topup,
    preview_topup,
    use_counter_gateway,
)

parametrize_by_step = pytest.mark.parametrize("submit_code", [preview_topup, confirm_topup])


@pytest.fixture
def context(context):
    return use_counter_gateway(context)


@pytest.fixture
def salon(factory):
    return factory.create_salon(credit_limit_cents=20_000)


@pytest.fixture
def topup(api, customer):
    return create_topup(api, customer, 20_000).json()


@parametrize_by_step
def test_stylist_is_refused_with_cashier_required(api, factory, salon, topup, submit_code):
    response = submit_code(api, salon, topup, cashier=factory.create_staff(salon))

    assert response.json()["code"] == "cashier_required"


@parametrize_by_step
def test_own_topup_is_refused_even_for_the_owner(api, factory, salon, submit_code):
    for cashier in (factory.create_staff(salon, is_cashier=True), salon.owner):
        response = submit_code(api, salon, create_topup(api, cashier).json(), cashier=cashier)

        assert response.json()["code"] == "own_account"


@parametrize_by_step
@pytest.mark.parametrize("credit_limit_cents", [0, 19_999])
def test_topup_above_the_credit_is_refused_with_credit_limit_exceeded(
    api, factory, salon, topup, submit_code, credit_limit_cents
):
    factory.update_row(SalonAccount, salon.id, credit_limit_cents=credit_limit_cents)

    assert submit_code(api, salon, topup).json()["code"] == "credit_limit_exceeded"
    assert factory.get_row(Transaction, topup["id"]).status is TransactionStatus.PENDING


@parametrize_by_step
def test_suspended_salon_is_refused(api, factory, salon, topup, submit_code):
    factory.update_row(Salon, salon.id, status=SalonStatus.SUSPENDED)

    assert submit_code(api, salon, topup).json()["code"] == "salon_suspended"


@parametrize_by_step
def test_balance_limit_is_checked_again(api, factory, salon, customer, topup, submit_code):
    factory.credit_wallet(customer, 990_000)

    assert submit_code(api, salon, topup).json()["code"] == "balance_limit_exceeded"


@parametrize_by_step
def test_unknown_code_is_refused_with_topup_code_not_found(api, salon, submit_code):
    assert submit_code(api, salon, {"code": "ABCD2345"}).json()["code"] == "topup_code_not_found"


@parametrize_by_step
def test_cancelled_code_is_refused_with_topup_expired(api, salon, customer, topup, submit_code):
    cancel_topup(api, customer, topup)

    assert submit_code(api, salon, topup).json()["code"] == "topup_expired"


@parametrize_by_step
def test_deactivated_branch_is_refused(api, factory, salon, topup, submit_code):
    factory.update_row(Branch, salon.branch.id, active=False)

    assert submit_code(api, salon, topup).json().get("code") == "branch_deactivated"


@parametrize_by_step
def test_credit_limit_of_zero_is_refused_while_the_salon_is_owed_money(
    api, factory, salon, topup, submit_code
):
    factory.update_row(SalonAccount, salon.id, credit_limit_cents=0, owed_cents=50_000)

    assert submit_code(api, salon, topup).json().get("code") == "credit_limit_exceeded"
