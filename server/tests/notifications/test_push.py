from tests.notifications.support import notify_member
from tests.support.api import read_json


async def list_pushes(api, token):
    await api.run_deferred_tasks()
    return [
        message for device, message in api.runtime.services.push_sender.pushes if device == token
    ]


async def test_push_names_the_workspace_and_the_notification(api, admin):
    read_json(await admin.put("/push-token", json={"token": admin.user_id}))
    await notify_member(admin)
    [notification] = await admin.list_items("/notifications")

    [push] = await list_pushes(api, admin.user_id)

    assert (str(push.workspace_id), str(push.notification_id)) == (
        admin.workspace_id,
        notification["id"],
    )


async def test_device_taken_over_by_another_user_gets_no_push(api, admin, member):
    for client in (admin, member):
        read_json(await client.put("/push-token", json={"token": admin.user_id}))

    await notify_member(admin)

    assert await list_pushes(api, admin.user_id) == []
