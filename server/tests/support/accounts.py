def delete_account(api, account, pin=None):
    return api.post(account, "/me/deletion", {"pin": pin})


def register_push_token(api, account, token="ExponentPushToken[first]"):
    return api.put(account, "/me/push-token", {"token": token})


def assert_deletion_blocked(api, account, expected_reason, pin=None):
    [blocker] = api.get(account, "/me/deletion").json()["blockers"]
    assert blocker["reason"] == expected_reason
    assert delete_account(api, account, pin).json()["details"] == {"reason": expected_reason}
