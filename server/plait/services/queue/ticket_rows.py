"""Reads tickets and their branch as plain rows. Every queue change runs this on each worker."""

from collections.abc import Collection, Sequence

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import InstrumentedAttribute
from sqlalchemy.sql.selectable import ScalarSelect

from plait.models.queue import QueueTicket
from plait.models.salons import Branch, Salon, Service
from plait.models.staff import Staff
from plait.models.users import User
from plait.models.voice import VoiceClip, VoiceReminder
from plait.schemas.voice_clips import VoiceClipResponse
from plait.services.common.unit_of_work import ColumnRow, UnitOfWork
from plait.services.queue.voice_clips import build_clip_response

CLIP_COLUMNS = (VoiceClip.id.label("clip_id"), VoiceClip.duration_ms.label("clip_duration_ms"))


def _select_staff_name(staff_id: InstrumentedAttribute[str | None]) -> ScalarSelect[str]:
    return (
        select(User.display_name)
        .join(Staff)
        .where(Staff.id == staff_id)
        .correlate(QueueTicket)
        .scalar_subquery()
    )


_IS_REMINDER_OF_TICKET = VoiceReminder.ticket_id == QueueTicket.id
_LATEST_REMINDER_ID = (
    select(func.max(VoiceReminder.id))
    .where(_IS_REMINDER_OF_TICKET)
    .correlate(QueueTicket)
    .scalar_subquery()
)
_SELECT_TICKETS = (
    select(
        QueueTicket.id,
        QueueTicket.branch_id,
        QueueTicket.branch_day,
        QueueTicket.number,
        QueueTicket.status,
        QueueTicket.removal_reason,
        QueueTicket.joined_at,
        QueueTicket.called_at,
        QueueTicket.served_at,
        QueueTicket.closed_at,
        QueueTicket.expires_at,
        QueueTicket.user_id,
        User.display_name,
        User.is_guest,
        QueueTicket.service_id,
        Service.name.label("service_name"),
        Service.active.label("is_service_active"),
        Service.category,
        Service.price_cents,
        Service.member_price_cents,
        Service.duration_min,
        QueueTicket.called_staff_id,
        QueueTicket.preferred_staff_id,
        _select_staff_name(QueueTicket.called_staff_id).label("called_staff_name"),
        _select_staff_name(QueueTicket.preferred_staff_id).label("preferred_staff_name"),
        VoiceReminder.id.label("reminder_id"),
        *CLIP_COLUMNS,
    )
    .select_from(QueueTicket)
    .join(User)
    .join(Service, Service.id == QueueTicket.service_id)
    .outerjoin(VoiceReminder, _IS_REMINDER_OF_TICKET & (VoiceReminder.id == _LATEST_REMINDER_ID))
    .outerjoin(VoiceClip)
    .where(QueueTicket.id.in_(bindparam("ticket_ids")))
    .order_by(QueueTicket.branch_day, QueueTicket.number)
)
_SELECT_BRANCH = (
    select(
        Branch.id,
        Branch.name,
        Branch.address,
        Branch.city,
        Branch.time_zone,
        Branch.hours,
        Branch.closed_dates,
        Branch.avg_service_min,
        Branch.active,
        Branch.paused,
        Branch.salon_id,
        Salon.name.label("salon_name"),
    )
    .join(Salon)
    .where(Branch.id == bindparam("branch_id"))
)


def load_tickets(work: UnitOfWork, ticket_ids: Collection[str]) -> Sequence[ColumnRow]:
    """Return the tickets in queue order."""
    return work.fetch_rows(_SELECT_TICKETS, {"ticket_ids": list(ticket_ids)})


def load_branch(work: UnitOfWork, branch_id: str) -> ColumnRow:
    [branch] = work.fetch_rows(_SELECT_BRANCH, {"branch_id": branch_id})
    return branch


def build_optional_clip(row: ColumnRow) -> VoiceClipResponse | None:
    """Return the clip of a `row` that has `CLIP_COLUMNS`."""
    if row.clip_id is None:
        return None
    return build_clip_response(VoiceClip(id=row.clip_id, duration_ms=row.clip_duration_ms))
