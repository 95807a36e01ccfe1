import os
import signal
from contextlib import closing
from functools import partial

import pytest

from plait.errors.base import FileTooComplexError, ServiceUnavailableError
from plait.errors.salons import PhotoTooLargeError
from plait.integrations.process_file_decoder import MEBIBYTE, DecoderLimits, ProcessFileDecoder
from plait.services.salons.photo_encoding import MAX_UPLOAD_BYTES, encode_photo
from tests.support.file_decoders import block_decoder

USER_ID = "user-1"
LIMITS = {
    "photo": DecoderLimits(256 * MEBIBYTE, timeout_seconds=60, max_task_count=1),
    "spreadsheet": DecoderLimits(256 * MEBIBYTE, timeout_seconds=60),
    "voice_clip": DecoderLimits(256 * MEBIBYTE, timeout_seconds=0.1),
}


@pytest.fixture(scope="module")
def decoder():
    with closing(ProcessFileDecoder(LIMITS)) as decoder:
        yield decoder


@pytest.fixture
def running_photo_task(decoder, tmp_path):
    with block_decoder(decoder, "photo", "user-2", tmp_path):
        yield


def test_task_runs_in_a_process_of_lower_priority(decoder):
    assert decoder.decode_file("photo", USER_ID, partial(os.nice, 0)) > os.nice(0)


def test_app_error_keeps_its_details(decoder):
    with pytest.raises(PhotoTooLargeError) as raised:
        decoder.decode_file(
            "photo", USER_ID, partial(encode_photo, bytes(MAX_UPLOAD_BYTES + 1), 1600)
        )

    assert raised.value.details == {"max_megabytes": 8, "max_megapixels": 25}


@pytest.mark.parametrize(
    "task", [partial(bytearray, 256 * MEBIBYTE), os.abort], ids=["memory limit", "crash"]
)
def test_failed_task_does_not_affect_the_next(decoder, task):
    with pytest.raises(FileTooComplexError):
        decoder.decode_file("photo", USER_ID, task)

    assert decoder.decode_file("photo", USER_ID, partial(len, b"abc")) == 3


def test_task_is_stopped_at_its_timeout(decoder):
    with pytest.raises(FileTooComplexError):
        decoder.decode_file("voice_clip", USER_ID, signal.pause)


@pytest.mark.usefixtures("running_photo_task")
def test_full_queue_refuses_a_task(decoder):
    with pytest.raises(ServiceUnavailableError):
        decoder.decode_file("photo", USER_ID, os.getpid)


@pytest.mark.usefixtures("running_photo_task")
def test_full_queue_does_not_block_another_kind(decoder):
    assert decoder.decode_file("spreadsheet", USER_ID, os.getpid) != os.getpid()
