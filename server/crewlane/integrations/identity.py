"""Sign-in with Google and Apple, by OpenID Connect's authorization code flow."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from datetime import timedelta
from typing import Any, Protocol
from urllib.parse import urljoin

import httpx2
import jwt as pyjwt
from authlib.integrations.base_client import OAuthError
from authlib.integrations.httpx_client import AsyncOAuth2Client
from authlib.oauth2.rfc6749.parameters import prepare_grant_uri
from authlib.oidc.core import CodeIDToken
from joserfc import jwt
from joserfc.errors import JoseError
from joserfc.jwk import KeySet

from crewlane.core.clock import get_current_time

REQUEST_TIMEOUT_SECONDS = 10
CLOCK_LEEWAY_SECONDS = 60
APPLE_ISSUER = "https://appleid.apple.com"
APPLE_CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


class IdentityProviderError(Exception):
    pass


@dataclass(frozen=True)
class VerifiedIdentity:
    subject: str
    email: str | None
    is_email_verified: bool
    name: str | None
    refresh_token: str | None = field(repr=False)


class IdentityProvider(Protocol):
    """The async methods raise `IdentityProviderError`."""

    def build_authorization_url(self, *, redirect_uri: str, state: str, nonce: str) -> str: ...

    async def fetch_identity(
        self, *, code: str, redirect_uri: str, nonce: str
    ) -> VerifiedIdentity: ...

    async def revoke_token(self, refresh_token: str) -> None: ...


@dataclass(frozen=True)
class OpenIdProvider:
    client_id: str
    get_client_secret: Callable[[], str]
    issuers: list[str]
    # Absolute, or relative to our own address.
    authorization_url: str
    authorization_parameters: Mapping[str, Any]
    token_url: str
    keys_url: str
    revocation_url: str
    transport: httpx2.AsyncBaseTransport | None = None

    def build_authorization_url(self, *, redirect_uri: str, state: str, nonce: str) -> str:
        return prepare_grant_uri(
            urljoin(redirect_uri, self.authorization_url),
            self.client_id,
            "code",
            redirect_uri=redirect_uri,
            state=state,
            nonce=nonce,
            **self.authorization_parameters,
        )

    async def fetch_identity(self, *, code: str, redirect_uri: str, nonce: str) -> VerifiedIdentity:
        try:
            async with self._create_client() as client:
                tokens = await client.fetch_token(
                    self.token_url, code=code, redirect_uri=redirect_uri
                )
                keys_response = await client.request("GET", self.keys_url, withhold_token=True)
            key_set = KeySet.import_key_set(keys_response.raise_for_status().json())
            id_token = jwt.decode(tokens["id_token"], key_set, algorithms=["RS256"])
            claims = CodeIDToken(
                id_token.claims,
                id_token.header,
                options={"iss": {"essential": True, "values": self.issuers}},
                params={"client_id": self.client_id, "nonce": nonce},
            )
            claims.validate(leeway=CLOCK_LEEWAY_SECONDS)
        except (OAuthError, JoseError, httpx2.HTTPError, KeyError, ValueError) as error:
            raise IdentityProviderError(f"code exchange failed with {error!r}") from error
        return VerifiedIdentity(
            subject=claims["sub"],
            email=(claims.get("email") or "").lower() or None,
            # Apple sends this boolean as a string.
            is_email_verified=claims.get("email_verified") in (True, "true"),
            name=claims.get("name"),
            refresh_token=tokens.get("refresh_token"),
        )

    async def revoke_token(self, refresh_token: str) -> None:
        try:
            async with self._create_client() as client:
                response = await client.revoke_token(
                    self.revocation_url, token=refresh_token, token_type_hint="refresh_token"
                )
            response.raise_for_status()
        except httpx2.HTTPError as error:
            raise IdentityProviderError(f"revocation failed with {error!r}") from error

    def _create_client(self) -> AsyncOAuth2Client:
        return AsyncOAuth2Client(
            self.client_id,
            self.get_client_secret(),
            token_endpoint_auth_method="client_secret_post",
            revocation_endpoint_auth_method="client_secret_post",
            timeout=REQUEST_TIMEOUT_SECONDS,
            transport=self.transport,
        )


def create_google_provider(*, client_id: str, client_secret: str) -> OpenIdProvider:
    return OpenIdProvider(
        client_id=client_id,
        get_client_secret=lambda: client_secret,
        issuers=["https://accounts.google.com", "accounts.google.com"],
        authorization_url="https://accounts.google.com/o/oauth2/v2/auth",
        authorization_parameters={"scope": "openid email profile", "prompt": "select_account"},
        token_url="https://oauth2.googleapis.com/token",
        keys_url="https://www.googleapis.com/oauth2/v3/certs",
        revocation_url="https://oauth2.googleapis.com/revoke",
    )


def create_apple_provider(
    *, client_id: str, team_id: str, key_id: str, private_key: str
) -> OpenIdProvider:
    signing_key = pyjwt.Key.load(private_key, "ES256")

    def create_client_secret() -> str:
        now = get_current_time()
        claims = {
            "iss": team_id,
            "sub": client_id,
            "aud": APPLE_ISSUER,
            "iat": now,
            "exp": now + APPLE_CLIENT_SECRET_LIFETIME,
        }
        return pyjwt.encode(claims, signing_key, "ES256", headers={"kid": key_id})

    return OpenIdProvider(
        client_id=client_id,
        get_client_secret=create_client_secret,
        issuers=[APPLE_ISSUER],
        authorization_url=f"{APPLE_ISSUER}/auth/authorize",
        authorization_parameters={"scope": "name email", "response_mode": "form_post"},
        token_url=f"{APPLE_ISSUER}/auth/token",
        keys_url=f"{APPLE_ISSUER}/auth/keys",
        revocation_url=f"{APPLE_ISSUER}/auth/revoke",
    )
