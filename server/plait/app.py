from importlib.metadata import version

from fastapi import FastAPI

from plait.context import AppContext
from plait.error_handlers import register_error_handlers
from plait.routes import ROUTERS
from plait.schemas.errors import ErrorResponse


def create_app(context: AppContext) -> FastAPI:
    app = FastAPI(
        title="Plait",
        version=version("plait"),
        docs_url=None,
        redoc_url=None,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        # The operation id becomes the function name in the app's generated client.
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.context = context
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
