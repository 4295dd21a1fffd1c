// Arranges the scenario's one home up to a phase, and stores its records in the world.
import { SAMPLE_PNG_BASE64 } from '../../dev/fakes/FakePhone';
import { redeemInvite } from '../../dev/testing/arrangeCompany';
import {
  acceptQuote,
  completeStage,
  convertLead,
  createLead,
  sendQuote,
  signHandover,
  tickHandoverChecklist,
} from '../../dev/testing/arrangeJob';
import type { Quote } from '../../src/shared/domain/records';
import { world } from './World';

export const CUSTOMER_NAME = 'Amara Okafor';
const SITE_ADDRESS = '14 Wattlebird Rise, Tarneit';

export async function arrangeLead(): Promise<void> {
  const email = world.customerEmail;
  world.lead = await createLead(world.company.sales, {
    name: CUSTOMER_NAME,
    email,
    siteAddress: SITE_ADDRESS,
  });
}

export async function arrangeCustomerAccount(): Promise<void> {
  world.customer = await redeemInvite(world.server, world.customerEmail);
}

export async function arrangeSentQuote(): Promise<Quote> {
  await arrangeLead();
  const quote = await sendQuote(world.company.sales, world.lead.id, '368900.00');
  await arrangeCustomerAccount();
  return quote;
}

export async function arrangeWonLead(): Promise<void> {
  const quote = await arrangeSentQuote();
  await acceptQuote(world.customer, quote.id);
}

export async function arrangeJob(): Promise<void> {
  await arrangeWonLead();
  world.job = await convertLead(world.company.sales, world.lead.id, {
    address: SITE_ADDRESS,
    contractDate: '2023-05-01',
    supervisorId: world.company.supervisor.session.membership?.memberId,
  });
}

export async function arrangeJobReadyToSign(): Promise<void> {
  await arrangeJob();
  const { supervisor } = world.company;
  const records = await world.fetchRecords();
  for (const stage of records.jobStage) {
    await completeStage(supervisor, stage);
  }
  for (const handover of records.handover) {
    await tickHandoverChecklist(supervisor, handover);
  }
}

export async function arrangeSignedHandover(signedAt: Date): Promise<void> {
  await arrangeJobReadyToSign();
  await signHandover(world.customer, world.job.id, SAMPLE_PNG_BASE64, signedAt);
}
