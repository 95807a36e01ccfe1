import asyncio
from collections.abc import Callable, Sequence
from concurrent.futures import Executor, Future
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid

import aiosmtplib
import structlog

from plait.config import SmtpSettings
from plait.interfaces import Email

logger = structlog.get_logger()


class SmtpMailer:
    def __init__(self, settings: SmtpSettings, executor: Executor) -> None:
        self._settings = settings
        self._executor = executor
        self._is_closed = False

    def send_email(self, email: Email, on_failure: Callable[[], object] | None = None) -> None:
        def report_failure(delivery: Future[bool]) -> None:
            if on_failure and (delivery.cancelled() or not delivery.result()):
                on_failure()

        self._executor.submit(self._deliver_email, email).add_done_callback(report_failure)

    def send_emails(self, emails: Sequence[Email]) -> None:
        self._executor.submit(self._deliver_emails, emails)

    def close(self) -> None:
        self._executor.shutdown()
        self._is_closed = True

    def _deliver_emails(self, emails: Sequence[Email]) -> None:
        for index, email in enumerate(emails):
            # The process cannot exit while this thread runs.
            if self._is_closed:
                logger.error("email_delivery_failed", unsent_count=len(emails) - index)
                return
            self._deliver_email(email)

    def _deliver_email(self, email: Email) -> bool:
        """Return whether the SMTP server accepted `email`."""
        try:
            asyncio.run(self._send_message(self._build_message(email)))
        except (aiosmtplib.SMTPException, OSError) as error:
            # The exception text can contain the recipient's address.
            logger.error(
                "email_delivery_failed",
                error_type=type(error).__name__,
                reply_code=_get_reply_code(error),
            )
            return False
        return True

    async def _send_message(self, message: EmailMessage) -> None:
        settings = self._settings
        await aiosmtplib.send(
            message,
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=settings.smtp_timeout_seconds,
        )

    def _build_message(self, email: Email) -> EmailMessage:
        sender = self._settings.smtp_sender
        message = EmailMessage()
        message["From"] = formataddr(("Plait", sender))
        message["To"] = email.recipient
        message["Subject"] = " ".join(email.subject.split())
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=sender.rpartition("@")[2])
        message.set_content(email.body)
        return message


def _get_reply_code(error: Exception) -> int | None:
    if isinstance(error, aiosmtplib.SMTPRecipientsRefused):
        return error.recipients[0].code
    return error.code if isinstance(error, aiosmtplib.SMTPResponseException) else None
