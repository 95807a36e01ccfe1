from datetime import datetime

from sqlalchemy import ForeignKey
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
    # The id of the row that the request created or changed. A guest transfer updates it.
    result_id: Mapped[Id | None] = mapped_column(index=True)
    created_at: Mapped[datetime] = mapped_column(index=True)
