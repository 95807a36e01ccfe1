"""The public page of a salon. Its statements are built once, because every visitor runs them."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from plait.enums import ServiceCategory
from plait.errors.base import NotFoundError
from plait.models.coupons import Coupon
from plait.models.salons import Branch
from plait.models.settlement import SalonAccount
from plait.rules.coupon_issuance import ISSUABLE_STATUSES, MAX_CURRENT_COUPONS, get_coupon_status
from plait.rules.queue_snapshot import QueueSnapshot
from plait.rules.topups import MIN_TOPUP_CENTS
from plait.schemas.branches import OpeningHoursInterval
from plait.schemas.coupons import CouponOfferResponse
from plait.schemas.discovery import (
    BranchLocationResponse,
    PublicBranchResponse,
    PublicSalonResponse,
    SalonDetailResponse,
)
from plait.schemas.photos import build_photo_url
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.discovery.branch_statuses import build_branch_status
from plait.services.discovery.public_stylists import build_stylist_response, load_public_stylists
from plait.services.queue.snapshots import load_snapshots
from plait.services.salons import catalog

_SELECT_ACTIVE_BRANCHES = (
    select(Branch)
    .where(Branch.salon_id == bindparam("salon_id"), Branch.active)
    .order_by(Branch.id)
)
_SELECT_UNEXPIRED_COUPONS = (
    select(Coupon)
    .where(Coupon.salon_id == bindparam("salon_id"), Coupon.valid_to >= bindparam("local_date"))
    .where(Coupon.active)
    .order_by(Coupon.valid_to, Coupon.id)
    .limit(MAX_CURRENT_COUPONS)
)


@read_only
def get_salon_detail(
    work: UnitOfWork, *, salon_id: str, branch_id: str | None
) -> SalonDetailResponse:
    """Return the salon at `branch_id`, which defaults to its oldest active branch."""
    account = work.session.get(SalonAccount, salon_id, options=[joinedload(SalonAccount.salon)])
    if account is None:
        raise NotFoundError
    salon = PublicSalonResponse(
        id=salon_id,
        name=account.salon.name,
        participating=account.salon.participating,
        takes_topups=account.available_credit_cents >= MIN_TOPUP_CENTS,
    )
    branches = work.session.scalars(_SELECT_ACTIVE_BRANCHES, {"salon_id": salon_id}).all()
    branch, stylists = None, []
    if selected_branch := _select_branch(branches, branch_id):
        snapshot = load_snapshots(work, [selected_branch])[selected_branch.id]
        branch = _build_branch_response(selected_branch, snapshot)
        stylists = [
            build_stylist_response(stylist, snapshot)
            for stylist in load_public_stylists(work, selected_branch.id)
        ]
    services = catalog.load_price_list(work, salon_id, branch.id if branch else None)
    return SalonDetailResponse(
        salon=salon,
        branch=branch,
        other_branches=[
            BranchLocationResponse.model_validate(row)
            for row in branches
            if branch and row.id != branch.id
        ],
        stylists=stylists,
        services=sorted(
            services, key=lambda service: list(ServiceCategory).index(service.category)
        ),
        coupons=_load_offers(work, salon, branch),
    )


def _select_branch(branches: Sequence[Branch], branch_id: str | None) -> Branch | None:
    branch = next((row for row in branches if branch_id in (None, row.id)), None)
    if branch is None and branch_id is not None:
        raise NotFoundError
    return branch


def _build_branch_response(branch: Branch, snapshot: QueueSnapshot) -> PublicBranchResponse:
    status = build_branch_status(branch, snapshot)
    closed_dates = map(date.fromisoformat, branch.closed_dates)
    return PublicBranchResponse(
        **dict(BranchLocationResponse.model_validate(branch)),
        phone=branch.phone,
        photo_urls=[build_photo_url(key) for key in branch.photo_keys],
        hours=[OpeningHoursInterval(**interval) for interval in branch.hours],
        upcoming_closed_dates=sorted(day for day in closed_dates if day >= status.local_date),
        status=status,
    )


def _load_offers(
    work: UnitOfWork, salon: PublicSalonResponse, branch: PublicBranchResponse | None
) -> list[CouponOfferResponse]:
    if branch is None or not salon.participating:
        return []
    local_date = branch.status.local_date
    coupons = work.session.scalars(
        _SELECT_UNEXPIRED_COUPONS, {"salon_id": salon.id, "local_date": local_date}
    )
    return [
        CouponOfferResponse.model_validate(coupon)
        for coupon in coupons
        if get_coupon_status(coupon, local_date) in ISSUABLE_STATUSES
    ]
