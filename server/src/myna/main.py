"""The API process: `uvicorn myna.main:create_app --factory`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from myna.accounts.routes import router as accounts_router
from myna.accounts.settings import get_account_settings
from myna.body_limit import BodyLimitMiddleware
from myna.children.routes import router as children_router
from myna.errors import InvalidRequestError, add_error_handlers, describe_errors
from myna.events.hub import EventHub, run_event_hub
from myna.events.routes import router as events_router
from myna.feedback.routes import router as feedback_router
from myna.image_sets.routes import router as image_sets_router
from myna.image_sets.settings import get_image_set_settings
from myna.image_sets.upload_routes import router as image_set_uploads_router
from myna.library.routes import router as library_router
from myna.media.routes import router as media_router
from myna.operations.logs import configure_logging
from myna.operations.request_logging import RequestLoggingMiddleware
from myna.operations.routes import router as operations_router
from myna.passkeys.browser_routes import router as passkey_browser_router
from myna.passkeys.routes import router as passkeys_router
from myna.passkeys.settings import get_passkey_settings
from myna.progress.routes import router as progress_router
from myna.settings import get_settings
from myna.stories.routes import router as stories_router
from myna.subscriptions.routes import router as subscriptions_router

# A route that accepts uploads sets its own `max_body_size`.
MAX_BODY_BYTES = 1024 * 1024
# Level 5 makes a rendered story 15% smaller, and takes more than twice as long.
GZIP_LEVEL = 1
# A story takes up to 2 ms to compress, too little to be worth the switch to a thread and back.
GZIP_THREAD_MINIMUM_BYTES = 512 * 1024

# A request is matched against the routers in order, so the most used come first.
ROUTERS = (
    stories_router,
    library_router,
    progress_router,
    media_router,
    accounts_router,
    passkeys_router,
    passkey_browser_router,
    children_router,
    subscriptions_router,
    image_set_uploads_router,
    image_sets_router,
    feedback_router,
    events_router,
    operations_router,
)


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[dict[str, EventHub]]:
    for read_settings in (get_settings, get_account_settings, get_image_set_settings, get_passkey_settings):
        read_settings()  # An invalid value stops the process now, instead of failing requests later.
    configure_logging()
    async with run_event_hub() as event_hub:
        yield {"event_hub": event_hub}


def create_app() -> FastAPI:
    app = FastAPI(
        title="Myna API",
        version=version("myna"),
        lifespan=manage_lifespan,
        responses=describe_errors(InvalidRequestError),
        generate_unique_id_function=lambda route: route.name,
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(BodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.add_middleware(
        GZipMiddleware, compresslevel=GZIP_LEVEL, thread_minimum_size=GZIP_THREAD_MINIMUM_BYTES
    )
    app.add_middleware(RequestLoggingMiddleware)
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app
