"""A first sync, which pages through the records by usefulness: the work in hand, then the history.

A record that changes meanwhile arrives through the cursor instead. One that does not change can only
move from the work in hand to the history, which is read later, so no record is missed.
"""

from collections import defaultdict
from typing import NamedTuple
from uuid import UUID

from pydantic import BaseModel, Field, ValidationError
from sqlalchemy import Select, func, select

from ridgecap.common.errors import RuleError
from ridgecap.common.record_type import RecordType
from ridgecap.sync.models import RecordChange
from ridgecap.sync.schemas import SNAPSHOT_START, SnapshotProgress
from ridgecap.sync.visibility import VISIBILITY_QUERIES
from ridgecap.sync.working_set import (
    JOB_DETAIL_TYPES,
    build_history_condition,
    build_recent_message_condition,
)
from ridgecap.transactions.context import Context

MAX_SEQUENCE = 2**53
# A phone shows each page at once, so a record follows those that its dates and amounts are derived from.
FIRST_TYPES = (
    RecordType.COMPANY,
    RecordType.MEMBER,
    RecordType.STAGE_TEMPLATE,
    RecordType.HOLIDAY_CALENDAR,
    RecordType.SHUTDOWN,
    RecordType.LEAD,
    RecordType.JOB,
    RecordType.DELAY,
    RecordType.VARIATION,
    RecordType.JOB_STAGE,
    RecordType.PAYMENT,
    RecordType.CLAIM,
    RecordType.CLAIM_SCHEDULE,
    RecordType.ALLOWANCE_COST,
    RecordType.DEFECT,
    RecordType.READ_MARKER,
)
ORDERED_TYPES = (*FIRST_TYPES, *(other for other in VISIBILITY_QUERIES if other not in FIRST_TYPES))
TYPES_WITH_ITEMS = (RecordType.QUOTE, RecordType.HOUSE_TEMPLATE)
# How many records of a page's limit one record with line items counts for.
ITEMS_WEIGHT = 20


class Step(NamedTuple):
    record_type: RecordType
    is_history: bool

    def get_record_weight(self) -> int:
        return ITEMS_WEIGHT if self.record_type in TYPES_WITH_ITEMS and not self.is_history else 1


STEPS = [Step(record_type, is_history) for is_history in (False, True) for record_type in ORDERED_TYPES]


class Position(BaseModel):
    """Each step reads its records from the most recently changed."""

    step: Step = STEPS[0]
    before_sequence: int = Field(default=MAX_SEQUENCE, ge=0, le=MAX_SEQUENCE)
    sent_weight: int = Field(default=0, ge=0, le=MAX_SEQUENCE)
    total_weight: int = Field(default=0, ge=0, le=MAX_SEQUENCE)

    def calculate_percent(self) -> int:
        return min(99, 100 * self.sent_weight // self.total_weight) if self.total_weight else 0


class SnapshotPage(NamedTuple):
    ids_by_type: dict[RecordType, set[UUID]]
    progress: SnapshotProgress | None


def parse_position(text: str) -> Position:
    try:
        return Position() if text == SNAPSHOT_START else Position.model_validate_json(text)
    except ValidationError:
        raise RuleError("invalid_snapshot", "snapshot is not a position that this route returned") from None


def list_steps(first_step: Step) -> list[Step]:
    steps = STEPS[STEPS.index(first_step) :]
    return [step for step in steps if not (step.is_history and step.record_type in JOB_DETAIL_TYPES)]


def select_step_ids(context: Context, step: Step) -> Select[UUID]:
    query = VISIBILITY_QUERIES[step.record_type](context.actor)
    if step == Step(RecordType.MESSAGE, is_history=True):
        # The older ones are not sent, so their ids would make empty pages.
        query = query.where(build_recent_message_condition(context))
    is_history = build_history_condition(context, step.record_type, query)
    return query.with_only_columns(query.selected_columns.id).where(
        is_history if step.is_history else ~is_history
    )


async def calculate_total_weight(context: Context) -> int:
    steps = list_steps(STEPS[0])
    counts = [
        select(func.count()).select_from(select_step_ids(context, step).subquery()).scalar_subquery()
        for step in steps
    ]
    row = (await context.session.execute(select(*counts))).one()
    return sum(count * step.get_record_weight() for step, count in zip(steps, row, strict=True))


def select_step_changes(context: Context, position: Position) -> Select[UUID, int]:
    return (
        select(RecordChange.record_id, RecordChange.sequence)
        .where(
            RecordChange.company_id == context.company.id,
            RecordChange.record_type == position.step.record_type,
            RecordChange.sequence < position.before_sequence,
            RecordChange.record_id.in_(select_step_ids(context, position.step)),
        )
        .order_by(RecordChange.sequence.desc())
    )


async def read_snapshot_page(context: Context, position_text: str, limit: int) -> SnapshotPage:
    position = parse_position(position_text)
    # Counting reads the whole company, so it waits for the second page: a member is waiting for the first.
    if position_text != SNAPSHOT_START and position.total_weight == 0:
        position.total_weight = await calculate_total_weight(context)

    ids_by_type: defaultdict[RecordType, set[UUID]] = defaultdict(set)
    final_weight = position.sent_weight + limit
    for step in list_steps(position.step):
        if step != position.step:
            position.step, position.before_sequence = step, MAX_SEQUENCE
        row_limit = max(1, (final_weight - position.sent_weight) // step.get_record_weight())
        rows = (await context.session.execute(select_step_changes(context, position).limit(row_limit))).all()
        for record_id, sequence in rows:
            ids_by_type[step.record_type].add(record_id)
            position.before_sequence = sequence
        position.sent_weight += len(rows) * step.get_record_weight()
        if len(rows) == row_limit:
            progress = SnapshotProgress(
                position=position.model_dump_json(), percent=position.calculate_percent()
            )
            return SnapshotPage(ids_by_type, progress)
    return SnapshotPage(ids_by_type, None)
