import pytest

from plait.rules.text import (
    MAX_SEARCH_KEY_LENGTH,
    build_search_key,
    normalize_multiline_text,
    normalize_numeric_text,
    normalize_text,
)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("  Anne\u00a0 Marie ", "Anne Marie"),
        ("Anne\r\nMarie", "Anne Marie"),
        ("An\x00ne\u200b", "Anne"),
        ("\u202eAnne\ufeff\u200d", "Anne"),
        ("Zoe\u0308", "Zoë"),
        ("Anne\ud83d", "Anne"),
        ("\u200b \u200d \ufe0f \u3164 \u2800 \U000e0067", ""),
    ],
)
def test_text_becomes_one_visible_line(text, expected):
    assert normalize_text(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "💇🏽\u200d♀\ufe0f",
        "👩\u200d👩\u200d👧",
        "1\ufe0f\u20e3",
        "🏴\U000e0067\U000e0062\U000e0073\U000e0063\U000e0074\U000e007f",
        "علی\u200cپور",
    ],
)
def test_emoji_sequences_and_joined_words_are_unchanged(text):
    assert normalize_text(text) == text


def test_multiline_text_keeps_its_inner_line_breaks():
    assert normalize_multiline_text("\nPPD\x00 allergy \r\n\r\nTea\n") == "PPD allergy\n\nTea"


@pytest.mark.parametrize("text", ["٢٣-٤٦", "۲۳-۴۶", "२३-४६", "\u202d23\u201146\u202c"])
def test_numeric_text_becomes_ascii(text):
    assert normalize_numeric_text(text) == "23-46"


def test_search_key_fits_its_column():
    assert len(build_search_key("💇" * 80)) == MAX_SEARCH_KEY_LENGTH
