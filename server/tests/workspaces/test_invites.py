import asyncio

from tests.accounts.support import advance_clock
from tests.support.api import generate_email, read_json


async def post_code(client, code):
    return await client.post("/invites/accept", json={"code": code})


async def test_code_ignores_case_and_spaces(api, admin):
    code = (await admin.create_invite())["code"].lower()

    response = await post_code(await api.create_user(), f" {code[:4]} {code[4:]} ")

    assert read_json(response)["id"] == admin.workspace_id


async def test_code_entered_by_two_people_at_once_admits_one(api, admin):
    invite = await admin.create_invite()
    clients = [await api.create_user(), await api.create_user()]

    responses = await asyncio.gather(*(post_code(client, invite["code"]) for client in clients))

    accepted, refused = sorted(responses, key=lambda response: response.status_code)
    assert (accepted.status_code, refused.json()["code"]) == (200, "invite_already_used")


async def test_code_expires_after_seven_days(api, admin):
    invite = await admin.create_invite()

    with advance_clock(days=7, seconds=1):
        response = await post_code(await api.create_user(), invite["code"])

    assert response.json()["code"] == "invite_expired"


async def test_resend_renews_an_expired_invite(api, admin):
    invite = await admin.create_invite()

    with advance_clock(days=8):
        read_json(await admin.post(f"/invites/{invite['id']}/resend"))
        response = await post_code(await api.create_user(), invite["code"])

    assert response.status_code == 200


async def test_revoked_code_is_refused(api, admin):
    invite = await admin.create_invite()
    read_json(await admin.delete(f"/invites/{invite['id']}"))

    response = await post_code(await api.create_user(), invite["code"])

    assert response.json()["code"] == "invite_not_found"


async def test_existing_member_does_not_consume_a_code(api, admin, member):
    invite = await admin.create_invite()

    assert (await post_code(member, invite["code"])).json()["code"] == "already_member"
    assert (await post_code(await api.create_user(), invite["code"])).status_code == 200


async def test_code_attempts_are_rate_limited(api):
    client = await api.create_user()

    statuses = [(await post_code(client, "AAAAAAAA")).status_code for _ in range(11)]

    assert statuses == [404] * 10 + [429]


async def test_invite_mail_contains_the_code(api, admin):
    invite = await admin.create_invite()

    [mail] = await api.list_mail(invite["email"])

    assert invite["code"] in mail.get_body(["plain"]).get_content()


async def test_batch_creates_one_invite_for_each_distinct_address(admin):
    emails = ["ines@crewlane.example", "INES@crewlane.example", "kofi@crewlane.example"]

    read_json(await admin.post("/invites/batch", json={"emails": emails, "dashboardRoles": []}))

    pending_emails = sorted(invite["email"] for invite in await admin.list_items("/invites"))
    assert pending_emails == ["ines@crewlane.example", "kofi@crewlane.example"]


async def test_inviting_a_member_gets_a_field_error(admin, member):
    response = await admin.post("/invites", json={"email": member.email})

    assert response.json()["fieldErrors"] == {"email": f"{member.email} is already a member."}


async def test_member_cannot_invite(member):
    assert (await member.post("/invites", json={"email": generate_email()})).status_code == 403


async def test_member_cannot_list_invites(member):
    assert (await member.get("/invites")).status_code == 403


async def test_demoting_an_admin_revokes_their_invites(api, admin):
    other_admin = await api.add_member(admin, is_admin=True)
    await other_admin.create_invite()

    read_json(await admin.patch(f"/members/{other_admin.user_id}", json={"isAdmin": False}))

    assert await admin.list_items("/invites") == []
