from math import cos, radians
from typing import NamedTuple

METERS_PER_LAT_DEGREE = 111_195


class SearchArea(NamedTuple):
    """A circle and its bounding box. The box does not wrap around the 180th meridian."""

    lat: float
    lng: float
    radius_meters: float
    meters_per_lng_degree: float
    south: float
    north: float
    west: float
    east: float


def build_search_area(lat: float, lng: float, radius_meters: float) -> SearchArea:
    """Project the Earth onto a plane at `lat`, which is accurate to 1% across a city."""
    meters_per_lng_degree = METERS_PER_LAT_DEGREE * cos(radians(lat))
    lat_offset = radius_meters / METERS_PER_LAT_DEGREE
    lng_offset = radius_meters / meters_per_lng_degree
    return SearchArea(
        lat=lat,
        lng=lng,
        radius_meters=radius_meters,
        meters_per_lng_degree=meters_per_lng_degree,
        south=lat - lat_offset,
        north=lat + lat_offset,
        west=lng - lng_offset,
        east=lng + lng_offset,
    )
