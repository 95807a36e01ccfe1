from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from plait.enums import HairLength, ScalpType
from plait.models.base import Base, EmailAddress, Id, LongText, Name, PhoneNumber, PrimaryId


class User(Base):
    """An account holder, or a guest: a walk-in with no email or wallet, known to one salon."""

    __tablename__ = "users"

    id: Mapped[PrimaryId]
    email: Mapped[EmailAddress | None] = mapped_column(unique=True)
    # Empty until the user completes the first sign-in.
    display_name: Mapped[Name] = mapped_column(default="")
    phone: Mapped[PhoneNumber | None]
    is_guest: Mapped[bool] = mapped_column(default=False)
    is_operator: Mapped[bool] = mapped_column(default=False, index=True)
    notifications_enabled: Mapped[bool] = mapped_column(default=True)
    campaign_notifications_enabled: Mapped[bool] = mapped_column(default=False, server_default="0")
    created_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]


class HairProfile(Base):
    __tablename__ = "hair_profiles"

    user_id: Mapped[Id] = mapped_column(ForeignKey("users.id"), primary_key=True)
    length: Mapped[HairLength]
    scalp: Mapped[ScalpType]
    notes: Mapped[LongText]
