import html
import re
import secrets

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from httpx2 import URL

from dev.app import openid_provider
from tests.support.api import generate_email, read_json

HIDDEN_INPUT_PATTERN = re.compile(r'name="(\w+)" value="(.*?)"')


class ProviderRoundTrip:
    """Plays the app and its browser."""

    def __init__(self, client, provider):
        self.client = client
        self.provider = provider
        self.code_verifier = secrets.token_urlsafe(48)
        self.state = secrets.token_urlsafe()

    async def give_consent(self, *, claims=None, **consent):
        """Return the fields that the provider sends to our callback."""
        body = {
            "codeChallenge": create_s256_code_challenge(self.code_verifier),
            "state": self.state,
        }
        attempt = read_json(
            await self.client.post(f"/auth/providers/{self.provider}/attempts", json=body)
        )
        url = URL(attempt["authorizationUrl"])
        form = {**url.params, "email": generate_email(), "name": "Robin Vale", **consent}
        response = await self.client.post(url, data=form)
        if response.is_redirect:
            fields = dict(URL(response.headers["Location"]).params)
        else:
            fields = {
                name: html.unescape(value)
                for name, value in HIDDEN_INPUT_PATTERN.findall(response.text)
            }
        if claims:
            openid_provider.claims_by_code[fields["code"]].update(claims)
        return fields

    async def send_callback(self, fields):
        """Return the parameters of the redirect to the app."""
        path = f"/auth/providers/{self.provider}/callback"
        if self.provider == "apple":
            response = await self.client.post(path, data=fields)
        else:
            response = await self.client.get(path, params=fields)
        assert response.headers["Location"].startswith("com.crewlane.app://auth?")
        return dict(URL(response.headers["Location"]).params)

    async def get_app_parameters(self, **consent):
        return await self.send_callback(await self.give_consent(**consent))


async def obtain_grant(client, provider="google", **consent):
    round_trip = ProviderRoundTrip(client, provider)
    parameters = await round_trip.get_app_parameters(**consent)
    return {"code": parameters["code"], "codeVerifier": round_trip.code_verifier}


async def post_grant(client, grant):
    return await client.post("/auth/providers/sign-in", json=grant)


async def sign_in_with_provider(api, provider="google", **consent):
    client = api.create_client()
    client.use_session(
        read_json(await post_grant(client, await obtain_grant(client, provider, **consent)))
    )
    return client
