from datetime import timedelta
from io import BytesIO
from unittest.mock import Mock
from urllib.parse import unquote
from uuid import UUID

import pytest
import time_machine
from PIL import ExifTags, Image
from sqlmodel import select

from crewlane.core.clock import get_current_time
from crewlane.files.models import FileAsset
from crewlane.files.service import MAX_FILE_BYTES, store_file
from crewlane.files.tasks import delete_unreferenced_files, process_storage_deletions


@pytest.mark.parametrize(
    "name",
    ["Angebot Müller & Söhne (2).pdf", "見積書.pdf", "عرض سعر.pdf", '../a "b";\r\nc.pdf'],
)
async def test_name_and_bytes_return_unchanged(api, admin, name):
    content = bytes(range(256))
    file = await admin.upload_file(name, content)

    response = await api.create_client().get(file["storageUrl"])

    header_name = unquote(response.headers["Content-Disposition"].partition("UTF-8''")[2])
    assert (file["name"], header_name, response.content) == (name, name, content)


async def test_files_with_one_name_keep_their_own_content(api, admin):
    uploads = [(admin, b"first"), (admin, b"second"), (await api.create_admin(), b"third")]
    files = [await client.upload_file("quote.pdf", content) for client, content in uploads]

    contents = [(await api.create_client().get(file["storageUrl"])).content for file in files]

    assert contents == [b"first", b"second", b"third"]


async def test_thumbnail_of_a_rotated_photo_is_upright(admin):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    photo = BytesIO()
    Image.new("RGB", (400, 300)).save(photo, "JPEG", exif=exif)

    file = await admin.upload_file("photo.jpg", photo.getvalue())

    thumbnail = Image.open(BytesIO((await admin.get(file["thumbnailUrl"])).content))
    assert thumbnail.size == (file["width"], file["height"]) == (300, 400)


async def test_damaged_image_is_stored_without_a_thumbnail(admin):
    file = await admin.upload_file("photo.jpg", b"\xff\xd8\xff\xe0 truncated")

    assert file["thumbnailUrl"] is None


async def test_file_of_exactly_25_megabytes_is_accepted(admin):
    file = await admin.upload_file("video.mov", bytes(MAX_FILE_BYTES))

    assert file["sizeBytes"] == MAX_FILE_BYTES


@pytest.mark.parametrize("excess_bytes", [1, 1024 * 1024])
async def test_file_over_25_megabytes_is_refused(admin, excess_bytes):
    content = bytes(MAX_FILE_BYTES + excess_bytes)

    response = await admin.post("/files", data={"name": "video.mov"}, files={"file": content})

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


@pytest.mark.parametrize("name", ["page.html", "image.svg"])
async def test_active_content_is_served_as_a_sandboxed_attachment(admin, name):
    file = await admin.upload_file(name, b"<script>document.title = 1</script>")

    headers = (await admin.get(file["storageUrl"])).headers

    assert headers["Content-Disposition"].startswith("attachment")
    assert headers["Content-Security-Policy"] == "default-src 'none'; sandbox"


async def test_download_link_expires(admin):
    file = await admin.upload_file()

    with time_machine.travel(get_current_time() + timedelta(hours=25)):
        assert (await admin.get(file["storageUrl"])).status_code == 404


async def test_link_edited_to_name_another_file_is_refused(admin):
    first, second = await admin.upload_file(), await admin.upload_file()

    url = first["storageUrl"].replace(first["id"].replace("-", ""), second["id"].replace("-", ""))

    assert (await admin.get(url)).status_code == 404


async def test_unattached_upload_is_hidden_from_other_members(admin, member):
    file = await member.upload_file()

    assert (await admin.get(f"/files/{file['id']}")).status_code == 404


async def test_worker_deletes_only_old_unreferenced_uploads(api, admin, settings):
    with time_machine.travel(get_current_time() - timedelta(days=2)):
        await admin.upload_file()
    recent_file = await admin.upload_file()

    await delete_unreferenced_files(api.runtime)
    await api.run_deferred_tasks()

    stored_paths = (settings.file_storage_directory / admin.workspace_id).iterdir()
    assert [path.name for path in stored_paths] == [recent_file["id"]]


@pytest.mark.parametrize(("elapsed_hours", "expected_count"), [(0, 2), (2, 1)])
async def test_worker_deletes_the_content_of_a_rolled_back_upload_after_an_hour(
    api, admin, settings, elapsed_hours, expected_count
):
    workspace_id = UUID(admin.workspace_id)
    await admin.upload_file()
    async with api.runtime.begin_workspace_transaction(workspace_id) as session:
        await store_file(
            session,
            storage=api.runtime.services.file_storage,
            workspace_id=workspace_id,
            uploaded_by=None,
            name="notes.txt",
            content=BytesIO(b"content"),
        )
        await session.rollback()

    with time_machine.travel(get_current_time() + timedelta(hours=elapsed_hours)):
        await process_storage_deletions(api.runtime)

    stored_paths = list((settings.file_storage_directory / admin.workspace_id).iterdir())
    assert len(stored_paths) == expected_count


async def test_failing_file_store_leaves_no_record(api, admin, monkeypatch):
    monkeypatch.setattr(api.runtime.services.file_storage, "save_file", Mock(side_effect=OSError))

    with pytest.raises(OSError):
        await admin.upload_file()

    async with api.runtime.begin_workspace_transaction(UUID(admin.workspace_id)) as session:
        assert (await session.exec(select(FileAsset))).all() == []
