"""The public lists of salons and of the cities that have them."""

from collections.abc import Sequence
from math import inf, sqrt

from sqlalchemy import func, select

from plait.errors.discovery import LocationRequiredError
from plait.models.salons import Branch, Salon
from plait.schemas.base import Page
from plait.schemas.discovery import CityResponse, NearbyQuery, NearbySalonResponse, NearbySort
from plait.schemas.photos import build_cover_url
from plait.services.common.unit_of_work import ColumnRow, UnitOfWork, read_only
from plait.services.discovery import branch_search
from plait.services.discovery.branch_statuses import load_branch_statuses

NearbyPage = Page[NearbySalonResponse]


@read_only
def list_cities(work: UnitOfWork) -> list[CityResponse]:
    """Return each city once, spelled as its oldest listed branch spells it."""
    cities = (
        select(
            func.min(Branch.id).label("first_branch_id"),
            func.count(Branch.salon_id.distinct()).label("salon_count"),
        )
        .join(Salon)
        .where(branch_search.IS_LISTED)
        .group_by(Branch.city_key)
        .subquery()
    )
    rows = work.session.execute(
        select(Branch.city, cities.c.salon_count)
        .join(cities, cities.c.first_branch_id == Branch.id)
        .order_by(Branch.city_key)
    )
    return [CityResponse(name=name, salon_count=salon_count) for name, salon_count in rows]


@read_only
def list_nearby_salons(work: UnitOfWork, *, query: NearbyQuery) -> NearbyPage:
    if query.lat is not None and query.lng is not None:
        return _list_nearest_salons(work, query.lat, query.lng, query)
    if query.city is None:
        raise LocationRequiredError
    branches, next_cursor = branch_search.find_city_branches(work, query.city, query)
    return NearbyPage(items=_load_items(work, branches), next_cursor=next_cursor)


def _list_nearest_salons(
    work: UnitOfWork, lat: float, lng: float, query: NearbyQuery
) -> NearbyPage:
    branches, next_cursor = branch_search.find_nearest_branches(work, lat, lng, query)
    items = _load_items(work, branches, has_distance=True)
    if query.sort == NearbySort.DISTANCE:
        return NearbyPage(items=items, next_cursor=next_cursor)

    # The sorts are stable, so distance breaks ties.
    if query.sort == NearbySort.LOWEST_PRICE:
        items.sort(key=_get_price_rank)
    else:
        items.sort(key=lambda item: (not _is_joinable(item), item.status.next_call_min))
    return NearbyPage(items=items, next_cursor=None)


def _get_price_rank(item: NearbySalonResponse) -> float:
    return inf if item.lowest_member_price_cents is None else item.lowest_member_price_cents


def _is_joinable(item: NearbySalonResponse) -> bool:
    has_services = item.lowest_member_price_cents is not None
    return has_services and item.status.is_open and not item.status.paused


def _load_items(
    work: UnitOfWork, branches: Sequence[ColumnRow], *, has_distance: bool = False
) -> list[NearbySalonResponse]:
    statuses = load_branch_statuses(work, branches)
    return [
        NearbySalonResponse(
            salon_id=branch.salon_id,
            branch_id=branch.id,
            name=branch.salon_name,
            branch_name=branch.name,
            lat=branch.lat,
            lng=branch.lng,
            distance_meters=round(sqrt(branch.squared_distance)) if has_distance else None,
            cover_url=build_cover_url(branch.photo_keys),
            lowest_member_price_cents=branch.lowest_member_price_cents,
            status=statuses[branch.id],
        )
        for branch in branches
    ]
