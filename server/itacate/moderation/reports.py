from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.chat.models import Message
from itacate.core.clock import get_current_time
from itacate.core.errors import ConflictError, InvalidFieldError, NotFoundError
from itacate.core.i18n import LocalizedText
from itacate.moderation.content import describe_content, get_content
from itacate.moderation.models import IS_REPORT_OPEN, Report
from itacate.moderation.schemas import ReportCreate
from itacate.orders.queries import get_participant_order
from itacate.users.guards import lock_active_user


class SelfReportError(InvalidFieldError):
    code = "self_report"
    user_message = LocalizedText(
        es="No puedes reportar algo tuyo.", en="You can't report your own content."
    )


async def create_report(session: AsyncSession, reporter_id: UUID, body: ReportCreate) -> None:
    """A repeat while the first report is open updates that report, so a retry is safe."""
    await lock_active_user(session, reporter_id)
    content = await get_content(session, body.target_type, body.target_id)
    if content is None:
        raise NotFoundError(f"No {body.target_type} has ID {body.target_id}")
    if isinstance(content, Message):
        await get_participant_order(session, content.order_id, reporter_id)
    author_id = (await describe_content(session, content)).author_id
    if author_id is None:
        raise NotFoundError(f"The author of {body.target_type} {body.target_id} is deleted")
    if author_id == reporter_id:
        raise SelfReportError("targetId", f"{body.target_id} belongs to user {reporter_id}")

    report = Report(
        reporter_id=reporter_id,
        reported_user_id=author_id,
        target_type=body.target_type,
        target_id=body.target_id,
        reason=body.reason,
        details=body.details or None,
    )
    await session.exec(
        insert(Report)
        .values(report.model_dump())
        .on_conflict_do_update(
            index_elements=["target_id", "reporter_id"],
            index_where=IS_REPORT_OPEN,
            set_={"reason": report.reason, "details": report.details},
        )
    )


async def list_reports(session: AsyncSession, *, is_resolved: bool, limit: int) -> Sequence[Report]:
    """Open reports come oldest first, resolved reports most recently resolved first."""
    resolved_at = col(Report.resolved_at)
    if is_resolved:
        statement = select(Report).where(resolved_at.is_not(None)).order_by(resolved_at.desc())
    else:
        statement = select(Report).where(resolved_at.is_(None)).order_by(col(Report.created_at))
    return (await session.exec(statement.limit(limit))).all()


async def resolve_report(session: AsyncSession, report_id: UUID, resolution: str) -> None:
    report = await session.get(Report, report_id, with_for_update={"key_share": True})
    if report is None:
        raise NotFoundError(f"No report has ID {report_id}")
    if report.resolved_at:
        raise ConflictError(f"Report {report_id} is already resolved: {report.resolution}")
    report.resolved_at = get_current_time()
    report.resolution = resolution
