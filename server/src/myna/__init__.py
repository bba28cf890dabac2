"""The Myna API, workers and content tools."""
