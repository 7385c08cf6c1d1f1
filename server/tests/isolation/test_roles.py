"""Sends each route's valid request as a member without a role."""

import pytest

from tests.isolation.cases import build_requests
from tests.isolation.operations import WORKSPACE_OPERATION_IDS

# Every other operation must refuse such a member, so a new route is closed until it is listed.
OPEN_OPERATIONS = {"list_members"}


@pytest.mark.parametrize(
    "operation_id", [name for name in WORKSPACE_OPERATION_IDS if name not in OPEN_OPERATIONS]
)
async def test_member_without_a_role_is_refused(admin, member, operation_id):
    request, *_ = await build_requests(operation_id, caller=admin, foreign=admin)
    request.headers["Authorization"] = member.headers["Authorization"]

    response = await member.send(request)

    assert response.status_code in (403, 404)
