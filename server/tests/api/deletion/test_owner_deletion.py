import pytest

from plait.models.imports import MemberImport
from plait.models.salons import Salon
from plait.models.settlement import SalonAccount
from tests.support.accounts import assert_deletion_blocked, delete_account, refund_past_credit_limit
from tests.support.orders import issue_card, refund_order
from tests.support.reports import sell_card
from tests.support.salons import remove_branch


@pytest.fixture
def closed_salon(factory):
    return factory.create_salon(active=False)


def test_active_branch_blocks_the_owner(api, salon):
    assert_deletion_blocked(api, salon.owner, "active_branches")


@pytest.mark.parametrize("owed_cents", [-1, 1])
def test_nonzero_settlement_balance_blocks_the_owner(api, factory, closed_salon, owed_cents):
    factory.update_row(SalonAccount, closed_salon.id, owed_cents=owed_cents)

    assert_deletion_blocked(api, closed_salon.owner, "unsettled_salon")


def test_owner_deletion_ends_participation_and_deactivates_the_staff(api, factory, closed_salon):
    stylist = factory.create_staff(closed_salon)

    delete_account(api, closed_salon.owner)

    assert not factory.get_row(Salon, closed_salon.id).participating
    assert api.get(stylist, "/me").json()["role"] == "customer"


def test_closed_salon_keeps_no_credit(api, factory):
    salon = factory.create_salon(active=False, credit_limit_cents=50_000)

    delete_account(api, salon.owner)

    assert factory.get_row(SalonAccount, salon.id).credit_limit_cents == 0


def test_sold_card_blocks_the_owner_until_it_is_refunded(api, factory, salon):
    sale = sell_card(api, factory, salon)
    remove_branch(api, salon)
    assert_deletion_blocked(api, salon.owner, "unused_salon_cards")

    refund_order(api, salon.owner, sale["id"])

    assert delete_account(api, salon.owner).is_success


def test_imported_card_does_not_block_the_owner(api, members, salon):
    assert members.import_file("Name,Service,Visits Left\nOdile,Cut,4")["cardCount"] == 1
    remove_branch(api, salon)

    assert delete_account(api, salon.owner).is_success


def test_card_of_a_deleted_account_does_not_block_the_owner(api, factory, salon, customer):
    factory.create_member(salon, customer)
    issue_card(api, salon, customer).raise_for_status()
    delete_account(api, customer)
    remove_branch(api, salon)

    assert delete_account(api, salon.owner).is_success


def test_pending_refund_blocks_the_owner(api, factory, salon):
    refund_past_credit_limit(api, factory, salon, factory.create_customer(balance_cents=6000))
    remove_branch(api, salon)

    assert_deletion_blocked(api, salon.owner, "pending_salon_refund")


def test_import_blocks_the_owner_until_it_times_out(api, clock, factory, members, salon):
    import_id = members.import_file("Name\nOdile")["id"]
    factory.update_row(MemberImport, import_id, running_salon_id=salon.id)
    remove_branch(api, salon)

    assert_deletion_blocked(api, salon.owner, "running_import")
    clock.advance_time(minutes=3)
    assert delete_account(api, salon.owner).status_code == 204
