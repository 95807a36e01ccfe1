"""API calls shared by the wallet, topup and PIN tests."""

from dataclasses import replace

from plait.integrations.counter_gateway import CounterGateway
from tests.support.factory import PIN, WRONG_PIN

NEW_PIN = "975310"


def get_summary(api, customer):
    return api.get(customer, "/me/summary").json()


def list_wallet_entries(api, customer, **params):
    return api.get(customer, "/wallet/transactions", params=params).json()["items"]


def create_topup(api, customer, amount_cents=20_000, **options):
    return api.post(customer, "/wallet/topup", {"amountCents": amount_cents}, **options)


def get_topup(api, customer, topup):
    return api.get(customer, f"/wallet/topups/{topup['id']}").json()


def cancel_topup(api, customer, topup):
    return api.post(customer, f"/wallet/topups/{topup['id']}/cancel")


def preview_topup(api, salon, topup, *, cashier=None):
    path = f"/branches/{salon.branch.id}/topups/preview"
    return api.post(cashier or salon.owner, path, {"code": topup["code"]})


def confirm_topup(api, salon, topup, *, cashier=None, **options):
    path = f"/branches/{salon.branch.id}/topups/confirm"
    return api.post(cashier or salon.owner, path, {"code": topup["code"]}, **options)


def verify_pin(api, customer, pin):
    return api.post(customer, "/wallet/pin/verify", {"pin": pin})


def lock_pin(api, customer):
    for _ in range(5):
        verify_pin(api, customer, WRONG_PIN)


def request_reset_code(api, context, customer):
    api.post(customer, "/wallet/pin/reset-code")
    return context.mailer.find_latest_code(customer.email)


def submit_reset_code(api, customer, code, pin=NEW_PIN):
    return api.post(customer, "/wallet/pin/reset", {"code": code, "pin": pin})


def reset_pin(api, context, customer, pin=NEW_PIN):
    return submit_reset_code(api, customer, request_reset_code(api, context, customer), pin)


def request_withdrawal(api, customer, pin=PIN, **options):
    return api.post(customer, "/wallet/refund-requests", {"pin": pin}, **options)


def use_counter_gateway(context):
    return replace(context, payment_gateway=CounterGateway())


def complete_counter_topup(api, salon, customer, amount_cents, *, cashier=None):
    """Requires a context from `use_counter_gateway`."""
    return confirm_topup(
        api, salon, create_topup(api, customer, amount_cents).json(), cashier=cashier
    )
