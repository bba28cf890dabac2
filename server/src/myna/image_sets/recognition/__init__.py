"""Turns a photo of a page into cards. Uses no database; for workers and commands only."""
