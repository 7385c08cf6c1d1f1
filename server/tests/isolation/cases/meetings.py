from tests.board.support import create_project
from tests.chat.support import create_channel
from tests.meetings.support import (
    build_meeting_body,
    build_times,
    create_action_item,
    create_meeting,
)


async def create_meeting_path(client):
    return f"/meetings/{(await create_meeting(client, client))['id']}"


async def create_action_item_path(client):
    item = await create_action_item(client, await create_meeting(client, client))
    return f"/action-items/{item['id']}"


async def list_foreign_fields(foreign):
    return [{"inviteeIds": [foreign.user_id]}, {"channelId": (await create_channel(foreign))["id"]}]


async def build_list_meetings_request(caller, foreign):
    await create_meeting_path(foreign)
    return caller.build_request("GET", "/meetings")


async def build_create_meeting_request(caller, foreign):
    return [
        caller.build_request("POST", "/meetings", json=build_meeting_body(caller, **fields))
        for fields in await list_foreign_fields(foreign)
    ]


async def build_get_booked_members_request(caller, foreign):
    meeting = await create_meeting(foreign, foreign)
    return [
        caller.build_request("GET", "/meetings/booked-members", params={**build_times(), **params})
        for params in ({}, {"ignoredMeetingId": meeting["id"]})
    ]


async def build_get_meeting_request(caller, foreign):
    return caller.build_request("GET", await create_meeting_path(foreign))


async def build_update_meeting_request(caller, foreign):
    own_path = await create_meeting_path(caller)
    return [
        caller.build_request("PATCH", await create_meeting_path(foreign), json={"title": "A"}),
        *(
            caller.build_request("PATCH", own_path, json=fields)
            for fields in await list_foreign_fields(foreign)
        ),
    ]


async def build_cancel_meeting_request(caller, foreign):
    return caller.build_request("POST", f"{await create_meeting_path(foreign)}/cancel")


async def build_set_meeting_rsvp_request(caller, foreign):
    return caller.build_request(
        "PUT", f"{await create_meeting_path(foreign)}/rsvp", json={"rsvp": "declined"}
    )


async def build_download_calendar_file_request(caller, foreign):
    return caller.build_request("GET", f"{await create_meeting_path(foreign)}/calendar-file")


async def build_create_action_item_request(caller, foreign):
    return [
        caller.build_request(
            "POST",
            f"{await create_meeting_path(owner)}/action-items",
            json={"title": "A", "assigneeId": assignee.user_id},
        )
        for owner, assignee in [(foreign, caller), (caller, foreign)]
    ]


async def build_update_action_item_request(caller, foreign):
    return [
        caller.build_request(
            "PATCH", await create_action_item_path(owner), json={"assigneeId": assignee.user_id}
        )
        for owner, assignee in [(foreign, caller), (caller, foreign)]
    ]


async def build_delete_action_item_request(caller, foreign):
    return caller.build_request("DELETE", await create_action_item_path(foreign))


async def build_convert_action_item_request(caller, foreign):
    return [
        caller.build_request(
            "POST",
            f"{await create_action_item_path(item_owner)}/convert",
            json={"projectId": (await create_project(project_owner))["id"]},
        )
        for item_owner, project_owner in [(foreign, caller), (caller, foreign)]
    ]
