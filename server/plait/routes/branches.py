from fastapi import APIRouter

from plait.routes.dependencies import AppContextDep, CurrentUser, OptionalIdempotencyKeyDep
from plait.routing import ThreadedRoute
from plait.schemas.branches import (
    BranchRequest,
    BranchResponse,
    TimeZoneResponse,
    UpdateBranchRequest,
)
from plait.schemas.salons import RemovalResponse
from plait.services.salons import branches

router = APIRouter(route_class=ThreadedRoute)


@router.get("/salons/{salon_id}/branches")
def list_branches(salon_id: str, user: CurrentUser, context: AppContextDep) -> list[BranchResponse]:
    return branches.list_branches(context, actor_id=user.id, salon_id=salon_id)


@router.post("/salons/{salon_id}/branches", status_code=201)
def create_branch(
    salon_id: str,
    request: BranchRequest,
    user: CurrentUser,
    key: OptionalIdempotencyKeyDep,
    context: AppContextDep,
) -> BranchResponse:
    return branches.create_branch(
        context, key, actor_id=user.id, salon_id=salon_id, request=request
    )


@router.put("/branches/{branch_id}")
def replace_branch(
    branch_id: str, request: BranchRequest, user: CurrentUser, context: AppContextDep
) -> BranchResponse:
    return branches.update_branch(
        context, actor_id=user.id, branch_id=branch_id, changes=dict(request)
    )


@router.patch("/branches/{branch_id}")
def update_branch(
    branch_id: str, request: UpdateBranchRequest, user: CurrentUser, context: AppContextDep
) -> BranchResponse:
    return branches.update_branch(
        context, actor_id=user.id, branch_id=branch_id, changes=request.get_changes()
    )


@router.delete("/branches/{branch_id}")
def remove_branch(branch_id: str, user: CurrentUser, context: AppContextDep) -> RemovalResponse:
    return branches.remove_branch(context, actor_id=user.id, branch_id=branch_id)


@router.post("/branches/{branch_id}/reactivate")
def reactivate_branch(branch_id: str, user: CurrentUser, context: AppContextDep) -> BranchResponse:
    return branches.reactivate_branch(context, actor_id=user.id, branch_id=branch_id)


@router.post("/branches/{branch_id}/queue-code")
def replace_queue_code(branch_id: str, user: CurrentUser, context: AppContextDep) -> BranchResponse:
    return branches.replace_queue_code(context, actor_id=user.id, branch_id=branch_id)


@router.get("/time-zones")
def list_time_zones(user: CurrentUser, context: AppContextDep) -> list[TimeZoneResponse]:
    return branches.list_time_zones(context)
