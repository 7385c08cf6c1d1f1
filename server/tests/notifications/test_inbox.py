from uuid import UUID

from crewlane.core.record_types import RecordType
from crewlane.notifications.models import NotificationKind
from tests.notifications.support import notify_member, save_preferences
from tests.support.api import read_json


async def get_unread_count(client):
    counts = read_json(await client.get("/notifications/unread-counts"))["countsByWorkspaceId"]
    return counts.get(client.workspace_id, 0)


async def test_title_starts_with_the_actors_name(admin, member):
    await notify_member(member, actor_id=UUID(admin.user_id))

    [notification] = await member.list_items("/notifications")

    assert notification["title"] == "Ada Admin assigned you CTL-12"


async def test_actor_is_not_notified(admin):
    await notify_member(admin, actor_id=UUID(admin.user_id))

    assert await admin.list_items("/notifications") == []


async def test_inbox_pages_newest_first(admin):
    for body in "123":
        await notify_member(admin, body=body)

    assert [item["body"] for item in await admin.list_items("/notifications", limit=2)] == list(
        "321"
    )


async def test_muted_kind_is_not_stored(admin):
    await save_preferences(admin, muted_kinds=["ticket_assigned"])

    await notify_member(admin, NotificationKind.TICKET_ASSIGNED)
    await notify_member(admin, NotificationKind.TICKET_COMMENTED)

    assert [item["kind"] for item in await admin.list_items("/notifications")] == [
        "ticket_commented"
    ]


async def test_deduplication_key_notifies_once(admin):
    for _ in range(2):
        await notify_member(admin, deduplication_key="reminder")

    assert await get_unread_count(admin) == 1


async def test_member_without_the_role_gets_no_event(member):
    cursor = await member.get_last_sequence()

    await notify_member(member, record_type=RecordType.INVOICE)

    assert await member.list_events(cursor) == []


async def test_losing_a_role_hides_its_notifications(api, admin):
    member = await api.add_member(admin, roles=["finance"])
    await notify_member(member, record_type=RecordType.INVOICE)

    read_json(await admin.patch(f"/members/{member.user_id}", json={"dashboardRoles": []}))

    assert (await member.list_items("/notifications"), await get_unread_count(member)) == ([], 0)


async def test_admin_cannot_read_a_members_notification(admin, member):
    await notify_member(member)
    [notification] = await member.list_items("/notifications")

    assert (await admin.get(f"/notifications/{notification['id']}")).status_code == 404


async def test_reading_one_lowers_the_count_by_one(admin):
    await notify_member(admin)
    await notify_member(admin)
    notification, _ = await admin.list_items("/notifications")

    read_json(await admin.post(f"/notifications/{notification['id']}/read"))

    assert await get_unread_count(admin) == 1
