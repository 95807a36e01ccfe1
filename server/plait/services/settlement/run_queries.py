"""Settlement runs as the operator reads them, and the payment list for the bank."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import contains_eager, joinedload

from plait.enums import ApplicationStatus
from plait.models.salons import Salon
from plait.models.settlement import (
    SalonAccount,
    SalonApplication,
    SettlementEntry,
    SettlementRun,
    SettlementRunItem,
)
from plait.rules.spreadsheets import Cell, Spreadsheet, convert_to_units
from plait.schemas.base import Page, PageQuery
from plait.schemas.settlement import (
    RunItemResponse,
    RunItemStatus,
    SettlementRunResponse,
    SettlementRunSummary,
)
from plait.services.common import access
from plait.services.common.pagination import NEWEST_FIRST, fetch_page
from plait.services.common.unit_of_work import UnitOfWork, read_only

_PAYMENT_LIST_HEADER = ("Beneficiary", "IBAN", "Amount", "Currency", "Reference", "Salon")


@read_only
def list_runs(work: UnitOfWork, *, actor_id: str, query: PageQuery) -> Page[SettlementRunSummary]:
    access.require_operator(work, actor_id)
    return fetch_page(
        work,
        select(SettlementRun),
        query,
        sort_column=SettlementRun.cutoff_at,
        sort_order=NEWEST_FIRST,
        id_column=SettlementRun.id,
        build_item=SettlementRunSummary.model_validate,
    )


@read_only
def get_run(work: UnitOfWork, *, actor_id: str, run_id: str) -> SettlementRunResponse:
    return load_run_response(work, actor_id, run_id)


@read_only
def export_payment_list(work: UnitOfWork, *, actor_id: str, run_id: str) -> Spreadsheet:
    """Return one row for each transfer to a salon that `actor_id` can still mark paid."""
    run = load_run_response(work, actor_id, run_id)
    currency_code = work.context.settings.currency_code
    rows: list[list[Cell]] = [
        [
            item.legal_name,
            item.iban,
            convert_to_units(item.amount_cents),
            currency_code,
            item.remittance_text,
            item.salon_name,
        ]
        for item in run.items
        if item.can_mark_paid and item.amount_cents > 0 and not item.is_withheld
    ]
    return Spreadsheet(("payment-list", str(run.number)), _PAYMENT_LIST_HEADER, rows)


def load_run_response(work: UnitOfWork, actor_id: str, run_id: str) -> SettlementRunResponse:
    access.require_operator(work, actor_id)
    run = work.get_row(SettlementRun, run_id)
    own_salon_id = access.find_employer_id(work, actor_id)
    applications = load_payable_applications(work)
    return SettlementRunResponse(
        **dict(SettlementRunSummary.model_validate(run)),
        items=[
            _build_item_response(run, item, own_salon_id, applications)
            for item in load_items(work, run_id)
        ],
    )


def load_items(work: UnitOfWork, run_id: str) -> Sequence[SettlementRunItem]:
    """Return the items by salon name, with the rows that `get_item_status` reads."""
    return work.session.scalars(
        select(SettlementRunItem)
        .join(SettlementRunItem.account)
        .join(SalonAccount.salon)
        .where(SettlementRunItem.run_id == run_id)
        .options(
            contains_eager(SettlementRunItem.account)
            .contains_eager(SalonAccount.salon)
            .joinedload(Salon.owner),
            joinedload(SettlementRunItem.entry).joinedload(SettlementEntry.reversal),
        )
        .order_by(Salon.name, Salon.id)
        .execution_options(populate_existing=True)
    ).all()


def load_payable_applications(work: UnitOfWork) -> dict[str, SalonApplication]:
    """Return the approved application of each participating salon, by salon id."""
    statement = (
        select(SalonApplication)
        .join(Salon)
        .where(SalonApplication.status == ApplicationStatus.APPROVED, Salon.participating)
    )
    return {application.salon_id: application for application in work.session.scalars(statement)}


def is_withheld(item: SettlementRunItem, applications: dict[str, SalonApplication]) -> bool:
    """Return whether the item's bank account is no longer payable.

    Such an item stays due, because the bank may have paid an earlier export of the list.
    """
    application = applications.get(item.salon_id)
    return item.owed_cents > 0 and (application is None or application.iban != item.iban)


def get_item_status(run: SettlementRun, item: SettlementRunItem) -> RunItemStatus:
    is_on_hold = item.owed_cents > 0 and item.iban is None
    if run.closed_at is None and item.outstanding_cents:
        return RunItemStatus.ON_HOLD if is_on_hold else RunItemStatus.DUE
    return RunItemStatus.PAID if item.entry and item.entry.is_in_effect else RunItemStatus.SKIPPED


def build_remittance_text(run: SettlementRun, salon_id: str) -> str:
    """Return the text that identifies a salon's transfer on both bank statements."""
    return f"PLAIT-{run.number}-{salon_id[-8:].upper()}"


def _build_item_response(
    run: SettlementRun,
    item: SettlementRunItem,
    own_salon_id: str | None,
    applications: dict[str, SalonApplication],
) -> RunItemResponse:
    status = get_item_status(run, item)
    amount_cents, reference = item.owed_cents, None
    if status in (RunItemStatus.DUE, RunItemStatus.ON_HOLD):
        amount_cents = item.outstanding_cents
    elif status is RunItemStatus.PAID and item.entry:
        amount_cents, reference = -item.entry.salon_cents, item.entry.reference
    return RunItemResponse(
        salon_id=item.salon_id,
        salon_name=item.account.salon.name,
        legal_name=item.legal_name,
        iban=item.iban,
        remittance_text=build_remittance_text(run, item.salon_id),
        status=status,
        amount_cents=amount_cents,
        reference=reference,
        is_withheld=status is RunItemStatus.DUE and is_withheld(item, applications),
        can_mark_paid=status is RunItemStatus.DUE and item.salon_id != own_salon_id,
    )
