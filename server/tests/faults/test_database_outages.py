import socket
from dataclasses import replace

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event, func, select
from sqlalchemy.exc import IntegrityError

from plait.app import create_app
from plait.database import connect_database
from plait.models.users import User
from tests.support.api_client import ApiClient


def create_api(context, database):
    return ApiClient(TestClient(create_app(replace(context, database=database))), context)


@pytest.mark.parametrize(("method", "path"), [("GET", "/health/ready"), ("POST", "/auth/code")])
def test_unresponsive_database_returns_503(context, method, path):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"mysql+pymysql://root@127.0.0.1:{listener.getsockname()[1]}/plait"
        api = create_api(context, connect_database(url, socket_timeout_seconds=0.1))

        response = api.send_request(method, None, path, {"email": "ines@example.com"})

    assert response.status_code == 503


def test_maintenance_statement_may_exceed_the_socket_timeout(database):
    database = connect_database(database.write_engine.url, socket_timeout_seconds=0.01)

    with database.maintenance_engine.connect() as connection:
        assert connection.scalar(select(func.sleep(0.05))) == 0


def test_read_only_database_returns_503_to_a_write(context, database, customer):
    read_only_database = connect_database(database.write_engine.url)

    @event.listens_for(read_only_database.write_engine, "connect")
    def set_read_only(connection, _):
        connection.query("SET SESSION TRANSACTION READ ONLY")

    response = create_api(context, read_only_database).patch(customer, "/me", {"displayName": "Z"})

    assert response.status_code == 503


def test_repeatable_key_violation_returns_500_and_reaches_the_server_log(app, factory, customer):
    @app.post("/duplicate")
    def insert_duplicate_user():
        factory.insert_row(User(email=customer.email, created_at=factory.now))

    assert TestClient(app, raise_server_exceptions=False).post("/duplicate").status_code == 500
    with pytest.raises(IntegrityError):
        TestClient(app).post("/duplicate")
