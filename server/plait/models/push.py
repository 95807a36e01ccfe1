from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from plait.models.base import Base, Id, create_binary_string


class PushToken(Base):
    __tablename__ = "push_tokens"

    token: Mapped[str] = mapped_column(create_binary_string(200), primary_key=True)
    auth_session_id: Mapped[Id] = mapped_column(ForeignKey("auth_sessions.id", ondelete="CASCADE"))
    created_at: Mapped[datetime]


class PendingPushReceipt(Base):
    """A sent message whose delivery receipt has not been checked."""

    __tablename__ = "pending_push_receipts"

    id: Mapped[str] = mapped_column(create_binary_string(64), primary_key=True)
    token: Mapped[str] = mapped_column(create_binary_string(200))
    sent_at: Mapped[datetime] = mapped_column(index=True)
