from fastapi import APIRouter, UploadFile
from fastapi.responses import FileResponse

from plait.routes.dependencies import DECODING_THREAD, AppContextDep, CurrentUser
from plait.routing import ThreadedRoute
from plait.schemas.branches import BranchResponse
from plait.services.salons import photos

router = APIRouter(route_class=ThreadedRoute)

# A key is random and its content never changes.
PHOTO_HEADERS = {"Cache-Control": "public, max-age=31536000, immutable"}


@router.post("/branches/{branch_id}/photos", status_code=201, dependencies=[DECODING_THREAD])
def add_branch_photo(
    branch_id: str, file: UploadFile, user: CurrentUser, context: AppContextDep
) -> BranchResponse:
    return photos.add_photo(context, actor_id=user.id, branch_id=branch_id, file=file.file)


@router.post("/branches/{branch_id}/photos/{photo_key}/cover")
def set_branch_cover(
    branch_id: str, photo_key: str, user: CurrentUser, context: AppContextDep
) -> BranchResponse:
    return photos.set_cover(context, actor_id=user.id, branch_id=branch_id, photo_key=photo_key)


@router.delete("/branches/{branch_id}/photos/{photo_key}")
def remove_branch_photo(
    branch_id: str, photo_key: str, user: CurrentUser, context: AppContextDep
) -> BranchResponse:
    return photos.remove_photo(context, actor_id=user.id, branch_id=branch_id, photo_key=photo_key)


@router.get(
    "/photos/{photo_key}",
    response_class=FileResponse,
    responses={200: {"content": {"image/jpeg": {}}}},
)
def get_photo(photo_key: str, context: AppContextDep) -> FileResponse:
    path = photos.get_photo_path(context, photo_key=photo_key)
    return FileResponse(path, media_type="image/jpeg", headers=PHOTO_HEADERS)
