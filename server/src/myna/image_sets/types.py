from typing import Literal

ImageSetStatus = Literal["processing", "ready", "failed"]
ImageSetError = Literal["no_english_text", "recognition_failed", "timeout"]
PageStatus = Literal["pending", "ready", "blank", "failed"]
ImageCardKind = Literal["word", "sentence", "paragraph"]
