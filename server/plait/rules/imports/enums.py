from enum import StrEnum, auto


class ImportField(StrEnum):
    NAME = auto()
    FIRST_NAME = auto()
    LAST_NAME = auto()
    CLIENT_ID = auto()
    PHONE = auto()
    NOTE = auto()
    SERVICE = auto()
    USES_LEFT = auto()
    EXPIRY = auto()


class CodePage(StrEnum):
    """The values are Python's codec names."""

    WESTERN = "cp1252"
    CENTRAL_EUROPEAN = "cp1250"
    TURKISH = "cp1254"
    CYRILLIC = "cp1251"
    GREEK = "cp1253"
    MAC_WESTERN = "mac-roman"


class FingerprintKind(StrEnum):
    """What a fingerprint holds beside the name."""

    NAME = auto()
    PHONE = auto()
    CLIENT_ID = auto()
    # Stored under schema 0005, which did not record the kind.
    LEGACY = auto()


class DateOrder(StrEnum):
    DAY_FIRST = auto()
    MONTH_FIRST = auto()


class RowSkipReason(StrEnum):
    ALREADY_MEMBER = auto()
    CARD_ALREADY_IMPORTED = auto()
    CARD_DIFFERS = auto()
    ACCOUNT_DELETED = auto()
    REPEATED_ROW = auto()


class RowLayoutReason(StrEnum):
    TITLE_ROW = auto()
    HEADER_ROW = auto()
    REPEATED_HEADER = auto()
    DIVIDER_ROW = auto()
    FOOTER_ROW = auto()


class RowRefusalReason(StrEnum):
    EXTRA_CELLS = auto()
    MISSING_NAME = auto()
    NAME_TOO_LONG = auto()
    FORMULA_ERROR = auto()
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
