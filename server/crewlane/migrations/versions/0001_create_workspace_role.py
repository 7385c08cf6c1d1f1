"""Create the extensions, and the role and the procedure behind row-level security."""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    for extension_name in ("btree_gin", "btree_gist", "pg_trgm", "unaccent"):
        op.execute(f"CREATE EXTENSION IF NOT EXISTS {extension_name}")
    # Roles are cluster-wide, so another database may have created this one, even concurrently.
    op.execute("""
        DO $$ BEGIN
            IF to_regrole('crewlane_workspace') IS NULL THEN
                CREATE ROLE crewlane_workspace NOLOGIN;
            END IF;
        EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
        END $$
    """)
    op.execute("""
        DO $$ BEGIN
            SET LOCAL ROLE crewlane_workspace;
            RESET ROLE;
        EXCEPTION WHEN insufficient_privilege THEN
            GRANT crewlane_workspace TO CURRENT_USER;
        END $$
    """)
    # The setting reads '' on a pooled connection whose previous transaction had set it.
    op.execute("""
        CREATE FUNCTION get_current_workspace_id() RETURNS uuid
        LANGUAGE sql STABLE PARALLEL SAFE
        RETURN nullif(current_setting('crewlane.workspace_id', true), '')::uuid
    """)
    op.execute("""
        CREATE PROCEDURE isolate_workspace_table(table_name regclass) LANGUAGE plpgsql AS $$
        BEGIN
            EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY', table_name);
            EXECUTE format(
                'CREATE POLICY workspace_isolation ON %s'
                ' USING (workspace_id = get_current_workspace_id())', table_name);
            EXECUTE format(
                'GRANT SELECT, INSERT, UPDATE, DELETE ON %s TO crewlane_workspace', table_name);
        END $$
    """)
