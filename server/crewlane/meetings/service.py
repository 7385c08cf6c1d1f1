from collections.abc import Collection
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid5

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.chat.access import get_conversation
from crewlane.core.clock import get_current_time
from crewlane.core.constraints import flush_or_raise
from crewlane.core.errors import ConflictError, InvalidInputError, PermissionDeniedError
from crewlane.meetings.access import check_not_cancelled, get_meeting, get_writable_meeting
from crewlane.meetings.action_items import list_action_items
from crewlane.meetings.announcements import (
    CANCELLATION,
    CHANGE,
    INVITATION,
    REMOVAL,
    announce_meeting,
)
from crewlane.meetings.events import record_meeting_change
from crewlane.meetings.models import Meeting, MeetingInvitee, Rsvp
from crewlane.meetings.notes import merge_notes
from crewlane.meetings.schemas import (
    MAX_MEETING_DURATION,
    MeetingCreate,
    MeetingResponse,
    MeetingUpdate,
)
from crewlane.notifications.models import Notification
from crewlane.notifications.service import delete_notifications
from crewlane.workspaces.access import get_active_memberships
from crewlane.workspaces.models import Membership

REMINDER_LEAD_TIME = timedelta(minutes=10)
CALENDAR_FIELDS = frozenset({"title", "starts_at", "ends_at", "agenda", "location"})


async def build_meeting_response(session: AsyncSession, meeting: Meeting) -> MeetingResponse:
    action_items = await list_action_items(session, meeting=meeting)
    return MeetingResponse.model_validate(
        {
            **meeting.model_dump(),
            "invitees": meeting.invitees,
            "invitee_ids": meeting.invitee_ids,
            "action_items": action_items,
        }
    )


async def create_meeting(
    session: AsyncSession, *, membership: Membership, request: MeetingCreate
) -> Meeting:
    meeting = Meeting(
        **request.model_dump(by_alias=False, exclude={"client_id", "invitee_ids"}),
        workspace_id=membership.workspace_id,
        created_by=membership.user_id,
    )
    if request.client_id is not None:
        meeting.id = uuid5(membership.user_id, str(request.client_id))
        if existing_meeting := await session.get(
            Meeting, {"workspace_id": meeting.workspace_id, "id": meeting.id}
        ):
            return existing_meeting
    _check_times(request.starts_at, request.ends_at)
    await _check_references(
        session,
        membership=membership,
        invitee_ids=request.invitee_ids,
        channel_id=request.channel_id,
    )
    _set_invitees(meeting, request.invitee_ids)
    _schedule_reminder(meeting)
    session.add(meeting)
    await flush_or_raise(
        session,
        ConflictError(
            f"meeting_id={meeting.id} exists", message="This meeting is already scheduled."
        ),
    )
    record_meeting_change(session, meeting)
    await announce_meeting(
        session,
        membership=membership,
        meeting=meeting,
        announcement=INVITATION,
        recipients=meeting.invitees,
    )
    return meeting


async def update_meeting(
    session: AsyncSession, *, membership: Membership, meeting_id: UUID, request: MeetingUpdate
) -> Meeting:
    meeting = await get_writable_meeting(session, membership=membership, meeting_id=meeting_id)
    changes = request.get_changes()
    base_notes = changes.pop("base_notes", meeting.notes)
    if "notes" in changes:
        changes["notes"] = merge_notes(
            base_notes=base_notes, stored_notes=meeting.notes, edited_notes=request.notes
        )
    values = {name: value for name, value in changes.items() if value != getattr(meeting, name)}
    invitee_ids = values.pop("invitee_ids", meeting.invitee_ids)
    _check_times(request.starts_at or meeting.starts_at, request.ends_at or meeting.ends_at)
    await _check_references(
        session,
        membership=membership,
        invitee_ids=set(invitee_ids) - set(meeting.invitee_ids),
        channel_id=values.get("channel_id"),
    )
    await _revise_meeting(
        session, membership=membership, meeting=meeting, values=values, invitee_ids=invitee_ids
    )
    return meeting


async def _revise_meeting(
    session: AsyncSession,
    *,
    membership: Membership,
    meeting: Meeting,
    values: dict[str, Any],
    invitee_ids: list[UUID],
) -> None:
    """Apply checked changes, and tell each invitee what they mean for them."""
    kept_invitees = [invitee for invitee in meeting.invitees if invitee.user_id in invitee_ids]
    removed_invitees = [
        invitee for invitee in meeting.invitees if invitee.user_id not in invitee_ids
    ]
    is_calendar_changed = not CALENDAR_FIELDS.isdisjoint(values)
    if is_calendar_changed or set(invitee_ids) != set(meeting.invitee_ids):
        meeting.revision += 1
    # Before the changes, which a removed invitee may no longer read.
    await _withdraw_invitations(
        session, membership=membership, meeting=meeting, invitees=removed_invitees
    )
    meeting.sqlmodel_update(values)
    added_invitees = _set_invitees(meeting, invitee_ids)
    if "starts_at" in values:
        _schedule_reminder(meeting)
        for invitee in kept_invitees:
            invitee.rsvp = _get_initial_rsvp(meeting, invitee.user_id)
    record_meeting_change(
        session, meeting, former_user_ids=[invitee.user_id for invitee in removed_invitees]
    )
    await announce_meeting(
        session,
        membership=membership,
        meeting=meeting,
        announcement=INVITATION,
        recipients=added_invitees,
    )
    if is_calendar_changed:
        await announce_meeting(
            session,
            membership=membership,
            meeting=meeting,
            announcement=CHANGE,
            recipients=kept_invitees,
        )


async def cancel_meeting(
    session: AsyncSession, *, membership: Membership, meeting_id: UUID
) -> Meeting:
    meeting = await get_writable_meeting(session, membership=membership, meeting_id=meeting_id)
    meeting.is_cancelled = True
    meeting.revision += 1
    meeting.reminder_due_at = None
    record_meeting_change(session, meeting)
    await announce_meeting(
        session,
        membership=membership,
        meeting=meeting,
        announcement=CANCELLATION,
        recipients=meeting.invitees,
    )
    return meeting


async def set_rsvp(
    session: AsyncSession, *, membership: Membership, meeting_id: UUID, rsvp: Rsvp
) -> Meeting:
    meeting = await get_meeting(
        session, membership=membership, meeting_id=meeting_id, for_update=True
    )
    check_not_cancelled(meeting)
    if membership.user_id not in meeting.invitee_ids:
        raise PermissionDeniedError(
            f"user_id={membership.user_id} is no invitee of meeting_id={meeting_id}",
            message="Only invitees can accept or decline.",
        )
    meeting.invitees[meeting.invitee_ids.index(membership.user_id)].rsvp = rsvp
    record_meeting_change(session, meeting)
    return meeting


def _check_times(starts_at: datetime, ends_at: datetime) -> None:
    detail = f"starts_at={starts_at} ends_at={ends_at}"
    if ends_at <= starts_at:
        raise InvalidInputError(detail, message="The end must be after the start.", field="endsAt")
    if ends_at - starts_at > MAX_MEETING_DURATION:
        raise InvalidInputError(
            detail,
            message=f"A meeting can last up to {MAX_MEETING_DURATION.days} days.",
            field="endsAt",
        )


async def _check_references(
    session: AsyncSession,
    *,
    membership: Membership,
    invitee_ids: Collection[UUID],
    channel_id: UUID | None,
) -> None:
    if invitee_ids:
        await get_active_memberships(
            session, workspace_id=membership.workspace_id, user_ids=invitee_ids, field="inviteeIds"
        )
    if channel_id is not None:
        await get_conversation(session, membership=membership, channel_id=channel_id)


def _set_invitees(meeting: Meeting, user_ids: list[UUID]) -> list[MeetingInvitee]:
    """Return the invitees that are new."""
    new_ids = [user_id for user_id in user_ids if user_id not in meeting.invitee_ids]
    next_position = meeting.invitees[-1].position + 1 if meeting.invitees else 0
    added_invitees = [
        MeetingInvitee(
            workspace_id=meeting.workspace_id,
            meeting_id=meeting.id,
            user_id=user_id,
            position=position,
            rsvp=_get_initial_rsvp(meeting, user_id),
        )
        for position, user_id in enumerate(new_ids, start=next_position)
    ]
    meeting.invitees = [
        invitee for invitee in meeting.invitees if invitee.user_id in user_ids
    ] + added_invitees
    return added_invitees


async def _withdraw_invitations(
    session: AsyncSession,
    *,
    membership: Membership,
    meeting: Meeting,
    invitees: list[MeetingInvitee],
) -> None:
    guests = [invitee for invitee in invitees if invitee.user_id != meeting.created_by]
    if guests:
        await announce_meeting(
            session, membership=membership, meeting=meeting, announcement=REMOVAL, recipients=guests
        )
        await delete_notifications(
            session,
            col(Notification.record_id) == meeting.id,
            col(Notification.recipient_id).in_([guest.user_id for guest in guests]),
            workspace_id=meeting.workspace_id,
        )


def _get_initial_rsvp(meeting: Meeting, user_id: UUID) -> Rsvp:
    return Rsvp.ACCEPTED if user_id == meeting.created_by else Rsvp.PENDING


def _schedule_reminder(meeting: Meeting) -> None:
    is_upcoming = meeting.starts_at > get_current_time()
    meeting.reminder_due_at = meeting.starts_at - REMINDER_LEAD_TIME if is_upcoming else None
