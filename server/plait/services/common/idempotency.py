"""Makes a retried write take effect once and return its first response."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import wraps
from typing import Concatenate, ParamSpec, TypeVar, get_type_hints

from pydantic import BaseModel
from sqlalchemy import bindparam, insert, select, update
from sqlalchemy.exc import IntegrityError

from plait.context import AppContext
from plait.errors.base import IdempotencyKeyReusedError
from plait.models.idempotency import IdempotencyRecord
from plait.services.common.unit_of_work import UnitOfWork, read_only, run_transaction

Params = ParamSpec("Params")
ResponseT = TypeVar("ResponseT", bound=BaseModel)

_HAS_KEY = (IdempotencyRecord.user_id == bindparam("key_user_id")) & (
    IdempotencyRecord.key == bindparam("key_value")
)
_INSERT_RECORD = insert(IdempotencyRecord)
_UPDATE_RECORD = update(IdempotencyRecord).where(_HAS_KEY)
_SELECT_RECORD = select(IdempotencyRecord.fingerprint, IdempotencyRecord.response_json).where(
    _HAS_KEY
)


@dataclass(frozen=True)
class IdempotencyKey:
    user_id: str
    value: str
    # SHA-256 of the request's path and body, without the PIN.
    fingerprint: str


def idempotent(
    function: Callable[Concatenate[UnitOfWork, Params], ResponseT],
) -> Callable[Concatenate[AppContext, IdempotencyKey, Params], ResponseT]:
    """Like `transactional`, and stores the response under the key in the same transaction.

    The decorated function is called with an `AppContext` and an `IdempotencyKey`. A refusal rolls
    the record back, so the key stays usable.
    """
    response_type: type[ResponseT] = get_type_hints(function)["return"]

    @wraps(function)
    def run_function(
        context: AppContext, key: IdempotencyKey, /, *args: Params.args, **kwargs: Params.kwargs
    ) -> ResponseT:
        def run_or_replay(work: UnitOfWork) -> ResponseT:
            if stored_json := _claim_key(work, key):
                return response_type.model_validate_json(stored_json)
            response = function(work, *args, **kwargs)
            _store_response(work, key, response.model_dump_json())
            return response

        return run_transaction(context, run_or_replay)

    return run_function


@read_only
def has_stored_response(work: UnitOfWork, key: IdempotencyKey) -> bool:
    """Return whether a request with `key` has committed, so that a repeat would only replay it."""
    return _find_response(work, key) is not None


def _claim_key(work: UnitOfWork, key: IdempotencyKey) -> str | None:
    """Insert the record of `key`, or return the response JSON of the request that inserted it.

    A concurrent duplicate waits on the primary key until that request commits or rolls back.
    """
    record = {
        "user_id": key.user_id,
        "key": key.value,
        "fingerprint": key.fingerprint,
        "created_at": work.now,
    }
    try:
        work.session.connection().execute(_INSERT_RECORD, record)
    except IntegrityError:
        if stored_json := _find_response(work, key):
            return stored_json
        raise
    return None


def _store_response(work: UnitOfWork, key: IdempotencyKey, response_json: str) -> None:
    parameters = _build_key_parameters(key) | {"response_json": response_json}
    work.session.connection().execute(_UPDATE_RECORD, parameters)


def _find_response(work: UnitOfWork, key: IdempotencyKey) -> str | None:
    record = work.session.connection().execute(_SELECT_RECORD, _build_key_parameters(key)).first()
    if record and record.fingerprint != key.fingerprint:
        raise IdempotencyKeyReusedError
    return record.response_json if record else None


def _build_key_parameters(key: IdempotencyKey) -> dict[str, str]:
    return {"key_user_id": key.user_id, "key_value": key.value}
