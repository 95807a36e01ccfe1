from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plait.errors.records import RecordType
from plait.models.base import Base, Id, PrimaryId, create_binary_string


class VoiceClip(Base):
    """An AAC recording: a stylist's saved greeting, or a clip recorded for one call."""

    record_type = RecordType.VOICE_CLIP
    __tablename__ = "voice_clips"

    id: Mapped[PrimaryId]
    staff_id: Mapped[Id] = mapped_column(ForeignKey("staff.id"))
    file_key: Mapped[str] = mapped_column(create_binary_string(64))
    duration_ms: Mapped[int]
    is_greeting: Mapped[bool]
    created_at: Mapped[datetime]


class VoiceReminder(Base):
    """One call of a ticket. Without a clip, the phone speaks the call itself."""

    __tablename__ = "voice_reminders"

    id: Mapped[PrimaryId]
    ticket_id: Mapped[Id] = mapped_column(ForeignKey("queue_tickets.id"))
    colleague_staff_id: Mapped[Id] = mapped_column(ForeignKey("staff.id"))
    voice_clip_id: Mapped[Id | None] = mapped_column(
        ForeignKey("voice_clips.id", ondelete="SET NULL")
    )
    sent_by: Mapped[Id] = mapped_column(ForeignKey("staff.id"))
    sent_at: Mapped[datetime]

    voice_clip: Mapped[VoiceClip | None] = relationship()
