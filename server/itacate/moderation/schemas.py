from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from itacate.core.schemas import RequestSchema, ResponseSchema, TrimmedText
from itacate.moderation.models import ReportReason, ReportTargetType


class ReportCreate(RequestSchema):
    target_type: ReportTargetType
    target_id: UUID
    reason: ReportReason
    details: Annotated[str, TrimmedText(max_length=500)] | None = None


class BlockCreate(RequestSchema):
    user_id: UUID
    name: Annotated[str, TrimmedText(max_length=60)] | None = Field(
        default=None, description="The name to show in the caller's list of blocks"
    )


class BlockedUser(ResponseSchema):
    user_id: UUID
    name: str | None
    created_at: datetime
