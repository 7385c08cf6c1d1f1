"""Let an upload schedule the deletion of its content, and withdraw that when it commits."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column("storage_deletions", sa.Column("not_before", sa.DateTime(timezone=True)))
    op.execute("GRANT SELECT (id), DELETE ON storage_deletions TO crewlane_workspace")
