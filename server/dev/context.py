from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from pathlib import Path

from pydantic import HttpUrl, SecretStr

from dev.fakes import AdjustableClock, FakePaymentGateway, Mailbox, PushLog, UnlimitedRateLimiter
from plait.config import Settings
from plait.context import AppContext
from plait.database import Database
from plait.integrations.disk_file_store import DiskFileStore
from plait.integrations.in_process_broker import InProcessEventBroker
from plait.integrations.process_file_decoder import ProcessFileDecoder

UPLOAD_DIRECTORY = Path(__file__).parent / ".uploads"
SECRET_KEY = "development-secret-key-not-for-production"
PIN_PEPPER = "development-pin-pepper-not-for-production"


@dataclass(frozen=True)
class DevContext(AppContext):
    """An `AppContext` whose stand-ins the /dev routes can inspect."""

    clock: AdjustableClock
    mailer: Mailbox
    push_sender: PushLog


def create_dev_context(database: Database) -> DevContext:
    return DevContext(
        settings=Settings(
            database_url=str(database.write_engine.url),
            secret_key=SecretStr(SECRET_KEY),
            pin_pepper=SecretStr(PIN_PEPPER),
            operator_name="Plait Paris",
            operator_iban="FR7699999000010000000000115",
            support_email="help@example.com",
            terms_url=HttpUrl("https://example.com/terms"),
            app_store_url=HttpUrl("https://example.com/app-store"),
            play_store_url=HttpUrl("https://example.com/google-play"),
        ),
        database=database,
        clock=AdjustableClock(),
        mailer=Mailbox(),
        push_sender=PushLog(),
        payment_gateway=FakePaymentGateway(),
        file_store=DiskFileStore(UPLOAD_DIRECTORY),
        file_decoder=ProcessFileDecoder(),
        event_broker=InProcessEventBroker(),
        rate_limiter=UnlimitedRateLimiter(),
        push_executor=ThreadPoolExecutor(),
        campaign_executor=ThreadPoolExecutor(),
        background_executor=ThreadPoolExecutor(),
    )
