from pydantic import Field

from plait.schemas.base import ApiModel
from plait.schemas.fields import EmailAddress, SixDigits
from plait.schemas.users import UserResponse


class SignInCodeRequest(ApiModel):
    email: EmailAddress


class SignInRequest(ApiModel):
    email: EmailAddress
    code: SixDigits


class RefreshRequest(ApiModel):
    refresh_token: str = Field(max_length=1000)


class TokenPairResponse(ApiModel):
    access_token: str
    refresh_token: str


class SignInResponse(TokenPairResponse):
    user: UserResponse
