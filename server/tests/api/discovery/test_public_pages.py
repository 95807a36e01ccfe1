import re
from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from plait.app import create_app
from plait.config import OperatorSettings
from plait.enums import SalonStatus
from plait.models.salons import Branch, Salon
from tests.support.databases import connect_unreachable_database

FINGERPRINTS = [":".join([byte] * 32) for byte in ("AB", "01")]
APP_LINK_SETTINGS = {
    "ios_app_id": "ABCDE12345.app.plait.mobile",
    "android_package_name": "app.plait.mobile",
    "android_certificate_fingerprints": ",".join(FINGERPRINTS),
}
UNSET_OPERATOR_SETTINGS = dict(OperatorSettings.model_construct())


@pytest.fixture
def settings():
    return {}


@pytest.fixture
def context(context, settings):
    return replace(context, settings=context.settings.model_copy(update=settings))


def get_poster_page(api, salon):
    return api.get(None, f"/q/{salon.branch.queue_code}").raise_for_status()


def list_links(response):
    return re.findall(r'href="([^"]+)"', response.text)


def test_poster_page_has_the_wait_prices_and_code(api, salon, customer):
    code = salon.branch.queue_code
    api.post(customer, "/tickets", {"queueCode": code, "serviceId": salon.service.id})

    page = get_poster_page(api, salon).text

    for text in ("Atelier Lune", "About 30 min", "60.00", f"{code[:4]} {code[4:]}", "at the desk"):
        assert text in page


@pytest.mark.parametrize(
    ("columns", "expected_text"),
    [({}, "Nobody waiting"), ({"paused": True}, "Queue paused"), ({"hours": []}, "Closed")],
)
def test_poster_page_has_the_queue_status(api, factory, salon, columns, expected_text):
    factory.update_row(Branch, salon.branch.id, active=True, **columns)

    assert expected_text in get_poster_page(api, salon).text


def test_poster_page_of_a_pending_salon_has_no_member_price(api, factory, salon):
    factory.update_row(Salon, salon.id, status=SalonStatus.PENDING)

    assert re.findall(r"\b[68]0\.00", get_poster_page(api, salon).text) == ["80.00"]


def test_poster_page_escapes_names(api, factory):
    page = get_poster_page(api, factory.create_salon(name="<b>Cut & Co</b>")).text

    assert "<h1>&lt;b&gt;Cut &amp; Co&lt;/b&gt;</h1>" in page


def test_poster_page_is_not_indexed_and_allows_no_script(api, salon):
    response = get_poster_page(api, salon)

    assert '<meta name="robots" content="noindex">' in response.text
    assert response.headers["Content-Security-Policy"].startswith("default-src 'none';")


def test_unknown_code_is_a_404_page_with_the_store_links(api):
    response = api.get(None, "/q/ABCD2345")

    assert response.status_code == 404
    assert "https://example.com/google-play" in list_links(response)


class ExhaustedRateLimiter:
    async def acquire_slot(self, limit_name, key):
        return False


def create_client(context, **dependencies):
    return TestClient(create_app(replace(context, **dependencies)))


@pytest.mark.parametrize("path", ["/q/ABCD2345", "/account-deletion"])
def test_rate_limited_page_returns_429_in_html(context, path):
    response = create_client(context, rate_limiter=ExhaustedRateLimiter()).get(path)

    assert response.status_code == 429
    assert "<p>Too many attempts. Please try again later.</p>" in response.text


def test_poster_page_without_a_database_returns_503_in_html(context):
    database = connect_unreachable_database()

    response = create_client(context, database=database).get("/q/ABCD2345")

    assert (response.status_code, response.headers["Retry-After"]) == (503, "1")
    assert "<p>Plait is busy right now. Please try again.</p>" in response.text


@pytest.mark.parametrize("settings", [UNSET_OPERATOR_SETTINGS])
def test_link_without_its_setting_is_left_out(api, salon):
    assert list_links(get_poster_page(api, salon)) == [f"plait://join/{salon.branch.queue_code}"]


def test_account_deletion_page_offers_a_request_by_email(api):
    links = list_links(api.get(None, "/account-deletion"))

    assert "mailto:help@example.com?subject=Delete%20my%20Plait%20account" in links


@pytest.mark.parametrize("settings", [UNSET_OPERATOR_SETTINGS])
def test_public_settings_hold_only_the_operators_details(api):
    assert api.get(None, "/settings").json() == {
        "currencyCode": "EUR",
        "operatorName": "Plait",
        "operatorIban": None,
        "supportEmail": None,
        "termsUrl": None,
        "appStoreUrl": None,
        "playStoreUrl": None,
    }


@pytest.mark.parametrize("settings", [APP_LINK_SETTINGS])
def test_apple_association_claims_only_poster_links(api):
    [detail] = api.get(None, "/.well-known/apple-app-site-association").json()["applinks"][
        "details"
    ]

    assert detail == {"appIDs": ["ABCDE12345.app.plait.mobile"], "components": [{"/": "/q/*"}]}


@pytest.mark.parametrize("settings", [APP_LINK_SETTINGS])
def test_android_association_lists_each_fingerprint(api):
    [statement] = api.get(None, "/.well-known/assetlinks.json").json()

    assert statement["target"]["sha256_cert_fingerprints"] == FINGERPRINTS


@pytest.mark.parametrize("name", ["apple-app-site-association", "assetlinks.json"])
def test_association_without_its_settings_is_404(api, name):
    assert api.get(None, f"/.well-known/{name}").status_code == 404
