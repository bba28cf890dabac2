from fastapi.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp


def allow_any_origin(app: ASGIApp) -> ASGIApp:
    """Open `app` to the browser preview. Wrapping it adds the headers to 500 responses too."""
    return CORSMiddleware(
        app, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"], expose_headers=["*"]
    )
