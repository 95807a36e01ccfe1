from datetime import datetime

from plait.schemas.base import ApiModel
from plait.schemas.topups import TopupResponse


class SummaryResponse(ApiModel):
    balance_cents: int
    has_pin: bool
    pin_locked_until: datetime | None
    pending_topup: TopupResponse | None
