import pytest

from tests.support.operator import (
    approve_application,
    decline_application,
    start_run,
    update_terms,
)
from tests.support.settlement import IBAN, OTHER_IBAN, create_creditor, submit_application


@pytest.fixture
def salon(api, factory):
    return create_creditor(api, factory, "Atelier Lune")


@pytest.fixture
def code(api, context, salon):
    api.post(salon.owner, f"/salons/{salon.id}/application/code").raise_for_status()
    return context.mailer.find_latest_code(salon.owner.email)


@pytest.fixture
def application_id(api, salon, code):
    approval = submit_application(api, salon, iban=OTHER_IBAN, code=code).json()
    return approval["unapprovedApplication"]["id"]


def get_payable_iban(api, operator):
    [item] = start_run(api, operator).json()["items"]
    return item["iban"]


def test_new_iban_is_refused_with_bank_account_code_required(api, salon):
    response = submit_application(api, salon, iban=OTHER_IBAN)

    assert response.json()["code"] == "bank_account_code_required"


def test_first_iban_of_an_approved_salon_requires_a_code(api, factory):
    response = submit_application(api, factory.create_salon())

    assert response.json()["code"] == "bank_account_code_required"


def test_sign_in_code_is_refused_with_invalid_code(api, context, salon):
    api.post(None, "/auth/code", {"email": salon.owner.email})
    code = context.mailer.find_latest_code(salon.owner.email)

    response = submit_application(api, salon, iban=OTHER_IBAN, code=code)

    assert response.json()["code"] == "invalid_code"


def test_new_phone_requires_no_code(api, salon):
    assert submit_application(api, salon, phone="01 99 00 56 78").is_success


def test_retry_with_the_used_code_returns_the_application(api, salon, code, application_id):
    approval = submit_application(api, salon, iban=OTHER_IBAN, code=code).json()

    assert approval["unapprovedApplication"]["id"] == application_id


@pytest.mark.usefixtures("application_id")
def test_pending_iban_is_not_paid(api, operator):
    assert get_payable_iban(api, operator) == IBAN


def test_approved_iban_replaces_the_previous_one(api, operator, application_id):
    approve_application(api, operator, application_id)

    assert get_payable_iban(api, operator) == OTHER_IBAN


def test_iban_replaced_during_a_run_is_withheld(api, operator, application_id):
    run_id = start_run(api, operator).json()["id"]

    approve_application(api, operator, application_id)

    [item] = api.get(operator, f"/operator/settlement-runs/{run_id}").json()["items"]
    assert item["isWithheld"] is True


def test_declined_change_keeps_the_salon_and_its_iban(api, operator, application_id):
    assert decline_application(api, operator, application_id).json()["status"] == "approved"
    assert get_payable_iban(api, operator) == IBAN


@pytest.mark.usefixtures("application_id")
def test_submitting_the_approved_details_withdraws_the_change(api, salon):
    assert submit_application(api, salon).json()["unapprovedApplication"] is None


def test_approved_change_does_not_restore_a_suspended_salon(api, operator, salon, application_id):
    update_terms(api, operator, salon, participating=False)

    assert approve_application(api, operator, application_id).json()["status"] == "suspended"
