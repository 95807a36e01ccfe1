from tests.support.reports import (
    get_salon_report,
)


def test_setup_of_a_new_salon_has_no_completed_step(api, customer):
    salon_id = api.post(customer, "/salons", {"name": "Atelier Lune"}).json()["id"]

    assert set(api.get(customer, f"/salons/{salon_id}/setup-progress").json().values()) == {False}


def test_setup_is_complete_with_a_colleague_and_a_first_ticket(api, factory, salon, queue):
    factory.create_staff(salon)
    queue.create_ticket()

    assert set(get_salon_report(api, salon, "setup-progress").values()) == {True}
