"""Sends each route's valid request again, with one unusable value at a time."""

import json
import re

import pytest

from tests.isolation.cases import build_requests
from tests.isolation.operations import OPERATIONS, WORKSPACE_OPERATION_IDS

UNUSABLE_TEXTS = ["a\0b", "\ud800", "a" * 200_000]
UNUSABLE_NUMBERS = [10**30, -(10**30), "1e999", "NaN"]
UNUSABLE_DATES = ["0001-01-01", "9999-12-31"]

JSON_OPERATION_IDS = [
    name
    for name in WORKSPACE_OPERATION_IDS
    if "application/json" in OPERATIONS[name].get("requestBody", {}).get("content", {})
]


def list_variants(value):
    if isinstance(value, dict):
        return [{**value, key: variant} for key in value for variant in list_variants(value[key])]
    if isinstance(value, list):
        return [[variant, *value[1:]] for first in value[:1] for variant in list_variants(first)]
    if value is None or isinstance(value, bool):
        return []
    if re.fullmatch(r"-?[\d.]+", str(value)):
        return UNUSABLE_NUMBERS
    if re.match(r"\d{4}-\d\d-\d\d", value):
        return [f"{date}{value[10:]}" for date in UNUSABLE_DATES]
    return UNUSABLE_TEXTS


@pytest.mark.parametrize("operation_id", JSON_OPERATION_IDS)
async def test_unusable_value_is_a_client_error(admin, operation_id):
    for request in await build_requests(operation_id, caller=admin, foreign=admin):
        for body in list_variants(json.loads(request.read() or "{}")):
            content = json.dumps(body)

            response = await admin.request(
                request.method,
                request.url,
                content=content,
                headers={"Content-Type": "application/json"},
            )

            assert response.is_client_error, content[:500]
