"""Add imported keys and the customers' search text, and index invoice balances."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "imported_keys",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("key_hash", sa.String(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_imported_keys_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "workspace_id", "key_hash", "record_id", name=op.f("pk_imported_keys")
        ),
    )
    op.execute("CALL isolate_workspace_table('imported_keys')")
    op.add_column(
        "customers",
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "normalize_search_text(name || ' ' || contact_name || ' ' || coalesce(email, ''))",
                persisted=True,
            ),
            nullable=True,
        ),
    )
    op.create_index(
        "ix_invoices_balances",
        "invoices",
        ["workspace_id", "status", "due_date"],
        unique=False,
        postgresql_include=["total", "paid_amount"],
    )
