"""Plait server commands."""

import argparse
import os
import sys
from contextlib import nullcontext
from tempfile import TemporaryDirectory

import uvicorn
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from plait.app import UVICORN_OPTIONS
from plait.config import DatabaseSettings, ProductionSettings, SettingError
from plait.database import connect_database, migrate_database
from plait.errors.base import NotFoundError
from plait.jobs.supervisor import run_scheduler_process
from plait.main import check_settings, create_production_context
from plait.services.accounts import users
from plait.services.ledger.verification import find_ledger_mismatches


def run_server(arguments: argparse.Namespace) -> None:
    settings = ProductionSettings()
    if arguments.workers > 1 and not settings.redis_url:
        sys.exit(f"--workers {arguments.workers} requires REDIS_URL, to share events and limits.")
    context = create_production_context(settings)
    migrate_database(context.database)
    check_settings(context)
    context.database.close_connections()

    with (
        TemporaryDirectory(prefix="plait-metrics-") as metrics_directory,
        run_scheduler_process() if settings.has_scheduler_process else nullcontext(),
    ):
        if arguments.workers > 1:
            os.environ["PROMETHEUS_MULTIPROC_DIR"] = metrics_directory
        uvicorn.run(
            "plait.main:create_production_app",
            factory=True,
            host=settings.host,
            port=settings.port,
            workers=arguments.workers,
            forwarded_allow_ips=settings.forwarded_allow_ips,
            **UVICORN_OPTIONS,
        )


def run_migrations(arguments: argparse.Namespace) -> None:
    migrate_database(connect_database(DatabaseSettings().database_url))
    print("The database schema is current.")


def set_operator_role(arguments: argparse.Namespace) -> None:
    email = arguments.email.strip().lower()
    context = create_production_context(ProductionSettings())
    try:
        users.set_operator_role(context, email=email, is_operator=arguments.is_operator)
    except NotFoundError:
        sys.exit(f"No account has the address {email}. Sign in to the app with it first.")
    print(f"{email} is {'an' if arguments.is_operator else 'not an'} operator.")


def verify_ledger(arguments: argparse.Namespace) -> None:
    mismatches = find_ledger_mismatches(connect_database(DatabaseSettings().database_url))
    if mismatches:
        sys.exit("\n".join(mismatches))
    print("The ledger is consistent.")


def build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="plait", description=__doc__)
    commands = parser.add_subparsers(required=True)

    serve = commands.add_parser("serve", help="apply pending migrations and serve the API")
    serve.add_argument("--workers", type=int, default=1, help="number of processes (default: 1)")
    serve.set_defaults(run_command=run_server)

    migrate = commands.add_parser("migrate", help="apply pending migrations")
    migrate.set_defaults(run_command=run_migrations)

    grant = commands.add_parser("grant-operator", help="make an existing account an operator")
    grant.add_argument("email")
    grant.set_defaults(run_command=set_operator_role, is_operator=True)

    revoke = commands.add_parser("revoke-operator", help="take the operator role from an account")
    revoke.add_argument("email")
    revoke.set_defaults(run_command=set_operator_role, is_operator=False)

    verify = commands.add_parser("verify-ledger", help="recompute all totals from the entries")
    verify.set_defaults(run_command=verify_ledger)
    return parser


def main() -> None:
    arguments = build_parser().parse_args()
    try:
        arguments.run_command(arguments)
    except ValidationError as error:
        problems = [
            f"  {str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()
        ]
        sys.exit("\n".join(["Missing or invalid environment variables:", *problems]))
    except SettingError as error:
        sys.exit(str(error))
    except OperationalError as error:
        sys.exit(f"Cannot use the database at DATABASE_URL: {error.orig}")
