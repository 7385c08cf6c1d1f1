from uuid import uuid4

from tests.chat.support import create_channel, post_reaction, send_file, send_message
from tests.huddles.support import join_huddle
from tests.support.api import read_json


async def create_channel_path(client, **options):
    return f"/channels/{(await create_channel(client, **options))['id']}"


async def create_message_id(client):
    return (await send_message(client, await create_channel(client)))["id"]


async def create_report_id(client):
    read_json(
        await client.post(
            f"/messages/{await create_message_id(client)}/reports", json={"reason": "Spam"}
        )
    )
    return (await client.list_items("/message-reports"))[0]["id"]


async def create_participant_path(client):
    return f"/huddle-participants/{await join_huddle(client, await create_channel(client))}"


async def build_list_channels_request(caller, foreign):
    await create_message_id(foreign)
    return caller.build_request("GET", "/channels")


async def build_create_channel_request(caller, foreign):
    return caller.build_request(
        "POST", "/channels", json={"name": "a", "isPrivate": True, "memberIds": [foreign.user_id]}
    )


async def build_open_direct_conversation_request(caller, foreign):
    return caller.build_request(
        "POST", "/direct-conversations", json={"userIds": [foreign.user_id]}
    )


async def build_get_channel_request(caller, foreign):
    return caller.build_request("GET", await create_channel_path(foreign))


async def build_update_channel_request(caller, foreign):
    return caller.build_request("PATCH", await create_channel_path(foreign), json={"name": "a"})


async def build_add_channel_members_request(caller, foreign):
    return [
        caller.build_request(
            "POST",
            f"{await create_channel_path(owner, private_members=[])}/members",
            json={"userIds": [added.user_id]},
        )
        for owner, added in [(foreign, caller), (caller, foreign)]
    ]


async def build_remove_channel_member_request(caller, foreign):
    return [
        caller.build_request(
            "DELETE",
            f"{await create_channel_path(owner, private_members=[])}/members/{foreign.user_id}",
        )
        for owner in (foreign, caller)
    ]


async def build_mark_channel_read_request(caller, foreign):
    return caller.build_request(
        "POST", f"{await create_channel_path(foreign)}/read", json={"lastReadNumber": 1}
    )


async def build_set_channel_muted_request(caller, foreign):
    return caller.build_request(
        "PUT", f"{await create_channel_path(foreign)}/mute", json={"isMuted": True}
    )


async def build_list_blocks_request(caller, foreign):
    return caller.build_request("GET", "/blocks")


async def build_block_member_request(caller, foreign):
    return caller.build_request("PUT", f"/blocks/{foreign.user_id}")


async def build_unblock_member_request(caller, foreign):
    return caller.build_request("DELETE", f"/blocks/{foreign.user_id}")


async def build_list_messages_request(caller, foreign):
    return [
        caller.build_request("GET", f"{await create_channel_path(foreign)}/messages"),
        caller.build_request(
            "GET",
            f"{await create_channel_path(caller)}/messages",
            params={"threadId": await create_message_id(foreign)},
        ),
    ]


async def build_create_message_request(caller, foreign):
    own_path = await create_channel_path(caller)
    cases = [
        (await create_channel_path(foreign), {}),
        (own_path, {"threadId": await create_message_id(foreign)}),
        (own_path, {"attachmentIds": [(await foreign.upload_file())["id"]]}),
    ]
    return [
        caller.build_request(
            "POST", f"{path}/messages", json={"clientId": str(uuid4()), "body": "Hello", **fields}
        )
        for path, fields in cases
    ]


async def build_list_channel_files_request(caller, foreign):
    message = await send_file(foreign, await create_channel(foreign))
    return caller.build_request("GET", f"/channels/{message['channelId']}/files")


async def build_get_message_request(caller, foreign):
    return caller.build_request("GET", f"/messages/{await create_message_id(foreign)}")


async def build_update_message_request(caller, foreign):
    return caller.build_request(
        "PATCH", f"/messages/{await create_message_id(foreign)}", json={"body": "Changed"}
    )


async def build_delete_message_request(caller, foreign):
    return caller.build_request("DELETE", f"/messages/{await create_message_id(foreign)}")


async def build_add_reaction_request(caller, foreign):
    return caller.build_request(
        "POST", f"/messages/{await create_message_id(foreign)}/reactions", json={"emoji": "👍"}
    )


async def build_remove_reaction_request(caller, foreign):
    message_id = await create_message_id(foreign)
    await post_reaction(foreign, {"id": message_id})
    return caller.build_request(
        "DELETE", f"/messages/{message_id}/reactions", params={"emoji": "👍"}
    )


async def build_mark_thread_read_request(caller, foreign):
    return caller.build_request("POST", f"/messages/{await create_message_id(foreign)}/thread/read")


async def build_report_message_request(caller, foreign):
    return caller.build_request(
        "POST", f"/messages/{await create_message_id(foreign)}/reports", json={"reason": "Spam"}
    )


async def build_list_message_reports_request(caller, foreign):
    await create_report_id(foreign)
    return caller.build_request("GET", "/message-reports")


async def build_dismiss_message_report_request(caller, foreign):
    return caller.build_request("DELETE", f"/message-reports/{await create_report_id(foreign)}")


async def build_list_live_huddles_request(caller, foreign):
    await create_participant_path(foreign)
    return caller.build_request("GET", "/huddles")


async def build_join_huddle_request(caller, foreign):
    return caller.build_request(
        "POST", f"{await create_channel_path(foreign)}/huddle/participants", json={}
    )


async def build_update_huddle_participant_request(caller, foreign):
    return caller.build_request(
        "PATCH", await create_participant_path(foreign), json={"isMuted": True}
    )


async def build_leave_huddle_request(caller, foreign):
    return caller.build_request("DELETE", await create_participant_path(foreign))
