from pydantic import Field

from plait.schemas.base import ApiModel

_TOKEN_PATTERN = (
    r"^(Expo(nent)?PushToken\[[!-~]+\]|[0-9A-Za-z]{8}(-[0-9A-Za-z]{4}){3}-[0-9A-Za-z]{12})$"
)


class PushTokenRequest(ApiModel):
    token: str = Field(max_length=200, pattern=_TOKEN_PATTERN)
