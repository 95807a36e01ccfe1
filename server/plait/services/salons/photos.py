"""Photo files, and the photos of a branch, the first of which is its cover."""

from collections.abc import Iterator
from contextlib import contextmanager
from functools import partial
from pathlib import Path
from typing import BinaryIO

from plait.context import AppContext
from plait.errors.base import AppError, NotFoundError
from plait.errors.salons import PhotoLimitReachedError
from plait.models.salons import Branch
from plait.schemas.branches import BranchResponse
from plait.services.common import access
from plait.services.common.unit_of_work import UnitOfWork, read_only, transactional
from plait.services.salons import branches
from plait.services.salons.photo_encoding import MAX_UPLOAD_BYTES, encode_photo

MAX_PHOTOS_PER_BRANCH = 6
MAX_SIDE_PIXELS = 1600
PHOTO_EXTENSION = "jpg"


@contextmanager
def store_upload(
    context: AppContext, actor_id: str, file: BinaryIO, max_side_pixels: int
) -> Iterator[str]:
    """Encode and store `file`, and yield its key. An `AppError` in the block deletes the file."""
    encode_upload = partial(encode_photo, file.read(MAX_UPLOAD_BYTES + 1), max_side_pixels)
    content = context.file_decoder.decode_file("photo", actor_id, encode_upload)
    photo_key = context.file_store.save_file(content, PHOTO_EXTENSION)
    try:
        yield photo_key
    except AppError:
        context.file_store.delete_file(photo_key)
        raise


def add_photo(
    context: AppContext, *, actor_id: str, branch_id: str, file: BinaryIO
) -> BranchResponse:
    _check_upload(context, actor_id, branch_id)
    with store_upload(context, actor_id, file, MAX_SIDE_PIXELS) as photo_key:
        return _append_photo_key(context, actor_id, branch_id, photo_key)


@read_only
def _check_upload(work: UnitOfWork, actor_id: str, branch_id: str) -> None:
    access.require_branch_owner(work, actor_id, branch_id)
    _check_photo_count(work.get_row(Branch, branch_id))


def _check_photo_count(branch: Branch) -> None:
    if len(branch.photo_keys) >= MAX_PHOTOS_PER_BRANCH:
        raise PhotoLimitReachedError(max_count=MAX_PHOTOS_PER_BRANCH)


@transactional
def _append_photo_key(
    work: UnitOfWork, actor_id: str, branch_id: str, photo_key: str
) -> BranchResponse:
    branch = branches.lock_branch_as_owner(work, actor_id, branch_id)
    _check_photo_count(branch)
    branch.photo_keys = [*branch.photo_keys, photo_key]
    return BranchResponse.model_validate(branch)


@transactional
def set_cover(work: UnitOfWork, *, actor_id: str, branch_id: str, photo_key: str) -> BranchResponse:
    branch = branches.lock_branch_as_owner(work, actor_id, branch_id)
    branch.photo_keys = [photo_key, *_list_other_keys(branch, photo_key)]
    return BranchResponse.model_validate(branch)


@transactional
def remove_photo(
    work: UnitOfWork, *, actor_id: str, branch_id: str, photo_key: str
) -> BranchResponse:
    branch = branches.lock_branch_as_owner(work, actor_id, branch_id)
    branch.photo_keys = _list_other_keys(branch, photo_key)
    work.run_after_commit(partial(work.context.file_store.delete_file, photo_key))
    return BranchResponse.model_validate(branch)


def get_photo_path(context: AppContext, *, photo_key: str) -> Path:
    path = context.file_store.get_path(photo_key)
    # The same store holds voice clips, which are private.
    if path is None or not photo_key.endswith(f".{PHOTO_EXTENSION}"):
        raise NotFoundError
    return path


def _list_other_keys(branch: Branch, photo_key: str) -> list[str]:
    if photo_key not in branch.photo_keys:
        raise NotFoundError
    return [key for key in branch.photo_keys if key != photo_key]
