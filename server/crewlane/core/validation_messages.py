"""Pydantic's validation errors, in the user's words."""

from pydantic_core import ErrorDetails

MESSAGE_TEMPLATES = {
    "missing": "This is required.",
    "string_too_short": "Use at least {min_length} characters.",
    "string_too_long": "Use {max_length} characters or fewer.",
    "string_pattern_mismatch": "This has characters that can’t be used here.",
    "string_unicode": "This has characters that can’t be used here.",
    "too_short": "Add at least {min_length}.",
    "too_long": "Use {max_length} or fewer.",
    "greater_than": "Enter more than {gt}.",
    "greater_than_equal": "Enter {ge} or more.",
    "less_than": "Enter less than {lt}.",
    "less_than_equal": "Enter {le} or less.",
    "int_parsing": "Enter a whole number.",
    "int_from_float": "Enter a whole number.",
    "decimal_parsing": "Enter a number.",
    "decimal_max_places": "Use {decimal_places} decimals or fewer.",
    "decimal_max_digits": "This number is too large.",
    "decimal_whole_digits": "This number is too large.",
}


def get_validation_message(error: ErrorDetails) -> str:
    context = error.get("ctx", {})
    if error["type"] == "value_error":
        # Our validators raise ValueError with the user's message; EmailStr gives only a `reason`.
        return str(context.get("error", "Enter a valid email address."))
    if error["type"] == "string_too_short" and context["min_length"] == 1:
        return MESSAGE_TEMPLATES["missing"]
    template = MESSAGE_TEMPLATES.get(error["type"])
    return template.format(**context) if template else error["msg"]
