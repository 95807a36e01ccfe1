from plait.models.users import User


def test_invalid_field_is_named_in_field_errors(api, customer):
    response = api.patch(customer, "/me", {"phone": "call me"})

    assert response.status_code == 422
    assert response.json()["fieldErrors"] == {"phone": "Enter a phone number of 6 to 15 digits."}


def test_malformed_json_is_invalid_input(api):
    response = api.post(
        None, "/auth/code", content=b"{", headers={"Content-Type": "application/json"}
    )

    assert response.json()["code"] == "invalid_input"


def test_unknown_path_uses_the_error_shape(api):
    assert api.get(None, "/missing").json().keys() == {"code", "message", "fieldErrors", "details"}


def test_lock_timeout_returns_503(api, factory, customer):
    def update_profile_while_locked(work):
        work.lock_row(User, customer.id)
        return api.patch(customer, "/me", {"displayName": "Zoë"})

    assert factory.run_transaction(update_profile_while_locked).status_code == 503
