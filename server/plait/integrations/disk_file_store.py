import re
import secrets
from pathlib import Path

_KEY_PATTERN = re.compile(r"[0-9a-f]{32}\.[a-z0-9]{1,8}")


class DiskFileStore:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def save_file(self, content: bytes, extension: str) -> str:
        key = f"{secrets.token_hex(16)}.{extension}"
        self._directory.mkdir(parents=True, exist_ok=True)
        (self._directory / key).write_bytes(content)
        return key

    def get_path(self, key: str) -> Path | None:
        # Keys arrive in URLs; the pattern excludes path traversal.
        path = self._directory / key
        return path if _KEY_PATTERN.fullmatch(key) and path.is_file() else None

    def delete_file(self, key: str) -> None:
        if path := self.get_path(key):
            path.unlink(missing_ok=True)
