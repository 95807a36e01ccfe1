"""A ticket's services and preferred stylist, as a join or an edit sets them."""

from collections.abc import Sequence

from plait.errors.queue import ServiceNotOfferedError, StylistLacksCategoryError
from plait.models.queue import QueueTicket, TicketService
from plait.models.salons import Branch, Service
from plait.models.staff import Staff
from plait.services.common.unit_of_work import UnitOfWork
from plait.services.queue import stylists


def build_services(
    work: UnitOfWork, branch: Branch, service_ids: Sequence[str], ticket: QueueTicket | None = None
) -> list[TicketService]:
    """A service that `ticket` already has keeps its row and prices, even after deactivation."""
    existing_rows = {row.service_id: row for row in ticket.services} if ticket else {}
    rows = [
        existing_rows.get(service_id)
        or TicketService.build_from(_get_offered_service(work, branch, service_id))
        for service_id in dict.fromkeys(service_ids)
    ]
    for index, row in enumerate(rows):
        row.sort_index = index
    return rows


def get_preferred_stylist(
    work: UnitOfWork, branch: Branch, staff_id: str | None, services: Sequence[TicketService]
) -> Staff | None:
    """Return the stylist `staff_id`, who must work at `branch` and do all of `services`."""
    if staff_id is None:
        return None
    stylist = stylists.get_assignment(work, branch.id, staff_id).staff
    for row in services:
        if row.service.category not in stylist.categories:
            raise StylistLacksCategoryError(
                stylist_name=stylist.user.display_name, service_name=row.service.name
            )
    return stylist


def _get_offered_service(work: UnitOfWork, branch: Branch, service_id: str) -> Service:
    service = work.session.get(Service, service_id)
    if service is None or service.salon_id != branch.salon_id or not service.active:
        raise ServiceNotOfferedError
    return service
