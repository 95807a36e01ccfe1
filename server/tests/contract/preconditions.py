"""Brings a `Scenario` into the state in which a salon's write succeeds."""

from plait.enums import TransactionStatus
from plait.models.orders import ServiceCard
from plait.models.settlement import SalonAccount
from plait.models.wallets import Transaction


def issue_member_code(factory, scenario):
    member_code = scenario.send_operation("issue_member_code", scenario.customer).json()
    scenario.values["shortCode"] = member_code["shortCode"]


def pass_no_show_delay(factory, scenario):
    factory.context.clock.advance_time(minutes=10)


def mark_no_show(factory, scenario):
    pass_no_show_delay(factory, scenario)
    scenario.send_operation("mark_no_show", scenario.owner)


def requeue_ticket(factory, scenario):
    mark_no_show(factory, scenario)
    scenario.send_operation("requeue_ticket", scenario.owner)


def complete_ticket(factory, scenario):
    scenario.send_operation("complete_ticket", scenario.owner)


def pay_at_counter(factory, scenario):
    scenario.send_operation("record_counter_payment", scenario.owner)


def make_topup_pending(factory, scenario):
    factory.update_row(Transaction, scenario.values["topup_id"], status=TransactionStatus.PENDING)
    factory.update_row(SalonAccount, scenario.salon.id, credit_limit_cents=100_000)


def create_guest_order_and_card(factory, scenario):
    guest = factory.create_guest(scenario.salon)
    scenario.values["order_id"] = factory.create_order(scenario.salon, guest).id
    scenario.values["serviceCardId"] = factory.create_service_card(scenario.salon, guest).id


def import_card(factory, scenario):
    scenario.files["start_import"] = b"Name,Service,Visits Left\nMaya,Cut,4\n"
    scenario.send_operation("start_import", scenario.owner)
    scenario.values["service_card_id"] = factory.list_rows(ServiceCard)[-1].id


PRECONDITIONS = {
    "add_member": [issue_member_code],
    "link_guest": [issue_member_code],
    "mark_no_show": [pass_no_show_delay],
    "requeue_ticket": [mark_no_show],
    "call_ticket": [requeue_ticket],
    "seat_ticket": [requeue_ticket],
    "waive_ticket_charge": [complete_ticket],
    "refund_order": [pay_at_counter],
    "remove_branch": [mark_no_show, pay_at_counter],
    "preview_counter_topup": [make_topup_pending],
    "confirm_counter_topup": [make_topup_pending],
    "redeem_guest_card": [create_guest_order_and_card],
    "correct_imported_card": [import_card],
    "close_imported_card": [import_card],
}
