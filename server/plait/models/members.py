from datetime import datetime

from sqlalchemy import ForeignKey, Index, String, null
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from plait.errors.records import RecordType
from plait.models.base import (
    Base,
    Id,
    LongText,
    Name,
    PhoneNumber,
    ShortCode,
    build_table_args,
    create_key_column,
)
from plait.models.users import User
from plait.rules.text import build_search_key


class Member(Base):
    """A customer or guest as one salon knows them."""

    record_type = RecordType.MEMBER
    __tablename__ = "members"
    __table_args__ = build_table_args(
        Index(
            "ix_members_search", "salon_id", "display_name", "user_id", "search_key", "has_account"
        ),
        Index(None, "salon_id", "phone_suffix"),
        Index(None, "salon_id", "guest_phone"),
    )

    salon_id: Mapped[Id] = mapped_column(ForeignKey("salons.id"), primary_key=True)
    user_id: Mapped[Id] = mapped_column(ForeignKey("users.id"), primary_key=True)
    # These four columns mirror the user, so that searches and campaigns need no join.
    has_account: Mapped[bool] = mapped_column(default=False, server_default="0")
    display_name: Mapped[Name]
    search_key: Mapped[str] = create_key_column("display_name", build_search_key)
    phone_suffix: Mapped[str | None] = mapped_column(String(4))
    # A guest's number from `normalize_phone`. Never an account's: a match would reveal its digits.
    guest_phone: Mapped[PhoneNumber | None]
    note: Mapped[LongText] = mapped_column(default="")
    shares_hair_profile: Mapped[bool] = mapped_column(default=True)
    # Set by "I wasn't here": the salon may not bill, queue or message this customer until they
    # next join its queue or show their member code.
    is_salon_blocked: Mapped[bool] = mapped_column(default=False, server_default="0")
    # The import that created this guest. Any update clears it, so that an undo keeps them.
    import_id: Mapped[Id | None] = mapped_column(ForeignKey("member_imports.id"), onupdate=null())
    # For a companion, the account holder who brings this guest.
    holder_user_id: Mapped[Id | None] = mapped_column(index=True)
    joined_at: Mapped[datetime]
    last_visit_at: Mapped[datetime | None]

    user: Mapped[User] = relationship()

    @validates("display_name")
    def _update_search_key(self, attribute_name: str, display_name: str) -> str:
        self.search_key = build_search_key(display_name)
        return display_name


class MemberCode(Base):
    """The short-lived code that a customer shows at a salon's desk."""

    __tablename__ = "member_codes"

    code: Mapped[ShortCode] = mapped_column(primary_key=True)
    user_id: Mapped[Id] = mapped_column(ForeignKey("users.id"))
    expires_at: Mapped[datetime]
