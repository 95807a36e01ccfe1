"""What only a staff member can set for themselves: their photo and `is_public`."""

from typing import BinaryIO

from plait.context import AppContext
from plait.errors.base import ForbiddenError
from plait.models.staff import Staff
from plait.schemas.users import UserResponse
from plait.services.accounts import users
from plait.services.common import access
from plait.services.common.queue_versions import publish_branch_change
from plait.services.common.unit_of_work import UnitOfWork, read_only, transactional
from plait.services.salons import photos
from plait.services.salons.staff import set_photo_key

MAX_PHOTO_SIDE_PIXELS = 480


@transactional
def set_visibility(work: UnitOfWork, *, user_id: str, is_public: bool) -> UserResponse:
    staff = _lock_own_staff(work, user_id)
    staff.is_public = is_public
    return users.build_user_response(work, staff.user)


def replace_photo(context: AppContext, *, user_id: str, file: BinaryIO) -> UserResponse:
    _check_uploader(context, user_id)
    with photos.store_upload(context, user_id, file, MAX_PHOTO_SIDE_PIXELS) as photo_key:
        return _save_photo_key(context, user_id, photo_key)


def remove_photo(context: AppContext, *, user_id: str) -> UserResponse:
    return _save_photo_key(context, user_id, None)


@read_only
def _check_uploader(work: UnitOfWork, user_id: str) -> None:
    access.require_active_staff(work, user_id)


@transactional
def _save_photo_key(work: UnitOfWork, user_id: str, photo_key: str | None) -> UserResponse:
    staff = _lock_own_staff(work, user_id)
    set_photo_key(work, staff, photo_key)
    for branch_id in staff.branch_ids:
        publish_branch_change(work, branch_id)
    return users.build_user_response(work, staff.user)


def _lock_own_staff(work: UnitOfWork, user_id: str) -> Staff:
    staff = work.lock_optional_row(Staff, access.require_active_staff(work, user_id).id)
    # A removal can commit while this transaction waits for the lock.
    if staff is None or not staff.active:
        raise ForbiddenError
    return staff
