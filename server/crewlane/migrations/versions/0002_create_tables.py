"""Create tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "attempt_counters",
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_attempt_counters")),
    )
    op.create_table(
        "mailed_codes",
        sa.Column("email", sa.String(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "password_reset",
                "email_verification",
                name="code_purpose",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", "purpose", name=op.f("pk_mailed_codes")),
    )
    op.create_table(
        "outgoing_mail",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("recipient", sa.String(), nullable=False),
        sa.Column("content_json", sa.String(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_mail")),
    )
    op.create_index(
        op.f("ix_outgoing_mail_next_attempt_at"), "outgoing_mail", ["next_attempt_at"], unique=False
    )
    op.create_table(
        "provider_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "provider",
            sa.Enum(
                "google",
                "apple",
                name="provider_name",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("provider_state", sa.String(), nullable=True),
        sa.Column("nonce", sa.String(), nullable=False),
        sa.Column("app_state", sa.String(), nullable=False),
        sa.Column("code_challenge", sa.String(), nullable=False),
        sa.Column("app_code_hash", sa.String(), nullable=True),
        sa.Column("identity_json", sa.String(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_provider_attempts")),
        sa.UniqueConstraint("app_code_hash", name=op.f("uq_provider_attempts_app_code_hash")),
        sa.UniqueConstraint("provider_state", name=op.f("uq_provider_attempts_provider_state")),
    )
    op.create_table(
        "storage_deletions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("storage_key", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_storage_deletions")),
    )
    op.create_table(
        "token_revocations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "provider",
            sa.Enum(
                "google",
                "apple",
                name="provider_name",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("refresh_token", sa.String(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_token_revocations")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("email", sa.String(), nullable=True),
        sa.Column("email_verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("display_name", sa.String(), nullable=False),
        sa.Column("avatar_id", sa.Uuid(), nullable=True),
        sa.Column(
            "auth_provider",
            sa.Enum(
                "google",
                "apple",
                "password",
                name="auth_provider",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("avatar_id", name=op.f("uq_users_avatar_id")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "identities",
        sa.Column(
            "provider",
            sa.Enum(
                "google",
                "apple",
                name="provider_name",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject", sa.String(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_identities_user_id")),
        sa.PrimaryKeyConstraint("provider", "subject", name=op.f("pk_identities")),
    )
    op.create_index(op.f("ix_identities_user_id"), "identities", ["user_id"], unique=False)
    op.create_table(
        "password_credentials",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("password_hash", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_password_credentials_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_password_credentials")),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("authenticated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "workspaces",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column("is_currency_locked", sa.Boolean(), nullable=False),
        sa.Column("time_zone", sa.String(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["created_by"], ["users.id"], name=op.f("fk_workspaces_created_by")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_workspaces")),
    )
    op.create_table(
        "customers",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("name_key", sa.String(), nullable=False),
        sa.Column("contact_name", sa.String(), nullable=False),
        sa.Column("email", sa.String(), nullable=True),
        sa.Column("phone", sa.String(), nullable=False),
        sa.Column("address", sa.String(), nullable=False),
        sa.Column("tax_number", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_customers_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_customers")),
        sa.UniqueConstraint(
            "workspace_id", "name_key", name=op.f("uq_customers_workspace_id_name_key")
        ),
    )
    op.execute("CALL isolate_workspace_table('customers')")
    op.create_table(
        "event_counters",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("last_sequence", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_event_counters_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", name=op.f("pk_event_counters")),
    )
    op.execute("CALL isolate_workspace_table('event_counters')")
    op.create_table(
        "events",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), nullable=False),
        sa.Column("type", sa.String(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("audience_user_ids", sa.ARRAY(sa.Uuid()), nullable=True),
        sa.Column("audience_permission", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_events_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "sequence", name=op.f("pk_events")),
    )
    op.execute("CALL isolate_workspace_table('events')")
    op.create_table(
        "inventory_categories",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_inventory_categories_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_inventory_categories")),
        sa.UniqueConstraint(
            "workspace_id", "id", "name", name=op.f("uq_inventory_categories_workspace_id_id_name")
        ),
    )
    op.execute("CALL isolate_workspace_table('inventory_categories')")
    op.create_index(
        "uq_inventory_categories_name",
        "inventory_categories",
        ["workspace_id", sa.literal_column("lower(name)")],
        unique=True,
    )
    op.create_table(
        "memberships",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_admin", sa.Boolean(), nullable=False),
        sa.Column("dashboard_roles", sa.ARRAY(sa.String()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "active",
                "removed",
                name="membership_status",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id")),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_memberships_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "user_id", name=op.f("pk_memberships")),
    )
    op.execute("CALL isolate_workspace_table('memberships')")
    op.create_index(op.f("ix_memberships_user_id"), "memberships", ["user_id"], unique=False)
    op.create_table(
        "number_counters",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "quotation",
                "invoice",
                name="billing_document_kind",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("last_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_number_counters_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "kind", name=op.f("pk_number_counters")),
    )
    op.execute("CALL isolate_workspace_table('number_counters')")
    op.create_table(
        "projects",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("last_ticket_number", sa.Integer(), nullable=False),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_projects_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_projects")),
        sa.UniqueConstraint("workspace_id", "key", name=op.f("uq_projects_workspace_id_key")),
    )
    op.execute("CALL isolate_workspace_table('projects')")
    op.create_table(
        "push_tokens",
        sa.Column("token", sa.String(), nullable=False),
        sa.Column("user_session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_session_id"],
            ["user_sessions.id"],
            name=op.f("fk_push_tokens_user_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_push_tokens")),
    )
    op.create_index(
        op.f("ix_push_tokens_user_session_id"), "push_tokens", ["user_session_id"], unique=False
    )
    op.create_table(
        "ticket_tombstones",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_ticket_tombstones_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "ticket_id", name=op.f("pk_ticket_tombstones")),
    )
    op.execute("CALL isolate_workspace_table('ticket_tombstones')")
    op.create_table(
        "channels",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("topic", sa.String(), nullable=False),
        sa.Column("is_private", sa.Boolean(), nullable=False),
        sa.Column("direct_key", sa.String(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_message_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id", "created_by"],
            ["memberships.workspace_id", "memberships.user_id"],
            name=op.f("fk_channels_workspace_id_created_by"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_channels_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_channels")),
        sa.UniqueConstraint(
            "workspace_id", "direct_key", name=op.f("uq_channels_workspace_id_direct_key")
        ),
    )
    op.execute("CALL isolate_workspace_table('channels')")
    op.create_index(
        "uq_channels_name",
        "channels",
        ["workspace_id", sa.literal_column("lower(name)")],
        unique=True,
        postgresql_where=sa.text("direct_key IS NULL"),
    )
    op.create_table(
        "cycles",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("workspace_id"), "="),
            (sa.column("project_id"), "="),
            (sa.text("daterange(start_date, end_date, '[]')"), "&&"),
            using="gist",
            name="ex_cycles_dates",
        ),
        sa.CheckConstraint("start_date <= end_date", name=op.f("ck_cycles_dates")),
        sa.ForeignKeyConstraint(
            ["workspace_id", "project_id"],
            ["projects.workspace_id", "projects.id"],
            name=op.f("fk_cycles_workspace_id_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_cycles_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_cycles")),
    )
    op.execute("CALL isolate_workspace_table('cycles')")
    op.create_index(
        "ix_cycles_project", "cycles", ["workspace_id", "project_id", "start_date"], unique=False
    )
    op.create_table(
        "file_assets",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("mime", sa.String(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("uploaded_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["workspace_id", "uploaded_by"],
            ["memberships.workspace_id", "memberships.user_id"],
            name=op.f("fk_file_assets_workspace_id_uploaded_by"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_file_assets_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_file_assets")),
    )
    op.execute("CALL isolate_workspace_table('file_assets')")
    op.create_table(
        "folders",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("trashed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("trash_root_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["workspace_id", "created_by"],
            ["memberships.workspace_id", "memberships.user_id"],
            name=op.f("fk_folders_workspace_id_created_by"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "parent_id"],
            ["folders.workspace_id", "folders.id"],
            name=op.f("fk_folders_workspace_id_parent_id"),
            ondelete="SET NULL (parent_id)",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_folders_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_folders")),
    )
    op.execute("CALL isolate_workspace_table('folders')")
    op.create_index(
        "ix_folders_trash",
        "folders",
        ["trashed_at"],
        unique=False,
        postgresql_where=sa.text("trashed_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_folders_workspace_id_parent_id"),
        "folders",
        ["workspace_id", "parent_id"],
        unique=False,
    )
    op.create_table(
        "inventory_items",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=False),
        sa.Column("category_name", sa.String(), nullable=False),
        sa.Column("sku", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("reorder_level", sa.Integer(), nullable=False),
        sa.Column("unit", sa.String(), nullable=False),
        sa.Column("sale_price", sa.Numeric(precision=14, scale=2), nullable=True),
        sa.Column("tax_pct", sa.Numeric(precision=6, scale=3), nullable=True),
        sa.Column("is_archived", sa.Boolean(), nullable=False),
        sa.CheckConstraint("quantity >= 0", name=op.f("ck_inventory_items_quantity")),
        sa.ForeignKeyConstraint(
            ["workspace_id", "category_id", "category_name"],
            [
                "inventory_categories.workspace_id",
                "inventory_categories.id",
                "inventory_categories.name",
            ],
            name=op.f("fk_inventory_items_workspace_id_category_id_category_name"),
            onupdate="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_inventory_items_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_inventory_items")),
    )
    op.execute("CALL isolate_workspace_table('inventory_items')")
    op.create_index(
        "ix_inventory_items_list",
        "inventory_items",
        ["workspace_id", "is_archived", "category_name", "name", "id"],
        unique=False,
    )
    op.create_index(
        "ix_inventory_items_low_stock",
        "inventory_items",
        ["workspace_id", "is_archived", "category_name", "name", "id"],
        unique=False,
        postgresql_where=sa.text("quantity <= reorder_level"),
    )
    op.create_index(
        "uq_inventory_items_sku",
        "inventory_items",
        ["workspace_id", sa.literal_column("lower(sku)")],
        unique=True,
    )
    op.create_table(
        "invites",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("email", sa.String(), nullable=True),
        sa.Column("code", sa.String(length=8), nullable=False),
        sa.Column("dashboard_roles", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["workspace_id", "created_by"],
            ["memberships.workspace_id", "memberships.user_id"],
            name=op.f("fk_invites_workspace_id_created_by"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_invites_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_invites")),
        sa.UniqueConstraint("code", name=op.f("uq_invites_code")),
    )
    op.execute("CALL isolate_workspace_table('invites')")
    op.create_table(
        "member_blocks",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id", "blocked_user_id"],
            ["memberships.workspace_id", "memberships.user_id"],
            name=op.f("fk_member_blocks_workspace_id_blocked_user_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "user_id"],
            ["memberships.workspace_id", "memberships.user_id"],
            name=op.f("fk_member_blocks_workspace_id_user_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_member_blocks_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "workspace_id", "user_id", "blocked_user_id", name=op.f("pk_member_blocks")
        ),
    )
    op.execute("CALL isolate_workspace_table('member_blocks')")
    op.create_table(
        "modules",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id", "project_id"],
            ["projects.workspace_id", "projects.id"],
            name=op.f("fk_modules_workspace_id_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_modules_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_modules")),
    )
    op.execute("CALL isolate_workspace_table('modules')")
    op.create_index(
        "uq_modules_name",
        "modules",
        ["workspace_id", "project_id", sa.literal_column("lower(name)")],
        unique=True,
    )
    op.create_table(
        "notification_preferences",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("muted_kinds", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("is_mail_enabled", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id", "user_id"],
            ["memberships.workspace_id", "memberships.user_id"],
            name=op.f("fk_notification_preferences_workspace_id_user_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_notification_preferences_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "workspace_id", "user_id", name=op.f("pk_notification_preferences")
        ),
    )
    op.execute("CALL isolate_workspace_table('notification_preferences')")
    op.create_table(
        "notifications",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("record_type", sa.String(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("deduplication_key", sa.String(), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("mail_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["workspace_id", "actor_id"],
            ["memberships.workspace_id", "memberships.user_id"],
            name=op.f("fk_notifications_workspace_id_actor_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "recipient_id"],
            ["memberships.workspace_id", "memberships.user_id"],
            name=op.f("fk_notifications_workspace_id_recipient_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_notifications_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_notifications")),
        sa.UniqueConstraint(
            "workspace_id",
            "recipient_id",
            "deduplication_key",
            name=op.f("uq_notifications_workspace_id_recipient_id_deduplication_key"),
        ),
    )
    op.execute("CALL isolate_workspace_table('notifications')")
    op.create_index(
        "ix_notifications_inbox",
        "notifications",
        ["workspace_id", "recipient_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_notifications_mail_due",
        "notifications",
        ["mail_due_at"],
        unique=False,
        postgresql_where=sa.text("mail_due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_notifications_record", "notifications", ["workspace_id", "record_id"], unique=False
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["recipient_id", "workspace_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_table(
        "billing_profiles",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("legal_name", sa.String(), nullable=False),
        sa.Column("address", sa.String(), nullable=False),
        sa.Column("tax_number", sa.String(), nullable=False),
        sa.Column("payment_instructions", sa.String(), nullable=False),
        sa.Column("checkout_url", sa.String(), nullable=True),
        sa.Column("logo_file_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["workspace_id", "logo_file_id"],
            ["file_assets.workspace_id", "file_assets.id"],
            name=op.f("fk_billing_profiles_workspace_id_logo_file_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_billing_profiles_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", name=op.f("pk_billing_profiles")),
    )
    op.execute("CALL isolate_workspace_table('billing_profiles')")
    op.create_index(
        op.f("ix_billing_profiles_workspace_id_logo_file_id"),
        "billing_profiles",
        ["workspace_id", "logo_file_id"],
        unique=False,
    )
    op.create_table(
        "channel_members",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id", "channel_id"],
            ["channels.workspace_id", "channels.id"],
            name=op.f("fk_channel_members_workspace_id_channel_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "user_id"],
            ["memberships.workspace_id", "memberships.user_id"],
            name=op.f("fk_channel_members_workspace_id_user_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_channel_members_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "workspace_id", "channel_id", "user_id", name=op.f("pk_channel_members")
        ),
    )
    op.execute("CALL isolate_workspace_table('channel_members')")
    op.create_index(
        "ix_channel_members_user", "channel_members", ["workspace_id", "user_id"], unique=False
    )
    op.create_table(
        "channel_read_states",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_read_number", sa.Integer(), nullable=False),
        sa.Column("is_muted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id", "channel_id"],
            ["channels.workspace_id", "channels.id"],
            name=op.f("fk_channel_read_states_workspace_id_channel_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "user_id"],
            ["memberships.workspace_id", "memberships.user_id"],
            name=op.f("fk_channel_read_states_workspace_id_user_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_channel_read_states_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "workspace_id", "channel_id", "user_id", name=op.f("pk_channel_read_states")
        ),
    )
    op.execute("CALL isolate_workspace_table('channel_read_states')")
    op.create_table(
        "cycle_snapshots",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("cycle_id", sa.Uuid(), nullable=False),
        sa.Column("figures", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id", "cycle_id"],
            ["cycles.workspace_id", "cycles.id"],
            name=op.f("fk_cycle_snapshots_workspace_id_cycle_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_cycle_snapshots_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "cycle_id", name=op.f("pk_cycle_snapshots")),
    )
    op.execute("CALL isolate_workspace_table('cycle_snapshots')")
    op.create_table(
        "import_jobs",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "record_type",
            sa.Enum(
                "customer",
                "lead",
                "deal",
                "inventory_item",
                "ticket",
                name="import_record_type",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("project_id", sa.Uuid(), nullable=True),
        sa.Column("file_id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sa.String(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "running",
                "completed",
                "failed",
                name="import_status",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("settings", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("preview", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("imported_count", sa.Integer(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("failure_message", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["workspace_id", "created_by"],
            ["memberships.workspace_id", "memberships.user_id"],
            name=op.f("fk_import_jobs_workspace_id_created_by"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "file_id"],
            ["file_assets.workspace_id", "file_assets.id"],
            name=op.f("fk_import_jobs_workspace_id_file_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "project_id"],
            ["projects.workspace_id", "projects.id"],
            name=op.f("fk_import_jobs_workspace_id_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_import_jobs_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_import_jobs")),
    )
    op.execute("CALL isolate_workspace_table('import_jobs')")
    op.create_index("ix_import_jobs_file", "import_jobs", ["workspace_id", "file_id"], unique=False)
    op.create_table(
        "meetings",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("agenda", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("location", sa.String(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=True),
        sa.Column("notes", sa.String(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("is_cancelled", sa.Boolean(), nullable=False),
        sa.Column("reminder_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("starts_at < ends_at", name=op.f("ck_meetings_times")),
        sa.ForeignKeyConstraint(
            ["workspace_id", "channel_id"],
            ["channels.workspace_id", "channels.id"],
            name=op.f("fk_meetings_workspace_id_channel_id"),
            ondelete="SET NULL (channel_id)",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "created_by"],
            ["memberships.workspace_id", "memberships.user_id"],
            name=op.f("fk_meetings_workspace_id_created_by"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_meetings_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_meetings")),
    )
    op.execute("CALL isolate_workspace_table('meetings')")
    op.create_index(
        "ix_meetings_reminder",
        "meetings",
        ["reminder_due_at"],
        unique=False,
        postgresql_where=sa.text("reminder_due_at IS NOT NULL"),
    )
    op.create_index(
        "ix_meetings_starts_at", "meetings", ["workspace_id", "starts_at", "id"], unique=False
    )
    op.create_table(
        "messages",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "text",
                "huddle",
                name="message_kind",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("attachment_count", sa.Integer(), nullable=False),
        sa.Column("card_type", sa.String(), nullable=True),
        sa.Column("card_id", sa.Uuid(), nullable=True),
        sa.Column("huddle_duration_seconds", sa.Integer(), nullable=True),
        sa.Column("reply_count", sa.Integer(), nullable=False),
        sa.Column("reply_user_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("last_reply_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["workspace_id", "author_id"],
            ["memberships.workspace_id", "memberships.user_id"],
            name=op.f("fk_messages_workspace_id_author_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "channel_id"],
            ["channels.workspace_id", "channels.id"],
            name=op.f("fk_messages_workspace_id_channel_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "thread_id"],
            ["messages.workspace_id", "messages.id"],
            name=op.f("fk_messages_workspace_id_thread_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_messages_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "workspace_id",
            "author_id",
            "client_id",
            name=op.f("uq_messages_workspace_id_author_id_client_id"),
        ),
        sa.UniqueConstraint(
            "workspace_id",
            "channel_id",
            "number",
            name=op.f("uq_messages_workspace_id_channel_id_number"),
        ),
    )
    op.execute("CALL isolate_workspace_table('messages')")
    op.create_index(
        "ix_messages_thread",
        "messages",
        ["workspace_id", "thread_id", "number"],
        unique=False,
        postgresql_where=sa.text("thread_id IS NOT NULL"),
    )
    op.create_table(
        "signing_requests",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "subject_type",
            sa.Enum(
                "quotation",
                "document",
                name="signing_subject_type",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.String(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "signed",
                "declined",
                "replaced",
                "revoked",
                "expired",
                name="signing_status",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("sender_name", sa.String(), nullable=False),
        sa.Column("requested_by", sa.Uuid(), nullable=False),
        sa.Column("valid_until", sa.Date(), nullable=False),
        sa.Column("doc_hash", sa.String(), nullable=False),
        sa.Column("quotation_json", sa.String(), nullable=True),
        sa.Column("logo_file_id", sa.Uuid(), nullable=True),
        sa.Column("file_id", sa.Uuid(), nullable=True),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.Column("decline_reason", sa.String(), nullable=False),
        sa.Column("responded_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(quotation_json IS NULL) <> (file_id IS NULL)",
            name=op.f("ck_signing_requests_one_content"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "file_id"],
            ["file_assets.workspace_id", "file_assets.id"],
            name=op.f("fk_signing_requests_workspace_id_file_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "logo_file_id"],
            ["file_assets.workspace_id", "file_assets.id"],
            name=op.f("fk_signing_requests_workspace_id_logo_file_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "requested_by"],
            ["memberships.workspace_id", "memberships.user_id"],
            name=op.f("fk_signing_requests_workspace_id_requested_by"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_signing_requests_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_signing_requests")),
        sa.UniqueConstraint("token", name=op.f("uq_signing_requests_token")),
    )
    op.execute("CALL isolate_workspace_table('signing_requests')")
    op.create_index(
        "ix_signing_requests_pending",
        "signing_requests",
        ["workspace_id", "subject_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        op.f("ix_signing_requests_workspace_id_file_id"),
        "signing_requests",
        ["workspace_id", "file_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_signing_requests_workspace_id_logo_file_id"),
        "signing_requests",
        ["workspace_id", "logo_file_id"],
        unique=False,
    )
    op.create_table(
        "stock_commitments",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("quantity", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id", "item_id"],
            ["inventory_items.workspace_id", "inventory_items.id"],
            name=op.f("fk_stock_commitments_workspace_id_item_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_stock_commitments_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "workspace_id", "source_id", "item_id", name=op.f("pk_stock_commitments")
        ),
    )
    op.execute("CALL isolate_workspace_table('stock_commitments')")
    op.create_index(
        "ix_stock_commitments_item", "stock_commitments", ["workspace_id", "item_id"], unique=False
    )
    op.create_table(
        "stock_movements",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "opening",
                "received",
                "removed",
                "counted",
                "delivered",
                name="movement_kind",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("quantity_change", sa.Integer(), nullable=False),
        sa.Column("quantity_after", sa.Integer(), nullable=False),
        sa.Column("note", sa.String(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id", "created_by"],
            ["memberships.workspace_id", "memberships.user_id"],
            name=op.f("fk_stock_movements_workspace_id_created_by"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "item_id"],
            ["inventory_items.workspace_id", "inventory_items.id"],
            name=op.f("fk_stock_movements_workspace_id_item_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_stock_movements_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_stock_movements")),
        sa.UniqueConstraint(
            "workspace_id",
            "item_id",
            "client_id",
            name=op.f("uq_stock_movements_workspace_id_item_id_client_id"),
        ),
    )
    op.execute("CALL isolate_workspace_table('stock_movements')")
    op.create_index(
        "ix_stock_movements_history",
        "stock_movements",
        ["workspace_id", "item_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "documents",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("trashed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("trash_root_id", sa.Uuid(), nullable=True),
        sa.Column("file_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("folder_id", sa.Uuid(), nullable=True),
        sa.Column("signing_request_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["workspace_id", "created_by"],
            ["memberships.workspace_id", "memberships.user_id"],
            name=op.f("fk_documents_workspace_id_created_by"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "file_id"],
            ["file_assets.workspace_id", "file_assets.id"],
            name=op.f("fk_documents_workspace_id_file_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "folder_id"],
            ["folders.workspace_id", "folders.id"],
            name=op.f("fk_documents_workspace_id_folder_id"),
            ondelete="SET NULL (folder_id)",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "signing_request_id"],
            ["signing_requests.workspace_id", "signing_requests.id"],
            name=op.f("fk_documents_workspace_id_signing_request_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_documents_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_documents")),
        sa.UniqueConstraint(
            "workspace_id", "client_id", name=op.f("uq_documents_workspace_id_client_id")
        ),
        sa.UniqueConstraint(
            "workspace_id", "file_id", name=op.f("uq_documents_workspace_id_file_id")
        ),
    )
    op.execute("CALL isolate_workspace_table('documents')")
    op.create_index(
        "ix_documents_trash",
        "documents",
        ["trashed_at"],
        unique=False,
        postgresql_where=sa.text("trashed_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_documents_workspace_id_created_at_id"),
        "documents",
        ["workspace_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_documents_workspace_id_folder_id_created_at_id"),
        "documents",
        ["workspace_id", "folder_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "huddles",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("started_by", sa.Uuid(), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["workspace_id", "channel_id"],
            ["channels.workspace_id", "channels.id"],
            name=op.f("fk_huddles_workspace_id_channel_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "message_id"],
            ["messages.workspace_id", "messages.id"],
            name=op.f("fk_huddles_workspace_id_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "started_by"],
            ["memberships.workspace_id", "memberships.user_id"],
            name=op.f("fk_huddles_workspace_id_started_by"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_huddles_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_huddles")),
        sa.UniqueConstraint(
            "workspace_id", "message_id", name=op.f("uq_huddles_workspace_id_message_id")
        ),
    )
    op.execute("CALL isolate_workspace_table('huddles')")
    op.create_index(
        "uq_huddles_live",
        "huddles",
        ["workspace_id", "channel_id"],
        unique=True,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_table(
        "leads",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("company", sa.String(), nullable=False),
        sa.Column("email", sa.String(), nullable=True),
        sa.Column("phone", sa.String(), nullable=False),
        sa.Column("source", sa.String(), nullable=False),
        sa.Column("notes", sa.String(), nullable=False),
        sa.Column(
            "stage",
            sa.Enum(
                "new",
                "contacted",
                "qualified",
                "lost",
                name="lead_stage",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("stage_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("source_message_id", sa.Uuid(), nullable=True),
        sa.Column("source_channel_id", sa.Uuid(), nullable=True),
        sa.Column("converted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["workspace_id", "owner_id"],
            ["memberships.workspace_id", "memberships.user_id"],
            name=op.f("fk_leads_workspace_id_owner_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "source_message_id"],
            ["messages.workspace_id", "messages.id"],
            name=op.f("fk_leads_workspace_id_source_message_id"),
            ondelete="SET NULL (source_message_id)",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_leads_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_leads")),
    )
    op.execute("CALL isolate_workspace_table('leads')")
    op.create_index(
        "ix_leads_pipeline",
        "leads",
        ["workspace_id", "stage", "stage_changed_at", "id"],
        unique=False,
        postgresql_where=sa.text("converted_at IS NULL"),
    )
    op.create_index(
        op.f("ix_leads_workspace_id_source_message_id"),
        "leads",
        ["workspace_id", "source_message_id"],
        unique=False,
    )
    op.create_table(
        "meeting_invitees",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("meeting_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "rsvp",
            sa.Enum(
                "pending",
                "accepted",
                "declined",
                name="rsvp",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "meeting_id"],
            ["meetings.workspace_id", "meetings.id"],
            name=op.f("fk_meeting_invitees_workspace_id_meeting_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "user_id"],
            ["memberships.workspace_id", "memberships.user_id"],
            name=op.f("fk_meeting_invitees_workspace_id_user_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_meeting_invitees_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "workspace_id", "meeting_id", "user_id", name=op.f("pk_meeting_invitees")
        ),
    )
    op.execute("CALL isolate_workspace_table('meeting_invitees')")
    op.create_table(
        "message_attachments",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("file_id", sa.Uuid(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("message_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id", "file_id"],
            ["file_assets.workspace_id", "file_assets.id"],
            name=op.f("fk_message_attachments_workspace_id_file_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "message_id"],
            ["messages.workspace_id", "messages.id"],
            name=op.f("fk_message_attachments_workspace_id_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_message_attachments_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "workspace_id", "message_id", "position", name=op.f("pk_message_attachments")
        ),
    )
    op.execute("CALL isolate_workspace_table('message_attachments')")
    op.create_index(
        "ix_message_attachments_channel",
        "message_attachments",
        ["workspace_id", "channel_id", "message_number", "position"],
        unique=False,
    )
    op.create_index(
        "ix_message_attachments_file",
        "message_attachments",
        ["workspace_id", "file_id"],
        unique=False,
    )
    op.create_table(
        "message_mentions",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=False),
        sa.Column("message_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id", "message_id"],
            ["messages.workspace_id", "messages.id"],
            name=op.f("fk_message_mentions_workspace_id_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "user_id"],
            ["memberships.workspace_id", "memberships.user_id"],
            name=op.f("fk_message_mentions_workspace_id_user_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_message_mentions_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "workspace_id", "message_id", "user_id", name=op.f("pk_message_mentions")
        ),
    )
    op.execute("CALL isolate_workspace_table('message_mentions')")
    op.create_index(
        "ix_message_mentions_unread",
        "message_mentions",
        ["workspace_id", "user_id", "channel_id", "message_number"],
        unique=False,
    )
    op.create_table(
        "message_reports",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id", "message_id"],
            ["messages.workspace_id", "messages.id"],
            name=op.f("fk_message_reports_workspace_id_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "reporter_id"],
            ["memberships.workspace_id", "memberships.user_id"],
            name=op.f("fk_message_reports_workspace_id_reporter_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_message_reports_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_message_reports")),
        sa.UniqueConstraint(
            "workspace_id",
            "message_id",
            "reporter_id",
            name=op.f("uq_message_reports_workspace_id_message_id_reporter_id"),
        ),
    )
    op.execute("CALL isolate_workspace_table('message_reports')")
    op.create_table(
        "reactions",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("emoji", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id", "message_id"],
            ["messages.workspace_id", "messages.id"],
            name=op.f("fk_reactions_workspace_id_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "user_id"],
            ["memberships.workspace_id", "memberships.user_id"],
            name=op.f("fk_reactions_workspace_id_user_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_reactions_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "workspace_id", "message_id", "user_id", "emoji", name=op.f("pk_reactions")
        ),
    )
    op.execute("CALL isolate_workspace_table('reactions')")
    op.create_table(
        "signatures",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("signing_request_id", sa.Uuid(), nullable=False),
        sa.Column("signer_name", sa.String(), nullable=False),
        sa.Column(
            "method",
            sa.Enum(
                "drawn",
                "typed",
                name="signature_method",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("doc_hash", sa.String(), nullable=False),
        sa.Column("hosted_by", sa.Uuid(), nullable=True),
        sa.Column("image_file_id", sa.Uuid(), nullable=False),
        sa.Column("signed_file_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id", "hosted_by"],
            ["memberships.workspace_id", "memberships.user_id"],
            name=op.f("fk_signatures_workspace_id_hosted_by"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "image_file_id"],
            ["file_assets.workspace_id", "file_assets.id"],
            name=op.f("fk_signatures_workspace_id_image_file_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "signed_file_id"],
            ["file_assets.workspace_id", "file_assets.id"],
            name=op.f("fk_signatures_workspace_id_signed_file_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "signing_request_id"],
            ["signing_requests.workspace_id", "signing_requests.id"],
            name=op.f("fk_signatures_workspace_id_signing_request_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_signatures_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_signatures")),
        sa.UniqueConstraint(
            "workspace_id",
            "signing_request_id",
            name=op.f("uq_signatures_workspace_id_signing_request_id"),
        ),
    )
    op.execute("CALL isolate_workspace_table('signatures')")
    op.create_index(
        op.f("ix_signatures_workspace_id_image_file_id"),
        "signatures",
        ["workspace_id", "image_file_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_signatures_workspace_id_signed_file_id"),
        "signatures",
        ["workspace_id", "signed_file_id"],
        unique=False,
    )
    op.create_table(
        "tickets",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("description", sa.String(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "backlog",
                "todo",
                "in_progress",
                "review",
                "done",
                name="ticket_status",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "priority",
            sa.Enum(
                "none",
                "low",
                "medium",
                "high",
                "urgent",
                name="ticket_priority",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("points", sa.Integer(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("cycle_id", sa.Uuid(), nullable=True),
        sa.Column("module_id", sa.Uuid(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sort_key", sa.Float(), nullable=False),
        sa.Column("source_message_id", sa.Uuid(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.CheckConstraint(
            "(status = 'done') = (completed_at IS NOT NULL)", name=op.f("ck_tickets_completed_at")
        ),
        sa.CheckConstraint("points BETWEEN 0 AND 21", name=op.f("ck_tickets_points")),
        sa.ForeignKeyConstraint(
            ["workspace_id", "assignee_id"],
            ["memberships.workspace_id", "memberships.user_id"],
            name=op.f("fk_tickets_workspace_id_assignee_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "created_by"],
            ["memberships.workspace_id", "memberships.user_id"],
            name=op.f("fk_tickets_workspace_id_created_by"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "cycle_id"],
            ["cycles.workspace_id", "cycles.id"],
            name=op.f("fk_tickets_workspace_id_cycle_id"),
            ondelete="SET NULL (cycle_id)",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "module_id"],
            ["modules.workspace_id", "modules.id"],
            name=op.f("fk_tickets_workspace_id_module_id"),
            ondelete="SET NULL (module_id)",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "project_id"],
            ["projects.workspace_id", "projects.id"],
            name=op.f("fk_tickets_workspace_id_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "source_message_id"],
            ["messages.workspace_id", "messages.id"],
            name=op.f("fk_tickets_workspace_id_source_message_id"),
            ondelete="SET NULL (source_message_id)",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_tickets_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_tickets")),
        sa.UniqueConstraint(
            "workspace_id",
            "project_id",
            "number",
            name=op.f("uq_tickets_workspace_id_project_id_number"),
        ),
    )
    op.execute("CALL isolate_workspace_table('tickets')")
    op.create_index(
        "ix_tickets_assignee",
        "tickets",
        ["workspace_id", "assignee_id", "project_id", "status", "sort_key", "id"],
        unique=False,
        postgresql_include=["points"],
    )
    op.create_index(
        "ix_tickets_board",
        "tickets",
        ["workspace_id", "project_id", "status", "sort_key", "id"],
        unique=False,
        postgresql_include=["points"],
    )
    op.create_index(
        "ix_tickets_completed_at", "tickets", ["workspace_id", "completed_at"], unique=False
    )
    op.create_index(
        "ix_tickets_cycle",
        "tickets",
        ["workspace_id", "cycle_id", "project_id", "status", "sort_key", "id"],
        unique=False,
        postgresql_include=["points"],
    )
    op.create_index(
        "ix_tickets_module",
        "tickets",
        ["workspace_id", "module_id", "project_id", "status", "sort_key", "id"],
        unique=False,
        postgresql_include=["points"],
    )
    op.create_index(
        "ix_tickets_source_message",
        "tickets",
        ["workspace_id", "source_message_id"],
        unique=False,
        postgresql_where=sa.text("source_message_id IS NOT NULL"),
    )
    op.create_table(
        "action_items",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("meeting_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("is_done", sa.Boolean(), nullable=False),
        sa.Column("ticket_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["workspace_id", "assignee_id"],
            ["memberships.workspace_id", "memberships.user_id"],
            name=op.f("fk_action_items_workspace_id_assignee_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "meeting_id"],
            ["meetings.workspace_id", "meetings.id"],
            name=op.f("fk_action_items_workspace_id_meeting_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "ticket_id"],
            ["tickets.workspace_id", "tickets.id"],
            name=op.f("fk_action_items_workspace_id_ticket_id"),
            ondelete="SET NULL (ticket_id)",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_action_items_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_action_items")),
    )
    op.execute("CALL isolate_workspace_table('action_items')")
    op.create_index(
        "ix_action_items_meeting", "action_items", ["workspace_id", "meeting_id"], unique=False
    )
    op.create_index(
        "ix_action_items_ticket", "action_items", ["workspace_id", "ticket_id"], unique=False
    )
    op.create_table(
        "comments",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["workspace_id", "author_id"],
            ["memberships.workspace_id", "memberships.user_id"],
            name=op.f("fk_comments_workspace_id_author_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "ticket_id"],
            ["tickets.workspace_id", "tickets.id"],
            name=op.f("fk_comments_workspace_id_ticket_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_comments_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_comments")),
    )
    op.execute("CALL isolate_workspace_table('comments')")
    op.create_index(
        "ix_comments_ticket",
        "comments",
        ["workspace_id", "ticket_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "deals",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lead_id", sa.Uuid(), nullable=True),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("customer_name", sa.String(), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("value", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column(
            "stage",
            sa.Enum(
                "prospect",
                "proposal",
                "negotiation",
                "won",
                "lost",
                name="deal_stage",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("stage_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("loss_reason", sa.String(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("expected_close_date", sa.Date(), nullable=True),
        sa.Column("follow_up_date", sa.Date(), nullable=True),
        sa.Column("is_follow_up_notified", sa.Boolean(), nullable=False),
        sa.Column("channel_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "(stage IN ('won', 'lost')) = (closed_at IS NOT NULL)", name=op.f("ck_deals_closed_at")
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "channel_id"],
            ["channels.workspace_id", "channels.id"],
            name=op.f("fk_deals_workspace_id_channel_id"),
            ondelete="SET NULL (channel_id)",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "customer_id"],
            ["customers.workspace_id", "customers.id"],
            name=op.f("fk_deals_workspace_id_customer_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "lead_id"],
            ["leads.workspace_id", "leads.id"],
            name=op.f("fk_deals_workspace_id_lead_id"),
            ondelete="SET NULL (lead_id)",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "owner_id"],
            ["memberships.workspace_id", "memberships.user_id"],
            name=op.f("fk_deals_workspace_id_owner_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_deals_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_deals")),
        sa.UniqueConstraint("workspace_id", "lead_id", name=op.f("uq_deals_workspace_id_lead_id")),
    )
    op.execute("CALL isolate_workspace_table('deals')")
    op.create_index(
        "ix_deals_pending_follow_up",
        "deals",
        ["follow_up_date"],
        unique=False,
        postgresql_where=sa.text("closed_at IS NULL AND NOT is_follow_up_notified"),
    )
    op.create_index(
        "ix_deals_pipeline",
        "deals",
        ["workspace_id", "stage", "stage_changed_at", "id"],
        unique=False,
        postgresql_include=["value", "closed_at"],
    )
    op.create_index(
        op.f("ix_deals_workspace_id_closed_at"),
        "deals",
        ["workspace_id", "closed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_deals_workspace_id_customer_id"),
        "deals",
        ["workspace_id", "customer_id"],
        unique=False,
    )
    op.create_table(
        "huddle_participants",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("huddle_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("user_session_id", sa.Uuid(), nullable=False),
        sa.Column("is_muted", sa.Boolean(), nullable=False),
        sa.Column("is_camera_on", sa.Boolean(), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id", "huddle_id"],
            ["huddles.workspace_id", "huddles.id"],
            name=op.f("fk_huddle_participants_workspace_id_huddle_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "user_id"],
            ["memberships.workspace_id", "memberships.user_id"],
            name=op.f("fk_huddle_participants_workspace_id_user_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_huddle_participants_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_huddle_participants")),
        sa.UniqueConstraint(
            "workspace_id",
            "huddle_id",
            "user_id",
            name=op.f("uq_huddle_participants_workspace_id_huddle_id_user_id"),
        ),
    )
    op.execute("CALL isolate_workspace_table('huddle_participants')")
    op.create_table(
        "ticket_attachments",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.Column("file_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id", "file_id"],
            ["file_assets.workspace_id", "file_assets.id"],
            name=op.f("fk_ticket_attachments_workspace_id_file_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "ticket_id"],
            ["tickets.workspace_id", "tickets.id"],
            name=op.f("fk_ticket_attachments_workspace_id_ticket_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_ticket_attachments_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "workspace_id", "ticket_id", "file_id", name=op.f("pk_ticket_attachments")
        ),
    )
    op.execute("CALL isolate_workspace_table('ticket_attachments')")
    op.create_index(
        "ix_ticket_attachments_file",
        "ticket_attachments",
        ["workspace_id", "file_id"],
        unique=False,
    )
    op.create_table(
        "ticket_edits",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("changes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id", "author_id"],
            ["memberships.workspace_id", "memberships.user_id"],
            name=op.f("fk_ticket_edits_workspace_id_author_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "ticket_id"],
            ["tickets.workspace_id", "tickets.id"],
            name=op.f("fk_ticket_edits_workspace_id_ticket_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_ticket_edits_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_ticket_edits")),
        sa.UniqueConstraint(
            "workspace_id",
            "ticket_id",
            "client_id",
            name=op.f("uq_ticket_edits_workspace_id_ticket_id_client_id"),
        ),
    )
    op.execute("CALL isolate_workspace_table('ticket_edits')")
    op.create_index(
        "ix_ticket_edits_history",
        "ticket_edits",
        ["workspace_id", "ticket_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "deal_notes",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deal_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id", "author_id"],
            ["memberships.workspace_id", "memberships.user_id"],
            name=op.f("fk_deal_notes_workspace_id_author_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "deal_id"],
            ["deals.workspace_id", "deals.id"],
            name=op.f("fk_deal_notes_workspace_id_deal_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_deal_notes_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_deal_notes")),
        sa.UniqueConstraint(
            "workspace_id",
            "deal_id",
            "client_id",
            name=op.f("uq_deal_notes_workspace_id_deal_id_client_id"),
        ),
    )
    op.execute("CALL isolate_workspace_table('deal_notes')")
    op.create_table(
        "quotations",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deal_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("customer_name", sa.String(), nullable=False),
        sa.Column("number", sa.String(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "sent",
                "signed",
                "declined",
                "invoiced",
                name="quotation_status",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("lines", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("total", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("valid_until", sa.Date(), nullable=False),
        sa.Column("terms", sa.String(), nullable=False),
        sa.Column("signing_request_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["workspace_id", "customer_id"],
            ["customers.workspace_id", "customers.id"],
            name=op.f("fk_quotations_workspace_id_customer_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "deal_id"],
            ["deals.workspace_id", "deals.id"],
            name=op.f("fk_quotations_workspace_id_deal_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "signing_request_id"],
            ["signing_requests.workspace_id", "signing_requests.id"],
            name=op.f("fk_quotations_workspace_id_signing_request_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_quotations_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_quotations")),
        sa.UniqueConstraint(
            "workspace_id", "number", name=op.f("uq_quotations_workspace_id_number")
        ),
    )
    op.execute("CALL isolate_workspace_table('quotations')")
    op.create_index(
        op.f("ix_quotations_workspace_id_created_at_id"),
        "quotations",
        ["workspace_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_quotations_workspace_id_customer_id"),
        "quotations",
        ["workspace_id", "customer_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_quotations_workspace_id_deal_id_created_at"),
        "quotations",
        ["workspace_id", "deal_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_quotations_workspace_id_status_created_at_id"),
        "quotations",
        ["workspace_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "invoices",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("customer_name", sa.String(), nullable=False),
        sa.Column("quotation_id", sa.Uuid(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "issued",
                "partially_paid",
                "paid",
                "void",
                name="invoice_status",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("lines", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("total", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("paid_amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("issue_date", sa.Date(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("terms", sa.String(), nullable=False),
        sa.Column("payment_link_token", sa.String(), nullable=True),
        sa.Column("delivered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_overdue_notified", sa.Boolean(), nullable=False),
        sa.Column("number", sa.String(), nullable=True),
        sa.Column("seller", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("buyer", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("logo_file_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "(status = 'draft') = (number IS NULL)", name=op.f("ck_invoices_number")
        ),
        sa.CheckConstraint("paid_amount BETWEEN 0 AND total", name=op.f("ck_invoices_paid_amount")),
        sa.ForeignKeyConstraint(
            ["workspace_id", "created_by"],
            ["memberships.workspace_id", "memberships.user_id"],
            name=op.f("fk_invoices_workspace_id_created_by"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "customer_id"],
            ["customers.workspace_id", "customers.id"],
            name=op.f("fk_invoices_workspace_id_customer_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "logo_file_id"],
            ["file_assets.workspace_id", "file_assets.id"],
            name=op.f("fk_invoices_workspace_id_logo_file_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "quotation_id"],
            ["quotations.workspace_id", "quotations.id"],
            name=op.f("fk_invoices_workspace_id_quotation_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_invoices_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_invoices")),
        sa.UniqueConstraint("payment_link_token", name=op.f("uq_invoices_payment_link_token")),
        sa.UniqueConstraint("workspace_id", "number", name=op.f("uq_invoices_workspace_id_number")),
        sa.UniqueConstraint(
            "workspace_id", "quotation_id", name=op.f("uq_invoices_workspace_id_quotation_id")
        ),
    )
    op.execute("CALL isolate_workspace_table('invoices')")
    op.create_index(
        "ix_invoices_pending_overdue",
        "invoices",
        ["due_date"],
        unique=False,
        postgresql_where=sa.text(
            "status IN ('issued', 'partially_paid') AND NOT is_overdue_notified"
        ),
    )
    op.create_index(
        op.f("ix_invoices_workspace_id_customer_id"),
        "invoices",
        ["workspace_id", "customer_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_invoices_workspace_id_issue_date_created_at_id"),
        "invoices",
        ["workspace_id", "issue_date", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_invoices_workspace_id_logo_file_id"),
        "invoices",
        ["workspace_id", "logo_file_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_invoices_workspace_id_status_issue_date_created_at_id"),
        "invoices",
        ["workspace_id", "status", "issue_date", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "payment_reports",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("reference", sa.String(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "confirmed",
                "dismissed",
                name="payment_report_status",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "invoice_id"],
            ["invoices.workspace_id", "invoices.id"],
            name=op.f("fk_payment_reports_workspace_id_invoice_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_payment_reports_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_payment_reports")),
    )
    op.execute("CALL isolate_workspace_table('payment_reports')")
    op.create_index(
        op.f("ix_payment_reports_workspace_id_invoice_id"),
        "payment_reports",
        ["workspace_id", "invoice_id"],
        unique=False,
    )
    op.create_table(
        "payments",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(precision=14, scale=2), nullable=False),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "method",
            sa.Enum(
                "transfer",
                "cash",
                "card",
                "link",
                name="payment_method",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("external_ref", sa.String(), nullable=True),
        sa.Column("recorded_by", sa.Uuid(), nullable=False),
        sa.Column("reversed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reversed_by", sa.Uuid(), nullable=True),
        sa.Column("reversal_reason", sa.String(), nullable=True),
        sa.CheckConstraint("amount > 0", name=op.f("ck_payments_amount")),
        sa.ForeignKeyConstraint(
            ["workspace_id", "invoice_id"],
            ["invoices.workspace_id", "invoices.id"],
            name=op.f("fk_payments_workspace_id_invoice_id"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "recorded_by"],
            ["memberships.workspace_id", "memberships.user_id"],
            name=op.f("fk_payments_workspace_id_recorded_by"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "reversed_by"],
            ["memberships.workspace_id", "memberships.user_id"],
            name=op.f("fk_payments_workspace_id_reversed_by"),
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspaces.id"],
            name=op.f("fk_payments_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_payments")),
        sa.UniqueConstraint(
            "workspace_id",
            "client_id",
            "invoice_id",
            name=op.f("uq_payments_workspace_id_client_id_invoice_id"),
        ),
    )
    op.execute("CALL isolate_workspace_table('payments')")
    op.create_index(
        op.f("ix_payments_workspace_id_invoice_id"),
        "payments",
        ["workspace_id", "invoice_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_workspace_id_paid_at"),
        "payments",
        ["workspace_id", "paid_at"],
        unique=False,
    )
