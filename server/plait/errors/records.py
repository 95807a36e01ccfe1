"""The types of record that a `not_found` error can name."""

from enum import StrEnum, auto


class RecordType(StrEnum):
    APPLICATION = auto()
    BRANCH = auto()
    COUPON = auto()
    CUSTOMER = auto()
    IMPORT = auto()
    INVITATION = auto()
    MEMBER = auto()
    ORDER = auto()
    ORDER_LINE = auto()
    PHOTO = auto()
    REFUND = auto()
    SALON = auto()
    SERVICE = auto()
    SERVICE_CARD = auto()
    SETTLEMENT_RUN = auto()
    STAFF = auto()
    TICKET = auto()
    TOPUP = auto()
    TRANSFER = auto()
    VISIT_NOTE = auto()
    VOICE_CLIP = auto()
    WITHDRAWAL = auto()

    @property
    def label(self) -> str:
        """The user's word for the record."""
        return _LABEL_OVERRIDES.get(self, self.replace("_", " "))


_LABEL_OVERRIDES = {
    RecordType.ORDER: "bill",
    RecordType.ORDER_LINE: "item on the bill",
    RecordType.STAFF: "team member",
    RecordType.TOPUP: "top-up",
    RecordType.VOICE_CLIP: "recording",
    RecordType.WITHDRAWAL: "refund request",
}

RECORD_TYPES_BY_PATH_PARAMETER = {
    "application_id": RecordType.APPLICATION,
    "branch_id": RecordType.BRANCH,
    "clip_id": RecordType.VOICE_CLIP,
    "completion_entry_id": RecordType.WITHDRAWAL,
    "coupon_id": RecordType.COUPON,
    "entry_id": RecordType.TRANSFER,
    "guest_id": RecordType.MEMBER,
    "import_id": RecordType.IMPORT,
    "invitation_id": RecordType.INVITATION,
    "member_id": RecordType.MEMBER,
    "note_id": RecordType.VISIT_NOTE,
    "order_id": RecordType.ORDER,
    "photo_key": RecordType.PHOTO,
    "queue_code": RecordType.BRANCH,
    "refund_id": RecordType.REFUND,
    "run_id": RecordType.SETTLEMENT_RUN,
    "salon_id": RecordType.SALON,
    "service_card_id": RecordType.SERVICE_CARD,
    "service_id": RecordType.SERVICE,
    "staff_id": RecordType.STAFF,
    "ticket_id": RecordType.TICKET,
    "topup_id": RecordType.TOPUP,
    "transaction_id": RecordType.WITHDRAWAL,
    "user_id": RecordType.CUSTOMER,
}
