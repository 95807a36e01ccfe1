"""The public settings, the web pages, and the files that tie poster links to the app."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from plait.errors.base import NotFoundError
from plait.errors.queue import UnknownQueueCodeError
from plait.pages import render_page
from plait.routes.dependencies import AppContextDep
from plait.routing import ThreadedRoute
from plait.rules.short_codes import normalize_short_code
from plait.schemas.operator import PublicSettingsResponse
from plait.schemas.tickets import JoinPreviewQuery
from plait.services.queue import join_preview

router = APIRouter(route_class=ThreadedRoute)


@router.get("/settings")
async def get_public_settings(context: AppContextDep) -> PublicSettingsResponse:
    return PublicSettingsResponse.model_validate(context.settings)


@router.get("/q/{code}", include_in_schema=False)
def get_poster_page(code: str, context: AppContextDep) -> HTMLResponse:
    queue_code = normalize_short_code(code)
    try:
        preview = join_preview.get_join_preview(
            context, queue_code=queue_code, query=JoinPreviewQuery()
        )
    except UnknownQueueCodeError:
        return render_page(context, "unknown_code.html", status_code=404)
    return render_page(context, "poster.html", preview=preview, queue_code=queue_code)


@router.get("/account-deletion", include_in_schema=False)
def get_account_deletion_page(context: AppContextDep) -> HTMLResponse:
    return render_page(context, "account_deletion.html")


@router.get("/.well-known/apple-app-site-association", include_in_schema=False)
async def get_apple_association(context: AppContextDep) -> dict[str, object]:
    app_id = context.settings.ios_app_id
    if not app_id:
        raise NotFoundError
    return {"applinks": {"details": [{"appIDs": [app_id], "components": [{"/": "/q/*"}]}]}}


@router.get("/.well-known/assetlinks.json", include_in_schema=False)
async def get_android_association(context: AppContextDep) -> list[dict[str, object]]:
    package_name = context.settings.android_package_name
    fingerprints = context.settings.android_certificate_fingerprints
    if not (package_name and fingerprints):
        raise NotFoundError
    target = {
        "namespace": "android_app",
        "package_name": package_name,
        "sha256_cert_fingerprints": fingerprints.split(","),
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
