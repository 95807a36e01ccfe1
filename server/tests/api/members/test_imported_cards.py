import pytest

from plait.models.audit import AuditEntry
from plait.models.orders import ServiceCard
from plait.models.users import User
from plait.services.ledger.verification import find_ledger_mismatches
from tests.support.api_client import select_fields
from tests.support.members import MemberDriver
from tests.support.orders import redeem_guest_card


@pytest.fixture
def card(members, factory):
    members.import_file("Name,Service,Visits Left,Expiry\nOdile,Cut,4,2027-09-30")
    [card] = factory.list_rows(ServiceCard)
    return card


@pytest.fixture
def redeemed_card(api, factory, salon, card):
    order = factory.create_order(salon, factory.get_row(User, card.user_id))
    redeem_guest_card(api, salon.owner, order, card)
    return card


def correct_card(members, card, **body):
    return members.send_request("PATCH", f"/imported-cards/{card.id}", body).json()


def close_card(members, card):
    return members.send_request("POST", f"/imported-cards/{card.id}/close").json()


@pytest.mark.parametrize(
    ("body", "expected"), [({"usesLeft": 7}, (7, "2027-09-30")), ({"expiresAt": None}, (4, None))]
)
def test_correction_changes_only_the_sent_fields(members, card, body, expected):
    [corrected] = correct_card(members, card, **body)["serviceCards"]

    assert select_fields(corrected, "usesLeft", "expiresAt") == expected


def test_repeated_correction_is_audited_once(members, factory, card):
    for _ in range(2):
        assert "serviceCards" in correct_card(members, card, usesLeft=7, expectedUsesLeft=4)

    [entry] = factory.list_rows(AuditEntry, action="card_corrected")
    assert entry.detail == "Cut, from 4 visits until 30 Sep 2027 to 7 visits until 30 Sep 2027"


def test_correction_of_a_redeemed_card_keeps_the_ledger_consistent(
    members, database, redeemed_card
):
    [corrected] = correct_card(members, redeemed_card, usesLeft=1)["serviceCards"]

    assert (corrected["usesTotal"], find_ledger_mismatches(database)) == (2, [])


def test_correction_of_an_outdated_count_returns_card_uses_changed(members, redeemed_card):
    error = correct_card(members, redeemed_card, usesLeft=7, expectedUsesLeft=4)

    assert (error["code"], error["details"]) == ("card_uses_changed", {"usesLeft": 3})


def test_closed_card_is_no_longer_correctable(members, card):
    member = close_card(members, card)

    assert (member["serviceCards"][0]["status"], member["correctableCardIds"]) == ("closed", [])
    assert correct_card(members, card, usesLeft=7)["code"] == "card_not_correctable"


def test_sold_card_is_not_correctable(members, factory, salon):
    sold_card = factory.create_service_card(salon, factory.create_guest(salon))

    assert correct_card(members, sold_card, usesLeft=7)["code"] == "card_not_correctable"
    assert close_card(members, sold_card)["code"] == "card_not_correctable"


def test_card_of_another_salon_returns_not_found(api, factory, card):
    assert close_card(MemberDriver(api, factory.create_salon()), card)["code"] == "not_found"
