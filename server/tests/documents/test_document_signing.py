from hashlib import sha256
from io import BytesIO

import pytest
from PIL import Image

from tests.documents.support import create_sent_document, post_signature_request, upload_document
from tests.sales.support import list_notification_titles
from tests.signing.support import get_request_path, get_signing_url, sign_subject
from tests.support.api import read_json
from tests.support.pdf import build_pdf, read_page_texts

PDF_CONTENT = build_pdf(2)


@pytest.fixture
async def document(admin):
    return await create_sent_document(admin, content=PDF_CONTENT)


async def test_hash_covers_the_bytes_of_the_file(document):
    assert document["signingRequest"]["docHash"] == sha256(PDF_CONTENT).hexdigest()


async def test_signer_sees_each_page_as_an_image(visitor, document):
    page = await visitor.get(get_signing_url(document))

    image = await visitor.get(f"{get_signing_url(document)}/pages/2")

    assert page.text.count('class="document-page"') == 2
    assert Image.open(BytesIO(image.content)).height == 1700


async def test_list_shows_the_signed_status(admin, visitor, document):
    await sign_subject(visitor, document)

    [listed_document] = await admin.list_items("/documents")

    assert listed_document["signingRequest"]["status"] == "signed"


async def test_signature_notifies_the_sender(admin, visitor, document):
    await sign_subject(visitor, document)

    assert await list_notification_titles(admin) == ["Lease was signed"]


async def test_signed_copy_ends_with_the_audit_page(member, visitor, document):
    await sign_subject(visitor, document)

    page_texts = read_page_texts(await member.get(f"/documents/{document['id']}/signed-copy"))

    assert ["Dana Kerr" in text for text in page_texts] == [False, False, True]


async def test_signed_document_cannot_be_sent_again(admin, visitor, document):
    await sign_subject(visitor, document)

    assert (await post_signature_request(admin, document)).json()["code"] == "document_signed"


@pytest.mark.parametrize("suffix", ["/pages/1", "/pdf"])
async def test_revoked_link_no_longer_gives_the_content(admin, visitor, document, suffix):
    read_json(await admin.post(f"{get_request_path(document)}/revoke"))

    assert (await visitor.get(get_signing_url(document) + suffix)).status_code == 404


async def test_uninvolved_member_cannot_revoke(member, document):
    assert (await member.post(f"{get_request_path(document)}/revoke")).status_code == 403


async def test_uninvolved_member_does_not_receive_the_link(member, document):
    assert get_signing_url(read_json(await member.get(f"/documents/{document['id']}"))) is None


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"plain text", "pdf_unreadable", id="no PDF"),
        pytest.param(PDF_CONTENT[:200], "pdf_unreadable", id="truncated"),
        pytest.param(build_pdf(0), "pdf_unreadable", id="no pages"),
        pytest.param(build_pdf(user_password="secret"), "pdf_encrypted", id="user password"),
        pytest.param(build_pdf(user_password=""), "pdf_encrypted", id="owner password"),
        pytest.param(build_pdf(101), "pdf_too_large", id="too many pages"),
    ],
)
async def test_unsignable_file_gets_a_clear_error(admin, content, expected_code):
    response = await post_signature_request(admin, await upload_document(admin, content=content))

    assert response.json()["code"] == expected_code
