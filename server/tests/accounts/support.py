from tests.support.api import generate_email, read_json

PASSWORD = "correct horse battery"


async def post_sign_up(client, **overrides):
    body = {"email": generate_email(), "password": PASSWORD, "displayName": "Ada Admin"}
    return await client.post("/auth/sign-up", json={**body, **overrides})


async def post_sign_in(client, email, password=PASSWORD):
    return await client.post("/auth/sign-in", json={"email": email, "password": password})


async def sign_up(api, **overrides):
    client = api.create_client()
    client.use_session(read_json(await post_sign_up(client, **overrides)))
    return client


async def sign_in(api, email):
    client = api.create_client()
    client.use_session(read_json(await post_sign_in(client, email)))
    return client
