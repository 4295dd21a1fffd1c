import { buildJob, buildJobStage, buildLead, buildQuote } from '../../../../dev/testing/recordBuilders';
import '../../../app/i18n';
import type { Lead, Quote } from '../../../shared/domain/records';
import { groupJobsByStage } from '../domain/jobStages';
import { createMonthResolver, getFirstMonth } from '../domain/months';
import { calculateWinRate, groupSales, listMonthlyValues, listSales, sumValues } from '../domain/sales';

const TODAY = '2027-03-31';
const JANUARY = '2027-01-15T00:00:00.000000Z';
const MARCH = '2027-03-15T00:00:00.000000Z';
const toMonth = createMonthResolver(TODAY, 'Australia/Melbourne');

function groupMarch(leads: Lead[], quotes: Quote[] = []) {
  return groupSales(listSales(leads, quotes, toMonth), '2027-03');
}

function buildDecidedLead(status: 'won' | 'lost', occurredAt: string, overrides?: Partial<Lead>) {
  const entry = { id: 'entry', status, occurredAt, callOutcome: null, note: '', actorId: 'actor' };
  return buildLead({ status, history: [entry], createdAt: JANUARY, ...overrides });
}

function buildSentQuote(lead: Lead, overrides: Partial<Quote>) {
  return buildQuote({ leadId: lead.id, items: null, sentAt: MARCH, ...overrides });
}

describe('months', () => {
  test.each([
    ['Australia/Melbourne', '2027-02-28T12:59:59.999999Z', '2027-02'],
    ['Australia/Melbourne', '2027-02-28T13:00:00.000000Z', '2027-03'],
    ['Australia/Adelaide', '2027-02-28T13:29:00.000000Z', '2027-02'],
    ['America/Vancouver', '2027-03-01T07:59:00.000000Z', '2027-02'],
  ])('in %s, %s is in %s', (timeZone, timestamp, expected) => {
    expect(createMonthResolver(TODAY, timeZone)(timestamp)).toBe(expected);
  });

  test('three months include the current one', () => {
    expect(getFirstMonth('quarter', TODAY)).toBe('2027-01');
  });

  test('all time includes a lead from years ago', () => {
    const sales = listSales([buildLead({ createdAt: '2019-01-01T00:00:00.000000Z' })], [], toMonth);

    expect(groupSales(sales, getFirstMonth('all', TODAY))['status/new']).toHaveLength(1);
  });
});

describe('values', () => {
  test('counts a lead once, at its newest sent version', () => {
    const lead = buildLead();
    const quotes = [
      buildSentQuote(lead, { version: 2, total: '510000.00' }),
      buildSentQuote(lead, { version: 1, total: '500000.00' }),
      buildSentQuote(lead, { version: 3, total: '900000.00', sentAt: null }),
    ];

    expect(sumValues(groupMarch([lead], quotes).valueQuoted)).toBe('510000.00');
  });

  test('keeps a revised quote in the month of its first version', () => {
    const lead = buildLead();
    const quotes = [buildSentQuote(lead, { sentAt: JANUARY }), buildSentQuote(lead, { version: 2 })];

    const values = listMonthlyValues(listSales([lead], quotes, toMonth), ['2027-01', '2027-03']);

    expect(values.map(value => value.quoted)).toEqual(['1000.00', '0.00']);
  });

  test('dates a paper acceptance at its signature', () => {
    const lead = buildDecidedLead('won', MARCH);

    const [sale] = listSales([lead], [buildSentQuote(lead, { paperSignedOn: '2027-02-26' })], toMonth);

    expect(sale?.wonMonth).toBe('2027-02');
  });

  test('leaves out a home that was already under way', () => {
    const lead = buildDecidedLead('won', MARCH, { isBackfilled: true });

    expect(groupMarch([lead], [buildSentQuote(lead, { isBackfilled: true })])).toEqual({});
  });

  test('sums 20,000 leads to the cent', () => {
    const leads = Array.from({ length: 20_000 }, () => buildDecidedLead('won', MARCH));
    const quotes = leads.map(lead => buildSentQuote(lead, { total: '487654.35' }));

    expect(sumValues(groupMarch(leads, quotes).valueWon)).toBe('9753087000.00');
  });
});

describe('win rate', () => {
  test('ignores open leads and earlier decisions', () => {
    const leads = [
      buildDecidedLead('won', MARCH),
      buildDecidedLead('lost', MARCH),
      buildDecidedLead('lost', MARCH),
      buildDecidedLead('lost', JANUARY),
      buildLead({ createdAt: MARCH }),
    ];

    expect(calculateWinRate(groupMarch(leads))).toBe(33);
  });

  test('is absent without a decided lead', () => {
    expect(calculateWinRate(groupMarch([buildLead({ createdAt: MARCH })]))).toBeNull();
  });

  test('ignores a home that was already under way', () => {
    const leads = [buildDecidedLead('won', MARCH, { isBackfilled: true }), buildDecidedLead('lost', MARCH)];

    expect(calculateWinRate(groupMarch(leads))).toBe(0);
  });
});

describe('jobs by stage', () => {
  test('lists groups in build order, by first incomplete stage', () => {
    const building = buildJob({ status: 'construction' });
    const jobs = [buildJob({ status: 'handover' }), building, buildJob({ status: 'pre_construction' })];
    const stages = [
      buildJobStage({ jobId: building.id, name: 'Lock-up', order: 2 }),
      buildJobStage({ jobId: building.id, name: 'Frame', order: 1 }),
      buildJobStage({ jobId: building.id, name: 'Base', order: 0, state: 'complete' }),
    ];

    const labels = groupJobsByStage(jobs, stages, TODAY).map(group => group.label);

    expect(labels).toEqual(['Pre-construction', 'Frame', 'Handover']);
  });

  test('omits a job whose maintenance has ended', () => {
    const job = buildJob({ status: 'maintenance', maintenanceEndsOn: '2027-03-30' });

    expect(groupJobsByStage([job], [], TODAY)).toEqual([]);
  });
});
