"""Chooses between the pronunciations of one spelling from the words around it."""

import re
from collections.abc import Callable
from dataclasses import dataclass

from myna.speech.context import (
    BE_FORMS,
    DETERMINERS,
    HAVE_FORMS,
    MODALS,
    OBJECT_PRONOUNS,
    PREPOSITIONS,
    SUBJECT_PRONOUNS,
    TokenContext,
    is_past_marker,
)
from myna.speech.phones import Phones, parse_phones
from myna.speech.word_lists import parse_words

_ADJECTIVES = parse_words(
    "big little small good bad great new old long short strong cold warm hot north south east west gentle "
    "happy sad red pink blue green yellow purple black white golden silver wooden pretty nice deep low many "
    "much two three nine own whole daily few other fierce wild mighty magic wicked evil birthday christmas "
    "world school science favourite favorite"
)
_NOUN_CUES = DETERMINERS | PREPOSITIONS | _ADJECTIVES
_VERB_CUES = MODALS | SUBJECT_PRONOUNS | {"to"}
_OBJECT_STARTS = DETERMINERS | OBJECT_PRONOUNS
_PARTICLES = parse_words("up down off apart open around round through along")
_CAUSATIVES = parse_words("let lets help helps helped make makes made hear heard watch watched see saw")
_PLURAL_SUBJECTS = parse_words("i you we they people children men women who")
_PRESENT_MARKERS = parse_words("am is are i'm it's can do don't does has every usually often now today")
_PLACES = parse_words("bed school class town work sleep")
_CLOSE_ADJECTIVE_CUES = (
    BE_FORMS
    | DETERMINERS
    | parse_words(
        "very so too quite how as come comes came coming get gets got getting stay stays stayed keep kept "
        "stand stood sit sat draw drew up"
    )
)
_BOW_OBJECT_CUES = parse_words("arrow arrows shoot shot hunter string ribbon hair violin tie tied")
_BOW_GESTURE = re.compile(r"\b(?:(?:takes?|took|gives?|gave) a|low|deep|polite|many)$")


@dataclass(frozen=True, slots=True)
class _Heteronym:
    default: str
    alternative: str
    is_alternative: Callable[[TokenContext], bool]


def choose_heteronym(word: str, context: TokenContext) -> Phones | None:
    """Return the phones of the lower-case `word` in `context`, or None if it is not a heteronym."""
    heteronym = _HETERONYMS.get(word)
    if heteronym is None:
        return None
    return parse_phones(heteronym.alternative if heteronym.is_alternative(context) else heteronym.default)


def _is_noun(context: TokenContext) -> bool:
    previous = context.previous_head
    if previous.endswith("'s") and previous != "let's":
        return True
    return previous in _NOUN_CUES or (previous.endswith(("ful", "ous", "est")) and len(previous) > 6)


def _is_verb(context: TokenContext) -> bool:
    if _is_noun(context):
        return False
    return context.previous_head in _VERB_CUES or context.next_word in _OBJECT_STARTS | _PARTICLES


def _is_past_read(context: TokenContext) -> bool:
    heads = context.preceding_heads
    if not heads:
        # An imperative, unless it continues a list of past actions: "He sat, read and slept."
        earlier_words = context.words[: context.index]
        return not context.is_quoted and any(map(is_past_marker, earlier_words))
    if heads[0] in MODALS | DETERMINERS - {"her", "each"} | {"to", "better", "rather", "i'd"}:
        return False
    if heads[0] in HAVE_FORMS | BE_FORMS:
        return True
    if heads[0] in ("and", "or", "but"):
        return _is_coordinated_with_past(context)
    # An auxiliary before a short subject decides: "Can your sister read?", "Have you read it?"
    subject_length = 1 if heads[0] in SUBJECT_PRONOUNS else 3
    for word in heads[1 : subject_length + 1]:
        if word in MODALS | _CAUSATIVES | HAVE_FORMS:
            return word in HAVE_FORMS
    # A singular subject would take "reads" in the present.
    if heads[0] in ("he", "she", "it"):
        return True
    is_plural = heads[0] in _PLURAL_SUBJECTS or heads[0].endswith("s") or heads[1:2] == ["and"]
    return not is_plural or _is_past_sentence(context)


def _is_coordinated_with_past(context: TokenContext) -> bool:
    following = ""
    for word in reversed(context.words[: context.index]):
        is_infinitive = word == "to" and following not in _OBJECT_STARTS | _PLACES
        if word in MODALS or is_infinitive:
            return False
        if is_past_marker(word):
            return True
        following = word
    return "yesterday" in context.words


def _is_past_sentence(context: TokenContext) -> bool:
    words = context.words
    if context.is_quoted:
        return any(word in ("yesterday", "ago", "last") for word in words)
    if any(map(is_past_marker, words)):
        return True
    return context.is_past_narration and _PRESENT_MARKERS.isdisjoint(words)


def _is_live_adjective(context: TokenContext) -> bool:
    nouns = ("music", "show", "concert", "band", "tv", "fish", "animals", "broadcast", "stream")
    return context.next_word in nouns or context.previous_word in BE_FORMS | DETERMINERS | {"real", "of"}


def _is_lives_noun(context: TokenContext) -> bool:
    if context.previous_word in ("save", "saves", "saved", "saving") or context.next_word == "of":
        return True
    # "Their evil lives" is a noun phrase, and "their son lives here" is not.
    ends_plural_phrase = not context.next_word and context.get_word(-2).lower() in ("their", "our")
    return ends_plural_phrase or _is_noun(context)


def _is_close_adjective(context: TokenContext) -> bool:
    if context.next_word in ("to", "by", "behind", "beside", "together", "enough", "friend", "friends"):
        return True
    is_ending = context.previous_word in DETERMINERS and context.next_word in ("", "of")
    if is_ending or context.previous_head in MODALS | {"to"} or context.next_word in _OBJECT_STARTS:
        return False
    if context.previous_word in SUBJECT_PRONOUNS:
        # "Is it close?", but "They close at nine."
        return not BE_FORMS.isdisjoint(context.preceding_words[1:2])
    is_held_close = context.previous_word in ("him", "her", "them", "me") and not context.next_word
    return is_held_close or context.previous_word in _CLOSE_ADJECTIVE_CUES


def _is_use_noun(context: TokenContext) -> bool:
    return _is_noun(context) or context.previous_word == "what" or context.next_word == "of"


def _is_habitual_used(context: TokenContext) -> bool:
    if context.next_word != "to":
        return False
    complement = context.get_word(2).lower()
    is_passive = context.previous_head in BE_FORMS - {"am", "i'm"}
    return not is_passive or complement in _OBJECT_STARTS or complement.endswith("ing")


def _is_winding(context: TokenContext) -> bool:
    return _is_verb(context) or (context.previous_head in ("road", "path", "river", "roads", "paths"))


def _is_rip(context: TokenContext) -> bool:
    is_crying = not {"eye", "eyes", "cheek", "cheeks", "face"}.isdisjoint(context.words)
    if is_crying and context.previous_head not in _VERB_CUES:
        return False
    return _is_verb(context) or (context.previous_word in ("a", "big") and context.next_word == "in")


def _is_bending(context: TokenContext) -> bool:
    if context.previous_head in _VERB_CUES:
        return True
    if not _BOW_OBJECT_CUES.isdisjoint(context.words):
        return False
    if _is_noun(context):
        is_gesture = bool(_BOW_GESTURE.search(" ".join(reversed(context.preceding_words))))
        return is_gesture or (context.next_word == "of" and not {"ship", "boat"}.isdisjoint(context.words))
    return len(context.words) > 1


def _is_metal(context: TokenContext) -> bool:
    objects = ("pencil", "pencils", "pipe", "ball", "balls", "weight", "soldier", "soldiers", "is")
    return context.previous_word in ("of", "pencil", "like", "as") or context.next_word in objects


def _is_title(context: TokenContext) -> bool:
    """Return whether "Dr" or "St" precedes a name, rather than ending a street's name."""
    follows_name = context.index > 1 and context.get_word(-1).istitle()
    return context.get_word(1).istitle() or not (follows_name or context.get_word(-1)[:1].isdigit())


def _is_before_number(context: TokenContext) -> bool:
    is_unspaced = re.fullmatch(r"[A-Za-z]+\.\d+", context.get_word(0)) is not None
    return is_unspaced or (context.token.punctuation == "." and context.get_word(1)[:1].isdigit())


_HETERONYMS = {
    "read": _Heteronym("r iy1 d", "r eh1 d", _is_past_read),
    "live": _Heteronym("l ih1 v", "l ay1 v", _is_live_adjective),
    "lives": _Heteronym("l ih1 v z", "l ay1 v z", _is_lives_noun),
    "close": _Heteronym("k l ow1 z", "k l ow1 s", _is_close_adjective),
    "use": _Heteronym("y uw1 z", "y uw1 s", _is_use_noun),
    "uses": _Heteronym("y uw1 z ih0 z", "y uw1 s ih0 z", _is_use_noun),
    "used": _Heteronym("y uw1 z d", "y uw1 s t", _is_habitual_used),
    "wind": _Heteronym("w ih1 n d", "w ay1 n d", _is_winding),
    "winds": _Heteronym("w ih1 n d z", "w ay1 n d z", _is_winding),
    "wound": _Heteronym("w uw1 n d", "w aw1 n d", _is_winding),
    "tear": _Heteronym("t ih1 r", "t eh1 r", _is_rip),
    "tears": _Heteronym("t ih1 r z", "t eh1 r z", _is_rip),
    "bow": _Heteronym("b ow1", "b aw1", _is_bending),
    "bows": _Heteronym("b ow1 z", "b aw1 z", _is_bending),
    "lead": _Heteronym("l iy1 d", "l eh1 d", _is_metal),
    "sow": _Heteronym("s ow1", "s aw1", _is_noun),
    "excuse": _Heteronym("ih0 k s k y uw1 z", "ih0 k s k y uw1 s", _is_noun),
    "excuses": _Heteronym("ih0 k s k y uw1 s ih0 z", "ih0 k s k y uw1 z ih0 z", _is_verb),
    "content": _Heteronym("k ax0 n t eh1 n t", "k aa1 n t eh0 n t", _is_noun),
    "produce": _Heteronym("p r ax0 d uw1 s", "p r ow1 d uw0 s", _is_noun),
    "refuse": _Heteronym("r ih0 f y uw1 z", "r eh1 f y uw0 s", _is_noun),
    "present": _Heteronym("p r eh1 z ax0 n t", "p r iy0 z eh1 n t", _is_verb),
    "presents": _Heteronym("p r eh1 z ax0 n t s", "p r iy0 z eh1 n t s", _is_verb),
    "record": _Heteronym("r eh1 k er0 d", "r ih0 k ao1 r d", _is_verb),
    "records": _Heteronym("r eh1 k er0 d z", "r ih0 k ao1 r d z", _is_verb),
    "desert": _Heteronym("d eh1 z er0 t", "d ih0 z er1 t", _is_verb),
    "object": _Heteronym("aa1 b jh eh0 k t", "ax0 b jh eh1 k t", _is_verb),
    "project": _Heteronym("p r aa1 jh eh0 k t", "p r ax0 jh eh1 k t", _is_verb),
    "subject": _Heteronym(
        "s ah1 b jh ih0 k t", "s ax0 b jh eh1 k t", lambda context: context.previous_head in MODALS
    ),
    "dr": _Heteronym("d r ay1 v", "d aa1 k t er0", _is_title),
    "st": _Heteronym("s t r iy1 t", "s ey1 n t", _is_title),
    "no": _Heteronym("n ow1", "n ah1 m b er0", _is_before_number),
    "p": _Heteronym("p iy1", "p ey1 jh", _is_before_number),
}
