from dataclasses import replace
from threading import Event

import pytest
from structlog.testing import capture_logs

from dev.processes import find_free_port
from plait.config import SmtpSettings
from plait.integrations.bounded_executor import MAX_PENDING_TASK_COUNT, BoundedExecutor
from plait.integrations.smtp_mailer import SmtpMailer
from plait.interfaces import Email
from plait.services.common.unit_of_work import run_transaction
from tests.support.fakes import DeferredExecutor, InlineExecutor
from tests.support.smtp import run_smtp_server

EMAILS = [Email(f"{index}@example.com", "Statement", "Body") for index in range(3)]


def create_mailer(port, executor, security="none"):
    settings = SmtpSettings(
        smtp_host="127.0.0.1",
        smtp_port=port,
        smtp_security=security,
        smtp_sender="plait@example.com",
    )
    return SmtpMailer(settings, executor)


def send_email(port, *, security="none", subject="Bienvenue, Inès", on_failure=None):
    with capture_logs() as logs:
        create_mailer(port, InlineExecutor(), security).send_email(
            Email("ines@example.com", subject, "Body"), on_failure
        )
    return [(line["event"], line["reply_code"]) for line in logs]


def test_non_ascii_subject_arrives_unchanged():
    with run_smtp_server() as inbox:
        send_email(inbox.port)

        assert inbox.wait_for_message()["Subject"] == "Bienvenue, Inès"


def test_line_break_in_a_subject_stays_in_that_header():
    with run_smtp_server() as inbox:
        send_email(inbox.port, subject="Join Lune\r\nBcc: other@example.com")

        assert inbox.wait_for_message()["Subject"] == "Join Lune Bcc: other@example.com"


def test_starttls_does_not_fall_back_to_plain_text():
    with run_smtp_server() as inbox:
        assert send_email(inbox.port, security="starttls") == [("email_delivery_failed", None)]


def test_unreachable_server_is_logged_instead_of_raised():
    assert send_email(find_free_port()) == [("email_delivery_failed", None)]


def test_refusal_is_logged_with_its_reply_code():
    with run_smtp_server() as inbox:
        inbox.recipient_reply = "550 No such user"

        assert send_email(inbox.port) == [("email_delivery_failed", 550)]


@pytest.mark.parametrize(("reply", "is_failure"), [("250 OK", False), ("550 No such user", True)])
def test_on_failure_is_called_only_after_a_refusal(reply, is_failure):
    has_failed = Event()
    with run_smtp_server() as inbox:
        inbox.recipient_reply = reply

        send_email(inbox.port, on_failure=has_failed.set)

    assert has_failed.is_set() == is_failure


def test_emails_of_one_transaction_need_one_free_queue_slot(context):
    is_released = Event()
    executor = BoundedExecutor("mail", thread_count=1, shutdown_timeout_seconds=60)
    with run_smtp_server() as inbox:
        mailer = create_mailer(inbox.port, executor)
        executor.submit(is_released.wait, 60)
        for _ in range(MAX_PENDING_TASK_COUNT - 2):
            executor.submit(int)

        run_transaction(
            replace(context, mailer=mailer),
            lambda work: [work.send_email_after_commit(email) for email in EMAILS],
        )
        is_released.set()
        mailer.close()

    assert len(inbox.list_messages()) == len(EMAILS)


def test_batch_stops_and_is_logged_after_close():
    executor = DeferredExecutor()
    mailer = create_mailer(find_free_port(), executor)
    mailer.send_emails(EMAILS)
    mailer.close()

    with capture_logs() as logs:
        executor.run_tasks()

    assert [line["unsent_count"] for line in logs] == [len(EMAILS)]
