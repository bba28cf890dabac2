"""Encodes scenes and narration as an H.264 MP4 file.

The frame rate is variable: FRAME_RATE while something moves, and a few repeated frames a second
otherwise. A story is mostly at rest, so this skips most of the composition and encoding work.
"""

import math
from collections.abc import Iterator, Sequence
from fractions import Fraction
from pathlib import Path
from typing import Any

import av
from av.container import OutputContainer
from av.video.reformatter import ColorRange, Colorspace

from myna.stories.video.animation import SceneAnimation, VideoScene

FRAME_RATE = 24

_TIME_BASE = Fraction(1, FRAME_RATE)
_STILL_FRAME_INTERVAL = 6
# The keyframe interval counts frames, so it bounds the decoding work of an exact seek.
_ENCODER_OPTIONS = {
    "preset": "veryfast",
    "tune": "animation",
    "profile": "main",
    "crf": "25",
    "bf": "0",
    "g": "72",
    "threads": "1",
    "x264-params": "colorprim=bt709:transfer=bt709:colormatrix=bt709",
}


def encode_video(scenes: Sequence[VideoScene], audio_path: Path, duration_ms: int, output_path: Path) -> None:
    """Write `scenes` to `output_path`. The AAC track of `audio_path` is copied without re-encoding."""
    with (
        av.open(audio_path) as audio_input,
        av.open(output_path, "w", format="mp4", options={"movflags": "+faststart"}) as output,
    ):
        video_stream = output.add_stream("libx264", rate=FRAME_RATE, options=_ENCODER_OPTIONS)
        video_stream.cctx.width, video_stream.cctx.height = scenes[0].layers.background.size
        video_stream.cctx.pix_fmt = "yuv420p"
        audio_stream = output.add_stream_from_template(audio_input.streams.audio[0])

        packets: list[av.Packet[Any]] = [
            packet for frame in _generate_frames(scenes, duration_ms) for packet in video_stream.encode(frame)
        ]
        packets += video_stream.encode(None)
        for packet in audio_input.demux(audio=0):
            if packet.dts is not None:
                packet.stream = audio_stream
                packets.append(packet)
        _mux_interleaved(output, packets)


def _generate_frames(scenes: Sequence[VideoScene], duration_ms: int) -> Iterator[av.VideoFrame]:
    boundaries = [_get_frame_index(scene.start_ms) for scene in scenes] + [_get_frame_index(duration_ms)]
    for scene_index, scene in enumerate(scenes):
        # The first scene follows itself, so the video opens on the same image as its poster.
        animation = SceneAnimation(scene, scenes[max(scene_index - 1, 0)].layers)
        still_frame: av.VideoFrame | None = None
        was_moving = True
        for frame_index in range(boundaries[scene_index], boundaries[scene_index + 1]):
            time_ms = frame_index * 1000 / FRAME_RATE
            is_moving = animation.is_moving(time_ms)
            if is_moving:
                yield _stamp_frame(_draw_frame(animation, time_ms), frame_index)
            elif was_moving or frame_index % _STILL_FRAME_INTERVAL == 0 or frame_index == boundaries[-1] - 1:
                still_frame = still_frame or _draw_frame(animation, time_ms)
                yield _stamp_frame(still_frame, frame_index)
            was_moving = is_moving


def _get_frame_index(time_ms: int) -> int:
    return math.ceil(time_ms * FRAME_RATE / 1000)


def _draw_frame(animation: SceneAnimation, time_ms: float) -> av.VideoFrame:
    frame: av.VideoFrame = av.VideoFrame.from_image(animation.draw_frame(time_ms))
    return frame.reformat(
        format="yuv420p", dst_colorspace=Colorspace.ITU709, dst_color_range=ColorRange.MPEG, threads=1
    )


def _stamp_frame(frame: av.VideoFrame, frame_index: int) -> av.VideoFrame:
    frame.pts = frame_index
    frame.time_base = _TIME_BASE
    return frame


def _mux_interleaved(output: OutputContainer, packets: "list[av.Packet[Any]]") -> None:
    """Write in time order, so that playback can start before the file has finished downloading."""
    output.mux(sorted(packets, key=lambda packet: (packet.dts or 0) * (packet.time_base or 0)))
