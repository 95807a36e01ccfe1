import pytest

from plait.models.queue import QueueTicket


@pytest.fixture
def colour(factory, salon):
    return factory.create_service(salon, name="Colour", price_cents=15000, member_price_cents=12000)


@pytest.fixture
def add_companion(factory, queue):
    """Return a function that gives the ticket `holder_ticket_id` a waiting companion."""

    def create_companion_ticket(holder_ticket_id):
        ticket = queue.add_walk_in(displayName="Tom").json()
        factory.update_row(QueueTicket, ticket["id"], holder_ticket_id=holder_ticket_id)
        return ticket

    return create_companion_ticket
