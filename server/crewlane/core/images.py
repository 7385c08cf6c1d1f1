from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import ExifTags, Image, ImageOps

MAX_DECODED_PIXELS = 25_000_000
IMAGE_FORMATS = ["JPEG", "PNG", "GIF", "WEBP"]
QUARTER_TURN_ORIENTATIONS = {5, 6, 7, 8}
JPEG_QUALITY = 82


@dataclass(frozen=True)
class Thumbnail:
    jpeg_content: bytes
    source_width: int
    source_height: int


def create_thumbnail(source: BinaryIO, *, max_edge_pixels: int) -> Thumbnail | None:
    """Return an upright JPEG without metadata, or None if `source` is no image that we decode."""
    try:
        with Image.open(source, formats=IMAGE_FORMATS) as image:
            width, height = image.size
            # A JPEG decodes at a fraction of its size, so the pixel limit follows the draft.
            image.draft("RGB", (max_edge_pixels, max_edge_pixels))
            if image.width * image.height > MAX_DECODED_PIXELS:
                return None
            if image.getexif().get(ExifTags.Base.Orientation) in QUARTER_TURN_ORIENTATIONS:
                width, height = height, width
            image.thumbnail((max_edge_pixels, max_edge_pixels))
            upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    except (OSError, ValueError, SyntaxError, Image.DecompressionBombError):
        return None
    opaque_image = Image.new("RGB", upright_image.size, "white")
    opaque_image.paste(upright_image, mask=upright_image)
    output = BytesIO()
    opaque_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return Thumbnail(output.getvalue(), source_width=width, source_height=height)
