from uuid import UUID

from fastapi import APIRouter

from crewlane.http.dependencies import (
    CurrentMembership,
    CurrentUserSession,
    RequestedPage,
    UnscopedSession,
    WorkspaceSession,
)
from crewlane.notifications import inbox, push_tokens, service
from crewlane.notifications.schemas import (
    NotificationPage,
    NotificationPreferencesBody,
    NotificationResponse,
    PushTokenRegistration,
    UnreadCounts,
)

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    membership: CurrentMembership, session: WorkspaceSession, page: RequestedPage
) -> NotificationPage:
    return await inbox.list_notifications(session, membership=membership, page=page)


@router.get("/notifications/unread-counts")
async def count_unread_notifications(
    user_session: CurrentUserSession, session: UnscopedSession
) -> UnreadCounts:
    return await inbox.count_unread_notifications(session, user_id=user_session.user_id)


@router.post("/notifications/read", status_code=204)
async def mark_all_notifications_read(
    membership: CurrentMembership, session: WorkspaceSession
) -> None:
    await service.mark_notifications_read(
        session, workspace_id=membership.workspace_id, recipient_id=membership.user_id
    )


@router.get("/notifications/{notification_id}")
async def get_notification(
    notification_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> NotificationResponse:
    return await inbox.get_notification(
        session, membership=membership, notification_id=notification_id
    )


@router.post("/notifications/{notification_id}/read", status_code=204)
async def mark_notification_read(
    notification_id: UUID, membership: CurrentMembership, session: WorkspaceSession
) -> None:
    await inbox.mark_notification_read(
        session, membership=membership, notification_id=notification_id
    )


@router.get("/notification-preferences")
async def get_notification_preferences(
    membership: CurrentMembership, session: WorkspaceSession
) -> NotificationPreferencesBody:
    return await inbox.get_preferences(session, membership=membership)


@router.put("/notification-preferences")
async def save_notification_preferences(
    request: NotificationPreferencesBody, membership: CurrentMembership, session: WorkspaceSession
) -> NotificationPreferencesBody:
    await inbox.save_preferences(session, membership=membership, request=request)
    return request


@router.put("/push-token", status_code=204)
async def register_push_token(
    request: PushTokenRegistration, user_session: CurrentUserSession, session: UnscopedSession
) -> None:
    await push_tokens.register_push_token(
        session, user_session_id=user_session.id, token=request.token
    )
