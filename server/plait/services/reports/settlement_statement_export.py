from sqlalchemy import select

from plait.enums import SettlementKind
from plait.models.settlement import SettlementEntry
from plait.rules.branch_time import convert_to_local_time, get_branch_day
from plait.rules.spreadsheets import Cell, Spreadsheet, convert_to_units
from plait.schemas.settlement import SettlementPeriod
from plait.services.common import access
from plait.services.common.salon_dates import get_salon_time_zone
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.reports.export_limits import check_export_size
from plait.services.settlement import statements as settlement_statements

_SETTLEMENT_STATEMENT_HEADER = (
    "Date",
    "Type",
    "Amount",
    "Owed to salon",
    "Details",
    "Branch",
    "Bill ID",
)
_KIND_LABELS = {
    SettlementKind.PAYMENT: "Payment",
    SettlementKind.REFUND: "Refund",
    SettlementKind.COUNTER_TOPUP: "Top-up",
    SettlementKind.TRANSFER: "Transfer",
}


@read_only
def export_settlement_statement(
    work: UnitOfWork, *, actor_id: str, salon_id: str, period: SettlementPeriod
) -> Spreadsheet:
    """Return the opening settlement balance, then each line with the balance after it."""
    owner = access.require_salon_owner(work, actor_id, salon_id)
    time_zone = get_salon_time_zone(work, salon_id)
    owed_cents = settlement_statements.get_opening_cents(work, salon_id, period, time_zone)
    is_in_period = settlement_statements.build_period_filter(salon_id, period, time_zone)
    check_export_size(work, select(SettlementEntry.id).where(is_in_period))
    lines = settlement_statements.load_lines(work, is_in_period)

    opening_amount = convert_to_units(owed_cents)
    rows: list[list[Cell]] = [
        [period.from_date, "Opening balance", opening_amount, opening_amount, None, None, None]
    ]
    for line in reversed(lines):
        owed_cents += line.amount_cents
        rows.append(
            [
                convert_to_local_time(line.created_at, time_zone),
                "Reversal" if line.is_reversal else _KIND_LABELS[line.kind],
                convert_to_units(line.amount_cents),
                convert_to_units(owed_cents),
                f"Reference {line.reference}" if line.reference else line.customer_name,
                line.branch_name,
                line.order_id,
            ]
        )
    to_date = period.to_date or get_branch_day(work.now, time_zone)
    first_day = get_branch_day(lines[-1].created_at, time_zone) if lines else to_date
    name_parts = (owner.salon.name, "statement", period.from_date or first_day, to_date)
    return Spreadsheet(name_parts, _SETTLEMENT_STATEMENT_HEADER, rows)
