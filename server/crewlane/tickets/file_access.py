from sqlalchemy import ColumnElement, exists
from sqlmodel import col

from crewlane.files.models import FileAsset
from crewlane.tickets.models import TicketAttachment
from crewlane.workspaces.models import Membership


def build_file_access_condition(_membership: Membership) -> ColumnElement[bool]:
    """Every member reads every ticket, and so its attachments."""
    return exists().where(
        col(TicketAttachment.workspace_id) == FileAsset.workspace_id,
        col(TicketAttachment.file_id) == FileAsset.id,
    )
