from typing import Annotated
from urllib.parse import unquote

from fastapi import APIRouter, Depends, Form, Query, Request, Response, UploadFile
from pydantic import Json

from plait.routes.dependencies import (
    DECODING_THREAD,
    IDEMPOTENCY_HEADER,
    AppContextDep,
    CurrentUser,
)
from plait.routes.spreadsheets import SPREADSHEET_ROUTE, build_spreadsheet_response
from plait.routing import ThreadedRoute
from plait.rules.imports.limits import MAX_FILE_BYTES
from plait.schemas.base import Page, PageQuery
from plait.schemas.imports import ImportOptions, ImportPreviewResponse, ImportResponse
from plait.services.imports import imports, undo
from plait.services.imports import previews as import_previews
from plait.services.imports.files import ImportUpload

router = APIRouter(route_class=ThreadedRoute)


def read_upload(
    file: UploadFile, options: Annotated[Json[ImportOptions] | None, Form()] = None
) -> ImportUpload:
    # One byte past the limit is enough for the service to refuse the file.
    content = file.file.read(MAX_FILE_BYTES + 1)
    # React Native percent-encodes the name of an uploaded file.
    return ImportUpload(unquote(file.filename or ""), content, options or ImportOptions())


ImportUploadDep = Annotated[ImportUpload, Depends(read_upload)]


@router.get("/salons/{salon_id}/imports/template", **SPREADSHEET_ROUTE)
def get_import_template(
    salon_id: str, request: Request, user: CurrentUser, context: AppContextDep
) -> Response:
    spreadsheet = imports.get_template(context, actor_id=user.id, salon_id=salon_id)
    return build_spreadsheet_response(request, spreadsheet)


@router.post("/salons/{salon_id}/imports/preview", dependencies=[DECODING_THREAD])
def preview_import(
    salon_id: str, user: CurrentUser, upload: ImportUploadDep, context: AppContextDep
) -> ImportPreviewResponse:
    return import_previews.preview_import(
        context, actor_id=user.id, salon_id=salon_id, upload=upload
    )


@router.post("/salons/{salon_id}/imports", status_code=202, dependencies=[DECODING_THREAD])
def start_import(
    salon_id: str,
    user: CurrentUser,
    upload: ImportUploadDep,
    context: AppContextDep,
    key_value: Annotated[str | None, IDEMPOTENCY_HEADER] = None,
) -> ImportResponse:
    return imports.start_import(
        context, actor_id=user.id, salon_id=salon_id, upload=upload, key_value=key_value
    )


@router.get("/salons/{salon_id}/imports/{import_id}")
def get_import(
    salon_id: str, import_id: str, user: CurrentUser, context: AppContextDep
) -> ImportResponse:
    return imports.get_import(context, actor_id=user.id, salon_id=salon_id, import_id=import_id)


@router.get("/salons/{salon_id}/imports")
def list_imports(
    salon_id: str, query: Annotated[PageQuery, Query()], user: CurrentUser, context: AppContextDep
) -> Page[ImportResponse]:
    return imports.list_imports(context, actor_id=user.id, salon_id=salon_id, query=query)


@router.post("/salons/{salon_id}/imports/{import_id}/undo")
def undo_import(
    salon_id: str, import_id: str, user: CurrentUser, context: AppContextDep
) -> ImportResponse:
    return undo.undo_import(context, actor_id=user.id, salon_id=salon_id, import_id=import_id)
