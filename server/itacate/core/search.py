import re
import unicodedata


def fold_text(text: str) -> str:
    """Removes case and accents, so that "Jalapeño" and "jalapeno" are equal."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    return "".join(char for char in decomposed_text if not unicodedata.combining(char))


def build_like_patterns(query: str) -> list[str]:
    """One LIKE pattern per word of `query`, for folded text. Wildcards match literally."""
    escaped_query = re.sub(r"[\\%_]", r"\\\g<0>", fold_text(query))
    return [f"%{word}%" for word in escaped_query.split()]
