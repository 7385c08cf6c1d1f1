import csv
from io import BytesIO, StringIO
from uuid import UUID

from openpyxl import Workbook

from crewlane.imports.tasks import run_import
from tests.support.api import read_json


def build_import_request(client, record_type, content, **fields):
    content = content.encode() if isinstance(content, str) else content
    return client.build_request(
        "POST",
        "/imports",
        data={"recordType": record_type, **fields},
        files={"file": ("part", content)},
    )


async def post_import(client, record_type, content, **fields):
    return await client.send(build_import_request(client, record_type, content, **fields))


async def preview_import(client, record_type, content, **fields):
    return read_json(await post_import(client, record_type, content, **fields))


async def start_import(client, job, **settings):
    return read_json(await client.post(f"/imports/{job['id']}/commit", json=settings or None))


async def finish_import(client, job):
    await run_import(client.runtime, UUID(client.workspace_id), UUID(job["id"]))
    return read_json(await client.get(f"/imports/{job['id']}"))


async def import_file(client, record_type, content, **settings):
    job = await preview_import(client, record_type, content)
    return await finish_import(client, await start_import(client, job, **settings))


async def export_columns(client, record_type, *headers):
    response = await client.get(f"/exports/{record_type}")
    rows = csv.DictReader(StringIO(response.content.decode("utf-8-sig"), newline=""))
    return [tuple(row[header] for header in headers) for row in rows]


def build_workbook(rows, **number_formats):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    for coordinate, number_format in number_formats.items():
        workbook.active[coordinate].number_format = number_format
    stream = BytesIO()
    workbook.save(stream)
    return stream.getvalue()
