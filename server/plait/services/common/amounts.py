from plait.errors.ledger import AmountChangedError
from plait.rules.spreadsheets import convert_to_units
from plait.services.common.unit_of_work import UnitOfWork


def check_expected_amount(expected_cents: int | None, actual_cents: int) -> None:
    """Refuse a write whose amount differs from the one that the user confirmed, if any."""
    if expected_cents not in (None, actual_cents):
        raise AmountChangedError(amount_cents=actual_cents)


def format_money(work: UnitOfWork, amount_cents: int) -> str:
    """Format 123450 as "1,234.50 EUR", for an email, a push or an error message."""
    return f"{convert_to_units(amount_cents):,} {work.context.settings.currency_code}"
