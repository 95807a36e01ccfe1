from dataclasses import replace

import pytest

from plait.interfaces import PushMessage
from plait.services.coupons.campaign_notifications import BATCH_SIZE, notify_recipients
from tests.support.accounts import register_push_token
from tests.support.fakes import DeferredExecutor

TOKEN = "ExponentPushToken[first]"


@pytest.fixture
def executor():
    return DeferredExecutor()


@pytest.fixture
def context(context, executor):
    return replace(context, campaign_executor=executor)


@pytest.fixture
def coupon(factory, salon):
    return factory.create_coupon(salon)


@pytest.fixture
def member(api, member):
    register_push_token(api, member, TOKEN)
    return member


@pytest.fixture
def subscriber(api, member):
    api.patch(member, "/me", {"campaignNotificationsEnabled": True})
    return member


def send_campaign(api, salon, coupon):
    path = f"/coupons/{coupon.id}/campaigns"
    api.post(salon.owner, path, {"audience": "all_members"}).raise_for_status()


def deliver_messages(context):
    while context.campaign_executor.tasks:
        context.campaign_executor.run_tasks()
    return context.push_sender.messages


def test_recipient_gets_no_push_by_default(api, context, salon, coupon, member):
    send_campaign(api, salon, coupon)

    assert deliver_messages(context) == []


def test_subscriber_gets_one_push_from_a_repeated_campaign(api, context, salon, coupon, subscriber):
    send_campaign(api, salon, coupon)
    send_campaign(api, salon, coupon)

    assert deliver_messages(context) == [
        PushMessage(
            TOKEN,
            "10.00 EUR off at Atelier Lune",
            "Welcome offer is in your coupons until 31 January 2027.",
            {"couponId": coupon.id},
            is_campaign=True,
        )
    ]


def test_setting_is_independent_of_visit_notifications(api, context, salon, coupon, subscriber):
    api.patch(subscriber, "/me", {"notificationsEnabled": False})

    send_campaign(api, salon, coupon)

    assert len(deliver_messages(context)) == 1


def test_salon_blocked_before_delivery_sends_no_push(
    api, context, salon, coupon, subscriber, order
):
    send_campaign(api, salon, coupon)

    api.post(subscriber, f"/orders/{order.id}/decline", {"wasAbsent": True})

    assert deliver_messages(context) == []


def test_call_is_pushed_while_a_campaign_is_pending(api, context, queue, salon, coupon, subscriber):
    send_campaign(api, salon, coupon)

    queue.create_called_ticket(subscriber)

    assert {key for message in context.push_sender.messages for key in message.data} == {"ticketId"}


def test_large_campaign_takes_one_queue_slot_and_reaches_its_last_recipient(
    context, executor, factory, coupon, subscriber
):
    user_ids = [*map(str, range(3 * BATCH_SIZE)), subscriber.id]

    factory.run_transaction(lambda work: notify_recipients(work, coupon, user_ids))

    assert len(executor.tasks) == 1
    assert len(deliver_messages(context)) == 1
