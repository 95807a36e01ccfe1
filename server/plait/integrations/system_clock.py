from datetime import UTC, datetime


class SystemClock:
    def get_current_time(self) -> datetime:
        return datetime.now(UTC)
