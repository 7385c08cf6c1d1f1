from sqlalchemy import ColumnElement, exists
from sqlmodel import col

from crewlane.billing.models import BillingProfile
from crewlane.files.models import FileAsset
from crewlane.workspaces.models import Membership


def build_file_access_condition(membership: Membership) -> ColumnElement[bool]:
    return exists().where(
        col(BillingProfile.workspace_id) == membership.workspace_id,
        col(BillingProfile.logo_file_id) == FileAsset.id,
    )
