"""Emails that are sent in the operator's name, after commit."""

from dataclasses import replace

from plait.interfaces import Email
from plait.models.salons import Salon
from plait.services.common.unit_of_work import UnitOfWork


def send_signed_email(work: UnitOfWork, email: Email) -> None:
    settings = work.context.settings
    signature = "\n".join(filter(None, [settings.operator_name, settings.support_email]))
    work.send_email_after_commit(replace(email, body=f"{email.body}\n\n{signature}\n"))


def send_owner_email(work: UnitOfWork, salon: Salon, *, subject: str, body: str) -> None:
    """Send nothing when the owner has deleted their account."""
    if salon.owner.email:
        send_signed_email(work, Email(salon.owner.email, subject, body))
