import asyncio

from fastapi import Response

from crewlane.files.models import FileAsset
from crewlane.http.responses import create_download_response, describe_download
from crewlane.integrations.file_storage import FileStorage
from crewlane.pdf.files import PDF_MEDIA_TYPE, PdfFile

PDF_RESPONSES = describe_download(PDF_MEDIA_TYPE)


async def create_pdf_response(pdf: FileAsset | PdfFile, *, storage: FileStorage) -> Response:
    """Send a PDF that was just rendered, or stream a stored one."""
    content = (
        pdf.content
        if isinstance(pdf, PdfFile)
        else await asyncio.to_thread(storage.open_file, pdf.storage_key)
    )
    return create_download_response(content, file_name=pdf.name, media_type=PDF_MEDIA_TYPE)
