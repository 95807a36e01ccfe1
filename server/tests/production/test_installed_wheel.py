"""Runs the `plait` command from the built wheel, outside the checkout."""

import subprocess
import sys
from contextlib import suppress
from pathlib import Path
from uuid import uuid4

import httpx
import pytest

from dev import databases
from dev.processes import find_free_port, wait_until
from plait.models.wallets import Wallet
from tests.support.factory import ALWAYS_OPEN, PIN
from tests.support.salons import BRANCH_REQUEST, SERVICE_REQUEST
from tests.support.smtp import run_smtp_server

PROJECT_DIRECTORY = Path(__file__).parents[2]


class Installation:
    def __init__(self, directory, environment, inbox):
        self.directory = directory
        self.environment = environment
        self.inbox = inbox

    def start_command(self, *arguments, environment=None, **options):
        return subprocess.Popen(
            [self.directory / "bin" / "plait", *arguments],
            cwd=self.directory,
            env={"PYTHONPATH": str(self.directory), **(environment or self.environment)},
            text=True,
            **options,
        )

    def run_command(self, *arguments, environment=None):
        """Return the exit code and standard error."""
        process = self.start_command(*arguments, environment=environment, stderr=subprocess.PIPE)
        _, stderr = process.communicate(timeout=120)
        return process.returncode, stderr

    def sign_in(self, client, email):
        """Return a function that sends a request as `email` and returns the response body."""
        client.post("/auth/code", json={"email": email})
        code = self.inbox.wait_for_message()["Subject"][:6]
        token = client.post("/auth/login", json={"email": email, "code": code}).json()[
            "accessToken"
        ]

        def send_request(method, path, body=None):
            headers = {"Authorization": f"Bearer {token}", "Idempotency-Key": str(uuid4())}
            response = client.request(method, path, json=body, headers=headers).raise_for_status()
            return response.json() if response.content else None

        return send_request


@pytest.fixture(scope="module")
def installation(tmp_path_factory, worker_id):
    directory = tmp_path_factory.mktemp("installation")
    subprocess.run(
        ["poetry", "build", "--format=wheel", f"--output={directory}"],
        cwd=PROJECT_DIRECTORY,
        check=True,
    )
    [wheel] = directory.glob("*.whl")
    subprocess.run(
        [
            sys.executable,
            "-m",
            "pip",
            "install",
            "--no-deps",
            "--no-index",
            f"--target={directory}",
            wheel,
        ],
        check=True,
    )

    database_url = databases.get_database_url(f"plait_test_wheel_{worker_id}")
    databases.create_empty_database(database_url)
    with run_smtp_server() as inbox:
        environment = {
            "DATABASE_URL": database_url.render_as_string(hide_password=False),
            "SECRET_KEY": "s" * 32,
            "PIN_PEPPER": "p" * 32,
            "PORT": str(find_free_port()),
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(inbox.port),
            "SMTP_SECURITY": "none",
            "SMTP_SENDER": "plait@example.com",
        }
        yield Installation(directory, environment, inbox)


@pytest.fixture(scope="module")
def client(installation):
    client = httpx.Client(
        base_url=f"http://127.0.0.1:{installation.environment['PORT']}", timeout=30
    )

    def is_ready():
        with suppress(httpx.ConnectError):
            return client.get("/health/ready").is_success

    with installation.start_command("serve") as server:
        try:
            wait_until(is_ready)
            yield client
        finally:
            server.terminate()


def test_visit_runs_from_an_emailed_code_and_a_counter_topup_to_payment(installation, client):
    send_as_owner = installation.sign_in(client, "owner@example.com")
    send_as_customer = installation.sign_in(client, "customer@example.com")
    send_as_operator = installation.sign_in(client, "operator@example.com")
    installation.run_command("grant-operator", "Operator@example.com")
    salon_path = f"/salons/{send_as_owner('POST', '/salons', {'name': 'Lune'})['id']}"
    branch = send_as_owner(
        "POST", f"{salon_path}/branches", BRANCH_REQUEST | {"hours": ALWAYS_OPEN}
    )
    line = {"serviceId": send_as_owner("POST", f"{salon_path}/services", SERVICE_REQUEST)["id"]}
    [staff] = send_as_owner("GET", f"{salon_path}/staff")
    terms = {"participating": True, "creditLimitCents": 50000}
    send_as_operator("PATCH", f"/operator{salon_path}", terms)

    send_as_customer("PUT", "/wallet/pin", {"pin": PIN})
    topup = send_as_customer("POST", "/wallet/topup", {"amountCents": 10000})
    send_as_owner("POST", f"/branches/{branch['id']}/topups/confirm", {"code": topup["code"]})
    ticket = send_as_customer("POST", "/tickets", {"queueCode": branch["queueCode"], **line})
    send_as_owner("POST", f"/queue/{ticket['id']}/call", {"colleagueStaffId": staff["id"]})
    send_as_owner("POST", f"/queue/{ticket['id']}/complete")
    order = send_as_owner(
        "POST",
        "/orders",
        {
            "branchId": branch["id"],
            "userId": topup["userId"],
            "staffId": staff["id"],
            "lines": [line],
        },
    )
    send_as_customer("POST", f"/orders/{order['id']}/pay", {"paidBy": "balance", "pin": PIN})

    assert send_as_customer("GET", "/me/summary")["balanceCents"] == 4000


def test_wheel_contains_only_the_plait_package(installation):
    packages = {path.parent.name for path in installation.directory.glob("*/__init__.py")}

    assert packages == {"plait"}


def test_dev_routes_are_not_served(client):
    assert client.post("/dev/login", json={"email": "ines@example.com"}).status_code == 404


def test_serve_names_each_missing_setting(installation):
    _, stderr = installation.run_command("serve", environment={"SMTP_HOST": "127.0.0.1"})

    names = {line.split(":")[0].strip() for line in stderr.splitlines()[1:]}
    assert names == {"DATABASE_URL", "SECRET_KEY", "PIN_PEPPER", "SMTP_SENDER"}


def test_several_workers_require_redis(installation):
    _, stderr = installation.run_command("serve", "--workers", "2")

    assert "requires REDIS_URL" in stderr


@pytest.mark.parametrize(("stored_cents", "expected_exit_code"), [(1000, 0), (1001, 1)])
def test_verify_ledger_fails_on_a_balance_changed_by_sql(
    installation, database, factory, stored_cents, expected_exit_code
):
    customer = factory.create_customer(balance_cents=1000)
    factory.update_row(Wallet, customer.id, balance_cents=stored_cents)
    environment = {"DATABASE_URL": database.write_engine.url.render_as_string(hide_password=False)}

    exit_code, _ = installation.run_command("verify-ledger", environment=environment)

    assert exit_code == expected_exit_code
