from schwifty import IBAN
from schwifty.exceptions import SchwiftyException


def normalize_iban(typed_iban: str) -> str:
    """Return `typed_iban` in upper case without spaces, or raise `ValueError` if it is invalid."""
    try:
        return IBAN(typed_iban).compact
    except SchwiftyException as error:
        raise ValueError("That isn’t a valid IBAN. Check it against a bank statement.") from error


def format_iban(iban: str) -> str:
    """Return `iban` in groups of four characters."""
    return IBAN(iban, allow_invalid=True).formatted
