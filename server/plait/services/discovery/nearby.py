"""The public lists of salons and of the cities that have them."""

from math import ceil, inf

from pydantic import NonNegativeInt, TypeAdapter
from sqlalchemy import func, select

from plait.errors.discovery import LocationRequiredError
from plait.models.salons import Branch, Salon
from plait.public_cache import CacheEntry
from plait.rules.geography import build_search_area
from plait.schemas.discovery import (
    CityResponse,
    NearbyPageResponse,
    NearbyQuery,
    NearbySalonResponse,
    NearbySort,
    SalonCountResponse,
)
from plait.schemas.photos import build_cover_url
from plait.services.common.channels import PUBLIC_LISTING_CHANNEL
from plait.services.common.pagination import decode_cursor, encode_cursor
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.discovery import branch_search
from plait.services.discovery.branch_search import ListedBranch
from plait.services.discovery.branch_statuses import build_branch_status, get_public_queues
from plait.services.discovery.cache import build_entry, cache_by_arguments

# A sort by price or wait covers this radius, widened until it holds MIN_RANKED_COUNT branches.
MIN_RANKING_RADIUS_KM = 2
MIN_RANKED_COUNT = 5

_OFFSET = TypeAdapter[int](NonNegativeInt)


@read_only
@cache_by_arguments
def list_cities(work: UnitOfWork) -> CacheEntry[list[CityResponse]]:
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
    responses = [CityResponse(name=name, salon_count=salon_count) for name, salon_count in rows]
    return build_entry(responses, PUBLIC_LISTING_CHANNEL)


@read_only
@cache_by_arguments
def count_salons(work: UnitOfWork) -> CacheEntry[SalonCountResponse]:
    statement = (
        select(func.count(Branch.salon_id.distinct()))
        .join_from(Branch, Salon)
        .where(branch_search.IS_LISTED)
    )
    response = SalonCountResponse(salon_count=work.session.execute(statement).scalar_one())
    return build_entry(response, PUBLIC_LISTING_CHANNEL)


@read_only
def list_nearby_salons(work: UnitOfWork, *, query: NearbyQuery) -> NearbyPageResponse:
    if query.lat is not None and query.lng is not None:
        if query.sort != NearbySort.DISTANCE:
            return _list_ranked_salons(work, query.lat, query.lng, query)
        rows, next_cursor = branch_search.find_nearest_branches(work, query.lat, query.lng, query)
    elif query.city is not None:
        rows, next_cursor = branch_search.find_city_branches(work, query.city, query)
    else:
        raise LocationRequiredError
    return NearbyPageResponse(items=_load_items(work, rows), next_cursor=next_cursor)


def _list_ranked_salons(
    work: UnitOfWork, lat: float, lng: float, query: NearbyQuery
) -> NearbyPageResponse:
    """The cursor is an offset, because the waits themselves shrink between two pages."""
    start = decode_cursor(_OFFSET, query.cursor) if query.cursor else 0
    end = start + query.limit
    radius_km = _find_ranking_radius_km(work, lat, lng, query)
    area = build_search_area(lat, lng, radius_km * 1000)
    rows = branch_search.list_branches_in_area(work, area, query)

    # The sorts are stable, so distance breaks ties.
    if query.sort == NearbySort.LOWEST_PRICE:
        items = _load_items(work, sorted(rows, key=_get_price_rank)[start:end])
    else:
        items = sorted(_load_items(work, rows), key=_get_wait_rank)[start:end]
    next_cursor = encode_cursor(_OFFSET, end) if end < len(rows) else None
    return NearbyPageResponse(items=items, next_cursor=next_cursor, radius_km=radius_km)


def _find_ranking_radius_km(work: UnitOfWork, lat: float, lng: float, query: NearbyQuery) -> int:
    nearest_query = query.model_copy(update={"cursor": None, "limit": MIN_RANKED_COUNT})
    rows = branch_search.find_nearest_branches(work, lat, lng, nearest_query).rows
    distances_km = (ceil(row.distance_meters / 1000) for row in rows if row.distance_meters)
    return max([MIN_RANKING_RADIUS_KM, *distances_km])


def _get_price_rank(row: ListedBranch) -> float:
    return inf if row.lowest_member_price_cents is None else row.lowest_member_price_cents


def _get_wait_rank(item: NearbySalonResponse) -> float:
    """A branch that cannot be joined, or has no `next_call_min`, ranks last."""
    status = item.status
    has_services = item.lowest_member_price_cents is not None
    is_joinable = has_services and status.is_open and not status.paused
    return status.next_call_min if is_joinable and status.next_call_min is not None else inf


def _load_items(work: UnitOfWork, rows: list[ListedBranch]) -> list[NearbySalonResponse]:
    queues = get_public_queues(work, [row.branch_id for row in rows])
    return [
        NearbySalonResponse(
            salon_id=queue.branch.salon_id,
            branch_id=row.branch_id,
            name=row.salon_name,
            branch_name=row.branch_name,
            lat=queue.branch.lat,
            lng=queue.branch.lng,
            distance_meters=None if row.distance_meters is None else round(row.distance_meters),
            cover_url=build_cover_url(queue.branch.photo_keys),
            lowest_member_price_cents=row.lowest_member_price_cents,
            status=build_branch_status(queue),
        )
        for row in rows
        if (queue := queues.get(row.branch_id))
    ]
