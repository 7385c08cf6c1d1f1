from sqlalchemy import ColumnElement, exists
from sqlmodel import col

from crewlane.chat.access import build_channel_access_condition
from crewlane.chat.models import Channel, MessageAttachment
from crewlane.files.models import FileAsset
from crewlane.workspaces.models import Membership


def build_file_access_condition(membership: Membership) -> ColumnElement[bool]:
    """An attachment has the access of its channel."""
    return exists().where(
        col(MessageAttachment.workspace_id) == FileAsset.workspace_id,
        col(MessageAttachment.file_id) == FileAsset.id,
        col(Channel.workspace_id) == MessageAttachment.workspace_id,
        col(Channel.id) == MessageAttachment.channel_id,
        build_channel_access_condition(membership.user_id),
    )
