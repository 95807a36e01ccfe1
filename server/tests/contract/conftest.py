import pytest

from tests.contract.scenario import Scenario


@pytest.fixture
def scenario(api, factory):
    return Scenario(api, factory)
