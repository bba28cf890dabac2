from functools import cache

from pydantic_settings import BaseSettings, SettingsConfigDict

from myna.rate_limits import RateLimit


class ImageSetSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="MYNA_")

    image_set_limit_per_account: RateLimit = "20 per hour"
    image_set_edit_limit_per_account: RateLimit = "600 per hour"


@cache
def get_image_set_settings() -> ImageSetSettings:
    return ImageSetSettings()
