"""The user's text for each of Pydantic's error types."""

from pydantic_core import ErrorDetails

_REQUIRED_MESSAGE = "Please fill this in."
_DEFAULT_MESSAGE = "Please check this value."

# Placeholders name the keys of the error's `ctx`.
_MESSAGES_BY_ERROR_TYPE = {
    "missing": _REQUIRED_MESSAGE,
    "string_too_short": _REQUIRED_MESSAGE,
    "string_too_long": "Use at most {max_length} characters.",
    "too_short": "Choose at least {min_length}.",
    "too_long": "Choose at most {max_length}.",
    "greater_than": "This is too low.",
    "greater_than_equal": "This is too low.",
    "less_than": "This is too high.",
    "less_than_equal": "This is too high.",
    "int_type": "Enter a whole number.",
    "int_parsing": "Enter a whole number.",
    "float_type": "Enter a number.",
    "float_parsing": "Enter a number.",
    "date_type": "Choose a date.",
    "date_from_datetime_parsing": "Choose a date.",
    "enum": "Choose one of the options.",
    "literal_error": "Choose one of the options.",
}


def get_validation_message(error: ErrorDetails) -> str:
    context = error.get("ctx", {})
    # The validators in `plait.schemas` raise `ValueError` with text for the user.
    if error["type"] == "value_error" and "error" in context:
        return str(context["error"])
    return _MESSAGES_BY_ERROR_TYPE.get(error["type"], _DEFAULT_MESSAGE).format_map(context)
