from collections.abc import Sequence
from typing import Annotated
from uuid import UUID

import typer
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.account_deletion import service as account_deletion
from itacate.commands.runner import run_transaction
from itacate.moderation import suspension
from itacate.users.models import User
from itacate.users.phone import normalize_phone_number

app = typer.Typer(help="Find, suspend, restore and delete accounts.", no_args_is_help=True)


@app.command("find")
def find_accounts(
    phone_e164: Annotated[str, typer.Argument(metavar="PHONE", parser=normalize_phone_number)],
) -> None:
    """List the accounts with a phone number. Numbers are unverified, so several can match."""

    async def find_users(session: AsyncSession) -> Sequence[User]:
        statement = select(User).where(User.phone_e164 == phone_e164)
        return (await session.exec(statement.order_by(col(User.created_at)))).all()

    lines = [format_user(user) for user in run_transaction(find_users)]
    typer.echo("\n".join(lines) or "No accounts.")


@app.command("suspend")
def suspend_account(user_id: UUID) -> None:
    """Sign the account out, refuse its sign-ins and hide its kitchen."""
    run_transaction(lambda session: suspension.suspend_account(session, user_id))
    typer.echo(f"Suspended user {user_id}.")


@app.command("restore")
def restore_account(user_id: UUID) -> None:
    """Lift a suspension."""
    run_transaction(lambda session: suspension.restore_account(session, user_id))
    typer.echo(f"Restored user {user_id}.")


@app.command("delete")
def delete_account(
    user_id: UUID,
    is_confirmed: Annotated[bool, typer.Option("--yes", help="Skip the confirmation.")] = False,
) -> None:
    """Delete an account at its owner's request. This cannot be undone."""
    if not is_confirmed:
        typer.confirm(f"Permanently delete user {user_id}?", abort=True)
    run_transaction(lambda session: account_deletion.delete_account(session, user_id))
    typer.echo(f"Deleted user {user_id}.")


def format_user(user: User) -> str:
    status = "suspended" if user.suspended_at else "active"
    return f"{user.id}  {user.created_at:%Y-%m-%d}  {status:<9}  {user.display_name!r}"
