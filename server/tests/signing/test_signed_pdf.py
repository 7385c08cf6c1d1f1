import json
import unicodedata
from hashlib import sha256

import pytest

from tests.sales.support import build_line, create_sent_quotation
from tests.signing.support import (
    build_signature,
    create_signed_quotation,
    get_request_path,
    sign_subject,
)
from tests.support.api import read_json
from tests.support.pdf import read_page_texts


async def download_pdf(client, quotation):
    return await client.get(f"/quotations/{quotation['id']}/pdf")


async def test_last_page_names_the_signer_and_the_hash(admin):
    quotation = await create_signed_quotation(admin)

    _quotation_page, audit_page = read_page_texts(await download_pdf(admin, quotation))

    assert "Dana Kerr" in audit_page
    assert quotation["signingRequest"]["docHash"] in audit_page


async def test_both_sides_download_the_same_bytes(admin, visitor):
    quotation = await create_signed_quotation(admin)

    signer_copy = await visitor.get(f"{quotation['signingUrl']}/pdf")

    assert signer_copy.content == (await download_pdf(admin, quotation)).content


@pytest.mark.parametrize(
    "signer_name", ["試験 花子", "Тест Проверкин", "مستخدم تجريبي", "Δοκιμή", "김하늘"]
)
async def test_every_character_has_a_glyph(admin, visitor, signer_name, caplog):
    description = "Cáp điện ₹"
    quotation = await create_sent_quotation(admin, lines=[build_line(description=description)])

    await sign_subject(visitor, quotation, signerName=signer_name, method="typed")

    text = unicodedata.normalize(
        "NFKC", "".join(read_page_texts(await download_pdf(admin, quotation)))
    )
    assert set(signer_name + description) <= set(text)
    assert "missing the following glyphs" not in caplog.text


async def test_name_without_glyphs_is_recorded_as_code_points(admin, visitor):
    quotation = await create_sent_quotation(admin)

    await sign_subject(visitor, quotation, signerName="கமல", method="typed")

    assert "U+0B95" in read_page_texts(await download_pdf(admin, quotation))[-1]


async def test_hash_of_the_preview_signs_in_person(admin):
    quotation = await create_sent_quotation(admin, terms='Über "30" days\nnet')
    preview = read_json(await admin.get(f"{get_request_path(quotation)}/preview"))
    shown_content = json.dumps(preview["quotation"], ensure_ascii=False, separators=(",", ":"))
    signature = build_signature(quotation, docHash=sha256(shown_content.encode()).hexdigest())

    read_json(await admin.post(f"{get_request_path(quotation)}/sign", json=signature))

    assert "in person" in read_page_texts(await download_pdf(admin, quotation))[-1]
