from fastapi import APIRouter

from plait.routes.dependencies import AppContextDep, CurrentUser
from plait.schemas.salons import RemovalResponse
from plait.schemas.staff import StaffResponse, UpdateStaffRequest
from plait.services.salons import staff

router = APIRouter()


@router.get("/salons/{salon_id}/staff")
def list_staff(salon_id: str, user: CurrentUser, context: AppContextDep) -> list[StaffResponse]:
    return staff.list_staff(context, actor_id=user.id, salon_id=salon_id)


@router.patch("/staff/{staff_id}")
def update_staff(
    staff_id: str, request: UpdateStaffRequest, user: CurrentUser, context: AppContextDep
) -> StaffResponse:
    return staff.update_staff(context, actor_id=user.id, staff_id=staff_id, request=request)


@router.delete("/staff/{staff_id}")
def remove_staff(staff_id: str, user: CurrentUser, context: AppContextDep) -> RemovalResponse:
    return staff.remove_staff(context, actor_id=user.id, staff_id=staff_id)


@router.post("/staff/{staff_id}/reactivate")
def reactivate_staff(staff_id: str, user: CurrentUser, context: AppContextDep) -> StaffResponse:
    return staff.reactivate_staff(context, actor_id=user.id, staff_id=staff_id)
