"""One salon with a record of every kind, so that each operation has something to act on."""

from pydantic.alias_generators import to_camel

from plait.enums import ApplicationStatus
from plait.models.salons import Branch
from plait.models.visit_notes import VisitNote
from plait.models.wallets import Transaction
from plait.services.accounts import auth
from plait.services.wallet import withdrawals
from tests.contract.operations import OPERATIONS
from tests.support.audio import AAC_CLIP
from tests.support.factory import PIN
from tests.support.operator import (
    complete_withdrawal,
    list_settlement_lines,
    record_transfer,
    start_run,
)
from tests.support.salons import BRANCH_REQUEST, SERVICE_REQUEST, encode_image
from tests.support.settlement import APPLICATION_REQUEST, create_pending_refund, insert_application

MEMBER_CSV = b"Name,Mobile\nOdile,0639980101\n"

FIELD_VALUES = {
    **APPLICATION_REQUEST,
    **BRANCH_REQUEST,
    **SERVICE_REQUEST,
    "amountCents": 1000,
    "audience": "all_members",
    "breakMin": 15,
    "code": "123456",
    "countedCents": 1000,
    "direction": "to_salon",
    "displayName": "Odile",
    "fromDate": "2027-01-01",
    "isFrozen": False,
    "isOnShift": True,
    "isPublic": True,
    "isShared": True,
    "kind": "amount_off",
    "length": "long",
    "note": "Prefers mornings",
    "openingCents": 1000,
    "paidBy": "balance",
    "paused": False,
    "pin": PIN,
    "reason": "Requested",
    "receiptNumber": 1,
    "reference": "TRANSFER-1",
    "salonName": "Lune",
    "scalp": "dry",
    "shortCode": "ABCD2345",
    "text": "Roots 6N",
    "title": "Title",
    "toDate": "2027-01-31",
    "token": "ExponentPushToken[scenario]",
    "usesTotal": 5,
    "validFrom": "2027-01-01",
    "validTo": "2027-01-31",
    "value": 1000,
}


class Scenario:
    """`values` maps each path parameter and request field to a valid value."""

    def __init__(self, api, factory):
        self._api, self._factory = api, factory
        self.salon = factory.create_salon()
        self.owner = self.salon.owner
        self.stylist = factory.create_staff(self.salon)
        self.customer = factory.create_customer(balance_cents=1000)
        self.operator = factory.create_customer(is_operator=True)
        self.files = {
            "add_branch_photo": encode_image(),
            "save_staff_photo": encode_image(),
            "preview_import": MEMBER_CSV,
            "start_import": MEMBER_CSV,
            "save_greeting": AAC_CLIP,
            "upload_voice_clip": AAC_CLIP,
        }
        self.values = dict(FIELD_VALUES)
        self._insert_records()
        self._create_records_through_api()
        self._create_operator_records()

    def send_operation(self, operation_id, account):
        response = OPERATIONS[operation_id].send_request(self._api, self, account)
        return response.raise_for_status()

    def _add_values(self, **values):
        self.values |= values | {to_camel(name): value for name, value in values.items()}

    def _insert_records(self):
        factory, salon, customer = self._factory, self.salon, self.customer
        withdrawal = factory.run_transaction(
            lambda work: withdrawals.create_withdrawal(work, customer.id)
        )
        factory.credit_wallet(customer, 100_000)
        self._add_values(
            salon_id=salon.id,
            branch_id=salon.branch.id,
            branch_ids=[salon.branch.id],
            queue_code=salon.branch.queue_code,
            service_id=salon.service.id,
            lines=[{"serviceId": salon.service.id}],
            staff_id=self.stylist.staff_id,
            colleague_staff_id=self.stylist.staff_id,
            user_id=customer.id,
            member_id=customer.id,
            email=customer.email,
            refresh_token=auth.create_auth_session(
                factory.context, email=customer.email
            ).refresh_token,
            guest_id=factory.create_guest(salon).id,
            duplicate_id=factory.create_guest(salon).id,
            order_id=factory.create_order(salon, customer).id,
            service_card_id=factory.create_service_card(salon, customer).id,
            coupon_id=factory.create_user_coupon(salon, customer).coupon_id,
            transaction_id=withdrawal.id,
        )

    def _create_records_through_api(self):
        self.send_operation("add_branch_photo", self.owner)
        self._add_values(
            photo_key=self._factory.get_row(Branch, self.salon.branch.id).photo_keys[0],
            clip_id=self.send_operation("save_greeting", self.stylist).json()["clip"]["id"],
            import_id=self.send_operation("start_import", self.owner).json()["id"],
            invitation_id=self.send_operation("invite_staff", self.owner).json()["id"],
            ticket_id=self.send_operation("join_queue", self.customer).json()["id"],
            topup_id=self.send_operation("create_topup", self.customer).json()["id"],
        )
        self._factory.update_row(
            Transaction, self.values["topup_id"], topup_code=self.values["code"]
        )
        self.send_operation("call_ticket", self.owner)
        self.send_operation("save_hair_profile", self.customer)
        self.send_operation("add_visit_note", self.owner)
        self._add_values(note_id=self._factory.list_rows(VisitNote)[-1].id)

    def _create_operator_records(self):
        api, factory, operator = self._api, self._factory, self.operator
        holder = factory.create_customer(balance_cents=1000)
        withdrawal = factory.run_transaction(
            lambda work: withdrawals.create_withdrawal(work, holder.id)
        )
        record_transfer(api, operator, self.salon, "from_salon", 500)
        insert_application(factory, self.salon, ApplicationStatus.APPROVED)
        self._add_values(
            application_id=insert_application(factory, self.salon, ApplicationStatus.PENDING).id,
            completion_entry_id=complete_withdrawal(api, operator, withdrawal.id).json()["entryId"],
            entry_id=list_settlement_lines(api, operator, self.salon)[0]["id"],
            refund_id=create_pending_refund(api, factory, operator, holder)["id"],
            run_id=start_run(api, operator).json()["id"],
        )
