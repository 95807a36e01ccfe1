from fastapi import APIRouter

from plait.routes.dependencies import AppContextDep, CurrentUser
from plait.routing import ThreadedRoute
from plait.schemas.dashboard import DashboardResponse, SetupProgressResponse
from plait.services.reports import dashboard
from plait.services.salons import setup_progress

router = APIRouter(route_class=ThreadedRoute)


@router.get("/branches/{branch_id}/dashboard")
def get_branch_dashboard(
    branch_id: str, user: CurrentUser, context: AppContextDep
) -> DashboardResponse:
    return dashboard.get_branch_dashboard(context, actor_id=user.id, branch_id=branch_id)


@router.get("/salons/{salon_id}/dashboard")
def get_salon_dashboard(
    salon_id: str, user: CurrentUser, context: AppContextDep
) -> DashboardResponse:
    return dashboard.get_salon_dashboard(context, actor_id=user.id, salon_id=salon_id)


@router.get("/salons/{salon_id}/setup-progress")
def get_setup_progress(
    salon_id: str, user: CurrentUser, context: AppContextDep
) -> SetupProgressResponse:
    return setup_progress.get_setup_progress(context, actor_id=user.id, salon_id=salon_id)
