from uuid import UUID

import pytest
from sqlalchemy.exc import ProgrammingError
from sqlmodel import SQLModel, select, text

from crewlane.accounts.models import PasswordCredential, User
from crewlane.files.models import FileAsset

WORKSPACE_TABLES_WITHOUT_POLICY = text("""
    SELECT relname FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
    WHERE attname = 'workspace_id' AND relkind = 'r'
      AND NOT (relrowsecurity AND EXISTS (SELECT FROM pg_policy WHERE polrelid = pg_class.oid))
""")


async def test_every_workspace_table_has_a_policy(api):
    async with api.runtime.begin_unscoped_transaction() as session:
        assert (await session.exec(WORKSPACE_TABLES_WITHOUT_POLICY)).all() == []


def test_foreign_keys_between_workspace_tables_include_workspace_id(app):
    incomplete_keys = [
        key.name
        for table in SQLModel.metadata.tables.values()
        for key in table.foreign_key_constraints
        if "workspace_id" in key.referred_table.columns and "workspace_id" not in key.column_keys
    ]

    assert incomplete_keys == []


async def test_unfiltered_select_returns_only_own_rows(api, admin):
    own_file = await admin.upload_file()
    await (await api.create_admin()).upload_file()

    async with api.runtime.begin_workspace_transaction(UUID(admin.workspace_id)) as session:
        file_ids = (await session.exec(select(FileAsset.id))).all()

    assert file_ids == [UUID(own_file["id"])]


async def test_users_of_other_workspaces_are_invisible(api, admin):
    await api.create_admin()

    async with api.runtime.begin_workspace_transaction(UUID(admin.workspace_id)) as session:
        user_ids = (await session.exec(select(User.id))).all()

    assert user_ids == [UUID(admin.user_id)]


async def test_insert_into_another_workspace_is_refused(api, admin):
    foreign = await api.create_admin()
    file = FileAsset(workspace_id=UUID(foreign.workspace_id), name="a", mime="a/b", size_bytes=1)

    with pytest.raises(ProgrammingError, match="row-level security"):
        async with api.runtime.begin_workspace_transaction(UUID(admin.workspace_id)) as session:
            session.add(file)


async def test_password_hashes_are_unreadable_in_a_workspace_transaction(api, admin):
    with pytest.raises(ProgrammingError, match="permission denied"):
        async with api.runtime.begin_workspace_transaction(UUID(admin.workspace_id)) as session:
            await session.exec(select(PasswordCredential))
