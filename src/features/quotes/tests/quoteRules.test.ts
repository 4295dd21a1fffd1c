import {
  buildCompany,
  buildHouseTemplate,
  buildLead,
  buildLineItem,
  buildMember,
  buildQuote,
} from '../../../../dev/testing/recordBuilders';
import { calculatePdfFingerprint } from '../domain/pdfFingerprint';
import { buildBlankQuote, copyTemplate, renewValidity, toQuoteFields } from '../domain/quoteFields';
import { findSaveError, findSendError } from '../domain/quoteRules';
import { listQuoteSummaries, searchQuoteSummaries } from '../domain/quoteSummaries';
import {
  findCurrentVersion,
  findPreviousSentVersion,
  getDisplayStatus,
  predictNextVersion,
} from '../domain/quoteVersions';
import { findRecipientEmail } from '../domain/recipient';
import { hasExpired } from '../domain/validity';

const ITEM = buildLineItem({ description: 'Piers', qty: '42.500', unit: 'm', unitPrice: '118.50' });
const FIELDS = { ...toQuoteFields(buildQuote()), items: [ITEM] };

describe('versions', () => {
  test('the current version is the newest', () => {
    const versions = [buildQuote({ version: 1, status: 'sent' }), buildQuote({ version: 2 })];

    expect(findCurrentVersion(versions)?.version).toBe(2);
  });

  test('an accepted version takes precedence over a later superseded draft', () => {
    const versions = [buildQuote({ version: 2, status: 'superseded' }), buildQuote({ status: 'accepted' })];

    expect(findCurrentVersion(versions)?.version).toBe(1);
  });

  test('the previous sent version skips a draft that was never sent', () => {
    const versions = [buildQuote({ sentAt: '2026-11-03T00:00:00.000000Z' }), buildQuote({ version: 2 })];

    expect(findPreviousSentVersion(versions, 3)?.version).toBe(1);
  });

  test('a new version keeps the number', () => {
    expect(predictNextVersion([buildQuote({ number: 1042, version: 3 })])).toEqual({
      number: 1042,
      version: 4,
    });
  });

  test.each([
    ['sent', 'superseded'],
    ['draft', 'withdrawn'],
  ] as const)('a superseded quote followed by a %s version shows as %s', (nextStatus, expected) => {
    const quote = buildQuote({ status: 'superseded' });

    expect(getDisplayStatus(quote, [quote, buildQuote({ version: 2, status: nextStatus })])).toBe(expected);
  });
});

describe('save and send rules', () => {
  test('refuses a subtotal over the maximum amount', () => {
    const items = [{ ...ITEM, unitPrice: '999999999.99' }];

    expect(findSaveError({ ...FIELDS, items }, [])).toBe('quote_total_too_large');
  });

  test('refuses to send credits that exceed the other lines', () => {
    const items = [buildLineItem({ kind: 'credit' })];

    expect(findSendError({ ...FIELDS, items }, [], undefined)).toBe('quote_subtotal_negative');
  });

  test('refuses a version after acceptance', () => {
    expect(findSaveError(FIELDS, [buildQuote({ status: 'accepted' })])).toBe('quote_already_accepted');
  });

  test('refuses to send a draft that has a newer version', () => {
    const draft = buildQuote();

    expect(findSendError(FIELDS, [draft, buildQuote({ version: 2 })], draft)).toBe('quote_not_latest');
  });

  test("the previous recipient takes precedence over the lead's edited e-mail", () => {
    const lead = buildLead({ email: 'edited@example.com' });

    expect(findRecipientEmail(lead, [], buildMember({ email: 'first@example.com' }))).toBe(
      'first@example.com',
    );
  });
});

describe('conditions', () => {
  const company = buildCompany({
    quoteInclusions: 'Driveway',
    quoteExclusions: 'Pool',
    quoteValidityDays: 30,
  });
  const blankQuote = buildBlankQuote(company, '2027-03-01');

  test("a new quote takes the company's defaults", () => {
    expect(blankQuote).toMatchObject({
      inclusions: 'Driveway',
      exclusions: 'Pool',
      validUntil: '2027-03-31',
    });
  });

  test("a template's blank text takes the company's default", () => {
    expect(copyTemplate(buildHouseTemplate({ inclusions: 'Alfresco' }), blankQuote)).toMatchObject({
      inclusions: 'Alfresco',
      exclusions: 'Pool',
    });
  });

  test.each([
    ['2027-02-01', '2027-03-31'],
    ['2027-06-01', '2027-06-01'],
    [null, null],
  ])('a new version of a quote valid until %s is valid until %s', (validUntil, expected) => {
    expect(renewValidity({ ...FIELDS, validUntil }, blankQuote).validUntil).toBe(expected);
  });

  test.each([
    ['2027-03-10', false],
    ['2027-03-11', true],
  ])('on %s, the expiry of a quote valid until 10 March is %s', (today, expected) => {
    expect(hasExpired({ status: 'sent', validUntil: '2027-03-10' }, today)).toBe(expected);
  });
});

test.each(['nguyen', 'q-1042', 'ironbark'])('the search finds a quote by "%s"', query => {
  const lead = buildLead({ name: 'Tuấn Nguyễn', siteAddress: '6 Ironbark Court' });
  const otherLead = buildLead();
  const quotes = [buildQuote({ leadId: lead.id, number: 1042 }), buildQuote({ leadId: otherLead.id })];

  const matches = searchQuoteSummaries(listQuoteSummaries([lead, otherLead], quotes), query);

  expect(matches.map(match => match.leadName)).toEqual(['Tuấn Nguyễn']);
});

describe('PDF fingerprint', () => {
  const company = buildCompany();
  const lead = buildLead();
  const draft = buildQuote({ items: [{ ...ITEM, sort: 0 }] });
  const draftFingerprint = calculatePdfFingerprint(draft, company, lead);

  test('changes with an edit that keeps the total', () => {
    const editedDraft = { ...draft, items: [{ ...ITEM, description: 'Screw piles', sort: 0 }] };

    expect(calculatePdfFingerprint(editedDraft, company, lead)).not.toBe(draftFingerprint);
  });

  test("changes with the lead's name", () => {
    expect(calculatePdfFingerprint(draft, company, { ...lead, name: 'Renamed' })).not.toBe(draftFingerprint);
  });

  test("does not change when an old quote's items are loaded", () => {
    const loadedQuote = buildQuote({ status: 'declined' });

    expect(calculatePdfFingerprint({ ...loadedQuote, items: null }, company, undefined)).toBe(
      calculatePdfFingerprint(loadedQuote, company, undefined),
    );
  });
});
