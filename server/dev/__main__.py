"""The server's dev entry: `create_app` with stand-ins for the external services."""

import argparse
import logging
import os
import sys
from dataclasses import replace

import uvicorn
from fastapi.middleware.cors import CORSMiddleware
from starlette.middleware.base import BaseHTTPMiddleware

from dev import databases, routes
from dev.context import create_dev_context
from dev.demo.seed import seed_demo
from dev.demo.staff_simulator import start_staff_simulator
from dev.stand_in_operator import approve_submissions
from plait.app import UVICORN_OPTIONS, create_app
from plait.database import Database
from plait.integrations.counter_gateway import CounterGateway
from plait.integrations.json_logging import configure_logging


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    storage = parser.add_mutually_exclusive_group()
    storage.add_argument("--memory", action="store_true", help="use in-memory SQLite")
    storage.add_argument(
        "--e2e", action="store_true", help="recreate and use the empty database plait_e2e"
    )
    parser.add_argument(
        "--counter-topups", action="store_true", help="require a cashier to confirm top-ups"
    )
    parser.add_argument(
        "--manual-approval", action="store_true", help="require an operator to approve new salons"
    )
    return parser.parse_args()


def open_database(arguments: argparse.Namespace) -> Database:
    if arguments.memory:
        return databases.create_memory_database()
    if arguments.e2e:
        name = "plait_e2e_counter" if arguments.counter_topups else "plait_e2e"
        return databases.recreate_database(databases.get_database_url(name))
    return databases.open_dev_database(databases.get_database_url())


def main() -> None:
    arguments = parse_arguments()
    configure_logging(logging.WARNING)
    try:
        context = create_dev_context(open_database(arguments))
    except databases.DatabaseSetupError as error:
        sys.exit(str(error))

    if not arguments.e2e:
        seed_demo(context)
        start_staff_simulator(context)
    if arguments.counter_topups:
        context = replace(context, payment_gateway=CounterGateway())

    app = create_app(context)
    app.include_router(routes.router)
    if not arguments.manual_approval:
        app.add_middleware(BaseHTTPMiddleware, dispatch=approve_submissions)
    uvicorn.run(
        # Only the browser preview needs CORS; the phone app is not subject to it.
        CORSMiddleware(
            app,
            allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+",
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["*"],
        ),
        host=os.environ.get("HOST") or "127.0.0.1",
        port=int(os.environ.get("PORT") or 8000),
        **UVICORN_OPTIONS,
    )


if __name__ == "__main__":
    main()
