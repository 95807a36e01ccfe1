from collections.abc import Sequence


def build_photo_url(photo_key: str) -> str:
    """Return the photo's URL relative to the API's base URL."""
    return f"/photos/{photo_key}"


def build_cover_url(photo_keys: Sequence[str]) -> str | None:
    return build_photo_url(photo_keys[0]) if photo_keys else None


def build_optional_photo_url(photo_key: str | None) -> str | None:
    return build_photo_url(photo_key) if photo_key else None
