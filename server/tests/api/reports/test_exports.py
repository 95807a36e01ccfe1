import csv
from codecs import BOM_UTF8
from datetime import date
from io import BytesIO, StringIO

import pytest
from python_calamine import CalamineWorkbook

from plait.models.salons import Salon
from plait.routes.spreadsheets import XLSX_MEDIA_TYPE
from tests.support.api_client import select_fields
from tests.support.operator import record_transfer
from tests.support.orders import refund_order
from tests.support.reports import (
    TODAY,
    close_day,
    request_export,
    sell_at_counter,
    sell_card,
    sell_from_balance,
    sell_lines,
)

SALON_EXPORTS = ["members", "transactions", "order-lines", "statement"]


def read_rows(response):
    text = response.raise_for_status().content.decode("utf-8-sig")
    return list(csv.DictReader(StringIO(text, newline="")))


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
            "Card service": "Cut",
            "Card expiry": "",
            "Member ID": customer.id,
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
            "Revenue": "50.00",
            "Tip": "0.00",
            "Tax": "0.00",
            "Refund reason": "",
            "Receipt": "1",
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


def test_settlement_statement_rows_have_a_running_balance(api, factory, salon, clock):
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


def test_day_close_total_row_has_the_cash_count(api, salon):
    close_day(api, salon, countedCents=9800)

    [row] = read_rows(api.get(salon.owner, f"/branches/{salon.branch.id}/exports/day-close"))

    fields = select_fields(row, "Cash expected", "Cash counted", "Difference", "Closed by")
    assert fields == ("100.00", "98.00", "-2.00", "Camille")


@pytest.mark.parametrize("name", ["transactions", "order-lines"])
def test_refund_is_a_negative_row_on_its_own_day(api, factory, salon, clock, name):
    order = sell_lines(api, factory, salon, [{"productName": "Dryer", "priceCents": 15_000}])
    clock.advance_time(days=1)
    refund_order(api, salon.owner, order["id"])

    [row] = read_rows(request_export(api, salon, name, fromDate="2027-01-12"))

    assert select_fields(row, "Business day", "Type", "Paid") == ("2027-01-12", "Refund", "-150.00")


def test_line_taxes_add_up_to_the_tax_on_the_receipt(api, factory, salon):
    factory.update_row(Salon, salon.id, tax_rate_basis_points=2000)
    cut = {"serviceId": salon.service.id, "priceCents": 7000, "priceReason": "Regular"}
    comb = {
        "productName": "Comb",
        "priceCents": 1000,
        "staffId": factory.create_staff(salon).staff_id,
    }
    order = sell_lines(api, factory, salon, [cut, comb], method="cash", tipCents=500)

    rows = read_rows(request_export(api, salon, "order-lines"))

    columns = ("Line", "Stylist", "Listed price", "Paid", "Revenue", "Tax", "Paid by")
    assert order["taxCents"] == 1333
    assert [select_fields(row, *columns) for row in rows] == [
        ("Service", "Camille", "80.00", "70.00", "70.00", "11.66", "Cash"),
        ("Product", "Maya", "10.00", "10.00", "10.00", "1.67", "Cash"),
        ("Tip", "Camille", "5.00", "5.00", "0.00", "0.00", "Cash"),
    ]


def test_xlsx_export_has_typed_cells_and_names_the_salon_branch_and_period(api, factory, salon):
    sell_at_counter(api, factory, salon)

    response = api.get(
        salon.owner,
        f"/salons/{salon.id}/exports/transactions?fromDate=2027-01-01",
        headers={"Accept": XLSX_MEDIA_TYPE},
    )

    sheet = CalamineWorkbook.from_filelike(BytesIO(response.content)).get_sheet_by_index(0)
    row = dict(zip(*sheet.to_python(), strict=True))
    assert select_fields(row, "Business day", "Paid") == (date(2027, 1, 11), 80)
    assert response.headers["Content-Disposition"] == (
        "attachment; filename=Atelier-Lune_Marais_transactions_2027-01-01_2027-01-11.xlsx"
    )
