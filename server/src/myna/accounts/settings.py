from functools import cache

from pydantic_settings import BaseSettings, SettingsConfigDict

from myna.rate_limits import RateLimit


class AccountSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="MYNA_")

    code_limit_per_address: RateLimit = "5 per 15 minutes"
    code_limit_per_client: RateLimit = "60 per hour"
    sign_in_limit_per_client: RateLimit = "120 per hour"
    receipt_limit_per_account: RateLimit = "30 per hour"
    feedback_limit_per_account: RateLimit = "10 per hour"


@cache
def get_account_settings() -> AccountSettings:
    return AccountSettings()
