"""Turns the bytes of a CSV file into text."""

import re
from itertools import islice
from typing import NamedTuple

import chardet

from plait.errors.imports import UnreadableFileError
from plait.rules.imports.enums import CodePage
from plait.rules.imports.limits import MAX_FILE_BYTES

SAMPLE_WORD_COUNT = 3

_ENCODINGS = ("ascii", "utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be", *CodePage)
_NON_ASCII_WORD = re.compile(rb"(?<![A-Za-z])[A-Za-z]{0,20}+[\x80-\xff][A-Za-z\x80-\xff]{0,20}")


class DecodedText(NamedTuple):
    text: str
    # None for ASCII and Unicode, which have only one reading.
    code_page: CodePage | None


def decode_text(content: bytes, chosen_code_page: CodePage | None) -> DecodedText:
    """`chosen_code_page` replaces a detected code page, and never a Unicode encoding."""
    encoding = chardet.detect(
        content,
        max_bytes=MAX_FILE_BYTES,
        include_encodings=_ENCODINGS,
        compat_names=False,
        no_match_encoding=None,
    )["encoding"]
    if encoding is None:
        raise UnreadableFileError
    code_page = (chosen_code_page or CodePage(encoding)) if encoding in list(CodePage) else None
    return DecodedText(content.decode(code_page or encoding, errors="replace"), code_page)


def list_spellings(content: bytes, code_page: CodePage) -> dict[CodePage, str]:
    """Return each distinct spelling of the first accented words, including that of `code_page`."""
    words = dict.fromkeys(_NON_ASCII_WORD.findall(content))
    sample = b", ".join(islice(words, SAMPLE_WORD_COUNT))
    code_pages_by_text: dict[str, CodePage] = {}
    for candidate in CodePage:
        text = sample.decode(candidate, errors="replace")
        if candidate is code_page or text not in code_pages_by_text:
            code_pages_by_text[text] = candidate
    return {candidate: text for text, candidate in code_pages_by_text.items()}
