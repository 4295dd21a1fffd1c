from random import Random

from dev.server.seed.accounts import redeem_invite, simulate_reading_updates
from dev.server.seed.context import ApiClient, JsonObject, SeedContext
from dev.server.seed.jobs import simulate_job
from dev.server.seed.specs import DEMO_DATA, LeadSpec, QuoteSpec
from dev.server.seed.timeline import Process

FIRST_UNREAD_DAY = -13


async def simulate_lead(context: SeedContext, spec: LeadSpec) -> Process:
    timeline = context.timeline

    yield timeline.to_time(spec.day, 9)
    consultant = context.staff[spec.consultant]
    fields = spec.model_dump(include={"name", "phone", "email", "source", "notes"})
    lead = await consultant.send("POST", "/leads", {**fields, "siteAddress": spec.address})

    for quote_spec in spec.quotes:
        yield timeline.to_time(quote_spec.day, 11)
        body = {"leadId": lead["id"], "items": build_items(spec, quote_spec), "discount": quote_spec.discount}
        quote = await consultant.send("POST", "/quotes", body)
        if quote_spec.outcome == "draft":
            continue
        await consultant.send("POST", f"/quotes/{quote['id']}/send", {"expectedTotal": quote["total"]})
        if quote_spec.outcome == "sent":
            continue

        yield timeline.to_time(quote_spec.day + 1, 19)
        customer = await get_or_create_customer(context, lead["email"])
        if quote_spec.outcome == "accepted":
            await customer.send("POST", f"/quotes/{quote['id']}/accept")
        elif quote_spec.outcome == "declined":
            await customer.send(
                "POST", f"/quotes/{quote['id']}/decline", {"reason": quote_spec.decline_reason}
            )

    if spec.status_change:
        yield timeline.to_time(spec.status_change.day, 14)
        await consultant.send("PATCH", f"/leads/{lead['id']}", {"status": spec.status_change.status})
    if spec.job:
        timeline.add_process(simulate_job(context, spec.job, lead, consultant))


async def get_or_create_customer(context: SeedContext, email: str) -> ApiClient:
    if email not in context.customers:
        customer = await redeem_invite(context, email)
        context.customers[email] = customer
        context.timeline.add_process(simulate_reading_updates(context, customer, FIRST_UNREAD_DAY))
    return context.customers[email]


def build_items(lead: LeadSpec, quote: QuoteSpec) -> list[JsonObject]:
    prices = DEMO_DATA.prices
    # Seeded by the lead, so that its versions differ only by the extras added or removed.
    ranked_extras = Random(lead.address).sample(prices.extras, len(prices.extras))
    extras = sorted(ranked_extras[: quote.extra_count], key=prices.extras.index)
    return [
        {"description": item.description, "qty": item.qty, "unit": item.unit, "unitPrice": item.unit_price}
        for item in [prices.designs[quote.design], *prices.site_costs, *extras]
    ]
