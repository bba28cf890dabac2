"""Approximates pinyin names with English phones."""

import re

from myna.speech.phones import Phones, parse_phones
from myna.speech.word_lists import parse_table, parse_words

_INITIALS = parse_table(
    "b=b,p=p,m=m,f=f,d=d,t=t,n=n,l=l,g=g,k=k,h=hh,j=jh,q=ch,x=sh,zh=jh,ch=ch,sh=sh,r=r,z=z,c=t s,s=s,y=y,w=w"
)
_FINALS = parse_table(
    "a=aa1,o=ow1,e=ah1,ai=ay1,ei=ey1,ao=aw1,ou=ow1,an=aa1 n,en=ah1 n,ang=aa1 ng,eng=ah1 ng,ong=uh1 ng,"
    "er=aa1 r,i=iy1,ia=y aa1,ie=y eh1,iao=y aw1,iu=y ow1,ian=y eh1 n,in=ih1 n,iang=y aa1 ng,ing=ih1 ng,"
    "iong=y uh1 ng,u=uw1,ua=w aa1,uo=w ao1,uai=w ay1,ui=w ey1,uan=w aa1 n,un=w ah1 n,uang=w aa1 ng,ue=w eh1"
)
_IRREGULAR_SYLLABLES = parse_table(
    "zhi=jh er1,chi=ch er1,shi=sh er1,ri=r er1,zi=z ah1,ci=t s ah1,si=s ah1,ye=y eh1,yan=y eh1 n,yi=iy1,"
    "yuan=y uw0 eh1 n,juan=jh w eh1 n,quan=ch w eh1 n,xuan=sh w eh1 n,yue=y uw0 eh1,yun=y uw1 n,"
    "jun=jh uw1 n,qun=ch uw1 n,xun=sh uw1 n,bo=b w ao1,po=p w ao1,mo=m w ao1,fo=f w ao1"
)
_FINALS_BY_INITIALS = {
    "b p m": "a o ai ei ao ou an en ang eng i ie iao ian in ing u",
    "f": "a o ei ou an en ang eng u",
    "d t": "a e ai ao ou an ang eng ong i ie iao iu ian ing u uo ui uan un",
    "n l": "a e ai ei ao ou an en ang eng ong i ie iao iu ian in iang ing u uo uan un ue",
    "g k h": "a e ai ei ao ou an en ang eng ong u ua uo uai ui uan un uang",
    "j q x": "i ia ie iao iu ian in iang ing iong u ue uan un",
    "zh ch sh": "a e i ai ao ou an en ang eng ong u ua uo uai ui uan un uang",
    "r z c s": "a e i ai ao ou an en ang eng ong u uo ui uan un",
    "y": "a e ao ou an ang ong i in ing u ue uan un",
    "w": "a o ai ei an en ang eng u",
}
_SYLLABLES = {
    initial + final: f"{_INITIALS[initial]} {_FINALS[final]}"
    for initials, finals in _FINALS_BY_INITIALS.items()
    for initial in initials.split()
    for final in finals.split()
} | _IRREGULAR_SYLLABLES
# A syllable without an initial starts a word or follows an apostrophe, as in Chang'e.
_VOWEL_SYLLABLES = {final: _FINALS[final] for final in ("a", "e", "ai", "ao", "ou", "an", "en", "er")}

_DISTINCTIVE_SPELLING = re.compile(r"zh|^x[iu]|x(?:ia|iu|ue)|q(?:i|u$)|iao|ian[g']|iong|uang|eng|uo|iu$|.zi$")
# A lower-case word such as "hete" is more likely a typo than pinyin, unless it has one of these.
_LOANWORD_SPELLING = re.compile(r"ao|yuan|(?:ou|hu|fu|ang)$")
_DOUBLED_SYLLABLE = re.compile(r"(\w+(?:ng|n|ei|ao|ui|ai))\1|lele")
# Chinese names that CMUdict lists with an anglicized pronunciation, and that are not English names or words.
_COMMON_NAMES = parse_words(
    "bai cai cao chang chao chen cui dai dong du fei fu gao gong gu guan han hao hou hu hua hui jia jian "
    "jie jin jing ju kai kang lan lei li lian lin ling lu mei ming mulan ning ping qu ren rui shan shen shi "
    "shu su sui tai tao tian wan wang wei wen wu yan yang yao ye yi yin ying yong yu yue yun zou "
    "sima tang ting dalian fujian guilin hainan hebei nanjing shandong shenyang tianjin wuhan"
)
# English words that are read as pinyin only inside a Chinese name: "Mr He", "Sun Wukong".
_AMBIGUOUS_NAMES = parse_words("an bo fan fang gang he hong long ma pan song sun tan")
_MAX_SYLLABLE_COUNT = 4


def convert_pinyin(word: str) -> Phones | None:
    """Return the phones of the lower-case `word`, or None if it is not a sequence of pinyin syllables."""
    syllables = _split_word(word)
    return parse_phones(" ".join(syllables)) if syllables else None


def is_pinyin(word: str, *, is_listed: bool) -> bool:
    """Return whether `word`, in its own case, is pinyin. `is_listed` says that a dictionary has it."""
    lower = word.lower()
    is_capitalized = word[0].isupper()
    if is_listed:
        is_candidate = _DISTINCTIVE_SPELLING.search(lower) or _DOUBLED_SYLLABLE.fullmatch(lower)
        return is_capitalized and (lower in _COMMON_NAMES or bool(is_candidate and _split_word(lower)))
    syllables = _split_word(lower)
    is_plausible = len(syllables) <= 2 and (is_capitalized or _LOANWORD_SPELLING.search(lower))
    return bool(syllables and (is_plausible or _DISTINCTIVE_SPELLING.search(lower)))


def is_pinyin_syllable(word: str) -> bool:
    return word in _SYLLABLES or word in _VOWEL_SYLLABLES


def is_ambiguous_name(word: str) -> bool:
    return word.istitle() and word.lower() in _AMBIGUOUS_NAMES


def _split_word(word: str) -> list[str]:
    parts = [_split_syllables(part, _MAX_SYLLABLE_COUNT, is_start=True) for part in word.split("'")]
    return [syllable for part in parts for syllable in part] if all(parts) else []


def _split_syllables(text: str, max_count: int, *, is_start: bool) -> list[str]:
    """Return the phones of each syllable of `text`, longest match first, or [] if there is no split."""
    if max_count == 0:
        return []
    for length in range(min(len(text), 6), 0, -1):
        head, tail = text[:length], text[length:]
        phones = _SYLLABLES.get(head) or (_VOWEL_SYLLABLES.get(head) if is_start else None)
        if phones and not tail:
            return [phones]
        if phones and (rest := _split_syllables(tail, max_count - 1, is_start=False)):
            return [phones, *rest]
    return []
