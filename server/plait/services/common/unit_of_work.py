"""Transaction boundaries for service functions.

A function decorated with `transactional` or `read_only` declares a `UnitOfWork` as its first
parameter and is called with an `AppContext`. An undecorated function that takes a `UnitOfWork`
runs inside its caller's transaction.
"""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from functools import partial, wraps
from typing import Any, Concatenate, ParamSpec, TypeVar

from pymysql.constants import ER
from sqlalchemy import Executable, Row
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import Session

from plait.context import AppContext
from plait.errors.base import NotFoundError, ServiceUnavailableError
from plait.models.base import Base
from plait.services.common.database_errors import get_error_number

MAX_TRANSACTION_ATTEMPTS = 4
# After a key violation, the next attempt sees what the concurrent transaction inserted or deleted.
RETRYABLE_ERROR_NUMBERS = (
    ER.LOCK_DEADLOCK,
    ER.DUP_ENTRY,
    ER.NO_REFERENCED_ROW_2,
    ER.ROW_IS_REFERENCED_2,
)

Params = ParamSpec("Params")
ResultT = TypeVar("ResultT")
RowT = TypeVar("RowT", bound=Base)
PrimaryKey = str | tuple[str, ...]
ColumnRow = Row[*tuple[Any, ...]]


@dataclass
class UnitOfWork:
    context: AppContext
    session: Session
    commit_callbacks: list[Callable[[], object]] = field(default_factory=list)

    @property
    def now(self) -> datetime:
        return self.context.clock.get_current_time()

    def get_row(self, model: type[RowT], primary_key: PrimaryKey) -> RowT:
        """Return the row, or raise `NotFoundError`."""
        row = self.session.get(model, primary_key)
        if row is None:
            raise NotFoundError
        return row

    def lock_row(self, model: type[RowT], primary_key: PrimaryKey) -> RowT:
        """Lock the row until commit and reload its attributes, or raise `NotFoundError`.

        Lock order: Branch, QueueTicket, Order, Wallet, Transaction, ServiceCard, Coupon,
        UserCoupon, SalonAccount, Member, User. Account deletion, profile updates and guest
        transfers lock the user first, and rely on the deadlock retry.
        """
        row = self.lock_optional_row(model, primary_key)
        if row is None:
            raise NotFoundError
        return row

    def lock_optional_row(self, model: type[RowT], primary_key: PrimaryKey) -> RowT | None:
        return self.session.get(model, primary_key, with_for_update=True, populate_existing=True)

    def fetch_rows(
        self, statement: Executable, parameters: Mapping[str, object] | None = None
    ) -> Sequence[ColumnRow]:
        """Run a select of columns on the connection, which skips the ORM's result processing."""
        if self.session.autoflush:
            self.session.flush()
        return self.session.connection().execute(statement, parameters).all()

    def insert_row(self, row: RowT) -> RowT:
        """Insert `row` immediately, which assigns its id and defaults."""
        self.session.add(row)
        self.session.flush()
        return row

    def run_after_commit(self, callback: Callable[[], object]) -> None:
        """Register a non-blocking `callback`. A rollback discards it."""
        self.commit_callbacks.append(callback)

    def publish_after_commit(self, channel: str) -> None:
        self.run_after_commit(partial(self.context.event_broker.publish_event, channel))


def run_transaction(context: AppContext, operation: Callable[[UnitOfWork], ResultT]) -> ResultT:
    """Run and commit `operation`, retrying it after a deadlock or a key violation."""
    last_error = None
    for _ in range(MAX_TRANSACTION_ATTEMPTS):
        try:
            return _commit_operation(context, operation)
        except DBAPIError as error:
            if get_error_number(error) not in RETRYABLE_ERROR_NUMBERS:
                raise
            last_error = error
    raise ServiceUnavailableError from last_error


def _commit_operation(context: AppContext, operation: Callable[[UnitOfWork], ResultT]) -> ResultT:
    with Session(context.database.write_engine, expire_on_commit=False) as session:
        work = UnitOfWork(context, session)
        result = operation(work)
        session.commit()
    for callback in work.commit_callbacks:
        callback()
    return result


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
