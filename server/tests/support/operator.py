"""Requests that only the operator may send."""


def update_terms(api, operator, salon, **fields):
    return api.patch(operator, f"/operator/salons/{salon.id}", fields)


def record_transfer(api, operator, salon, direction, amount_cents, reference="TR-1", **options):
    body = {"direction": direction, "amountCents": amount_cents, "reference": reference}
    return api.post(operator, f"/operator/salons/{salon.id}/transfers", body, **options)


def complete_withdrawal(api, operator, transaction_id, reference="PO-1", **options):
    path = f"/operator/refund-requests/{transaction_id}/payout"
    return api.post(operator, path, {"reference": reference}, **options)


def get_totals(api, operator):
    return api.get(operator, "/operator/overview").json()["totals"]


def list_blocked_refunds(api, operator):
    return api.get(operator, "/operator/blocked-refunds").json()["items"]
