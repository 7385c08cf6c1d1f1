from tests.board.support import create_project
from tests.imports.support import build_import_request, preview_import


async def create_import_path(client):
    job = await preview_import(client, "lead", "name\nAli")
    return f"/imports/{job['id']}"


async def build_create_import_request(caller, foreign):
    project = await create_project(foreign)
    return build_import_request(caller, "ticket", "title\nFix", projectId=project["id"])


async def build_get_import_request(caller, foreign):
    return caller.build_request("GET", await create_import_path(foreign))


async def build_update_import_request(caller, foreign):
    return caller.build_request("PATCH", await create_import_path(foreign), json={})


async def build_commit_import_request(caller, foreign):
    return caller.build_request("POST", f"{await create_import_path(foreign)}/commit")


async def build_download_export_request(caller, foreign):
    project = await create_project(foreign)
    return caller.build_request("GET", "/exports/ticket", params={"projectId": project["id"]})
