"""An operator who approves each new salon and each application before its response is sent."""

from fastapi import Request, Response
from starlette.concurrency import run_in_threadpool
from starlette.middleware.base import RequestResponseEndpoint

from plait.context import AppContext
from plait.schemas.operator import UpdateSalonTermsRequest
from plait.services.accounts import auth, users
from plait.services.common.unit_of_work import UnitOfWork, transactional
from plait.services.operator import approvals
from plait.services.operator.salons import get_salon

OPERATOR_EMAIL = "approvals@example.com"


async def approve_submissions(request: Request, call_next: RequestResponseEndpoint) -> Response:
    """HTTP middleware."""
    response = await call_next(request)
    if response.status_code in (200, 201) and (
        approve := _APPROVALS_BY_ROUTE_NAME.get(request.scope["endpoint"].__name__)
    ):
        context: AppContext = request.app.state.context
        access_token = request.headers["Authorization"].split()[-1]
        await run_in_threadpool(
            lambda: approve(
                context, _get_or_create_operator(context), _get_salon_id(context, access_token)
            )
        )
    return response


def _approve_salon(context: AppContext, operator_id: str, salon_id: str) -> None:
    request = UpdateSalonTermsRequest(participating=True)
    approvals.update_salon_terms(context, actor_id=operator_id, salon_id=salon_id, request=request)


def _approve_application(context: AppContext, operator_id: str, salon_id: str) -> None:
    salon = get_salon(context, actor_id=operator_id, salon_id=salon_id)
    if application := salon.approval.unapproved_application:
        approvals.approve_application(
            context, actor_id=operator_id, application_id=application.id, credit_limit_cents=None
        )


_APPROVALS_BY_ROUTE_NAME = {
    "create_salon": _approve_salon,
    "submit_salon_application": _approve_application,
}


@transactional
def _get_or_create_operator(work: UnitOfWork) -> str:
    operator = users.get_or_create_account(work, OPERATOR_EMAIL)
    operator.display_name = "Stand-in operator"
    operator.is_operator = True
    return operator.id


def _get_salon_id(context: AppContext, access_token: str) -> str:
    owner = users.get_profile(context, user_id=auth.authenticate_user(context, access_token).id)
    assert owner.employment is not None
    return owner.employment.salon_id
