"""The story files of a content directory: their format, validation and loading."""
