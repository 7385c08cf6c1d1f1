"""Give a workspace transaction the least access to the tables without a workspace_id."""

from alembic import op

revision = "0003"
down_revision = "0002"

POLICY_CONDITIONS = {
    "workspaces": "id = get_current_workspace_id()",
    "users": "EXISTS (SELECT FROM memberships WHERE user_id = users.id)",
}


def upgrade() -> None:
    for table_name, condition in POLICY_CONDITIONS.items():
        op.execute(f"ALTER TABLE {table_name} ENABLE ROW LEVEL SECURITY")
        op.execute(f"CREATE POLICY workspace_isolation ON {table_name} USING ({condition})")
        op.execute(f"GRANT SELECT ON {table_name} TO crewlane_workspace")
    op.execute("GRANT UPDATE ON workspaces TO crewlane_workspace")
    # No policy, so that a revoked session differs from a missing membership. It holds no secret.
    op.execute("GRANT SELECT ON user_sessions TO crewlane_workspace")
    op.execute("GRANT INSERT ON outgoing_mail, storage_deletions TO crewlane_workspace")
