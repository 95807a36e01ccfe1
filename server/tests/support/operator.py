"""Requests that only the operator may send."""


def update_terms(api, operator, salon, **fields):
    return api.patch(operator, f"/operator/salons/{salon.id}", fields)


def record_transfer(
    api, operator, salon, direction, amount_cents, reference="TR-1", idempotency_key=None, **fields
):
    body = {"direction": direction, "amountCents": amount_cents, "reference": reference} | fields
    path = f"/operator/salons/{salon.id}/transfers"
    return api.post(operator, path, body, idempotency_key=idempotency_key)


def complete_withdrawal(
    api, operator, transaction_id, reference="PO-1", idempotency_key=None, **fields
):
    path = f"/operator/refund-requests/{transaction_id}/payout"
    return api.post(
        operator, path, {"reference": reference} | fields, idempotency_key=idempotency_key
    )


def get_totals(api, operator):
    return api.get(operator, "/operator/overview").json()["totals"]


def list_blocked_refunds(api, operator):
    return api.get(operator, "/operator/blocked-refunds").json()["items"]


def approve_application(api, operator, application_id, **fields):
    return api.post(operator, f"/operator/applications/{application_id}/approve", fields)


def decline_application(api, operator, application_id, reason="Unknown company"):
    path = f"/operator/applications/{application_id}/decline"
    return api.post(operator, path, {"reason": reason})


def get_owed_cents(api, salon):
    return api.get(salon.owner, f"/salons/{salon.id}/position").json()["owedCents"]


def list_settlement_lines(api, operator, salon):
    return api.get(operator, f"/operator/salons/{salon.id}/statement/lines").json()["items"]


def reverse_transfer(api, operator, entry_id):
    return api.post(operator, f"/operator/transfers/{entry_id}/reversal", {"reason": "Wrong salon"})


def reverse_withdrawal_completion(api, operator, entry_id):
    return api.post(operator, f"/operator/payouts/{entry_id}/reversal", {"reason": "Wrong row"})


def start_run(api, operator):
    return api.post(operator, "/operator/settlement-runs")


def mark_run_paid(api, operator, run, idempotency_key=None, **fields):
    path = f"/operator/settlement-runs/{run['id']}/payments"
    body = {"reference": "BATCH-1"} | fields
    return api.post(operator, path, body, idempotency_key=idempotency_key)
