"""Campaigns, which issue a coupon to many members at once."""

from sqlalchemy import ColumnElement, Select, case, func, select, true

from plait.models.coupons import Coupon, UserCoupon
from plait.models.members import Member
from plait.rules.coupon_issuance import LAPSED_MEMBER_PERIOD
from plait.schemas.coupons import CampaignAudience, CampaignResponse
from plait.services.common.unit_of_work import UnitOfWork, read_only, transactional
from plait.services.coupons import coupons, user_coupons
from plait.services.coupons.campaign_notifications import notify_recipients


@read_only
def preview_campaigns(work: UnitOfWork, *, actor_id: str, coupon_id: str) -> list[CampaignResponse]:
    coupon = coupons.get_owned_coupon(work, actor_id, coupon_id)
    counts = [
        func.count(case((_build_audience_condition(work, audience), 1)))
        for audience in CampaignAudience
    ]
    # Subtracting the holders saves a lookup for each member.
    members = _select_reachable_members(coupon).with_only_columns(*counts)
    member_counts = work.session.execute(members).one()
    holder_counts = work.session.execute(members.where(_build_holder_condition(coupon))).one()
    return [
        CampaignResponse(audience=audience, recipient_count=max(0, member_count - holder_count))
        for audience, member_count, holder_count in zip(
            CampaignAudience, member_counts, holder_counts, strict=True
        )
    ]


@transactional
def send_campaign(
    work: UnitOfWork, *, actor_id: str, coupon_id: str, audience: CampaignAudience
) -> CampaignResponse:
    """Issue the coupon to `audience`. A retry is harmless, because holders are not recipients."""
    coupon = coupons.lock_owned_coupon(work, actor_id, coupon_id)
    recipients = _select_reachable_members(coupon).where(
        ~_build_holder_condition(coupon), _build_audience_condition(work, audience)
    )
    user_ids = work.session.scalars(recipients).all()
    user_coupons.issue_coupon(work, coupon, user_ids)
    notify_recipients(work, coupon, user_ids)
    return CampaignResponse(audience=audience, recipient_count=len(user_ids))


def _select_reachable_members(coupon: Coupon) -> Select[str]:
    return select(Member.user_id).where(
        Member.salon_id == coupon.salon_id, Member.has_account, ~Member.is_salon_blocked
    )


def _build_holder_condition(coupon: Coupon) -> ColumnElement[bool]:
    return Member.user_id.in_(select(UserCoupon.user_id).where(UserCoupon.coupon_id == coupon.id))


def _build_audience_condition(work: UnitOfWork, audience: CampaignAudience) -> ColumnElement[bool]:
    match audience:
        case CampaignAudience.ALL_MEMBERS:
            return true()
        case CampaignAudience.LAPSED_MEMBERS:
            last_seen_at = func.coalesce(Member.last_visit_at, Member.joined_at)
            return last_seen_at <= work.now - LAPSED_MEMBER_PERIOD
