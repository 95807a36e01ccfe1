import pytest

from plait.enums import ServiceCategory
from tests.support.discovery import ORIGIN, create_salon_at, fetch_nearby_page, list_salon_names
from tests.support.queue import QueueDriver


def test_price_sort_uses_the_selected_category(api, factory):
    for name, distance_meters, price_cents in [("Near", 100, 7900), ("Far", 900, 7000)]:
        salon = create_salon_at(factory, name, distance_meters)
        factory.create_service(salon, category=ServiceCategory.PERM, member_price_cents=price_cents)

    assert list_salon_names(api, **ORIGIN, sort="lowest_price", category="perm") == ["Far", "Near"]


def test_price_sort_pages_every_branch_in_the_radius(api, factory):
    for name, distance_meters in [("A", 100), ("B", 200), ("C", 300), ("D", 400), ("E", 500)]:
        create_salon_at(factory, name, distance_meters)
    factory.create_service(create_salon_at(factory, "Cheap", 1_990), member_price_cents=900)
    factory.create_service(create_salon_at(factory, "Outside", 2_010), member_price_cents=100)

    names = list_salon_names(api, **ORIGIN, sort="lowest_price", limit=2)

    assert names == ["Cheap", "A", "B", "C", "D", "E"]


def test_wait_sort_ranks_branches_beyond_the_nearest_page(api, factory):
    for name, distance_meters in [("A", 100), ("B", 200)]:
        create_salon_at(factory, name, distance_meters, paused=True)
    idle_salon = create_salon_at(factory, "Idle", 890)
    QueueDriver(api, factory, idle_salon).set_shift(idle_salon.owner)

    assert list_salon_names(api, **ORIGIN, sort="soonest_call", limit=2) == ["Idle", "A", "B"]


@pytest.mark.parametrize(
    ("distances", "expected_radius_km"),
    [([], 2), ([100], 2), ([100, 7_200], 8), ([100, 200, 300, 400, 2_500, 30_000], 3)],
)
def test_ranking_radius_widens_to_hold_five_branches(api, factory, distances, expected_radius_km):
    for distance_meters in distances:
        create_salon_at(factory, "Salon", distance_meters)

    assert fetch_nearby_page(api, **ORIGIN, sort="lowest_price")["radiusKm"] == expected_radius_km


def start_shift(api, factory, salon):
    queue = QueueDriver(api, factory, salon)
    queue.set_shift(salon.owner)
    return queue


def test_soonest_call_counts_the_visit_in_progress(api, factory):
    serving_salon = create_salon_at(factory, "Perm in progress", 100)
    perm = factory.create_service(serving_salon, duration_min=120)
    QueueDriver(api, factory, serving_salon).create_serving_ticket(serviceId=perm.id)
    start_shift(api, factory, create_salon_at(factory, "One waiting", 200)).create_ticket()
    start_shift(api, factory, create_salon_at(factory, "Idle", 300))
    create_salon_at(factory, "No shift", 50)

    names = list_salon_names(api, **ORIGIN, sort="soonest_call")

    assert names == ["Idle", "One waiting", "Perm in progress", "No shift"]


def test_closed_and_paused_branches_are_last_by_soonest_call(api, factory):
    create_salon_at(factory, "Closed", 100, hours=[])
    create_salon_at(factory, "Paused", 200, paused=True)
    start_shift(api, factory, create_salon_at(factory, "Open", 300)).create_ticket()

    assert list_salon_names(api, **ORIGIN, sort="soonest_call") == ["Open", "Closed", "Paused"]
