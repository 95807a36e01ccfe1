from datetime import datetime

from plait.schemas.base import ApiModel
from plait.schemas.orders import OrderResponse
from plait.schemas.tickets import TicketResponse
from plait.schemas.topups import TopupResponse


class SummaryResponse(ApiModel):
    """`activeTicket` is the user's newest waiting, called or serving ticket.

    `otherTickets` are their other active ones, those of their companions, and each removal or
    no-show that they have not dismissed.
    """

    balance_cents: int
    has_pin: bool
    pin_locked_until: datetime | None
    active_ticket: TicketResponse | None
    other_tickets: list[TicketResponse]
    open_orders: list[OrderResponse]
    pending_topup: TopupResponse | None
