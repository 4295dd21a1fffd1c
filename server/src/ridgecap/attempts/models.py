from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from ridgecap.common.models import Base


class AttemptCounter(Base):
    """The attempts at one action, by one e-mail or client address, in a window that the first one opens."""

    __tablename__ = "attempt_counter"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
