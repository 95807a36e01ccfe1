"""The routes and field names that clients other than the app depend on."""

import pytest

from tests.contract.operations import OPERATIONS, resolve_schema

USER = "id displayName phone role createdAt"
SALON = "id name ownerId participating createdAt"
BRANCH = "id salonId name address lat lng hours queueCode avgServiceMin active"
SERVICE_TERMS = "category name priceCents memberPriceCents durationMin"
SERVICE = f"id salonId active {SERVICE_TERMS}"
COUPON_TERMS = "title kind value minSpendCents validFrom validTo"
TICKET = "id number ahead etaMin status"
ORDER = "id userId branchId staffId lines totalCents paidBy status createdAt"
TRANSACTION = "id userId branchId type amountCents status orderId createdAt"

# The request fields that suffice ("?" marks an optional one), and fields that the response has.
FIELDS_BY_ROUTE = {
    "POST /auth/code": ("email", ""),
    "POST /auth/login": ("email code", "accessToken refreshToken user"),
    "POST /auth/refresh": ("refreshToken", "accessToken refreshToken"),
    "PATCH /me": ("displayName? phone?", USER),
    "GET /me/summary": ("", "balanceCents activeTicket openOrders"),
    "GET /salons/nearby": ("lat? lng? city? category?", "items nextCursor"),
    "GET /salons/{salon_id}": ("branchId?", "salon branch services"),
    "POST /salons": ("name", SALON),
    "POST /salons/{salon_id}/branches": (
        "name address city lat lng timeZone avgServiceMin hours",
        BRANCH,
    ),
    "POST /salons/{salon_id}/services": (SERVICE_TERMS, SERVICE),
    "PATCH /services/{service_id}": (f"{SERVICE_TERMS} active?", SERVICE),
    "GET /salons/{salon_id}/staff": ("", "id userId salonId branchIds title active"),
    "POST /salons/{salon_id}/coupons": (
        COUPON_TERMS,
        f"id salonId issuedCount usedCount {COUPON_TERMS}",
    ),
    "POST /coupons/{coupon_id}/claim": ("", "id couponId userId status usedOrderId"),
    "POST /tickets": ("queueCode serviceId preferredStaffId?", TICKET),
    "GET /tickets/{ticket_id}": ("", TICKET),
    "POST /tickets/{ticket_id}/cancel": ("", TICKET),
    "POST /queue/{ticket_id}/call": ("colleagueStaffId", TICKET),
    "POST /queue/{ticket_id}/serve": ("", TICKET),
    "POST /queue/{ticket_id}/complete": ("", TICKET),
    "POST /queue/{ticket_id}/no-show": ("", TICKET),
    "POST /orders": ("branchId userId staffId ticketId? lines", ORDER),
    "POST /orders/{order_id}/pay": ("paidBy pin userCouponId? serviceCardId?", ORDER),
    "POST /orders/{order_id}/refund": ("reason", ORDER),
    "PUT /wallet/pin": ("pin currentPin?", ""),
    "POST /wallet/topup": ("amountCents", TRANSACTION),
    "GET /branches/{branch_id}/dashboard": ("", "revenueCents visitCount dailyRevenue"),
    "GET /health": ("", ""),
}
OPERATIONS_BY_ROUTE = {f"{item.method} {item.path}": item for item in OPERATIONS.values()}
IDEMPOTENT_OPERATION_IDS = """
    join_queue add_walk_in create_order issue_service_card pay_order record_counter_payment
    redeem_guest_card refund_order create_topup confirm_counter_topup request_withdrawal
    record_transfer complete_withdrawal merge_guests link_guest
    start_settlement_run mark_settlement_run_paid reverse_transfer reverse_withdrawal_completion
"""


def get_json_schema(message):
    """Return the object schema of an OpenAPI request body or response, or of its array items."""
    schema = message.get("content", {}).get("application/json", {}).get("schema", {})
    return resolve_schema(schema.get("items", schema))


@pytest.mark.parametrize("route", FIELDS_BY_ROUTE)
def test_route_accepts_its_fields_and_requires_no_other(route):
    operation = OPERATIONS_BY_ROUTE[route]
    names = FIELDS_BY_ROUTE[route][0].split()

    body = get_json_schema(operation.definition.get("requestBody", {}))
    parameter_names = [item["name"] for item in operation.definition.get("parameters", [])]

    assert {name.rstrip("?") for name in names} <= {*body.get("properties", []), *parameter_names}
    assert set(body.get("required", [])) <= set(names)


@pytest.mark.parametrize("route", FIELDS_BY_ROUTE)
def test_response_has_its_fields(route):
    responses = OPERATIONS_BY_ROUTE[route].definition["responses"]

    schema = get_json_schema(responses[min(responses)])

    assert set(FIELDS_BY_ROUTE[route][1].split()) <= set(schema.get("required", []))


def test_each_write_that_moves_money_or_creates_an_order_or_ticket_requires_a_key():
    operation_ids = {
        operation.id
        for operation in OPERATIONS.values()
        for parameter in operation.definition.get("parameters", [])
        if parameter["name"] == "Idempotency-Key" and parameter["required"]
    }

    assert operation_ids >= set(IDEMPOTENT_OPERATION_IDS.split())
