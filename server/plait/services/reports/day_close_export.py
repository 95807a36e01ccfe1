from datetime import date

from plait.models.salons import Branch
from plait.rules.spreadsheets import Cell, Spreadsheet, convert_to_units
from plait.schemas.day_close import CashierTotals, DayCloseResponse
from plait.services.common import access
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.reports.day_close import load_day_close

_HEADER = (
    *("Business day", "Branch", "Cashier"),
    *("Counter payments", "Service card sales", "Top-ups", "Counter refunds", "Total"),
    *("Cash", "Bank card", "Not recorded"),
    *("Plait balance", "Cash at opening", "Cash expected", "Cash counted", "Difference"),
    "Closed by",
)


@read_only
def export_day_close(
    work: UnitOfWork, *, actor_id: str, branch_id: str, day: date | None
) -> Spreadsheet:
    """Return a row for each cashier, then their total with the cash count."""
    staff = access.require_branch_cashier(work, actor_id, branch_id)
    branch = work.get_row(Branch, branch_id)
    report = load_day_close(work, staff, branch, day)

    def build_row(label: str, totals: CashierTotals | DayCloseResponse) -> list[Cell]:
        amounts = (
            totals.payment_cents,
            totals.card_sale_cents,
            totals.topup_cents,
            totals.refund_cents,
            totals.total_cents,
            totals.methods.cash_cents,
            totals.methods.bank_card_cents,
            totals.methods.unrecorded_cents,
        )
        return [report.day, branch.name, label, *map(convert_to_units, amounts)]

    operator_name = work.context.settings.operator_name
    rows = [build_row(cashier.name or operator_name, cashier) for cashier in report.cashiers]
    total_row = [*build_row("All cashiers", report), convert_to_units(report.methods.wallet_cents)]
    if count := report.cash_count:
        amounts = (
            report.opening_cents,
            count.expected_cents,
            count.counted_cents,
            count.difference_cents,
        )
        total_row += [*map(convert_to_units, amounts), count.staff_name]
    name_parts = (branch.salon.name, branch.name, "day close", report.day)
    return Spreadsheet(name_parts, _HEADER, [*rows, total_row])
