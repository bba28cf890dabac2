from itertools import pairwise
from pathlib import Path

import av
import numpy as np
import pytest
from PIL import Image

from myna.media.audio import SAMPLES_PER_MS, decode_audio
from myna.stories.schemas import SentenceSpan
from myna.stories.video.animation import Emphasis, SceneAnimation, VideoScene
from myna.stories.video.timeline import create_timeline
from tests.stories.videos import FOX, HEN, create_layers, write_video

GREEN, BLUE = "#00c000", "#000080"


@pytest.fixture(scope="module")
def video_path(tmp_path_factory: pytest.TempPathFactory) -> Path:
    """Ten seconds, with a scene change at 5 s."""
    samples = (np.sin(np.arange(10_000 * SAMPLES_PER_MS) / 9) / 2).astype(np.float32)
    scenes = [VideoScene(0, create_layers(GREEN, FOX), []), VideoScene(5000, create_layers(BLUE, HEN), [])]
    return write_video(samples, tmp_path_factory.mktemp("video"), scenes)


def decode_frames(path: Path) -> dict[float, Image.Image]:
    with av.open(path) as container:
        return {frame.time or 0: frame.to_image() for frame in container.decode(video=0)}


def count_red_pixels(image: Image.Image) -> int:
    return int((np.asarray(image) == (255, 0, 0)).all(axis=2).sum())


def test_video_is_h264_with_its_index_before_the_data(video_path: Path) -> None:
    data = video_path.read_bytes()

    with av.open(video_path) as container:
        assert container.streams.video[0].cctx.name == "h264"
    assert data.index(b"moov") < data.index(b"mdat")


def test_audio_track_has_no_offset_from_the_narration(video_path: Path) -> None:
    narration = decode_audio(video_path.with_name("narration.m4a"))

    assert np.array_equal(decode_audio(video_path)[:32_000], narration[:32_000])


def test_frames_are_dense_during_a_change_and_sparse_at_rest(video_path: Path) -> None:
    times = list(decode_frames(video_path))

    assert len([time for time in times if 5 <= time < 5.5]) == 12
    assert len([time for time in times if 7 <= time < 9]) == 8
    assert max(later - earlier for earlier, later in pairwise(times)) <= 0.25


def test_background_crossfades_at_the_scene_start(video_path: Path) -> None:
    frames = decode_frames(video_path)
    before, during, after = (np.asarray(frames[time])[5, 5].tolist() for time in (4.75, 5.25, 6.0))

    assert before == pytest.approx([0, 192, 0], abs=6)
    assert 40 < during[1] < 150
    assert after == pytest.approx([0, 0, 128], abs=6)


def test_new_sprite_fades_in() -> None:
    animation = SceneAnimation(VideoScene(0, create_layers(GREEN, FOX), []), create_layers(GREEN))

    assert count_red_pixels(animation.draw_frame(400)) == 0
    assert count_red_pixels(animation.draw_frame(1000)) > 0


def test_sprite_that_stays_is_opaque_throughout_the_change() -> None:
    animation = SceneAnimation(VideoScene(0, create_layers(GREEN, FOX, HEN), []), create_layers(GREEN, FOX))

    assert all(count_red_pixels(animation.draw_frame(time_ms)) > 1000 for time_ms in range(0, 1000, 100))


def test_emphasis_stretches_the_sprite_and_returns_it_to_rest() -> None:
    animation = SceneAnimation(
        VideoScene(0, create_layers(GREEN, FOX), [Emphasis(2000, 0)]), create_layers(GREEN)
    )

    assert animation.draw_frame(2240) != animation.draw_frame(1900)
    assert animation.draw_frame(2600) == animation.draw_frame(1900)


def test_timeline_changes_scene_before_its_sentence_and_emphasizes_the_named_sprite() -> None:
    layers = create_layers(GREEN, FOX, HEN)
    spans = [SentenceSpan(start_ms=0, end_ms=1500), SentenceSpan(start_ms=3000, end_ms=4500)]

    scenes = create_timeline([layers, layers], [1, 1], ["It rains.", "The hen sees the fox."], spans)

    assert [scene.start_ms for scene in scenes] == [0, 2100]
    assert [scene.emphases for scene in scenes] == [[Emphasis(0, 0)], [Emphasis(3000, 1)]]
