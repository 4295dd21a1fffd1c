"""The permission table. It imports nothing from the server, so a mistake there cannot change it."""

from enum import StrEnum, auto


class Caller(StrEnum):
    """Each value except ANONYMOUS is also the name of a record in `entries/callers.py`."""

    ADMIN = auto()
    SALES = auto()
    SUPERVISOR = auto()
    CUSTOMER = auto()
    ACCOUNT_WITHOUT_COMPANY = auto()
    DEACTIVATED_ADMIN = auto()
    ANONYMOUS = auto()


STAFF = (Caller.ADMIN, Caller.SALES, Caller.SUPERVISOR)
MEMBERS = (*STAFF, Caller.CUSTOMER)
# A company deactivates a member, not their account, which may belong to other companies.
ACCOUNTS = (*MEMBERS, Caller.ACCOUNT_WITHOUT_COMPANY, Caller.DEACTIVATED_ADMIN)
PUBLIC = (Caller.ANONYMOUS, *ACCOUNTS)

READ_IDENTITY = (*MEMBERS, Caller.ACCOUNT_WITHOUT_COMPANY)

READ_COMPANY = MEMBERS
READ_CATALOGUE = MEMBERS
READ_STAFF = STAFF
READ_STAGE_TEMPLATES = STAFF
# The company, its staff, its stage template and its catalogue.
WRITE_SETTINGS = (Caller.ADMIN,)

READ_LEADS = STAFF
READ_QUOTES = MEMBERS
# Leads, quotes and conversion.
WRITE_SALES = (Caller.ADMIN, Caller.SALES)
RESPOND_TO_QUOTES = (Caller.CUSTOMER,)

# Job details, stages, delays and handover.
READ_JOBS = MEMBERS
WRITE_JOBS = (Caller.ADMIN, Caller.SUPERVISOR)
SIGN_HANDOVER = (*WRITE_JOBS, Caller.CUSTOMER)

READ_NOTES = MEMBERS
WRITE_NOTES = STAFF

READ_SELECTIONS = MEMBERS
CHOOSE_SELECTIONS = (Caller.CUSTOMER,)
UNLOCK_SELECTIONS = STAFF

# Maintenance requests, comments and messages.
READ_REQUESTS = MEMBERS
CREATE_REQUESTS = MEMBERS
UPDATE_REQUESTS = STAFF

# House templates and the price list.
READ_PRICING = STAFF
WRITE_PRICING = (Caller.ADMIN, Caller.SALES)

READ_VARIATIONS = MEMBERS
WRITE_VARIATIONS = STAFF
RESPOND_TO_VARIATIONS = (Caller.CUSTOMER,)

# Claims and payments.
READ_CLAIMS = MEMBERS
WRITE_CLAIMS = (Caller.ADMIN,)

READ_DOCUMENTS = MEMBERS
WRITE_DOCUMENTS = STAFF

EXPORT_COMPANY = (Caller.ADMIN,)
