import pytest

from tests.support.concurrency import count_outcomes
from tests.support.factory import PIN, WRONG_PIN
from tests.support.orders import pay_order
from tests.support.wallet import (
    NEW_PIN,
    lock_pin,
    request_reset_code,
    request_withdrawal,
    reset_pin,
    submit_reset_code,
    verify_pin,
)


@pytest.fixture
def customer(factory):
    return factory.create_customer(balance_cents=200_000)


@pytest.fixture
def pay_amount(api, factory, salon, customer):
    def pay_new_order(amount_cents, pin=NEW_PIN):
        service = factory.create_service(
            salon, price_cents=amount_cents, member_price_cents=amount_cents
        )
        order = factory.create_order(salon, customer, services=[service])
        return pay_order(api, customer, order.id, pin=pin)

    return pay_new_order


def test_emailed_code_replaces_the_pin(api, context, customer):
    reset_pin(api, context, customer)

    assert verify_pin(api, customer, NEW_PIN).is_success


def test_reset_code_works_once(api, context, customer):
    code = request_reset_code(api, context, customer)
    submit_reset_code(api, customer, code)

    assert submit_reset_code(api, customer, code).json()["code"] == "invalid_code"


def test_sign_in_code_does_not_reset_the_pin(api, context, customer):
    api.post(None, "/auth/code", {"email": customer.email})

    response = submit_reset_code(api, customer, context.mailer.find_latest_code(customer.email))

    assert response.json()["code"] == "invalid_code"
    assert verify_pin(api, customer, PIN).is_success


def test_reset_refuses_a_pin_of_one_repeated_digit(api, context, customer):
    assert reset_pin(api, context, customer, "000000").status_code == 422


def test_reset_does_not_clear_a_pin_lock(api, context, customer):
    lock_pin(api, customer)

    reset_pin(api, context, customer)

    assert verify_pin(api, customer, NEW_PIN).json()["code"] == "pin_locked"


def test_reset_clears_the_failure_count(api, context, customer):
    for _ in range(4):
        verify_pin(api, customer, WRONG_PIN)

    reset_pin(api, context, customer)

    assert verify_pin(api, customer, WRONG_PIN).json()["details"] == {"attemptsLeft": 4}


def test_reset_is_emailed_to_the_holder(api, context, customer):
    reset_pin(api, context, customer)

    email = context.mailer.emails[-1]
    assert email.recipient == customer.email
    assert email.subject == "Your Plait payment password was reset"


def test_repeated_reset_with_the_same_key_succeeds(api, context, customer):
    body = {"code": request_reset_code(api, context, customer), "pin": NEW_PIN}
    api.post(customer, "/wallet/pin/reset", body, idempotency_key="key")

    assert api.post(customer, "/wallet/pin/reset", body, idempotency_key="key").status_code == 204


def test_limit_refusal_states_the_remaining_amount_and_time(
    api, clock, context, customer, pay_amount
):
    reset_pin(api, context, customer)
    pay_amount(24_000)
    clock.advance_time(hours=3)

    message = pay_amount(6_001).json()["message"]

    assert message.endswith("60.00 EUR is left until the limit ends in 21 h.")


def test_payments_after_a_reset_are_limited_to_300_in_total(api, context, customer, pay_amount):
    reset_pin(api, context, customer)
    pay_amount(24_000)

    refusal = pay_amount(6_001).json()

    assert refusal["code"] == "pin_reset_limit_exceeded"
    assert refusal["details"]["remainingCents"] == 6_000
    assert pay_amount(6_000).is_success


def test_card_uses_count_towards_the_limit_at_their_member_price(
    api, context, factory, salon, customer
):
    card = factory.create_service_card(salon, customer, uses_left=10, uses_total=10)
    fields = {"pin": NEW_PIN, "paidBy": "service_card", "serviceCardId": card.id}
    reset_pin(api, context, customer)

    responses = [
        api.post(customer, f"/orders/{factory.create_order(salon, customer).id}/pay", fields)
        for _ in range(6)
    ]

    assert count_outcomes(responses) == {"success": 5, "pin_reset_limit_exceeded": 1}


def test_payments_before_a_reset_do_not_count(api, clock, context, customer, pay_amount):
    pay_amount(30_000, PIN)
    clock.advance_time(minutes=1)

    reset_pin(api, context, customer)

    assert pay_amount(30_000).is_success


def test_payment_limit_ends_after_24_hours(api, clock, context, customer, pay_amount):
    reset_pin(api, context, customer)

    clock.advance_time(hours=24)

    assert pay_amount(50_000).is_success


def test_repeated_resets_do_not_renew_the_limit(api, clock, context, customer, pay_amount):
    reset_pin(api, context, customer)
    pay_amount(30_000)

    for _ in range(2):
        clock.advance_time(hours=1)
        reset_pin(api, context, customer)

    assert pay_amount(100).json()["code"] == "pin_reset_limit_exceeded"


def test_reset_after_the_limited_period_has_a_new_limit(api, clock, context, customer, pay_amount):
    reset_pin(api, context, customer)
    pay_amount(30_000)
    clock.advance_time(hours=24)

    reset_pin(api, context, customer)

    assert pay_amount(30_000).is_success


def test_withdrawals_are_blocked_for_24_hours(api, clock, context, customer):
    reset_pin(api, context, customer)

    clock.advance_time(hours=23, minutes=59)
    assert request_withdrawal(api, customer, NEW_PIN).json()["code"] == "refund_request_blocked"
    clock.advance_time(minutes=1)
    assert request_withdrawal(api, customer, NEW_PIN).is_success


def test_overview_gives_the_end_and_the_remainder_of_the_limit(api, context, customer, pay_amount):
    reset_pin(api, context, customer)
    pay_amount(24_000)

    overview = api.get(customer, "/wallet/overview").json()

    assert overview["limitedUntil"] == "2027-01-12T11:00:00Z"
    assert overview["remainingPaymentCents"] == 6_000
