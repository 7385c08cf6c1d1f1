from datetime import timedelta

import pytest
import time_machine

from crewlane.core.clock import get_current_time
from crewlane.main import create_app
from tests.support.api import Api


@pytest.fixture
def limited_api(api, settings):
    return Api(
        create_app(settings.model_copy(update={"requests_per_minute": 2}), api.runtime.services)
    )


@pytest.fixture
def clock():
    with time_machine.travel(get_current_time(), tick=False) as traveller:
        yield traveller


async def list_statuses(client, request_count, **options):
    return [(await client.get("/health", **options)).status_code for _ in range(request_count)]


async def test_requests_past_the_limit_are_refused_until_the_next_minute(limited_api, clock):
    client = limited_api.create_client()

    statuses = await list_statuses(client, 3)
    clock.shift(timedelta(minutes=1))

    assert statuses + await list_statuses(client, 1) == [200, 200, 429, 200]


async def test_sessions_at_one_address_are_counted_separately(limited_api, clock, admin):
    client = limited_api.create_client()
    await list_statuses(client, 3)

    assert await list_statuses(client, 1, headers=admin.headers) == [200]


async def test_invalid_token_is_counted_by_address(limited_api, clock):
    client = limited_api.create_client()
    await list_statuses(client, 2)

    assert await list_statuses(client, 1, headers={"Authorization": "Bearer invalid"}) == [429]
