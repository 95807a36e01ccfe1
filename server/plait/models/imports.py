from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from plait.models.base import Base, Id, PrimaryId, Sha256Digest, ShortText
from plait.rules.imports.enums import FingerprintKind, ImportStatus


class MemberImport(Base):
    """The status and result of a confirmed import, readable by every server worker."""

    __tablename__ = "member_imports"

    id: Mapped[PrimaryId]
    salon_id: Mapped[Id] = mapped_column(ForeignKey("salons.id"))
    actor_id: Mapped[Id] = mapped_column(ForeignKey("users.id"))
    file_name: Mapped[ShortText]
    # Equals `salon_id` until the import ends. The unique index allows one running import a salon.
    running_salon_id: Mapped[Id | None] = mapped_column(unique=True)
    # SHA-256 of the file and its options, which identifies a repeated confirmation.
    request_digest: Mapped[Sha256Digest]
    status: Mapped[ImportStatus] = mapped_column(default=ImportStatus.READING)
    # The non-empty rows below the header.
    row_count: Mapped[int]
    guest_count: Mapped[int] = mapped_column(default=0)
    card_count: Mapped[int] = mapped_column(default=0)
    created_count: Mapped[int] = mapped_column(default=0, server_default="0")
    added_count: Mapped[int] = mapped_column(default=0, server_default="0")
    skipped_count: Mapped[int] = mapped_column(default=0)
    refused_count: Mapped[int] = mapped_column(default=0)
    layout_count: Mapped[int] = mapped_column(default=0, server_default="0")
    updated_at: Mapped[datetime]

    undone_at: Mapped[datetime | None]
    removed_guest_count: Mapped[int] = mapped_column(default=0, server_default="0")
    removed_card_count: Mapped[int] = mapped_column(default=0, server_default="0")

    @property
    def is_running(self) -> bool:
        return self.running_salon_id is not None

    @property
    def read_row_count(self) -> int:
        return 0 if self.status is ImportStatus.READING else self.row_count

    @property
    def can_undo(self) -> bool:
        return self.undone_at is None and self.guest_count + self.card_count > 0


class ImportedRecord(Base):
    """Identifies an imported client in later files, whatever changes afterwards."""

    __tablename__ = "imported_records"

    salon_id: Mapped[Id] = mapped_column(ForeignKey("salons.id"), primary_key=True)
    fingerprint: Mapped[Sha256Digest] = mapped_column(primary_key=True)
    kind: Mapped[FingerprintKind] = mapped_column(server_default="legacy")
    # The current member. A merge or a link to an account updates it.
    user_id: Mapped[Id] = mapped_column(ForeignKey("users.id"))
