from plait.errors.ledger import AmountChangedError


def check_expected_amount(expected_cents: int | None, actual_cents: int) -> None:
    """Refuse a write whose amount differs from the one that the user confirmed, if any."""
    if expected_cents not in (None, actual_cents):
        raise AmountChangedError(amount_cents=actual_cents)
