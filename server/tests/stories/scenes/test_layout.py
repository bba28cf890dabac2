from itertools import combinations, pairwise

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from myna.stories.scenes.artwork import MAX_SPRITE_COUNT, Anchor, Facing, Sprite, SpriteKind, Terrain
from myna.stories.scenes.layout import (
    BANK_Y,
    GROUND_Y,
    MIN_SPRITE_SIZE,
    SCENE_HEIGHT,
    SCENE_WIDTH,
    WATERLINE_Y,
    Support,
    compute_layout,
    get_aspect_ratio,
)
from tests.stories.scenes.shapes import build_sprite

TOLERANCE = 1e-6

seeded = settings(derandomize=True, deadline=None, database=None, max_examples=200)
terrains = st.sampled_from(Terrain)


def generate_casts(*anchors: Anchor) -> st.SearchStrategy[list[Sprite]]:
    sprites = st.builds(
        build_sprite,
        height=st.floats(0.05, 2),
        width=st.sampled_from([12, 50, 100, 160, 500]),
        facing=st.sampled_from(Facing),
        anchor=st.sampled_from(anchors or tuple(Anchor)),
        kind=st.sampled_from(SpriteKind),
    )
    return st.lists(sprites, max_size=MAX_SPRITE_COUNT)


@seeded
@given(terrains, generate_casts())
def test_sprites_stay_inside_the_scene(terrain: Terrain, sprites: list[Sprite]) -> None:
    for placement in compute_layout(terrain, sprites):
        assert 0 <= placement.box.left < placement.box.right <= SCENE_WIDTH
        assert 0 <= placement.box.top < placement.box.bottom <= SCENE_HEIGHT + TOLERANCE


@seeded
@given(terrains, generate_casts())
def test_sprites_never_overlap(terrain: Terrain, sprites: list[Sprite]) -> None:
    boxes = [placement.box for placement in compute_layout(terrain, sprites)]

    for first, second in combinations(boxes, 2):
        assert first.right <= second.left or second.bottom <= first.top


@seeded
@given(terrains, generate_casts(Anchor.GROUND, Anchor.WATER, Anchor.SURFACE, Anchor.AIR))
def test_supports_run_left_to_right_without_overlap(terrain: Terrain, sprites: list[Sprite]) -> None:
    for left, right in pairwise(compute_layout(terrain, sprites)):
        assert right.box.center_x - left.box.center_x >= (left.footprint_width + right.footprint_width) / 2


@seeded
@given(terrains, generate_casts())
def test_every_sprite_has_the_minimum_size(terrain: Terrain, sprites: list[Sprite]) -> None:
    for placement in compute_layout(terrain, sprites):
        assert max(placement.box.width, placement.box.height) >= MIN_SPRITE_SIZE - TOLERANCE


@seeded
@given(terrains, generate_casts())
def test_sprites_keep_their_aspect_ratio(terrain: Terrain, sprites: list[Sprite]) -> None:
    for placement in compute_layout(terrain, sprites):
        assert placement.box.width / placement.box.height == pytest.approx(get_aspect_ratio(placement.sprite))


@seeded
@given(st.sampled_from([(Terrain.LAND, GROUND_Y), (Terrain.SHORE, BANK_Y)]), generate_casts(Anchor.GROUND))
def test_ground_sprites_stand_on_the_ground_line(ground: tuple[Terrain, int], sprites: list[Sprite]) -> None:
    terrain, expected_y = ground

    for placement in compute_layout(terrain, sprites):
        assert placement.box.bottom == pytest.approx(expected_y)


@seeded
@given(terrains, st.lists(st.floats(0.05, 2), min_size=2, max_size=MAX_SPRITE_COUNT))
def test_a_taller_sprite_is_never_drawn_shorter(terrain: Terrain, heights: list[float]) -> None:
    placements = compute_layout(terrain, [build_sprite(height=height) for height in sorted(heights)])

    drawn_heights = [placement.box.height for placement in placements]
    assert drawn_heights == sorted(drawn_heights)


def test_a_small_sprite_is_larger_without_a_tall_neighbor() -> None:
    mouse = build_sprite(height=0.3)

    [alone] = compute_layout(Terrain.LAND, [mouse])
    beside_adult, _ = compute_layout(Terrain.LAND, [mouse, build_sprite()])

    assert alone.box.height > beside_adult.box.height


@pytest.mark.parametrize(
    ("terrain", "sprite", "expected"),
    [
        (Terrain.LAND, build_sprite(anchor=Anchor.WATER), Support.POOL),
        (Terrain.INDOOR, build_sprite(anchor=Anchor.WATER), Support.TUB),
        (Terrain.UNDERWATER, build_sprite(anchor=Anchor.WATER), Support.NONE),
        (Terrain.LAND, build_sprite(anchor=Anchor.SURFACE), Support.SHADOW),
        (Terrain.SHORE, build_sprite(anchor=Anchor.SURFACE), Support.RIPPLES),
        (Terrain.SEA, build_sprite(), Support.BOAT),
        (Terrain.SEA, build_sprite(width=160), Support.ISLET),
        (Terrain.SEA, build_sprite(kind=SpriteKind.PROP), Support.ISLET),
        (Terrain.SKY, build_sprite(), Support.CLOUD),
        (Terrain.SKY, build_sprite(anchor=Anchor.AIR), Support.NONE),
    ],
)
def test_support_suits_the_terrain(terrain: Terrain, sprite: Sprite, expected: Support) -> None:
    assert compute_layout(terrain, [sprite])[0].support is expected


def test_a_symbol_on_another_sprite_does_not_lower_the_sun() -> None:
    sun = build_sprite("sun", height=0.6, anchor=Anchor.AIR, kind=SpriteKind.PROP)
    heart = build_sprite("heart", height=0.25, anchor=Anchor.OVERHEAD, kind=SpriteKind.PROP)

    with_symbol = compute_layout(Terrain.LAND, [build_sprite(), heart, sun])
    without_symbol = compute_layout(Terrain.LAND, [build_sprite(), sun])

    assert with_symbol[-1].box == without_symbol[-1].box


def test_a_swimmer_crosses_the_waterline() -> None:
    [fish] = compute_layout(Terrain.SHORE, [build_sprite(height=0.3, anchor=Anchor.WATER)])

    assert fish.box.top < WATERLINE_Y < fish.box.bottom


@pytest.mark.parametrize(
    ("facings", "expected"),
    [
        ([Facing.LEFT], [True]),
        ([Facing.RIGHT, Facing.RIGHT], [False, True]),
        ([Facing.LEFT, Facing.LEFT], [True, False]),
        ([Facing.RIGHT, Facing.RIGHT, Facing.RIGHT], [False, True, True]),
        ([Facing.FRONT, Facing.FRONT], [False, False]),
    ],
)
def test_characters_are_mirrored_to_face_each_other(facings: list[Facing], expected: list[bool]) -> None:
    placements = compute_layout(Terrain.LAND, [build_sprite(facing=facing) for facing in facings])

    assert [placement.is_mirrored for placement in placements] == expected


def test_a_character_faces_another_character_rather_than_props() -> None:
    prop, character = build_sprite(kind=SpriteKind.PROP), build_sprite(facing=Facing.RIGHT)

    assert not compute_layout(Terrain.LAND, [prop, prop, character, character])[2].is_mirrored


def test_a_lone_character_faces_the_prop() -> None:
    sprites = [build_sprite(kind=SpriteKind.PROP), build_sprite(facing=Facing.RIGHT)]

    assert compute_layout(Terrain.LAND, sprites)[1].is_mirrored


def test_a_symbol_sits_above_the_preceding_sprite() -> None:
    sprites = [build_sprite(), build_sprite("zzz", anchor=Anchor.OVERHEAD), build_sprite()]

    sleeper, symbol, _ = compute_layout(Terrain.LAND, sprites)

    assert symbol.box.bottom < sleeper.box.top
    assert symbol.box.center_x == pytest.approx(sleeper.box.center_x)


def test_more_than_four_sprites_are_rejected() -> None:
    with pytest.raises(ValueError, match="sprites has 5 items"):
        compute_layout(Terrain.LAND, [build_sprite()] * 5)
