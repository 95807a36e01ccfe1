"""A salon's transactions, and their lines, as spreadsheets. Both are oldest first."""

from collections.abc import Iterator
from datetime import date
from typing import NamedTuple

from sqlalchemy import select, union_all

from plait.enums import CounterMethod, OrderKind, OrderLineKind, PaymentSource
from plait.models.orders import OrderLine
from plait.models.salons import Branch
from plait.rules.branch_time import convert_to_local_time
from plait.rules.pricing import allocate_cents, calculate_included_tax
from plait.rules.spreadsheets import Cell, Spreadsheet, convert_to_units
from plait.schemas.reports import SalonTransactionKind, TransactionFilters
from plait.services.common import access
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.reports import transaction_rows
from plait.services.reports.export_limits import check_export_size
from plait.services.reports.scope import (
    ReportScope,
    load_calendar,
    load_staff_names,
    require_branch_ids,
)
from plait.services.reports.transaction_rows import TransactionKey, TransactionRow
from plait.services.reports.transactions import TransactionLine, load_lines

_COMMON_HEADER = ("Business day", "Paid at", "Branch", "Customer", "Type")
_TRANSACTION_HEADER = (
    *_COMMON_HEADER,
    *("Services", "Paid by", "Discount", "Paid", "Revenue", "Tip", "Tax"),
    *("Refund reason", "Receipt", "Bill ID"),
)
_LINE_HEADER = (
    *_COMMON_HEADER,
    *("Line", "Name", "Stylist", "Paid by", "Listed price", "Paid", "Revenue", "Tax"),
    *("Tax rate (%)", "Prepaid value", "Price reason", "Receipt", "Bill ID"),
)
_SOURCE_LABELS = {
    PaymentSource.BALANCE: "Balance",
    PaymentSource.COUPON_BALANCE: "Balance with coupon",
    PaymentSource.SERVICE_CARD: "Service card",
    PaymentSource.COUNTER: "Not recorded",
    CounterMethod.CASH: "Cash",
    CounterMethod.BANK_CARD: "Bank card",
}
_LINE_KIND_LABELS = {
    OrderLineKind.SERVICE: "Service",
    OrderLineKind.PRODUCT: "Product",
    OrderLineKind.TIP: "Tip",
}


class _ExportData(NamedTuple):
    name_parts: tuple[str | date, ...]
    rows: list[TransactionRow]
    lines: dict[TransactionKey, list[TransactionLine]]


@read_only
def export_transactions(
    work: UnitOfWork, *, actor_id: str, salon_id: str, filters: TransactionFilters
) -> Spreadsheet:
    data = _load_export_data(work, actor_id, salon_id, filters, "transactions")
    staff_names = load_staff_names(work, salon_id)
    rows = [_build_transaction_cells(row, data.lines[row.key], staff_names) for row in data.rows]
    return Spreadsheet(data.name_parts, _TRANSACTION_HEADER, rows)


@read_only
def export_order_lines(
    work: UnitOfWork, *, actor_id: str, salon_id: str, filters: TransactionFilters
) -> Spreadsheet:
    """Return a row for each paid line, and a negative one on the day of its refund."""
    data = _load_export_data(work, actor_id, salon_id, filters, "bill lines")
    staff_names = load_staff_names(work, salon_id)
    rows = [
        cells
        for row in data.rows
        for cells in _build_line_cells(row, data.lines[row.key], staff_names)
    ]
    return Spreadsheet(data.name_parts, _LINE_HEADER, rows)


def _load_export_data(
    work: UnitOfWork, actor_id: str, salon_id: str, filters: TransactionFilters, subject: str
) -> _ExportData:
    owner = access.require_salon_owner(work, actor_id, salon_id)
    branch_ids = require_branch_ids(owner, filters.branch_id)
    scope = ReportScope(branch_ids, filters.from_date, filters.to_date)
    statements = transaction_rows.select_transactions(filters)
    check_export_size(work, *statements, parameters=scope.parameters)
    union = union_all(*statements).subquery()
    order_ids = select(union.c.order_id)
    line_ids = select(OrderLine.id).where(OrderLine.order_id.in_(order_ids))
    check_export_size(work, line_ids, parameters=scope.parameters)
    rows = transaction_rows.load_rows(work, scope, union)

    to_date = filters.to_date or load_calendar(work, salon_id, filters.branch_id).branch_day
    from_date = filters.from_date or min((row.branch_day for row in rows), default=to_date)
    branch_name = (
        work.get_row(Branch, branch_ids[0]).name if len(branch_ids) == 1 else "all branches"
    )
    return _ExportData(
        name_parts=(owner.salon.name, branch_name, subject, from_date, to_date),
        rows=rows,
        lines=load_lines(work, scope, order_ids),
    )


def _build_transaction_cells(
    row: TransactionRow, lines: list[TransactionLine], staff_names: dict[str, str]
) -> list[Cell]:
    discount_cents = row.discount_cents if row.kind == SalonTransactionKind.PAYMENT else 0
    return [
        *_build_common_cells(row),
        ", ".join(f"{line.name} ({staff_names[line.staff_id]})" for line, _ in lines) or None,
        _SOURCE_LABELS[row.counter_method or row.paid_by],
        convert_to_units(discount_cents or 0),
        convert_to_units(row.amount_cents),
        convert_to_units(transaction_rows.sum_revenue([row])),
        convert_to_units(row.tip_cents),
        convert_to_units(sum(_allocate_tax(row, lines))),
        row.refund_reason,
        row.receipt_number,
        row.order_id,
    ]


def _build_line_cells(
    row: TransactionRow, lines: list[TransactionLine], staff_names: dict[str, str]
) -> Iterator[list[Cell]]:
    is_card_sale = row.order_kind is OrderKind.CARD_SALE
    rate = row.tax_rate_basis_points
    for line, tax_cents in zip(lines, _allocate_tax(row, lines), strict=True):
        order_line = line.order_line
        yield [
            *_build_common_cells(row),
            "Service card" if is_card_sale else _LINE_KIND_LABELS[order_line.kind],
            order_line.name,
            staff_names[order_line.staff_id],
            _SOURCE_LABELS[row.counter_method or row.paid_by],
            convert_to_units(_get_sign(row) * order_line.listed_price_cents),
            convert_to_units(line.amount_cents),
            convert_to_units(_get_revenue_cents(line)),
            convert_to_units(tax_cents),
            None if rate is None else convert_to_units(rate),
            convert_to_units(_get_sign(row) * order_line.prepaid_value_cents),
            order_line.price_reason,
            row.receipt_number,
            row.order_id,
        ]


def _build_common_cells(row: TransactionRow) -> list[Cell]:
    payment_label = "Service card sale" if row.order_kind is OrderKind.CARD_SALE else "Services"
    kind_labels = {
        SalonTransactionKind.PAYMENT: payment_label,
        SalonTransactionKind.REFUND: "Refund",
        SalonTransactionKind.TOPUP: "Top-up",
    }
    local_time = convert_to_local_time(row.occurred_at, row.time_zone)
    return [row.branch_day, local_time, row.branch_name, row.customer_name, kind_labels[row.kind]]


def _allocate_tax(row: TransactionRow, lines: list[TransactionLine]) -> list[int]:
    """Return each line's part of the tax, which is rounded once for `row` as on its receipt."""
    amounts = [abs(_get_revenue_cents(line)) for line in lines]
    tax_cents = calculate_included_tax(sum(amounts), row.tax_rate_basis_points or 0)
    return [_get_sign(row) * cents for cents in allocate_cents(tax_cents, amounts)]


def _get_revenue_cents(line: TransactionLine) -> int:
    return 0 if line.order_line.kind is OrderLineKind.TIP else line.amount_cents


def _get_sign(row: TransactionRow) -> int:
    return -1 if row.kind == SalonTransactionKind.REFUND else 1
