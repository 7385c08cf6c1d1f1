from tests.chat.support import create_channel, send_message


async def build_search_records_request(caller, foreign):
    channel = await create_channel(foreign)
    await send_message(foreign, channel, "Zephyr")
    return [
        caller.build_request("GET", "/search?query=zephyr"),
        caller.build_request("GET", f"/search?query=zephyr&channelId={channel['id']}"),
    ]
