"""The development API: `uvicorn dev.server.api:app`."""

from dev.server.cors import allow_any_origin
from myna.main import create_app

app = allow_any_origin(create_app())
