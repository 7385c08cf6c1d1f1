from tests.accounts.support import advance_clock, post_sign_in, post_sign_up, sign_in, sign_up
from tests.support.api import generate_email, read_json


async def test_sign_up_returns_a_working_session(api):
    client = await sign_up(api, displayName="  Maya Okafor ")

    assert read_json(await client.get("/account"))["displayName"] == "Maya Okafor"


async def test_sign_in_ignores_case_and_spaces_in_the_email(api):
    client = await sign_up(api)

    second_device = await sign_in(api, f" {client.email.upper()} ")

    assert second_device.user_id == client.user_id


async def test_sign_up_refuses_a_registered_email(api, admin):
    response = await post_sign_up(api.create_client(), email=admin.email.upper())

    assert (response.status_code, response.json()["code"]) == (409, "email_already_registered")


async def test_sign_up_reports_each_invalid_field(api):
    response = await post_sign_up(
        api.create_client(), email="maya", password="abc", displayName=" "
    )

    assert response.json()["fieldErrors"] == {
        "displayName": "This is required.",
        "email": "Enter a valid email address.",
        "password": "Use at least 8 characters.",
    }


async def test_wrong_password_and_unknown_email_get_the_same_response(api):
    client = await sign_up(api)

    wrong_password = await post_sign_in(client, client.email, "wrong password")
    unknown_email = await post_sign_in(client, generate_email())

    assert wrong_password.status_code == unknown_email.status_code == 401
    assert wrong_password.json() == unknown_email.json()


async def test_sign_in_is_rate_limited_after_ten_failures(api):
    client = await sign_up(api)
    for _ in range(10):
        await post_sign_in(api.create_client(), client.email, "wrong password")

    response = await post_sign_in(client, client.email)

    assert response.status_code == 429
    assert 0 < int(response.headers["Retry-After"]) <= 900


async def test_sign_out_keeps_other_devices_signed_in(api):
    first_device = await sign_up(api)
    second_device = await sign_in(api, first_device.email)

    read_json(await first_device.post("/auth/sign-out"))

    assert (await second_device.get("/account")).status_code == 200


async def test_expired_token_is_refused(admin):
    with advance_clock(days=181):
        assert (await admin.get("/account")).status_code == 401


async def test_token_with_another_signature_is_refused(admin, member):
    signed_content, signature = admin.token.rpartition(".")[0], member.token.rpartition(".")[2]

    response = await admin.get(
        "/account", headers={"Authorization": f"Bearer {signed_content}.{signature}"}
    )

    assert response.status_code == 401
