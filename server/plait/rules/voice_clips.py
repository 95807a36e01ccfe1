from io import BytesIO

from tinytag import TinyTag, TinyTagException

from plait.errors.queue import InvalidVoiceClipError, VoiceClipTooLongError

MAX_CLIP_BYTES = 1_000_000
MAX_CLIP_SECONDS = 15
# Allows for the encoder padding and stop latency of a recording that ran to the limit.
MAX_CLIP_DURATION_MS = MAX_CLIP_SECONDS * 1000 + 500
# AAC-LC, HE-AAC and HE-AAC v2.
AAC_MIME_TYPES = {f'audio/mp4; codecs="mp4a.40.{object_type}"' for object_type in (2, 5, 29)}


def measure_duration_ms(content: bytes) -> int:
    """Return the duration of `content`, or raise unless it is AAC in MP4 within the limits."""
    if len(content) > MAX_CLIP_BYTES:
        raise VoiceClipTooLongError(max_seconds=MAX_CLIP_SECONDS)
    try:
        audio = TinyTag.get(file_obj=BytesIO(content), tags=False)
    except TinyTagException as error:
        raise InvalidVoiceClipError from error
    if audio.mime_type not in AAC_MIME_TYPES or not audio.duration:
        raise InvalidVoiceClipError
    duration_ms = round(audio.duration * 1000)
    if duration_ms > MAX_CLIP_DURATION_MS:
        raise VoiceClipTooLongError(max_seconds=MAX_CLIP_SECONDS)
    return duration_ms
