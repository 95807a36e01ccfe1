from sqlalchemy.orm import Mapped, mapped_column

from plait.models.base import Base, Name


class PinnedSetting(Base):
    """The value of an environment variable that the stored data depends on."""

    __tablename__ = "pinned_settings"

    name: Mapped[Name] = mapped_column(primary_key=True)
    value: Mapped[Name]
