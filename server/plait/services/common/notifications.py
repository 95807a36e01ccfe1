"""Push notifications to a user's signed-in devices."""

from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from datetime import timedelta

import structlog
from sqlalchemy import ColumnElement, bindparam, delete, select

from plait.context import AppContext
from plait.interfaces import PushMessage, PushResult
from plait.models.auth import AuthSession
from plait.models.push import PendingPushReceipt, PushToken
from plait.models.users import User
from plait.services.common.unit_of_work import UnitOfWork, read_only, transactional

RECEIPT_DELAY = timedelta(minutes=15)
# Expo deletes a receipt after this time.
RECEIPT_LIFETIME = timedelta(hours=24)

_SELECT_TOKENS = (
    select(PushToken.token)
    .join(AuthSession)
    .join(User)
    .where(AuthSession.revoked_at.is_(None), AuthSession.expires_at > bindparam("now"))
)
# Built once, because a call executes it under the branch's lock.
_SELECT_USER_TOKENS = _SELECT_TOKENS.where(
    User.id == bindparam("user_id"), User.notifications_enabled
)

logger = structlog.get_logger()


@transactional
def register_token(work: UnitOfWork, *, auth_session_id: str, token: str) -> None:
    """Bind `token` to one sign-in, replacing its previous user and the sign-in's previous token."""
    work.session.execute(delete(PushToken).where(PushToken.auth_session_id == auth_session_id))
    _delete_tokens(work, [token])
    work.retry_on_key_violation()
    work.insert_row(PushToken(token=token, auth_session_id=auth_session_id, created_at=work.now))


def notify_user(
    work: UnitOfWork, user_id: str, *, title: str, body: str, data: Mapping[str, str]
) -> None:
    """Send a push in the background after commit. `data` holds a `ticketId` or an `orderId`."""
    tokens = work.session.scalars(_SELECT_USER_TOKENS, {"user_id": user_id, "now": work.now})
    messages = [PushMessage(token, title, body, data) for token in tokens]
    if messages:
        context = work.context
        work.run_after_commit(
            lambda: context.push_executor.submit(send_messages, context, messages)
        )


def list_tokens(work: UnitOfWork, user_condition: ColumnElement[bool]) -> Sequence[str]:
    """Return the tokens of the signed-in devices of the users that match `user_condition`."""
    return work.session.scalars(_SELECT_TOKENS.where(user_condition), {"now": work.now}).all()


def send_messages(context: AppContext, messages: Sequence[PushMessage]) -> None:
    """Background task. Blocks on the network."""
    with log_delivery_failure():
        _record_results(context, messages, context.push_sender.send_messages(messages))


@contextmanager
def log_delivery_failure() -> Iterator[None]:
    """Log an exception, which an executor would store in a future that no caller reads."""
    try:
        yield
    except Exception as error:
        logger.error("push_delivery_failed", error_type=type(error).__name__)


def check_push_receipts(context: AppContext) -> None:
    """Scheduled job. Deletes the tokens that a due receipt reports as unregistered."""
    if receipt_ids := _list_due_receipt_ids(context):
        _apply_receipts(context, context.push_sender.fetch_receipts(receipt_ids))


def delete_pending_receipts(work: UnitOfWork, user_id: str) -> None:
    tokens = select(PushToken.token).join(AuthSession).where(AuthSession.user_id == user_id)
    work.session.execute(delete(PendingPushReceipt).where(PendingPushReceipt.token.in_(tokens)))


@transactional
def _record_results(
    work: UnitOfWork, messages: Sequence[PushMessage], results: Sequence[PushResult]
) -> None:
    for message, result in zip(messages, results, strict=True):
        if result.is_token_unregistered:
            _delete_tokens(work, [message.token])
        elif result.receipt_id:
            work.session.add(
                PendingPushReceipt(id=result.receipt_id, token=message.token, sent_at=work.now)
            )


@read_only
def _list_due_receipt_ids(work: UnitOfWork) -> Sequence[str]:
    return work.session.scalars(
        select(PendingPushReceipt.id).where(PendingPushReceipt.sent_at <= work.now - RECEIPT_DELAY)
    ).all()


@transactional
def _apply_receipts(work: UnitOfWork, receipts: Sequence[PushResult]) -> None:
    unregistered_ids = [receipt.receipt_id for receipt in receipts if receipt.is_token_unregistered]
    unregistered_tokens = work.session.scalars(
        select(PushToken.token)
        .join(PendingPushReceipt, PendingPushReceipt.token == PushToken.token)
        .where(
            PendingPushReceipt.id.in_(unregistered_ids),
            # A device that registered again after the message was sent keeps its token.
            PushToken.created_at <= PendingPushReceipt.sent_at,
        )
    ).all()
    _delete_tokens(work, unregistered_tokens)
    work.session.execute(
        delete(PendingPushReceipt).where(
            PendingPushReceipt.id.in_([receipt.receipt_id for receipt in receipts])
            | (PendingPushReceipt.sent_at <= work.now - RECEIPT_LIFETIME)
        )
    )


def _delete_tokens(work: UnitOfWork, tokens: Sequence[str]) -> None:
    work.session.execute(delete(PushToken).where(PushToken.token.in_(tokens)))
