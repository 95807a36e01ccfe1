import pytest

PROFILE = {"length": "long", "scalp": "dry", "notes": "Copper 7.4 in March; no ammonia 🌿"}


@pytest.fixture
def customer(api, customer):
    api.put(customer, "/me/hair-profile", PROFILE)
    return customer


@pytest.fixture
def ticket(queue, customer):
    return queue.create_ticket(customer)


def get_profile_as_staff(api, salon, customer):
    return api.get(salon.owner, f"/salons/{salon.id}/members/{customer.id}/hair-profile")


def set_sharing(api, salon, customer, is_shared):
    return api.put(customer, f"/me/hair-profile/salons/{salon.id}", {"isShared": is_shared})


def test_saving_again_replaces_the_profile(api, customer):
    api.put(customer, "/me/hair-profile", {"length": "short", "scalp": "oily"})

    profile = api.get(customer, "/me/hair-profile").json()["profile"]
    assert profile == {"length": "short", "scalp": "oily", "notes": ""}


@pytest.mark.parametrize(("length", "expected_status"), [(500, 204), (501, 422)])
def test_notes_hold_at_most_500_characters(api, customer, length, expected_status):
    response = api.put(customer, "/me/hair-profile", PROFILE | {"notes": "é" * length})

    assert response.status_code == expected_status


def test_deleted_profile_is_absent(api, customer):
    api.delete(customer, "/me/hair-profile")

    assert api.get(customer, "/me/hair-profile").json()["profile"] is None


def test_salon_reads_the_profile_during_an_active_ticket(api, salon, customer, ticket):
    assert get_profile_as_staff(api, salon, customer).json() == PROFILE


@pytest.mark.parametrize("last_action", ["serve", "complete"])
def test_salon_reads_the_profile_after_a_visit(
    api, clock, queue, salon, customer, ticket, last_action
):
    queue.call_ticket(ticket)
    queue.send_action(ticket, last_action)
    clock.advance_time(days=30)

    assert get_profile_as_staff(api, salon, customer).json() == PROFILE


def test_cancelled_ticket_ends_the_salon_access(api, salon, customer, ticket):
    api.post(customer, f"/tickets/{ticket['id']}/cancel")

    assert get_profile_as_staff(api, salon, customer).json() is None


def test_expired_ticket_ends_the_salon_access(api, clock, salon, customer, ticket):
    clock.advance_time(days=1)

    assert get_profile_as_staff(api, salon, customer).json() is None


def test_ticket_at_one_salon_gives_another_no_access(api, factory, customer, ticket):
    other_salon = factory.create_salon()
    factory.create_member(other_salon, customer)

    assert get_profile_as_staff(api, other_salon, customer).json() is None


def test_profile_of_a_non_member_is_not_found(api, salon, customer):
    assert get_profile_as_staff(api, salon, customer).status_code == 404


def test_customer_stops_sharing_with_a_salon(api, salon, customer, ticket):
    set_sharing(api, salon, customer, False)

    assert get_profile_as_staff(api, salon, customer).json() is None


def test_sharing_with_an_unvisited_salon_is_not_found(api, salon, customer):
    assert set_sharing(api, salon, customer, True).status_code == 404


def test_customer_sees_only_the_salons_with_a_visit(api, factory, salon, customer, ticket):
    factory.create_member(factory.create_salon(name="Maison Ocre"), customer)

    assert api.get(customer, "/me/hair-profile").json()["salons"] == [
        {
            "salonId": salon.id,
            "salonName": "Atelier Lune",
            "coverUrl": None,
            "isShared": True,
            "lastVisitAt": None,
        }
    ]


def test_patch_changes_only_the_given_fields(api, customer):
    api.patch(customer, "/me/hair-profile", {"length": "short"})

    assert api.get(customer, "/me/hair-profile").json()["profile"] == PROFILE | {"length": "short"}


def test_patch_of_a_deleted_profile_is_404(api, customer):
    api.delete(customer, "/me/hair-profile")

    assert api.patch(customer, "/me/hair-profile", {"length": "short"}).status_code == 404
