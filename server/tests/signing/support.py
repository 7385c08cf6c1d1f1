from tests.sales.support import create_sent_quotation


def build_signature(subject, **overrides):
    """`subject` is a quotation or a document that was sent."""
    return {
        "signerName": "Dana Kerr",
        "docHash": subject["signingRequest"]["docHash"],
        "method": "drawn",
        "path": "M100 300L300 100L500 350",
        **overrides,
    }


def get_signing_url(subject):
    return subject["signingRequest"]["signingUrl"]


def get_request_path(subject):
    return f"/signing-requests/{subject['signingRequest']['id']}"


async def post_signature(visitor, subject, **overrides):
    return await visitor.post(get_signing_url(subject), data=build_signature(subject, **overrides))


async def sign_subject(visitor, subject, **overrides):
    response = await post_signature(visitor, subject, **overrides)
    assert response.status_code == 303, response.text


async def create_signed_quotation(client, **overrides):
    """Return the quotation as it was when sent, which includes its link."""
    quotation = await create_sent_quotation(client, **overrides)
    await sign_subject(client, quotation)
    return quotation
