import csv
from codecs import BOM_UTF8
from io import StringIO

import pytest

from tests.support.operator import record_transfer
from tests.support.orders import refund_order
from tests.support.reports import TODAY, sell_at_counter, sell_card, sell_from_balance

SALON_EXPORTS = ["members", "transactions", "statement"]


def read_rows(response):
    text = response.raise_for_status().content.decode("utf-8-sig")
    return list(csv.DictReader(StringIO(text, newline="")))


def request_export(api, salon, name, *, account=None, **params):
    return api.get(account or salon.owner, f"/salons/{salon.id}/exports/{name}", params=params)


@pytest.mark.parametrize("name", SALON_EXPORTS)
def test_export_is_csv_with_a_byte_order_mark(api, salon, name):
    response = request_export(api, salon, name)

    assert response.headers["content-type"] == "text/csv; charset=utf-8"
    assert response.content.startswith(BOM_UTF8)


@pytest.mark.parametrize("name", SALON_EXPORTS)
def test_cashier_cannot_export(api, factory, salon, name):
    cashier = factory.create_staff(salon, is_cashier=True)

    assert request_export(api, salon, name, account=cashier).status_code == 403


def test_member_row_has_no_email_balance_or_full_phone(api, factory, salon):
    customer = factory.create_customer(phone="+1 (202) 555-0142", balance_cents=12_300)
    factory.create_member(salon, customer)
    factory.create_service_card(salon, customer, uses_left=4)
    factory.create_guest(factory.create_salon())

    assert read_rows(request_export(api, salon, "members")) == [
        {
            "Name": "Inès Morel",
            "Phone ending": "•••• 0142",
            "Guest phone": "",
            "Type": "Account",
            "Note": "",
            "Member since": TODAY,
            "Last visit": "",
            "Card visits left": "4",
        }
    ]


def test_guest_phone_is_complete_and_stays_text(api, factory, salon):
    factory.create_guest(salon, phone="0612345678")

    [row] = read_rows(request_export(api, salon, "members"))

    assert row["Guest phone"] == "'+33 6 12 34 56 78"


@pytest.mark.parametrize(("name", "column"), [("members", "Name"), ("transactions", "Customer")])
def test_name_that_resembles_a_formula_stays_text(api, factory, salon, name, column):
    sell_at_counter(api, factory, salon, customer=factory.create_guest(salon, display_name="=1+1"))

    [row] = read_rows(request_export(api, salon, name))

    assert row[column] == "'=1+1"


def test_transaction_row_has_local_time_and_numeric_amounts(api, factory, salon):
    order_id = sell_from_balance(api, factory, salon, coupon_columns={"value": 1000})
    refund_order(api, salon.owner, order_id)

    assert read_rows(request_export(api, salon, "transactions")) == [
        {
            "Business day": TODAY,
            "Paid at": f"{TODAY} 12:00",
            "Branch": "Marais",
            "Customer": "Inès Morel",
            "Type": "Services",
            "Services": "Cut (Camille)",
            "Paid by": "Balance with coupon",
            "Discount": "10.00",
            "Paid": "50.00",
            "Refunded": "50.00",
            "Refund day": TODAY,
            "Refund reason": "Uneven fringe",
            "Bill ID": order_id,
        }
    ]


def test_transaction_export_applies_the_list_filters(api, factory, salon, clock):
    sell_at_counter(api, factory, salon)
    clock.advance_time(days=1)
    sell_from_balance(api, factory, salon)
    expected_id = sell_at_counter(api, factory, salon)

    response = request_export(api, salon, "transactions", paidBy="counter", fromDate="2027-01-12")

    assert [row["Bill ID"] for row in read_rows(response)] == [expected_id]


def test_statement_runs_from_the_opening_balance_to_the_position(api, factory, salon, clock):
    sell_from_balance(api, factory, salon)
    clock.advance_time(days=1)
    sell_from_balance(api, factory, salon)
    record_transfer(
        api, factory.create_customer(is_operator=True), salon, "to_salon", 10_000, "0042"
    )

    rows = read_rows(request_export(api, salon, "statement", fromDate="2027-01-12"))

    assert [(row["Type"], row["Amount"], row["Owed to salon"], row["Details"]) for row in rows] == [
        ("Opening balance", "60.00", "60.00", ""),
        ("Payment", "60.00", "120.00", "Inès Morel"),
        ("Transfer", "-100.00", "20.00", "Reference 0042"),
    ]


def test_day_close_has_a_row_per_cashier_and_a_total(api, factory, salon):
    sell_at_counter(api, factory, salon, cashier=factory.create_staff(salon))
    sell_card(api, factory, salon)

    rows = read_rows(api.get(salon.owner, f"/branches/{salon.branch.id}/exports/day-close"))

    assert [(row["Cashier"], row["Total"]) for row in rows] == [
        ("Camille", "500.00"),
        ("Maya", "80.00"),
        ("All cashiers", "580.00"),
    ]
