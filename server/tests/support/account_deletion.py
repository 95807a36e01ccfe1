def delete_account(api, account, pin=None):
    return api.post(account, "/me/deletion", {"pin": pin})
