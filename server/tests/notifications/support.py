from uuid import UUID, uuid4

from crewlane.core.record_types import RecordType
from crewlane.notifications.models import NotificationKind
from crewlane.notifications.service import create_notification
from tests.support.api import read_json


async def notify_member(recipient, kind=NotificationKind.TICKET_ASSIGNED, **overrides):
    workspace_id = UUID(recipient.workspace_id)
    arguments = {
        "title": "assigned you CTL-12",
        "body": "Retry pairing",
        "record_type": RecordType.TICKET,
        "record_id": uuid4(),
        **overrides,
    }
    async with recipient.runtime.begin_workspace_transaction(workspace_id) as session:
        await create_notification(
            session,
            kind,
            workspace_id=workspace_id,
            recipient_ids=[UUID(recipient.user_id)],
            **arguments,
        )


async def save_preferences(client, *, muted_kinds=(), is_mail_enabled=True):
    body = {"mutedKinds": list(muted_kinds), "isMailEnabled": is_mail_enabled}
    read_json(await client.put("/notification-preferences", json=body))
