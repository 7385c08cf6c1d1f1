from io import BytesIO
from random import Random
from uuid import uuid4

import pytest
from botocore.exceptions import ClientError

from crewlane.integrations.file_storage import CHUNK_SIZE_BYTES, DiskFileStorage, iterate_chunks
from crewlane.integrations.s3_file_storage import S3FileStorage
from tests.support.object_store import run_object_store


@pytest.fixture(scope="module", params=["disk", pytest.param("s3", marks=pytest.mark.integration)])
def storage(request, tmp_path_factory):
    directory = tmp_path_factory.mktemp("storage")
    if request.param == "disk":
        yield DiskFileStorage(directory)
    else:
        with run_object_store(directory) as settings:
            yield S3FileStorage(settings)


@pytest.fixture
def key():
    return f"{uuid4()}/{uuid4()}"


class FailingStream(BytesIO):
    def read(self, size=-1):
        if self.tell() > CHUNK_SIZE_BYTES:
            raise RuntimeError("read failed")
        return super().read(size)


def assert_missing(storage, key):
    with pytest.raises((FileNotFoundError, ClientError)):
        storage.open_file(key)


@pytest.mark.parametrize("size_bytes", [0, 1, 25 * 1024 * 1024])
def test_content_returns_unchanged(storage, key, size_bytes):
    content = Random(size_bytes).randbytes(size_bytes)

    storage.save_file(key, BytesIO(content))

    assert b"".join(iterate_chunks(storage.open_file(key))) == content


def test_deleted_file_is_gone(storage, key):
    storage.save_file(key, BytesIO(b"content"))

    storage.delete_file(key)

    assert_missing(storage, key)


def test_deleting_a_missing_key_keeps_other_files(storage, key):
    storage.save_file(key, BytesIO(b"content"))

    storage.delete_file(f"{key}-thumbnail")

    assert b"".join(iterate_chunks(storage.open_file(key))) == b"content"


def test_failed_save_leaves_no_file(storage, key):
    with pytest.raises(RuntimeError):
        storage.save_file(key, FailingStream(bytes(8 * CHUNK_SIZE_BYTES)))

    assert_missing(storage, key)
