from typing import Generic, TypeVar

from pydantic import Field

from ridgecap.common.schemas import RequestModel, ResponseModel

ItemT = TypeVar("ItemT")


class PageQuery(RequestModel):
    """Query parameters of every list route. A route with filters subclasses it."""

    limit: int = Field(default=50, ge=1, le=5000)
    offset: int = Field(default=0, ge=0, le=10_000_000)

    @property
    def row_limit(self) -> int:
        """One row more than the page, which shows whether another page follows."""
        return self.limit + 1

    def get_next_offset(self, row_count: int) -> int | None:
        return self.offset + self.limit if row_count > self.limit else None


class Page(ResponseModel, Generic[ItemT]):
    items: list[ItemT]
    next_offset: int | None
