import pytest

from plait.models.audit import AuditEntry
from plait.models.members import Member
from plait.models.orders import Order, ServiceCard
from plait.models.wallets import Transaction
from tests.support.api_client import select_fields
from tests.support.operator import update_terms
from tests.support.orders import issue_card, pay_at_counter, pay_order


@pytest.fixture
def member(factory, salon):
    customer = factory.create_customer(balance_cents=100000)
    factory.create_member(salon, customer)
    return customer


def test_counter_sale_creates_the_card_at_once(api, salon, member):
    response = issue_card(api, salon, member, priceCents=50000, expiresAt="2027-09-30")

    [card] = api.get(member, "/me/service-cards").json()
    assert select_fields(response.json(), "status", "totalCents", "serviceCardId") == (
        "paid",
        50000,
        card["id"],
    )
    assert (card["usesLeft"], card["expiresAt"]) == (10, "2027-09-30")


def test_price_defaults_to_uses_times_the_member_price(api, salon, member):
    quote = api.get(salon.owner, f"/services/{salon.service.id}/card-price?usesTotal=10")

    assert quote.json()["priceCents"] == 60000
    assert issue_card(api, salon, member).json()["totalCents"] == 60000


def test_price_of_zero_is_not_replaced_by_the_default(api, salon, member):
    assert issue_card(api, salon, member, priceCents=0).json()["totalCents"] == 0


def test_billed_card_exists_once_it_is_paid(api, factory, salon, member):
    order_id = issue_card(api, salon, member, paidBy="balance").json()["id"]
    assert factory.list_rows(ServiceCard) == []

    response = pay_order(api, member, order_id)

    [transaction] = factory.list_rows(Transaction, order_id=order_id)
    assert response.json()["cardUsesLeft"] == 10
    assert (transaction.type, transaction.amount_cents) == ("card_purchase", -60000)


def test_billed_card_cannot_be_bought_after_its_expiry(api, factory, clock, salon, member):
    order_id = issue_card(api, salon, member, paidBy="balance", expiresAt="2027-01-11").json()["id"]
    clock.advance_time(days=1)

    assert pay_order(api, member, order_id).json()["code"] == "service_card_expired"
    assert factory.get_balance(member) == 100000


def test_neither_a_coupon_nor_a_card_pays_a_card_sale(api, factory, salon, member):
    order_id = issue_card(api, salon, member, paidBy="balance").json()["id"]
    coupon = factory.create_user_coupon(salon, member)
    card = factory.create_service_card(salon, member)

    assert pay_order(api, member, order_id, coupon=coupon).json()["code"] == "not_for_card_sale"
    assert pay_order(api, member, order_id, card=card).json()["code"] == "not_for_card_sale"


def test_card_sale_is_audited(api, factory, salon, member):
    issue_card(api, salon, member)

    [entry] = factory.list_rows(AuditEntry, action="card_issued")
    assert (entry.actor_id, entry.amount_cents) == (salon.owner.id, 60000)


def test_card_sale_is_not_a_visit(api, factory, salon, member):
    issue_card(api, salon, member)

    assert factory.get_row(Member, (salon.id, member.id)).last_visit_at is None


def test_guest_cannot_be_billed_for_a_card(api, factory, salon):
    response = issue_card(api, salon, factory.create_guest(salon), paidBy="balance")

    assert response.json()["code"] == "guest_has_no_wallet"
    assert factory.list_rows(Order) == []


@pytest.mark.parametrize(
    "fields",
    [{"usesTotal": 0}, {"usesTotal": 101}, {"priceCents": -1}, {"expiresAt": "2027-01-10"}],
)
def test_invalid_card_terms_name_their_field(api, salon, member, fields):
    assert issue_card(api, salon, member, **fields).json()["fieldErrors"].keys() == fields.keys()


def test_stylist_can_neither_issue_a_card_nor_take_its_payment(api, factory, salon, member):
    stylist = factory.create_staff(salon)
    order_id = issue_card(api, salon, member, paidBy="balance").json()["id"]

    assert issue_card(api, salon, member, staff=stylist).status_code == 403
    assert pay_at_counter(api, stylist, order_id).status_code == 403


def test_cashier_issues_cards_except_to_their_own_account(api, factory, salon, member):
    cashier = factory.create_staff(salon, is_cashier=True)
    factory.create_member(salon, cashier)

    assert issue_card(api, salon, member, staff=cashier).is_success
    assert issue_card(api, salon, cashier, staff=cashier).status_code == 403


def test_owner_issues_a_card_to_their_own_account(api, factory, salon):
    factory.create_member(salon, salon.owner)

    assert issue_card(api, salon, salon.owner).is_success


def test_card_sale_from_the_balance_is_refused_with_salon_suspended(api, salon, member, operator):
    update_terms(api, operator, salon, participating=False)

    assert issue_card(api, salon, member, paidBy="balance").json().get("code") == "salon_suspended"


def test_counter_sale_records_its_method(api, salon, member):
    assert issue_card(api, salon, member, method="bank_card").json()["counterMethod"] == "bank_card"


def test_sale_at_another_price_than_expected_is_refused_with_amount_changed(
    api, factory, salon, member
):
    error = issue_card(api, salon, member, expectedAmountCents=50000).json()

    assert (error["code"], error["details"]) == ("amount_changed", {"amountCents": 60000})
    assert factory.list_rows(ServiceCard) == []


def test_free_card_is_audited_with_its_visits_and_listed_price(api, factory, salon, member):
    [line] = issue_card(api, salon, member, usesTotal=100, priceCents=0).json()["lines"]

    [entry] = factory.list_rows(AuditEntry, action="card_issued")
    assert (entry.detail, entry.amount_cents, entry.previous_amount_cents) == (
        "100 × Cut",
        0,
        600_000,
    )
    assert (line["listedPriceCents"], line["priceCents"]) == (600_000, 0)


def test_can_issue_card_needs_a_cashier_and_another_customer(api, factory, salon, member):
    stylist, cashier = factory.create_staff(salon), factory.create_staff(salon, is_cashier=True)
    factory.create_member(salon, cashier)

    flags = [
        api.get(staff, f"/salons/{salon.id}/members/{customer.id}").json()["canIssueCard"]
        for staff, customer in [(cashier, member), (stylist, member), (cashier, cashier)]
    ]

    assert flags == [True, False, False]
