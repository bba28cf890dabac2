from pathlib import Path

from myna.media.audio import Samples, encode_audio, get_duration_ms
from myna.stories.scenes.artwork import Background, Sprite
from myna.stories.scenes.render import SceneLayers, render_layers
from myna.stories.video.animation import VideoScene
from myna.stories.video.encoding import encode_video
from tests.stories.library import draw_rectangle

FOX = Sprite(name="fox", svg=draw_rectangle(100, 100, "#ff0000"), height=0.6)
HEN = Sprite(name="hen", svg=draw_rectangle(100, 100, "#ffffff"), height=0.6)
VIDEO_WIDTH = 320


def create_layers(background_color: str, *sprites: Sprite) -> SceneLayers:
    background = Background(name="plain", svg=draw_rectangle(960, 540, background_color))
    return render_layers(background, sprites, VIDEO_WIDTH)


def write_video(samples: Samples, directory: Path, scenes: list[VideoScene] | None = None) -> Path:
    audio_path, video_path = directory / "narration.m4a", directory / "story.mp4"
    encode_audio(samples, audio_path)
    default_scenes = [VideoScene(0, create_layers("#00c000"), [])]
    encode_video(scenes or default_scenes, audio_path, get_duration_ms(samples), video_path)
    return video_path
