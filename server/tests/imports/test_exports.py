import pytest

from tests.board.support import build_body, create_project
from tests.imports.support import export_columns, import_file
from tests.support.api import read_json

FILES = {
    "customer": 'name,contact,phone,address,vat\n"Café, SARL",試験,+33 1 99,"1 Rue\nParis",007',
    "lead": 'name,phone,status,notes\n=1+1,0199000123,Working,"Said ""yes""; \'=later"\n\'\'=A1,,,',
    "deal": "title,customer,amount,stage,close date\nLobby,Acme,1200,Won,2020-03-04\nHall,Acme,,,",
    "inventory_item": "sku,name,category,qty,price,tax\n0017,Bolt,Fixings,1234,0.5,9.975",
    "ticket": 'title,body,status,points,owner,due\n-Fix,"a\n\nb",Done,5,Ada Admin,2027-03-04',
}


@pytest.fixture(params=FILES)
async def record_type(request, admin):
    """A record type whose file `admin` has imported."""
    await create_project(admin)
    job = await import_file(admin, request.param, FILES[request.param])
    assert job["importedCount"] == job["rowCount"]
    return request.param


async def test_second_import_of_a_file_creates_nothing(admin, record_type):
    job = await import_file(admin, record_type, FILES[record_type])

    assert (job["importedCount"], job["existingCount"]) == (0, job["rowCount"])


async def test_export_imports_into_another_workspace_unchanged(api, admin, record_type):
    content = (await admin.get(f"/exports/{record_type}")).content
    other_admin = await api.create_admin()
    await create_project(other_admin)

    await import_file(other_admin, record_type, content)

    assert (await other_admin.get(f"/exports/{record_type}")).content == content


@pytest.mark.parametrize("name", ["=1+1", "+1", "-1", "@SUM(A1)", "0017"])
async def test_text_that_a_spreadsheet_would_evaluate_is_escaped(admin, name):
    await admin.post("/leads", json={"name": name, "source": "Web"})

    assert await export_columns(admin, "lead", "Name") == [(f"'{name}",)]


async def test_export_starts_with_a_byte_order_mark(admin):
    assert (await admin.get("/exports/lead")).content.startswith(b'\xef\xbb\xbf"Name",')


@pytest.mark.parametrize("restricted_type", ["customer", "lead", "deal", "invoice", "payment"])
async def test_export_needs_the_read_permission(member, restricted_type):
    assert (await member.get(f"/exports/{restricted_type}")).status_code == 403


@pytest.fixture
async def partly_paid_invoice(admin):
    """333.00 with a payment of 100.00 and a reversed one of 50.00."""
    line = {"description": "Setup", "quantity": "3", "unitPrice": "100", "taxPct": "11"}
    body = {
        "customerName": "Acme",
        "lines": [line],
        "issueDate": "2026-03-01",
        "dueDate": "2026-03-31",
    }
    path = f"/invoices/{read_json(await admin.post('/invoices', json=body))['id']}"
    read_json(await admin.post(f"{path}/issue"))
    for amount in ("100", "50"):
        payment = read_json(
            await admin.post(
                f"{path}/payments",
                json=build_body(amount=amount, paidAt="2026-03-05T12:00Z", method="cash"),
            )
        )
    read_json(await admin.post(f"/payments/{payment['id']}/reverse", json={"reason": "Typo"}))


async def test_invoice_export_has_totals_and_balance(admin, partly_paid_invoice):
    assert await export_columns(
        admin, "invoice", "Number", "Status", "Subtotal", "Tax", "Total", "Balance due"
    ) == [("INV-0001", "Partially paid", "300.00", "33.00", "333.00", "233.00")]


async def test_payment_export_keeps_reversed_amounts_apart(admin, partly_paid_invoice):
    assert await export_columns(admin, "payment", "Amount", "Reversed amount") == [
        ("100.00", ""),
        ("0.00", "50.00"),
    ]
