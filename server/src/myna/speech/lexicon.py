"""Context-free pronunciation of one word: editors' entries, CMUdict, and words derived from those."""

import re
from collections.abc import Iterator, Mapping
from functools import lru_cache

from myna.speech.dictionary import is_in_dictionary, look_up_word
from myna.speech.phones import Phones, is_vowel, parse_phones, remove_stress
from myna.speech.word_lists import parse_table

Pronunciations = Mapping[str, str]
"""Editors' entries: a lower-case word to its ARPAbet phones."""

_LETTER_PHONES = parse_table(
    "a=ey,b=b iy,c=s iy,d=d iy,e=iy,f=eh f,g=jh iy,h=ey ch,i=ay,j=jh ey,k=k ey,l=eh l,m=eh m,n=eh n,o=ow,"
    "p=p iy,q=k y uw,r=aa r,s=eh s,t=t iy,u=y uw,v=v iy,w=d ah1 b ax0 l y uw0,x=eh k s,y=w ay,z=z iy"
)
LETTER_NAMES = {letter: parse_phones(phones) for letter, phones in _LETTER_PHONES.items()}

# Words that CMUdict lacks, or for which its closest variant is not the one that a child means.
_CORRECTIONS = {
    "aeroplane": "eh1 r ax0 p l ey0 n",
    "baa": "b aa1",
    "bow-wow": "b aw1 w aw1",
    "bowed": "b aw1 d",
    "bowing": "b aw1 ih0 ng",
    "brr": "b er1",
    "chequered": "ch eh1 k er0 d",
    "chi": "ch iy1",
    "cuckoo": "k uw1 k uw0",
    "does": "d ah1 z",
    "dove": "d ah1 v",
    "grr": "g er1",
    "house": "hh aw1 s",
    "houses": "hh aw1 z ih0 z",
    "lead": "l iy1 d",
    "live": "l ih1 v",
    "mm": "ah1 m",
    "miaow": "m iy0 aw1",
    "minute": "m ih1 n ax0 t",
    "mouth": "m aw1 th",
    "mrs": "m ih1 s ih0 z",
    "ms": "m ih1 z",
    "oink": "oy1 ng k",
    "pe": "p iy1 iy1",
    "perfect": "p er1 f ih0 k t",
    "polish": "p aa1 l ih0 sh",
    "puss": "p uh1 s",
    "putting": "p uh1 t ih0 ng",
    "read": "r iy1 d",
    "reading": "r iy1 d ih0 ng",
    "reuse": "r iy0 y uw1 z",
    "row": "r ow1",
    "saturday": "s ae1 t er0 d ey0",
    "saturdays": "s ae1 t er0 d ey0 z",
    "sh": "sh",
    "skier": "s k iy1 er0",
    "stronger": "s t r ao1 ng g er0",
    "tearing": "t eh1 r ih0 ng",
    "winding": "w ay1 n d ih0 ng",
    "yuan": "y uw0 aa1 n",
    "zzz": "z",
}

_BRITISH_SPELLINGS = [
    (re.compile(british), american)
    for british, american in (
        (r"(?<=\w\w)our", "or"),
        (r"(?<=\w{3})is(?=e|ing|ation)", "iz"),
        (r"ys(?=e|ing)", "yz"),
        (r"(?<=[tb])re(?=s?$)", "er"),
        (r"ence(?=s?$)", "ense"),
        (r"ll(?=ed|ing|er|or|ous)", "l"),
        (r"mme(?=s?$)", "m"),
        (r"^pyj", "paj"),
        (r"^plough", "plow"),
        (r"^mould", "mold"),
        (r"^moust", "must"),
        (r"^cos(?=y|i)", "coz"),
        (r"^scep", "skep"),
        (r"^yogh", "yog"),
        (r"ae|oe(?=\w\w)", "e"),
    )
]

_SIBILANTS = frozenset({"s", "z", "sh", "zh", "ch", "jh"})
_VOICELESS = frozenset({"p", "t", "k", "f", "th", "s", "sh", "ch"})
_SUFFIXES = {
    "'ll": "ax0 l",
    "'ve": "ax0 v",
    "'re": "er0",
    "n't": "ax0 n t",
    "ing": "ih0 ng",
    "ness": "n ax0 s",
    "less": "l ax0 s",
    "ment": "m ax0 n t",
    "able": "ax0 b ax0 l",
    "ful": "f ax0 l",
    "est": "ax0 s t",
    "ish": "ih0 sh",
    "let": "l ax0 t",
    "ly": "l iy0",
    "er": "er0",
    "ie": "iy0",
    "y": "iy0",
}
_PREFIXES = {"un": "ax0 n", "re": "r iy0", "dis": "d ih0 s", "mis": "m ih0 s", "non": "n aa0 n"}
_MIN_STEM_LENGTH = 3
_MAX_DERIVATION_DEPTH = 2
_MAX_DERIVED_LENGTH = 30
_REPEATED_LETTER = re.compile(r"(.)\1{2,}|(h)h$")


def find_phones(word: str, pronunciations: Pronunciations) -> Phones | None:
    """Return the phones of the lower-case ASCII `word`, or None if it needs an editor's entry."""
    phones = find_listed_phones(word, pronunciations)
    if phones or len(word) > _MAX_DERIVED_LENGTH:
        return phones
    for depth in range(1, _MAX_DERIVATION_DEPTH + 1):
        if phones := _derive_phones(word, pronunciations, depth):
            return phones
    return _find_compound(word, pronunciations) or _find_elongated(word, pronunciations)


def find_listed_phones(word: str, pronunciations: Pronunciations) -> Phones | None:
    """Return the phones of `word` if it, or its American spelling, has an entry of its own."""
    if entry := pronunciations.get(word) or _CORRECTIONS.get(word):
        return parse_phones(entry)
    return _look_up_any_spelling(word)


def add_s_suffix(phones: Phones) -> Phones:
    """Append the plural or possessive ending that follows the last of `phones`."""
    if phones[-1] in _SIBILANTS:
        return (*phones, "ih0", "z")
    return (*phones, "s" if phones[-1] in _VOICELESS else "z")


@lru_cache(maxsize=50_000)
def _look_up_any_spelling(word: str) -> Phones | None:
    phones = look_up_word(word)
    spellings = (pattern.sub(replacement, word) for pattern, replacement in _BRITISH_SPELLINGS)
    american = next(
        filter(None, (look_up_word(spelling) for spelling in spellings if spelling != word)), None
    )
    if phones is None or american is None:
        return phones or american
    # Flite knows the stress of the American spelling, and guesses that of the British one.
    return american if remove_stress(american) == remove_stress(phones) else phones


def _add_ed_suffix(phones: Phones) -> Phones:
    if phones[-1] in ("t", "d"):
        return (*phones, "ih0", "d")
    return (*phones, "t" if phones[-1] in _VOICELESS else "d")


def _derive_phones(word: str, pronunciations: Pronunciations, depth: int) -> Phones | None:
    """Return the phones of `word` as a listed stem with at most `depth` affixes."""

    def find_stem(stem: str) -> Phones | None:
        if len(stem) < _MIN_STEM_LENGTH:
            return None
        phones = find_listed_phones(stem, pronunciations)
        return phones or (_derive_phones(stem, pronunciations, depth - 1) if depth > 1 else None)

    for suffix in ("'s", "s", "es", "'d", "ed", *_SUFFIXES):
        for stem in _list_stems(word, suffix):
            if phones := find_stem(stem):
                return _add_suffix(phones, suffix)
    for prefix, prefix_phones in _PREFIXES.items():
        stem = word.removeprefix(prefix)
        if stem != word and (phones := find_stem(stem)) and _is_english_word(stem):
            return (*parse_phones(prefix_phones), *phones)
    return None


def _list_stems(word: str, suffix: str) -> Iterator[str]:
    """Yield the spellings that `word` may have had before `suffix` was added, likeliest first."""
    stem = word.removesuffix(suffix)
    if stem == word:
        return
    if stem.endswith("i") and suffix != "s" and "'" not in suffix:
        yield f"{stem[:-1]}y"
    if suffix[0] in "aeiy":
        if re.search(r"([^aeiouslfz])\1$", stem):
            yield stem[:-1]
        if re.search(r"[aeiouy][^aeiouwxy]$|[^aeioul]l$|[cgv]$", stem):
            yield f"{stem}e"
    yield stem


def _add_suffix(phones: Phones, suffix: str) -> Phones:
    if suffix in ("'s", "s", "es"):
        return add_s_suffix(phones)
    if suffix in ("'d", "ed"):
        return _add_ed_suffix(phones)
    suffix_phones = parse_phones(_SUFFIXES[suffix])
    is_doubled = suffix_phones[0] == phones[-1] and not is_vowel(phones[-1])
    return (*phones, *suffix_phones[is_doubled:])


def _find_compound(word: str, pronunciations: Pronunciations) -> Phones | None:
    split_indexes = range(_MIN_STEM_LENGTH, len(word) - _MIN_STEM_LENGTH + 1)
    for index in sorted(split_indexes, key=lambda index: abs(len(word) - 2 * index)):
        head, tail = word[:index], word[index:]
        if is_in_dictionary(head) and _is_english_word(head) and _is_english_word(tail.removesuffix("'s")):
            head_phones = find_listed_phones(head, pronunciations)
            tail_phones = find_listed_phones(tail, pronunciations) or _derive_phones(tail, pronunciations, 1)
            if head_phones and tail_phones:
                return head_phones + tail_phones
    return None


def _find_elongated(word: str, pronunciations: Pronunciations) -> Phones | None:
    """Return the phones of a word such as "sooo" or "shhh"."""
    if not _REPEATED_LETTER.search(word):
        return None
    spellings = (_REPEATED_LETTER.sub(replacement, word) for replacement in (r"\1\2", r"\1\1\2"))
    candidates = [spelling for spelling in spellings if len(spelling) > 1]
    # "mooo" is "moo" and "sooo" is "so": an English word wins over a name in CMUdict.
    candidates.sort(key=lambda spelling: spelling not in ("moo", "boo", "good", "too", "ooh"))
    return next(filter(None, (find_listed_phones(spelling, pronunciations) for spelling in candidates)), None)


def _is_english_word(word: str) -> bool:
    """Tell words from the surnames and abbreviations in CMUdict, which would match parts of any name."""
    # Imported on use: few words get this far, and the word list is slow to load.
    import simplemma

    return simplemma.is_known(word, lang="en")
