from datetime import timedelta

import pytest

from crewlane.meetings.tasks import send_meeting_reminders
from tests.accounts.support import sign_up
from tests.meetings.support import (
    build_times,
    cancel_meeting,
    create_meeting,
    parse_event,
    set_rsvp,
    update_meeting,
)


async def list_calendar_mail(api, client):
    """Return the subject, iCalendar method and SEQUENCE of each mail with a calendar file."""
    return [
        (message["Subject"], part.get_param("method"), parse_event(part.get_content())["sequence"])
        for message in await api.list_mail(client.email)
        for part in message.iter_attachments()
    ]


async def count_reminders(api, client):
    await send_meeting_reminders(api.runtime)
    return sum(
        item["kind"] == "meeting_reminder" for item in await client.list_items("/notifications")
    )


async def test_invitation_change_and_cancellation_are_mailed(api, admin, member, meeting):
    await update_meeting(admin, meeting, location="Showroom")
    await cancel_meeting(admin, meeting)

    assert await list_calendar_mail(api, member) == [
        ("Invitation: Planning", "REQUEST", 0),
        ("Updated: Planning", "REQUEST", 1),
        ("Cancelled: Planning", "CANCEL", 2),
    ]


async def test_notes_send_no_mail(api, admin, member, meeting):
    await update_meeting(admin, meeting, notes="Agreed", title=meeting["title"])

    assert len(await list_calendar_mail(api, member)) == 1


async def test_replaced_invitee_gets_a_cancellation_without_the_new_content(
    api, admin, member, colleague, meeting
):
    await update_meeting(admin, meeting, title="Private", inviteeIds=[colleague.user_id])

    assert (await list_calendar_mail(api, member))[-1] == ("Cancelled: Planning", "CANCEL", 1)
    assert await list_calendar_mail(api, colleague) == [("Invitation: Private", "REQUEST", 1)]
    assert await member.list_items("/notifications") == []


async def test_invited_admin_is_mailed_their_own_change(api, admin, member):
    meeting = await create_meeting(member, admin)

    await update_meeting(admin, meeting, location="Showroom")

    assert (await list_calendar_mail(api, admin))[-1] == ("Updated: Planning", "REQUEST", 1)


async def test_handover_mails_the_new_organiser_to_the_remaining_participants(
    api, admin, member, colleague
):
    await create_meeting(member, admin)

    await admin.delete(f"/members/{member.user_id}", params={"successorId": colleague.user_id})

    for client in (admin, colleague):
        [attachment] = (await api.list_mail(client.email))[-1].iter_attachments()
        event = parse_event(attachment.get_content())
        assert (event["organizer"], event["sequence"]) == (f"mailto:{colleague.email}", 1)


async def test_handover_mails_nothing_to_the_removed_organiser(api, admin, member):
    await create_meeting(member, member)

    await admin.delete(f"/members/{member.user_id}", params={"successorId": admin.user_id})

    assert await list_calendar_mail(api, member) == []


async def test_unverified_address_gets_no_mail(api, admin):
    invitee = await sign_up(api)
    await api.join_workspace(invitee, admin)

    await create_meeting(admin, invitee)

    assert await list_calendar_mail(api, invitee) == []


async def test_recording_a_past_meeting_sends_nothing(api, admin, member):
    await create_meeting(admin, member, **build_times(timedelta(days=-1)))

    assert await list_calendar_mail(api, member) == []


@pytest.mark.parametrize(("minutes", "expected_count"), [(15, 0), (10, 1)])
async def test_reminder_comes_once_ten_minutes_before(api, admin, member, minutes, expected_count):
    await create_meeting(admin, member, **build_times(timedelta(minutes=minutes)))

    assert [await count_reminders(api, client) for client in (admin, member)] == [
        expected_count
    ] * 2


async def test_invitee_who_declined_gets_no_reminder(api, admin, member):
    meeting = await create_meeting(admin, member, **build_times(timedelta(minutes=10)))
    await set_rsvp(member, meeting, "declined")

    assert await count_reminders(api, member) == 0


async def test_cancelled_meeting_has_no_reminder(api, admin, member):
    await cancel_meeting(
        admin, await create_meeting(admin, member, **build_times(timedelta(minutes=10)))
    )

    assert await count_reminders(api, member) == 0
