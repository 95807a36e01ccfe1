from fastapi import APIRouter

from plait.routes.dependencies import HASHING_SLOT, AppContextDep, CurrentUser
from plait.schemas.account import DeleteAccountRequest, DeletionPreviewResponse
from plait.services.deletion import account_deletion

router = APIRouter()


@router.get("/me/deletion")
def preview_account_deletion(user: CurrentUser, context: AppContextDep) -> DeletionPreviewResponse:
    return account_deletion.preview_deletion(context, user_id=user.id)


@router.post("/me/deletion", status_code=204, dependencies=[HASHING_SLOT])
def delete_account(
    request: DeleteAccountRequest, user: CurrentUser, context: AppContextDep
) -> None:
    account_deletion.delete_account(context, user_id=user.id, pin=request.pin)
