"""ETag revalidation for read-only routes."""

import hashlib
from collections.abc import Callable, Coroutine
from http import HTTPStatus
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute


class ETagRoute(APIRoute):
    """A `route_class` that answers a GET with 304 when `If-None-Match` names the body that it would send."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_conditional_request(request: Request) -> Response:
            response = await handle_request(request)
            if request.method != "GET" or response.status_code != HTTPStatus.OK:
                return response
            tag = f'"{hashlib.sha256(response.body).hexdigest()[:32]}"'
            # The tag is weak because compression changes the bytes that are sent.
            headers = {"ETag": f"W/{tag}", "Cache-Control": "private, no-cache"}
            if tag in request.headers.get("If-None-Match", ""):
                return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
            response.headers.update(headers)
            return response

        return handle_conditional_request
