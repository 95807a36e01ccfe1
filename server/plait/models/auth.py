from datetime import datetime

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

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


class EmailRecipient(Base):
    """An address with recent codes. Its row lock serializes that address's requests."""

    __tablename__ = "email_recipients"

    email: Mapped[EmailAddress] = mapped_column(primary_key=True)
    last_code_at: Mapped[datetime]


class EmailCode(Base):
    """A one-time code. The row outlives the code, because the rate limits count it."""

    __tablename__ = "email_codes"
    __table_args__ = build_table_args(
        Index(None, "email", "created_at"), Index(None, "network", "created_at")
    )

    id: Mapped[PrimaryId]
    email: Mapped[EmailAddress]
    code_hash: Mapped[Sha256Digest]
    # The network that requested the code.
    network: Mapped[str] = mapped_column(String(64))
    # Wrong attempts from `network`, and from all other networks together.
    local_failure_count: Mapped[int] = mapped_column(default=0)
    remote_failure_count: Mapped[int] = mapped_column(default=0)
    is_used: Mapped[bool] = mapped_column(default=False)
    is_undelivered: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
