import pytest
from fastapi import APIRouter
from fastapi.routing import APIRoute

from plait.routes import ROUTERS
from plait.routes.dependencies import CurrentUser
from plait.routing import ThreadedRoute


def get_user_id(user: CurrentUser) -> str:
    return user.id


async def get_user_id_async(user: CurrentUser) -> str:
    return user.id


def test_every_http_route_is_a_threaded_route():
    routes = [route for router in ROUTERS for route in router.routes]

    assert {type(route) for route in routes if isinstance(route, APIRoute)} == {ThreadedRoute}


@pytest.mark.parametrize(
    ("route_class", "endpoint"), [(APIRoute, get_user_id), (ThreadedRoute, get_user_id_async)]
)
def test_route_that_cannot_run_the_revocation_check_raises(
    api, app, customer, route_class, endpoint
):
    router = APIRouter(route_class=route_class)
    router.add_api_route("/user-id", endpoint)
    app.include_router(router)

    with pytest.raises(LookupError, match="deferred_checks"):
        api.get(customer, "/user-id")


def test_revoked_token_with_invalid_input_returns_401(api, customer):
    api.post(customer, "/auth/logout").raise_for_status()

    assert api.post(customer, "/wallet/topup", {"amountCents": -1}).status_code == 401


def test_revoked_token_writes_nothing(api, factory, customer):
    api.post(customer, "/auth/logout").raise_for_status()

    api.post(customer, "/wallet/topup", {"amountCents": 1000})

    assert factory.get_balance(customer) == 0
