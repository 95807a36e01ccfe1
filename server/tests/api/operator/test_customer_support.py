import pytest

from plait.models.audit import AuditEntry
from tests.support.accounts import delete_account
from tests.support.api_client import select_fields
from tests.support.factory import PIN
from tests.support.orders import pay_order, refund_order
from tests.support.reports import get_salon_report
from tests.support.wallet import (
    confirm_topup,
    create_topup,
    request_withdrawal,
    use_counter_gateway,
)


@pytest.fixture
def context(context):
    return use_counter_gateway(context)


@pytest.fixture
def customer(factory):
    return factory.create_customer(balance_cents=10_000, email="ines@example.com")


def find_customer(api, operator, email):
    return api.post(operator, "/operator/customer-searches", {"email": email})


def set_freeze(api, operator, customer, is_frozen):
    body = {"isFrozen": is_frozen, "reason": "Stolen phone"}
    return api.put(operator, f"/operator/customers/{customer.id}/freeze", body)


def change_email(api, operator, customer, email):
    body = {"email": email, "reason": "Checked two receipts"}
    return api.put(operator, f"/operator/customers/{customer.id}/email", body)


def list_items(api, operator, customer, resource):
    return api.get(operator, f"/operator/customers/{customer.id}/{resource}").json()["items"]


def test_customer_is_found_by_their_address(api, operator, customer):
    result = find_customer(api, operator, "Ines@Example.com").json()

    assert select_fields(result, "id", "balanceCents", "sessionCount") == (customer.id, 10_000, 1)


@pytest.mark.usefixtures("customer")
def test_partial_address_is_customer_not_found_and_audited(api, factory, operator):
    response = find_customer(api, operator, "nes@example.com")

    [entry] = factory.list_rows(AuditEntry)
    assert response.json()["code"] == "customer_not_found"
    assert (entry.actor_id, entry.action, entry.detail) == (operator.id, "customer_looked_up", None)


def test_guest_is_404(api, factory, operator, salon):
    guest = factory.create_guest(salon)

    assert api.get(operator, f"/operator/customers/{guest.id}").status_code == 404


def test_history_has_the_customers_entries_and_orders(api, operator, customer, order):
    pay_order(api, customer, order.id)

    entries = list_items(api, operator, customer, "transactions")

    assert [entry["amountCents"] for entry in entries] == [-6000, 10_000]
    assert [item["id"] for item in list_items(api, operator, customer, "orders")] == [order.id]


@pytest.mark.parametrize("resource", ["", "/transactions", "/orders", "/audit-log"])
def test_read_is_audited_once_in_15_minutes(api, clock, factory, operator, customer, resource):
    entry_counts = []
    for minutes in (0, 14, 1):
        clock.advance_time(minutes=minutes)
        api.get(operator, f"/operator/customers/{customer.id}{resource}").raise_for_status()
        entry_counts.append(len(factory.list_rows(AuditEntry, subject_user_id=customer.id)))

    assert entry_counts == [1, 1, 2]


def test_each_action_is_audited_once_and_hidden_from_salons(api, operator, salon, customer):
    find_customer(api, operator, customer.email)
    for is_frozen in (True, True, False):
        set_freeze(api, operator, customer, is_frozen)
    api.post(operator, f"/operator/customers/{customer.id}/sign-out")
    for _ in range(2):
        change_email(api, operator, customer, "new@example.com").raise_for_status()

    entries = list_items(api, operator, customer, "audit-log")

    assert [select_fields(entry, "action", "detail") for entry in entries] == [
        ("email_changed", "Checked two receipts"),
        ("sessions_revoked", None),
        ("wallet_released", "Stolen phone"),
        ("wallet_frozen", "Stolen phone"),
        ("customer_looked_up", None),
    ]
    assert get_salon_report(api, salon, "audit-log")["items"] == []


def test_sign_out_makes_every_device_401(api, factory, operator, customer):
    devices = [customer, factory.create_auth_session(customer)]

    api.post(operator, f"/operator/customers/{customer.id}/sign-out")

    assert [api.get(device, "/me").status_code for device in devices] == [401, 401]


def test_email_change_emails_both_addresses_and_revokes_every_session(
    api, context, operator, customer
):
    result = change_email(api, operator, customer, "new@example.com").json()

    assert select_fields(result, "email", "sessionCount") == ("new@example.com", 0)
    recipients = [email.recipient for email in context.mailer.emails]
    assert recipients == ["ines@example.com", "new@example.com"]


def test_change_to_the_operators_own_account_is_refused_with_own_account(api, operator):
    assert set_freeze(api, operator, operator, False).json()["code"] == "own_account"


def test_frozen_wallet_is_refused_with_wallet_frozen(api, factory, operator, customer):
    salon = factory.create_salon(credit_limit_cents=100_000)
    order = factory.create_order(salon, customer)
    topup = create_topup(api, customer).json()

    set_freeze(api, operator, customer, True)

    responses = [
        pay_order(api, customer, order.id),
        pay_order(api, customer, order.id, card=factory.create_service_card(salon, customer)),
        create_topup(api, customer),
        confirm_topup(api, salon, topup),
        request_withdrawal(api, customer),
        delete_account(api, customer, PIN),
        api.post(customer, "/me/email/code", {"email": "new@example.com"}),
    ]
    assert [response.json()["code"] for response in responses] == ["wallet_frozen"] * 7


def test_customer_sees_the_freeze_before_paying(api, context, operator, customer, order):
    set_freeze(api, operator, customer, True)

    [option] = api.get(customer, f"/orders/{order.id}/payment-options").json()["options"]

    assert option["refusal"]["code"] == "wallet_frozen"
    assert api.get(customer, "/wallet/overview").json()["isFrozen"] is True
    assert context.mailer.emails[-1].subject == "Your Plait card is frozen"


def test_frozen_wallet_receives_a_refund(api, factory, operator, salon, customer, order):
    pay_order(api, customer, order.id)
    set_freeze(api, operator, customer, True)

    refund_order(api, salon.owner, order.id)

    assert factory.get_balance(customer) == 10_000


def test_pending_withdrawal_of_a_frozen_wallet_is_flagged(api, factory, operator, customer):
    for holder in (factory.create_customer(balance_cents=100), customer):
        request_withdrawal(api, holder)

    set_freeze(api, operator, customer, True)

    withdrawals = api.get(operator, "/operator/refund-requests").json()["items"]
    assert [withdrawal["isWalletFrozen"] for withdrawal in withdrawals] == [True, False]


def test_released_wallet_pays(api, operator, customer, order):
    for is_frozen in (True, False):
        set_freeze(api, operator, customer, is_frozen)

    assert pay_order(api, customer, order.id).is_success
