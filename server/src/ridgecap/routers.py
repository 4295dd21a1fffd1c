from ridgecap.accounts.router import router as accounts_router
from ridgecap.calendars.router import router as calendars_router
from ridgecap.catalogue.router import router as catalogue_router
from ridgecap.claims.router import router as claims_router
from ridgecap.companies.router import router as companies_router
from ridgecap.delays.router import router as delays_router
from ridgecap.documents.router import router as documents_router
from ridgecap.events.router import router as events_router
from ridgecap.exports.router import router as exports_router
from ridgecap.files.router import router as files_router
from ridgecap.handover.router import router as handover_router
from ridgecap.health.router import router as health_router
from ridgecap.house_templates.router import router as house_templates_router
from ridgecap.imports.router import router as imports_router
from ridgecap.jobs.router import router as jobs_router
from ridgecap.leads.router import router as leads_router
from ridgecap.live.router import router as live_router
from ridgecap.maintenance.router import router as maintenance_router
from ridgecap.members.router import router as members_router
from ridgecap.messages.router import router as messages_router
from ridgecap.notes.router import router as notes_router
from ridgecap.owners.router import router as owners_router
from ridgecap.pages.router import router as pages_router
from ridgecap.paperwork.router import router as paperwork_router
from ridgecap.payments.router import router as payments_router
from ridgecap.price_list.router import router as price_list_router
from ridgecap.push.router import router as push_router
from ridgecap.quotes.router import router as quotes_router
from ridgecap.running_jobs.router import router as running_jobs_router
from ridgecap.selections.router import router as selections_router
from ridgecap.stage_templates.router import router as stage_templates_router
from ridgecap.stages.router import router as stages_router
from ridgecap.sync.router import router as sync_router
from ridgecap.variations.router import router as variations_router

ROUTERS = (
    # First, because routers are matched in order and most requests are pulls.
    sync_router,
    accounts_router,
    calendars_router,
    catalogue_router,
    claims_router,
    companies_router,
    delays_router,
    documents_router,
    events_router,
    exports_router,
    files_router,
    handover_router,
    health_router,
    house_templates_router,
    imports_router,
    jobs_router,
    leads_router,
    live_router,
    maintenance_router,
    members_router,
    messages_router,
    notes_router,
    owners_router,
    pages_router,
    paperwork_router,
    payments_router,
    price_list_router,
    push_router,
    quotes_router,
    running_jobs_router,
    selections_router,
    stage_templates_router,
    stages_router,
    variations_router,
)
