from sqlalchemy import ColumnElement, exists
from sqlmodel import col

from crewlane.documents.models import Document
from crewlane.files.models import FileAsset
from crewlane.workspaces.models import Membership


def build_file_access_condition(membership: Membership) -> ColumnElement[bool]:
    return exists().where(
        col(Document.workspace_id) == membership.workspace_id,
        col(Document.file_id) == FileAsset.id,
        col(Document.trashed_at).is_(None),
    )
