from functools import cache

import emoji

VARIATION_SELECTORS = str.maketrans("", "", "\ufe0e\ufe0f")


def normalize_emoji(text: str) -> str:
    """Return the fully qualified form of `text`, so that equivalent encodings compare equal."""
    qualified_form = _get_qualified_forms().get(text.translate(VARIATION_SELECTORS))
    if qualified_form is None:
        raise ValueError("Choose one emoji.")
    return qualified_form


@cache
def _get_qualified_forms() -> dict[str, str]:
    return {
        text.translate(VARIATION_SELECTORS): text
        for text, properties in emoji.EMOJI_DATA.items()
        if properties["status"] == emoji.STATUS["fully_qualified"]
    }
