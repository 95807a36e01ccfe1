from plait.rules.geography import METERS_PER_LAT_DEGREE

ORIGIN = {"lat": 48.85, "lng": 2.35}


def create_salon_at(factory, name, distance_meters, **branch_columns):
    """Return a salon whose branch is `distance_meters` north of `ORIGIN`."""
    lat = ORIGIN["lat"] + distance_meters / METERS_PER_LAT_DEGREE
    return factory.create_salon(name=name, lat=lat, lng=ORIGIN["lng"], **branch_columns)


def fetch_nearby_page(api, **params):
    return api.get(None, "/salons/nearby", params=params).json()


def list_salon_names(api, **params):
    """Return the names on every page."""
    page = fetch_nearby_page(api, **params)
    names = [item["name"] for item in page["items"]]
    if page["nextCursor"]:
        return names + list_salon_names(api, **params | {"cursor": page["nextCursor"]})
    return names
