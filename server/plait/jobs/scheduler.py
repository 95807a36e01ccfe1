"""Runs the periodic jobs. Requests enforce each expiry themselves, so a missed run is harmless."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from threading import Event, Thread

from apscheduler.schedulers.background import BackgroundScheduler

from plait.context import AppContext
from plait.services.common import notifications
from plait.services.common.job_claims import claim_job_run
from plait.services.deletion import retention
from plait.services.ledger import verification as ledger_verification
from plait.services.queue import pre_call_notifications, ticket_expiry, voice_clips
from plait.services.wallet import topups

POLL_INTERVAL_SECONDS = 30

Job = Callable[[AppContext], object]

JOB_INTERVALS: dict[Job, timedelta] = {
    ticket_expiry.close_expired_tickets: timedelta(minutes=5),
    topups.expire_pending_topups: timedelta(minutes=1),
    pre_call_notifications.send_pre_call_notifications: timedelta(minutes=1),
    notifications.check_push_receipts: timedelta(minutes=15),
    voice_clips.delete_expired_clips: timedelta(hours=1),
    retention.prune_expired_rows: timedelta(hours=1),
    ledger_verification.log_ledger_mismatches: timedelta(days=1),
}


@contextmanager
def run_scheduler(context: AppContext) -> Iterator[None]:
    scheduler = BackgroundScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, interval in JOB_INTERVALS.items():
        scheduler.add_job(
            run_job_if_due,
            "interval",
            args=(context, job, interval),
            name=job.__name__,
            seconds=POLL_INTERVAL_SECONDS,
        )
    is_stopping = Event()

    def watch_clock() -> None:
        while not is_stopping.wait(POLL_INTERVAL_SECONDS):
            reschedule_stalled_jobs(scheduler)

    scheduler.start()
    Thread(target=watch_clock, name="clock-watchdog", daemon=True).start()
    try:
        yield
    finally:
        is_stopping.set()
        scheduler.shutdown()


def reschedule_stalled_jobs(scheduler: BackgroundScheduler) -> None:
    """Restart each job's interval if the system clock, which APScheduler follows, went back."""
    latest_run_time = datetime.now(UTC) + timedelta(seconds=2 * POLL_INTERVAL_SECONDS)
    for job in scheduler.get_jobs():
        if job.next_run_time > latest_run_time:
            job.reschedule("interval", seconds=POLL_INTERVAL_SECONDS)


def run_job_if_due(context: AppContext, job: Job, interval: timedelta) -> None:
    """Every server's scheduler calls this; the claim lets only one of them run `job`."""
    if claim_job_run(context, job_name=job.__name__, interval=interval):
        job(context)
