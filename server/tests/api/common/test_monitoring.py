from dataclasses import replace

import pytest
from fastapi.testclient import TestClient
from pydantic import SecretStr
from structlog.contextvars import merge_contextvars
from structlog.testing import capture_logs

from plait.app import create_app
from tests.support.databases import connect_unreachable_database

METRICS_TOKEN = "m" * 32


@pytest.fixture
def context(context):
    return replace(
        context,
        settings=context.settings.model_copy(update={"metrics_token": SecretStr(METRICS_TOKEN)}),
    )


@pytest.mark.parametrize(("path", "expected_status"), [("/health", 200), ("/health/ready", 503)])
def test_only_readiness_depends_on_the_database(context, path, expected_status):
    client = TestClient(create_app(replace(context, database=connect_unreachable_database())))

    assert client.get(path).status_code == expected_status


def test_metrics_without_the_token_return_404(api, customer):
    assert api.get(customer, "/metrics").status_code == 404


def test_metrics_count_requests_by_route_template(api):
    api.get(None, "/salons/missing")

    metrics = api.get(None, "/metrics", headers={"Authorization": f"Bearer {METRICS_TOKEN}"}).text

    assert 'method="GET",route="/salons/{salon_id}",status="404"' in metrics


def test_log_line_has_the_request_id_of_the_response(api):
    with capture_logs([merge_contextvars]) as logs:
        response = api.get(None, "/health/ready")

    assert [line["request_id"] for line in logs] == [response.headers["X-Request-Id"]]


def test_log_line_omits_path_and_query_values(api):
    with capture_logs() as logs:
        api.get(None, "/salons/private-id?branchId=private-id")

    assert "private-id" not in str(logs[0])
