import httpx
import pytest

from benchmarks.limits import sizes
from benchmarks.processes import run_plait


@pytest.fixture(scope="module")
def server(migrated_database):
    with run_plait(migrated_database.write_engine.url) as server:
        yield server


@pytest.mark.parametrize("prefix", sizes.HEADER_PREFIXES.values(), ids=sizes.HEADER_PREFIXES)
def test_32_mib_outside_the_body_returns_400(server, prefix):
    assert sizes.send_long_header(server, prefix) == 400


def test_body_does_not_count_towards_the_header_limit(server):
    url = f"http://{server.address}/voice-clips"

    response = httpx.post(url, files={"file": bytes(1024 * 1024)}, timeout=60, trust_env=False)

    assert response.status_code == 401
