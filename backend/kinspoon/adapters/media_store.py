import os
import shutil
from contextlib import AbstractContextManager, nullcontext
from pathlib import Path
from typing import BinaryIO, Protocol

from fastapi.responses import FileResponse, Response


class MediaStore(Protocol):
    def save_file(self, key: str, source: BinaryIO) -> None: ...

    def delete_file(self, key: str) -> None:
        """Delete the file if it exists."""

    def open_local_path(self, key: str) -> AbstractContextManager[Path]:
        """Provide the file at a local path for the duration of a with block."""

    def create_response(self, key: str, media_type: str) -> Response: ...


class DirectoryMediaStore:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def save_file(self, key: str, source: BinaryIO) -> None:
        path = self._get_path(key)
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("wb") as destination:
            shutil.copyfileobj(source, destination)
            destination.flush()
            os.fsync(destination.fileno())

    def delete_file(self, key: str) -> None:
        self._get_path(key).unlink(missing_ok=True)

    def open_local_path(self, key: str) -> AbstractContextManager[Path]:
        return nullcontext(self._get_path(key))

    def create_response(self, key: str, media_type: str) -> Response:
        return FileResponse(self._get_path(key), media_type=media_type)

    def _get_path(self, key: str) -> Path:
        return self._directory / key[:2] / key
