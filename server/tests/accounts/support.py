import re
from datetime import timedelta
from io import BytesIO

import time_machine
from PIL import Image

from crewlane.core.clock import get_current_time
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


def advance_clock(**duration):
    return time_machine.travel(get_current_time() + timedelta(**duration))


async def read_mailed_code(api, email):
    mail = (await api.list_mail(email))[-1]
    return re.search(r"\b[A-Z0-9]{8}\b", mail.get_body(["plain"]).get_content())[0]


def create_photo():
    photo = BytesIO()
    Image.new("RGB", (800, 800)).save(photo, "PNG")
    return photo.getvalue()


async def upload_avatar(client):
    return read_json(await client.post("/account/avatar", files={"file": create_photo()}))
