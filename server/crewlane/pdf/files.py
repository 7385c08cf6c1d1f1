from dataclasses import dataclass

PDF_MEDIA_TYPE = "application/pdf"


@dataclass(frozen=True)
class PdfFile:
    """A rendered PDF that is not stored."""

    name: str
    content: bytes
