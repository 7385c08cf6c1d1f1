from tests.accounts.provider_support import obtain_grant, post_grant, sign_in_with_provider
from tests.accounts.support import (
    PASSWORD,
    advance_clock,
    post_sign_in,
    read_mailed_code,
    sign_in,
    sign_up,
)
from tests.support.api import generate_email, read_json

NEW_PASSWORD = "a newer password"


async def request_reset(api, email):
    return await api.create_client().post("/auth/password-reset-codes", json={"email": email})


async def request_reset_code(api, email):
    read_json(await request_reset(api, email))
    return await read_mailed_code(api, email)


async def post_reset(api, email, code):
    body = {"email": email, "code": code, "password": NEW_PASSWORD}
    return await api.create_client().post("/auth/password-reset", json=body)


async def reset_password(api, email):
    return read_json(await post_reset(api, email, await request_reset_code(api, email)))


async def test_reset_sets_the_new_password(api, admin):
    await reset_password(api, admin.email)

    assert (await post_sign_in(admin, admin.email, NEW_PASSWORD)).status_code == 200


async def test_reset_revokes_every_session(api, admin):
    await reset_password(api, admin.email)

    assert (await admin.get("/account")).status_code == 401


async def test_reset_verifies_the_address(api):
    client = await sign_up(api)

    assert (await reset_password(api, client.email))["user"]["isEmailVerified"] is True


async def test_reset_unlinks_a_provider_that_had_not_verified_the_address(api):
    client = await sign_in_with_provider(api, claims={"email_verified": False})
    await reset_password(api, client.email)

    response = await post_grant(client, await obtain_grant(client, email=client.email))

    assert response.json()["code"] == "email_already_registered"


async def test_reset_code_works_once(api, admin):
    code = await request_reset_code(api, admin.email)
    read_json(await post_reset(api, admin.email, code.lower()))

    assert (await post_reset(api, admin.email, code)).json()["code"] == "invalid_code"


async def test_reset_code_expires(api, admin):
    code = await request_reset_code(api, admin.email)

    with advance_clock(minutes=31):
        assert (await post_reset(api, admin.email, code)).json()["code"] == "invalid_code"


async def test_right_code_is_refused_after_ten_wrong_ones(api, admin):
    code = await request_reset_code(api, admin.email)
    for _ in range(10):
        await post_reset(api, admin.email, "AAAAAAAA")

    assert (await post_reset(api, admin.email, code)).status_code == 429


async def test_reset_responses_are_the_same_for_an_unknown_email(api, admin):
    async def collect_responses(email):
        responses = [await request_reset(api, email) for _ in range(6)]
        responses.append(await post_reset(api, email, "AAAAAAAA"))
        return [(response.status_code, response.text) for response in responses]

    assert await collect_responses(admin.email) == await collect_responses(generate_email())


async def test_changing_the_password_signs_out_other_devices(api):
    client = await sign_up(api)
    other_device = await sign_in(api, client.email)

    read_json(await client.put("/account/password", json={"password": NEW_PASSWORD}))

    assert [(await device.get("/account")).status_code for device in (client, other_device)] == [
        200,
        401,
    ]


async def test_changing_the_password_needs_a_fresh_sign_in(admin):
    with advance_clock(minutes=11):
        response = await admin.put("/account/password", json={"password": NEW_PASSWORD})

    assert (response.status_code, response.json()["code"]) == (403, "reauthentication_required")


async def test_reauthentication_makes_the_sign_in_fresh(api):
    client = await sign_up(api)

    with advance_clock(days=1):
        read_json(
            await client.post("/account/reauthentication/password", json={"password": PASSWORD})
        )
        response = await client.put("/account/password", json={"password": NEW_PASSWORD})

    assert response.status_code == 204


async def test_signing_out_other_devices_keeps_this_one(api):
    client = await sign_up(api)
    other_device = await sign_in(api, client.email)

    read_json(await client.delete("/account/other-sessions"))

    assert [(await device.get("/account")).status_code for device in (client, other_device)] == [
        200,
        401,
    ]
