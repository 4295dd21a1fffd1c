"""A discrete-event scheduler: it interleaves processes so that the server's clock only moves forward.

A `day` is an offset in working days. Negative days are before today; day 0 is today or the next working day.
"""

import heapq
from collections.abc import AsyncIterator
from datetime import UTC, date, datetime, time, timedelta
from itertools import count
from random import Random
from zoneinfo import ZoneInfo

from ridgecap.calendars.non_working_dates import get_regional_holidays
from ridgecap.schedule.working_days import ONE_DAY, WorkingDays

TIME_ZONE = ZoneInfo("Australia/Melbourne")

# A process yields the time of its next action, and is resumed with the clock at that time.
Process = AsyncIterator[datetime]


class Timeline:
    def __init__(self, end_time: datetime) -> None:
        self.end_time = end_time
        self.current_time = datetime.min.replace(tzinfo=UTC)
        self.today = end_time.astimezone(TIME_ZONE).date()
        holidays = get_regional_holidays("AU", "VIC", self.today.year).holidays
        self.working_days = WorkingDays(frozenset(holiday.date for holiday in holidays))
        self.queue: list[tuple[datetime, int, Process]] = []
        self.sequence = count()
        self.random = Random(0)

    def get_time(self) -> datetime:
        return self.current_time

    def to_date(self, day: int) -> date:
        return self.working_days.add_days(self.working_days.add_days(self.today - ONE_DAY, 1), day)

    def to_time(self, day: int, hour: int) -> datetime:
        """Return a random minute of the local `hour`. Day 0 maps to the 3 hours before `end_time`."""
        if day == 0:
            return self.end_time - timedelta(minutes=self.random.randrange(20, 180))
        local_time = time(hour, self.random.randrange(60))
        return datetime.combine(self.to_date(day), local_time, TIME_ZONE).astimezone(UTC)

    def add_process(self, process: Process) -> None:
        heapq.heappush(self.queue, (self.current_time, next(self.sequence), process))

    async def run_processes(self) -> None:
        while self.queue:
            resume_time, _, process = heapq.heappop(self.queue)
            self.current_time = max(self.current_time, resume_time)
            if next_time := await anext(process, None):
                if next_time > self.end_time:
                    raise ValueError(f"{process} yielded {next_time}, after end_time={self.end_time}")
                heapq.heappush(self.queue, (next_time, next(self.sequence), process))
        self.current_time = self.end_time
