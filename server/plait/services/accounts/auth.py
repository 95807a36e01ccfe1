"""Sign-in, token rotation and sign-out."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import bindparam, select, update

from plait.context import AppContext
from plait.enums import EmailCodePurpose
from plait.errors.auth import DeletedAccountTokenError, RevokedSessionError
from plait.errors.base import UnauthenticatedError
from plait.models.auth import AuthSession
from plait.models.users import User
from plait.schemas.auth import SignInRequest, SignInResponse, TokenPairResponse
from plait.services.accounts import email_codes, users
from plait.services.accounts.tokens import TokenAudience, TokenClaims, decode_token, encode_token
from plait.services.common.channels import get_access_channel
from plait.services.common.unit_of_work import UnitOfWork, transactional

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
AUTH_SESSION_LIFETIME = timedelta(days=60)

# Built once, because every authenticated request executes it.
_SELECT_UNREVOKED_SESSION = select(AuthSession.id).where(
    AuthSession.id == bindparam("auth_session_id"), AuthSession.revoked_at.is_(None)
)


@dataclass(frozen=True)
class AuthenticatedUser:
    id: str
    auth_session_id: str


def sign_in(context: AppContext, *, request: SignInRequest, ip_address: str) -> SignInResponse:
    email_codes.consume_code(
        context,
        email=request.email,
        purpose=EmailCodePurpose.SIGN_IN,
        code=request.code,
        ip_address=ip_address,
    )
    return create_auth_session(context, email=request.email)


@transactional
def create_auth_session(work: UnitOfWork, *, email: str) -> SignInResponse:
    """Sign in the verified address `email`, creating its account on first use."""
    user = users.get_or_create_account(work, email)
    auth_session = work.insert_row(
        AuthSession(
            user_id=user.id, created_at=work.now, expires_at=work.now + AUTH_SESSION_LIFETIME
        )
    )
    tokens = _issue_tokens(work, auth_session)
    return SignInResponse(
        access_token=tokens.access_token,
        refresh_token=tokens.refresh_token,
        user=users.build_user_response(work, user),
    )


def authenticate_user(context: AppContext, access_token: str) -> AuthenticatedUser:
    user = decode_access_token(context, access_token)
    require_unrevoked_session(context, user.auth_session_id)
    return user


def decode_access_token(context: AppContext, access_token: str) -> AuthenticatedUser:
    """Do no I/O. The caller must also run `require_unrevoked_session`."""
    claims = decode_token(context, access_token, TokenAudience.ACCESS)
    return AuthenticatedUser(id=claims.user_id, auth_session_id=claims.auth_session_id)


def require_unrevoked_session(context: AppContext, auth_session_id: str) -> None:
    with context.database.read_engine.connect() as connection:
        if not connection.scalar(_SELECT_UNREVOKED_SESSION, {"auth_session_id": auth_session_id}):
            raise UnauthenticatedError


def refresh_tokens(context: AppContext, *, refresh_token: str) -> TokenPairResponse:
    tokens = _rotate_tokens(context, decode_token(context, refresh_token, TokenAudience.REFRESH))
    # Raised outside the transaction, so that a revocation is committed.
    if tokens is None:
        raise RevokedSessionError
    return tokens


@transactional
def _rotate_tokens(work: UnitOfWork, claims: TokenClaims) -> TokenPairResponse | None:
    """Issue the next generation of tokens.

    A refresh token stays valid until its successor is used, because a response can be lost. Reuse
    after that means that two parties hold the token, so it revokes the sign-in.
    """
    auth_session = work.lock_optional_row(AuthSession, claims.auth_session_id)
    if auth_session is None or auth_session.revoked_at:
        if work.session.scalar(select(User.deleted_at).where(User.id == claims.user_id)):
            raise DeletedAccountTokenError(reason="account_deleted")
        return None
    if claims.generation < auth_session.used_generation:
        _revoke_session(work, auth_session)
        return None
    auth_session.used_generation = claims.generation
    return _issue_tokens(work, auth_session)


@transactional
def sign_out(work: UnitOfWork, *, auth_session_id: str) -> None:
    _revoke_session(work, work.lock_row(AuthSession, auth_session_id))


@transactional
def sign_out_other_devices(work: UnitOfWork, *, user: AuthenticatedUser) -> None:
    revoke_sessions(work, user.id, kept_session_id=user.auth_session_id)


def revoke_sessions(work: UnitOfWork, user_id: str, kept_session_id: str | None = None) -> None:
    work.session.execute(
        update(AuthSession)
        .where(AuthSession.user_id == user_id, AuthSession.id != kept_session_id)
        .values(revoked_at=work.now)
    )
    work.publish_after_commit(get_access_channel(user_id))


def _revoke_session(work: UnitOfWork, auth_session: AuthSession) -> None:
    auth_session.revoked_at = work.now
    work.publish_after_commit(get_access_channel(auth_session.user_id))


def _issue_tokens(work: UnitOfWork, auth_session: AuthSession) -> TokenPairResponse:
    claims = TokenClaims(auth_session.user_id, auth_session.id, auth_session.used_generation + 1)
    access_expires_at = work.now + ACCESS_TOKEN_LIFETIME
    return TokenPairResponse(
        access_token=encode_token(work.context, claims, TokenAudience.ACCESS, access_expires_at),
        refresh_token=encode_token(
            work.context, claims, TokenAudience.REFRESH, auth_session.expires_at
        ),
    )
