"""The fake API, which needs no MySQL or Redis: `uvicorn dev.server.fake_api.app:app`."""

from fastapi import FastAPI

from dev.server.cors import allow_any_origin
from dev.server.fake_api import account_routes, content_routes, switches
from myna.errors import add_error_handlers

fake_api = FastAPI(generate_unique_id_function=lambda route: route.name)
add_error_handlers(fake_api)
for router in (account_routes.router, content_routes.router, switches.router):
    fake_api.include_router(router)

app = allow_any_origin(switches.SwitchMiddleware(fake_api))
