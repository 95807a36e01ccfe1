"""Transaction boundaries for service functions.

A function decorated with `transactional` or `read_only` declares a `UnitOfWork` as its first
parameter and is called with an `AppContext`. An undecorated function that takes a `UnitOfWork`
runs inside its caller's transaction.
"""

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import datetime
from functools import cache, partial, wraps
from typing import Any, Concatenate, ParamSpec, TypeVar

from pymysql.constants import ER
from sqlalchemy import Select, bindparam, select
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import Session

from plait.context import AppContext
from plait.errors.base import NotFoundError
from plait.interfaces import Email
from plait.models.base import Base
from plait.services.common.change_tracking import (
    TrackedSession,
    get_changed_channels,
    get_public_channels,
)
from plait.services.common.database_errors import get_error_number

MAX_TRANSACTION_ATTEMPTS = 4
KEY_VIOLATION_ERROR_NUMBERS = (ER.DUP_ENTRY, ER.NO_REFERENCED_ROW_2, ER.ROW_IS_REFERENCED_2)

Params = ParamSpec("Params")
ResultT = TypeVar("ResultT")
RowT = TypeVar("RowT", bound=Base)
PrimaryKey = str | tuple[str, ...]


@dataclass
class UnitOfWork:
    context: AppContext
    session: Session
    final_writes: dict[str, Callable[[], object]] = field(default_factory=dict)
    commit_callbacks: list[Callable[[], object]] = field(default_factory=list)
    pending_emails: list[Email] = field(default_factory=list)
    retryable_error_numbers: tuple[int, ...] = (ER.LOCK_DEADLOCK,)

    @property
    def now(self) -> datetime:
        return self.context.clock.get_current_time()

    def get_row(self, model: type[RowT], primary_key: PrimaryKey) -> RowT:
        """Return the row, or raise `NotFoundError`."""
        row = self.session.get(model, primary_key)
        if row is None:
            raise _build_not_found_error(model)
        return row

    def lock_row(self, model: type[RowT], primary_key: PrimaryKey) -> RowT:
        """Lock the row until commit and reload its attributes, or raise `NotFoundError`.

        Lock order: Branch, QueueTicket, Order, Wallet, Transaction, ServiceCard, Coupon,
        UserCoupon, SalonAccount, Member, VisitNote, User, QueueMetadata. Account deletion, profile
        updates and guest transfers lock the user first, and rely on the deadlock retry.
        """
        row = self.lock_optional_row(model, primary_key)
        if row is None:
            raise _build_not_found_error(model)
        return row

    def lock_optional_row(self, model: type[RowT], primary_key: PrimaryKey) -> RowT | None:
        values = primary_key if isinstance(primary_key, tuple) else (primary_key,)
        parameters = {f"key_{index}": value for index, value in enumerate(values)}
        row: RowT | None = self.session.scalar(_select_for_update(model), parameters)
        return row

    def insert_row(self, row: RowT) -> RowT:
        """Insert `row` immediately, which assigns its id and defaults."""
        self.session.add(row)
        self.session.flush()
        return row

    def retain_row(self, row: Base) -> None:
        """Let `get_row` return `row` without a statement. The session alone holds it weakly."""
        self.session.info.setdefault("retained_rows", []).append(row)

    def retry_on_key_violation(self) -> None:
        """Retry this transaction if a later statement violates a unique or foreign key.

        Call it before a write whose precondition was checked without a lock. The next attempt's
        check sees the row that the concurrent transaction inserted or deleted.
        """
        self.retryable_error_numbers = (ER.LOCK_DEADLOCK, *KEY_VIOLATION_ERROR_NUMBERS)

    def run_before_commit(self, key: str, write: Callable[[], object]) -> None:
        """Run `write` last, once for each `key`. The keys' sort order is their lock order."""
        self.final_writes[key] = write

    def run_after_commit(self, callback: Callable[[], object]) -> None:
        """Register a non-blocking `callback`. A rollback discards it."""
        self.commit_callbacks.append(callback)

    def publish_after_commit(self, channel: str, payload: str | None = None) -> None:
        self.run_after_commit(partial(self.context.event_broker.publish_event, channel, payload))

    def send_email_after_commit(self, email: Email) -> None:
        """A transaction's emails form one batch, so that they cannot fill the mail queue."""
        if not self.pending_emails:
            self.run_after_commit(partial(self.context.mailer.send_emails, self.pending_emails))
        self.pending_emails.append(email)


@cache
def _select_for_update(model: type[Base]) -> Select[Any]:
    """Built once per model, because building it costs as much as running it."""
    key_columns = enumerate(model.__mapper__.primary_key)
    return (
        select(model)
        .where(*(column == bindparam(f"key_{index}") for index, column in key_columns))
        .with_for_update()
        .execution_options(populate_existing=True)
    )


def run_transaction(context: AppContext, operation: Callable[[UnitOfWork], ResultT]) -> ResultT:
    """Run and commit `operation`, retrying it after one of `retryable_error_numbers`."""
    for attempt_number in range(1, MAX_TRANSACTION_ATTEMPTS + 1):
        with TrackedSession(context.database.write_engine, expire_on_commit=False) as session:
            work = UnitOfWork(context, session)
            try:
                result = operation(work)
                for key in sorted(work.final_writes):
                    work.final_writes[key]()
                _commit_and_evict(work)
                break
            except DBAPIError as error:
                is_retryable = get_error_number(error) in work.retryable_error_numbers
                if not is_retryable or attempt_number == MAX_TRANSACTION_ATTEMPTS:
                    raise
    for channel in get_changed_channels(session):
        work.publish_after_commit(channel)
    for callback in work.commit_callbacks:
        callback()
    return result


def _commit_and_evict(work: UnitOfWork) -> None:
    """Evict before the other events, which make clients reload.

    Evict after an error too: a commit whose connection was lost may have taken effect.
    """
    try:
        work.session.commit()
    finally:
        for channel in get_public_channels(work.session):
            work.context.event_broker.publish_event(channel)


def transactional(
    function: Callable[Concatenate[UnitOfWork, Params], ResultT],
) -> Callable[Concatenate[AppContext, Params], ResultT]:
    """Run `function` in a transaction of its own. An exception rolls it back."""

    @wraps(function)
    def run_function(
        context: AppContext, /, *args: Params.args, **kwargs: Params.kwargs
    ) -> ResultT:
        return run_transaction(context, lambda work: function(work, *args, **kwargs))

    return run_function


def read_only(
    function: Callable[Concatenate[UnitOfWork, Params], ResultT],
) -> Callable[Concatenate[AppContext, Params], ResultT]:
    """Run `function` on an autocommit connection. Changes to loaded rows are never written."""

    @wraps(function)
    def run_function(
        context: AppContext, /, *args: Params.args, **kwargs: Params.kwargs
    ) -> ResultT:
        with Session(context.database.read_engine, autoflush=False) as session:
            return function(UnitOfWork(context, session), *args, **kwargs)

    return run_function


def _build_not_found_error(model: type[Base]) -> NotFoundError:
    return NotFoundError(record_type=model.record_type) if model.record_type else NotFoundError()
