import pytest

from plait.models.staff import Staff
from plait.models.users import User
from plait.services.common.channels import get_access_channel, get_branch_channel
from tests.support.salons import list_audit_actions
from tests.support.statements import count_statements


@pytest.fixture
def former_stylist(factory, salon):
    return factory.create_staff(salon, active=False)


def list_emails(api, salon, account):
    return [staff["email"] for staff in api.get(account, f"/salons/{salon.id}/staff").json()]


def update_staff(api, salon, account, **fields):
    return api.patch(salon.owner, f"/staff/{account.staff_id}", fields)


def remove_staff(api, salon, account):
    return api.delete(salon.owner, f"/staff/{account.staff_id}")


def reactivate_staff(api, salon, account):
    return api.post(salon.owner, f"/staff/{account.staff_id}/reactivate")


def test_only_the_owner_sees_email_addresses(api, salon, stylist):
    assert list_emails(api, salon, salon.owner) == [salon.owner.email, stylist.email]
    assert list_emails(api, salon, stylist) == [None, None]


def test_statement_count_does_not_grow_with_the_team(api, factory, salon, context):
    expected_count = count_statements(context, lambda: list_emails(api, salon, salon.owner))
    for _ in range(3):
        factory.create_staff(salon)

    assert count_statements(context, lambda: list_emails(api, salon, salon.owner)) == expected_count


def test_cashier_permission_changes_are_audited(api, factory, salon, stylist):
    for is_cashier in (True, True, False):
        update_staff(api, salon, stylist, isCashier=is_cashier)

    assert list_audit_actions(factory) == ["cashier_granted", "cashier_revoked"]


def test_reassignment_publishes_access_and_both_branches(
    api, factory, salon, stylist, published_channels
):
    branch = factory.create_branch(salon)

    response = update_staff(api, salon, stylist, branchIds=[branch.id])

    assert response.json()["branchIds"] == [branch.id]
    assert set(published_channels) == {
        get_access_channel(stylist.id),
        get_branch_channel(salon.branch.id),
        get_branch_channel(branch.id),
    }


def test_staff_cannot_be_assigned_to_a_branch_of_another_salon(api, factory, salon, stylist):
    response = update_staff(api, salon, stylist, branchIds=[factory.create_salon().branch.id])

    assert response.json()["code"] == "unknown_branch"


def test_owner_can_change_their_own_title(api, salon):
    assert update_staff(api, salon, salon.owner, title="Director").json()["title"] == "Director"


def test_owner_cannot_be_removed_or_restricted(api, factory, salon):
    factory.create_branch(salon)

    responses = [
        remove_staff(api, salon, salon.owner),
        update_staff(api, salon, salon.owner, isCashier=False),
        update_staff(api, salon, salon.owner, branchIds=[salon.branch.id]),
    ]

    assert {response.json()["code"] for response in responses} == {"owner_access_immutable"}


def test_staff_without_history_are_deleted(api, factory, salon, stylist):
    assert remove_staff(api, salon, stylist).json() == {"isDeleted": True}
    assert factory.get_row(Staff, stylist.staff_id) is None


def test_deactivation_takes_effect_on_the_next_request(api, factory, salon, stylist, customer):
    factory.create_order(salon, customer, staff_id=stylist.staff_id)

    assert remove_staff(api, salon, stylist).json() == {"isDeleted": False}
    assert api.get(stylist, f"/salons/{salon.id}/staff").status_code == 404


def test_removal_publishes_access_and_the_branch(api, salon, stylist, published_channels):
    remove_staff(api, salon, stylist)

    assert published_channels == [
        get_access_channel(stylist.id),
        get_branch_channel(salon.branch.id),
    ]


def test_reactivation_restores_access_to_the_same_branches(api, salon, former_stylist):
    reactivate_staff(api, salon, former_stylist)

    [branch] = api.get(former_stylist, f"/salons/{salon.id}/branches").json()
    assert branch["id"] == salon.branch.id


def test_person_employed_elsewhere_cannot_be_reactivated(api, salon, former_stylist):
    api.post(former_stylist, "/salons", {"name": "Maison Ocre"})

    assert reactivate_staff(api, salon, former_stylist).json()["code"] == "staff_not_reactivatable"


def test_deleted_account_cannot_be_reactivated(api, factory, salon, former_stylist):
    factory.update_row(User, former_stylist.id, deleted_at=factory.now)

    assert reactivate_staff(api, salon, former_stylist).json()["code"] == "staff_not_reactivatable"


def test_categories_can_be_emptied_and_survive_another_edit(api, salon):
    update_staff(api, salon, salon.owner, categories=[])

    assert update_staff(api, salon, salon.owner, title="Manager").json()["categories"] == []
