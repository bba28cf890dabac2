from typing import Literal

CardKind = Literal["word", "sentence", "paragraph", "grammar"]
Term = Literal["up", "down"]
StartGrade = Literal["g1", "g3"]
