"""The amount limits and the lifetime of a top-up."""

from datetime import datetime, timedelta

from plait.enums import TransactionStatus

MIN_TOPUP_CENTS = 1_000
MAX_TOPUP_CENTS = 200_000
TOPUP_STEP_CENTS = 100
TOPUP_LIFETIME = timedelta(minutes=30)


def get_topup_status(
    stored_status: TransactionStatus, posted_at: datetime, now: datetime
) -> TransactionStatus:
    """Return the status at `now`: an expired top-up is failed before the job has stored that."""
    if stored_status is TransactionStatus.PENDING and now >= posted_at + TOPUP_LIFETIME:
        return TransactionStatus.FAILED
    return stored_status
