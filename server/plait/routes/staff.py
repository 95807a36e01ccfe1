from fastapi import APIRouter, UploadFile

from plait.routes.dependencies import DECODING_THREAD, AppContextDep, CurrentUser
from plait.routing import ThreadedRoute
from plait.schemas.salons import RemovalResponse
from plait.schemas.staff import StaffResponse, UpdateStaffRequest
from plait.schemas.users import UpdateEmploymentRequest, UserResponse
from plait.services.salons import employment, staff

router = APIRouter(route_class=ThreadedRoute)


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


@router.patch("/me/employment")
def update_employment(
    request: UpdateEmploymentRequest, user: CurrentUser, context: AppContextDep
) -> UserResponse:
    return employment.set_visibility(context, user_id=user.id, is_public=request.is_public)


@router.put("/me/employment/photo", dependencies=[DECODING_THREAD])
def save_staff_photo(file: UploadFile, user: CurrentUser, context: AppContextDep) -> UserResponse:
    return employment.replace_photo(context, user_id=user.id, file=file.file)


@router.delete("/me/employment/photo")
def remove_staff_photo(user: CurrentUser, context: AppContextDep) -> UserResponse:
    return employment.remove_photo(context, user_id=user.id)
