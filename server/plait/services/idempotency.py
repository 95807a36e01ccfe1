"""Makes a retried write take effect once and return its first response."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import wraps
from typing import Concatenate, ParamSpec, TypeVar, get_type_hints

from pydantic import BaseModel

from plait.context import AppContext
from plait.errors.base import IdempotencyKeyReusedError
from plait.models.idempotency import IdempotencyRecord
from plait.services.unit_of_work import UnitOfWork, read_only, run_transaction

Params = ParamSpec("Params")
ResponseT = TypeVar("ResponseT", bound=BaseModel)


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
            if stored_record := _find_record(work, key):
                return response_type.model_validate_json(stored_record.response_json)
            # Inserting first makes a concurrent duplicate wait on the primary key, then replay.
            record = _insert_record(work, key)
            response = function(work, *args, **kwargs)
            record.response_json = response.model_dump_json()
            return response

        return run_transaction(context, run_or_replay)

    return run_function


@read_only
def has_stored_response(work: UnitOfWork, key: IdempotencyKey) -> bool:
    """Return whether a request with `key` has committed, so that a repeat would only replay it."""
    return _find_record(work, key) is not None


def _find_record(work: UnitOfWork, key: IdempotencyKey) -> IdempotencyRecord | None:
    record = work.session.get(IdempotencyRecord, (key.user_id, key.value))
    if record and record.fingerprint != key.fingerprint:
        raise IdempotencyKeyReusedError
    return record


def _insert_record(work: UnitOfWork, key: IdempotencyKey) -> IdempotencyRecord:
    return work.insert_row(
        IdempotencyRecord(
            user_id=key.user_id, key=key.value, fingerprint=key.fingerprint, created_at=work.now
        )
    )
