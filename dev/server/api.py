"""The development API, open to the browser preview: `uvicorn dev.server.api:app`."""

from fastapi.middleware.cors import CORSMiddleware

from myna.main import create_app

# Wrapping the application adds the CORS headers to 413 and 500 responses too.
app = CORSMiddleware(
    create_app(), allow_origins=["*"], allow_methods=["*"], allow_headers=["*"], expose_headers=["*"]
)
