from random import Random

import phonenumbers
import pytest
from phonenumbers import PhoneNumberFormat, PhoneNumberType

from plait.rules.phones import normalize_phone


def generate_valid_numbers():
    """Yield each region's example numbers, with other last digits."""
    random = Random(1)
    for region in sorted(phonenumbers.SUPPORTED_REGIONS):
        for number_type in [PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE] * 5:
            if number := phonenumbers.example_number_for_type(region, number_type):
                number.national_number += random.randrange(1_000_000)
                if phonenumbers.is_valid_number(number):
                    yield region, number


@pytest.mark.parametrize("number_format", [PhoneNumberFormat.NATIONAL, PhoneNumberFormat.E164])
def test_cached_parsing_equals_the_librarys_in_every_region(number_format):
    for region, number in generate_valid_numbers():
        text = phonenumbers.format_number(number, number_format)

        expected = phonenumbers.format_number(
            phonenumbers.parse(text, region), PhoneNumberFormat.INTERNATIONAL
        )
        assert normalize_phone(text, region) == expected, region
