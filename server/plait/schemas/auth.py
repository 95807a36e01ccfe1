from pydantic import Field

from plait.schemas.base import ApiModel
from plait.schemas.fields import EmailAddress, EmailedCode, SixDigits
from plait.schemas.users import UserResponse


class SignInCodeRequest(ApiModel):
    email: EmailAddress


class SignInRequest(ApiModel):
    email: EmailAddress
    code: EmailedCode


class EmailChangeCodeRequest(ApiModel):
    email: EmailAddress


class ChangeEmailRequest(ApiModel):
    """`code` was sent to `email`. `pin` is required once the wallet has a PIN."""

    email: EmailAddress
    code: EmailedCode
    pin: SixDigits | None = None


class RefreshRequest(ApiModel):
    refresh_token: str = Field(max_length=1000)


class TokenPairResponse(ApiModel):
    access_token: str
    refresh_token: str


class SignInResponse(TokenPairResponse):
    user: UserResponse
