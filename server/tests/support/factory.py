from datetime import date
from decimal import Decimal
from itertools import count
from uuid import uuid4

from ridgecap.accounts.login_sessions import REFRESH_TOKEN_LIFETIME
from ridgecap.accounts.models import Account, LoginSession
from ridgecap.catalogue.models import ColourCategory, ColourOption
from ridgecap.checklists.models import ChecklistItem
from ridgecap.companies.models import Company
from ridgecap.files.models import StoredFile
from ridgecap.handover.models import Handover
from ridgecap.jobs.models import Job, JobStatus
from ridgecap.leads.models import Lead, LeadSource, LeadStatus
from ridgecap.maintenance.models import MaintenanceRequest, RequestPriority, RequestStatus
from ridgecap.members.models import Member
from ridgecap.notes.models import Note
from ridgecap.quotes.models import Quote, QuoteItem, QuoteSnapshot, QuoteStatus
from ridgecap.selections.models import Selection, SelectionStatus
from ridgecap.stage_templates.models import StageTemplate
from ridgecap.stages.models import JobStage, StageState
from ridgecap.transactions.transaction import open_transaction


def generate_email():
    return f"{uuid4().hex[:12]}@example.com"


class Factory:
    """Inserts valid rows directly. Keyword arguments override column defaults."""

    def __init__(self, resources, first_number=1):
        self.resources = resources
        self.numbers = count(first_number)

    @property
    def now(self):
        return self.resources.clock()

    async def insert_row(self, model, overrides, **defaults):
        row = model(**(defaults | overrides))
        async with open_transaction(self.resources) as session:
            session.add(row)
        return row

    async def update_row(self, row, **values):
        async with open_transaction(self.resources) as session:
            stored_row = await session.get_one(type(row), row.id)
            for name, value in values.items():
                setattr(stored_row, name, value)
        return stored_row

    async def create_company(self, **overrides):
        return await self.insert_row(
            Company,
            overrides,
            name="Banksia Homes",
            currency="AUD",
            tax_rate=Decimal("10.00"),
            country="AU",
            region="VIC",
            timezone="Australia/Melbourne",
            created_at=self.now,
        )

    async def create_account(self, **overrides):
        return await self.insert_row(
            Account,
            overrides,
            email=generate_email(),
            name="Test Person",
            password_hash="",
            created_at=self.now,
        )

    async def create_member(self, company, role, account=None, **overrides):
        """Also create the login session that `MemberAuth` uses, with the same id as the member."""
        account = account or await self.create_account(name=f"Test {role.title()}")
        member = await self.insert_row(
            Member,
            overrides,
            company_id=company.id,
            auth_uid=account.id,
            role=role,
            name=account.name,
            email=account.email,
            created_at=self.now,
        )
        expires_at = self.now + REFRESH_TOKEN_LIFETIME
        await self.insert_row(LoginSession, {}, id=member.id, account_id=account.id, expires_at=expires_at)
        return member

    async def create_lead(self, author, **overrides):
        return await self.insert_row(
            Lead,
            overrides,
            company_id=author.company_id,
            name="Test Buyer",
            phone="+61412345678",
            email=generate_email(),
            site_address="1 Test Street",
            source=LeadSource.WEB,
            status=LeadStatus.NEW,
            notes="",
            assignee_id=author.id,
            created_by=author.id,
            created_at=self.now,
            updated_at=self.now,
        )

    async def create_quote(self, lead, **overrides):
        price = Decimal("1000.00")
        item = QuoteItem(
            id=uuid4(),
            company_id=lead.company_id,
            description="Base house",
            qty=Decimal("1.000"),
            unit="each",
            unit_price=price,
            sort=0,
        )
        return await self.insert_row(
            Quote,
            overrides,
            company_id=lead.company_id,
            lead_id=lead.id,
            number=next(self.numbers),
            version=1,
            status=QuoteStatus.DRAFT,
            items=[item],
            discount=Decimal("0.00"),
            subtotal=price,
            total=price,
            created_by=lead.created_by,
            created_at=self.now,
        )

    async def create_sent_quote(self, lead, customer, **overrides):
        snapshot = QuoteSnapshot(
            company_name="Banksia Homes",
            tax_number=None,
            tax_rate=Decimal("10.00"),
            currency="AUD",
            customer_name=lead.name,
            customer_email=customer.email,
            site_address=lead.site_address,
        )
        sent_fields = {
            "status": QuoteStatus.SENT,
            "sent_at": self.now,
            "customer_member_id": customer.id,
            "snapshot": snapshot,
        }
        return await self.create_quote(lead, **(sent_fields | overrides))

    async def create_job(self, seller, customer, **overrides):
        """Create a job with its won lead and accepted quote, and no stage, selection or handover."""
        lead = await self.create_lead(seller, status=LeadStatus.WON, email=customer.email)
        quote = await self.create_sent_quote(lead, customer, status=QuoteStatus.ACCEPTED)
        return await self.insert_row(
            Job,
            overrides,
            company_id=lead.company_id,
            number=next(self.numbers),
            lead_id=lead.id,
            quote_id=quote.id,
            customer_member_id=customer.id,
            sold_by=seller.id,
            address="1 Test Street",
            status=JobStatus.PRE_CONSTRUCTION,
            contract_date=date(2027, 2, 15),
            created_at=self.now,
        )

    async def create_stage_template(self, company, **overrides):
        return await self.insert_row(
            StageTemplate, overrides, company_id=company.id, name="Base", order=0, checklist=["Slab poured"]
        )

    async def create_stage(self, job, **overrides):
        return await self.insert_row(
            JobStage,
            overrides,
            company_id=job.company_id,
            job_id=job.id,
            template_id=uuid4(),
            name="Base",
            order=0,
            state=StageState.NOT_STARTED,
            checklist=[ChecklistItem(text="Slab poured")],
        )

    async def create_note(self, job, author, **overrides):
        return await self.insert_row(
            Note,
            overrides,
            company_id=job.company_id,
            job_id=job.id,
            author_id=author.id,
            text="Slab is down",
            photo_paths=[],
            shared_with_customer=False,
            created_at=self.now,
        )

    async def create_category(self, company, **overrides):
        return await self.insert_row(ColourCategory, overrides, company_id=company.id, name="Roof", order=0)

    async def create_option(self, category, **overrides):
        return await self.insert_row(
            ColourOption,
            overrides,
            company_id=category.company_id,
            category_id=category.id,
            name="Charcoal",
            hex="#3A4048",
            upgrade_price=Decimal("0.00"),
            created_at=self.now,
        )

    async def create_selection(self, job, category, **overrides):
        return await self.insert_row(
            Selection,
            overrides,
            company_id=job.company_id,
            job_id=job.id,
            category_id=category.id,
            status=SelectionStatus.OPEN,
        )

    async def create_handover(self, job, **overrides):
        checklist = [ChecklistItem(text="Keys and remotes")]
        return await self.insert_row(
            Handover, overrides, company_id=job.company_id, job_id=job.id, checklist=checklist
        )

    async def create_request(self, job, **overrides):
        return await self.insert_row(
            MaintenanceRequest,
            overrides,
            company_id=job.company_id,
            job_id=job.id,
            raised_by=job.customer_member_id,
            title="Tap drips",
            description="",
            area="Kitchen",
            photo_paths=[],
            priority=RequestPriority.NORMAL,
            status=RequestStatus.OPEN,
            created_at=self.now,
        )

    async def create_file(self, uploader, **overrides):
        """Create the row of an upload, with no bytes in the object store."""
        return await self.insert_row(
            StoredFile,
            overrides,
            id=uuid4(),
            company_id=uploader.company_id,
            uploader_id=uploader.id,
            content_type="image/jpeg",
            is_blank=False,
            created_at=self.now,
        )
