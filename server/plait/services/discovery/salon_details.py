"""The public page of a salon."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from plait.context import AppContext
from plait.enums import ServiceCategory
from plait.errors.base import NotFoundError
from plait.errors.records import RecordType
from plait.models.coupons import Coupon
from plait.models.salons import Branch
from plait.models.settlement import SalonAccount
from plait.public_cache import CacheEntry
from plait.rules.branch_time import get_local_date
from plait.rules.coupon_issuance import ISSUABLE_STATUSES, MAX_CURRENT_COUPONS, get_coupon_status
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
from plait.schemas.services import ServiceResponse
from plait.services.common.channels import get_public_channel
from plait.services.common.unit_of_work import UnitOfWork
from plait.services.discovery.branch_statuses import (
    PublicQueue,
    build_branch_status,
    get_public_queues,
)
from plait.services.discovery.cache import build_entry, cache_by_arguments, read_through_cache
from plait.services.discovery.public_stylists import (
    PublicStylist,
    build_stylist_response,
    load_public_stylists,
)
from plait.services.salons import catalog

_SELECT_ACCOUNT = (
    select(SalonAccount)
    .where(SalonAccount.salon_id == bindparam("salon_id"))
    .options(joinedload(SalonAccount.salon))
)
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


@dataclass(frozen=True)
class _SalonPage:
    salon: PublicSalonResponse
    location: BranchLocationResponse | None
    hours: list[OpeningHoursInterval]
    other_branches: list[BranchLocationResponse]
    stylists: list[PublicStylist]
    services: list[ServiceResponse]
    coupons: Sequence[Coupon]


async def get_salon_detail(
    context: AppContext, *, salon_id: str, branch_id: str | None
) -> SalonDetailResponse:
    """Return the salon at `branch_id`, which defaults to its oldest active branch."""
    return await read_through_cache(context, lambda work: _read_detail(work, salon_id, branch_id))


def _read_detail(work: UnitOfWork, salon_id: str, branch_id: str | None) -> SalonDetailResponse:
    page = _get_page(work, salon_id, branch_id)
    branch, stylists, coupons = None, [], []
    if page.location:
        queue = get_public_queues(work, [page.location.id]).get(page.location.id)
        if queue is None:
            raise NotFoundError(record_type=RecordType.BRANCH)
        branch = _build_branch_response(page.location, page.hours, queue)
        stylists = [build_stylist_response(stylist, queue.snapshot) for stylist in page.stylists]
        coupons = [
            CouponOfferResponse.model_validate(coupon)
            for coupon in page.coupons
            if get_coupon_status(coupon, branch.status.local_date) in ISSUABLE_STATUSES
        ]
    return SalonDetailResponse(
        salon=page.salon,
        branch=branch,
        other_branches=page.other_branches,
        stylists=stylists,
        services=page.services,
        coupons=coupons,
    )


def _build_branch_response(
    location: BranchLocationResponse, hours: list[OpeningHoursInterval], queue: PublicQueue
) -> PublicBranchResponse:
    status = build_branch_status(queue)
    closed_dates = map(date.fromisoformat, queue.branch.closed_dates)
    return PublicBranchResponse(
        **dict(location),
        phone=queue.branch.phone,
        photo_urls=[build_photo_url(key) for key in queue.branch.photo_keys],
        hours=hours,
        upcoming_closed_dates=sorted(day for day in closed_dates if day >= status.local_date),
        status=status,
    )


@cache_by_arguments
def _get_page(work: UnitOfWork, salon_id: str, branch_id: str | None) -> CacheEntry[_SalonPage]:
    account = work.session.scalar(_SELECT_ACCOUNT, {"salon_id": salon_id})
    branches = work.session.scalars(_SELECT_ACTIVE_BRANCHES, {"salon_id": salon_id}).all()
    branch = next((row for row in branches if branch_id in (None, row.id)), None)
    # MySQL ignores trailing spaces, so many values of `salon_id` can match one row.
    if account is None or account.salon_id != salon_id:
        raise NotFoundError
    if branch_id is not None and not branch:
        raise NotFoundError(record_type=RecordType.BRANCH)

    page = _SalonPage(
        salon=PublicSalonResponse(
            id=salon_id,
            name=account.salon.name,
            participating=account.salon.participating,
            takes_topups=account.available_credit_cents >= MIN_TOPUP_CENTS,
        ),
        location=BranchLocationResponse.model_validate(branch) if branch else None,
        hours=[OpeningHoursInterval(**interval) for interval in branch.hours] if branch else [],
        other_branches=[
            BranchLocationResponse.model_validate(row) for row in branches if row is not branch
        ],
        stylists=load_public_stylists(work, branch.id) if branch else [],
        services=sorted(
            catalog.load_price_list(work, salon_id, branch.id if branch else None),
            key=lambda service: list(ServiceCategory).index(service.category),
        ),
        coupons=_load_coupons(work, branch) if branch and account.salon.participating else [],
    )
    owner_ids = [
        salon_id,
        *(row.id for row in branches),
        *(service.id for service in page.services),
        *(stylist.user_id for stylist in page.stylists),
    ]
    return build_entry(page, *map(get_public_channel, owner_ids))


def _load_coupons(work: UnitOfWork, branch: Branch) -> Sequence[Coupon]:
    local_date = get_local_date(work.now, branch.time_zone)
    parameters = {"salon_id": branch.salon_id, "local_date": local_date}
    return work.session.scalars(_SELECT_UNEXPIRED_COUPONS, parameters).all()
