from threading import Barrier

import pytest
from sqlalchemy.exc import IntegrityError

from plait.errors.base import NotFoundError
from plait.models.users import User
from plait.services.common.unit_of_work import MAX_TRANSACTION_ATTEMPTS
from tests.support.concurrency import run_concurrently


def test_rollback_discards_events(factory, published_channels):
    def publish_and_fail(work):
        work.publish_after_commit("branch:1")
        raise NotFoundError

    with pytest.raises(NotFoundError):
        factory.run_transaction(publish_and_fail)

    assert published_channels == []


def test_lock_reloads_a_row_that_was_read_earlier(factory, customer):
    def read_then_lock(work):
        user = work.get_row(User, customer.id)
        factory.update_row(User, customer.id, display_name="Zoë")
        work.lock_row(User, customer.id)
        return user.display_name

    assert factory.run_transaction(read_then_lock) == "Zoë"


def test_deadlocked_transaction_is_retried(factory):
    user_ids = [factory.create_customer().id, factory.create_customer().id]
    first_locks_acquired = Barrier(2)
    attempts = []

    def lock_users(work, lock_order):
        attempts.append(lock_order)
        work.lock_row(User, lock_order[0])
        if len(attempts) <= 2:
            first_locks_acquired.wait()
        work.lock_row(User, lock_order[1])

    run_concurrently(
        lambda lock_order: factory.run_transaction(lambda work: lock_users(work, lock_order)),
        [user_ids, user_ids[::-1]],
    )

    assert len(attempts) == 3


@pytest.mark.parametrize(
    ("is_retry_requested", "expected_attempt_count"), [(False, 1), (True, MAX_TRANSACTION_ATTEMPTS)]
)
def test_key_violation_is_retried_only_on_request_and_then_raised(
    factory, customer, is_retry_requested, expected_attempt_count
):
    attempts = []

    def insert_duplicate_user(work):
        attempts.append(work)
        if is_retry_requested:
            work.retry_on_key_violation()
        work.insert_row(User(email=customer.email, created_at=work.now))

    with pytest.raises(IntegrityError):
        factory.run_transaction(insert_duplicate_user)

    assert len(attempts) == expected_attempt_count
