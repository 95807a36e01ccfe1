"""What identifies a salon to the operator: its owner, branches and applications."""

from sqlalchemy import exists, select
from sqlalchemy.orm import joinedload

from plait.enums import ApplicationStatus
from plait.models.salons import Branch, Salon
from plait.models.settlement import SalonAccount, SalonApplication
from plait.schemas.base import Page, PageQuery
from plait.schemas.operator import (
    BranchAddressResponse,
    OperatorSalonResponse,
    PendingApplicationResponse,
)
from plait.services.common import access
from plait.services.common.pagination import NEWEST_FIRST, fetch_page
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.salons.applications import load_approval
from plait.services.settlement.balances import build_settlement_balance_response


@read_only
def get_salon(work: UnitOfWork, *, actor_id: str, salon_id: str) -> OperatorSalonResponse:
    access.require_operator(work, actor_id)
    return load_salon_response(work, actor_id, work.get_row(SalonAccount, salon_id))


@read_only
def list_pending_applications(
    work: UnitOfWork, *, actor_id: str, query: PageQuery
) -> Page[PendingApplicationResponse]:
    access.require_operator(work, actor_id)
    return fetch_page(
        work,
        select(SalonApplication)
        .filter_by(status=ApplicationStatus.PENDING)
        .options(joinedload(SalonApplication.salon)),
        query,
        sort_column=SalonApplication.created_at,
        sort_order=NEWEST_FIRST,
        id_column=SalonApplication.id,
        build_item=_build_pending_application,
    )


def load_salon_response(
    work: UnitOfWork, actor_id: str, account: SalonAccount
) -> OperatorSalonResponse:
    salon = account.salon
    branches = work.session.scalars(
        select(Branch).where(Branch.salon_id == salon.id, Branch.active).order_by(Branch.id)
    ).all()
    is_name_taken = exists().where(
        Salon.search_key == salon.search_key, Salon.id != salon.id, Salon.participating
    )
    return OperatorSalonResponse(
        **dict(build_settlement_balance_response(account)),
        owner_name=salon.owner.display_name,
        owner_email=salon.owner.email,
        branches=[BranchAddressResponse.model_validate(branch) for branch in branches],
        approval=load_approval(work, salon),
        has_duplicate_name=work.session.scalars(select(is_name_taken)).one(),
        is_own_salon=access.find_employer_id(work, actor_id) == salon.id,
    )


def _build_pending_application(application: SalonApplication) -> PendingApplicationResponse:
    return PendingApplicationResponse(
        id=application.id,
        salon_id=application.salon_id,
        salon_name=application.salon.name,
        salon_status=application.salon.status,
        legal_name=application.legal_name,
        created_at=application.created_at,
    )
