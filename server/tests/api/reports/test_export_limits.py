from datetime import timedelta

import pytest
from sqlalchemy import insert, select

from plait.models.base import generate_id
from plait.models.orders import Order, OrderLine
from plait.models.settlement import SettlementEntry
from plait.services.reports.export_limits import MAX_EXPORT_ROW_COUNT
from tests.support.operator import record_transfer
from tests.support.reports import request_export, sell_at_counter


def exceed_row_limit(factory, model, **columns):
    """Insert `MAX_EXPORT_ROW_COUNT` copies of the only row of `model`."""

    def insert_copies(work):
        row = {**work.session.execute(select(model.__table__)).mappings().one(), **columns}
        copies = [row | {"id": generate_id()} for _ in range(MAX_EXPORT_ROW_COUNT)]
        work.session.execute(insert(model.__table__), copies)

    factory.run_transaction(insert_copies)


@pytest.mark.parametrize(
    ("name", "model", "columns"),
    [("transactions", Order, {"receipt_number": None}), ("order-lines", OrderLine, {})],
)
def test_export_above_the_row_limit_is_refused_with_export_too_large(
    api, factory, salon, name, model, columns
):
    sell_at_counter(api, factory, salon)
    exceed_row_limit(factory, model, **columns)

    assert request_export(api, salon, name).json()["code"] == "export_too_large"


def test_settlement_statement_above_the_row_limit_is_refused_with_export_too_large(
    api, factory, operator, salon
):
    record_transfer(api, operator, salon, "from_salon", 500)
    exceed_row_limit(factory, SettlementEntry)

    assert request_export(api, salon, "statement").json()["code"] == "export_too_large"


def test_rows_outside_the_period_do_not_count(api, factory, salon):
    sell_at_counter(api, factory, salon)
    exceed_row_limit(factory, OrderLine)
    next_day = factory.now.date() + timedelta(days=1)

    assert request_export(api, salon, "order-lines", fromDate=str(next_day)).status_code == 200
