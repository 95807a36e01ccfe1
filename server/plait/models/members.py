from datetime import datetime

from sqlalchemy import ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plait.models.base import (
    Base,
    Id,
    LongText,
    Name,
    ShortCode,
    build_table_args,
)
from plait.models.users import User


class Member(Base):
    """A customer or guest as one salon knows them."""

    __tablename__ = "members"
    __table_args__ = build_table_args(
        Index(None, "salon_id", "display_name"),
        Index(None, "salon_id", "phone_suffix"),
    )

    salon_id: Mapped[Id] = mapped_column(ForeignKey("salons.id"), primary_key=True)
    user_id: Mapped[Id] = mapped_column(ForeignKey("users.id"), primary_key=True)
    # `display_name` and `phone_suffix` mirror the user's, so that a search reads one index.
    display_name: Mapped[Name]
    phone_suffix: Mapped[str | None] = mapped_column(String(4))
    note: Mapped[LongText] = mapped_column(default="")
    shares_hair_profile: Mapped[bool] = mapped_column(default=True)
    joined_at: Mapped[datetime]
    last_visit_at: Mapped[datetime | None]

    user: Mapped[User] = relationship()


class MemberCode(Base):
    """The short-lived code that a customer shows at a salon's desk."""

    __tablename__ = "member_codes"

    code: Mapped[ShortCode] = mapped_column(primary_key=True)
    user_id: Mapped[Id] = mapped_column(ForeignKey("users.id"))
    expires_at: Mapped[datetime]
