from enum import StrEnum


class RecordType(StrEnum):
    """The replicated entities. Each value is that entity's key in a `GET /sync` page."""

    COMPANY = "company"
    MEMBER = "member"
    INVITE = "invite"
    LEAD = "lead"
    QUOTE = "quote"
    PRICE_LIST_ITEM = "priceListItem"
    HOUSE_TEMPLATE = "houseTemplate"
    STAGE_TEMPLATE = "stageTemplate"
    JOB = "job"
    JOB_STAGE = "jobStage"
    NOTE = "note"
    COLOUR_CATEGORY = "colourCategory"
    COLOUR_OPTION = "colourOption"
    SELECTION = "selection"
    VARIATION = "variation"
    ALLOWANCE_COST = "allowanceCost"
    HANDOVER = "handover"
    DEFECT = "defect"
    MAINTENANCE_REQUEST = "maintenanceRequest"
    COMMENT = "comment"
    EVENT = "event"
