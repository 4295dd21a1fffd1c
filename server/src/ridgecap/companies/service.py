from sqlalchemy import select

from ridgecap.calendars.holiday_calendar import refresh_holiday_calendar
from ridgecap.common.errors import RuleError
from ridgecap.common.patching import apply_patch, get_sent_fields
from ridgecap.common.phones import normalize_phone_field
from ridgecap.companies.models import Company
from ridgecap.companies.schemas import CompanyUpdate
from ridgecap.companies.tax_numbers import check_tax_number
from ridgecap.files.attachments import get_own_uploads
from ridgecap.quotes.models import Quote
from ridgecap.transactions.context import Context, WriteContext


async def update_company(context: WriteContext, body: CompanyUpdate) -> Company:
    company = context.company
    previous_currency = company.currency
    changes = get_sent_fields(body)
    if body.logo_path and body.logo_path != company.logo_path:
        await get_own_uploads(context, [body.logo_path])
    apply_patch(
        company,
        changes=normalize_phone_field(changes, changes.get("country", company.country)),
        expected=normalize_phone_field(get_sent_fields(body.expected_values), company.country),
    )
    check_tax_number(company.tax_number, company.country)
    if company.currency != previous_currency and await has_sent_quote(context):
        message = f"currency is fixed at {previous_currency} because a quote has been sent"
        raise RuleError("currency_locked", message, field="currency")
    if "country" in changes or "region" in changes:
        await refresh_holiday_calendar(context.session, company, context.today)
    return company


async def has_sent_quote(context: Context) -> bool:
    query = select(Quote.id).where(Quote.company_id == context.company.id, Quote.sent_at.is_not(None))
    return await context.session.scalar(query.limit(1)) is not None
