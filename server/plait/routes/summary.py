from fastapi import APIRouter

from plait.routes.dependencies import AppContextDep, CurrentUser
from plait.routing import ThreadedRoute
from plait.schemas.summary import SummaryResponse
from plait.services.live import summary

router = APIRouter(route_class=ThreadedRoute)


@router.get("/me/summary")
def get_summary(user: CurrentUser, context: AppContextDep) -> SummaryResponse:
    return summary.get_summary(context, user_id=user.id)
