from uuid import uuid4

from tests.support.api import read_json


async def create_channel(admin, name=None, *, private_members=None):
    """Create a public channel, or a private one if `private_members` is a list."""
    body = {
        "name": name or uuid4().hex,
        "isPrivate": private_members is not None,
        "memberIds": [member.user_id for member in private_members or []],
    }
    return read_json(await admin.post("/channels", json=body))


async def post_direct_conversation(client, *others):
    return await client.post(
        "/direct-conversations", json={"userIds": [other.user_id for other in others]}
    )


async def open_direct_conversation(client, *others):
    return read_json(await post_direct_conversation(client, *others))


async def get_channel(client, channel):
    return read_json(await client.get(f"/channels/{channel['id']}"))


async def update_channel(admin, channel, **changes):
    return read_json(await admin.patch(f"/channels/{channel['id']}", json=changes))


async def remove_from_channel(client, channel, member):
    return await client.delete(f"/channels/{channel['id']}/members/{member.user_id}")


async def post_message(client, channel, body="Hello", **fields):
    return await client.post(
        f"/channels/{channel['id']}/messages",
        json={"clientId": str(uuid4()), "body": body, **fields},
    )


async def send_message(client, channel, body="Hello", **fields):
    return read_json(await post_message(client, channel, body, **fields))


async def send_file(client, channel, name="report.pdf", **fields):
    file = await client.upload_file(name)
    return await send_message(client, channel, "", attachmentIds=[file["id"]], **fields)


async def edit_message(client, message, body):
    return await client.patch(f"/messages/{message['id']}", json={"body": body})


async def delete_message(client, message):
    return read_json(await client.delete(f"/messages/{message['id']}"))


async def post_reaction(client, message, emoji="👍"):
    return await client.post(f"/messages/{message['id']}/reactions", json={"emoji": emoji})


async def list_messages(client, channel, **params):
    return await client.list_items(f"/channels/{channel['id']}/messages", **params)


async def list_bodies(client, channel, **params):
    """Return the texts, oldest first."""
    return [message["body"] for message in await list_messages(client, channel, **params)][::-1]


async def mark_read(client, message):
    body = {"lastReadNumber": message["number"]}
    read_json(await client.post(f"/channels/{message['channelId']}/read", json=body))


def format_mention(client):
    return f"<@{client.user_id}>"
