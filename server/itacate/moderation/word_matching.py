"""Whole-word matching that ignores case, accents and punctuation."""

import re
import unicodedata
from collections.abc import Iterable

_WORD_PATTERN = re.compile(r"[^\W_]+")
_DECOMPOSED_ENYE = unicodedata.normalize("NFD", "ñ")
# Combining marks, and format characters such as the zero-width space.
_IGNORED_CATEGORIES = frozenset({"Mn", "Cf"})


def normalize_words(text: str) -> str:
    """Return the words of `text` in lower case without accents, joined by single spaces.

    "ñ" is a letter of its own and is preserved: without its tilde, an insult equals "cono".
    """
    decomposed_text = unicodedata.normalize("NFKD", text).casefold().replace(_DECOMPOSED_ENYE, "ñ")
    plain_text = "".join(
        character
        for character in decomposed_text
        if unicodedata.category(character) not in _IGNORED_CATEGORIES
    )
    return " ".join(_WORD_PATTERN.findall(plain_text))


def find_prohibited_word(text: str, prohibited_words: Iterable[str]) -> str | None:
    """Return an entry of `prohibited_words` that occurs in `text` as whole words.

    Each entry is a word or phrase in the form that `normalize_words` returns.
    """
    padded_text = f" {normalize_words(text)} "
    return min((word for word in prohibited_words if f" {word} " in padded_text), default=None)
