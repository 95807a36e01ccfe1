"""The IANA time zones that the `tzdata` package provides."""

from functools import cache
from importlib.resources import files


@cache
def load_zone_names() -> frozenset[str]:
    """Return every valid name, including the aliases that phones report, such as Asia/Calcutta."""
    return frozenset(name for [name] in _read_table("zones"))


@cache
def load_countries_by_zone() -> dict[str, str]:
    """Map the current name of each geographic zone to the name of its country."""
    countries_by_code = {row[0]: row[1] for row in _read_table("zoneinfo/iso3166.tab")}
    return {
        zone_name: countries_by_code[country_code]
        for country_code, _, zone_name, *_ in _read_table("zoneinfo/zone.tab")
    }


def _read_table(path: str) -> list[list[str]]:
    lines = files("tzdata").joinpath(path).read_text(encoding="utf-8").splitlines()
    return [line.split("\t") for line in lines if line and not line.startswith("#")]
