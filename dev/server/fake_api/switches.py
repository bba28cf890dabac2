"""`PUT /switches`, and the middleware that applies them."""

import asyncio
from typing import Literal

from fastapi import APIRouter
from pydantic import Field
from starlette.types import ASGIApp, Receive, Scope, Send

from myna.accounts.errors import UnauthorizedError
from myna.errors import (
    InternalError,
    MynaError,
    NotFoundError,
    ServiceUnavailableError,
    create_error_response,
)
from myna.image_sets.errors import NoEnglishTextError
from myna.rate_limits import RateLimitedError
from myna.schemas import ApiModel
from myna.subscriptions.dependencies import SubscriptionRequiredError

SWITCHES_PATH = "/switches"

ERROR_TYPES: dict[int, type[MynaError]] = {
    error_type.status_code: error_type
    for error_type in (
        UnauthorizedError,
        SubscriptionRequiredError,
        NotFoundError,
        NoEnglishTextError,
        RateLimitedError,
        InternalError,
        ServiceUnavailableError,
    )
}


class Switches(ApiModel):
    delay_ms: int = Field(default=0, ge=0)
    is_offline: bool = False
    error_status: Literal[401, 403, 404, 422, 429, 500, 503] | None = None
    path_prefix: str = "/"


router = APIRouter()
current_switches = Switches()


@router.put(SWITCHES_PATH, status_code=204, include_in_schema=False)
def set_switches(switches: Switches) -> None:
    global current_switches
    current_switches = switches


class SwitchMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        switches = current_switches
        is_affected = (
            scope["type"] == "http"
            and scope["path"] != SWITCHES_PATH
            and scope["path"].startswith(switches.path_prefix)
        )
        if not is_affected:
            await self.app(scope, receive, send)
            return

        await asyncio.sleep(switches.delay_ms / 1000)
        if switches.is_offline:
            # Uvicorn closes the connection of a response that is left unfinished.
            await send({"type": "http.response.start", "status": 200})
        elif switches.error_status:
            await create_error_response(ERROR_TYPES[switches.error_status]())(scope, receive, send)
        else:
            await self.app(scope, receive, send)
