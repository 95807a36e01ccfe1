"""Routes for process supervisors, load balancers and Prometheus."""

import hmac
import os
from typing import Annotated

from fastapi import APIRouter, Header, Response
from prometheus_client import CONTENT_TYPE_LATEST, REGISTRY, CollectorRegistry, generate_latest
from prometheus_client.multiprocess import MultiProcessCollector

from plait.errors.base import NotFoundError
from plait.routes.dependencies import AppContextDep
from plait.routing import ThreadedRoute

router = APIRouter(route_class=ThreadedRoute)


@router.get("/health")
async def get_health() -> dict[str, str]:
    return {"status": "ok"}


@router.head("/health", status_code=204)
async def check_reachability() -> None:
    """Answer the app's connectivity probe."""


@router.get("/health/ready")
def get_readiness(context: AppContextDep) -> dict[str, str]:
    context.database.check_connection()
    return {"status": "ok"}


@router.get("/metrics", include_in_schema=False)
def get_metrics(context: AppContextDep, authorization: Annotated[str, Header()] = "") -> Response:
    token = context.settings.metrics_token
    if not token or not hmac.compare_digest(
        authorization.encode(), f"Bearer {token.get_secret_value()}".encode()
    ):
        raise NotFoundError
    registry = REGISTRY
    # `plait serve` sets this when several workers write their samples to files.
    if "PROMETHEUS_MULTIPROC_DIR" in os.environ:
        registry = CollectorRegistry()
        MultiProcessCollector(registry)
    return Response(generate_latest(registry), media_type=CONTENT_TYPE_LATEST)
