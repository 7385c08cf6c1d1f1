from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from crewlane.chat.posting import MessageContent, post_message
from crewlane.documents.access import get_entry
from crewlane.documents.models import Document
from crewlane.documents.schemas import DocumentShare
from crewlane.documents.service import get_document_file
from crewlane.workspaces.models import Membership


async def share_document(
    session: AsyncSession, *, membership: Membership, document_id: UUID, request: DocumentShare
) -> None:
    """Post the document's own file, not a copy, as an attachment."""
    document = await get_entry(session, Document, membership=membership, entry_id=document_id)
    content = MessageContent(
        client_id=request.client_id, files=[await get_document_file(session, document=document)]
    )
    await post_message(
        session, membership=membership, channel_id=request.channel_id, content=content
    )
