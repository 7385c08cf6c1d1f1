"""Sends each route's valid request as a member without a role."""

import pytest

from tests.isolation.cases import build_requests
from tests.isolation.operations import WORKSPACE_OPERATION_IDS

# Every other operation must refuse such a member, so a new route is closed until it is listed.
OPEN_OPERATIONS = {
    "add_reaction",
    "block_member",
    "count_documents",
    "create_comment",
    "create_folder",
    "create_import",
    "create_meeting",
    "create_message",
    "create_ticket",
    "delete_ticket",
    "download_export",
    "download_signed_copy",
    "get_board",
    "get_booked_members",
    "get_channel",
    "get_cycle_progress",
    "get_document",
    "get_folder",
    "get_inventory_item",
    "get_message",
    "get_notification_preferences",
    "get_ticket",
    "get_ticket_reference",
    "join_huddle",
    "leave_workspace",
    "list_blocks",
    "list_channel_files",
    "list_channels",
    "list_comments",
    "list_cycles",
    "list_documents",
    "list_events",
    "list_folders",
    "list_inventory_categories",
    "list_inventory_items",
    "list_live_huddles",
    "list_meetings",
    "list_members",
    "list_messages",
    "list_modules",
    "list_notifications",
    "list_projects",
    "list_stock_movements",
    "list_ticket_edits",
    "list_tickets",
    "list_trash",
    "mark_all_notifications_read",
    "mark_channel_read",
    "mark_thread_read",
    "open_direct_conversation",
    "remove_reaction",
    "report_message",
    "request_document_signature",
    "save_notification_preferences",
    "search_records",
    "set_channel_muted",
    "share_document",
    "share_record",
    "unblock_member",
    "update_folder",
    "update_ticket",
    "upload_document",
    "upload_file",
}


@pytest.mark.parametrize(
    "operation_id", [name for name in WORKSPACE_OPERATION_IDS if name not in OPEN_OPERATIONS]
)
async def test_member_without_a_role_is_refused(admin, member, operation_id):
    request, *_ = await build_requests(operation_id, caller=admin, foreign=admin)
    request.headers["Authorization"] = member.headers["Authorization"]

    response = await member.send(request)

    assert response.status_code in (403, 404)
