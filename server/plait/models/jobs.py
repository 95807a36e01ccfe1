from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from plait.models.base import Base, Name


class JobSchedule(Base):
    """The next run of a scheduled job, which one worker claims under this row's lock."""

    __tablename__ = "job_schedules"

    name: Mapped[Name] = mapped_column(primary_key=True)
    next_run_at: Mapped[datetime]
