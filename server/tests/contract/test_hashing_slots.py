from concurrent.futures import ThreadPoolExecutor
from threading import Barrier, Event

from fastapi.routing import APIRoute

from plait.routes import ROUTERS
from plait.routes.dependencies import HASHING_THREAD
from plait.services.common.channels import get_access_channel
from tests.support.accounts import delete_account
from tests.support.factory import PIN
from tests.support.orders import pay_order

ROUTES = [route for router in ROUTERS for route in router.routes if isinstance(route, APIRoute)]


def accepts_pin(route):
    request_type = route.endpoint.__annotations__.get("request")
    return "pin" in getattr(request_type, "model_fields", ())


def test_exactly_the_routes_that_accept_a_pin_depend_on_the_hashing_thread():
    limited_names = {route.name for route in ROUTES if HASHING_THREAD in route.dependencies}

    assert "pay_order" in limited_names
    assert limited_names == {route.name for route in ROUTES if accepts_pin(route)}


def test_payment_succeeds_while_deletions_hang_after_their_hash(api, context, factory, salon):
    # More than the 40 threads of the default pool.
    accounts = [factory.create_customer() for _ in range(41)]
    channels = {get_access_channel(account.id) for account in accounts}
    customer = factory.create_customer(balance_cents=6000)
    order = factory.create_order(salon, customer)
    barrier, is_released = Barrier(len(accounts) + 1, timeout=60), Event()

    def block_deletion(channel, payload):
        if channel in channels:
            channels.remove(channel)
            barrier.wait()
            assert is_released.wait(60)

    with context.event_broker.register_listener(block_deletion), ThreadPoolExecutor(41) as pool:
        deletions = [pool.submit(delete_account, api, account, PIN) for account in accounts]
        barrier.wait()
        payment = pay_order(api, customer, order.id)
        is_released.set()

    assert payment.status_code == 200
    assert {deletion.result().status_code for deletion in deletions} == {204}
