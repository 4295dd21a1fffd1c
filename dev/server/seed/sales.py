from datetime import date, timedelta

from dev.server.seed.accounts import CUSTOMER_FIRST_UNREAD_DAY, redeem_invite, simulate_reading_updates
from dev.server.seed.calls import simulate_calls
from dev.server.seed.context import ApiClient, JsonObject, SeedContext
from dev.server.seed.jobs import simulate_job
from dev.server.seed.photos.signature import render_signature
from dev.server.seed.pricing import build_quote_lines
from dev.server.seed.specs import LeadSpec, QuoteSpec
from dev.server.seed.timeline import Process


async def simulate_lead(context: SeedContext, spec: LeadSpec) -> Process:
    timeline = context.timeline

    yield timeline.to_time(spec.day, 9)
    consultant = context.staff[spec.consultant]
    fields = spec.model_dump(include={"name", "phone", "email", "source", "notes"})
    if spec.follow_up_in_days is not None:
        fields["followUpOn"] = timeline.today + timedelta(days=spec.follow_up_in_days)
    lead = await consultant.send_request("POST", "/leads", {**fields, "siteAddress": spec.address})
    timeline.add_process(simulate_calls(context, spec.calls, lead["id"], consultant))

    for quote_spec in spec.quotes:
        yield timeline.to_time(quote_spec.day, 11)
        body = {"leadId": lead["id"], **build_quote_fields(context, spec, quote_spec)}
        quote = await consultant.send_request("POST", "/quotes", body)
        if quote_spec.outcome == "draft":
            continue
        await consultant.send_request(
            "POST", f"/quotes/{quote['id']}/send", {"expectedTotal": quote["total"]}
        )
        if quote_spec.outcome == "sent":
            continue

        yield timeline.to_time(quote_spec.day + 1, 19)
        customer = await get_or_create_customer(context, lead["email"])
        if quote_spec.outcome == "accepted":
            await customer.send_request("POST", f"/quotes/{quote['id']}/accept")
        elif quote_spec.outcome == "accepted_on_paper":
            await accept_on_paper(consultant, quote["id"], spec.name, timeline.to_date(quote_spec.day + 1))
        elif quote_spec.outcome == "declined":
            await customer.send_request(
                "POST", f"/quotes/{quote['id']}/decline", {"reason": quote_spec.decline_reason}
            )

    if spec.status_change:
        yield timeline.to_time(spec.status_change.day, 14)
        await consultant.send_request(
            "PATCH", f"/leads/{lead['id']}", spec.status_change.model_dump(exclude={"day"})
        )
    if spec.job:
        timeline.add_process(simulate_job(context, spec.job, lead, consultant))


async def get_or_create_customer(context: SeedContext, email: str) -> ApiClient:
    if email not in context.customers:
        customer = await redeem_invite(context, email)
        context.customers[email] = customer
        context.timeline.add_process(simulate_reading_updates(context, customer, CUSTOMER_FIRST_UNREAD_DAY))
    return context.customers[email]


def build_quote_fields(context: SeedContext, lead: LeadSpec, spec: QuoteSpec) -> JsonObject:
    fields = {
        "items": build_quote_lines(lead, spec),
        **spec.model_dump(include={"discount", "hide_line_prices"}),
    }
    if spec.valid_until_day is not None:
        fields["validUntil"] = context.timeline.to_date(spec.valid_until_day)
    return fields


async def accept_on_paper(consultant: ApiClient, quote_id: str, signer_name: str, signed_on: date) -> None:
    photo_path = await consultant.upload_image(render_signature(signer_name))
    body = {"signerName": signer_name, "signedOn": signed_on, "photoPath": photo_path}
    await consultant.send_request("POST", f"/quotes/{quote_id}/accept-on-paper", body)
