from datetime import datetime

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from plait.models.base import (
    Base,
    Id,
    Sha256Digest,
    create_binary_string,
)


class IdempotencyRecord(Base):
    __tablename__ = "idempotency_records"

    user_id: Mapped[Id] = mapped_column(ForeignKey("users.id"), primary_key=True)
    key: Mapped[str] = mapped_column(create_binary_string(128), primary_key=True)
    fingerprint: Mapped[Sha256Digest]
    response_json: Mapped[str] = mapped_column(Text, default="")
    created_at: Mapped[datetime] = mapped_column(index=True)
