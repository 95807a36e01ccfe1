from sqlalchemy import ColumnElement, and_, false, or_, true
from sqlalchemy.orm import InstrumentedAttribute

from plait.rules.text import split_search_words


def build_search_condition(
    search: str, *key_columns: InstrumentedAttribute[str]
) -> ColumnElement[bool]:
    """Require each word of `search` in one of `key_columns`. Punctuation alone matches no row."""
    words = split_search_words(search)
    if not words:
        return false() if search else true()
    return and_(*(or_(*(column.contains(word) for column in key_columns)) for word in words))
