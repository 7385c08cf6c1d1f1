import re
from uuid import UUID

from crewlane.notifications.tasks import mail_unread_notifications
from tests.accounts.support import advance_clock
from tests.notifications.support import notify_member, save_preferences
from tests.support.api import generate_email, read_json


async def list_digests(api, email):
    with advance_clock(minutes=16):
        await mail_unread_notifications(api.runtime)
        return [mail for mail in await api.list_mail(email) if mail["Subject"].startswith("Ops:")]


async def test_unread_notifications_are_mailed_once_as_one_digest(api, admin):
    await notify_member(admin)
    await notify_member(admin)
    await list_digests(api, admin.email)

    [digest] = await list_digests(api, admin.email)

    assert digest["Subject"] == "Ops: 2 unread notifications"


async def test_read_notification_is_not_mailed(api, admin):
    await notify_member(admin)
    read_json(await admin.post("/notifications/read"))

    assert await list_digests(api, admin.email) == []


async def test_digest_can_be_turned_off(api, admin):
    await save_preferences(admin, is_mail_enabled=False)
    await notify_member(admin)

    assert await list_digests(api, admin.email) == []


async def test_unverified_address_gets_no_digest(api, admin):
    email = generate_email()
    read_json(await admin.put("/account/email", json={"email": email}))
    await notify_member(admin)

    assert await list_digests(api, email) == []


async def test_digest_shows_the_area_title_and_text_of_a_notification(api, admin, member):
    await notify_member(admin, actor_id=UUID(member.user_id))

    [digest] = await list_digests(api, admin.email)

    assert re.findall(r"<p .*?>(.*)</p>", digest.get_body(["html"]).get_content()) == [
        "You have 1 unread notification in Ops.",
        "Board",
        "Ben Member assigned you CTL-12",
        "Retry pairing",
    ]


async def test_digest_links_to_a_page_that_opens_the_inbox(api, admin, visitor):
    await notify_member(admin)
    [digest] = await list_digests(api, admin.email)

    page = await visitor.get(re.search(r"http\S+", digest.get_body(["plain"]).get_content())[0])

    assert f"com.crewlane.app://inbox/{admin.workspace_id}" in page.text
