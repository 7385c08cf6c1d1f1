"""Accounts for the app's tests, which need hundreds that share one password."""

from crewlane.accounts.models import AuthProvider, PasswordCredential
from crewlane.accounts.password_hashing import hash_password
from crewlane.accounts.schemas import SessionResponse, SignUpRequest
from crewlane.accounts.service import create_user, sign_in_user
from crewlane.http.dependencies import CurrentRuntime, UnscopedSession

_hashes_by_password: dict[str, str] = {}


async def create_test_account(
    request: SignUpRequest, session: UnscopedSession, runtime: CurrentRuntime
) -> SessionResponse:
    """Sign up like `/auth/sign-up`, but run argon2 once for each password, and send no mail."""
    if request.password not in _hashes_by_password:
        _hashes_by_password[request.password] = await hash_password(request.password)
    user = await create_user(
        session,
        email=request.email,
        display_name=request.display_name,
        auth_provider=AuthProvider.PASSWORD,
    )
    password_hash = _hashes_by_password[request.password]
    session.add(PasswordCredential(user_id=user.id, password_hash=password_hash))
    return sign_in_user(session, user=user, settings=runtime.settings)
