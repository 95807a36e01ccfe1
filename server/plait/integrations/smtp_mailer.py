import asyncio
from concurrent.futures import Executor
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid

import aiosmtplib
import structlog

from plait.config import SmtpSettings
from plait.interfaces import Email

SMTP_TIMEOUT_SECONDS = 15

logger = structlog.get_logger()


class SmtpMailer:
    def __init__(self, settings: SmtpSettings, executor: Executor) -> None:
        self._settings = settings
        self._executor = executor

    def send_email(self, email: Email) -> None:
        self._executor.submit(lambda: asyncio.run(self._deliver_email(email)))

    def close(self) -> None:
        self._executor.shutdown()

    async def _deliver_email(self, email: Email) -> None:
        settings = self._settings
        try:
            await aiosmtplib.send(
                self._build_message(email),
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=settings.smtp_password.get_secret_value()
                if settings.smtp_password
                else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The exception text can contain the recipient's address.
            logger.error("email_delivery_failed", error_type=type(error).__name__)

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
