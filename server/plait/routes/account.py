from fastapi import APIRouter

from plait.routes.dependencies import HASHING_THREAD, AppContextDep, CurrentUser, IpAddress
from plait.routing import ThreadedRoute
from plait.schemas.account import DeleteAccountRequest, DeletionPreviewResponse
from plait.schemas.auth import ChangeEmailRequest, EmailChangeCodeRequest
from plait.schemas.users import UserResponse
from plait.services.deletion import account_deletion
from plait.services.wallet import email_changes

router = APIRouter(route_class=ThreadedRoute)


@router.post("/me/email/code", status_code=204)
def send_email_change_code(
    request: EmailChangeCodeRequest,
    user: CurrentUser,
    ip_address: IpAddress,
    context: AppContextDep,
) -> None:
    email_changes.send_change_code(
        context, user_id=user.id, email=request.email, ip_address=ip_address
    )


@router.put("/me/email", dependencies=[HASHING_THREAD])
def change_own_email(
    request: ChangeEmailRequest, user: CurrentUser, ip_address: IpAddress, context: AppContextDep
) -> UserResponse:
    return email_changes.change_own_email(
        context, user=user, request=request, ip_address=ip_address
    )


@router.get("/me/deletion")
def preview_account_deletion(user: CurrentUser, context: AppContextDep) -> DeletionPreviewResponse:
    return account_deletion.preview_deletion(context, user_id=user.id)


@router.post("/me/deletion", status_code=204, dependencies=[HASHING_THREAD])
def delete_account(
    request: DeleteAccountRequest, user: CurrentUser, context: AppContextDep
) -> None:
    account_deletion.delete_account(context, user_id=user.id, request=request)
