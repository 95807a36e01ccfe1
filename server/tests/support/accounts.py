from tests.support.factory import PIN
from tests.support.operator import record_transfer
from tests.support.orders import pay_order, refund_order


def delete_account(api, account, pin=PIN, **fields):
    return api.post(account, "/me/deletion", {"pin": pin, **fields})


def register_push_token(api, account, token="ExponentPushToken[first]"):
    return api.put(account, "/me/push-token", {"token": token})


def assert_deletion_blocked(api, account, expected_reason, pin=PIN):
    [blocker] = api.get(account, "/me/deletion").json()["blockers"]
    assert blocker["reason"] == expected_reason
    assert delete_account(api, account, pin).json()["details"] == {"reason": expected_reason}


def refund_past_credit_limit(api, factory, salon, customer):
    """Refund a payment of 60.00 that the operator has transferred to a salon without credit."""
    order = factory.create_order(salon, customer)
    pay_order(api, customer, order.id)
    record_transfer(api, factory.create_customer(is_operator=True), salon, "to_salon", 6000)
    assert refund_order(api, salon.owner, order.id).json()["code"] == "refund_requires_operator"
