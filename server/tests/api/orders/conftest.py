import pytest


@pytest.fixture
def member(factory, salon, customer):
    factory.create_member(salon, customer)
    return customer


@pytest.fixture
def colour(factory, salon):
    return factory.create_service(salon, name="Colour", price_cents=15000, member_price_cents=12000)
