from crewlane.billing.schemas import BillingDocument
from crewlane.core.schemas import ApiModel


class PdfPreview(ApiModel):
    page_urls: list[str]
    doc_hash: str


class SigningPreview(ApiModel):
    """What an in-person signer reads: a quotation or a PDF."""

    title: str
    sender_name: str
    # Its compact JSON is the content that `docHash` covers.
    quotation: BillingDocument | None
    pdf: PdfPreview | None
