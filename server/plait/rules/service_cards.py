from enum import StrEnum, auto

MAX_CARD_USES = 100


class ServiceCardStatus(StrEnum):
    ACTIVE = auto()
    USED_UP = auto()
    EXPIRED = auto()
    CLOSED = auto()
