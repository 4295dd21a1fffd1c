import type { Job, JobStage } from '../../src/shared/domain/records';
import {
  addStageTemplate,
  createCompany,
  fetchStaffRecords,
  generateEmail,
  redeemInvite,
  type TestCompany,
  type TestUser,
} from './arrangeCompany';
import { acceptQuote, convertLead, createLead, sendQuote } from './arrangeJob';
import type { ServerAddress } from './ServerAddress';

export interface CompanyWithJob extends TestCompany {
  customer: TestUser;
  job: Job;
  stage: JobStage;
}

/** Creates a company with one job, at 14 Wattlebird Rise. Its one stage, Frame, has "Item 1" to "Item <itemCount>". */
export async function createCompanyWithJob(
  server: ServerAddress,
  itemCount: number,
): Promise<CompanyWithJob> {
  const company = await createCompany(server);
  const { admin, sales, supervisor } = company;
  const checklist = Array.from({ length: itemCount }, (_item, index) => `Item ${index + 1}`);
  await addStageTemplate(admin, 'Frame', checklist);

  const email = generateEmail('customer');
  const lead = await createLead(sales, { name: 'Amara Okafor', email });
  const quote = await sendQuote(sales, lead.id, '368900.00');
  const customer = await redeemInvite(server, email);
  await acceptQuote(customer, quote.id);
  const job = await convertLead(sales, lead.id, {
    address: '14 Wattlebird Rise, Tarneit',
    contractDate: '2023-05-01',
    supervisorId: supervisor.session.membership?.memberId,
  });

  const [stage] = (await fetchStaffRecords(admin)).jobStage;
  if (!stage) {
    throw new Error(`job ${job.id} has no stage`);
  }
  return { ...company, customer, job, stage };
}
