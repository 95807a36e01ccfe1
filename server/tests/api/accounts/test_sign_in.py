import pytest
from fastapi.testclient import TestClient

from plait.models.auth import EmailCode
from tests.support.concurrency import count_outcomes, run_concurrently

EMAIL = "ines@example.com"


@pytest.fixture
def request_code(api, context):
    def request_code(client=api.client):
        client.post("/auth/code", json={"email": EMAIL}).raise_for_status()
        return context.mailer.find_latest_code(EMAIL)

    return request_code


def submit_code(client, code, email=EMAIL):
    return client.post("/auth/login", json={"email": email, "code": code})


def submit_wrong_codes(client, correct_code, attempt_count):
    wrong_code = f"{(int(correct_code) + 1) % 1_000_000:06d}"
    return [submit_code(client, wrong_code) for _ in range(attempt_count)]


def create_client(app, address_index):
    return TestClient(app, client=(f"127.0.0.{address_index + 1}", 50000))


def test_first_sign_in_creates_a_customer_without_a_name(api, request_code):
    user = submit_code(api.client, request_code()).json()["user"]

    assert (user["email"], user["role"], user["displayName"]) == (EMAIL, "customer", "")


def test_email_case_and_surrounding_spaces_are_ignored(api, factory, request_code):
    customer = factory.create_customer(email=EMAIL)

    response = submit_code(api.client, request_code(), email="  Ines@Example.COM ")

    assert response.json()["user"]["id"] == customer.id


def test_known_and_unknown_addresses_get_the_same_response(api, customer):
    known = api.post(None, "/auth/code", {"email": customer.email})
    unknown = api.post(None, "/auth/code", {"email": EMAIL})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_code_is_stored_as_a_hash(factory, request_code):
    code = request_code()

    [email_code] = factory.list_rows(EmailCode)
    assert email_code.code_hash != code


def test_code_works_once_under_concurrent_use(api, request_code):
    code = request_code()

    responses = run_concurrently(lambda _: submit_code(api.client, code), range(8))

    assert count_outcomes(responses) == {"success": 1, "invalid_code": 7}


def test_code_expires_after_ten_minutes(api, clock, request_code):
    code = request_code()
    clock.advance_time(minutes=10)

    assert submit_code(api.client, code).json()["code"] == "invalid_code"


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 409)])
def test_code_allows_five_attempts(api, request_code, wrong_attempt_count, expected_status):
    code = request_code()
    submit_wrong_codes(api.client, code, wrong_attempt_count)

    assert submit_code(api.client, code).status_code == expected_status


def test_one_ip_address_gets_five_codes_an_hour(api):
    responses = run_concurrently(lambda _: api.post(None, "/auth/code", {"email": EMAIL}), range(8))

    assert count_outcomes(responses) == {"success": 5, "rate_limited": 3}


def test_code_limit_ends_after_an_hour(api, clock, request_code):
    for _ in range(5):
        request_code()
    clock.advance_time(hours=1)

    assert api.post(None, "/auth/code", {"email": EMAIL}).status_code == 204


def test_addresses_of_one_ipv6_prefix_share_a_limit(api, app):
    clients = [TestClient(app, client=(f"2001:db8::{index}", 50000)) for index in range(6)]

    responses = [client.post("/auth/code", json={"email": EMAIL}) for client in clients]

    assert count_outcomes(responses) == {"success": 5, "rate_limited": 1}


def test_one_network_gets_300_codes_an_hour_for_all_addresses(api, factory):
    codes = [
        EmailCode(
            email=f"{index}@a.com", code_hash="", network="testclient", created_at=factory.now
        )
        for index in range(299)
    ]
    factory.run_transaction(lambda work: work.session.add_all(codes))

    responses = [api.post(None, "/auth/code", {"email": EMAIL}) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 429]


def test_wrong_attempts_from_other_networks_leave_the_code_valid(api, app, request_code):
    code = request_code()
    for address_index in range(5):
        submit_wrong_codes(create_client(app, address_index), code, 21)

    assert submit_code(api.client, code).status_code == 200


def test_requests_from_other_networks_leave_the_code_valid(api, app, request_code):
    code = request_code()
    for address_index in range(21):
        request_code(create_client(app, address_index))

    assert submit_code(api.client, code).status_code == 200


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(2, 200), (3, 409)])
def test_other_networks_share_three_attempts(
    app, request_code, wrong_attempt_count, expected_status
):
    code = request_code()
    submit_wrong_codes(create_client(app, 1), code, wrong_attempt_count)

    assert submit_code(create_client(app, 2), code).status_code == expected_status


def test_wrong_attempt_counts_against_every_valid_code(api, request_code):
    first_code = request_code()
    submit_wrong_codes(api.client, request_code(), 5)

    assert submit_code(api.client, first_code).json()["code"] == "invalid_code"


def test_address_gets_twelve_digit_codes_after_ten_codes_in_a_day(api, app, request_code):
    codes = [request_code(create_client(app, address_index)) for address_index in range(11)]

    assert list(map(len, codes)) == [6] * 10 + [12]
    assert submit_code(api.client, request_code()).status_code == 200


def test_codes_have_six_digits_again_after_a_day(app, clock, request_code):
    for address_index in range(10):
        request_code(create_client(app, address_index))
    clock.advance_time(days=1)

    assert len(request_code()) == 6


def test_undelivered_codes_count_towards_no_limit(context, request_code):
    context.mailer.is_refusing = True
    for _ in range(10):
        request_code()
    context.mailer.is_refusing = False

    assert len(request_code()) == 6
