from typing import Annotated

import typer
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.commands.runner import run_transaction
from itacate.moderation.words import load_prohibited_words, set_word_prohibition

app = typer.Typer(help="Edit the words that public text may not contain.", no_args_is_help=True)

Words = Annotated[list[str], typer.Argument(help="Words, or phrases in quotes.")]


@app.command("list")
def list_words() -> None:
    """Print the prohibited words."""
    typer.echo("\n".join(sorted(run_transaction(load_prohibited_words))))


@app.command("add")
def add_words(words: Words) -> None:
    """Prohibit words in new and edited text."""
    set_word_prohibitions(words, is_prohibited=True)
    typer.echo(f"Prohibited: {', '.join(words)}")


@app.command("remove")
def remove_words(words: Words) -> None:
    """Allow words, including those in the bundled list."""
    set_word_prohibitions(words, is_prohibited=False)
    typer.echo(f"Allowed: {', '.join(words)}")


def set_word_prohibitions(words: list[str], *, is_prohibited: bool) -> None:
    async def save_words(session: AsyncSession) -> None:
        for word in words:
            await set_word_prohibition(session, word, is_prohibited=is_prohibited)

    run_transaction(save_words)
