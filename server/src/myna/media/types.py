from typing import Literal

Voice = Literal["male", "female"]
MediaStatus = Literal["locked", "pending", "ready", "failed"]
RenderStatus = Literal["pending", "ready", "failed"]
