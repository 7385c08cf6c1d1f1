import shutil
from collections.abc import Iterator
from pathlib import Path
from typing import BinaryIO, Protocol

CHUNK_SIZE_BYTES = 256 * 1024


class FileStorage(Protocol):
    """Blocking storage of file contents. Keys are built from ids, never from file names."""

    def save_file(self, key: str, source: BinaryIO) -> None: ...

    def open_file(self, key: str) -> BinaryIO:
        """Return a stream that may not be seekable. The caller closes it."""

    def delete_file(self, key: str) -> None:
        """Do nothing if `key` does not exist."""


def iterate_chunks(stream: BinaryIO) -> Iterator[bytes]:
    with stream:
        while chunk := stream.read(CHUNK_SIZE_BYTES):
            yield chunk


class DiskFileStorage:
    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    def save_file(self, key: str, source: BinaryIO) -> None:
        path = self._root_directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        partial_path = path.with_name(f"{path.name}.partial")
        try:
            with partial_path.open("wb") as destination:
                shutil.copyfileobj(source, destination, CHUNK_SIZE_BYTES)
            partial_path.replace(path)
        finally:
            partial_path.unlink(missing_ok=True)

    def open_file(self, key: str) -> BinaryIO:
        return (self._root_directory / key).open("rb")

    def delete_file(self, key: str) -> None:
        (self._root_directory / key).unlink(missing_ok=True)
