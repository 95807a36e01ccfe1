import pytest

from plait.enums import SalonStatus, ServiceCategory
from plait.models.salons import Salon
from tests.support.discovery import ORIGIN, create_salon_at, fetch_nearby_page, list_salon_names
from tests.support.statements import count_statements

parametrize_by_area = pytest.mark.parametrize("area", [ORIGIN, {"city": "Paris"}])


def test_pages_follow_distance_up_to_50_km(api, factory):
    distances = {"E": 49_900, "B": 990, "Too far": 50_100, "A": 0, "D": 7_000, "C": 1_010}
    for name, distance_meters in distances.items():
        create_salon_at(factory, name, distance_meters)

    assert list_salon_names(api, **ORIGIN, limit=2) == ["A", "B", "C", "D", "E"]


def test_branch_in_the_corner_of_the_box_does_not_precede_a_nearer_one(api, factory):
    for _ in range(2):
        factory.create_salon(name="Corner", lat=48.858, lng=2.362)
    create_salon_at(factory, "Nearer", 1_050)

    assert list_salon_names(api, **ORIGIN, limit=1) == ["Nearer", "Corner", "Corner"]


@parametrize_by_area
def test_tied_branches_each_appear_once(api, factory, salon, area):
    for _ in range(4):
        factory.create_branch(salon)

    assert len(list_salon_names(api, **area, limit=2)) == 5


def test_distance_matches_the_great_circle_distance(api, factory):
    factory.create_salon(lat=48.8049, lng=2.1204)

    [item] = fetch_nearby_page(api, lat=48.8530, lng=2.3499)["items"]

    assert item["distanceMeters"] == pytest.approx(17_630, rel=0.005)


def test_city_list_is_alphabetical_whatever_the_case_and_accents(api, factory):
    for name in ["Zeta", "Éclat", "alpha", "Fil"]:
        factory.create_salon(name=name)
    factory.create_salon(name="Beta", city="Lyon")

    assert list_salon_names(api, city="paris", limit=1) == ["alpha", "Éclat", "Fil", "Zeta"]


@parametrize_by_area
def test_suspended_salons_and_inactive_branches_are_not_listed(api, factory, salon, area):
    factory.update_row(Salon, salon.id, status=SalonStatus.SUSPENDED)
    factory.create_salon(active=False)

    assert list_salon_names(api, **area) == []


@parametrize_by_area
def test_category_selects_the_salons_and_their_lowest_price(api, factory, salon, area):
    care = {"category": ServiceCategory.CARE}
    factory.create_service(salon, **care, member_price_cents=7500)
    factory.create_service(salon, **care, member_price_cents=7000)
    factory.create_service(salon, **care, member_price_cents=100, active=False)
    factory.create_service(factory.create_salon(), **care, active=False)

    [item] = fetch_nearby_page(api, **area, category="care")["items"]

    assert (item["salonId"], item["lowestMemberPriceCents"]) == (salon.id, 7000)


@parametrize_by_area
@pytest.mark.parametrize(
    ("search", "expected_names"),
    [("eclat", ["Éclat"]), ("lune marais", ["Atelier Lune"]), ("%", []), ("_", [])],
)
def test_search_matches_salon_and_branch_names(api, factory, salon, area, search, expected_names):
    factory.create_salon(name="Éclat")

    assert list_salon_names(api, **area, search=search) == expected_names


def test_closed_branch_reports_its_next_opening_in_local_time(api, factory):
    factory.create_salon(hours=[{"weekday": 2, "opens_at": "09:00", "closes_at": "18:00"}])

    [item] = fetch_nearby_page(api, **ORIGIN)["items"]

    assert not item["status"]["isOpen"]
    assert item["status"]["changesAt"] == "2027-01-12T09:00:00+01:00"


@parametrize_by_area
def test_list_omits_the_queue_code(api, salon, area):
    assert salon.branch.queue_code not in str(fetch_nearby_page(api, **area)["items"][0])


@pytest.mark.parametrize(
    ("params", "expected_code"),
    [
        ({}, "location_required"),
        ({"lat": 48.85}, "location_required"),
        ({"lat": 91, "lng": 0}, "invalid_input"),
        ({"lat": "nan", "lng": 0}, "invalid_input"),
        (ORIGIN | {"cursor": "abc"}, "invalid_cursor"),
    ],
)
def test_invalid_query_is_refused(api, params, expected_code):
    assert fetch_nearby_page(api, **params)["code"] == expected_code


def test_search_at_a_pole_finds_nothing(api, salon):
    assert list_salon_names(api, lat=90, lng=180) == []


def test_cities_count_each_listed_salon_once(api, factory, salon):
    factory.create_branch(salon)
    factory.create_branch(salon, city="Lyon")
    factory.create_branch(salon, city="Nice", active=False)
    factory.update_row(Salon, factory.create_salon().id, status=SalonStatus.SUSPENDED)

    assert api.get(None, "/cities").json() == [
        {"name": "Lyon", "salonCount": 1},
        {"name": "Paris", "salonCount": 1},
    ]


def test_salon_count_includes_a_listed_salon_of_two_cities_once(api, factory, salon):
    factory.create_branch(salon, city="Lyon")
    factory.create_salon(city="Lyon")
    factory.update_row(Salon, factory.create_salon().id, status=SalonStatus.SUSPENDED)

    assert api.get(None, "/salons/count").json() == {"salonCount": 2}


@parametrize_by_area
def test_statement_count_does_not_grow_with_the_salons(api, context, factory, salon, area):
    initial_count = count_statements(context, lambda: fetch_nearby_page(api, **area))
    for _ in range(5):
        factory.create_salon()

    assert count_statements(context, lambda: fetch_nearby_page(api, **area)) == initial_count
