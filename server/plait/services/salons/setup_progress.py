from sqlalchemy import exists, select

from plait.models.queue import QueueTicket
from plait.models.salons import Branch, Service
from plait.models.staff import Staff, StaffInvitation
from plait.schemas.dashboard import SetupProgressResponse
from plait.services.common import access
from plait.services.common.unit_of_work import UnitOfWork, read_only


@read_only
def get_setup_progress(work: UnitOfWork, *, actor_id: str, salon_id: str) -> SetupProgressResponse:
    access.require_salon_owner(work, actor_id, salon_id)
    has_colleague = exists().where(Staff.salon_id == salon_id, ~Staff.is_owner)
    has_invitation = exists().where(StaffInvitation.salon_id == salon_id)
    tickets = select(QueueTicket.id).join(Branch).where(Branch.salon_id == salon_id)
    statement = select(
        exists().where(Branch.salon_id == salon_id, Branch.active).label("has_branch"),
        exists().where(Service.salon_id == salon_id, Service.active).label("has_service"),
        (has_colleague | has_invitation).label("has_invited_staff"),
        tickets.exists().label("has_ticket"),
    )
    return SetupProgressResponse.model_validate(work.session.execute(statement).one())
