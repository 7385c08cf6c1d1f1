"""Line breaking by words. fpdf2's own measures a line at each character, which is far slower."""

import unicodedata
from collections.abc import Callable
from functools import cache


def wrap_text(text: str, *, max_width: float, measure_width: Callable[[str], float]) -> list[str]:
    """Break at spaces, and inside a word only if it is wider than `max_width`."""
    measure_width = cache(measure_width)
    lines, line_width = [""], 0.0
    for word in text.split(" "):
        for segment in [word] if measure_width(word) <= max_width else _split_clusters(word):
            if line_width + measure_width(segment) > max_width:
                lines.append("")
                line_width = 0
            lines[-1] += segment
            line_width += measure_width(segment)
        lines[-1] += " "
        line_width += measure_width(" ")
    return [line.rstrip() for line in lines]


def _split_clusters(word: str) -> list[str]:
    """Keep each combining mark with its base character."""
    clusters: list[str] = []
    for character in word:
        if clusters and unicodedata.category(character).startswith("M"):
            clusters[-1] += character
        else:
            clusters.append(character)
    return clusters
