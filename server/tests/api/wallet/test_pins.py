import pytest

from plait.models.idempotency import IdempotencyRecord
from plait.models.wallets import Wallet
from plait.services.common.channels import get_summary_channel
from tests.support.factory import PIN, WRONG_PIN
from tests.support.orders import pay_order
from tests.support.wallet import NEW_PIN, get_summary, lock_pin, verify_pin


def change_pin(api, customer, current_pin, **options):
    return api.put(customer, "/wallet/pin", {"pin": NEW_PIN, "currentPin": current_pin}, **options)


def test_first_pin_needs_no_current_pin(api, factory):
    customer = factory.create_customer(has_pin=False)

    api.put(customer, "/wallet/pin", {"pin": "001234"})

    assert verify_pin(api, customer, "001234").is_success


def test_pin_is_stored_as_a_bcrypt_hash(api, factory, customer):
    change_pin(api, customer, PIN).raise_for_status()

    assert factory.get_row(Wallet, customer.id).pin_hash.startswith("$2b$10$")


@pytest.mark.parametrize("pin", ["777777", "12345", "1234567", "12345a", 123456])
def test_pin_must_be_six_digits_that_are_not_all_equal(api, factory, pin):
    response = api.put(factory.create_customer(has_pin=False), "/wallet/pin", {"pin": pin})

    assert list(response.json()["fieldErrors"]) == ["pin"]


def test_pin_in_arabic_indic_digits_equals_the_same_ascii_digits(api, factory):
    customer = factory.create_customer(has_pin=False)

    api.put(customer, "/wallet/pin", {"pin": "١٢٣٤٥٦"})

    assert verify_pin(api, customer, "123456").is_success


def test_change_replaces_the_current_pin(api, customer):
    change_pin(api, customer, PIN)

    assert verify_pin(api, customer, NEW_PIN).is_success
    assert verify_pin(api, customer, PIN).json()["code"] == "wrong_pin"


@pytest.mark.parametrize(
    ("current_pin", "expected_code"), [(None, "current_pin_required"), (WRONG_PIN, "wrong_pin")]
)
def test_change_is_refused_without_the_current_pin(api, customer, current_pin, expected_code):
    response = change_pin(api, customer, current_pin)

    assert (response.status_code, response.json()["code"]) == (409, expected_code)
    assert verify_pin(api, customer, PIN).is_success


def test_change_and_payment_share_one_failure_count(api, factory, salon):
    customer = factory.create_customer(balance_cents=10_000)
    pay_order(api, customer, factory.create_order(salon, customer).id, pin=WRONG_PIN)

    response = change_pin(api, customer, WRONG_PIN)

    assert response.json()["details"] == {"attemptsLeft": 3}


def test_correct_entry_resets_the_failure_count(api, customer):
    verify_pin(api, customer, WRONG_PIN)

    verify_pin(api, customer, PIN)

    assert verify_pin(api, customer, WRONG_PIN).json()["details"] == {"attemptsLeft": 4}


def test_locked_pin_cannot_be_changed(api, customer):
    lock_pin(api, customer)

    assert change_pin(api, customer, PIN).json()["code"] == "pin_locked"
    assert get_summary(api, customer)["pinLockedUntil"] == "2027-01-11T11:30:00Z"


def test_lock_publishes_the_summary(api, customer, published_channels):
    lock_pin(api, customer)

    assert get_summary_channel(customer.id) in published_channels


def test_end_of_the_lock_resets_the_failure_count(api, clock, customer):
    lock_pin(api, customer)

    clock.advance_time(minutes=30)

    assert get_summary(api, customer)["pinLockedUntil"] is None
    assert verify_pin(api, customer, WRONG_PIN).json()["details"] == {"attemptsLeft": 4}


@pytest.mark.parametrize(("current_pin", "action"), [(PIN, "changed"), (None, "set")])
def test_new_pin_is_reported_to_the_holder(api, context, factory, current_pin, action):
    customer = factory.create_customer(has_pin=current_pin is not None)

    change_pin(api, customer, current_pin)

    [email] = context.mailer.emails
    assert email.recipient == customer.email
    assert email.subject == f"Your Plait payment password was {action}"


@pytest.mark.parametrize("current_pin", [PIN, None], ids=["change", "first PIN"])
def test_repeat_with_the_same_key_succeeds(api, factory, current_pin):
    customer = factory.create_customer(has_pin=current_pin is not None)
    change_pin(api, customer, current_pin, idempotency_key="key")

    assert change_pin(api, customer, current_pin, idempotency_key="key").status_code == 204


def test_repeat_with_another_new_pin_is_refused_with_pin_already_saved(api, customer):
    change_pin(api, customer, PIN, idempotency_key="key")

    body = {"pin": "112233", "currentPin": PIN}
    response = api.put(customer, "/wallet/pin", body, idempotency_key="key")

    assert response.json()["code"] == "pin_already_saved"


def test_key_fingerprint_does_not_depend_on_either_pin(api, factory, customer):
    change_pin(api, customer, PIN)
    api.put(customer, "/wallet/pin", {"pin": PIN, "currentPin": NEW_PIN})

    first_record, second_record = factory.list_rows(IdempotencyRecord)
    assert first_record.fingerprint == second_record.fingerprint
