"""The publicly listed branches, by distance or by city."""

from functools import cache
from math import sqrt
from typing import Annotated, NamedTuple

from pydantic import Field, TypeAdapter
from sqlalchemy import ColumnElement, Double, Select, bindparam, func, select, tuple_

from plait.enums import ServiceCategory
from plait.models.salons import Branch, Salon, Service
from plait.rules.geography import METERS_PER_LAT_DEGREE, SearchArea, build_search_area
from plait.rules.text import build_city_key
from plait.schemas.discovery import NearbyQuery
from plait.services.common.pagination import decode_cursor, encode_cursor
from plait.services.common.text_search import build_search_condition
from plait.services.common.unit_of_work import UnitOfWork

INITIAL_RADIUS_METERS = 1_000
MAX_RADIUS_METERS = 50_000

_HAS_SERVICE = select(Service.id).where(Service.salon_id == Salon.id, Service.active).exists()
IS_LISTED = Branch.active & Salon.participating & _HAS_SERVICE

_SquaredDistance = Annotated[float, Field(ge=0, le=MAX_RADIUS_METERS**2)]
_DISTANCE_SORT_KEY = TypeAdapter(tuple[_SquaredDistance, str])
_NAME_SORT_KEY = TypeAdapter(tuple[str, str, str])
_CENTER_SORT_KEY = (0.0, "")


class ListedBranch(NamedTuple):
    branch_id: str
    branch_name: str
    salon_name: str
    lowest_member_price_cents: int | None
    # In square meters. None in a list by city.
    squared_distance: float | None = None

    @property
    def distance_meters(self) -> float | None:
        return None if self.squared_distance is None else sqrt(self.squared_distance)


class BranchPage(NamedTuple):
    rows: list[ListedBranch]
    next_cursor: str | None = None


def find_nearest_branches(
    work: UnitOfWork, lat: float, lng: float, query: NearbyQuery
) -> BranchPage:
    """Double the search radius until it holds a full page, so a dense city reads few rows."""
    last_sort_key = (
        decode_cursor(_DISTANCE_SORT_KEY, query.cursor) if query.cursor else _CENTER_SORT_KEY
    )
    radius = sqrt(last_sort_key[0]) + INITIAL_RADIUS_METERS
    while True:
        area = build_search_area(lat, lng, min(radius, MAX_RADIUS_METERS))
        rows = list_branches_in_area(work, area, query, query.limit + 1, last_sort_key)
        if len(rows) > query.limit:
            last_row = rows[-2]
            assert last_row.squared_distance is not None
            sort_key = (last_row.squared_distance, last_row.branch_id)
            return BranchPage(rows[:-1], encode_cursor(_DISTANCE_SORT_KEY, sort_key))
        if radius >= MAX_RADIUS_METERS:
            return BranchPage(rows)
        radius *= 2


def list_branches_in_area(
    work: UnitOfWork,
    area: SearchArea,
    query: NearbyQuery,
    limit: int | None = None,
    last_sort_key: tuple[float, str] = _CENTER_SORT_KEY,
) -> list[ListedBranch]:
    """Return the nearest `limit` matches whose squared distance and id follow `last_sort_key`."""
    statement = _select_branches_in_area(query.category, limit)
    if query.search:
        statement = statement.where(_build_name_condition(query.search))
    last_squared_distance, last_id = last_sort_key
    values = {"last_squared_distance": last_squared_distance, "last_id": last_id}
    return [ListedBranch(*row) for row in work.session.execute(statement, area._asdict() | values)]


def find_city_branches(work: UnitOfWork, city: str, query: NearbyQuery) -> BranchPage:
    sort_columns = (Salon.name, Branch.name, Branch.id)
    statement = _select_listed_branches(query.category).where(
        Branch.city_key == build_city_key(city), _build_name_condition(query.search)
    )
    if query.cursor:
        sort_key = decode_cursor(_NAME_SORT_KEY, query.cursor)
        statement = statement.where(Salon.name >= sort_key[0], tuple_(*sort_columns) > sort_key)

    # No index covers a sort across two tables. Reading the page's last salon name from its own
    # index first limits the sort to one page instead of the whole city.
    salon_names = statement.with_only_columns(Salon.name).order_by(Salon.name)
    if last_name := work.session.scalar(salon_names.offset(query.limit).limit(1)):
        statement = statement.where(Salon.name <= last_name)

    statement = statement.order_by(*sort_columns).limit(query.limit + 1)
    rows = [ListedBranch(*row) for row in work.session.execute(statement)]
    if len(rows) > query.limit:
        sort_key = (rows[-2].salon_name, rows[-2].branch_name, rows[-2].branch_id)
        return BranchPage(rows[:-1], encode_cursor(_NAME_SORT_KEY, sort_key))
    return BranchPage(rows)


def _build_name_condition(search: str) -> ColumnElement[bool]:
    return build_search_condition(search, Salon.search_key, Branch.search_key)


# Building these statements costs more than running them, so each variant is built once.
@cache
def _select_listed_branches(category: ServiceCategory | None) -> Select[str, str, str, int]:
    is_offered = (Service.salon_id == Branch.salon_id) & Service.active
    is_match = IS_LISTED
    if category:
        is_offered &= Service.category == category
        is_match &= select(Service.id).where(is_offered).exists()
    lowest_price = select(func.min(Service.member_price_cents)).where(is_offered)
    return (
        select(Branch.id, Branch.name, Salon.name, lowest_price.scalar_subquery())
        .join_from(Branch, Salon)
        .where(is_match)
    )


@cache
def _select_branches_in_area(
    category: ServiceCategory | None, limit: int | None
) -> Select[str, str, str, int, float]:
    """Bind the fields of `SearchArea`, `last_squared_distance` and `last_id`."""
    north_meters = (Branch.lat - bindparam("lat")) * METERS_PER_LAT_DEGREE
    east_meters = (Branch.lng - bindparam("lng")) * bindparam("meters_per_lng_degree")
    squared_distance = north_meters * north_meters + east_meters * east_meters
    radius = bindparam("radius_meters", type_=Double[float]())
    last_sort_key = tuple_(bindparam("last_squared_distance"), bindparam("last_id"))
    return (
        _select_listed_branches(category)
        .add_columns(squared_distance.label("squared_distance"))
        .where(Branch.lat.between(bindparam("south"), bindparam("north")))
        .where(Branch.lng.between(bindparam("west"), bindparam("east")))
        .where(squared_distance <= radius * radius)
        .where(tuple_(squared_distance, Branch.id) > last_sort_key)
        .order_by("squared_distance", Branch.id)
        .limit(limit)
    )
