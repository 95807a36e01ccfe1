from datetime import UTC, datetime, timedelta

import pytest
from apscheduler.schedulers.background import BackgroundScheduler

from plait.jobs.scheduler import reschedule_stalled_jobs, run_job_if_due
from tests.support.concurrency import run_concurrently

INTERVAL = timedelta(hours=1)


def test_job_runs_once_when_several_workers_poll_together(context):
    runs = []

    run_concurrently(lambda _: run_job_if_due(context, runs.append, INTERVAL), range(6))

    assert len(runs) == 1


@pytest.mark.parametrize(("elapsed_minutes", "expected_run_count"), [(59, 1), (60, 2)])
def test_job_runs_again_after_its_interval(context, clock, elapsed_minutes, expected_run_count):
    runs = []
    run_job_if_due(context, runs.append, INTERVAL)
    clock.advance_time(minutes=elapsed_minutes)

    run_job_if_due(context, runs.append, INTERVAL)

    assert len(runs) == expected_run_count


def test_job_runs_after_a_clock_jump_is_corrected(context, clock):
    runs = []
    clock.advance_time(days=365)
    run_job_if_due(context, runs.append, INTERVAL)
    clock.advance_time(days=-365)

    run_job_if_due(context, runs.append, INTERVAL)

    assert len(runs) == 2


def test_poll_scheduled_during_a_clock_jump_is_rescheduled():
    scheduler = BackgroundScheduler(timezone=UTC)
    scheduler.add_job(int, "interval", next_run_time=datetime.now(UTC) + timedelta(days=365))

    reschedule_stalled_jobs(scheduler)

    [job] = scheduler.get_jobs()
    assert job.next_run_time < datetime.now(UTC) + timedelta(minutes=1)
