from datetime import UTC, datetime, timedelta

# 11:00 on Monday 1 March 2027 in Melbourne.
START_TIME = datetime(2027, 3, 1, tzinfo=UTC)


class FakeClock:
    def __init__(self):
        self.now = START_TIME

    def __call__(self):
        return self.now

    def reset(self):
        self.now = START_TIME

    def set_time(self, iso_timestamp):
        self.now = datetime.fromisoformat(iso_timestamp)

    def advance_time(self, **duration):
        self.now += timedelta(**duration)
