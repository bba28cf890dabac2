"""Composes the frames of one scene: the change from the previous scene, entrances and emphasis."""

import math
from dataclasses import dataclass

from PIL import Image

from myna.stories.scenes.artwork import Anchor, Facing, SpriteKind
from myna.stories.scenes.render import SceneLayers, SpriteLayer

_CROSSFADE_MS = 450
_MOVE_MS = 700
_ENTRANCE_MS = 600
_ENTRANCE_DELAY_MS = 200
_ENTRANCE_STAGGER_MS = 160
_ENTRANCE_DISTANCE = 44
_EMPHASIS_MS = 480
_EMPHASIS_STRETCH = 0.045


@dataclass(frozen=True)
class Emphasis:
    """A brief stretch of the sprite that a sentence is about."""

    start_ms: int
    sprite_index: int


@dataclass(frozen=True)
class VideoScene:
    start_ms: int
    layers: SceneLayers
    emphases: list[Emphasis]


@dataclass(frozen=True)
class _Pose:
    """A layer's rectangle in pixels, and its opacity."""

    left: float
    top: float
    width: float
    height: float
    opacity: float = 1


class SceneAnimation:
    """On an unchanged background, sprites that stay move to their new position and the others fade out.

    On a new background, the whole previous scene fades out. New sprites then enter in turn.
    """

    def __init__(self, scene: VideoScene, previous: SceneLayers) -> None:
        self._scene = scene
        is_same_background = previous.background == scene.layers.background
        self._origins = _match_sprites(previous.sprites, scene.layers.sprites) if is_same_background else {}
        self._outgoing_image = previous.background.copy()
        for layer in previous.sprites:
            if not any(layer is origin for origin in self._origins.values()):
                _draw_layer(self._outgoing_image, layer, _get_rest_pose(layer))
        self._entering_indexes = [
            index for index in range(len(scene.layers.sprites)) if index not in self._origins
        ]
        last_entrance_ms = _ENTRANCE_DELAY_MS + _ENTRANCE_STAGGER_MS * (len(self._entering_indexes) - 1)
        self._change_duration_ms = max(_MOVE_MS, last_entrance_ms + _ENTRANCE_MS)
        self._emphases = [
            emphasis
            for emphasis in scene.emphases
            if emphasis.start_ms >= scene.start_ms + self._change_duration_ms
        ]

    def is_moving(self, time_ms: float) -> bool:
        is_changing = time_ms < self._scene.start_ms + self._change_duration_ms
        return is_changing or self._find_emphasis(time_ms) is not None

    def draw_frame(self, time_ms: float) -> Image.Image:
        elapsed_ms = time_ms - self._scene.start_ms
        background = self._scene.layers.background
        if elapsed_ms < _CROSSFADE_MS:
            frame = Image.blend(self._outgoing_image, background, _ease_in_out(elapsed_ms / _CROSSFADE_MS))
        else:
            frame = background.copy()

        emphasis = self._find_emphasis(time_ms)
        for index, layer in enumerate(self._scene.layers.sprites):
            if emphasis is not None and emphasis.sprite_index == index:
                pose = _get_emphasis_pose(layer, (time_ms - emphasis.start_ms) / _EMPHASIS_MS)
            elif index in self._origins:
                pose = _get_move_pose(self._origins[index], layer, elapsed_ms / _MOVE_MS)
            else:
                delay_ms = _ENTRANCE_DELAY_MS + _ENTRANCE_STAGGER_MS * self._entering_indexes.index(index)
                pose = _get_entrance_pose(layer, (elapsed_ms - delay_ms) / _ENTRANCE_MS)
            _draw_layer(frame, layer, pose)
        return frame

    def _find_emphasis(self, time_ms: float) -> Emphasis | None:
        return next((item for item in self._emphases if 0 <= time_ms - item.start_ms < _EMPHASIS_MS), None)


def _match_sprites(previous: list[SpriteLayer], current: list[SpriteLayer]) -> dict[int, SpriteLayer]:
    """Map each index of `current` to the layer of `previous` that shows the same sprite in the same way."""
    candidates = list(previous)
    origins = {}
    for index, layer in enumerate(current):
        for candidate_index, candidate in enumerate(candidates):
            if _describe_appearance(candidate) == _describe_appearance(layer):
                origins[index] = candidates.pop(candidate_index)
                break
    return origins


def _describe_appearance(layer: SpriteLayer) -> tuple[str, bool, str]:
    return layer.placement.sprite.name, layer.placement.is_mirrored, layer.placement.support


def _get_rest_pose(layer: SpriteLayer) -> _Pose:
    return _Pose(layer.left, layer.top, *layer.image.size)


def _get_move_pose(origin: SpriteLayer, layer: SpriteLayer, progress: float) -> _Pose:
    start, end, weight = _get_rest_pose(origin), _get_rest_pose(layer), _ease_in_out(progress)
    return _Pose(
        start.left + (end.left - start.left) * weight,
        start.top + (end.top - start.top) * weight,
        start.width + (end.width - start.width) * weight,
        start.height + (end.height - start.height) * weight,
    )


def _get_entrance_pose(layer: SpriteLayer, progress: float) -> _Pose:
    """A character that faces sideways moves forwards, a symbol rises, and anything else descends."""
    opacity = _ease_out(progress)
    distance = _ENTRANCE_DISTANCE * (1 - opacity)
    sprite = layer.placement.sprite
    offset_x, offset_y = 0.0, -distance / 2
    if sprite.anchor is Anchor.OVERHEAD:
        offset_y = distance / 2
    elif sprite.kind is SpriteKind.CHARACTER and sprite.facing is not Facing.FRONT:
        is_facing_left = (sprite.facing is Facing.LEFT) != layer.placement.is_mirrored
        offset_x, offset_y = distance if is_facing_left else -distance, 0
    return _Pose(layer.left + offset_x, layer.top + offset_y, *layer.image.size, opacity)


def _get_emphasis_pose(layer: SpriteLayer, progress: float) -> _Pose:
    """Stretch upwards from the bottom edge, so that the sprite stays on its shadow."""
    extra_height = layer.image.height * _EMPHASIS_STRETCH * math.sin(math.pi * progress)
    return _Pose(layer.left, layer.top - extra_height, layer.image.width, layer.image.height + extra_height)


def _draw_layer(frame: Image.Image, layer: SpriteLayer, pose: _Pose) -> None:
    if pose.opacity == 0:
        return
    size = (round(pose.width), round(pose.height))
    image = layer.image if size == layer.image.size else layer.image.resize(size, Image.Resampling.BILINEAR)
    mask = image.getchannel("A")
    if pose.opacity < 1:
        mask = mask.point([round(alpha * pose.opacity) for alpha in range(256)])
    frame.paste(image, (round(pose.left), round(pose.top)), mask)


def _ease_out(progress: float) -> float:
    return 1 - (1 - min(max(progress, 0), 1)) ** 3


def _ease_in_out(progress: float) -> float:
    return (1 - math.cos(math.pi * min(max(progress, 0), 1))) / 2
