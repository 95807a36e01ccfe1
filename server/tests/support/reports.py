"""Sales and requests that the dashboard, report, export and operator tests share."""

from tests.support.orders import issue_card, pay_at_counter, pay_order, send_order

TODAY = "2027-01-11"


def sell_from_balance(api, factory, salon, *, coupon_columns=None, **order_options):
    """Return the id of an order that a new customer paid from their balance."""
    customer = factory.create_customer(balance_cents=100_000)
    order = factory.create_order(salon, customer, **order_options)
    coupon = coupon_columns and factory.create_user_coupon(salon, customer, **coupon_columns)
    pay_order(api, customer, order.id, coupon=coupon).raise_for_status()
    return order.id


def sell_at_counter(api, factory, salon, *, cashier=None, customer=None, **order_options):
    order = factory.create_order(salon, customer or factory.create_guest(salon), **order_options)
    pay_at_counter(api, cashier or salon.owner, order.id).raise_for_status()
    return order.id


def sell_lines(api, factory, salon, lines, **counter_payment):
    """Return an order of `lines` that a new guest paid at the counter."""
    guest = factory.create_guest(salon)
    response = send_order(api, salon, guest, lines=lines, counterPayment=counter_payment)
    return response.raise_for_status().json()


def refund_lines(api, salon, order, *line_indexes):
    request = {
        "reason": "Returned",
        "lineIds": [order["lines"][index]["id"] for index in line_indexes],
    }
    api.post(salon.owner, f"/orders/{order['id']}/refund", request).raise_for_status()


def close_day(api, salon, *, cashier=None, **fields):
    request = {"openingCents": 10_000, "countedCents": 10_000} | fields
    return api.put(cashier or salon.owner, f"/branches/{salon.branch.id}/day-close", request)


def sell_card(api, factory, salon, **options):
    """Return the order of a card of 10 cuts, sold to a guest at the counter for 500.00."""
    guest = factory.create_guest(salon)
    return issue_card(api, salon, guest, priceCents=50_000, **options).raise_for_status().json()


def redeem_card(api, factory, salon, **order_options):
    """Return an order whose cut a new customer paid with a service card."""
    customer = factory.create_customer()
    card = factory.create_service_card(salon, customer)
    order = factory.create_order(salon, customer, **order_options)
    return pay_order(api, customer, order.id, card=card).raise_for_status().json()


def get_salon_report(api, salon, path, **params):
    response = api.get(salon.owner, f"/salons/{salon.id}/{path}", params=params)
    return response.raise_for_status().json()


def request_export(api, salon, name, *, account=None, **params):
    return api.get(account or salon.owner, f"/salons/{salon.id}/exports/{name}", params=params)
