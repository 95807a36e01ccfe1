"""Parameters that FastAPI injects into routes. They are async, so that none needs a thread."""

import hashlib
import json
from collections.abc import AsyncIterator
from functools import partial
from typing import Annotated
from uuid import uuid4

from anyio import from_thread, to_thread
from fastapi import Depends, Header, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from pydantic_core import from_json

from plait.context import AppContext
from plait.errors.base import InvalidInputError, RateLimitedError, UnauthenticatedError
from plait.interfaces import RateLimitName
from plait.routing import defer_check
from plait.rules.networks import get_network
from plait.services.accounts import auth
from plait.services.accounts.auth import AuthenticatedUser
from plait.services.common.idempotency import IdempotencyKey

MAX_HASHING_THREADS = 100
# Above the sum of the file decoder's queues, so that a full queue refuses at once.
MAX_DECODING_THREADS = 40
IDEMPOTENCY_HEADER = Header(alias="Idempotency-Key", min_length=1, max_length=128)


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


AppContextDep = Annotated[AppContext, Depends(get_context)]
_Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_current_user(request: Request, credentials: _Credentials) -> AuthenticatedUser:
    if credentials is None:
        raise UnauthenticatedError
    context = await get_context(request)
    user = auth.decode_access_token(context, credentials.credentials)
    defer_check(partial(auth.require_unrevoked_session, context, user.auth_session_id))
    return user


CurrentUser = Annotated[AuthenticatedUser, Depends(get_current_user)]


async def get_optional_user(
    request: Request, credentials: _Credentials
) -> AuthenticatedUser | None:
    """Return None without a token. An invalid token is refused, so that the client refreshes it."""
    return await get_current_user(request, credentials) if credentials else None


OptionalUser = Annotated[AuthenticatedUser | None, Depends(get_optional_user)]


async def get_ip_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


IpAddress = Annotated[str, Depends(get_ip_address)]


def check_network_limit(context: AppContext, limit_name: RateLimitName, ip_address: str) -> None:
    """Count one request. Call it in the route's body, so that a malformed one is not counted."""
    if not from_thread.run(context.rate_limiter.acquire_slot, limit_name, get_network(ip_address)):
        raise RateLimitedError


async def get_idempotency_key(
    request: Request,
    user: CurrentUser,
    value: Annotated[str, IDEMPOTENCY_HEADER],
) -> IdempotencyKey:
    try:
        # Unlike `json.loads`, this parser limits the nesting depth.
        body = from_json(await request.body() or "{}")
    except ValueError as error:
        raise InvalidInputError from error
    if isinstance(body, dict):
        # An unsalted hash of a 6-digit PIN would reveal it.
        body.pop("pin", None)
        body.pop("currentPin", None)
    canonical_request = json.dumps([request.url.path, body], sort_keys=True)
    return IdempotencyKey(user.id, value, hashlib.sha256(canonical_request.encode()).hexdigest())


IdempotencyKeyDep = Annotated[IdempotencyKey, Depends(get_idempotency_key)]


async def add_pool_thread() -> AsyncIterator[None]:
    limiter = to_thread.current_default_thread_limiter()
    limiter.total_tokens += 1
    try:
        yield
    finally:
        limiter.total_tokens -= 1


# For routes that hash a PIN. Such a request blocks its thread while it waits for a hashing slot, so
# it adds one to the pool and takes none from other routes. Further requests wait without a thread.
HASHING_THREAD = Depends(add_pool_thread, scope="function", max_concurrency=MAX_HASHING_THREADS)
# The same for routes that wait for the file decoder.
DECODING_THREAD = Depends(add_pool_thread, scope="function", max_concurrency=MAX_DECODING_THREADS)


async def get_optional_idempotency_key(
    request: Request, user: CurrentUser, value: Annotated[str | None, IDEMPOTENCY_HEADER] = None
) -> IdempotencyKey:
    """Give a request without the header a random key, so that it is never a repeat."""
    return await get_idempotency_key(request, user, value or str(uuid4()))


OptionalIdempotencyKeyDep = Annotated[IdempotencyKey, Depends(get_optional_idempotency_key)]
