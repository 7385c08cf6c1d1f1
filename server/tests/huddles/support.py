from tests.support.api import read_json


async def post_participant(client, channel):
    return await client.post(f"/channels/{channel['id']}/huddle/participants", json={})


async def join_huddle(client, channel):
    """Return the caller's participant id."""
    return read_json(await post_participant(client, channel))["participantId"]


async def list_participants(client):
    return [
        participant
        for huddle in await client.list_items("/huddles")
        for participant in huddle["participants"]
    ]


async def list_participant_ids(client):
    return [participant["id"] for participant in await list_participants(client)]
