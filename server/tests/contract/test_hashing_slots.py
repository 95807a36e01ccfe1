from fastapi.routing import APIRoute

from plait.routes import ROUTERS
from plait.routes.dependencies import HASHING_SLOT

ROUTES = [route for router in ROUTERS for route in router.routes if isinstance(route, APIRoute)]


def accepts_pin(route):
    request_type = route.endpoint.__annotations__.get("request")
    return "pin" in getattr(request_type, "model_fields", ())


def test_exactly_the_routes_that_accept_a_pin_wait_for_a_hashing_slot():
    limited_names = {route.name for route in ROUTES if HASHING_SLOT in route.dependencies}

    assert "pay_order" in limited_names
    assert limited_names == {route.name for route in ROUTES if accepts_pin(route)}
