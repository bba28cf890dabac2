"""Picture-book composition: pure functions from SVG sources to scene and cover images."""
