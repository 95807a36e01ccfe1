"""One branch's queue at one instant, and the estimates that follow from it."""

from dataclasses import dataclass, field
from datetime import date, datetime, timedelta
from enum import StrEnum, auto
from functools import cached_property
from typing import NamedTuple

from plait.enums import TicketStatus
from plait.rules.call_forecast import (
    CallForecast,
    VisitInProgress,
    WaitingTicket,
    estimate_duration,
    forecast_calls,
)
from plait.rules.tickets import QUEUED_STATUSES, calculate_eta_min

MINUTE = timedelta(minutes=1)
# When `etaMin` lies further than this outside the call window, the ticket says why.
MAX_UNEXPLAINED_DIFFERENCE = timedelta(minutes=5)


class CallWindowReason(StrEnum):
    """Why the call window differs from `etaMin`."""

    ALL_STYLISTS_BUSY = auto()
    PREFERRED_STYLIST_BUSY = auto()
    LONG_SERVICES_AHEAD = auto()
    STYLIST_FREE_SOONER = auto()


class ActiveTicket(NamedTuple):
    id: str
    branch_day: date
    number: int
    status: TicketStatus
    service_id: str
    duration_min: int
    preferred_staff_id: str | None
    called_staff_id: str | None
    served_at: datetime | None


@dataclass(frozen=True)
class CallWindow:
    """`start` and `end` are rounded outwards to whole minutes."""

    start: datetime
    expected_at: datetime
    end: datetime


@dataclass
class QueueSnapshot:
    now: datetime
    avg_service_min: int
    # In queue order: by branch day, then number.
    tickets: list[ActiveTicket] = field(default_factory=list)
    on_shift_staff_ids: list[str] = field(default_factory=list)
    measured_mins_by_service_id: dict[str, list[float]] = field(default_factory=dict)

    def list_tickets(self, *statuses: TicketStatus) -> list[ActiveTicket]:
        return [ticket for ticket in self.tickets if ticket.status in statuses]

    def count_tickets_ahead(self, branch_day: date, number: int) -> int:
        return sum(
            (ticket.branch_day, ticket.number) < (branch_day, number)
            for ticket in self.list_tickets(*QUEUED_STATUSES)
        )

    def calculate_eta_min(self, ahead_count: int) -> int:
        return calculate_eta_min(ahead_count, self.avg_service_min, len(self.on_shift_staff_ids))

    def estimate_duration(self, service_id: str, listed_min: int) -> float:
        return estimate_duration(listed_min, self.measured_mins_by_service_id.get(service_id, ()))

    @cached_property
    def call_windows(self) -> dict[str, CallWindow]:
        """The window of each waiting ticket, by ticket id."""
        ticket_ids = [ticket.id for ticket in self.list_tickets(TicketStatus.WAITING)]
        return dict(zip(ticket_ids, map(self._build_window, self._forecast_calls()), strict=True))

    def forecast_new_ticket(self, preferred_staff_id: str | None = None) -> CallWindow:
        # A ticket's own duration does not affect its call.
        new_ticket = WaitingTicket(self.avg_service_min, preferred_staff_id)
        return self._build_window(self._forecast_calls(new_ticket)[-1])

    def explain_window(
        self, window: CallWindow, eta_min: int, preferred_staff_id: str | None
    ) -> CallWindowReason | None:
        eta_time = self.now + eta_min * MINUTE
        if eta_time > window.end + MAX_UNEXPLAINED_DIFFERENCE:
            return CallWindowReason.STYLIST_FREE_SOONER
        if eta_time >= window.start - MAX_UNEXPLAINED_DIFFERENCE:
            return None
        if preferred_staff_id in self.on_shift_staff_ids:
            return CallWindowReason.PREFERRED_STYLIST_BUSY
        busy_staff_ids = {visit.staff_id for visit in self._list_visits()}
        if busy_staff_ids and busy_staff_ids.issuperset(self.on_shift_staff_ids):
            return CallWindowReason.ALL_STYLISTS_BUSY
        return CallWindowReason.LONG_SERVICES_AHEAD

    def _forecast_calls(self, *new_tickets: WaitingTicket) -> list[CallForecast]:
        waiting_tickets = [
            WaitingTicket(
                self.estimate_duration(ticket.service_id, ticket.duration_min),
                ticket.preferred_staff_id,
            )
            for ticket in self.list_tickets(TicketStatus.WAITING)
        ]
        return forecast_calls(
            self.on_shift_staff_ids, self._list_visits(), [*waiting_tickets, *new_tickets]
        )

    def _list_visits(self) -> list[VisitInProgress]:
        return [
            VisitInProgress(
                staff_id=ticket.called_staff_id,
                expected_min=self.estimate_duration(ticket.service_id, ticket.duration_min),
                elapsed_min=(self.now - (ticket.served_at or self.now)) / MINUTE,
            )
            for ticket in self.tickets
            if ticket.called_staff_id
        ]

    def _build_window(self, forecast: CallForecast) -> CallWindow:
        latest_time = self.now + forecast.latest_min * MINUTE
        return CallWindow(
            start=_truncate_to_minute(self.now + forecast.earliest_min * MINUTE),
            expected_at=self.now + forecast.wait_min * MINUTE,
            end=_truncate_to_minute(latest_time + MINUTE - timedelta.resolution),
        )


def _truncate_to_minute(instant: datetime) -> datetime:
    return instant.replace(second=0, microsecond=0)
