from crewlane.offboarding.tasks import purge_deleted_workspaces
from tests.accounts.support import advance_clock
from tests.search.support import create_record_of_each_type
from tests.support.api import read_json
from tests.support.sockets import open_socket


async def post_restore(client):
    return await client.post(f"/deleted-workspaces/{client.workspace_id}/restore")


async def test_deletion_refuses_further_requests(admin, member):
    read_json(await admin.delete("/workspace"))

    assert (await member.get("/members")).json()["code"] == "workspace_not_found"


async def test_deletion_closes_open_sockets(admin, member):
    async with open_socket(member) as socket:
        read_json(await admin.delete("/workspace"))

        assert await socket.wait_for_close_code() == 4404


async def test_member_cannot_delete_the_workspace(member):
    assert (await member.delete("/workspace")).json()["code"] == "permission_denied"


async def test_deletion_needs_a_fresh_sign_in(admin):
    with advance_clock(minutes=11):
        assert (await admin.delete("/workspace")).json()["code"] == "reauthentication_required"


async def test_only_admins_see_a_deleted_workspace(admin, member):
    read_json(await admin.delete("/workspace"))

    assert [len(await client.list_items("/deleted-workspaces")) for client in (admin, member)] == [
        1,
        0,
    ]


async def test_another_admin_restores_within_thirty_days(api, admin):
    other_admin = await api.add_member(admin, is_admin=True)
    read_json(await admin.delete("/workspace"))

    with advance_clock(days=29):
        await purge_deleted_workspaces(api.runtime)
        read_json(await post_restore(other_admin))

    assert (await admin.get("/members")).status_code == 200


async def test_member_cannot_restore(admin, member):
    read_json(await admin.delete("/workspace"))

    assert (await post_restore(member)).status_code == 404


async def test_purge_removes_the_workspace_and_its_files(api, settings, admin):
    await create_record_of_each_type(api, admin, "Zephyr")
    with advance_clock(days=-31):
        read_json(await admin.delete("/workspace"))

    await purge_deleted_workspaces(api.runtime)
    await api.run_deferred_tasks()

    assert list((settings.file_storage_directory / admin.workspace_id).iterdir()) == []
