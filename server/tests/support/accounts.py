def delete_account(api, account, pin=None):
    return api.post(account, "/me/deletion", {"pin": pin})


def register_push_token(api, account, token="ExponentPushToken[first]"):
    return api.put(account, "/me/push-token", {"token": token})
