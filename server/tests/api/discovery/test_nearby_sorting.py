from plait.enums import ServiceCategory
from plait.models.salons import Service
from tests.support.discovery import ORIGIN, create_salon_at, list_salon_names
from tests.support.queue import QueueDriver


def test_price_sort_uses_the_selected_category(api, factory):
    for name, distance_meters, price_cents in [("Near", 100, 7900), ("Far", 900, 7000)]:
        salon = create_salon_at(factory, name, distance_meters)
        factory.create_service(salon, category=ServiceCategory.PERM, member_price_cents=price_cents)

    assert list_salon_names(api, **ORIGIN, sort="lowest_price", category="perm") == ["Far", "Near"]


def test_price_sort_covers_only_the_nearest_salons(api, factory):
    create_salon_at(factory, "First", 100)
    create_salon_at(factory, "Second", 200)
    factory.create_service(create_salon_at(factory, "Distant", 40_000), member_price_cents=100)

    assert list_salon_names(api, **ORIGIN, sort="lowest_price", limit=2) == ["First", "Second"]


def test_salon_without_services_is_last_by_price(api, factory):
    factory.update_row(Service, create_salon_at(factory, "Empty", 100).service.id, active=False)
    create_salon_at(factory, "Priced", 200)

    assert list_salon_names(api, **ORIGIN, sort="lowest_price") == ["Priced", "Empty"]


def test_soonest_call_counts_the_visit_in_progress(api, factory):
    serving_salon = create_salon_at(factory, "Perm in progress", 100)
    perm = factory.create_service(serving_salon, duration_min=120)
    QueueDriver(api, factory, serving_salon).create_serving_ticket(serviceId=perm.id)
    QueueDriver(api, factory, create_salon_at(factory, "One waiting", 200)).create_ticket()
    create_salon_at(factory, "Idle", 300)

    names = list_salon_names(api, **ORIGIN, sort="soonest_call")

    assert names == ["Idle", "One waiting", "Perm in progress"]


def test_closed_and_paused_branches_are_last_by_soonest_call(api, factory):
    create_salon_at(factory, "Closed", 100, hours=[])
    create_salon_at(factory, "Paused", 200, paused=True)
    QueueDriver(api, factory, create_salon_at(factory, "Open", 300)).create_ticket()

    assert list_salon_names(api, **ORIGIN, sort="soonest_call") == ["Open", "Closed", "Paused"]
