from dataclasses import replace

import pytest

from plait.errors.base import IdempotencyKeyReusedError, NotFoundError
from plait.models.base import generate_id
from plait.services.common.idempotency import IdempotencyKey, idempotent, is_key_committed
from tests.support.concurrency import run_concurrently


def load_record(work, actor_id, record_id):
    return record_id


@idempotent(load_record)
def create_record(work):
    return generate_id()


@idempotent(load_record)
def refuse_request(work):
    raise NotFoundError


@pytest.fixture
def key(customer):
    return IdempotencyKey(customer.id, "key-1", fingerprint="first")


def test_concurrent_repeats_return_one_response(context, key):
    responses = run_concurrently(lambda _: create_record(context, key), range(10))

    assert len(set(responses)) == 1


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

    assert not is_key_committed(context, key)
