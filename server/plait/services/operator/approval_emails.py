"""The emails that notify an owner of the operator's decisions."""

from plait.models.salons import Salon
from plait.models.settlement import SalonAccount, SalonApplication
from plait.services.common.amounts import format_money
from plait.services.common.operator_emails import send_owner_email
from plait.services.common.unit_of_work import UnitOfWork


def send_salon_approval(work: UnitOfWork, account: SalonAccount) -> None:
    salon = account.salon
    body = (
        f"{salon.name} can now take payments from Plait balances. "
        "Customers find your branches under Nearby once you have added a service."
    )
    if account.available_credit_cents:
        body += f"\n\nTop-ups you can take: {format_money(work, account.available_credit_cents)}."
    send_owner_email(work, salon, subject=f"{salon.name} is approved", body=body)


def send_details_approval(work: UnitOfWork, application: SalonApplication) -> None:
    send_owner_email(
        work,
        application.salon,
        subject=f"The business details of {application.salon.name} are approved",
        body=(
            f"From the next statement, we pay {application.legal_name} on the account ending in "
            f"{application.iban[-4:]}. If you did not ask for this, tell us at once."
        ),
    )


def send_decline(work: UnitOfWork, application: SalonApplication) -> None:
    send_owner_email(
        work,
        application.salon,
        subject=f"We couldn’t approve the details of {application.salon.name}",
        body=(
            f"Reason: {application.decline_reason}\n\n"
            "You can correct them and send them again in the app, under Me, then Business details."
        ),
    )


def send_suspension(work: UnitOfWork, salon: Salon, reason: str | None) -> None:
    body = (
        f"{salon.name} is hidden from Nearby and can’t take top-ups or payments from Plait "
        "balances. Your queue, your counter and your customers’ service cards keep working."
    )
    if reason:
        body += f"\n\nReason: {reason}"
    send_owner_email(work, salon, subject=f"{salon.name} is suspended", body=body)


def send_restoration(work: UnitOfWork, salon: Salon) -> None:
    send_owner_email(
        work,
        salon,
        subject=f"{salon.name} is no longer suspended",
        body=f"{salon.name} is listed again and can take top-ups and payments from Plait balances.",
    )
