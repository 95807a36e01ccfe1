"""Loads everything that the states of a branch's tickets are built from.

Every queue write executes these statements under the branch's lock. They are built once, and omit
unused columns, because the driver parses each column's descriptor in Python.
"""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import bindparam, select, union
from sqlalchemy.orm import Load, contains_eager, defer, joinedload

from plait.models.queue import QueueMetadata, QueueTicket, TicketService
from plait.models.salons import Branch, Salon, Service
from plait.models.staff import Staff, StaffAssignment
from plait.models.users import User
from plait.models.voice import VoiceClip, VoiceReminder
from plait.rules.branch_time import convert_to_local_time
from plait.rules.queue_snapshot import QueueSnapshot
from plait.rules.tickets import ACTIVE_STATUSES
from plait.services.common.unit_of_work import UnitOfWork
from plait.services.queue import snapshots
from plait.services.queue.visit_durations import MinutesByServiceId, load_measured_durations

# The customer of a ticket and their holder.
TICKET_CUSTOMER_OPTIONS = (
    joinedload(QueueTicket.user).load_only(User.display_name, User.is_guest),
    joinedload(QueueTicket.holder_ticket).load_only(QueueTicket.user_id, QueueTicket.number),
)

_SELECT_BRANCHES = (
    select(Branch, QueueMetadata.version, QueueMetadata.measured_mins, StaffAssignment, VoiceClip)
    .select_from(Branch)
    .outerjoin(QueueMetadata)
    .outerjoin(
        StaffAssignment,
        (StaffAssignment.branch_id == Branch.id) & StaffAssignment.staff.has(active=True),
    )
    .outerjoin(StaffAssignment.staff)
    .outerjoin(VoiceClip, (VoiceClip.staff_id == Staff.id) & VoiceClip.is_greeting)
    .where(Branch.id.in_(bindparam("branch_ids")))
    .order_by(StaffAssignment.staff_id)
    .options(
        Load(Branch).load_only(
            Branch.salon_id,
            Branch.name,
            Branch.address,
            Branch.city,
            Branch.time_zone,
            Branch.hours,
            Branch.closed_dates,
            Branch.photo_keys,
            Branch.avg_service_min,
            Branch.paused,
            Branch.active,
        ),
        joinedload(Branch.salon, innerjoin=True).load_only(Salon.name, Salon.status),
        contains_eager(StaffAssignment.staff)
        .load_only(Staff.categories, Staff.photo_key, Staff.is_public)
        .joinedload(Staff.user)
        .load_only(User.display_name),
        Load(VoiceClip).load_only(VoiceClip.duration_ms),
    )
)

_SELECT_IDS = select(QueueTicket.id).where(QueueTicket.branch_id.in_(bindparam("branch_ids")))
# With OR instead of UNION, MySQL can scan every ticket that the branch has ever had.
_SELECTED_IDS = union(
    _SELECT_IDS.where(QueueTicket.is_active_at(bindparam("now"))),
    _SELECT_IDS.where(QueueTicket.id.in_(bindparam("ticket_ids"))),
).subquery()
# A ticket's stylists need no join, because `_SELECT_BRANCHES` has put them in the session.
_SELECT_TICKETS = (
    snapshots.select_tickets()
    .join(_SELECTED_IDS, _SELECTED_IDS.c.id == QueueTicket.id)
    .options(
        *TICKET_CUSTOMER_OPTIONS,
        defer(QueueTicket.service_id),
        defer(QueueTicket.called_by_staff_id),
        defer(QueueTicket.is_rejoin_refused),
        defer(QueueTicket.has_unread_outcome),
        defer(QueueTicket.no_charge_reason),
        defer(QueueTicket.previous_visit_at),
        defer(QueueTicket.quoted_window_start),
        defer(QueueTicket.quoted_window_end),
        defer(QueueTicket.queued_user_id),
        joinedload(QueueTicket.reminders)
        .load_only(VoiceReminder.id)
        .joinedload(VoiceReminder.voice_clip)
        .load_only(VoiceClip.duration_ms),
        joinedload(QueueTicket.services)
        .joinedload(TicketService.service)
        .selectinload(Service.staff_prices),
    )
)


class _BranchStaffRow(NamedTuple):
    branch: Branch
    version: int | None
    measured_mins: MinutesByServiceId | None
    assignment: StaffAssignment | None
    greeting: VoiceClip | None


@dataclass(frozen=True)
class BranchQueue:
    branch: Branch
    # Read first, so every other field is at least this recent.
    version: int
    # By id, in queue order: the active tickets, and the closed ones that the caller asked for.
    tickets: dict[str, QueueTicket]
    # One for each active staff member, on shift or not.
    assignments: Sequence[StaffAssignment]
    # By staff id.
    greetings: dict[str, VoiceClip | None]
    snapshot: QueueSnapshot

    def list_active_tickets(self) -> list[QueueTicket]:
        return [self.tickets[ticket_id] for ticket_id in self.snapshot.tickets]

    def localize_time(self, instant: datetime | None) -> datetime | None:
        return convert_to_local_time(instant, self.branch.time_zone) if instant else None

    def localize_future_time(self, instant: datetime | None) -> datetime | None:
        """Return None once `instant` has passed."""
        return self.localize_time(instant) if instant and instant > self.snapshot.now else None


def load_branch_queue(
    work: UnitOfWork, branch_id: str, ticket_ids: Collection[str] = ()
) -> BranchQueue:
    """Load the branch's active tickets and its tickets `ticket_ids`."""
    [queue] = load_branch_queues(work, [branch_id], ticket_ids)
    return queue


def load_branch_queues(
    work: UnitOfWork, branch_ids: Sequence[str], ticket_ids: Collection[str] = ()
) -> list[BranchQueue]:
    """Run 3 statements, and one for each branch with tickets but no stored `measured_mins`."""
    now = work.now
    parameters = {"branch_ids": branch_ids, "ticket_ids": list(ticket_ids), "now": now}
    staff_rows: dict[str, list[_BranchStaffRow]] = defaultdict(list)
    for row in map(_BranchStaffRow._make, work.session.execute(_SELECT_BRANCHES, parameters)):
        staff_rows[row.branch.id].append(row)
    tickets: dict[str, list[QueueTicket]] = defaultdict(list)
    for ticket in work.session.scalars(_SELECT_TICKETS, parameters).unique():
        tickets[ticket.branch_id].append(ticket)
    return [
        _build_queue(work, now, rows, tickets[branch_id]) for branch_id, rows in staff_rows.items()
    ]


def _build_queue(
    work: UnitOfWork, now: datetime, rows: Sequence[_BranchStaffRow], tickets: Sequence[QueueTicket]
) -> BranchQueue:
    branch, measured_mins = rows[0].branch, rows[0].measured_mins
    assignments = [row.assignment for row in rows if row.assignment]
    active_tickets = [ticket for ticket in tickets if ticket.get_status_at(now) in ACTIVE_STATUSES]
    if measured_mins is None:
        measured_mins = load_measured_durations(work, branch.id) if active_tickets else {}
    return BranchQueue(
        branch=branch,
        version=rows[0].version or 0,
        tickets={ticket.id: ticket for ticket in tickets},
        assignments=assignments,
        greetings={row.assignment.staff_id: row.greeting for row in rows if row.assignment},
        snapshot=snapshots.build_snapshot(
            now,
            branch,
            branch.get_opening_status(now),
            snapshots.build_tickets(active_tickets, measured_mins),
            assignments,
        ),
    )
