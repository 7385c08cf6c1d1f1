import secrets

import pytest
from joserfc.jwk import RSAKey

from dev.app import openid_provider
from tests.accounts.provider_support import (
    ProviderRoundTrip,
    obtain_grant,
    post_grant,
    sign_in_with_provider,
)
from tests.accounts.support import advance_clock, sign_up
from tests.support.api import generate_email, read_json

PROVIDERS = ["google", "apple"]


@pytest.mark.parametrize("provider", PROVIDERS)
async def test_first_sign_in_creates_a_named_and_verified_account(api, provider):
    client = await sign_in_with_provider(api, provider, name="Robin Vale")

    account = read_json(await client.get("/account"))

    assert (account["displayName"], account["authProvider"], account["isEmailVerified"]) == (
        "Robin Vale",
        provider,
        True,
    )


async def test_identity_follows_the_subject_when_the_email_changes(api):
    claims = {"sub": secrets.token_hex()}

    first, second = [await sign_in_with_provider(api, claims=claims) for _ in range(2)]

    assert first.user_id == second.user_id


async def test_google_issuer_with_a_scheme_is_accepted(api):
    client = await sign_in_with_provider(api, claims={"iss": "https://accounts.google.com"})

    assert (await client.get("/account")).status_code == 200


async def test_apple_string_false_leaves_the_email_unverified(api):
    client = await sign_in_with_provider(api, "apple", claims={"email_verified": "false"})

    assert read_json(await client.get("/account"))["isEmailVerified"] is False


async def test_apple_without_name_or_email_gets_a_default_name(api):
    client = await sign_in_with_provider(api, "apple", name="", claims={"email": ""})

    account = read_json(await client.get("/account"))

    assert (account["displayName"], account["email"]) == ("New member", None)


@pytest.mark.parametrize("provider", PROVIDERS)
async def test_cancelling_returns_to_the_app_without_a_code(api, provider):
    round_trip = ProviderRoundTrip(api.create_client(), provider)

    parameters = await round_trip.get_app_parameters(is_cancelled=True)

    assert parameters == {"error": "cancelled", "state": round_trip.state}


@pytest.mark.parametrize("provider", PROVIDERS)
@pytest.mark.parametrize(
    "claims",
    [
        {"aud": "another-app"},
        {"iss": "https://issuer.example"},
        {"nonce": "another"},
        {"exp": 1_000_000},
    ],
    ids=["audience", "issuer", "nonce", "expiry"],
)
async def test_token_with_a_wrong_claim_is_refused(api, provider, claims):
    round_trip = ProviderRoundTrip(api.create_client(), provider)

    parameters = await round_trip.get_app_parameters(claims=claims)

    assert parameters == {"error": "failed", "state": round_trip.state}


async def test_token_signed_by_another_key_is_refused(api, monkeypatch):
    monkeypatch.setattr(openid_provider, "signing_key", RSAKey.generate_key(2048))

    parameters = await ProviderRoundTrip(api.create_client(), "google").get_app_parameters()

    assert parameters["error"] == "failed"


async def test_replayed_callback_is_refused(api):
    round_trip = ProviderRoundTrip(api.create_client(), "google")
    fields = await round_trip.give_consent()
    await round_trip.send_callback(fields)

    assert await round_trip.send_callback(fields) == {"error": "expired"}


async def test_replayed_app_code_is_refused(api):
    client = api.create_client()
    grant = await obtain_grant(client)
    read_json(await post_grant(client, grant))

    assert (await post_grant(client, grant)).json()["code"] == "provider_code_invalid"


async def test_app_code_with_another_verifier_is_refused(api):
    client = api.create_client()
    grant = {**await obtain_grant(client), "codeVerifier": secrets.token_urlsafe(48)}

    assert (await post_grant(client, grant)).json()["code"] == "provider_code_invalid"


async def test_app_code_expires(api):
    client = api.create_client()
    grant = await obtain_grant(client)

    with advance_clock(minutes=3):
        assert (await post_grant(client, grant)).json()["code"] == "provider_code_invalid"


async def test_provider_never_joins_an_existing_account_by_email(admin):
    response = await post_grant(admin, await obtain_grant(admin, email=admin.email))

    assert response.json()["code"] == "email_already_registered"


async def test_linked_provider_signs_in_to_the_same_account(api, admin):
    email = generate_email()
    read_json(await admin.post("/account/providers", json=await obtain_grant(admin, email=email)))

    assert (await sign_in_with_provider(api, email=email)).user_id == admin.user_id


async def test_linking_needs_a_verified_email(api):
    client = await sign_up(api)

    response = await client.post("/account/providers", json=await obtain_grant(client))

    assert response.json()["code"] == "email_not_verified"


async def test_identity_of_another_account_cannot_be_linked(api, admin):
    owner = await sign_in_with_provider(api)

    response = await admin.post(
        "/account/providers", json=await obtain_grant(admin, email=owner.email)
    )

    assert response.json()["code"] == "identity_already_linked"


async def test_only_sign_in_method_cannot_be_unlinked(api):
    client = await sign_in_with_provider(api)

    assert (await client.delete("/account/providers/google")).json()[
        "code"
    ] == "last_sign_in_method"


async def test_reauthentication_refuses_an_unlinked_identity(api):
    client = await sign_in_with_provider(api)

    response = await client.post(
        "/account/reauthentication/provider", json=await obtain_grant(client)
    )

    assert response.json()["code"] == "invalid_credentials"


async def test_unconfigured_provider_is_not_listed(api, monkeypatch):
    monkeypatch.delitem(api.runtime.services.identity_providers, "apple")

    assert read_json(await api.create_client().get("/auth/providers")) == {"providers": ["google"]}
