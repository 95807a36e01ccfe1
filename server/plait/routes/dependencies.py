"""Parameters that FastAPI injects into routes. Those without I/O are async to avoid a thread."""

import hashlib
import json
from collections.abc import AsyncIterator
from typing import Annotated
from uuid import uuid4

from fastapi import Depends, Header, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from plait.context import AppContext
from plait.errors.base import InvalidInputError, UnauthenticatedError
from plait.services.accounts import auth
from plait.services.accounts.auth import AuthenticatedUser
from plait.services.common.idempotency import IdempotencyKey
from plait.services.wallet.pin_verification import MAX_PARALLEL_HASHES

IDEMPOTENCY_HEADER = Header(alias="Idempotency-Key", min_length=1, max_length=128)


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


AppContextDep = Annotated[AppContext, Depends(get_context)]


def get_current_user(
    context: AppContextDep,
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> AuthenticatedUser:
    if credentials is None:
        raise UnauthenticatedError
    return auth.authenticate_user(context, credentials.credentials)


CurrentUser = Annotated[AuthenticatedUser, Depends(get_current_user)]


async def get_ip_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


IpAddress = Annotated[str, Depends(get_ip_address)]


async def get_idempotency_key(
    request: Request,
    user: CurrentUser,
    value: Annotated[str, IDEMPOTENCY_HEADER],
) -> IdempotencyKey:
    try:
        body = json.loads(await request.body() or "{}")
    except ValueError as error:
        raise InvalidInputError from error
    if isinstance(body, dict):
        # An unsalted hash of a 6-digit PIN would reveal it.
        body.pop("pin", None)
    canonical_request = json.dumps([request.url.path, body], sort_keys=True)
    return IdempotencyKey(user.id, value, hashlib.sha256(canonical_request.encode()).hexdigest())


IdempotencyKeyDep = Annotated[IdempotencyKey, Depends(get_idempotency_key)]


async def hold_hashing_slot() -> AsyncIterator[None]:
    yield


# For routes that hash a PIN. Requests beyond this limit wait without a thread, which leaves the
# thread pool to other routes. The factor keeps bcrypt busy while some admitted requests run SQL.
HASHING_SLOT = Depends(hold_hashing_slot, scope="function", max_concurrency=3 * MAX_PARALLEL_HASHES)


async def get_optional_idempotency_key(
    request: Request, user: CurrentUser, value: Annotated[str | None, IDEMPOTENCY_HEADER] = None
) -> IdempotencyKey:
    """Give a request without the header a random key, so that it is never a repeat."""
    return await get_idempotency_key(request, user, value or str(uuid4()))


OptionalIdempotencyKeyDep = Annotated[IdempotencyKey, Depends(get_optional_idempotency_key)]
