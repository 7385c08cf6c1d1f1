from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from crewlane.core.schemas import Instant
from crewlane.http.dependencies import CurrentMembership, RequestedPage, WorkspaceSession
from crewlane.http.responses import create_download_response, describe_download
from crewlane.meetings import access, action_items, schedule, service
from crewlane.meetings.calendar_file import build_calendar_file, load_participants
from crewlane.meetings.schemas import (
    ActionItemConversion,
    ActionItemCreate,
    ActionItemResponse,
    ActionItemUpdate,
    BookedMembers,
    MeetingCreate,
    MeetingPage,
    MeetingResponse,
    MeetingUpdate,
    RsvpRequest,
)

router = APIRouter(tags=["meetings"])


@router.get("/meetings")
async def list_meetings(
    membership: CurrentMembership,
    session: WorkspaceSession,
    page: RequestedPage,
    ends_after: Annotated[Instant | None, Query(alias="endsAfter")] = None,
    starts_before: Annotated[Instant | None, Query(alias="startsBefore")] = None,
    is_latest_first: Annotated[bool, Query(alias="isLatestFirst")] = False,
) -> MeetingPage:
    return await schedule.list_meetings(
        session,
        membership=membership,
        ends_after=ends_after,
        starts_before=starts_before,
        is_latest_first=is_latest_first,
        page=page,
    )


@router.post("/meetings", status_code=201)
async def create_meeting(
    request: MeetingCreate, membership: CurrentMembership, session: WorkspaceSession
) -> MeetingResponse:
    meeting = await service.create_meeting(session, membership=membership, request=request)
    return await service.build_meeting_response(session, meeting)


@router.get("/meetings/booked-members")
async def get_booked_members(
    membership: CurrentMembership,
    session: WorkspaceSession,
    starts_at: Annotated[Instant, Query(alias="startsAt")],
    ends_at: Annotated[Instant, Query(alias="endsAt")],
    ignored_meeting_id: Annotated[UUID | None, Query(alias="ignoredMeetingId")] = None,
) -> BookedMembers:
    user_ids = await schedule.list_booked_user_ids(
        session,
        membership=membership,
        starts_at=starts_at,
        ends_at=ends_at,
        ignored_meeting_id=ignored_meeting_id,
    )
    return BookedMembers(user_ids=user_ids)


@router.get("/meetings/{meeting_id}")
async def get_meeting(
    meeting_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> MeetingResponse:
    meeting = await access.get_meeting(session, membership=membership, meeting_id=meeting_id)
    return await service.build_meeting_response(session, meeting)


@router.patch("/meetings/{meeting_id}")
async def update_meeting(
    meeting_id: UUID,
    request: MeetingUpdate,
    membership: CurrentMembership,
    session: WorkspaceSession,
) -> MeetingResponse:
    meeting = await service.update_meeting(
        session, membership=membership, meeting_id=meeting_id, request=request
    )
    return await service.build_meeting_response(session, meeting)


@router.post("/meetings/{meeting_id}/cancel")
async def cancel_meeting(
    meeting_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> MeetingResponse:
    meeting = await service.cancel_meeting(session, membership=membership, meeting_id=meeting_id)
    return await service.build_meeting_response(session, meeting)


@router.put("/meetings/{meeting_id}/rsvp")
async def set_meeting_rsvp(
    meeting_id: UUID, request: RsvpRequest, membership: CurrentMembership, session: WorkspaceSession
) -> MeetingResponse:
    meeting = await service.set_rsvp(
        session, membership=membership, meeting_id=meeting_id, rsvp=request.rsvp
    )
    return await service.build_meeting_response(session, meeting)


@router.get(
    "/meetings/{meeting_id}/calendar-file",
    response_class=Response,
    responses=describe_download("text/calendar"),
)
async def download_calendar_file(
    meeting_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> Response:
    meeting = await access.get_meeting(session, membership=membership, meeting_id=meeting_id)
    users = await load_participants(session, meeting=meeting)
    content = build_calendar_file(meeting, invitees=meeting.invitees, users=users)
    return create_download_response(
        content, file_name=f"{meeting.title}.ics", media_type="text/calendar"
    )


@router.post("/meetings/{meeting_id}/action-items", status_code=201)
async def create_action_item(
    meeting_id: UUID,
    request: ActionItemCreate,
    membership: CurrentMembership,
    session: WorkspaceSession,
) -> ActionItemResponse:
    return await action_items.create_action_item(
        session, membership=membership, meeting_id=meeting_id, request=request
    )


@router.patch("/action-items/{item_id}")
async def update_action_item(
    item_id: UUID,
    request: ActionItemUpdate,
    membership: CurrentMembership,
    session: WorkspaceSession,
) -> ActionItemResponse:
    return await action_items.update_action_item(
        session, membership=membership, item_id=item_id, request=request
    )


@router.delete("/action-items/{item_id}", status_code=204)
async def delete_action_item(
    item_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> None:
    await action_items.delete_action_item(session, membership=membership, item_id=item_id)


@router.post("/action-items/{item_id}/convert")
async def convert_action_item(
    item_id: UUID,
    request: ActionItemConversion,
    membership: CurrentMembership,
    session: WorkspaceSession,
) -> ActionItemResponse:
    return await action_items.convert_action_item(
        session, membership=membership, item_id=item_id, project_id=request.project_id
    )
