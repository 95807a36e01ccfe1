import pytest
from jose import jwt

from plait.services.accounts import auth


@pytest.fixture
def tokens(context):
    return auth.create_auth_session(context, email="ines@example.com").model_dump()


def refresh_tokens(api, tokens):
    return api.post(None, "/auth/refresh", {"refreshToken": tokens["refreshToken"]})


def get_profile(api, access_token):
    return api.get(None, "/me", headers={"Authorization": f"Bearer {access_token}"})


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 200), (15, 401)])
def test_access_token_lasts_fifteen_minutes(api, clock, tokens, age_minutes, expected_status):
    clock.advance_time(minutes=age_minutes)

    assert get_profile(api, tokens["accessToken"]).status_code == expected_status


@pytest.mark.parametrize(("age_days", "expected_status"), [(59, 200), (60, 401)])
def test_refresh_token_lasts_sixty_days(api, clock, tokens, age_days, expected_status):
    clock.advance_time(days=age_days)

    assert refresh_tokens(api, tokens).status_code == expected_status


def test_refresh_token_is_rejected_as_an_access_token(api, tokens):
    assert get_profile(api, tokens["refreshToken"]).status_code == 401


@pytest.mark.parametrize("claim", ["exp", "aud"])
def test_token_without_a_required_claim_returns_401(api, context, tokens, claim):
    claims = jwt.get_unverified_claims(tokens["accessToken"])
    del claims[claim]
    token = jwt.encode(claims, context.settings.secret_key.get_secret_value())

    assert get_profile(api, token).status_code == 401


def test_token_signed_with_another_key_returns_401(api, tokens):
    token = jwt.encode(jwt.get_unverified_claims(tokens["accessToken"]), "another-key")

    assert get_profile(api, token).status_code == 401


def test_refresh_token_works_again_until_its_successor_is_used(api, tokens):
    refresh_tokens(api, tokens)

    assert refresh_tokens(api, tokens).status_code == 200


def test_reuse_after_the_successor_was_used_revokes_the_auth_session(api, tokens):
    successor = refresh_tokens(api, tokens).json()
    latest = refresh_tokens(api, successor).json()

    refresh_tokens(api, tokens)

    assert refresh_tokens(api, latest).status_code == 401
    assert get_profile(api, latest["accessToken"]).status_code == 401


def test_sign_out_revokes_the_access_token(api, customer):
    api.post(customer, "/auth/logout")

    assert api.get(customer, "/me").status_code == 401


def test_sign_out_of_other_devices_keeps_only_the_current_one(api, factory, customer):
    other_device = factory.create_auth_session(customer)

    api.post(customer, "/auth/logout-others")

    assert api.get(customer, "/me").status_code == 200
    assert api.get(other_device, "/me").status_code == 401


def test_refresh_of_a_revoked_session_gives_the_reason(api, tokens):
    api.post(None, "/auth/logout", headers={"Authorization": f"Bearer {tokens['accessToken']}"})

    assert "was signed out" in refresh_tokens(api, tokens).json()["message"]
