from uuid import UUID

import typer

from itacate.commands.runner import run_transaction
from itacate.moderation import content
from itacate.moderation.models import ReportTargetType

app = typer.Typer(help="Hide content that breaks the terms.", no_args_is_help=True)


@app.command("hide")
def hide_content(target_type: ReportTargetType, target_id: UUID) -> None:
    """Hide a dish, craving, review or message. For a user, run `accounts suspend`."""
    run_transaction(lambda session: content.hide_content(session, target_type, target_id))
    typer.echo(f"Hid {target_type} {target_id}.")
