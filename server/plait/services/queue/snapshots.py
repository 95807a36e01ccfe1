"""Builds the `QueueSnapshot` of a branch from its rows."""

from collections.abc import Iterable, Sequence
from datetime import datetime

from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload

from plait.models.queue import QueueTicket, TicketService
from plait.models.salons import Branch
from plait.models.staff import StaffAssignment
from plait.rules.call_forecast import StylistOnShift, estimate_duration
from plait.rules.opening_hours import OpeningStatus
from plait.rules.queue_snapshot import ActiveTicket, QueueSnapshot, count_minutes_until
from plait.services.queue import stylists
from plait.services.queue.visit_durations import MinutesByServiceId


def select_tickets() -> Select[QueueTicket]:
    """Select tickets in queue order, with the services that `build_tickets` reads."""
    return (
        select(QueueTicket)
        .options(joinedload(QueueTicket.services).joinedload(TicketService.service))
        .order_by(QueueTicket.branch_day, QueueTicket.number)
    )


def build_tickets(
    tickets: Sequence[QueueTicket], measured_mins: MinutesByServiceId
) -> list[ActiveTicket]:
    services = {row.service for ticket in tickets for row in ticket.services}
    expected_mins = {
        service.id: estimate_duration(service.duration_min, measured_mins.get(service.id, ()))
        for service in services
    }
    return [_build_ticket(ticket, expected_mins) for ticket in tickets]


def build_snapshot(
    now: datetime,
    branch: Branch,
    opening: OpeningStatus,
    tickets: Iterable[ActiveTicket],
    assignments: Iterable[StaffAssignment],
) -> QueueSnapshot:
    return QueueSnapshot(
        now=now,
        avg_service_min=branch.avg_service_min,
        opening=opening,
        tickets={ticket.id: ticket for ticket in tickets},
        stylists=[
            StylistOnShift(
                staff_id=assignment.staff_id,
                categories=frozenset(assignment.staff.categories),
                break_min=assignment.pending_break_min
                or count_minutes_until(assignment.break_ends_at, now),
            )
            for assignment in assignments
            if stylists.is_on_shift(assignment, branch.time_zone, now)
        ],
    )


def _build_ticket(ticket: QueueTicket, expected_mins: dict[str, float]) -> ActiveTicket:
    return ActiveTicket(
        id=ticket.id,
        number=ticket.number,
        status=ticket.status,
        expected_min=sum(expected_mins[row.service.id] for row in ticket.services),
        categories=frozenset(row.service.category for row in ticket.services),
        preferred_staff_id=ticket.preferred_staff_id,
        called_staff_id=ticket.called_staff_id,
        served_at=ticket.served_at,
        returns_at=ticket.returns_at,
    )
