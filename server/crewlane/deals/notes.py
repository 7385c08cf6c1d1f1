from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from crewlane.core.errors import PermissionDeniedError
from crewlane.core.pagination import PageRequest, fetch_page
from crewlane.core.records import get_record
from crewlane.deals.access import get_deal, get_deal_for_update
from crewlane.deals.models import Deal, DealNote
from crewlane.deals.schemas import DealNoteCreate, DealNotePage
from crewlane.deals.service import record_deal_change
from crewlane.workspaces.models import Membership


async def list_notes(
    session: AsyncSession, *, membership: Membership, deal_id: UUID, page: PageRequest
) -> DealNotePage:
    deal = await get_deal(session, membership=membership, deal_id=deal_id)
    notes = await fetch_page(
        session,
        _select_notes(deal),
        page=page,
        order_by=[col(DealNote.created_at), col(DealNote.id)],
        is_descending=True,
    )
    return DealNotePage.model_validate(notes)


async def create_note(
    session: AsyncSession, *, membership: Membership, deal_id: UUID, request: DealNoteCreate
) -> DealNote:
    deal = await get_deal_for_update(session, membership=membership, deal_id=deal_id)
    statement = _select_notes(deal).where(DealNote.client_id == request.client_id)
    if existing_note := (await session.exec(statement)).first():
        return existing_note
    note = DealNote(
        **dict(request),
        workspace_id=deal.workspace_id,
        deal_id=deal.id,
        author_id=membership.user_id,
    )
    session.add(note)
    record_deal_change(session, deal=deal)
    return note


async def delete_note(session: AsyncSession, *, membership: Membership, note_id: UUID) -> None:
    note = await get_record(
        session, DealNote, workspace_id=membership.workspace_id, record_id=note_id
    )
    deal = await get_deal_for_update(session, membership=membership, deal_id=note.deal_id)
    if note.author_id != membership.user_id and not membership.is_admin:
        raise PermissionDeniedError(f"user_id={membership.user_id} did not write note_id={note_id}")
    await session.delete(note)
    record_deal_change(session, deal=deal)


def _select_notes(deal: Deal) -> SelectOfScalar[DealNote]:
    return select(DealNote).where(
        DealNote.workspace_id == deal.workspace_id, DealNote.deal_id == deal.id
    )
