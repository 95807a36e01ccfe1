from dataclasses import replace

import pytest

from plait.errors.base import IdempotencyKeyReusedError, NotFoundError
from plait.models.base import generate_id
from plait.schemas.base import ApiModel
from plait.services.common.idempotency import IdempotencyKey, has_stored_response, idempotent
from tests.support.concurrency import run_concurrently


class CreatedResponse(ApiModel):
    record_id: str


@idempotent
def create_record(work) -> CreatedResponse:
    return CreatedResponse(record_id=generate_id())


@idempotent
def refuse_request(work) -> CreatedResponse:
    raise NotFoundError


@pytest.fixture
def key(customer):
    return IdempotencyKey(customer.id, "key-1", fingerprint="first")


def test_concurrent_repeats_return_one_response(context, key):
    responses = run_concurrently(lambda _: create_record(context, key), range(10))

    assert len({response.record_id for response in responses}) == 1


def test_key_with_a_different_fingerprint_is_refused(context, key):
    create_record(context, key)

    with pytest.raises(IdempotencyKeyReusedError):
        create_record(context, replace(key, fingerprint="second"))


def test_keys_are_scoped_to_a_user(context, factory, key):
    other_user_key = replace(key, user_id=factory.create_customer().id)

    assert create_record(context, key) != create_record(context, other_user_key)


def test_refusal_stores_no_response(context, key):
    with pytest.raises(NotFoundError):
        refuse_request(context, key)

    assert not has_stored_response(context, key)
