"""The sprite and background index entries, and the same entries with their SVG sources."""

from enum import StrEnum

from pydantic import BaseModel, ConfigDict, Field

MAX_SPRITE_COUNT = 4


class Facing(StrEnum):
    LEFT = "left"
    RIGHT = "right"
    FRONT = "front"


class Anchor(StrEnum):
    GROUND = "ground"
    WATER = "water"  # Swims: a fish.
    SURFACE = "surface"  # Floats on water and rests on the ground elsewhere: a boat, a duck.
    AIR = "air"
    OVERHEAD = "overhead"  # A symbol above the preceding sprite: zzz, a heart.


class SpriteKind(StrEnum):
    CHARACTER = "character"
    PROP = "prop"


class Terrain(StrEnum):
    LAND = "land"
    INDOOR = "indoor"
    SHORE = "shore"  # A bank, with water across the foreground.
    SEA = "sea"
    UNDERWATER = "underwater"
    SKY = "sky"


class _FrozenModel(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")


class SpriteEntry(_FrozenModel):
    """One value of sprites/index.yaml. Without `emoji`, the source is sprites/NAME.svg."""

    height: float = Field(gt=0, le=2, description="Picture-book height, where an adult is 1.")
    facing: Facing = Facing.FRONT
    anchor: Anchor = Anchor.GROUND
    kind: SpriteKind = SpriteKind.CHARACTER
    emoji: str | None = None


class BackgroundEntry(_FrozenModel):
    """One value of backgrounds/index.yaml. The source is backgrounds/NAME.svg."""

    terrain: Terrain = Terrain.LAND


class Sprite(SpriteEntry):
    name: str
    svg: str = Field(repr=False)


class Background(BackgroundEntry):
    name: str
    svg: str = Field(repr=False)
