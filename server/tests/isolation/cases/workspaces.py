UNSCOPED_OPERATIONS = {
    "get_liveness": "returns no data",
    "get_readiness": "returns no data",
    "get_region_options": "returns static data",
    "list_workspaces": "filters by the session's user",
    "list_deleted_workspaces": "filters by the session's user",
    "restore_workspace": "requires that the session's user is its admin",
    "create_workspace": "takes no id",
    "accept_invite": "the code is the credential",
    "download_file": "the signed token names the workspace and the user",
    "download_thumbnail": "the signed token names the workspace and the user",
}


async def build_update_workspace_request(caller, foreign):
    return caller.build_request("PATCH", "/workspace", json={"name": "Renamed"})


async def build_leave_workspace_request(caller, foreign):
    return caller.build_request("POST", "/workspace/leave")


async def build_list_members_request(caller, foreign):
    return caller.build_request("GET", "/members")


async def build_update_member_request(caller, foreign):
    return caller.build_request("PATCH", f"/members/{foreign.user_id}", json={"dashboardRoles": []})


async def build_remove_member_request(caller, foreign):
    return [
        caller.build_request("DELETE", f"/members/{foreign.user_id}"),
        caller.build_request("DELETE", f"/members/{caller.user_id}?successorId={foreign.user_id}"),
    ]


async def build_get_open_work_request(caller, foreign):
    return caller.build_request("GET", f"/members/{foreign.user_id}/open-work")


async def build_list_invites_request(caller, foreign):
    await foreign.create_invite()
    return caller.build_request("GET", "/invites")


async def build_create_invite_request(caller, foreign):
    invite = await foreign.create_invite()
    return caller.build_request("POST", "/invites", json={"email": invite["email"]})


async def build_create_invite_batch_request(caller, foreign):
    invite = await foreign.create_invite()
    body = {"emails": [invite["email"]], "dashboardRoles": []}
    return caller.build_request("POST", "/invites/batch", json=body)


async def build_resend_invite_request(caller, foreign):
    invite = await foreign.create_invite()
    return caller.build_request("POST", f"/invites/{invite['id']}/resend")


async def build_revoke_invite_request(caller, foreign):
    invite = await foreign.create_invite()
    return caller.build_request("DELETE", f"/invites/{invite['id']}")


async def build_list_events_request(caller, foreign):
    await foreign.create_invite()
    return caller.build_request("GET", "/events", params={"afterSequence": 0})


async def build_upload_file_request(caller, foreign):
    return caller.build_request("POST", "/files", data={"name": "a.txt"}, files={"file": b"text"})


async def build_get_file_request(caller, foreign):
    file = await foreign.upload_file()
    return caller.build_request("GET", f"/files/{file['id']}")


async def build_delete_workspace_request(caller, foreign):
    return caller.build_request("DELETE", "/workspace")
