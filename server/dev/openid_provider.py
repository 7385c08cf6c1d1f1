"""A local OpenID provider with the behaviour that Google and Apple document.

The production adapters talk to it, so development runs the real verification code.
"""

import json
import secrets
import time
from dataclasses import replace
from pathlib import Path
from typing import Annotated, Any
from urllib.parse import urlencode

from fastapi import FastAPI, Form, Query, Request, Response
from fastapi.responses import JSONResponse, RedirectResponse
from fastapi.templating import Jinja2Templates
from httpx2 import ASGITransport
from joserfc import jwt
from joserfc.jwk import ECKey, KeySet, RSAKey
from pydantic import BaseModel

from crewlane.accounts.models import ProviderName
from crewlane.accounts.provider_attempts import complete_attempt
from crewlane.accounts.schemas import ProviderCallback
from crewlane.http.dependencies import CurrentRuntime
from crewlane.integrations.identity import (
    APPLE_ISSUER,
    OpenIdProvider,
    create_apple_provider,
    create_google_provider,
)

MOUNT_PATH = "/dev/openid"
CLIENT_ID = "crewlane-dev"
GOOGLE_CLIENT_SECRET = "development-only"
ISSUERS = {"google": "accounts.google.com", "apple": APPLE_ISSUER}
TOKEN_LIFETIME_SECONDS = 600

templates = Jinja2Templates(Path(__file__).parent / "templates")


class AuthorizationRequest(BaseModel):
    redirect_uri: str
    state: str
    nonce: str


class Consent(AuthorizationRequest):
    email: str = ""
    name: str = ""
    is_cancelled: bool = False


class TokenRequest(BaseModel):
    code: str
    redirect_uri: str
    client_secret: str


class LocalOpenIdProvider:
    def __init__(self) -> None:
        self.signing_key = RSAKey.generate_key(2048, {"kid": "local"})
        self.claims_by_code: dict[str, dict[str, Any]] = {}
        self.revoked_tokens: list[str] = []
        self._public_keys = KeySet([self.signing_key]).as_dict(private=False)
        self._apple_client_key = ECKey.generate_key("P-256")
        self.app = FastAPI()
        self.app.get("/{provider}/authorize")(self._show_consent_page)
        self.app.post("/{provider}/authorize")(self._submit_consent)
        self.app.post("/{provider}/token")(self._exchange_code)
        self.app.post("/{provider}/revoke")(self._revoke_token)
        self.app.get("/{provider}/keys")(lambda: self._public_keys)

    def create_adapters(self) -> dict[str, OpenIdProvider]:
        private_key = self._apple_client_key.as_pem(private=True).decode()
        adapters = {
            "google": create_google_provider(
                client_id=CLIENT_ID, client_secret=GOOGLE_CLIENT_SECRET
            ),
            "apple": create_apple_provider(
                client_id=CLIENT_ID, team_id="TEAM", key_id="KEY", private_key=private_key
            ),
        }
        return {
            name: replace(
                adapter,
                authorization_url=f"{MOUNT_PATH}/{name}/authorize",
                token_url=f"http://localhost/{name}/token",
                keys_url=f"http://localhost/{name}/keys",
                revocation_url=f"http://localhost/{name}/revoke",
                transport=ASGITransport(self.app),
            )
            for name, adapter in adapters.items()
        }

    def issue_code(self, provider: str, consent: Consent) -> str:
        code = secrets.token_urlsafe()
        self.claims_by_code[code] = _build_claims(provider, consent)
        return code

    async def give_headless_consent(
        self, consent: Annotated[Consent, Query()], runtime: CurrentRuntime
    ) -> str:
        """Return the app address that consenting would redirect to."""
        provider = ProviderName(consent.redirect_uri.split("/")[-2])
        callback = ProviderCallback(state=consent.state, code=self.issue_code(provider, consent))
        return await complete_attempt(runtime, provider=provider, callback=callback)

    async def _show_consent_page(
        self, request: Request, provider: str, parameters: Annotated[AuthorizationRequest, Query()]
    ) -> Response:
        context = {"provider": provider, "fields": parameters.model_dump()}
        return templates.TemplateResponse(request, "consent.html", context)

    async def _submit_consent(
        self, request: Request, provider: str, consent: Annotated[Consent, Form()]
    ) -> Response:
        fields = {"state": consent.state}
        if consent.is_cancelled:
            fields["error"] = "user_cancelled_authorize" if provider == "apple" else "access_denied"
        else:
            fields["code"] = self.issue_code(provider, consent)
        if provider == "google":
            return RedirectResponse(f"{consent.redirect_uri}?{urlencode(fields)}", 303)
        first_name, _, last_name = consent.name.partition(" ")
        fields["user"] = json.dumps({"name": {"firstName": first_name, "lastName": last_name}})
        context = {"action": consent.redirect_uri, "fields": fields}
        return templates.TemplateResponse(request, "form_post.html", context)

    async def _exchange_code(
        self, provider: str, request: Annotated[TokenRequest, Form()]
    ) -> Response:
        if provider == "apple":
            secret = jwt.decode(request.client_secret, self._apple_client_key, ["ES256"]).claims
            is_known_client = (secret["sub"], secret["aud"]) == (CLIENT_ID, APPLE_ISSUER)
        else:
            is_known_client = request.client_secret == GOOGLE_CLIENT_SECRET
        claims = self.claims_by_code.pop(request.code, None)
        if claims is None or not is_known_client:
            return JSONResponse({"error": "invalid_grant"}, 400)
        id_token = jwt.encode({"alg": "RS256", "kid": "local"}, claims, self.signing_key)
        tokens = {
            "access_token": secrets.token_urlsafe(),
            "token_type": "Bearer",
            "id_token": id_token,
        }
        if provider == "apple":
            tokens["refresh_token"] = f"refresh-{claims['sub']}"
        return JSONResponse(tokens)

    async def _revoke_token(self, token: Annotated[str, Form()]) -> None:
        self.revoked_tokens.append(token)


def _build_claims(provider: str, consent: Consent) -> dict[str, Any]:
    now = int(time.time())
    claims = {
        "iss": ISSUERS[provider],
        "aud": CLIENT_ID,
        "sub": f"{provider}-{consent.email}",
        "iat": now,
        "exp": now + TOKEN_LIFETIME_SECONDS,
        "nonce": consent.nonce,
        "email": consent.email,
    }
    if provider == "apple":
        return {**claims, "email_verified": "true"}
    return {**claims, "email_verified": True, "name": consent.name}
