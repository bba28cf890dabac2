"""Recognizes the headings and instructions of a textbook or test paper, which a child does not practise."""

import re

UNIT_HEADING = re.compile(
    r"(?:unit|lesson|module|chapter|part|section|appendix|revision|review|recycle|project) ?"
    r"(?:\d+|[IVX]+|[A-D]|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve)\b[.:]? ?",
    re.IGNORECASE,
)
_ACTIVITY = (
    "(?:listen|look|read|write|say|talk|learn|sing|chant|spell|match|circle|tick|point|repeat"
    "|ask|answer|number|choose|check|think|do|draw|colou?r|practi[sc]e|find|guess|play|order|complete"
    "|act(?: it)?(?: out)?|judge|try|trace|copy|underline|retell)"
)
ACTIVITY_HEADING = re.compile(
    rf"(?:[A-D] )?(?:let's {_ACTIVITY}|{_ACTIVITY}(?:, {_ACTIVITY})*,? and {_ACTIVITY}\.?"
    r"|(?:story|fun|song|sound|cartoon|checkout|grammar|rhyme) time"
    r"|(?:pair|group) ?work|role[- ]?play|do a survey|letters and sounds|let's wrap it up"
    r"|vocabulary|word ?list|new words|words in each unit|(?:useful|words and) expressions)",
    re.IGNORECASE,
)
_EXERCISE_NUMBER = re.compile(r"[一二三四五六七八九十]+、")
_CHINESE_TASK = re.compile(
    r"朗读|跟读|看图|听录音|[读听说写唱看演画]一[读听说写唱看演画]|回答问题|一组|下列|[上下]面的"
)
# An instruction is an impersonal imperative: "我们唱一唱吧！" and "你能回答问题吗？" are translations.
_PERSON_OR_QUESTION = re.compile(r"[我他她它？]")


def is_chinese_instruction(text: str) -> bool:
    if _EXERCISE_NUMBER.match(text):
        return True
    return bool(_CHINESE_TASK.search(text)) and not _PERSON_OR_QUESTION.search(text)
