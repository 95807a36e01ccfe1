from fastapi import APIRouter, UploadFile
from fastapi.responses import FileResponse

from plait.routes.dependencies import DECODING_THREAD, AppContextDep, CurrentUser
from plait.routing import ThreadedRoute
from plait.schemas.voice_clips import GreetingResponse, VoiceClipResponse
from plait.services.queue import voice_clips

router = APIRouter(route_class=ThreadedRoute)


@router.post("/voice-clips", status_code=201, dependencies=[DECODING_THREAD])
def upload_voice_clip(
    file: UploadFile, user: CurrentUser, context: AppContextDep
) -> VoiceClipResponse:
    return voice_clips.upload_clip(context, user_id=user.id, file=file.file)


@router.get("/voice-clips/{clip_id}.m4a", response_class=FileResponse)
def get_voice_clip(clip_id: str, user: CurrentUser, context: AppContextDep) -> FileResponse:
    """Supports Range requests, without which iOS does not play audio."""
    path = voice_clips.get_clip_path(context, actor_id=user.id, clip_id=clip_id)
    return FileResponse(path, media_type="audio/mp4")


@router.get("/me/greeting")
def get_greeting(user: CurrentUser, context: AppContextDep) -> GreetingResponse:
    return voice_clips.get_greeting(context, user_id=user.id)


@router.put("/me/greeting", dependencies=[DECODING_THREAD])
def save_greeting(file: UploadFile, user: CurrentUser, context: AppContextDep) -> GreetingResponse:
    return voice_clips.replace_greeting(context, user_id=user.id, file=file.file)


@router.delete("/me/greeting", status_code=204)
def delete_greeting(user: CurrentUser, context: AppContextDep) -> None:
    voice_clips.delete_greeting(context, user_id=user.id)
