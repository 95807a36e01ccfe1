from io import BytesIO

from tinytag import TinyTag, TinyTagException

from plait.errors.queue import InvalidVoiceClipError, VoiceClipTooLongError

MAX_CLIP_BYTES = 1_000_000
# 15 seconds, plus the encoder padding and stop latency of a recording that ran to the limit.
MAX_CLIP_DURATION_MS = 15_500
# AAC-LC, HE-AAC and HE-AAC v2.
AAC_MIME_TYPES = {f'audio/mp4; codecs="mp4a.40.{object_type}"' for object_type in (2, 5, 29)}


def measure_duration_ms(content: bytes) -> int:
    """Return the duration of `content`, or raise unless it is AAC in MP4 within the limits."""
    if len(content) > MAX_CLIP_BYTES:
        raise VoiceClipTooLongError
    try:
        audio = TinyTag.get(file_obj=BytesIO(content), tags=False)
    except TinyTagException as error:
        raise InvalidVoiceClipError from error
    if audio.mime_type not in AAC_MIME_TYPES or not audio.duration:
        raise InvalidVoiceClipError
    duration_ms = round(audio.duration * 1000)
    if duration_ms > MAX_CLIP_DURATION_MS:
        raise VoiceClipTooLongError
    return duration_ms
