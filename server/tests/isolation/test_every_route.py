"""Walks every operation of the OpenAPI file. The cases are in `cases/`."""

import re

import pytest
from sqlmodel import SQLModel, text
from starlette.routing import compile_path

from tests.isolation.cases import UNSCOPED_OPERATIONS, build_requests
from tests.isolation.operations import OPERATIONS, WORKSPACE_OPERATION_IDS
from tests.support.api import Api, read_json

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")


async def dump_workspace(api, workspace_id):
    queries = [
        f'SELECT t::text FROM "{table.name}" t WHERE workspace_id = :workspace_id'
        for table in SQLModel.metadata.tables.values()
        if "workspace_id" in table.columns
    ]
    queries.append("SELECT t::text FROM workspaces t WHERE id = :workspace_id")
    async with api.runtime.begin_unscoped_transaction() as session:
        statement = text(" UNION ALL ".join(queries))
        rows = await session.exec(statement, params={"workspace_id": workspace_id})
        return "\n".join(sorted(rows.scalars()))


async def call_operation(client, operation_id):
    operation = OPERATIONS[operation_id]
    path = re.sub(r"\{.+?\}", client.workspace_id, operation["path"]).removeprefix("/api")
    return await client.request(operation["method"], path)


@pytest.fixture(scope="module")
async def removed_admin(app):
    api = Api(app)
    admin = await api.create_admin()
    other_admin = await api.add_member(admin, is_admin=True)
    read_json(await other_admin.delete(f"/members/{admin.user_id}"))
    return admin


@pytest.fixture(scope="module")
async def signed_out_admin(app):
    admin = await Api(app).create_admin()
    read_json(await admin.post("/auth/sign-out"))
    return admin


@pytest.fixture
async def foreign(api):
    return await api.create_admin()


@pytest.fixture(params=WORKSPACE_OPERATION_IDS)
async def requests(request, admin, foreign):
    operation = OPERATIONS[request.param]
    requests = await build_requests(request.param, caller=admin, foreign=foreign)
    for case in requests:
        assert case.method == operation["method"]
        assert compile_path(operation["path"])[0].match(case.url.path)
    return requests


def test_operations_without_workspace_header_are_declared():
    assert set(OPERATIONS) - set(WORKSPACE_OPERATION_IDS) == UNSCOPED_OPERATIONS


async def test_foreign_workspace_is_neither_read_nor_changed(api, admin, foreign, requests):
    foreign_rows = await dump_workspace(api, foreign.workspace_id)
    foreign_ids = set(UUID_PATTERN.findall(foreign_rows))

    for request in requests:
        sent_ids = set(UUID_PATTERN.findall(f"{request.url} {request.read()}"))
        response = await admin.send(request)

        if sent_ids & foreign_ids:
            assert response.status_code == 404, response.text
        assert response.status_code != 422, response.text
        assert not foreign_ids & set(UUID_PATTERN.findall(response.text))
    assert await dump_workspace(api, foreign.workspace_id) == foreign_rows


@pytest.mark.parametrize("operation_id", WORKSPACE_OPERATION_IDS)
async def test_removed_member_is_refused(removed_admin, operation_id):
    response = await call_operation(removed_admin, operation_id)

    assert (response.status_code, response.json()["code"]) == (404, "workspace_not_found")


@pytest.mark.parametrize(
    "operation_id", [name for name, operation in OPERATIONS.items() if "security" in operation]
)
async def test_signed_out_caller_is_refused(signed_out_admin, operation_id):
    response = await call_operation(signed_out_admin, operation_id)

    assert response.status_code == 401
