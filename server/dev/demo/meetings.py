from datetime import datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel import select

from crewlane.chat.models import Channel
from crewlane.core.clock import get_today
from crewlane.meetings.action_items import create_action_item
from crewlane.meetings.models import Rsvp
from crewlane.meetings.schemas import ActionItemCreate, MeetingCreate, MeetingUpdate
from crewlane.meetings.service import create_meeting, set_rsvp, update_meeting
from dev.demo.company import DEMO_TIME_ZONE, DemoCompany

# Days from today, start, minutes, title, organiser and invitees, agenda.
MEETINGS = [
    (
        -7,
        "14:00",
        60,
        "Spring catalogue kickoff",
        ["elena", "maya", "noor"],
        ["Range", "Photo shoot"],
    ),
    (-2, "09:30", 30, "Weekly leadership", ["maya", "elena", "priya"], ["Cash", "Hiring"]),
    (
        -1,
        "10:00",
        60,
        "Pairing retrospective",
        ["maya", "priya", "jonas"],
        ["What failed in the showroom", "What we change"],
    ),
    (-1, "15:00", 30, "Supplier call", ["tomas", "maya"], ["LED driver lead time"]),
    (
        0,
        "10:00",
        60,
        "Firmware 2.4 review",
        ["priya", "maya", "jonas"],
        ["Test results", "Open pairing faults", "Release date"],
    ),
    (
        0,
        "13:30",
        30,
        "Alder & Finch pricing",
        ["maya", "elena", "tomas"],
        ["Volume discount", "Delivery dates"],
    ),
    (
        0,
        "16:00",
        30,
        "Weekly stock check",
        ["maya", "tomas", "sam", "elena"],
        ["Low stock", "Incoming orders", "Returns", "Showroom samples"],
    ),
    (
        1,
        "11:00",
        60,
        "Q2 forecast",
        ["elena", "maya", "priya", "tomas"],
        ["Pipeline", "Renewals", "Stock budget", "Hiring", "Risks"],
    ),
    (2, "15:00", 45, "Cycle 14 demo", ["priya", "maya", "jonas", "sam"], ["Rooms", "Scenes"]),
]
RECORDED_TITLE = "Pairing retrospective"
RECORDED_NOTES = (
    "Both failures were on weak Wi-Fi."
    " We ship the retry in this cycle and test in the far corner from now on."
)
ACTION_ITEMS = [
    ("Add a weak-signal case to the test bench", "jonas"),
    ("Tell the beta group about the fix", "priya"),
]


async def seed_meetings(company: DemoCompany) -> None:
    today = get_today(DEMO_TIME_ZONE)
    async with company.act_as("maya") as (session, _membership):
        channel_id = (
            await session.exec(select(Channel.id).where(Channel.name == "product"))
        ).first()
    for day_offset, start, minutes, title, (organiser, *invitees), agenda in MEETINGS:
        starts_at = datetime.combine(
            today + timedelta(days=day_offset), time.fromisoformat(start), ZoneInfo(DEMO_TIME_ZONE)
        )
        is_remote = organiser == "priya"
        request = MeetingCreate(
            title=title,
            starts_at=starts_at,
            ends_at=starts_at + timedelta(minutes=minutes),
            agenda=agenda,
            invitee_ids=[company.user_ids[login] for login in invitees],
            location="" if is_remote else "Showroom",
            channel_id=channel_id if is_remote else None,
        )
        async with company.act_as(organiser, at=starts_at - timedelta(days=3)) as (
            session,
            membership,
        ):
            meeting = await create_meeting(session, membership=membership, request=request)
        for login in invitees[:-1]:
            async with company.act_as(login) as (session, membership):
                await set_rsvp(
                    session, membership=membership, meeting_id=meeting.id, rsvp=Rsvp.ACCEPTED
                )
        if title == RECORDED_TITLE:
            await _record_outcome(company, meeting.id)


async def _record_outcome(company: DemoCompany, meeting_id: UUID) -> None:
    async with company.act_as("maya") as (session, membership):
        await update_meeting(
            session,
            membership=membership,
            meeting_id=meeting_id,
            request=MeetingUpdate(notes=RECORDED_NOTES),
        )
        for title, login in ACTION_ITEMS:
            await create_action_item(
                session,
                membership=membership,
                meeting_id=meeting_id,
                request=ActionItemCreate(title=title, assignee_id=company.user_ids[login]),
            )
