"""Voice recordings: validation, storage, saved greetings and who may listen."""

from datetime import timedelta
from functools import partial
from pathlib import Path
from typing import BinaryIO, NamedTuple

from sqlalchemy import ColumnElement, bindparam, select

from plait.context import AppContext
from plait.errors.base import NotFoundError
from plait.errors.records import RecordType
from plait.models.queue import QueueTicket
from plait.models.staff import Staff
from plait.models.voice import VoiceClip, VoiceReminder
from plait.rules.voice_clips import MAX_CLIP_BYTES, measure_duration_ms
from plait.schemas.voice_clips import GreetingResponse, VoiceClipResponse
from plait.services.accounts import users
from plait.services.common import access
from plait.services.common.unit_of_work import UnitOfWork, read_only, transactional
from plait.services.queue.changes import publish_queue_change

# Longer than any ticket stays active.
CALL_CLIP_LIFETIME = timedelta(days=2)

# Built once, because a call executes it under the branch's lock.
_SELECT_GREETING = select(VoiceClip).filter_by(staff_id=bindparam("staff_id"), is_greeting=True)


class UploadedClip(NamedTuple):
    content: bytes
    duration_ms: int


def upload_clip(context: AppContext, *, user_id: str, file: BinaryIO) -> VoiceClipResponse:
    """Store a clip that the caller will send with a call."""
    return _save_call_clip(context, user_id, _decode_upload(context, user_id, file))


@read_only
def get_greeting(work: UnitOfWork, *, user_id: str) -> GreetingResponse:
    clip = _find_greeting(work, access.require_active_staff(work, user_id).id)
    return GreetingResponse(clip=build_clip_response(clip) if clip else None)


def replace_greeting(context: AppContext, *, user_id: str, file: BinaryIO) -> GreetingResponse:
    return _save_greeting(context, user_id, _decode_upload(context, user_id, file))


def delete_greeting(context: AppContext, *, user_id: str) -> None:
    _save_greeting(context, user_id, None)


@read_only
def get_clip_path(work: UnitOfWork, *, actor_id: str, clip_id: str) -> Path:
    clip = work.get_row(VoiceClip, clip_id)
    path = work.context.file_store.get_path(clip.file_key)
    if path is None or not _can_access_clip(work, actor_id, clip):
        raise NotFoundError
    return path


@transactional
def delete_expired_clips(work: UnitOfWork) -> None:
    """Scheduled job."""
    is_expired = VoiceClip.created_at < work.now - CALL_CLIP_LIFETIME
    delete_clips(work, ~VoiceClip.is_greeting & is_expired)


def delete_clips(work: UnitOfWork, condition: ColumnElement[bool]) -> None:
    """Delete the rows that match `condition`, and their files after commit."""
    for clip in work.session.scalars(select(VoiceClip).where(condition)):
        work.session.delete(clip)
        work.run_after_commit(partial(work.context.file_store.delete_file, clip.file_key))


def choose_reminder_clip(
    work: UnitOfWork, author_id: str, stylist_id: str, clip_id: str | None
) -> VoiceClip | None:
    """Return the clip `clip_id`, which must be by staff `author_id`, or the stylist's greeting."""
    if clip_id is None:
        return _find_greeting(work, stylist_id)
    clip = work.get_row(VoiceClip, clip_id)
    if clip.staff_id != author_id:
        raise NotFoundError(record_type=RecordType.VOICE_CLIP)
    return clip


def build_clip_response(clip: VoiceClip) -> VoiceClipResponse:
    # iOS chooses its decoder from the URL's extension.
    url = f"/voice-clips/{clip.id}.m4a"
    return VoiceClipResponse(id=clip.id, url=url, duration_ms=clip.duration_ms)


def _find_greeting(work: UnitOfWork, staff_id: str) -> VoiceClip | None:
    return work.session.scalar(_SELECT_GREETING, {"staff_id": staff_id})


def _can_access_clip(work: UnitOfWork, actor_id: str, clip: VoiceClip) -> bool:
    """Allow a clip's recipients and its author and, for a greeting, the author's colleagues."""
    is_recipient = work.session.scalar(
        select(VoiceReminder.id)
        .join(QueueTicket)
        .where(VoiceReminder.voice_clip_id == clip.id)
        .where((QueueTicket.user_id == actor_id) | QueueTicket.holder_ticket.has(user_id=actor_id))
        .limit(1)
    )
    if is_recipient:
        return True
    staff = access.find_active_staff(work, actor_id)
    author = work.get_row(Staff, clip.staff_id)
    if staff is None or staff.salon_id != author.salon_id:
        return False
    return clip.is_greeting or staff is author


def _decode_upload(context: AppContext, user_id: str, file: BinaryIO) -> UploadedClip:
    _check_uploader(context, user_id)
    content = file.read(MAX_CLIP_BYTES + 1)
    measure_duration = partial(measure_duration_ms, content)
    return UploadedClip(
        content, context.file_decoder.decode_file("voice_clip", user_id, measure_duration)
    )


@read_only
def _check_uploader(work: UnitOfWork, user_id: str) -> None:
    access.require_active_staff(work, user_id)


@transactional
def _save_call_clip(work: UnitOfWork, user_id: str, upload: UploadedClip) -> VoiceClipResponse:
    return _store_clip(work, access.require_active_staff(work, user_id), upload, is_greeting=False)


@transactional
def _save_greeting(work: UnitOfWork, user_id: str, upload: UploadedClip | None) -> GreetingResponse:
    """Replace the greeting of `user_id` with `upload`, or only delete it when `upload` is None."""
    users.lock_account(work, user_id)
    staff = access.require_active_staff(work, user_id)
    delete_clips(work, (VoiceClip.staff_id == staff.id) & VoiceClip.is_greeting)
    for branch_id in staff.branch_ids:
        publish_queue_change(work, branch_id)
    clip = _store_clip(work, staff, upload, is_greeting=True) if upload else None
    return GreetingResponse(clip=clip)


def _store_clip(
    work: UnitOfWork, staff: Staff, upload: UploadedClip, *, is_greeting: bool
) -> VoiceClipResponse:
    clip = VoiceClip(
        staff_id=staff.id,
        file_key=work.context.file_store.save_file(upload.content, "m4a"),
        duration_ms=upload.duration_ms,
        is_greeting=is_greeting,
        created_at=work.now,
    )
    return build_clip_response(work.insert_row(clip))
