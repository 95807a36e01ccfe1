"""An owner's management of the salon's coupons."""

from collections.abc import Mapping
from datetime import date
from typing import Any

from sqlalchemy import func, select

from plait.enums import CouponKind
from plait.errors.coupons import (
    CouponDatesReversedError,
    CouponEndInPastError,
    CouponTermsFrozenError,
    IssueLimitTooLowError,
    PercentTooHighError,
    TooManyCouponsError,
)
from plait.models.coupons import Coupon
from plait.rules.coupon_issuance import (
    MAX_CURRENT_COUPONS,
    MAX_DISCOUNT_PERCENT,
    CouponStatus,
    get_coupon_status,
)
from plait.schemas.base import Page, PageQuery
from plait.schemas.coupons import CouponOfferResponse, CouponRequest, CouponResponse
from plait.schemas.salons import RemovalResponse
from plait.services.common import access
from plait.services.common.idempotency import idempotent
from plait.services.common.pagination import NEWEST_FIRST, fetch_page
from plait.services.common.salon_dates import load_salon_date
from plait.services.common.unit_of_work import UnitOfWork, read_only, transactional

TERM_FIELDS = ("kind", "value", "min_spend_cents", "valid_from", "valid_to")


def _load_coupon(work: UnitOfWork, actor_id: str, coupon_id: str) -> CouponResponse:
    coupon = get_owned_coupon(work, actor_id, coupon_id)
    return _build_coupon_response(coupon, load_salon_date(work, coupon.salon_id))


@idempotent(_load_coupon)
def create_coupon(work: UnitOfWork, *, actor_id: str, salon_id: str, request: CouponRequest) -> str:
    access.require_salon_owner(work, actor_id, salon_id)
    local_date = load_salon_date(work, salon_id)
    _check_terms(request, local_date)
    _check_coupon_limit(work, salon_id, local_date)
    coupon = work.insert_row(Coupon(salon_id=salon_id, created_at=work.now, **dict(request)))
    return coupon.id


@read_only
def list_coupons(
    work: UnitOfWork, *, actor_id: str, salon_id: str, query: PageQuery
) -> Page[CouponResponse]:
    access.require_salon_owner(work, actor_id, salon_id)
    local_date = load_salon_date(work, salon_id)
    return fetch_page(
        work,
        select(Coupon).where(Coupon.salon_id == salon_id),
        query,
        sort_column=Coupon.created_at,
        sort_order=NEWEST_FIRST,
        id_column=Coupon.id,
        build_item=lambda coupon: _build_coupon_response(coupon, local_date),
    )


@transactional
def update_coupon(
    work: UnitOfWork, *, actor_id: str, coupon_id: str, changes: Mapping[str, Any]
) -> CouponResponse:
    """Store `changes`, fields of `CouponRequest`. `TERM_FIELDS` freeze at the first issue."""
    coupon = lock_owned_coupon(work, actor_id, coupon_id)
    local_date = load_salon_date(work, coupon.salon_id)
    request = CouponRequest.model_construct(
        **{name: changes.get(name, getattr(coupon, name)) for name in CouponRequest.model_fields}
    )
    if any(getattr(request, name) != getattr(coupon, name) for name in TERM_FIELDS):
        if coupon.issued_count:
            raise CouponTermsFrozenError
        _check_terms(request, local_date)
        if get_coupon_status(coupon, local_date) == CouponStatus.EXPIRED:
            _check_coupon_limit(work, coupon.salon_id, local_date)
    if request.issue_limit is not None and request.issue_limit < coupon.issued_count:
        raise IssueLimitTooLowError(issued_count=coupon.issued_count)

    for name, value in changes.items():
        setattr(coupon, name, value)
    return _build_coupon_response(coupon, local_date)


@transactional
def remove_coupon(work: UnitOfWork, *, actor_id: str, coupon_id: str) -> RemovalResponse:
    """Delete the coupon or, once it has been issued, deactivate it. Holders can still use it."""
    coupon = lock_owned_coupon(work, actor_id, coupon_id)
    if coupon.issued_count:
        coupon.active = False
    else:
        work.session.delete(coupon)
    return RemovalResponse(is_deleted=not coupon.issued_count)


@transactional
def reactivate_coupon(work: UnitOfWork, *, actor_id: str, coupon_id: str) -> None:
    coupon = lock_owned_coupon(work, actor_id, coupon_id)
    local_date = load_salon_date(work, coupon.salon_id)
    if not coupon.active and coupon.valid_to >= local_date:
        _check_coupon_limit(work, coupon.salon_id, local_date)
    coupon.active = True


def get_owned_coupon(work: UnitOfWork, actor_id: str, coupon_id: str) -> Coupon:
    coupon = work.get_row(Coupon, coupon_id)
    access.require_salon_owner(work, actor_id, coupon.salon_id)
    return coupon


def lock_owned_coupon(work: UnitOfWork, actor_id: str, coupon_id: str) -> Coupon:
    return work.lock_row(Coupon, get_owned_coupon(work, actor_id, coupon_id).id)


def _check_terms(request: CouponRequest, local_date: date) -> None:
    if request.kind == CouponKind.PERCENT_OFF and request.value > MAX_DISCOUNT_PERCENT:
        raise PercentTooHighError(max_percent=MAX_DISCOUNT_PERCENT)
    if request.valid_to < request.valid_from:
        raise CouponDatesReversedError
    if request.valid_to < local_date:
        raise CouponEndInPastError


def _check_coupon_limit(work: UnitOfWork, salon_id: str, local_date: date) -> None:
    """Refuse one more active, unexpired coupon at `MAX_CURRENT_COUPONS`."""
    statement = select(func.count()).where(
        Coupon.salon_id == salon_id, Coupon.active, Coupon.valid_to >= local_date
    )
    if work.session.execute(statement).scalar_one() >= MAX_CURRENT_COUPONS:
        raise TooManyCouponsError(max_count=MAX_CURRENT_COUPONS)


def _build_coupon_response(coupon: Coupon, local_date: date) -> CouponResponse:
    return CouponResponse(
        **dict(CouponOfferResponse.model_validate(coupon)),
        issue_limit=coupon.issue_limit,
        issued_count=coupon.issued_count,
        used_count=coupon.used_count,
        active=coupon.active,
        status=get_coupon_status(coupon, local_date),
    )
