"""The prohibited words: a bundled list plus the operator's changes."""

from collections.abc import Mapping
from importlib.resources import files

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.core.errors import InvalidFieldError
from itacate.core.i18n import LocalizedText
from itacate.moderation.models import ProhibitedWord
from itacate.moderation.word_matching import find_prohibited_word, normalize_words

DEFAULT_PROHIBITED_WORDS = frozenset(
    files("itacate.moderation")
    .joinpath("default_prohibited_words.txt")
    .read_text(encoding="utf-8")
    .splitlines()
)


class ProhibitedWordError(InvalidFieldError):
    code = "prohibited_word"
    user_message = LocalizedText(
        es="Aquí no se permite «{word}». Dilo con otras palabras.",
        en="“{word}” isn't allowed here. Please use other words.",
    )


async def load_prohibited_words(session: AsyncSession) -> frozenset[str]:
    rows = (await session.exec(select(ProhibitedWord.word, ProhibitedWord.is_prohibited))).all()
    added_words = {word for word, is_prohibited in rows if is_prohibited}
    removed_words = {word for word, is_prohibited in rows if not is_prohibited}
    return (DEFAULT_PROHIBITED_WORDS | added_words) - removed_words


async def reject_prohibited_words(
    session: AsyncSession, texts_by_field: Mapping[str, str | None]
) -> None:
    """The keys of `texts_by_field` are camelCase request field names."""
    if not any(texts_by_field.values()):
        return
    prohibited_words = await load_prohibited_words(session)
    for field_name, text in texts_by_field.items():
        if text and (word := find_prohibited_word(text, prohibited_words)):
            raise ProhibitedWordError(
                field_name, f"{field_name} contains a prohibited word", word=word
            )


async def set_word_prohibition(session: AsyncSession, word: str, *, is_prohibited: bool) -> None:
    normalized_word = normalize_words(word)
    if not normalized_word:
        raise InvalidFieldError("word", f"word {word!r} has no letters or digits")
    await session.merge(ProhibitedWord(word=normalized_word, is_prohibited=is_prohibited))
