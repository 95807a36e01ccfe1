from plait.models.salons import Salon
from plait.models.settlement import SalonAccount
from plait.models.staff import Staff
from plait.schemas.salons import SalonResponse
from plait.services.common import access
from plait.services.common.unit_of_work import UnitOfWork, transactional
from plait.services.salons import records, staff

OWNER_TITLE = "Owner"


@transactional
def create_salon(work: UnitOfWork, *, user_id: str, name: str) -> SalonResponse:
    staff.lock_unemployed_user(work, user_id)
    salon = work.insert_row(Salon(name=name, owner_id=user_id, created_at=work.now))
    work.insert_row(SalonAccount(salon_id=salon.id))
    work.insert_row(
        Staff(
            user_id=user_id,
            salon_id=salon.id,
            title=OWNER_TITLE,
            is_owner=True,
            is_cashier=True,
            created_at=work.now,
        )
    )
    staff.publish_staff_change(work, user_id, branch_ids=())
    return SalonResponse.model_validate(salon)


@transactional
def rename_salon(work: UnitOfWork, *, actor_id: str, salon_id: str, name: str) -> SalonResponse:
    access.require_salon_owner(work, actor_id, salon_id)
    salon = work.lock_row(Salon, salon_id)
    salon.name = name
    records.publish_branch_changes(work, salon_id)
    return SalonResponse.model_validate(salon)
