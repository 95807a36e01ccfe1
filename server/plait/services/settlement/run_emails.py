"""The settlement statement that each owner is mailed when a run starts."""

from collections import Counter, defaultdict
from collections.abc import Sequence

import structlog
from sqlalchemy import select

from plait.context import AppContext
from plait.enums import SettlementKind
from plait.models.settlement import SettlementEntry, SettlementRun, SettlementRunItem
from plait.rules.branch_time import convert_to_local_time
from plait.rules.ibans import format_iban
from plait.services.common.aggregates import build_integer_sum
from plait.services.common.amounts import format_money
from plait.services.common.operator_emails import send_owner_email
from plait.services.common.salon_dates import load_salon_time_zones
from plait.services.common.unit_of_work import UnitOfWork, transactional
from plait.services.settlement.run_queries import build_remittance_text, load_items


def email_settlement_statements(context: AppContext, run_id: str) -> None:
    """Background task."""
    try:
        _send_emails(context, run_id)
    except Exception:
        # The executor would store the exception in a future that no caller reads.
        structlog.get_logger().exception("settlement_statement_emails_failed", run_id=run_id)


@transactional
def _send_emails(work: UnitOfWork, run_id: str) -> None:
    run = work.get_row(SettlementRun, run_id)
    items = load_items(work, run_id)
    totals_by_salon_id = _sum_period_entries(work, run, items)
    time_zones = load_salon_time_zones(work, [item.salon_id for item in items])
    for item in items:
        salon = item.account.salon
        cutoff_at = convert_to_local_time(run.cutoff_at, time_zones[salon.id])
        paragraphs = [
            f"Statement for {salon.name}, up to {cutoff_at:%d %B %Y at %H:%M}.",
            _format_totals(work, item.owed_cents, totals_by_salon_id[item.salon_id]),
            _describe_transfer(work, run, item),
            "You will find every line in the app, under Reports, then Statement.",
        ]
        subject = f"Statement {run.number} for {salon.name}"
        send_owner_email(work, salon, subject=subject, body="\n\n".join(paragraphs))


def _sum_period_entries(
    work: UnitOfWork, run: SettlementRun, items: Sequence[SettlementRunItem]
) -> dict[str, Counter[SettlementKind]]:
    """Return each salon's totals by kind, from the previous run's cut-off to that of `run`."""
    group_columns = (SettlementEntry.salon_id, SettlementEntry.kind)
    statement = (
        select(*group_columns, build_integer_sum(SettlementEntry.salon_cents))
        .where(SettlementEntry.salon_id.in_([item.salon_id for item in items]))
        .where(SettlementEntry.created_at <= run.cutoff_at)
        .group_by(*group_columns)
    )
    previous_cutoff = select(SettlementRun.cutoff_at).filter_by(number=run.number - 1)
    if previous_cutoff_at := work.session.scalar(previous_cutoff):
        statement = statement.where(SettlementEntry.created_at > previous_cutoff_at)
    totals: dict[str, Counter[SettlementKind]] = defaultdict(Counter)
    for salon_id, kind, cents in work.session.execute(statement):
        totals[str(salon_id)][kind] = cents
    return totals


def _format_totals(work: UnitOfWork, closing_cents: int, totals: Counter[SettlementKind]) -> str:
    cents_by_label = {
        "Opening balance": closing_cents - totals.total(),
        "Paid from Plait balances": totals[SettlementKind.PAYMENT],
        "Refunds": totals[SettlementKind.REFUND],
        "Top-ups you took": totals[SettlementKind.COUNTER_TOPUP],
        "Bank transfers": totals[SettlementKind.TRANSFER],
        "Closing balance": closing_cents,
    }
    return "\n".join(
        f"{label}: {format_money(work, cents)}" for label, cents in cents_by_label.items()
    )


def _describe_transfer(work: UnitOfWork, run: SettlementRun, item: SettlementRunItem) -> str:
    settings = work.context.settings
    amount = format_money(work, abs(item.owed_cents))
    reference = build_remittance_text(run, item.salon_id)
    if item.owed_cents < 0:
        lines = [f"You owe {amount}. Please pay it by bank transfer to {settings.operator_name}."]
        if settings.operator_iban:
            lines.append(f"IBAN: {format_iban(settings.operator_iban)}")
        return "\n".join([*lines, f"Reference: {reference}"])
    if item.iban:
        return f"We will pay {amount} to your account ending in {item.iban[-4:]}, as {reference}."
    if item.account.salon.participating:
        return (
            f"We owe you {amount}, but have no approved bank account to pay it to. "
            "Add yours in the app, under Me, then Business details."
        )
    return f"We owe you {amount}. It is on hold while your salon is suspended."
