from dataclasses import dataclass
from datetime import date, datetime
from typing import TypeVar
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncSession

from ridgecap.common.errors import NotFoundError
from ridgecap.common.pagination import PageQuery
from ridgecap.common.read_only_rows import fetch_read_only_rows
from ridgecap.companies.models import Company
from ridgecap.members.models import Member
from ridgecap.settings import Settings

RowT = TypeVar("RowT")
SchemaT = TypeVar("SchemaT", bound=BaseModel)


@dataclass
class Context:
    """Who is acting, in which company, at what time and on which database session."""

    session: AsyncSession
    settings: Settings
    company: Company
    actor: Member
    now: datetime

    @property
    def today(self) -> date:
        return self.company.to_business_date(self.now)

    def cap_timestamp(self, occurred_at: datetime | None) -> datetime:
        """Return when an action happened on the phone, capped at server time."""
        return min(occurred_at, self.now) if occurred_at else self.now

    def serialize(self, schema: type[SchemaT], value: object) -> SchemaT:
        # Fields that depend on the date or on the caller are derived from the validation context.
        validation_context = {"today": self.today, "actor_id": self.actor.id, "actor_email": self.actor.email}
        return schema.model_validate(value, context=validation_context)

    async def fetch_by_id(self, query: Select[RowT], row_id: UUID) -> RowT:
        """Return the row of a visibility `query` with `row_id`, or raise NotFoundError."""
        id_column = query.selected_columns.id
        row = await self.session.scalar(query.where(id_column == row_id))
        if row is None:
            raise NotFoundError(f"{id_column}={row_id} does not exist or is not visible to the caller")
        return row

    async def fetch_page(self, page_schema: type[SchemaT], query: Select[RowT], page: PageQuery) -> SchemaT:
        rows = await fetch_read_only_rows(self.session, query.offset(page.offset).limit(page.row_limit))
        next_offset = page.get_next_offset(len(rows))
        return self.serialize(page_schema, {"items": rows[: page.limit], "next_offset": next_offset})


@dataclass
class WriteContext(Context):
    """A context whose transaction holds the company lock."""

    response: BaseModel | None = None

    async def build_response(self, schema: type[SchemaT], value: object) -> SchemaT:
        """Serialize a write route's result, and keep it for retries of the same Idempotency-Key."""
        await self.session.flush()
        response = self.serialize(schema, value)
        self.response = response
        return response
