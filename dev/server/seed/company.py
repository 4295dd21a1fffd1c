from dev.server.seed.accounts import (
    create_session_client,
    redeem_invite,
    register_account,
    simulate_reading_updates,
)
from dev.server.seed.catalogue import simulate_catalogue
from dev.server.seed.context import SeedContext
from dev.server.seed.photos.logo import render_logo
from dev.server.seed.pricing import create_house_templates, create_price_list
from dev.server.seed.schedule import create_shutdown
from dev.server.seed.specs import DEMO_DATA, StaffSpec
from dev.server.seed.timeline import Process

STAFF_FIRST_UNREAD_DAY = -1


async def simulate_company(context: SeedContext) -> Process:
    timeline = context.timeline
    founder, *employees = DEMO_DATA.staff

    yield timeline.to_time(founder.day, 9)
    account = await register_account(context, email=founder.email, name=founder.name)
    admin = create_session_client(
        context, await account.send_request("POST", "/companies", DEMO_DATA.company)
    )
    logo_path = await admin.upload_image(render_logo())
    await admin.send_request("PATCH", "/company", {**DEMO_DATA.company_settings, "logoPath": logo_path})
    await admin.send_request("PATCH", "/billing-settings", DEMO_DATA.billing_settings)
    await create_price_list(admin)
    await create_house_templates(admin)
    await create_shutdown(admin, timeline.today)
    context.staff[founder.key] = admin

    timeline.add_process(simulate_catalogue(context))
    timeline.add_process(simulate_reading_updates(context, admin, STAFF_FIRST_UNREAD_DAY))
    for employee in employees:
        timeline.add_process(simulate_employee(context, employee))


async def simulate_employee(context: SeedContext, spec: StaffSpec) -> Process:
    timeline = context.timeline
    admin = context.staff["admin"]

    yield timeline.to_time(spec.day, 9)
    await admin.send_request("POST", "/invites", {"email": spec.email, "name": spec.name, "role": spec.role})
    if spec.is_pending:
        return

    yield timeline.to_time(spec.day, 11)
    employee = await redeem_invite(context, spec.email)
    context.staff[spec.key] = employee

    if spec.deactivation_day is None:
        timeline.add_process(simulate_reading_updates(context, employee, STAFF_FIRST_UNREAD_DAY))
    else:
        yield timeline.to_time(spec.deactivation_day, 17)
        await admin.send_request("PATCH", f"/members/{employee.member_id}", {"active": False})
