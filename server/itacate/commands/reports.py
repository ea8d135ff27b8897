from typing import Annotated
from uuid import UUID

import typer
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.commands.runner import run_transaction
from itacate.moderation import reports
from itacate.moderation.content import describe_content, get_content
from itacate.moderation.models import Report

app = typer.Typer(help="List and resolve users' reports.", no_args_is_help=True)


@app.command("list")
def list_reports(
    is_resolved: Annotated[bool, typer.Option("--resolved", help="List resolved reports.")] = False,
    limit: Annotated[int, typer.Option(min=1, max=1000)] = 50,
) -> None:
    """List the open reports, oldest first, with the reported content."""

    async def format_reports(session: AsyncSession) -> list[str]:
        matches = await reports.list_reports(session, is_resolved=is_resolved, limit=limit)
        return [await format_report(session, report) for report in matches]

    typer.echo("\n\n".join(run_transaction(format_reports)) or "No reports.")


@app.command("resolve")
def resolve_report(
    report_id: UUID, note: Annotated[str, typer.Option(help="What was decided and done.")]
) -> None:
    """Close a report. This neither hides content nor suspends anyone."""
    run_transaction(lambda session: reports.resolve_report(session, report_id, note))
    typer.echo(f"Resolved report {report_id}.")


async def format_report(session: AsyncSession, report: Report) -> str:
    content = await get_content(session, report.target_type, report.target_id)
    values = (await describe_content(session, content)).values if content else []
    # `repr` escapes control characters, which users' text could otherwise send to the terminal.
    fields = {
        "report": report.id,
        "created": f"{report.created_at:%Y-%m-%d %H:%M %Z}",
        "reason": report.reason,
        "details": report.details and repr(report.details),
        "target": f"{report.target_type} {report.target_id}",
        "content": ", ".join(repr(value) for value in values if value) or "(empty or erased)",
        "author": report.reported_user_id,
        "reporter": report.reporter_id or "(deleted)",
        "resolution": report.resolution,
    }
    return "\n".join(f"{name:<12}{value}" for name, value in fields.items() if value)
