from uuid import UUID

import typer

from itacate.commands.runner import run_transaction
from itacate.moderation.content import set_content_visibility
from itacate.moderation.models import ReportTargetType

app = typer.Typer(help="Hide content that breaks the terms, or unhide it.", no_args_is_help=True)


@app.command("hide")
def hide_content(target_type: ReportTargetType, target_id: UUID) -> None:
    """Hide a dish, craving, review or message. For a user, run `accounts suspend`."""
    run_transaction(
        lambda session: set_content_visibility(session, target_type, target_id, is_hidden=True)
    )
    typer.echo(f"Hid {target_type} {target_id}.")


@app.command("unhide")
def unhide_content(target_type: ReportTargetType, target_id: UUID) -> None:
    """Undo `hide`. A craving stays cancelled."""
    run_transaction(
        lambda session: set_content_visibility(session, target_type, target_id, is_hidden=False)
    )
    typer.echo(f"Unhid {target_type} {target_id}.")
