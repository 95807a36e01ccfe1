from hypothesis import given, settings, strategies

from plait.rules.imports.encodings import decode_text
from plait.rules.imports.enums import CodePage


@settings(deadline=None, derandomize=True, database=None)
@given(strategies.text(strategies.characters(codec="utf-8", exclude_categories=["Cc"])))
def test_valid_utf8_is_never_read_as_a_code_page(name):
    text = f"Name\n{name}"

    assert decode_text(text.encode(), CodePage.TURKISH) == (text, None)
