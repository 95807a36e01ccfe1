import pytest

from plait.models.settlement import SalonAccount
from tests.support.salons import BRANCH_REQUEST, SERVICE_REQUEST


def test_creator_of_a_salon_becomes_its_owner(api, customer):
    salon = api.post(customer, "/salons", {"name": " Maison Ocre "}).json()

    profile = api.get(customer, "/me").json()
    assert (salon["name"], salon["ownerId"]) == ("Maison Ocre", customer.id)
    assert (profile["role"], profile["employment"]["salonId"]) == ("owner", salon["id"])


def test_new_salon_is_pending_with_a_credit_limit_of_zero(api, factory, customer):
    salon = api.post(customer, "/salons", {"name": "Maison Ocre"}).json()

    assert (salon["status"], salon["participating"]) == ("pending", False)
    assert factory.get_row(SalonAccount, salon["id"]).credit_limit_cents == 0


def test_active_staff_cannot_create_a_salon(api, factory, salon):
    response = api.post(factory.create_staff(salon), "/salons", {"name": "Maison Ocre"})

    assert response.json()["code"] == "already_employed"


def test_deactivated_staff_can_create_a_salon(api, factory, salon):
    former_stylist = factory.create_staff(salon, active=False)

    assert api.post(former_stylist, "/salons", {"name": "Maison Ocre"}).status_code == 201


def test_owner_renames_the_salon(api, salon):
    api.patch(salon.owner, f"/salons/{salon.id}", {"name": "Maison Ocre"})

    assert api.get(salon.owner, "/me").json()["employment"]["salonName"] == "Maison Ocre"


@pytest.mark.parametrize(
    ("route", "body"),
    [
        ("PATCH /salons/{salon.id}", {"name": "Maison Ocre"}),
        ("POST /salons/{salon.id}/branches", BRANCH_REQUEST),
        ("PUT /branches/{salon.branch.id}", BRANCH_REQUEST),
        ("DELETE /branches/{salon.branch.id}", None),
        ("POST /branches/{salon.branch.id}/queue-code", None),
        ("POST /salons/{salon.id}/services", SERVICE_REQUEST),
        ("PATCH /services/{salon.service.id}", {"priceCents": 9000}),
        ("DELETE /services/{salon.service.id}", None),
        ("GET /salons/{salon.id}/invitations", None),
        ("PATCH /staff/{cashier.staff_id}", {"title": "Manager"}),
        ("DELETE /staff/{salon.owner.staff_id}", None),
    ],
)
def test_cashier_cannot_manage_the_salon(api, factory, salon, route, body):
    cashier = factory.create_staff(salon, is_cashier=True)
    method, path = route.format(salon=salon, cashier=cashier).split()

    assert api.send_request(method, cashier, path, body).json()["code"] == "owner_required"
