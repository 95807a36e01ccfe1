from functools import partialmethod
from uuid import uuid4

from plait.services.accounts.auth import ACCESS_TOKEN_LIFETIME
from plait.services.accounts.tokens import TokenAudience, TokenClaims, encode_token


class ApiClient:
    """Sends requests as a factory `Account`, or signed out when `account` is None."""

    def __init__(self, client, context):
        self.client = client
        self._context = context

    def create_access_token(self, account):
        """Return a token that is valid at the clock's current time."""
        claims = TokenClaims(account.id, account.auth_session_id, generation=1)
        expires_at = self._context.clock.get_current_time() + ACCESS_TOKEN_LIFETIME
        return encode_token(self._context, claims, TokenAudience.ACCESS, expires_at)

    def send_request(
        self, method, account, path, json=None, *, idempotency_key=None, headers=None, **options
    ):
        headers = {"Idempotency-Key": idempotency_key or str(uuid4()), **(headers or {})}
        if account:
            headers["Authorization"] = f"Bearer {self.create_access_token(account)}"
        return self.client.request(method, path, json=json, headers=headers, **options)

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")


def select_fields(payload, *names):
    return tuple(payload[name] for name in names)
