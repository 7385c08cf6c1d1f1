from tests.notifications.support import notify_member

UNSCOPED_OPERATIONS = {
    "count_unread_notifications": "filters by the session's user",
    "register_push_token": "concerns the caller's own session",
}


async def create_notification_id(client):
    await notify_member(client)
    return (await client.list_items("/notifications"))[0]["id"]


async def build_list_notifications_request(caller, foreign):
    await notify_member(foreign)
    return caller.build_request("GET", "/notifications")


async def build_mark_all_notifications_read_request(caller, foreign):
    await notify_member(foreign)
    return caller.build_request("POST", "/notifications/read")


async def build_get_notification_request(caller, foreign):
    return caller.build_request("GET", f"/notifications/{await create_notification_id(foreign)}")


async def build_mark_notification_read_request(caller, foreign):
    notification_id = await create_notification_id(foreign)
    return caller.build_request("POST", f"/notifications/{notification_id}/read")


async def build_get_notification_preferences_request(caller, foreign):
    return caller.build_request("GET", "/notification-preferences")


async def build_save_notification_preferences_request(caller, foreign):
    body = {"mutedKinds": ["mention"], "isMailEnabled": False}
    return caller.build_request("PUT", "/notification-preferences", json=body)
