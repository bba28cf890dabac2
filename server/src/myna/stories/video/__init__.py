"""The picture-book video: its animation timeline, its frames and their H.264 encoding."""
