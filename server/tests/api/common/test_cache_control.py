import pytest

from plait.models.salons import Branch
from tests.support.salons import upload_photo


@pytest.mark.parametrize("path", ["/me/summary", "/orders/missing"])
def test_private_response_is_not_stored(api, customer, path):
    assert api.get(customer, path).headers["Cache-Control"] == "no-store"


def test_photo_keeps_its_own_cache_control(api, factory, salon):
    upload_photo(api, salon)
    [photo_key] = factory.get_row(Branch, salon.branch.id).photo_keys

    assert api.get(None, f"/photos/{photo_key}").headers["Cache-Control"].endswith("immutable")
