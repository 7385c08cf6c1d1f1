"""A drawn signature, as the app and the signing page send it: "M10 20L30 40M…"."""

import re
from itertools import pairwise
from math import dist

PAD_WIDTH, PAD_HEIGHT = 1100, 500
# A stray tap is no signature.
MIN_INK_LENGTH = 60

Stroke = list[tuple[int, int]]


def parse_strokes(path: str) -> list[Stroke]:
    """Ignore whatever is no point on the pad."""
    strokes = [
        [
            (int(x), int(y))
            for x, y in re.findall(r"([0-9]{1,4}) ([0-9]{1,4})", subpath)
            if int(x) <= PAD_WIDTH and int(y) <= PAD_HEIGHT
        ]
        for subpath in path.split("M")
    ]
    return [stroke for stroke in strokes if stroke]


def measure_ink_length(strokes: list[Stroke]) -> float:
    return sum(dist(start, end) for stroke in strokes for start, end in pairwise(stroke))
