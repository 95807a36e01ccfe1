from plait.models.coupons import Coupon, UserCoupon
from tests.support.concurrency import count_outcomes, run_concurrently


def claim_concurrently(api, coupon, customers):
    path = f"/coupons/{coupon.id}/claim"
    return count_outcomes(run_concurrently(lambda customer: api.post(customer, path), customers))


def test_parallel_claims_stop_at_the_issue_limit(api, factory, salon):
    coupon = factory.create_coupon(salon, issue_limit=3)

    outcomes = claim_concurrently(api, coupon, [factory.create_customer() for _ in range(12)])

    assert outcomes == {"success": 3, "coupon_limit_reached": 9}
    assert len(factory.list_rows(UserCoupon)) == 3


def test_parallel_claims_by_one_customer_issue_one_coupon(api, factory, salon, customer):
    coupon = factory.create_coupon(salon)

    outcomes = claim_concurrently(api, coupon, [customer] * 8)

    assert outcomes == {"success": 1, "coupon_already_claimed": 7}
    assert factory.get_row(Coupon, coupon.id).issued_count == 1
