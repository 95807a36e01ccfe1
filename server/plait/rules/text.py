"""The stored form of typed or pasted text, and the keys by which it is searched."""

import re
import unicodedata

from anyascii import anyascii

MAX_SEARCH_KEY_LENGTH = 255

# ZWNJ and ZWJ, which emoji sequences and Persian and Indic words contain.
_JOINERS = "\u200c\u200d"
# The joiners, and the tag characters of a regional flag.
_SEQUENCE_CHARACTER = re.compile(f"[{_JOINERS}\U000e0020-\U000e007f]")
# Hangul fillers and the blank Braille pattern, which Unicode classifies as visible.
_BLANK_CHARACTERS = "\u115f\u1160\u2800\u3164\uffa0"
_INVISIBLE_CATEGORIES = ("Cc", "Cf", "Cs")
# ASCII and precomposed Latin words, which are already normal. An import checks 100,000 cells.
_PLAIN_LINE = re.compile(r"[!-~À-ɏ]+( [!-~À-ɏ]+)*")
_SEARCH_WORD = re.compile(r"[a-z0-9]+")


def normalize_text(text: str) -> str:
    """Return `text` as one NFC line, with single spaces and no invisible characters."""
    if _PLAIN_LINE.fullmatch(text):
        return text
    words = "".join(filter(_is_storable, text)).split()
    line = " ".join(word.strip(_JOINERS) for word in words if _has_base_character(word))
    return unicodedata.normalize("NFC", line)


def normalize_multiline_text(text: str) -> str:
    if _PLAIN_LINE.fullmatch(text):
        return text
    return "\n".join(map(normalize_text, text.splitlines())).strip()


def normalize_numeric_text(text: str) -> str:
    """Normalize a code or phone number, converting all but its letters to ASCII."""
    line = normalize_text(text)
    if line.isascii():
        return line
    return "".join(character if character.isalpha() else anyascii(character) for character in line)


def split_search_words(text: str) -> list[str]:
    """Return the runs of letters and digits in `text`, in lowercase ASCII."""
    return _SEARCH_WORD.findall(_transliterate_text(text))


def build_search_key(text: str) -> str:
    """Return "boucle dor" for "Boucle d’Or". Keys are stored, so a change needs a migration."""
    words = _SEARCH_WORD.findall(_transliterate_text(text).replace("'", "").replace("`", ""))
    return " ".join(words)[:MAX_SEARCH_KEY_LENGTH]


def build_city_key(city: str) -> str:
    """Return the same key for "Villeneuve-d’Ascq" and "Villeneuve d Ascq"."""
    return build_search_key(city).replace(" ", "")


def _transliterate_text(text: str) -> str:
    return anyascii(normalize_text(text)).lower()


def _is_storable(character: str) -> bool:
    if unicodedata.category(character) in _INVISIBLE_CATEGORIES:
        return character.isspace() or _SEQUENCE_CHARACTER.match(character) is not None
    return character not in _BLANK_CHARACTERS


def _has_base_character(word: str) -> bool:
    """Return False when `word` has only joiners, variation selectors and other marks."""
    return any(unicodedata.category(character) not in ("Cf", "Mn") for character in word)
