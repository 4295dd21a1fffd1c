from ridgecap.events.models import Event, EventAudience, EventDetails, EventKind
from tests.permissions.entry import STAFF_ONLY_TEXT, Entry
from tests.permissions.table import MEMBERS, READ_JOBS

ENTRIES = [
    Entry("GET /events", READ_JOBS, params={"jobId": "{event.job_id}"}),
    Entry("GET /events/{event.id}", READ_JOBS),
    Entry("POST /updates/read", MEMBERS, json={"readAt": "2027-03-01T00:00:00Z"}),
]

HIDDEN_FROM_CUSTOMER = ["GET /events/{staff_event.id}", "GET /events/{unshared_note_event.id}"]


async def insert_event(factory, kind, subject, **overrides):
    return await factory.insert_row(
        Event,
        overrides,
        company_id=subject.company_id,
        kind=kind,
        audience=EventAudience.EVERYONE,
        job_id=subject.job_id,
        subject_type=subject.record_type,
        subject_id=subject.id,
        subject_name="Base",
        details=EventDetails(),
        occurred_at=factory.now,
        created_at=factory.now,
    )


async def create_event(factory, stage, supervisor):
    return await insert_event(factory, EventKind.STAGE_STARTED, stage, actor_id=supervisor.id)


async def create_staff_event(factory, stage):
    details = EventDetails(reason=STAFF_ONLY_TEXT)
    return await insert_event(
        factory, EventKind.STAGE_REOPENED, stage, audience=EventAudience.STAFF, details=details
    )


async def create_unshared_note_event(factory, private_note):
    return await insert_event(factory, EventKind.NOTE_SHARED, private_note, subject_name=STAFF_ONLY_TEXT)
