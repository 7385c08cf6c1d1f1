from tests.board.support import create_cycle, create_module, create_project


async def create_project_path(client):
    return f"/projects/{(await create_project(client))['id']}"


async def create_cycle_id(client):
    return (await create_cycle(client, await create_project(client)))["id"]


async def create_module_id(client):
    return (await create_module(client, await create_project(client)))["id"]


async def build_list_projects_request(caller, foreign):
    await create_project(foreign)
    return caller.build_request("GET", "/projects")


async def build_create_project_request(caller, foreign):
    await create_project(foreign, key="CTL")
    return caller.build_request("POST", "/projects", json={"name": "A", "key": "CTL"})


async def build_update_project_request(caller, foreign):
    return caller.build_request("PATCH", await create_project_path(foreign), json={"name": "A"})


async def build_list_cycles_request(caller, foreign):
    return caller.build_request("GET", f"{await create_project_path(foreign)}/cycles")


async def build_create_cycle_request(caller, foreign):
    body = {"name": "A", "startDate": "2027-03-01", "endDate": "2027-03-05"}
    return caller.build_request("POST", f"{await create_project_path(foreign)}/cycles", json=body)


async def build_update_cycle_request(caller, foreign):
    return caller.build_request(
        "PATCH", f"/cycles/{await create_cycle_id(foreign)}", json={"name": "A"}
    )


async def build_delete_cycle_request(caller, foreign):
    return caller.build_request("DELETE", f"/cycles/{await create_cycle_id(foreign)}")


async def build_get_cycle_progress_request(caller, foreign):
    return caller.build_request("GET", f"/cycles/{await create_cycle_id(foreign)}/progress")


async def build_carry_over_tickets_request(caller, foreign):
    own_id, foreign_id = await create_cycle_id(caller), await create_cycle_id(foreign)
    return [
        caller.build_request("POST", f"/cycles/{source_id}/carry-over", json={"cycleId": target_id})
        for source_id, target_id in [(foreign_id, None), (own_id, foreign_id)]
    ]


async def build_list_modules_request(caller, foreign):
    return caller.build_request("GET", f"{await create_project_path(foreign)}/modules")


async def build_create_module_request(caller, foreign):
    return caller.build_request(
        "POST", f"{await create_project_path(foreign)}/modules", json={"name": "A"}
    )


async def build_rename_module_request(caller, foreign):
    return caller.build_request(
        "PATCH", f"/modules/{await create_module_id(foreign)}", json={"name": "A"}
    )


async def build_delete_module_request(caller, foreign):
    return caller.build_request("DELETE", f"/modules/{await create_module_id(foreign)}")
