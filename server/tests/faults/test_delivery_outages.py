"""Runs the production mailer and executors against mail and push services that fail."""

import socket
from dataclasses import replace
from threading import Event

import httpx
import pytest
from structlog.testing import capture_logs

from dev.processes import wait_until
from plait.config import ProductionSettings
from plait.integrations.expo_push import ExpoPushSender
from plait.main import create_production_context
from tests.support.accounts import register_push_token
from tests.support.orders import pay_order, send_order

# More than the threads of any executor.
PENDING_DELIVERY_COUNT = 10
HANG_SECONDS = 120


class Outage:
    """Both services hang until `refuse_connections`."""

    def __init__(self):
        self.smtp_listener = socket.create_server(("127.0.0.1", 0))
        self.has_push_request = Event()
        self.is_refusing = Event()

    def refuse_connections(self):
        self.is_refusing.set()
        self.smtp_listener.close()

    def handle_push_request(self, request):
        self.has_push_request.set()
        self.is_refusing.wait(HANG_SECONDS)
        raise httpx.ConnectError("Connection refused")


@pytest.fixture
def outage():
    return Outage()


@pytest.fixture
def context(context, outage):
    settings = ProductionSettings(
        **context.settings.model_dump(),
        smtp_host="127.0.0.1",
        smtp_port=outage.smtp_listener.getsockname()[1],
        smtp_sender="plait@example.com",
        smtp_timeout_seconds=HANG_SECONDS,
        redis_url=None,
    )
    production_context = create_production_context(settings)
    transport = httpx.MockTransport(outage.handle_push_request)
    return replace(
        context,
        mailer=production_context.mailer,
        push_sender=ExpoPushSender(None, transport=transport, sleep=lambda seconds: None),
        push_executor=production_context.push_executor,
        background_executor=production_context.background_executor,
    )


@pytest.fixture
def customer(api, factory):
    customer = factory.create_customer(balance_cents=6000)
    register_push_token(api, customer)
    return customer


@pytest.fixture(autouse=True, params=["hanging", "down"])
def called_ticket(request, api, outage, queue, customer):
    """Occupy every mail and push thread for the duration of the test."""
    if request.param == "down":
        outage.refuse_connections()
    with capture_logs() as logs:
        ticket = queue.create_called_ticket(customer)
        for index in range(PENDING_DELIVERY_COUNT):
            queue.call_ticket(ticket, action="call-again").raise_for_status()
            api.post(None, "/auth/code", {"email": f"{index}@example.com"}).raise_for_status()
        assert outage.has_push_request.wait(60)
        yield ticket
    outage.refuse_connections()
    # A request that waited for a hanging delivery would have returned only after its failure.
    if request.param == "hanging":
        assert [line["event"] for line in logs if line["log_level"] == "error"] == []


def test_queue_actions_succeed(queue, called_ticket):
    responses = [queue.send_action(called_ticket, action) for action in ("serve", "complete")]

    assert [response.json()["status"] for response in responses] == ["serving", "done"]


def test_order_is_sent_and_paid(api, salon, customer):
    order_id = send_order(api, salon, customer).json()["id"]

    assert pay_order(api, customer, order_id).json()["status"] == "paid"


def test_import_finishes(members):
    import_id = members.start_import("Name\nOdile\n").json()["id"]

    assert wait_until(lambda: members.get_import(import_id)["status"] == "succeeded")
