"""Encoding and validation of the JWT access and refresh tokens."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from functools import cache

from jose import JWTError, jwk, jwt
from jose.backends.base import Key

from plait.context import AppContext
from plait.errors.base import UnauthenticatedError

ALGORITHM = "HS256"


class TokenAudience(StrEnum):
    ACCESS = "plait:access"
    REFRESH = "plait:refresh"


@dataclass(frozen=True)
class TokenClaims:
    user_id: str
    auth_session_id: str
    # The token's index in its sign-in's rotation sequence.
    generation: int


def encode_token(
    context: AppContext, claims: TokenClaims, audience: TokenAudience, expires_at: datetime
) -> str:
    payload = {
        "sub": claims.user_id,
        "sid": claims.auth_session_id,
        "gen": claims.generation,
        "aud": audience,
        "exp": int(expires_at.timestamp()),
    }
    return jwt.encode(
        payload, _build_key(context.settings.secret_key.get_secret_value()), ALGORITHM
    )


def decode_token(context: AppContext, token: str, audience: TokenAudience) -> TokenClaims:
    """Return the claims of a valid, unexpired `token`, or raise `UnauthenticatedError`."""
    try:
        payload = jwt.decode(
            token,
            _build_key(context.settings.secret_key.get_secret_value()),
            algorithms=[ALGORITHM],
            audience=audience,
            # python-jose would compare `exp` with the system clock instead of `context.clock`.
            options={"require_aud": True, "verify_exp": False},
        )
    except JWTError as error:
        raise UnauthenticatedError from error
    if payload.get("exp", 0) <= context.clock.get_current_time().timestamp():
        raise UnauthenticatedError
    return TokenClaims(payload["sub"], payload["sid"], payload["gen"])


@cache
def _build_key(secret: str) -> Key:
    return jwk.construct(secret, ALGORITHM)
