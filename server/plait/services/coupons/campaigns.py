"""Campaigns, which issue a coupon to many members at once."""

from sqlalchemy import Select, exists, func, select

from plait.models.coupons import Coupon, UserCoupon
from plait.models.members import Member
from plait.models.users import User
from plait.rules.coupon_issuance import LAPSED_MEMBER_PERIOD
from plait.schemas.coupons import CampaignAudience, CampaignResponse
from plait.services.common.unit_of_work import UnitOfWork, read_only, transactional
from plait.services.coupons import coupons, user_coupons


@read_only
def preview_campaigns(work: UnitOfWork, *, actor_id: str, coupon_id: str) -> list[CampaignResponse]:
    coupon = coupons.get_owned_coupon(work, actor_id, coupon_id)
    previews = []
    for audience in CampaignAudience:
        recipients = _select_recipients(work, coupon, audience).subquery()
        count = work.session.execute(select(func.count()).select_from(recipients)).scalar_one()
        previews.append(CampaignResponse(audience=audience, recipient_count=count))
    return previews


@transactional
def send_campaign(
    work: UnitOfWork, *, actor_id: str, coupon_id: str, audience: CampaignAudience
) -> CampaignResponse:
    """Issue the coupon to `audience`. A retry is harmless, because holders are not recipients."""
    coupon = coupons.lock_owned_coupon(work, actor_id, coupon_id)
    user_ids = work.session.scalars(_select_recipients(work, coupon, audience)).all()
    user_coupons.issue_coupon(work, coupon, user_ids)
    return CampaignResponse(audience=audience, recipient_count=len(user_ids))


def _select_recipients(work: UnitOfWork, coupon: Coupon, audience: CampaignAudience) -> Select[str]:
    is_holder = exists().where(UserCoupon.user_id == User.id, UserCoupon.coupon_id == coupon.id)
    statement = (
        select(Member.user_id)
        .join(User)
        .where(Member.salon_id == coupon.salon_id)
        .where(~User.is_guest, ~is_holder)
    )
    if audience == CampaignAudience.LAPSED_MEMBERS:
        cutoff = work.now - LAPSED_MEMBER_PERIOD
        return statement.where(Member.last_visit_at.is_(None) | (Member.last_visit_at <= cutoff))
    return statement
