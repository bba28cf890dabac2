"""The content tools: validate, load and render."""
