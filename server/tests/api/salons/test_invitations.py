import pytest

from plait.services.salons.invitations import MAX_INVITATIONS_PER_DAY
from tests.support.salons import invite_staff, list_audit_actions


@pytest.fixture
def invitation(api, salon, customer):
    return invite_staff(api, salon, customer.email).json()


def accept_invitation(api, account, invitation):
    return api.post(account, f"/invitations/{invitation['id']}/accept")


def resend_invitation(api, salon, invitation):
    return api.post(salon.owner, f"/invitations/{invitation['id']}/resend")


def test_invitation_is_emailed_to_the_normalized_address(api, factory, context):
    invite_staff(api, factory.create_salon(name="Atelier\nLune"), " Maya@Example.com ")

    [email] = context.mailer.emails
    assert (email.recipient, email.subject) == ("maya@example.com", "Join Atelier Lune on Plait")


def test_account_created_after_the_invitation_receives_it(api, factory, salon):
    invite_staff(api, salon, "maya@example.com")

    account = factory.create_customer(email="maya@example.com")

    [received] = api.get(account, "/me/invitations").json()
    assert received["salonName"] == "Atelier Lune"


def test_acceptance_grants_the_invited_title_branches_and_permission(api, factory, salon, customer):
    invitation = invite_staff(api, salon, customer.email, title="Colourist", isCashier=True).json()

    staff = accept_invitation(api, customer, invitation).json()

    assert (staff["title"], staff["isCashier"]) == ("Colourist", True)
    assert staff["branchIds"] == [salon.branch.id]
    assert list_audit_actions(factory) == ["staff_invited", "staff_joined", "cashier_granted"]


def test_invitation_works_once(api, salon, customer, invitation):
    staff = accept_invitation(api, customer, invitation).json()
    api.delete(salon.owner, f"/staff/{staff['id']}")

    assert accept_invitation(api, customer, invitation).status_code == 404


def test_another_account_can_neither_see_nor_accept_an_invitation(api, factory, invitation):
    other_account = factory.create_customer()

    assert api.get(other_account, "/me/invitations").json() == []
    assert accept_invitation(api, other_account, invitation).status_code == 404


def test_invitation_expires_after_7_days(api, salon, customer, invitation, clock):
    clock.advance_time(days=7)

    [sent] = api.get(salon.owner, f"/salons/{salon.id}/invitations").json()
    assert sent["isExpired"] is True
    assert api.get(customer, "/me/invitations").json() == []
    assert accept_invitation(api, customer, invitation).json()["code"] == "invitation_expired"


def test_resending_emails_again_and_restarts_the_7_days(
    api, salon, customer, invitation, clock, context
):
    clock.advance_time(days=8)
    resend_invitation(api, salon, invitation)
    clock.advance_time(days=6, hours=23)

    assert len(context.mailer.emails) == 2
    assert accept_invitation(api, customer, invitation).is_success


def test_revoked_invitation_cannot_be_accepted(api, salon, customer, invitation):
    api.delete(salon.owner, f"/invitations/{invitation['id']}")

    assert accept_invitation(api, customer, invitation).status_code == 404


def test_second_invitation_to_an_address_replaces_the_first(api, salon, customer, invitation):
    invite_staff(api, salon, customer.email, title="Colourist")

    [received] = api.get(customer, "/me/invitations").json()
    assert received["title"] == "Colourist"


def test_active_team_member_cannot_be_invited(api, factory, salon):
    response = invite_staff(api, salon, factory.create_staff(salon).email)

    assert response.json()["code"] == "already_on_team"


def test_invitation_to_a_branch_of_another_salon_is_refused_with_unknown_branch(
    api, factory, salon, customer
):
    response = invite_staff(
        api, salon, customer.email, branchIds=[factory.create_salon().branch.id]
    )

    assert response.json()["code"] == "unknown_branch"


def test_staff_of_another_salon_cannot_accept(api, factory, salon):
    stylist = factory.create_staff(factory.create_salon())
    invitation = invite_staff(api, salon, stylist.email).json()

    assert accept_invitation(api, stylist, invitation).json()["code"] == "already_employed"


def test_returning_employee_keeps_their_id_and_takes_the_new_terms(api, factory, salon):
    former_cashier = factory.create_staff(salon, active=False, is_cashier=True)
    invitation = invite_staff(api, salon, former_cashier.email).json()

    staff = accept_invitation(api, former_cashier, invitation).json()

    assert (staff["id"], staff["isCashier"]) == (former_cashier.staff_id, False)


def test_acceptance_omits_a_branch_deleted_since_the_invitation(api, salon, customer, invitation):
    api.delete(salon.owner, f"/branches/{salon.branch.id}")

    assert accept_invitation(api, customer, invitation).json()["branchIds"] == []


def test_invitation_emails_are_limited_per_day(api, salon, invitation, clock):
    for _ in range(MAX_INVITATIONS_PER_DAY - 1):
        assert resend_invitation(api, salon, invitation).is_success
    assert invite_staff(api, salon, "lou@example.com").status_code == 429

    clock.advance_time(days=1)

    assert invite_staff(api, salon, "lou@example.com").is_success


def test_removed_employee_cannot_return_with_an_earlier_invitation(api, factory, salon):
    stylist = factory.create_staff(salon, active=False)
    invitation = invite_staff(api, salon, stylist.email).json()
    api.post(salon.owner, f"/staff/{stylist.staff_id}/reactivate")

    api.delete(salon.owner, f"/staff/{stylist.staff_id}")

    assert accept_invitation(api, stylist, invitation).status_code == 404


def get_only_sent_invitation(api, salon):
    [invitation] = api.get(salon.owner, f"/salons/{salon.id}/invitations").json()
    return invitation


def test_refused_email_sets_has_delivery_failed(api, context, salon):
    context.mailer.is_refusing = True

    invite_staff(api, salon, "maya@example.com")

    assert get_only_sent_invitation(api, salon)["hasDeliveryFailed"] is True


def test_accepted_resend_clears_has_delivery_failed(api, context, salon):
    context.mailer.is_refusing = True
    invitation = invite_staff(api, salon, "maya@example.com").json()
    context.mailer.is_refusing = False

    resend_invitation(api, salon, invitation)

    assert get_only_sent_invitation(api, salon)["hasDeliveryFailed"] is False
