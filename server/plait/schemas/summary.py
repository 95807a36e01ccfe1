from datetime import datetime

from plait.schemas.base import ApiModel
from plait.schemas.orders import OrderResponse
from plait.schemas.tickets import TicketResponse
from plait.schemas.topups import TopupResponse


class SummaryResponse(ApiModel):
    balance_cents: int
    has_pin: bool
    pin_locked_until: datetime | None
    active_ticket: TicketResponse | None
    open_orders: list[OrderResponse]
    pending_topup: TopupResponse | None
