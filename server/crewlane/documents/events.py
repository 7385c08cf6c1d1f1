from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.documents.models import TrashableRecord
from crewlane.events.models import EventType
from crewlane.events.service import record_event


def record_entry_change(session: AsyncSession, *, entry: TrashableRecord) -> None:
    record_event(
        session, EventType.DOCUMENT_CHANGED, workspace_id=entry.workspace_id, record_id=entry.id
    )
