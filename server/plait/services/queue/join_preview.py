"""What anyone who holds a branch's code sees before joining."""

from plait.rules.branch_time import convert_to_local_time
from plait.schemas.photos import build_cover_url, build_optional_photo_url
from plait.schemas.tickets import (
    JoinPreviewQuery,
    JoinPreviewResponse,
    QuotedWindowResponse,
    StylistOptionResponse,
)
from plait.services.common.unit_of_work import UnitOfWork, read_only
from plait.services.queue import admission, joins, stylists
from plait.services.queue.branch_queue import load_branch_queue
from plait.services.salons import catalog


@read_only
def get_join_preview(
    work: UnitOfWork, *, queue_code: str, query: JoinPreviewQuery, is_signed_in: bool = False
) -> JoinPreviewResponse:
    branch = joins.get_branch_by_code(work, queue_code)
    queue = load_branch_queue(work, branch.id)
    snapshot, opening = queue.snapshot, queue.snapshot.opening
    services = catalog.load_price_list(work, branch.salon_id, branch.id)
    categories = [service.category for service in services if service.id in query.service_ids]
    assignments = [row for row in queue.assignments if row.staff.categories]
    visible_assignments = [row for row in assignments if is_signed_in or row.staff.is_public]

    def quote_window(preferred_staff_id: str | None) -> QuotedWindowResponse | None:
        window = snapshot.forecast_new_ticket(preferred_staff_id, categories)
        if window is None:
            return None
        closes_at = opening.changes_at if opening.is_open else None
        return QuotedWindowResponse(
            start=convert_to_local_time(window.start, branch.time_zone),
            end=convert_to_local_time(window.end, branch.time_zone),
            wait_min=window.wait_min,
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
        is_full=admission.count_remaining_capacity(work, branch) == 0,
        waiting_count=snapshot.queued_count,
        eta_min=snapshot.calculate_eta_min(snapshot.queued_count),
        call_window=quote_window(None),
        services=services,
        stylists=[
            StylistOptionResponse(
                id=assignment.staff_id,
                display_name=assignment.staff.user.display_name,
                photo_url=build_optional_photo_url(assignment.staff.photo_key),
                categories=assignment.staff.categories,
                is_on_shift=stylists.is_on_shift(assignment, branch.time_zone, snapshot.now),
                call_window=quote_window(assignment.staff_id),
            )
            for assignment in visible_assignments
        ],
        has_hidden_stylists=len(visible_assignments) < len(assignments),
    )
