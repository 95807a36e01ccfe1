"""Pages of the publicly listed branches, by distance or by city."""

from collections.abc import Sequence
from functools import cache
from math import sqrt
from typing import Annotated, Any, NamedTuple

from pydantic import Field, TypeAdapter
from sqlalchemy import Double, Select, bindparam, func, select, tuple_

from plait.enums import ServiceCategory
from plait.models.salons import Branch, Salon, Service
from plait.rules.geography import METERS_PER_LAT_DEGREE, build_search_area
from plait.rules.text import build_city_key
from plait.schemas.discovery import NearbyQuery
from plait.services.common.pagination import decode_cursor, encode_cursor
from plait.services.common.text_search import build_search_condition
from plait.services.common.unit_of_work import ColumnRow, UnitOfWork
from plait.services.discovery.branch_statuses import PUBLIC_BRANCH_COLUMNS

INITIAL_RADIUS_METERS = 1_000
MAX_RADIUS_METERS = 50_000

IS_LISTED = Branch.active & Salon.participating

BranchStatement = Select[*tuple[Any, ...]]

_SquaredDistance = Annotated[float, Field(ge=0, le=MAX_RADIUS_METERS**2)]
_DISTANCE_SORT_KEY = TypeAdapter(tuple[_SquaredDistance, str])
_NAME_SORT_KEY = TypeAdapter(tuple[str, str, str])


class BranchPage(NamedTuple):
    rows: Sequence[ColumnRow]
    next_cursor: str | None = None


def find_nearest_branches(
    work: UnitOfWork, lat: float, lng: float, query: NearbyQuery
) -> BranchPage:
    """Double the search radius until it holds a full page, so a dense city reads few rows."""
    statement = _filter_by_name(_select_branches_in_area(query.category), query.search)
    last_squared_distance, last_id = (
        decode_cursor(_DISTANCE_SORT_KEY, query.cursor) if query.cursor else (0.0, "")
    )
    page_values = {
        "last_squared_distance": last_squared_distance,
        "last_id": last_id,
        "limit": query.limit + 1,
    }

    radius = sqrt(last_squared_distance) + INITIAL_RADIUS_METERS
    while True:
        area = build_search_area(lat, lng, min(radius, MAX_RADIUS_METERS))
        rows = work.fetch_rows(statement, area._asdict() | page_values)
        if len(rows) > query.limit:
            sort_key = (rows[-2].squared_distance, rows[-2].id)
            return BranchPage(rows[:-1], encode_cursor(_DISTANCE_SORT_KEY, sort_key))
        if radius >= MAX_RADIUS_METERS:
            return BranchPage(rows)
        radius *= 2


def find_city_branches(work: UnitOfWork, city: str, query: NearbyQuery) -> BranchPage:
    sort_columns = (Salon.name, Branch.name, Branch.id)
    statement = _filter_by_name(_select_listed_branches(query.category), query.search)
    statement = statement.where(Branch.city_key == build_city_key(city))
    if query.cursor:
        sort_key = decode_cursor(_NAME_SORT_KEY, query.cursor)
        statement = statement.where(Salon.name >= sort_key[0], tuple_(*sort_columns) > sort_key)

    # No index covers a sort across two tables. Reading the page's last salon name from its own
    # index first limits the sort to one page instead of the whole city.
    salon_names = statement.with_only_columns(Salon.name).order_by(Salon.name)
    if last_name := work.session.scalar(salon_names.offset(query.limit).limit(1)):
        statement = statement.where(Salon.name <= last_name)

    rows = work.session.execute(statement.order_by(*sort_columns).limit(query.limit + 1)).all()
    if len(rows) > query.limit:
        sort_key = (rows[-2].salon_name, rows[-2].name, rows[-2].id)
        return BranchPage(rows[:-1], encode_cursor(_NAME_SORT_KEY, sort_key))
    return BranchPage(rows)


def _filter_by_name(statement: BranchStatement, search: str) -> BranchStatement:
    """Require each word of `search` in the salon's or the branch's name."""
    if not search:
        return statement
    return statement.where(build_search_condition(search, Salon.search_key, Branch.search_key))


# Building these statements costs more than running them, so each is built once per category.
@cache
def _select_listed_branches(category: ServiceCategory | None) -> BranchStatement:
    is_offered = (Service.salon_id == Branch.salon_id) & Service.active
    is_match = IS_LISTED
    if category:
        is_offered &= Service.category == category
        is_match &= select(Service.id).where(is_offered).exists()
    lowest_price = select(func.min(Service.member_price_cents)).where(is_offered)
    return (
        select(*PUBLIC_BRANCH_COLUMNS, Branch.salon_id, Salon.name.label("salon_name"))
        .add_columns(lowest_price.label("lowest_member_price_cents"))
        .join_from(Branch, Salon)
        .where(is_match)
    )


@cache
def _select_branches_in_area(category: ServiceCategory | None) -> BranchStatement:
    """Bind the fields of `SearchArea`, `last_squared_distance`, `last_id` and `limit`."""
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
        .limit(bindparam("limit"))
    )
