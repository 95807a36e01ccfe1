import pytest

from plait.models.users import User
from plait.models.wallets import Wallet
from plait.services.accounts import users
from tests.support.operator import get_totals, record_transfer, update_terms
from tests.support.orders import pay_order
from tests.support.reports import get_salon_report
from tests.support.statements import count_statements


def list_salons(api, operator, **params):
    return api.get(operator, "/operator/salons", params=params).json()


@pytest.mark.parametrize(("search", "expected_names"), [("eclat", ["Studio Éclat"]), ("%", [])])
def test_salon_search_ignores_accents_and_wildcards(api, factory, operator, search, expected_names):
    for name in ("Studio Éclat", "Atelier Lune"):
        factory.create_salon(name=name)

    page = list_salons(api, operator, search=search)

    assert [item["name"] for item in page["items"]] == expected_names


def test_salons_are_paged_by_name(api, factory, operator):
    for name in ("Zeta", "Alpha", "Maison"):
        factory.create_salon(name=name)

    first_page = list_salons(api, operator, limit=2)
    second_page = list_salons(api, operator, cursor=first_page["nextCursor"])

    names = [item["name"] for item in first_page["items"] + second_page["items"]]
    assert names == ["Alpha", "Maison", "Zeta"]


def test_salon_list_statement_count_does_not_grow(api, context, factory, operator):
    counts = []
    for _ in range(2):
        factory.create_salon()
        counts.append(count_statements(context, lambda: list_salons(api, operator)))

    assert counts[0] == counts[1]


def test_owner_cannot_raise_their_own_credit_limit(api, salon):
    assert update_terms(api, salon.owner, salon, creditLimitCents=1).status_code == 403


def test_suspended_salon_takes_no_balance_payment_until_restored(api, factory, salon, operator):
    customer = factory.create_customer(balance_cents=6000)
    order = factory.create_order(salon, customer)

    update_terms(api, operator, salon, participating=False)
    assert pay_order(api, customer, order.id).json()["code"] == "salon_suspended"

    update_terms(api, operator, salon, participating=True)
    assert pay_order(api, customer, order.id).is_success


def test_owner_reads_each_operator_change_once_in_the_audit_log(api, factory, salon, operator):
    for participating in (False, False, True):
        update_terms(api, operator, salon, participating=participating, creditLimitCents=50_000)
    record_transfer(api, operator, salon, "to_salon", 1000)
    update_terms(api, operator, factory.create_salon(), creditLimitCents=1)

    entries = get_salon_report(api, salon, "audit-log")["items"]

    assert [(entry["action"], entry["amountCents"]) for entry in entries] == [
        ("transfer_recorded", -1000),
        ("salon_restored", None),
        ("credit_limit_changed", 50_000),
        ("salon_suspended", None),
    ]
    assert {entry["actorName"] for entry in entries} == {None}


def test_audit_log_omits_the_name_of_a_revoked_operator(api, factory, salon, operator):
    update_terms(api, operator, salon, creditLimitCents=1)
    factory.update_row(User, operator.id, is_operator=False)

    [entry] = get_salon_report(api, salon, "audit-log")["items"]

    assert entry["actorName"] is None


def test_reference_of_another_salons_transfer_is_refused_with_duplicate_reference(
    api, factory, salon, operator
):
    record_transfer(api, operator, factory.create_salon(), "from_salon", 1000, "TR-1")

    response = record_transfer(api, operator, salon, "from_salon", 1000, " tr-1 ")

    assert response.json()["code"] == "duplicate_reference"
    assert get_salon_report(api, salon, "position")["owedCents"] == 0


def test_retried_transfer_is_recorded_once(api, salon, operator):
    for _ in range(2):
        response = record_transfer(api, operator, salon, "from_salon", 1000, idempotency_key="key")

    assert response.json()["owedCents"] == get_totals(api, operator)["operatorCashCents"] == 1000


@pytest.mark.parametrize("amount_cents", [0, -1000, 10_000_001])
def test_transfer_amount_must_be_in_range(api, salon, operator, amount_cents):
    assert record_transfer(api, operator, salon, "to_salon", amount_cents).status_code == 422


def test_balance_changed_outside_the_ledger_unbalances_the_totals(api, factory, customer, operator):
    factory.update_row(Wallet, customer.id, balance_cents=1)

    assert get_totals(api, operator)["isBalanced"] is False


def test_transfer_against_a_stale_balance_is_refused_with_amount_changed(api, salon, operator):
    record_transfer(api, operator, salon, "to_salon", 1000, "TR-1")

    response = record_transfer(
        api, operator, salon, "to_salon", 1000, "TR-2", expectedAmountCents=0
    )

    error = response.json()
    assert (error["code"], error["details"]) == ("amount_changed", {"amountCents": -1000})


def test_revoked_operator_gets_403(api, context, operator):
    users.set_operator_role(context, email=operator.email, is_operator=False)

    assert api.get(operator, "/operator/overview").status_code == 403
