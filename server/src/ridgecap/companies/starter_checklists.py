from uuid import uuid4

from ridgecap.companies.models import Company
from ridgecap.stage_templates.models import StageTemplate

DEFAULT_HANDOVER_CHECKLIST = (
    "Walk-through completed with the owner",
    "Occupancy permit and compliance certificates provided",
    "Appliances, hot water, heating and cooling demonstrated",
    "Smoke alarms and safety switches tested",
    "Warranties and manuals provided",
    "Maintenance period explained",
    "Keys and remotes handed over",
)

STARTER_STAGES = {
    "Site works": (
        "Building permit issued",
        "Temporary fencing, toilet and signage in place",
        "Site cleared and cut to level",
        "Sediment control installed",
        "Set-out confirmed by the surveyor",
    ),
    "Base": (
        "Under-slab plumbing and drainage laid",
        "Termite protection installed",
        "Formwork, vapour barrier and steel placed",
        "Pre-pour inspection passed",
        "Slab poured and cured",
    ),
    "Frame": (
        "Wall frames stood, plumbed and braced",
        "Structural steel and lintels fixed",
        "Roof trusses installed and tied down",
        "Frame inspection passed",
    ),
    "Lock-up": (
        "Fascia, gutters and roof installed",
        "Wall wrap and flashings fixed",
        "Windows installed",
        "Brickwork and cladding finished",
        "Plumbing, electrical and heating roughed in",
        "External doors hung and lockable",
    ),
    "Fixing": (
        "Wall and ceiling insulation installed",
        "Plasterboard and cornices finished",
        "Wet areas waterproofed and certified",
        "Internal doors, skirtings and architraves fixed",
        "Cabinets and benchtops installed",
    ),
    "Fit-off": (
        "Tiling finished",
        "Painting finished inside and out",
        "Tapware, toilets and hot water fitted",
        "Lights, power points and smoke alarms fitted",
        "Shower screens, mirrors and robes installed",
        "Garage door installed",
    ),
    "Completion": (
        "Floor coverings laid",
        "Appliances installed and tested",
        "Driveway and paths poured",
        "House and site cleaned",
        "Final inspection passed",
        "Occupancy permit issued",
    ),
}

STARTER_DURATION_DAYS = {
    "Site works": 5,
    "Base": 10,
    "Frame": 13,
    "Lock-up": 20,
    "Fixing": 25,
    "Fit-off": 25,
    "Completion": 15,
}


def build_starter_stages(company: Company) -> list[StageTemplate]:
    return [
        StageTemplate(
            id=uuid4(),
            company_id=company.id,
            name=name,
            order=order,
            duration_days=STARTER_DURATION_DAYS[name],
            checklist=list(checklist),
        )
        for order, (name, checklist) in enumerate(STARTER_STAGES.items())
    ]
