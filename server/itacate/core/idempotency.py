from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta
from hashlib import sha256
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Request
from pydantic import BaseModel
from sqlalchemy import Index
from sqlmodel import Field, col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from itacate.core.clock import get_current_time
from itacate.core.errors import ConflictError
from itacate.core.events import commit_and_publish_events
from itacate.core.locks import acquire_advisory_lock
from itacate.core.runtime import SessionDep
from itacate.core.tables import Record, Table

KEY_RETENTION = timedelta(days=7)


class IdempotencyKey(Table, table=True):
    __tablename__ = "idempotency_keys"
    __table_args__ = (Index(None, "created_at"),)

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    key: str = Field(primary_key=True)
    request_hash: str
    resource_id: UUID


class IdempotencyKeyReusedError(ConflictError):
    code = "idempotency_key_reused"


@dataclass(frozen=True)
class IdempotentRequest:
    session: AsyncSession
    path: str
    key: str | None

    async def run_once(
        self, user_id: UUID, body: BaseModel, write_record: Callable[[], Awaitable[Record]]
    ) -> UUID:
        """Returns the ID from `write_record`, or from the earlier request with the same key."""
        if self.key is None:
            return (await write_record()).id

        # A concurrent repeat waits here until the first request commits or fails.
        await acquire_advisory_lock(self.session, f"idempotency:{user_id}:{self.key}")

        request_hash = sha256(f"{self.path}\n{body.model_dump_json()}".encode()).hexdigest()
        stored_key = await self.session.get(IdempotencyKey, (user_id, self.key))
        if stored_key is None:
            record = await write_record()
            stored_key = IdempotencyKey(
                user_id=user_id, key=self.key, request_hash=request_hash, resource_id=record.id
            )
            self.session.add(stored_key)
        elif stored_key.request_hash != request_hash:
            raise IdempotencyKeyReusedError("Idempotency-Key was used with a different request")
        return stored_key.resource_id


async def get_idempotent_request(
    request: Request,
    session: SessionDep,
    key: Annotated[
        str | None, Header(alias="Idempotency-Key", max_length=200, pattern=r"^[ -~]+$")
    ] = None,
) -> IdempotentRequest:
    return IdempotentRequest(session, request.url.path, key)


IdempotentRequestDep = Annotated[IdempotentRequest, Depends(get_idempotent_request)]


async def delete_expired_idempotency_keys(session: AsyncSession) -> None:
    cutoff = get_current_time() - KEY_RETENTION
    await session.exec(delete(IdempotencyKey).where(col(IdempotencyKey.created_at) < cutoff))
    await commit_and_publish_events(session)
