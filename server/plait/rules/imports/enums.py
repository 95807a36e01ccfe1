from enum import StrEnum, auto


class ImportField(StrEnum):
    NAME = auto()
    FIRST_NAME = auto()
    LAST_NAME = auto()
    PHONE = auto()
    NOTE = auto()
    SERVICE = auto()
    USES_LEFT = auto()
    EXPIRY = auto()


class DateOrder(StrEnum):
    DAY_FIRST = auto()
    MONTH_FIRST = auto()


class RowSkipReason(StrEnum):
    ALREADY_MEMBER = auto()
    CARD_ALREADY_IMPORTED = auto()
    REPEATED_ROW = auto()
    REPEATED_HEADER = auto()
    FOOTER_ROW = auto()


class RowRefusalReason(StrEnum):
    EXTRA_CELLS = auto()
    MISSING_NAME = auto()
    NAME_TOO_LONG = auto()
    INVALID_PHONE = auto()
    ROUNDED_PHONE = auto()
    NOTE_TOO_LONG = auto()
    MISSING_SERVICE = auto()
    UNKNOWN_SERVICE = auto()
    MISSING_USES = auto()
    INVALID_USES = auto()
    INVALID_DATE = auto()
    AMBIGUOUS_DATE = auto()


class ImportStatus(StrEnum):
    READING = auto()
    SAVING = auto()
    SUCCEEDED = auto()
    FAILED = auto()
