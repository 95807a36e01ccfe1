"""The email to the owner of a salon that is near its credit limit."""

from plait.models.settlement import SalonAccount
from plait.services.common.amounts import format_money
from plait.services.common.operator_emails import send_owner_email
from plait.services.common.unit_of_work import UnitOfWork


def send_warning_if_due(work: UnitOfWork, account: SalonAccount) -> None:
    """Call after each change to the balance of the locked `account`."""
    if account.is_credit_warning_sent or not account.is_near_credit_limit:
        return
    account.is_credit_warning_sent = True
    salon = account.salon
    send_owner_email(
        work,
        salon,
        subject=f"{salon.name} is close to its top-up limit",
        body=(
            f"{salon.name} owes {format_money(work, -account.owed_cents)}, against a limit of "
            f"{format_money(work, account.credit_limit_cents)}. Top-ups you can still take: "
            f"{format_money(work, account.available_credit_cents)}.\n\n"
            "Each bill paid from a Plait balance frees up more, and so does paying what you owe. "
            "You will find the details in the app, under Reports, then Statement."
        ),
    )


def reset_warning(work: UnitOfWork, account: SalonAccount) -> None:
    """Call after a transfer or a new limit. Warns again if the salon is still near its limit."""
    account.is_credit_warning_sent = False
    send_warning_if_due(work, account)
