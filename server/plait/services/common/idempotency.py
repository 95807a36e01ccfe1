"""Makes a retried write take effect once and return the record of that effect."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import wraps
from typing import Concatenate, ParamSpec, TypeVar

from sqlalchemy import bindparam, insert, select, update
from sqlalchemy.exc import IntegrityError

from plait.context import AppContext
from plait.errors.base import IdempotencyKeyReusedError
from plait.models.idempotency import IdempotencyRecord
from plait.schemas.users import IdempotencyKeyResponse
from plait.services.common.unit_of_work import UnitOfWork, read_only, transactional

Params = ParamSpec("Params")
ResponseT = TypeVar("ResponseT")

_HAS_KEY = (IdempotencyRecord.user_id == bindparam("key_user_id")) & (
    IdempotencyRecord.key == bindparam("key_value")
)
_INSERT_RECORD = insert(IdempotencyRecord)
_UPDATE_RECORD = update(IdempotencyRecord).where(_HAS_KEY)
_SELECT_RECORD = select(IdempotencyRecord.fingerprint, IdempotencyRecord.result_id).where(_HAS_KEY)


@dataclass(frozen=True)
class IdempotencyKey:
    user_id: str
    value: str
    # SHA-256 of the request's path and body, without the PIN.
    fingerprint: str
    # The id that the write will return, when its caller knows it. It saves a statement.
    expected_result_id: str | None = None


def idempotent(
    load_response: Callable[[UnitOfWork, str, str], ResponseT],
) -> Callable[
    [Callable[Concatenate[UnitOfWork, Params], str]],
    Callable[Concatenate[AppContext, IdempotencyKey, Params], ResponseT],
]:
    """Like `transactional`, for a function that returns the id of its result.

    The decorated function is called with an `AppContext` and an `IdempotencyKey`. The id is stored
    under the key in the same transaction, so a refusal leaves the key usable. The first call and
    each repeat return `load_response(work, actor_id, result_id)`, which checks the caller's access.
    """

    def decorate_function(
        function: Callable[Concatenate[UnitOfWork, Params], str],
    ) -> Callable[Concatenate[AppContext, IdempotencyKey, Params], ResponseT]:
        @wraps(function)
        def run_function(
            work: UnitOfWork, key: IdempotencyKey, /, *args: Params.args, **kwargs: Params.kwargs
        ) -> ResponseT:
            result_id = _claim_key(work, key)
            if result_id is None:
                result_id = function(work, *args, **kwargs)
                if result_id != key.expected_result_id:
                    _store_result_id(work, key, result_id)
            return load_response(work, key.user_id, result_id)

        return transactional(run_function)

    return decorate_function


@read_only
def is_key_committed(work: UnitOfWork, key: IdempotencyKey) -> bool:
    """Return whether a request with `key` has committed, so that a repeat would only replay it."""
    return _find_result_id(work, key) is not None


@read_only
def get_key_status(work: UnitOfWork, *, user_id: str, key_value: str) -> IdempotencyKeyResponse:
    """Report the outcome of a write whose response the client did not receive."""
    record = work.session.get(IdempotencyRecord, (user_id, key_value))
    return IdempotencyKeyResponse(is_committed=record is not None)


def _claim_key(work: UnitOfWork, key: IdempotencyKey) -> str | None:
    """Insert the record of `key`, or return the result id of the request that inserted it.

    A concurrent duplicate waits on the primary key until that request commits or rolls back.
    """
    record = {
        "user_id": key.user_id,
        "key": key.value,
        "fingerprint": key.fingerprint,
        "result_id": key.expected_result_id,
        "created_at": work.now,
    }
    try:
        work.session.connection().execute(_INSERT_RECORD, record)
    except IntegrityError:
        if result_id := _find_result_id(work, key):
            return result_id
        raise
    return None


def _store_result_id(work: UnitOfWork, key: IdempotencyKey, result_id: str) -> None:
    parameters = _build_key_parameters(key) | {"result_id": result_id}
    work.session.connection().execute(_UPDATE_RECORD, parameters)


def _find_result_id(work: UnitOfWork, key: IdempotencyKey) -> str | None:
    record = work.session.connection().execute(_SELECT_RECORD, _build_key_parameters(key)).first()
    if record and record.fingerprint != key.fingerprint:
        raise IdempotencyKeyReusedError
    return record.result_id if record else None


def _build_key_parameters(key: IdempotencyKey) -> dict[str, str]:
    return {"key_user_id": key.user_id, "key_value": key.value}
