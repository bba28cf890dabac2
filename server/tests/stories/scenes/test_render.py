import pytest
from PIL import Image

from myna.stories.scenes.artwork import Anchor, Facing, Sprite
from myna.stories.scenes.cover import CoverColor, render_cover
from myna.stories.scenes.layout import GROUND_Y
from myna.stories.scenes.render import render_layers, render_scene
from tests.stories.scenes.shapes import BLUE, RED, WHITE, build_background, build_sprite

RED_BODY = '<rect width="50" height="100" fill="red"/>'


def render_center_pixel(sprites: list[Sprite]) -> object:
    """Return the colour of the composed scene at the centre of the first sprite."""
    box = render_layers(build_background(), sprites).sprites[0].placement.box
    scene = render_scene(build_background(), sprites)
    return scene.getpixel((round(box.center_x), round(box.top + box.height / 2)))


def list_colors(image: Image.Image) -> list[object]:
    return [color for _, color in image.getcolors(image.width * image.height) or []]


@pytest.mark.parametrize(("width", "expected"), [(960, (960, 540)), (500, (500, 281))])
def test_scene_is_16_by_9(width: int, expected: tuple[int, int]) -> None:
    assert render_scene(build_background(), [build_sprite()], width).size == expected


def test_background_layer_has_no_sprites_even_after_composition() -> None:
    render_scene(build_background(), [build_sprite()])

    layers = render_layers(build_background(), [build_sprite()])

    assert list_colors(layers.background) == [WHITE]


def test_padding_in_the_source_does_not_lift_a_sprite() -> None:
    padded = build_sprite(body='<rect x="5" y="10" width="20" height="40" fill="red"/>')

    scene = render_scene(build_background(), [padded])

    assert scene.getpixel((480, GROUND_Y - 4)) == RED


def test_mirroring_swaps_the_sides_of_a_sprite() -> None:
    blue_on_left = build_sprite(
        facing=Facing.LEFT, body=f'{RED_BODY}<rect width="25" height="100" fill="blue"/>'
    )

    scene = render_scene(build_background(), [blue_on_left])

    assert (scene.getpixel((450, 400)), scene.getpixel((510, 400))) == (RED, BLUE)


@pytest.mark.parametrize(("symbol_name", "expected"), [("zzz", BLUE), ("heart", RED)])
def test_a_symbol_shows_the_matching_expression(symbol_name: str, expected: object) -> None:
    sleeper = build_sprite(
        body=f'{RED_BODY}<rect class="show-zzz" display="none" width="50" height="100" fill="blue"/>'
    )

    assert render_center_pixel([sleeper, build_sprite(symbol_name, anchor=Anchor.OVERHEAD)]) == expected


@pytest.mark.parametrize(("sprite_name", "expected"), [("sun", WHITE), ("sunflower", BLUE)])
def test_a_sprite_hides_its_duplicate_in_the_background(sprite_name: str, expected: object) -> None:
    background = build_background(body='<rect class="hide-sun" width="20" height="20" fill="blue"/>')

    assert render_scene(background, [build_sprite(sprite_name)]).getpixel((10, 10)) == expected


def test_a_blank_sprite_is_rejected() -> None:
    with pytest.raises(ValueError, match="paints no pixels"):
        render_scene(build_background(), [build_sprite(body="<g/>")])


@pytest.mark.parametrize("color", CoverColor)
def test_cover_is_3_by_4(color: CoverColor) -> None:
    assert render_cover(color, [build_sprite(), build_sprite(width=500)], 120).size == (120, 160)


def test_cover_leaves_the_title_area_plain() -> None:
    cover = render_cover(CoverColor.BLUE, [build_sprite(height=2)], 360)

    assert len(list_colors(cover.crop((24, 0, 360, 192)))) == 1


@pytest.mark.parametrize(("anchor", "expected"), [(Anchor.GROUND, True), (Anchor.AIR, False)])
def test_cover_puts_only_a_ground_sprite_on_the_ground(anchor: Anchor, expected: bool) -> None:
    companion = build_sprite(height=0.5, anchor=anchor, body='<rect width="50" height="100" fill="blue"/>')

    cover = render_cover(CoverColor.YELLOW, [build_sprite(), companion], 360)

    assert (BLUE in list_colors(cover.crop((0, 420, 360, 480)))) is expected


@pytest.mark.parametrize("sprite_count", [0, 3])
def test_cover_requires_one_or_two_sprites(sprite_count: int) -> None:
    with pytest.raises(ValueError, match=f"sprites has {sprite_count} items"):
        render_cover(CoverColor.BLUE, [build_sprite()] * sprite_count)
