from contextlib import closing
from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from dev import databases
from dev.context import create_dev_context
from plait.app import create_app
from plait.integrations.disk_file_store import DiskFileStore
from plait.integrations.process_file_decoder import ProcessFileDecoder
from tests.support.api_client import ApiClient
from tests.support.databases import delete_all_rows
from tests.support.factory import Factory
from tests.support.fakes import FrozenClock, InlineExecutor
from tests.support.file_decoders import SharedFileDecoder
from tests.support.members import MemberDriver
from tests.support.queue import QueueDriver


@pytest.fixture(scope="session")
def migrated_database(worker_id):
    try:
        database = databases.recreate_database(
            databases.get_database_url(f"plait_test_{worker_id}")
        )
    except databases.DatabaseSetupError as error:
        pytest.exit(str(error))
    yield database
    database.close_connections()


@pytest.fixture
def database(migrated_database):
    delete_all_rows(migrated_database)
    return migrated_database


@pytest.fixture
def clock():
    return FrozenClock()


@pytest.fixture(scope="session")
def file_decoder():
    with closing(ProcessFileDecoder()) as decoder:
        yield SharedFileDecoder(decoder)


@pytest.fixture
def context(database, clock, file_decoder, tmp_path):
    """A test module replaces a dependency by overriding this fixture with `replace(context)`."""
    return replace(
        create_dev_context(database),
        clock=clock,
        file_store=DiskFileStore(tmp_path / "uploads"),
        file_decoder=file_decoder,
        push_executor=InlineExecutor(),
        campaign_executor=InlineExecutor(),
        background_executor=InlineExecutor(),
    )


@pytest.fixture
def app(context):
    return create_app(context)


@pytest.fixture
def api(app, context):
    with TestClient(app) as client:
        yield ApiClient(client, context)


@pytest.fixture
def factory(context):
    return Factory(context)


@pytest.fixture
def salon(factory):
    return factory.create_salon()


@pytest.fixture
def customer(factory):
    return factory.create_customer()


@pytest.fixture
def member(factory, salon, customer):
    factory.create_member(salon, customer)
    return customer


@pytest.fixture
def stylist(factory, salon):
    return factory.create_staff(salon)


@pytest.fixture
def operator(factory):
    return factory.create_customer(is_operator=True)


@pytest.fixture
def order(factory, salon, customer):
    return factory.create_order(salon, customer)


@pytest.fixture
def queue(api, factory, salon):
    return QueueDriver(api, factory, salon)


@pytest.fixture
def members(api, salon):
    return MemberDriver(api, salon)


@pytest.fixture
def published_channels(context):
    """The published channels other than resource and public ones, which nearly every write adds."""
    channels = []

    def record_channel(channel, payload):
        if not channel.startswith(("resource:", "public:")):
            channels.append(channel)

    with context.event_broker.register_listener(record_channel):
        yield channels
