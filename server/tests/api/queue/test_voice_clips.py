import pytest

from plait.models.voice import VoiceClip
from plait.rules.voice_clips import MAX_CLIP_BYTES
from plait.services.queue.voice_clips import delete_expired_clips
from tests.support.audio import AAC_CLIP, read_audio


def upload_clip(api, account, content=AAC_CLIP):
    return api.post(account, "/voice-clips", files={"file": ("clip.m4a", content, "audio/mp4")})


def save_greeting(api, account, content=AAC_CLIP):
    return api.put(account, "/me/greeting", files={"file": ("clip.m4a", content, "audio/mp4")})


@pytest.fixture
def greeting(api, salon):
    return save_greeting(api, salon.owner).json()["clip"]


def test_clip_of_15_seconds_is_accepted(api, salon):
    assert upload_clip(api, salon.owner, read_audio("aac_15s.m4a")).json()["durationMs"] == 15_000


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(read_audio("aac_16s.m4a"), "voice_clip_too_long", id="16 seconds"),
        pytest.param(AAC_CLIP + bytes(MAX_CLIP_BYTES), "voice_clip_too_long", id="oversized"),
        pytest.param(read_audio("alac_3s.m4a"), "invalid_voice_clip", id="ALAC"),
        pytest.param(read_audio("mp3_1s.mp3"), "invalid_voice_clip", id="MP3"),
        pytest.param(AAC_CLIP[:100], "invalid_voice_clip", id="truncated"),
        pytest.param(b"<html></html>", "invalid_voice_clip", id="text"),
        pytest.param(b"", "invalid_voice_clip", id="empty"),
    ],
)
def test_format_and_duration_are_validated_from_the_file_content(
    api, salon, content, expected_code
):
    assert upload_clip(api, salon.owner, content).json()["code"] == expected_code


def test_call_without_a_clip_has_a_reminder_and_no_audio(queue):
    ticket = queue.create_called_ticket()

    assert ticket["reminderId"]
    assert ticket["audioUrl"] is None


def test_call_sends_the_greeting_of_the_stylist_not_of_the_actor(
    api, queue, factory, salon, greeting
):
    actor = factory.create_staff(salon)
    save_greeting(api, actor)

    ticket = queue.call_ticket(queue.create_ticket(), salon.owner, actor=actor).json()

    assert ticket["audioUrl"] == greeting["url"]


@pytest.mark.usefixtures("greeting")
def test_recorded_clip_takes_precedence_over_the_greeting(api, queue, salon):
    clip = upload_clip(api, salon.owner).json()

    ticket = queue.call_ticket(queue.create_ticket(), voiceClipId=clip["id"]).json()

    assert ticket["audioUrl"] == clip["url"]


def test_call_cannot_send_a_clip_that_someone_else_recorded(api, queue, factory, salon):
    clip = upload_clip(api, factory.create_staff(salon)).json()

    assert queue.call_ticket(queue.create_ticket(), voiceClipId=clip["id"]).status_code == 404


@pytest.mark.usefixtures("greeting")
def test_recipient_can_request_a_byte_range(api, queue, customer):
    audio_url = queue.create_called_ticket(customer)["audioUrl"]

    response = api.get(customer, audio_url, headers={"Range": "bytes=0-1"})

    assert audio_url.endswith(".m4a")
    assert (response.status_code, response.content) == (206, AAC_CLIP[:2])
    assert response.headers["Content-Range"] == f"bytes 0-1/{len(AAC_CLIP)}"
    assert response.headers["Content-Type"] == "audio/mp4"


def test_greeting_is_served_to_colleagues_but_not_to_uncalled_customers_or_other_salons(
    api, queue, factory, salon, customer, greeting
):
    queue.create_ticket(customer)
    accounts = [factory.create_staff(salon), customer, factory.create_salon().owner, None]

    statuses = [api.get(account, greeting["url"]).status_code for account in accounts]

    assert statuses == [200, 404, 404, 401]


def test_new_greeting_replaces_the_previous_one(api, salon, greeting):
    new_greeting = save_greeting(api, salon.owner).json()

    assert api.get(salon.owner, "/me/greeting").json() == new_greeting
    assert api.get(salon.owner, greeting["url"]).status_code == 404


def test_refused_greeting_keeps_the_previous_one(api, salon, greeting):
    save_greeting(api, salon.owner, b"noise")

    assert api.get(salon.owner, greeting["url"]).content == AAC_CLIP


def test_deleting_a_greeting_removes_its_file_and_its_url_from_tickets(
    api, queue, context, factory, salon, greeting
):
    ticket = queue.create_called_ticket()
    file_key = factory.get_row(VoiceClip, greeting["id"]).file_key

    api.delete(salon.owner, "/me/greeting")

    assert context.file_store.get_path(file_key) is None
    assert queue.reload_ticket(ticket)["audioUrl"] is None


def test_job_deletes_old_call_clips_and_keeps_greetings(
    api, context, factory, salon, clock, greeting
):
    upload_clip(api, salon.owner)
    clock.advance_time(days=3)
    recent_clip = upload_clip(api, salon.owner).json()

    delete_expired_clips(context)

    assert [clip.id for clip in factory.list_rows(VoiceClip)] == [greeting["id"], recent_clip["id"]]
