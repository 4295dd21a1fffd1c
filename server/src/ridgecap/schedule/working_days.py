from dataclasses import dataclass
from datetime import date, timedelta

ONE_DAY = timedelta(days=1)
SATURDAY = 5


@dataclass(frozen=True)
class WorkingDays:
    """Monday to Friday, except `non_working_dates`."""

    non_working_dates: frozenset[date]

    def is_working_day(self, day: date) -> bool:
        return day.weekday() < SATURDAY and day not in self.non_working_dates

    def add_days(self, start: date, day_count: int) -> date:
        """Return the working day `day_count` after `start`, or `start` itself for 0."""
        step = ONE_DAY if day_count > 0 else -ONE_DAY
        day = start
        for _ in range(abs(day_count)):
            day += step
            while not self.is_working_day(day):
                day += step
        return day

    def count_days(self, after: date, until: date) -> int:
        """Count the working days in the interval (`after`, `until`]."""
        offsets = range(1, (until - after).days + 1)
        return sum(self.is_working_day(after + timedelta(days=offset)) for offset in offsets)
