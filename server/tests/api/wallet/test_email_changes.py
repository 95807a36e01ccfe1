import pytest

from plait.models.wallets import Withdrawal
from tests.support.factory import PIN, WRONG_PIN
from tests.support.wallet import NEW_PIN, request_withdrawal, reset_pin

NEW_EMAIL = "ines.new@example.com"


@pytest.fixture
def request_code(api, context):
    def request_code(account, email=NEW_EMAIL):
        api.post(account, "/me/email/code", {"email": email}).raise_for_status()
        return context.mailer.find_latest_code(email)

    return request_code


def change_email(api, account, code, pin=PIN, email=NEW_EMAIL):
    return api.put(account, "/me/email", {"email": email, "code": code, "pin": pin})


def test_new_address_signs_in_to_the_same_account(api, context, customer, request_code):
    change_email(api, customer, request_code(customer))

    api.post(None, "/auth/code", {"email": NEW_EMAIL})
    body = {"email": NEW_EMAIL, "code": context.mailer.find_latest_code(NEW_EMAIL)}

    assert api.post(None, "/auth/login", body).json()["user"]["id"] == customer.id


def test_change_is_emailed_to_both_addresses(api, context, customer, request_code):
    change_email(api, customer, request_code(customer))

    assert [email.recipient for email in context.mailer.emails[1:]] == [customer.email, NEW_EMAIL]


def test_change_revokes_only_the_other_sessions(api, factory, customer, request_code):
    other_device = factory.create_auth_session(customer)

    change_email(api, customer, request_code(customer))

    assert [api.get(device, "/me").status_code for device in (customer, other_device)] == [200, 401]


@pytest.mark.parametrize(
    ("pin", "expected_code"), [(None, "pin_required"), (WRONG_PIN, "wrong_pin")]
)
def test_pin_refusal_leaves_the_code_valid(api, customer, request_code, pin, expected_code):
    code = request_code(customer)

    assert change_email(api, customer, code, pin).json()["code"] == expected_code
    assert change_email(api, customer, code).json()["email"] == NEW_EMAIL


def test_account_without_a_pin_needs_only_the_code(api, factory, request_code):
    customer = factory.create_customer(has_pin=False)

    assert change_email(api, customer, request_code(customer), pin=None).status_code == 200


def test_code_sent_to_another_address_is_invalid(api, customer, request_code):
    code = request_code(customer, "other@example.com")

    assert change_email(api, customer, code).json()["code"] == "invalid_code"


def test_current_address_is_refused_as_same_email(api, customer):
    response = api.post(customer, "/me/email/code", {"email": customer.email})

    assert response.json()["code"] == "same_email"


def test_email_in_use_is_revealed_only_after_the_code(api, factory, customer, request_code):
    factory.create_customer(email=NEW_EMAIL)

    assert change_email(api, customer, request_code(customer)).json()["code"] == "email_in_use"


def test_change_is_blocked_for_24_hours_after_a_reset(api, clock, context, customer, request_code):
    code = request_code(customer)
    reset_pin(api, context, customer)

    assert change_email(api, customer, code, NEW_PIN).json()["code"] == "email_change_blocked"
    clock.advance_time(hours=24)
    assert change_email(api, customer, request_code(customer), NEW_PIN).status_code == 200


def test_repeated_change_succeeds_without_more_emails(api, context, customer, request_code):
    code = request_code(customer)
    change_email(api, customer, code)

    assert change_email(api, customer, code).json()["email"] == NEW_EMAIL
    assert len(context.mailer.emails) == 3


def test_pending_withdrawal_moves_to_the_new_address(api, factory, request_code):
    customer = factory.create_customer(balance_cents=1000)
    request_withdrawal(api, customer)

    change_email(api, customer, request_code(customer))

    assert [row.contact_email for row in factory.list_rows(Withdrawal)] == [NEW_EMAIL]
