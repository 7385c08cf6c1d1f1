"""Index the board's totals, and store the text that an item search reads."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_index(
        "ix_tickets_totals", "tickets", ["workspace_id", "project_id", "status", "points"]
    )
    op.add_column(
        "inventory_items",
        sa.Column(
            "search_text",
            sa.String(),
            sa.Computed("normalize_search_text(name || ' ' || sku)", persisted=True),
            nullable=False,
        ),
    )
    op.drop_index("ix_inventory_items_list")
    op.create_index(
        "ix_inventory_items_list",
        "inventory_items",
        ["workspace_id", "is_archived", "category_name", "name", "id"],
        postgresql_include=["search_text"],
    )
