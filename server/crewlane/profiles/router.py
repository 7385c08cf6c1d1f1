from uuid import UUID

from fastapi import APIRouter, Response, UploadFile

from crewlane.accounts.schemas import UserResponse
from crewlane.accounts.service import build_user_response
from crewlane.files.service import MAX_UPLOAD_BODY_BYTES
from crewlane.http.dependencies import CurrentRuntime, CurrentUserSession, UnscopedSession
from crewlane.http.responses import create_download_response, describe_download
from crewlane.profiles import service
from crewlane.profiles.schemas import ProfileUpdate

router = APIRouter(tags=["accounts"])


@router.put("/account/profile")
async def update_profile(
    request: ProfileUpdate,
    user_session: CurrentUserSession,
    session: UnscopedSession,
    runtime: CurrentRuntime,
) -> UserResponse:
    await service.rename_user(session, user=user_session.user, display_name=request.display_name)
    return build_user_response(user_session.user, settings=runtime.settings)


@router.post("/account/avatar", max_body_size=MAX_UPLOAD_BODY_BYTES)
async def upload_avatar(
    file: UploadFile,
    user_session: CurrentUserSession,
    session: UnscopedSession,
    runtime: CurrentRuntime,
) -> UserResponse:
    await service.save_avatar(
        session, storage=runtime.services.file_storage, user=user_session.user, content=file.file
    )
    return build_user_response(user_session.user, settings=runtime.settings)


@router.delete("/account/avatar")
async def delete_avatar(
    user_session: CurrentUserSession, session: UnscopedSession, runtime: CurrentRuntime
) -> UserResponse:
    await service.delete_avatar(session, user=user_session.user)
    return build_user_response(user_session.user, settings=runtime.settings)


@router.get(
    "/avatars/{avatar_id}", response_class=Response, responses=describe_download("image/jpeg")
)
async def download_avatar(
    avatar_id: UUID, session: UnscopedSession, runtime: CurrentRuntime
) -> Response:
    stream = await service.open_avatar(
        session, storage=runtime.services.file_storage, avatar_id=avatar_id
    )
    return create_download_response(stream, file_name="avatar.jpg", media_type="image/jpeg")
