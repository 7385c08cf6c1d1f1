import hmac
from base64 import b64encode
from datetime import timedelta
from uuid import UUID

from crewlane.core.clock import get_current_time
from crewlane.core.settings import Settings
from crewlane.huddles.schemas import IceServer

# An ICE restart late in a call authenticates again, so this outlasts any working day.
TURN_CREDENTIAL_LIFETIME = timedelta(hours=12)


def build_ice_servers(settings: Settings, *, user_id: UUID) -> list[IceServer]:
    """Return the operator's servers, with credentials for coturn's `use-auth-secret` mode."""
    servers = []
    if stun_urls := _split_urls(settings.stun_urls):
        servers.append(IceServer(urls=stun_urls))
    if (turn_urls := _split_urls(settings.turn_urls)) and settings.turn_secret:
        expires_at = get_current_time() + TURN_CREDENTIAL_LIFETIME
        username = f"{int(expires_at.timestamp())}:{user_id}"
        digest = hmac.digest(
            settings.turn_secret.get_secret_value().encode(), username.encode(), "sha1"
        )
        servers.append(
            IceServer(urls=turn_urls, username=username, credential=b64encode(digest).decode())
        )
    return servers


def _split_urls(setting: str) -> list[str]:
    return [url.strip() for url in setting.split(",") if url.strip()]
