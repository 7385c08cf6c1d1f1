import asyncio

import pytest

from crewlane.meetings.notes import merge_notes
from tests.meetings.support import update_meeting
from tests.support.api import read_json


@pytest.mark.parametrize(
    ("stored_notes", "edited_notes", "expected"),
    [
        pytest.param("A\nB", "B", "B", id="no other change"),
        pytest.param("A\nB\nC", "A\nB\nD", "A\nB\nC\nD", id="both append"),
        pytest.param("A1\nB", "A\nB2", "A1\nB2", id="different lines"),
        pytest.param("A\nB1", "A\nB2", "A\nB1\nB2", id="same line"),
        pytest.param("A", "A\nB2", "A\nB2", id="deleted and rewritten"),
        pytest.param("B", "A\nB\nC", "B\nC", id="deleted and untouched"),
        pytest.param("A\nB\nC\nD", "A\nB\nD", "A\nB\nC\nD", id="resent"),
    ],
)
def test_merge_keeps_the_changes_of_both_sides(stored_notes, edited_notes, expected):
    notes = merge_notes(base_notes="A\nB", stored_notes=stored_notes, edited_notes=edited_notes)

    assert notes == expected


async def test_concurrent_saves_keep_both_texts(admin, meeting):
    texts = ["Order lamps", "Ship on Friday"]

    await asyncio.gather(
        *(update_meeting(admin, meeting, notes=text, baseNotes="") for text in texts)
    )

    notes = read_json(await admin.get(f"/meetings/{meeting['id']}"))["notes"]
    assert sorted(notes.splitlines()) == texts


async def test_merge_beyond_the_length_limit_gets_a_field_error(admin, meeting):
    await update_meeting(admin, meeting, notes="a" * 15_000)

    response = await admin.patch(
        f"/meetings/{meeting['id']}", json={"notes": "b" * 15_000, "baseNotes": ""}
    )

    assert list(response.json()["fieldErrors"]) == ["notes"]
