from dataclasses import replace

import pytest

from plait.models.push import PendingPushReceipt, PushToken
from plait.services.common import notifications
from tests.support.accounts import register_push_token
from tests.support.expo_push import UNREGISTERED, MockExpoServer

TOKEN = "ExponentPushToken[first]"


@pytest.fixture
def expo():
    return MockExpoServer()


@pytest.fixture
def context(context, expo):
    return replace(context, push_sender=expo.create_sender())


@pytest.fixture
def customer(api, customer):
    register_push_token(api, customer, TOKEN)
    return customer


def notify_account(factory, account):
    content = {"title": "It’s your turn", "body": "Maya is ready", "data": {"ticketId": "1"}}
    factory.run_transaction(lambda work: notifications.notify_user(work, account.id, **content))


def check_receipts_after(context, **duration):
    context.clock.advance_time(**duration)
    notifications.check_push_receipts(context)


def test_each_signed_in_device_receives_the_push(api, factory, expo, customer):
    register_push_token(api, factory.create_auth_session(customer), "ExpoPushToken[second]")

    notify_account(factory, customer)

    assert set(expo.list_recipients()) == {TOKEN, "ExpoPushToken[second]"}


def test_token_belongs_only_to_its_latest_user(api, factory, expo, customer):
    register_push_token(api, factory.create_customer(), TOKEN)

    notify_account(factory, customer)

    assert expo.list_recipients() == []


@pytest.mark.parametrize("token", [TOKEN, "0f8fad5b-d9cb-469f-a165-70867728950e"])
def test_device_has_one_token(api, factory, expo, customer, token):
    register_push_token(api, customer, token)

    notify_account(factory, customer)

    assert expo.list_recipients() == [token]


@pytest.mark.parametrize("token", ["", "native-token", f"ExpoPushToken[{'a' * 200}]"])
def test_malformed_token_returns_422(api, customer, token):
    assert register_push_token(api, customer, token).status_code == 422


def test_signed_out_device_receives_no_push(api, factory, expo, customer):
    api.post(customer, "/auth/logout")

    notify_account(factory, customer)

    assert expo.list_recipients() == []


def test_device_signed_out_from_another_receives_no_push(api, factory, expo, customer):
    api.post(factory.create_auth_session(customer), "/auth/logout-others")

    notify_account(factory, customer)

    assert expo.list_recipients() == []


def test_user_with_notifications_disabled_receives_no_push(api, factory, expo, customer):
    api.patch(customer, "/me", {"notificationsEnabled": False})

    notify_account(factory, customer)

    assert expo.list_recipients() == []


def test_unregistered_ticket_deletes_the_token(factory, expo, customer):
    expo.queue_reply({"data": [UNREGISTERED]})

    notify_account(factory, customer)

    assert factory.list_rows(PushToken) == []


@pytest.mark.parametrize(("age_minutes", "expected_token_count"), [(14, 1), (15, 0)])
def test_unregistered_receipt_deletes_the_token_after_fifteen_minutes(
    context, factory, expo, customer, age_minutes, expected_token_count
):
    expo.receipt = UNREGISTERED
    notify_account(factory, customer)

    check_receipts_after(context, minutes=age_minutes)

    assert len(factory.list_rows(PushToken)) == expected_token_count


def test_token_registered_after_the_failed_message_is_kept(
    api, context, clock, factory, expo, customer
):
    expo.receipt = UNREGISTERED
    notify_account(factory, customer)
    clock.advance_time(minutes=1)
    register_push_token(api, customer, TOKEN)

    check_receipts_after(context, minutes=15)

    assert factory.get_row(PushToken, TOKEN)


def test_successful_receipt_is_not_checked_again(context, factory, customer):
    notify_account(factory, customer)

    check_receipts_after(context, minutes=15)

    assert factory.list_rows(PendingPushReceipt) == []
    assert factory.get_row(PushToken, TOKEN)


@pytest.mark.parametrize(("age_hours", "expected_count"), [(23, 1), (24, 0)])
def test_missing_receipt_stays_pending_for_a_day(
    context, factory, expo, customer, age_hours, expected_count
):
    expo.receipt = None
    notify_account(factory, customer)

    check_receipts_after(context, hours=age_hours)

    assert len(factory.list_rows(PendingPushReceipt)) == expected_count
