from plait.schemas.base import ApiModel


class VoiceClipResponse(ApiModel):
    id: str
    # Relative to the API's base URL. The request needs an access token.
    url: str
    duration_ms: int


class GreetingResponse(ApiModel):
    clip: VoiceClipResponse | None
