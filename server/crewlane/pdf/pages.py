"""Reading, extending and rasterising PDFs. Import it when it is first needed."""

from contextlib import closing
from io import BytesIO
from threading import Lock

import pypdfium2
from pypdf import PdfReader, PdfWriter

# PDFium must not be called from two threads at once, even on separate documents.
_pdfium_lock = Lock()


class UnreadablePdfError(Exception):
    pass


class EncryptedPdfError(UnreadablePdfError):
    pass


def count_pages(content: bytes) -> int:
    """Return the page count, after a trial that shows that a page can be appended."""
    try:
        if PdfReader(BytesIO(content)).is_encrypted:
            raise EncryptedPdfError("content is encrypted")
        page_count = _count_renderable_pages(content)
        writer = PdfWriter(clone_from=BytesIO(content))
        writer.add_blank_page(1, 1)
        extended_page_count = _count_renderable_pages(_write_pdf(writer))
    except EncryptedPdfError:
        raise
    # On a damaged file pypdf raises built-in errors of many types as well as its own.
    except Exception as error:
        raise UnreadablePdfError(f"parsing raised {type(error).__name__}") from error
    if extended_page_count != page_count + 1:
        raise UnreadablePdfError(
            f"page_count={page_count} extended_page_count={extended_page_count}"
        )
    return page_count


def append_pages(content: bytes, appendix: bytes) -> bytes:
    writer = PdfWriter(clone_from=BytesIO(content))
    writer.append(BytesIO(appendix))
    return _write_pdf(writer)


def render_page_image(content: bytes, *, page_index: int, max_edge_pixels: int) -> bytes:
    """Return a PNG."""
    output = BytesIO()
    with _pdfium_lock, closing(pypdfium2.PdfDocument(content)) as document:
        # Without this, the values of filled-in form fields are not drawn.
        document.init_forms()
        page = document[page_index]
        with closing(page.render(scale=max_edge_pixels / max(page.get_size()))) as bitmap:
            bitmap.to_pil().save(output, "PNG", compress_level=3)
    return output.getvalue()


def _count_renderable_pages(content: bytes) -> int:
    with _pdfium_lock, closing(pypdfium2.PdfDocument(content)) as document:
        return len(document)


def _write_pdf(writer: PdfWriter) -> bytes:
    output = BytesIO()
    writer.write(output)
    return output.getvalue()
