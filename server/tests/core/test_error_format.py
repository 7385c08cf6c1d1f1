import pytest

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_unknown_route_uses_the_error_format(admin):
    response = await admin.get("/unknown")

    assert response.json() == {"code": "not_found", "message": "Not Found", "fieldErrors": {}}


async def test_missing_workspace_header_is_named(api):
    response = await (await api.create_user()).get("/members")

    assert response.status_code == 422
    assert "X-Workspace-Id" in response.json()["message"]


async def test_invalid_cursor_is_named_with_its_value(admin):
    response = await admin.get("/members", params={"cursor": "abc"})

    assert response.status_code == 422
    assert "cursor='abc'" in response.json()["message"]


@pytest.mark.parametrize("json_value", [r'"a\u0000b"', r'"\ud800"', "null"])
async def test_unstorable_text_gets_a_field_error(admin, json_value):
    content = f'{{"name": {json_value}}}'

    response = await admin.patch("/workspace", content=content, headers=JSON_HEADERS)

    assert list(response.json()["fieldErrors"]) == ["name"]


@pytest.mark.parametrize("content", ["{", "[" * 100_000], ids=["truncated", "deep"])
async def test_unreadable_json_is_a_client_error(admin, content):
    response = await admin.patch("/workspace", content=content, headers=JSON_HEADERS)

    assert response.is_client_error


async def test_json_body_over_one_megabyte_is_refused(admin):
    response = await admin.patch("/workspace", json={"name": "a" * 2_000_000})

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")
