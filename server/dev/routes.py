"""Routes that expose the stand-ins. Only the dev entry serves them."""

from typing import Annotated

from fastapi import APIRouter, Depends
from pydantic import AwareDatetime

from dev.context import DevContext
from dev.demo import definitions
from dev.demo.visits import list_branch_drivers
from plait.errors.base import NotFoundError
from plait.interfaces import Email, PushMessage
from plait.routes.dependencies import get_context
from plait.schemas.auth import SignInCodeRequest, SignInResponse
from plait.schemas.base import ApiModel
from plait.schemas.fields import EmailAddress
from plait.services.accounts import auth, users
from plait.services.ledger.verification import find_ledger_mismatches

RECENT_MESSAGE_COUNT = 20

router = APIRouter(prefix="/dev", include_in_schema=False)

DevContextDep = Annotated[DevContext, Depends(get_context)]


class SetClockRequest(ApiModel):
    now: AwareDatetime


class DemoResponse(ApiModel):
    accounts: tuple[definitions.DemoAccount, ...]
    pin: str
    queue_codes: dict[str, str]


@router.get("/demo")
def get_demo(context: DevContextDep) -> DemoResponse:
    descriptions = {
        definitions.SIMULATED_SALON_NAME: "simulated staff",
        definitions.MAIN_SALON_NAME: "the staff above",
    }
    queue_codes = {
        f"{salon_name} ({description})": driver.queue_code
        for salon_name, description in descriptions.items()
        for driver in list_branch_drivers(context, salon_name)[:1]
    }
    return DemoResponse(
        accounts=definitions.PICKER_ACCOUNTS, pin=definitions.DEMO_PIN, queue_codes=queue_codes
    )


@router.get("/mailbox")
def get_latest_code(email: EmailAddress, context: DevContextDep) -> dict[str, str]:
    code = context.mailer.find_latest_code(email)
    if code is None:
        raise NotFoundError
    return {"code": code}


@router.get("/emails")
def list_recent_emails(context: DevContextDep) -> list[Email]:
    return context.mailer.emails[-RECENT_MESSAGE_COUNT:]


@router.get("/pushes")
def list_recent_pushes(context: DevContextDep) -> list[PushMessage]:
    return context.push_sender.messages[-RECENT_MESSAGE_COUNT:]


@router.put("/clock", status_code=204)
def set_clock(request: SetClockRequest, context: DevContextDep) -> None:
    context.clock.set_time(request.now)


@router.post("/login")
def sign_in_without_code(request: SignInCodeRequest, context: DevContextDep) -> SignInResponse:
    return auth.create_auth_session(context, email=request.email)


@router.post("/operators", status_code=204)
def grant_operator(request: SignInCodeRequest, context: DevContextDep) -> None:
    users.set_operator_role(context, email=request.email, is_operator=True)


@router.get("/ledger-mismatches")
def list_ledger_mismatches(context: DevContextDep) -> list[str]:
    """Return what `plait verify-ledger` would report."""
    return find_ledger_mismatches(context.database)
