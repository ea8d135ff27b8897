"""The `itacate` command. It reads the same environment variables as the API."""

import typer

import itacate.tables  # noqa: F401
from itacate.commands import accounts, content, reports, words
from itacate.core.migration import upgrade_database

app = typer.Typer(help="Operator commands of the Itacate server.", no_args_is_help=True)
app.add_typer(reports.app, name="reports")
app.add_typer(content.app, name="content")
app.add_typer(accounts.app, name="accounts")
app.add_typer(words.app, name="words")


@app.command("migrate")
def migrate_database() -> None:
    """Upgrade the database to the current schema."""
    upgrade_database()
    typer.echo("The database is up to date.")
