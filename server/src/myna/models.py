"""Imports every domain's models, so that `metadata` describes the whole schema."""

from myna.accounts import models as account_models
from myna.children import models as child_models
from myna.database import Base
from myna.feedback import models as feedback_models
from myna.image_sets import models as image_set_models
from myna.library import models as library_models
from myna.media import models as media_models
from myna.passkeys import models as passkey_models
from myna.progress import models as progress_models
from myna.stories import models as story_models
from myna.subscriptions import models as subscription_models

__all__ = [
    "account_models",
    "child_models",
    "feedback_models",
    "image_set_models",
    "library_models",
    "media_models",
    "metadata",
    "passkey_models",
    "progress_models",
    "story_models",
    "subscription_models",
]

metadata = Base.metadata
