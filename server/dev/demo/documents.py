from datetime import timedelta
from io import BytesIO
from uuid import UUID, uuid4

from openpyxl import Workbook
from PIL import Image, ImageDraw
from sqlmodel import select

from crewlane.core.clock import get_current_time, get_today
from crewlane.documents.folders import create_folder
from crewlane.documents.models import Document
from crewlane.documents.schemas import DocumentUpload, FolderCreate
from crewlane.documents.service import create_document
from crewlane.documents.signing import request_signature
from crewlane.documents.trash import trash_document
from crewlane.pdf.document import HEADING, TITLE, PdfDocument
from crewlane.signing.models import SignatureMethod, SigningRequest
from crewlane.signing.schemas import SignatureCreate
from crewlane.signing_links.service import sign_in_person
from dev.demo.company import DEMO_TIME_ZONE, DemoCompany

# Name, parent.
FOLDERS = [
    ("Contracts", None),
    ("Finance", None),
    ("Product", None),
    ("Brand", None),
    ("Suppliers", "Contracts"),
]
SENT_FILE_NAME = "Alder & Finch service agreement.pdf"
SIGNED_FILE_NAME = "Kestrel maintenance contract.pdf"
TRASHED_FILE_NAME = "Price list (old).xlsx"
# Name, folder, uploader, days ago.
FILES = [
    ("Q2 forecast.xlsx", None, "elena", 0),
    (SENT_FILE_NAME, None, "tomas", 1),
    ("Showroom pendants.jpg", None, "noor", 3),
    (SIGNED_FILE_NAME, "Contracts", "elena", 12),
    ("Driver prices.xlsx", "Suppliers", "tomas", 30),
    ("Annual budget.xlsx", "Finance", "elena", 21),
    ("Cash flow.xlsx", "Finance", "elena", 6),
    ("Alder lobby, north wall.jpg", "Product", "priya", 5),
    ("Catalogue cover.jpg", "Brand", "noor", 40),
    (TRASHED_FILE_NAME, None, "maya", 8),
]
AGREEMENT_CLAUSES = {
    "1. Service": "Halden Lighting inspects and maintains the installed fixtures twice a year.",
    "2. Response time": "A fault that is reported on a working day is attended within two days.",
    "3. Fees": "The yearly fee is invoiced in advance. Replacement parts are invoiced separately.",
    "4. Term": "This agreement runs for a year, and renews unless either party gives notice.",
}


async def seed_documents(company: DemoCompany) -> None:
    folder_ids: dict[str | None, UUID | None] = {None: None}
    async with company.act_as("maya") as (session, membership):
        for name, parent in FOLDERS:
            request = FolderCreate(name=name, parent_id=folder_ids[parent])
            folder_ids[name] = (
                await create_folder(session, membership=membership, request=request)
            ).id
    storage = company.runtime.services.file_storage
    contents = {"pdf": _build_agreement(), "xlsx": _build_spreadsheet(), "jpg": _draw_pendants()}
    documents = {}
    for name, folder, login, days_ago in FILES:
        async with company.act_as(login, at=get_current_time() - timedelta(days=days_ago)) as (
            session,
            membership,
        ):
            upload = DocumentUpload(client_id=uuid4(), name=name, folder_id=folder_ids[folder])
            documents[name] = await create_document(
                session,
                storage=storage,
                membership=membership,
                upload=upload,
                content=BytesIO(contents[name.split(".")[-1]]),
            )
    await _seed_document_states(company, documents)


async def _seed_document_states(company: DemoCompany, documents: dict[str, Document]) -> None:
    storage = company.runtime.services.file_storage
    valid_until = get_today(DEMO_TIME_ZONE) + timedelta(days=30)
    async with company.act_as("elena") as (session, membership):
        for name in [SENT_FILE_NAME, SIGNED_FILE_NAME]:
            await request_signature(
                session,
                storage=storage,
                membership=membership,
                document_id=documents[name].id,
                valid_until=valid_until,
            )
        statement = select(SigningRequest).filter_by(subject_id=documents[SIGNED_FILE_NAME].id)
        signing_request = (await session.exec(statement)).one()
        submission = SignatureCreate(
            signer_name="Ruth Adeyemi",
            doc_hash=signing_request.doc_hash,
            method=SignatureMethod.TYPED,
        )
        await sign_in_person(
            session,
            storage=storage,
            membership=membership,
            signing_request_id=signing_request.id,
            submission=submission,
            client_address="127.0.0.1",
        )
    async with company.act_as("maya") as (session, membership):
        await trash_document(
            session, membership=membership, document_id=documents[TRASHED_FILE_NAME].id
        )


def _build_agreement() -> bytes:
    pdf = PdfDocument(title="Service agreement", text="", footer_text="Halden Lighting")
    pdf.add_page()
    pdf.write_text("Service agreement", TITLE)
    for heading, text in AGREEMENT_CLAUSES.items():
        pdf.ln(8)
        pdf.write_text(heading, HEADING)
        pdf.write_text(text)
    return bytes(pdf.output())


def _build_spreadsheet() -> bytes:
    workbook = Workbook()
    for row in [("April", 31200), ("May", 34800), ("June", 38100)]:
        workbook.worksheets[0].append(row)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def _draw_pendants() -> bytes:
    image = Image.new("RGB", (1200, 900), "#16323d")
    drawing = ImageDraw.Draw(image)
    for x, y in [(280, 420), (600, 560), (920, 360)]:
        drawing.line([(x, 0), (x, y)], fill="#93b1bc", width=5)
        drawing.circle((x, y), 42, fill="#fff3d1")
        drawing.pieslice([(x - 135, y - 135), (x + 135, y + 135)], 180, 360, fill="#d1a44c")
    output = BytesIO()
    image.save(output, "JPEG")
    return output.getvalue()
