from datetime import timedelta

import pytest

from plait.models.auth import AuthSession, EmailCode, EmailRecipient
from plait.models.idempotency import IdempotencyRecord
from plait.models.members import MemberCode
from plait.models.push import PushToken
from plait.models.staff import StaffInvitation
from plait.services.accounts import auth
from plait.services.deletion import retention
from plait.services.salons import invitations
from tests.support.accounts import register_push_token
from tests.support.salons import invite_staff


@pytest.fixture
def expiring_rows(api, context, factory, salon, customer):
    invite_staff(api, salon, "maya@example.com")
    api.post(None, "/auth/code", {"email": customer.email})
    api.post(customer, "/wallet/topup", {"amountCents": 1000})
    auth.create_auth_session(context, email=customer.email)
    expires_at = factory.now + timedelta(minutes=5)
    factory.insert_row(MemberCode(code="ABCD2345", user_id=customer.id, expires_at=expires_at))


@pytest.mark.usefixtures("expiring_rows")
@pytest.mark.parametrize(
    ("model", "lifetime"),
    [
        (AuthSession, timedelta(days=60)),
        (EmailCode, timedelta(days=1)),
        (EmailRecipient, timedelta(days=1)),
        (IdempotencyRecord, timedelta(days=7)),
        (MemberCode, timedelta(minutes=5)),
        (StaffInvitation, invitations.INVITATION_LIFETIME + invitations.EXPIRED_LISTING_PERIOD),
    ],
)
def test_row_is_pruned_exactly_at_the_end_of_its_lifetime(context, clock, factory, model, lifetime):
    def count_rows_after_pruning(elapsed_seconds):
        clock.advance_time(seconds=elapsed_seconds)
        retention.prune_expired_rows(context)
        return len(factory.list_rows(model))

    row_count = len(factory.list_rows(model))

    assert count_rows_after_pruning(lifetime.total_seconds() - 1) == row_count
    assert count_rows_after_pruning(1) == row_count - 1


def test_revoked_auth_session_is_pruned_with_its_push_token(api, context, factory, customer):
    register_push_token(api, customer)
    api.post(customer, "/auth/logout")

    retention.prune_expired_rows(context)

    assert factory.list_rows(PushToken) == []
    assert api.get(customer, "/me").status_code == 401


def test_pruning_continues_after_a_full_batch(context, factory, customer):
    sessions = [
        AuthSession(user_id=customer.id, created_at=factory.now, expires_at=factory.now)
        for _ in range(retention.BATCH_SIZE + 1)
    ]
    factory.run_transaction(lambda work: work.session.add_all(sessions))

    retention.prune_expired_rows(context)

    assert [row.id for row in factory.list_rows(AuthSession)] == [customer.auth_session_id]
