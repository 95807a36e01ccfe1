"""Salon applications, and salons that have a settlement balance."""

from plait.enums import ApplicationStatus
from plait.models.settlement import SalonApplication
from plait.schemas.salons import ApplicationDetails
from tests.support.operator import record_transfer
from tests.support.orders import pay_order, refund_order
from tests.support.reports import sell_from_balance
from tests.support.wallet import complete_counter_topup

IBAN = "FR7699999000010000000001279"
OTHER_IBAN = "DE89370400440532013000"
APPLICATION_REQUEST = {
    "legalName": "Lune SARL",
    "registrationNumber": "812 345 678",
    "phone": "01 99 00 12 34",
    "iban": IBAN,
}


def submit_application(api, salon, **fields):
    return api.patch(salon.owner, f"/salons/{salon.id}/application", APPLICATION_REQUEST | fields)


def insert_application(factory, salon, status):
    return factory.insert_row(
        SalonApplication(
            salon_id=salon.id,
            status=status,
            created_at=factory.now,
            **dict(ApplicationDetails.model_validate(APPLICATION_REQUEST)),
        )
    )


def create_creditor(api, factory, name):
    """Return a salon with an approved bank account that is owed 60.00."""
    salon = factory.create_salon(name=name)
    insert_application(factory, salon, ApplicationStatus.APPROVED)
    sell_from_balance(api, factory, salon)
    return salon


def create_debtor(api, factory, name):
    """Return a salon that owes 200.00. Requires a context from `use_counter_gateway`."""
    salon = factory.create_salon(name=name, credit_limit_cents=100_000)
    complete_counter_topup(api, salon, factory.create_customer(), 20_000).raise_for_status()
    return salon


def create_pending_refund(api, factory, operator, customer):
    """Return a refund of 60.00 that a new salon's credit limit of 0 leaves to the operator."""
    salon = factory.create_salon(name="Maison Sauge")
    order = factory.create_order(salon, customer)
    factory.credit_wallet(customer, 6000)
    pay_order(api, customer, order.id).raise_for_status()
    record_transfer(api, operator, salon, "to_salon", 6000, reference=order.id)
    refund_order(api, salon.owner, order.id)
    [refund] = api.get(customer, f"/orders/{order.id}").json()["refunds"]
    return refund
