import pytest

from plait.enums import SalonStatus
from plait.models.salons import Salon
from plait.models.users import User
from tests.support.api_client import select_fields
from tests.support.operator import (
    approve_application,
    decline_application,
    record_transfer,
    update_terms,
)
from tests.support.orders import pay_order
from tests.support.settlement import IBAN, submit_application


@pytest.fixture
def salon(factory, salon):
    factory.update_row(Salon, salon.id, status=SalonStatus.PENDING)
    return salon


@pytest.fixture
def application_id(api, salon):
    return submit_application(api, salon).json()["unapprovedApplication"]["id"]


def count_listed_branches(api):
    return len(api.get(None, "/salons/nearby", params={"city": "Paris"}).json()["items"])


def get_salon(api, operator, salon):
    return api.get(operator, f"/operator/salons/{salon.id}").json()


def test_salon_is_listed_only_after_approval(api, operator, application_id):
    count_before = count_listed_branches(api)

    salon = approve_application(api, operator, application_id, creditLimitCents=50_000).json()

    assert select_fields(salon, "participating", "creditLimitCents") == (True, 50_000)
    assert (count_before, count_listed_branches(api)) == (0, 1)


def test_branch_without_an_active_service_is_not_listed(api, factory):
    salon = factory.create_salon()

    api.delete(salon.owner, f"/services/{salon.service.id}").raise_for_status()

    assert count_listed_branches(api) == 0


def test_pending_salon_takes_no_balance_payment(api, factory, salon):
    customer = factory.create_customer(balance_cents=6000)

    response = pay_order(api, customer, factory.create_order(salon, customer).id)

    assert response.json()["code"] == "salon_suspended"


def test_pending_salon_runs_its_queue_and_counter(api, salon, customer, order):
    join_request = {"queueCode": salon.branch.queue_code, "serviceId": salon.service.id}

    assert api.post(customer, "/tickets", join_request).is_success
    assert api.post(salon.owner, f"/orders/{order.id}/counter-payment").is_success


def test_operator_reads_the_application_with_the_owner_and_branches(
    api, operator, salon, application_id
):
    [pending_application] = api.get(operator, "/operator/applications").json()["items"]
    detail = get_salon(api, operator, salon)

    assert pending_application["id"] == application_id
    assert api.get(operator, "/operator/overview").json()["applicationCount"] == 1
    assert detail["approval"]["unapprovedApplication"]["iban"] == IBAN
    assert detail["ownerEmail"] == salon.owner.email
    assert [branch["address"] for branch in detail["branches"]] == ["18 Rue des Tresses"]


@pytest.mark.parametrize(("name", "expected"), [("atelier luné", True), ("Maison Ocre", False)])
def test_name_of_a_listed_salon_is_flagged(api, factory, operator, salon, name, expected):
    factory.create_salon(name=name)

    assert get_salon(api, operator, salon)["hasDuplicateName"] is expected


def test_iban_is_stored_without_spaces(api, salon):
    approval = submit_application(api, salon, iban="fr76 9999 9000 0100 0000 0001 279").json()

    assert approval["unapprovedApplication"]["iban"] == IBAN


def test_iban_with_a_wrong_digit_is_422(api, salon):
    response = submit_application(api, salon, iban=IBAN.replace("1279", "1297"))

    assert response.status_code == 422
    assert response.json()["fieldErrors"]["iban"].startswith("That isn’t a valid IBAN")


def test_first_submission_without_an_iban_is_application_incomplete(api, salon):
    assert submit_application(api, salon, iban=None).json()["code"] == "application_incomplete"


@pytest.mark.usefixtures("application_id")
def test_change_keeps_the_other_fields_of_the_latest_application(api, salon):
    for change in ({"legalName": "Lune SAS"}, {"registrationNumber": "42"}):
        approval = api.patch(salon.owner, f"/salons/{salon.id}/application", change).json()

    fields = select_fields(approval["unapprovedApplication"], "legalName", "registrationNumber")
    assert fields == ("Lune SAS", "42")


def test_owner_reads_the_decline_reason(api, operator, salon, application_id):
    decline_application(api, operator, application_id, "Unknown company")

    approval = api.get(salon.owner, f"/salons/{salon.id}/approval").json()

    assert approval["status"] == "declined"
    assert approval["unapprovedApplication"]["declineReason"] == "Unknown company"


def test_resubmission_makes_a_declined_salon_pending(api, operator, salon, application_id):
    decline_application(api, operator, application_id)

    assert submit_application(api, salon, legalName="Lune SAS").json()["status"] == "pending"


def test_replaced_application_is_refused_with_application_not_pending(
    api, operator, salon, application_id
):
    submit_application(api, salon, legalName="Another company")

    response = approve_application(api, operator, application_id)

    assert response.json()["code"] == "application_not_pending"


def test_repeated_submission_keeps_the_application(api, salon, application_id):
    assert submit_application(api, salon).json()["unapprovedApplication"]["id"] == application_id


def test_repeated_approval_sends_one_email(api, context, operator, salon, application_id):
    for _ in range(2):
        approve_application(api, operator, application_id).raise_for_status()

    recipients = [email.recipient for email in context.mailer.emails]
    assert recipients.count(salon.owner.email) == 1


def test_second_approval_with_another_limit_is_refused_with_application_not_pending(
    api, operator, application_id
):
    approve_application(api, operator, application_id, creditLimitCents=10_000)

    response = approve_application(api, operator, application_id, creditLimitCents=90_000)

    assert response.json()["code"] == "application_not_pending"


def test_participating_true_approves_the_salon_and_its_application(
    api, operator, salon, application_id
):
    detail = update_terms(api, operator, salon, participating=True).json()

    assert detail["status"] == "approved"
    assert detail["approval"]["approvedApplication"]["id"] == application_id


def test_closed_salon_is_refused_with_salon_closed(api, factory, operator, salon):
    factory.update_row(Salon, salon.id, status=SalonStatus.CLOSED)

    assert update_terms(api, operator, salon, participating=True).json()["code"] == "salon_closed"


def test_operator_who_works_at_the_salon_is_refused_with_own_salon(
    api, factory, salon, application_id
):
    stylist = factory.create_staff(salon)
    factory.update_row(User, stylist.id, is_operator=True)

    responses = [
        approve_application(api, stylist, application_id),
        update_terms(api, stylist, salon, participating=True),
        update_terms(api, stylist, salon, creditLimitCents=1),
        record_transfer(api, stylist, salon, "from_salon", 1000),
    ]

    assert [response.json()["code"] for response in responses] == ["own_salon"] * 4
