from dataclasses import dataclass
from enum import StrEnum
from typing import Annotated

from fastapi import Depends, Request


class Language(StrEnum):
    SPANISH = "es"
    ENGLISH = "en"


@dataclass(frozen=True)
class LocalizedText:
    """User-facing text with `str.format` placeholders."""

    es: str
    en: str

    def render(self, language: Language, /, **values: object) -> str:
        template = self.en if language is Language.ENGLISH else self.es
        return template.format(**values)


def parse_accept_language(header: str | None) -> Language:
    """Clients list their preferred language first; any language but English gives Spanish."""
    is_english = (header or "").strip().lower().startswith("en")
    return Language.ENGLISH if is_english else Language.SPANISH


async def get_request_language(request: Request) -> Language:
    return parse_accept_language(request.headers.get("accept-language"))


LanguageDep = Annotated[Language, Depends(get_request_language)]
