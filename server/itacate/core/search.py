import unicodedata

_LIKE_ESCAPES = str.maketrans({"\\": r"\\", "%": r"\%", "_": r"\_"})


def fold_text(text: str) -> str:
    """Removes case and accents, so that "Jalapeño" and "jalapeno" are equal."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    return "".join(char for char in decomposed_text if not unicodedata.combining(char))


def build_like_patterns(query: str) -> list[str]:
    """One LIKE pattern per word of `query`, for folded text. Wildcards match literally."""
    return [f"%{word.translate(_LIKE_ESCAPES)}%" for word in fold_text(query).split()]
