"""The push notification that a campaign sends with its coupon."""

from collections.abc import Sequence
from functools import partial

from sqlalchemy import select

from plait.context import AppContext
from plait.enums import CouponKind
from plait.interfaces import PushMessage
from plait.models.coupons import Coupon
from plait.models.members import Member
from plait.models.users import User
from plait.services.common import notifications
from plait.services.common.amounts import format_money
from plait.services.common.unit_of_work import UnitOfWork, read_only

BATCH_SIZE = 100


def notify_recipients(work: UnitOfWork, coupon: Coupon, user_ids: Sequence[str]) -> None:
    """After commit, notify those of `user_ids` who have turned campaign notifications on."""
    work.run_after_commit(partial(_submit_batch, work.context, coupon.id, user_ids))


def _submit_batch(context: AppContext, coupon_id: str, user_ids: Sequence[str]) -> None:
    if user_ids:
        context.campaign_executor.submit(_send_batch, context, coupon_id, user_ids)


def _send_batch(context: AppContext, coupon_id: str, user_ids: Sequence[str]) -> None:
    """Each batch submits the next, so a campaign holds one queue slot and ends at shutdown."""
    with notifications.log_delivery_failure():
        messages = _build_messages(context, coupon_id, user_ids[:BATCH_SIZE])
        notifications.send_messages(context, messages)
    _submit_batch(context, coupon_id, user_ids[BATCH_SIZE:])


@read_only
def _build_messages(work: UnitOfWork, coupon_id: str, user_ids: Sequence[str]) -> list[PushMessage]:
    coupon = work.get_row(Coupon, coupon_id)
    unblocked_ids = (
        select(Member.user_id)
        .filter_by(salon_id=coupon.salon_id, is_salon_blocked=False)
        .where(Member.user_id.in_(user_ids))
    )
    tokens = notifications.list_tokens(
        work, User.id.in_(unblocked_ids) & User.campaign_notifications_enabled
    )
    is_percentage = coupon.kind is CouponKind.PERCENT_OFF
    discount = f"{coupon.value}%" if is_percentage else format_money(work, coupon.value)
    title = f"{discount} off at {coupon.salon.name}"
    body = f"{coupon.title} is in your coupons until {coupon.valid_to.day} {coupon.valid_to:%B %Y}."
    data = {"couponId": coupon.id}
    return [PushMessage(token, title, body, data, is_campaign=True) for token in tokens]
