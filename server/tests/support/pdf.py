from io import BytesIO

from pypdf import PdfReader, PdfWriter


def build_pdf(page_count=1, *, user_password=None):
    writer = PdfWriter()
    for _ in range(page_count):
        writer.add_blank_page(595, 842)
    if user_password is not None:
        writer.encrypt(user_password, "owner password", algorithm="AES-256")
    output = BytesIO()
    writer.write(output)
    return output.getvalue()


def read_page_texts(response):
    assert response.headers["content-type"] == "application/pdf", response.text
    return [page.extract_text() for page in PdfReader(BytesIO(response.content)).pages]
