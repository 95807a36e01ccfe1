from tests.support.factory import WRONG_PIN
from tests.support.orders import pay_order
from tests.support.wallet import create_topup


def test_key_reused_with_another_body_is_refused_with_idempotency_key_reused(api, customer):
    create_topup(api, customer, 1000, idempotency_key="key")

    response = create_topup(api, customer, 2000, idempotency_key="key")

    assert response.json()["code"] == "idempotency_key_reused"


def test_key_reused_for_another_order_is_refused_with_idempotency_key_reused(
    api, factory, salon, customer, order
):
    factory.credit_wallet(customer, 12_000)
    pay_order(api, customer, order.id, idempotency_key="key")

    response = pay_order(
        api, customer, factory.create_order(salon, customer).id, idempotency_key="key"
    )

    assert response.json()["code"] == "idempotency_key_reused"


def test_fingerprint_excludes_the_pin(api, factory, customer, order):
    factory.credit_wallet(customer, 6000)
    pay_order(api, customer, order.id, idempotency_key="key")

    assert pay_order(api, customer, order.id, pin=WRONG_PIN, idempotency_key="key").is_success


def test_key_status_is_committed_only_for_the_sender_of_a_committed_write(api, factory, customer):
    def is_committed(account, key):
        return api.get(account, "/me/idempotency-key", idempotency_key=key).json()["isCommitted"]

    api.post(customer, "/wallet/topup", {"amountCents": 5000}, idempotency_key="sent")

    assert is_committed(customer, "sent")
    assert not is_committed(customer, "unsent")
    assert not is_committed(factory.create_customer(), "sent")
