from datetime import datetime

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from plait.enums import EmailCodeEventKind
from plait.models.base import Base, EmailAddress, Id, PrimaryId, Sha256Digest, build_table_args


class AuthSession(Base):
    """One sign-in on one device."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryId]
    user_id: Mapped[Id] = mapped_column(ForeignKey("users.id"))
    # The highest refresh token generation presented so far.
    used_generation: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]


class EmailCode(Base):
    """The latest one-time code of an address. Its row lock serializes that address's requests."""

    __tablename__ = "email_codes"

    email: Mapped[EmailAddress] = mapped_column(primary_key=True)
    code_hash: Mapped[Sha256Digest]
    attempts_left: Mapped[int]
    expires_at: Mapped[datetime]


class EmailCodeEvent(Base):
    """An issued code or a failed attempt, counted for rate limiting."""

    __tablename__ = "email_code_events"
    __table_args__ = build_table_args(Index(None, "email", "kind", "created_at"))

    id: Mapped[PrimaryId]
    email: Mapped[EmailAddress]
    kind: Mapped[EmailCodeEventKind]
    ip_address: Mapped[str] = mapped_column(String(64))
    created_at: Mapped[datetime]
