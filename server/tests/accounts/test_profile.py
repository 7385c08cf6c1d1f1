from io import BytesIO
from uuid import UUID

from PIL import Image

from crewlane.accounts.models import User
from crewlane.files.tasks import process_storage_deletions
from crewlane.profiles.service import save_avatar
from tests.accounts.support import (
    advance_clock,
    create_photo,
    read_mailed_code,
    sign_up,
    upload_avatar,
)
from tests.support.api import generate_email, read_json


async def test_mailed_code_verifies_the_address(api):
    client = await sign_up(api)
    read_json(await client.post("/account/email/verification-codes"))

    response = await client.post(
        "/account/email/verify", json={"code": await read_mailed_code(api, client.email)}
    )

    assert read_json(response)["isEmailVerified"] is True


async def test_changed_email_is_unverified(admin):
    account = read_json(await admin.put("/account/email", json={"email": generate_email()}))

    assert account["isEmailVerified"] is False


async def test_code_for_the_old_address_does_not_verify_the_new_one(api, admin):
    read_json(await admin.post("/account/email/verification-codes"))
    code = await read_mailed_code(api, admin.email)
    read_json(await admin.put("/account/email", json={"email": generate_email()}))

    response = await admin.post("/account/email/verify", json={"code": code})

    assert response.json()["code"] == "invalid_code"


async def test_email_of_another_account_is_refused(admin, member):
    response = await member.put("/account/email", json={"email": admin.email})

    assert response.json()["code"] == "email_already_registered"


async def test_new_name_is_announced_to_the_workspace(admin, member):
    cursor = await admin.get_last_sequence()

    read_json(await member.put("/account/profile", json={"displayName": "Benedict Member"}))

    assert [event["type"] for event in await admin.list_events(cursor)] == ["member.changed"]


async def test_avatar_is_scaled_down(admin):
    account = await upload_avatar(admin)

    assert Image.open(BytesIO((await admin.get(account["avatarUrl"])).content)).size == (400, 400)


async def test_replaced_avatar_is_no_longer_served(admin):
    previous_url = (await upload_avatar(admin))["avatarUrl"]

    await upload_avatar(admin)

    assert (await admin.get(previous_url)).status_code == 404


async def test_avatar_must_be_an_image(admin):
    response = await admin.post("/account/avatar", files={"file": b"<svg/>"})

    assert response.json()["fieldErrors"] == {"file": "Choose a JPEG or PNG photo."}


async def test_worker_deletes_the_avatar_of_a_rolled_back_upload(api, admin, settings):
    async with api.runtime.begin_unscoped_transaction() as session:
        user = await session.get_one(User, UUID(admin.user_id))
        await save_avatar(
            session,
            storage=api.runtime.services.file_storage,
            user=user,
            content=BytesIO(create_photo()),
        )
        avatar_path = settings.file_storage_directory / "avatars" / str(user.avatar_id)
        await session.rollback()

    with advance_clock(hours=2):
        await process_storage_deletions(api.runtime)

    assert not avatar_path.exists()
