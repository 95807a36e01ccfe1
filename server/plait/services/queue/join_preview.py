"""What anyone who holds a branch's code sees before joining."""

from sqlalchemy import select

from plait.models.salons import Service
from plait.rules.branch_time import convert_to_local_time
from plait.rules.opening_hours import get_opening_status
from plait.schemas.photos import build_cover_url
from plait.schemas.services import ServiceResponse
from plait.schemas.tickets import JoinPreviewResponse, QuotedWindowResponse, StylistOptionResponse
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.queue import joins, state, stylists
from plait.services.queue.snapshots import load_snapshot


@read_only
def get_join_preview(work: UnitOfWork, *, queue_code: str) -> JoinPreviewResponse:
    branch = joins.get_branch_by_code(work, queue_code)
    snapshot = load_snapshot(work, branch)
    summary = state.summarize_queue(snapshot)
    opening = get_opening_status(branch.hours, branch.closed_dates, branch.time_zone, snapshot.now)

    def quote_window(preferred_staff_id: str | None) -> QuotedWindowResponse:
        window = snapshot.forecast_new_ticket(preferred_staff_id)
        closes_at = opening.changes_at if opening.is_open else None
        return QuotedWindowResponse(
            start=convert_to_local_time(window.start, branch.time_zone),
            end=convert_to_local_time(window.end, branch.time_zone),
            is_after_closing=closes_at is not None and window.end > closes_at,
        )

    return JoinPreviewResponse(
        salon_id=branch.salon_id,
        salon_name=branch.salon.name,
        participating=branch.salon.participating,
        cover_url=build_cover_url(branch.photo_keys),
        branch_id=branch.id,
        branch_name=branch.name,
        branch_address=branch.address,
        is_open=opening.is_open,
        opening_changes_at=opening.changes_at,
        paused=branch.paused,
        waiting_count=summary.waiting_count,
        eta_min=summary.eta_min,
        call_window=quote_window(None),
        services=_list_active_services(work, branch.salon_id),
        stylists=[
            StylistOptionResponse(
                id=stylist.id,
                display_name=stylist.user.display_name,
                is_on_shift=stylist.id in snapshot.on_shift_staff_ids,
                call_window=quote_window(stylist.id),
            )
            for stylist in stylists.list_stylists(work, branch.id)
        ],
    )


def _list_active_services(work: UnitOfWork, salon_id: str) -> list[ServiceResponse]:
    services = work.session.scalars(
        select(Service).where(Service.salon_id == salon_id, Service.active).order_by(Service.id)
    )
    return [ServiceResponse.model_validate(service) for service in services]
