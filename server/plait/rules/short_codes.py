"""The typed form of queue codes, member codes and top-up codes."""

import re
import secrets

CODE_LENGTH = 8
# Omits 0, O, 1, I and L, which are easily misread.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_short_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def normalize_short_code(typed_code: str) -> str:
    """Return `typed_code` in upper case, without spaces or hyphens."""
    return re.sub(r"[\s-]", "", typed_code).upper()
