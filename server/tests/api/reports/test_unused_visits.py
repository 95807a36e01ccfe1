from datetime import date

from tests.support.accounts import delete_account
from tests.support.orders import create_colour_service
from tests.support.reports import get_salon_report


def test_unused_visits_are_summed_by_service(api, factory, salon, customer):
    colour = create_colour_service(factory, salon)
    factory.create_service_card(salon, customer, uses_left=5)
    factory.create_service_card(salon, customer, uses_left=2, expires_at=date(2027, 1, 11))
    factory.create_service_card(salon, customer, uses_left=1, service_id=colour.id)

    report = get_salon_report(api, salon, "reports/unused-visits")

    rows = [(row["serviceName"], row["cardCount"], row["visitCount"]) for row in report["services"]]
    assert rows == [("Cut", 2, 7), ("Colour", 1, 1)]
    assert (report["visitCount"], report["valueCents"]) == (8, 66_000)


def test_cards_that_cannot_be_redeemed_at_the_salon_are_excluded(api, factory, salon, customer):
    factory.create_service_card(salon, customer, uses_left=0, uses_total=5)
    factory.create_service_card(salon, customer, expires_at=date(2027, 1, 10))
    factory.create_service_card(salon, customer, closed_at=factory.now)
    factory.create_service_card(factory.create_salon(), customer)

    assert get_salon_report(api, salon, "reports/unused-visits")["services"] == []


def test_cards_of_a_deleted_account_are_excluded(api, factory, salon, customer):
    factory.create_service_card(salon, customer)

    delete_account(api, customer)

    assert get_salon_report(api, salon, "reports/unused-visits")["visitCount"] == 0
