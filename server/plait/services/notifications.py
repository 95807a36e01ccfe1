"""Push notifications to a user's signed-in devices."""

from collections.abc import Mapping

from sqlalchemy import select

from plait.interfaces import PushMessage
from plait.models.auth import AuthSession
from plait.models.push import PushToken
from plait.models.users import User
from plait.services.unit_of_work import UnitOfWork


def notify_user(
    work: UnitOfWork, user_id: str, *, title: str, body: str, data: Mapping[str, str]
) -> None:
    """Send a push in the background after commit. `data` holds a `ticketId` or an `orderId`."""
    tokens = work.session.scalars(
        select(PushToken.token)
        .join(AuthSession)
        .join(User)
        .where(
            User.id == user_id,
            User.notifications_enabled,
            AuthSession.revoked_at.is_(None),
            AuthSession.expires_at > work.now,
        )
    )
    messages = [PushMessage(token, title, body, data) for token in tokens]
    if messages:
        context = work.context
        work.run_after_commit(
            lambda: context.background_executor.submit(context.push_sender.send_messages, messages)
        )
