import pytest

from plait.models.audit import AuditEntry
from plait.models.salons import Service
from plait.services.salons.catalog import MAX_SERVICES_PER_SALON
from tests.support.salons import SERVICE_REQUEST, list_audit_actions


def create_service(api, salon, **fields):
    return api.post(salon.owner, f"/salons/{salon.id}/services", SERVICE_REQUEST | fields)


def update_service(api, salon, **fields):
    return api.patch(salon.owner, f"/services/{salon.service.id}", fields)


def remove_service(api, salon):
    return api.delete(salon.owner, f"/services/{salon.service.id}")


def test_staff_see_a_new_service_with_both_prices(api, factory, salon):
    create_service(api, salon)

    services = api.get(factory.create_staff(salon), f"/salons/{salon.id}/services").json()

    assert SERVICE_REQUEST.items() <= services[-1].items()


def test_member_price_above_the_price_returns_422_with_a_field_error(api, salon):
    response = create_service(api, salon, priceCents=8000, memberPriceCents=9000)

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == ["memberPriceCents"]


def test_member_price_may_equal_the_price(api, salon):
    assert create_service(api, salon, priceCents=8000, memberPriceCents=8000).status_code == 201


@pytest.mark.parametrize("fields", [{"memberPriceCents": 9000}, {"priceCents": 5000}])
def test_partial_update_is_checked_against_the_stored_price(api, factory, salon, fields):
    response = update_service(api, salon, **fields)

    service = factory.get_row(Service, salon.service.id)
    assert response.json()["code"] == "member_price_above_price"
    assert (service.price_cents, service.member_price_cents) == (8000, 6000)


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", " "),
        ("priceCents", 80.5),
        ("memberPriceCents", -1),
        ("durationMin", 0),
        ("category", "nails"),
    ],
)
def test_invalid_field_is_named(api, salon, field_name, value):
    response = create_service(api, salon, **{field_name: value})

    assert list(response.json()["fieldErrors"]) == [field_name]


def test_price_change_is_audited_with_both_amounts(api, factory, salon):
    update_service(api, salon, priceCents=9000, memberPriceCents=6000)

    [entry] = factory.list_rows(AuditEntry)
    assert (entry.action, entry.detail) == ("price_changed", "Cut")
    assert (entry.previous_amount_cents, entry.amount_cents) == (8000, 9000)


def test_unused_service_is_deleted(api, factory, salon):
    assert remove_service(api, salon).json() == {"isDeleted": True}
    assert factory.get_row(Service, salon.service.id) is None
    assert list_audit_actions(factory) == ["service_removed"]


@pytest.mark.parametrize("factory_method", ["create_order", "create_service_card"])
def test_service_with_history_is_deactivated(api, factory, salon, customer, factory_method):
    getattr(factory, factory_method)(salon, customer)

    assert remove_service(api, salon).json() == {"isDeleted": False}
    assert factory.get_row(Service, salon.service.id).active is False


def test_deactivated_service_can_be_reactivated(api, factory, salon):
    factory.update_row(Service, salon.service.id, active=False)

    assert update_service(api, salon, active=True).json()["active"] is True


def test_service_beyond_the_limit_is_refused_with_salon_limit_reached(api, factory, salon):
    columns = {"category": "care", "name": "Mask", "price_cents": 0, "member_price_cents": 0}
    services = [
        Service(salon_id=salon.id, duration_min=5, **columns)
        for _ in range(MAX_SERVICES_PER_SALON - 1)
    ]
    factory.run_transaction(lambda work: work.session.add_all(services))

    assert create_service(api, salon).json()["code"] == "salon_limit_reached"


def test_retried_creation_returns_the_first_service(api, salon):
    path = f"/salons/{salon.id}/services"
    first = api.post(salon.owner, path, SERVICE_REQUEST, idempotency_key="key-1")

    retry = api.post(salon.owner, path, SERVICE_REQUEST, idempotency_key="key-1")

    assert retry.is_success
    assert retry.json() == first.json()


def test_each_request_without_an_idempotency_key_creates_a_service(api, salon):
    path = f"/salons/{salon.id}/services"
    headers = {"Authorization": f"Bearer {api.create_access_token(salon.owner)}"}

    responses = [
        api.client.post(path, json=SERVICE_REQUEST | {"name": name}, headers=headers)
        for name in ("Trim", "Fringe")
    ]

    assert len({response.json()["id"] for response in responses}) == 2


def test_duplicate_service_name_has_a_field_error(api, salon):
    error = create_service(api, salon, name=" CUT ").json()

    assert (error["code"], list(error["fieldErrors"])) == ("duplicate_service_name", ["name"])


def test_renaming_to_another_services_name_is_refused_with_duplicate_service_name(
    api, factory, salon
):
    factory.create_service(salon, name="Trim")

    assert update_service(api, salon, name="Trim").json()["code"] == "duplicate_service_name"


def test_reactivation_is_refused_after_the_name_was_reused(api, factory, salon):
    factory.update_row(Service, salon.service.id, active=False)
    create_service(api, salon, name="Cut").raise_for_status()

    assert update_service(api, salon, active=True).json()["code"] == "duplicate_service_name"


def test_stored_duplicate_can_be_updated_under_its_name(api, factory, salon):
    factory.create_service(salon, name="Cut")

    assert update_service(api, salon, name="Cut", priceCents=9000).status_code == 200
