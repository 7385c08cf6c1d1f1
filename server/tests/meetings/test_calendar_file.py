from datetime import timedelta

import pytest

from tests.meetings.support import build_times, create_meeting, parse_event, update_meeting


async def download_text(client, meeting):
    return (await client.get(f"/meetings/{meeting['id']}/calendar-file")).text


@pytest.mark.parametrize(
    ("day", "offset", "expected"),
    [("2027-03-26", "+01:00", "20270326T090000Z"), ("2027-03-29", "+02:00", "20270329T080000Z")],
)
async def test_ten_in_berlin_is_written_in_utc(api, day, offset, expected):
    admin = await api.create_admin(time_zone="Europe/Berlin")
    meeting = await create_meeting(
        admin, admin, startsAt=f"{day}T10:00{offset}", endsAt=f"{day}T11:00{offset}"
    )

    assert f"\r\nDTSTART:{expected}\r\n" in await download_text(admin, meeting)


async def test_each_move_keeps_the_uid_and_raises_the_sequence(admin, meeting):
    events = [parse_event(await download_text(admin, meeting))]
    for days in (2, 3):
        await update_meeting(admin, meeting, **build_times(timedelta(days=days)))
        events.append(parse_event(await download_text(admin, meeting)))

    assert [(event["uid"], event["sequence"]) for event in events] == [
        (meeting["id"], sequence) for sequence in range(3)
    ]


async def test_download_has_no_method(admin, meeting):
    assert "METHOD" not in await download_text(admin, meeting)


async def test_long_text_is_folded_at_75_bytes(admin):
    meeting = await create_meeting(admin, admin, title="試験" * 100)

    lines = (await download_text(admin, meeting)).split("\r\n")

    assert max(len(line.encode()) for line in lines) <= 75
