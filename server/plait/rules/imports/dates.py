"""Reads expiry dates without guessing between day-first and month-first."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta

from anyascii import anyascii
from dateutil import parser

from plait.rules.imports.enums import DateOrder

MIN_YEAR = 2000
MAX_YEAR = 2199
MAX_DATE_LENGTH = 64
EPOCH_1900 = date(1899, 12, 30)
EPOCH_1904 = date(1904, 1, 1)
# dateutil fills a missing part from its default, so only a complete date is the same under both.
_DEFAULTS = (datetime(2000, 1, 1, tzinfo=UTC), datetime(2004, 3, 3, tzinfo=UTC))
_YEAR_LAST_DATE = re.compile(r"(?<![\d:./-])(\d{1,2})[./ -]+\d{1,2}[./ -]+(\d{4}|\d{2})(?![\d:])")

# dateutil reads English only. These are the French and German words, without their accents.
_WORDS_BY_TRANSLATION = {
    "jan": "janv janvier januar",
    "feb": "fev fevr fevrier februar",
    "mar": "mars marz mrz",
    "apr": "avr avril",
    "may": "mai",
    "jun": "juin juni",
    "jul": "juil juillet juli",
    "aug": "aout",
    "sep": "septembre",
    "oct": "octobre okt oktober",
    "nov": "novembre",
    "dec": "decembre dez dezember",
    "": "er le lundi mardi mercredi jeudi vendredi samedi dimanche",
}
_TRANSLATIONS = {
    word: key for key, words in _WORDS_BY_TRANSLATION.items() for word in words.split()
}


@dataclass(frozen=True)
class DateColumn:
    # Each text's possible dates: none when it is invalid, two when it is ambiguous.
    dates_by_text: dict[str, list[date]]
    # A text with two readings, when the other values of the column do not prove its order.
    ambiguous_text: str | None


def read_date_column(
    texts: Iterable[str], chosen_order: DateOrder | None, serial_epoch: date | None
) -> DateColumn:
    readings_by_text = {text: parse_date(text, serial_epoch) for text in dict.fromkeys(texts)}
    proven_orders = {
        order for readings in readings_by_text.values() if len(readings) == 1 for order in readings
    }
    proven_order = proven_orders.pop() if len(proven_orders) == 1 else None
    order = chosen_order or proven_order

    ambiguous_texts = (
        text for text, readings in readings_by_text.items() if len(set(readings.values())) > 1
    )
    return DateColumn(
        dates_by_text={
            text: [readings[order]] if order in readings else list(set(readings.values()))
            for text, readings in readings_by_text.items()
        },
        ambiguous_text=None if proven_order else next(ambiguous_texts, None),
    )


def parse_date(text: str, serial_epoch: date | None = None) -> dict[DateOrder, date]:
    """Return the date that `text` means under each order in which it is valid."""
    if re.fullmatch(r"[0-9]{5}(\.[0-9]+)?", text):
        value: date | None = serial_epoch and serial_epoch + timedelta(days=float(text))
    else:
        value = _parse_complete_date(text)
    if value is None or not MIN_YEAR <= value.year <= MAX_YEAR:
        return {}

    numeric_date = _YEAR_LAST_DATE.search(text)
    if numeric_date is None:
        return dict.fromkeys(DateOrder, value)
    # dateutil reads the month first, unless the first number cannot be a month.
    if int(numeric_date[1]) > 12:
        return {DateOrder.DAY_FIRST: value}
    if value.day > 12:
        return {DateOrder.MONTH_FIRST: value}
    return {
        DateOrder.DAY_FIRST: value.replace(day=value.month, month=value.day),
        DateOrder.MONTH_FIRST: value,
    }


def _parse_complete_date(text: str) -> date | None:
    # Six digits could also begin with the year.
    if len(text) > MAX_DATE_LENGTH or re.fullmatch(r"\d{6}", text):
        return None
    english_text = re.sub(
        r"[A-Za-z]+", lambda word: _TRANSLATIONS.get(word[0].lower(), word[0]), anyascii(text)
    )
    try:
        first, second = (
            parser.parse(english_text, default=default, ignoretz=True).date()
            for default in _DEFAULTS
        )
    except (ValueError, ArithmeticError):
        return None
    return first if first == second else None
