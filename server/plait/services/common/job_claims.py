from datetime import timedelta

from plait.models.jobs import JobSchedule
from plait.services.common.unit_of_work import UnitOfWork, transactional

MAX_CLOCK_SKEW = timedelta(minutes=1)


@transactional
def claim_job_run(work: UnitOfWork, *, job_name: str, interval: timedelta) -> bool:
    """Return True to one caller per `interval`, across workers and restarts."""
    work.retry_on_key_violation()
    schedule = work.lock_optional_row(JobSchedule, job_name) or work.insert_row(
        JobSchedule(name=job_name, next_run_at=work.now)
    )
    # A later `next_run_at` was stored while the clock was ahead.
    if work.now < schedule.next_run_at <= work.now + interval + MAX_CLOCK_SKEW:
        return False
    schedule.next_run_at = work.now + interval
    return True
