import pytest
from sqlalchemy import update

from plait.models.coupons import Coupon, UserCoupon
from plait.models.members import Member
from plait.services.common import memberships
from tests.support.accounts import delete_account
from tests.support.statements import count_statements


@pytest.fixture
def coupon(factory, salon):
    return factory.create_coupon(salon)


def create_member(factory, salon):
    customer = factory.create_customer()
    factory.create_member(salon, customer)
    return customer


def create_member_with_visit(factory, salon):
    member = create_member(factory, salon)
    factory.run_transaction(
        lambda work: memberships.record_visit(work, salon.id, member.id, work.now)
    )
    return member


def send_campaign(api, salon, coupon, audience="all_members"):
    return api.post(salon.owner, f"/coupons/{coupon.id}/campaigns", {"audience": audience}).json()


def list_holder_ids(factory):
    return {user_coupon.user_id for user_coupon in factory.list_rows(UserCoupon)}


def test_campaign_reaches_only_the_salons_account_holders(api, factory, salon, coupon):
    members = [create_member(factory, salon) for _ in range(2)]
    factory.create_guest(salon)
    delete_account(api, create_member(factory, salon))
    create_member(factory, factory.create_salon())

    assert send_campaign(api, salon, coupon)["recipientCount"] == 2
    assert list_holder_ids(factory) == {member.id for member in members}
    assert factory.get_row(Coupon, coupon.id).issued_count == 2


def test_lapsed_audience_has_no_visit_in_60_days(api, factory, clock, salon, coupon):
    clock.advance_time(days=-60)
    member_without_visit = create_member(factory, salon)
    lapsed_member = create_member_with_visit(factory, salon)
    clock.advance_time(days=1)
    create_member_with_visit(factory, salon)
    clock.advance_time(days=59)

    send_campaign(api, salon, coupon, "lapsed_members")

    assert list_holder_ids(factory) == {member_without_visit.id, lapsed_member.id}


def test_lapsed_audience_excludes_a_member_who_joined_within_60_days(
    api, factory, clock, salon, coupon
):
    clock.advance_time(days=-59)
    create_member(factory, salon)
    clock.advance_time(days=59)

    assert send_campaign(api, salon, coupon, "lapsed_members")["recipientCount"] == 0


def test_campaign_skips_a_member_who_blocked_the_salon(api, factory, salon, coupon):
    create_member(factory, salon)
    factory.run_transaction(
        lambda work: work.session.execute(update(Member).values(is_salon_blocked=True))
    )

    assert send_campaign(api, salon, coupon)["recipientCount"] == 0


def test_preview_counts_recipients_without_issuing(api, factory, clock, salon, coupon):
    clock.advance_time(days=-60)
    create_member(factory, salon)
    clock.advance_time(days=60)
    create_member_with_visit(factory, salon)

    previews = api.get(salon.owner, f"/coupons/{coupon.id}/audiences").json()

    assert previews == [
        {"audience": "all_members", "recipientCount": 2},
        {"audience": "lapsed_members", "recipientCount": 1},
    ]
    assert list_holder_ids(factory) == set()


def test_repeated_campaign_skips_holders(api, factory, salon, coupon):
    create_member(factory, salon)
    send_campaign(api, salon, coupon)

    assert send_campaign(api, salon, coupon)["recipientCount"] == 0


def test_campaign_past_the_issue_limit_issues_nothing(api, factory, salon):
    coupon = factory.create_coupon(salon, issue_limit=1)
    create_member(factory, salon)
    create_member(factory, salon)

    assert send_campaign(api, salon, coupon)["code"] == "campaign_exceeds_limit"
    assert list_holder_ids(factory) == set()


def test_statement_count_does_not_grow_with_the_audience(api, context, factory, salon, coupon):
    create_member(factory, salon)
    initial_count = count_statements(context, lambda: send_campaign(api, salon, coupon))
    for _ in range(5):
        create_member(factory, salon)

    assert count_statements(context, lambda: send_campaign(api, salon, coupon)) == initial_count
