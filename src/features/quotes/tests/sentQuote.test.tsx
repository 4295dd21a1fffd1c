import { screen } from '@testing-library/react-native';
import { pickDate, pressButton, pressMenuAction } from '../../../../dev/testing/interactions';
import { buildLineItem } from '../../../../dev/testing/recordBuilders';
import { addItem, DRAFT, openCurrentQuote, openQuotesTab, SENT_QUOTE } from './fixtures';

const EXPIRED_QUOTE = { ...SENT_QUOTE, items: [{ ...buildLineItem(), sort: 0 }], validUntil: '2020-01-01' };

test('a customer cannot accept an expired quote', async () => {
  await openQuotesTab({ portalQuote: [EXPIRED_QUOTE] }, 'customer');

  expect(await screen.findByRole('button', { name: 'Accept' })).toBeDisabled();
});

test('a line with a hidden price shows only its quantity', async () => {
  const items = [{ ...buildLineItem({ qty: '42.000', unit: 'm' }), unitPrice: null, sort: 0 }];

  await openQuotesTab({ portalQuote: [{ ...SENT_QUOTE, items, hideLinePrices: true }] }, 'customer');

  expect(await screen.findByText('42 m')).toBeOnTheScreen();
});

test('staff extend an expired quote', async () => {
  const { network } = await openCurrentQuote({ quote: [EXPIRED_QUOTE] });

  await pressButton('Extend the quote');
  await pickDate(/^Valid until/, '2099-03-01');
  await pressButton('Extend');

  expect(await network.waitForRequestBody(`POST /quotes/${DRAFT.id}/extend`)).toEqual({
    validUntil: '2099-03-01',
  });
});

test('what changed includes unsaved edits', async () => {
  await openCurrentQuote({ quote: [SENT_QUOTE, { ...DRAFT, id: 'second-version', version: 2 }] });
  await addItem('Alfresco', '2', '600');

  await pressButton(/\+\$1,200\.00 since version 1/);

  expect(await screen.findByRole('heading', { name: 'Added · 1' })).toBeOnTheScreen();
});

describe('acceptance on paper', () => {
  test('needs a photo', async () => {
    await openCurrentQuote({ quote: [SENT_QUOTE] });
    await pressMenuAction('Record acceptance on paper');

    await pressButton('Record acceptance');

    expect(await screen.findByText('Add a photo of the signed page')).toBeOnTheScreen();
  });

  test('sends the signer, the date and the photo', async () => {
    const { network } = await openCurrentQuote({ quote: [SENT_QUOTE] });
    network.stubResponse('POST /files', { body: {} });
    await pressMenuAction('Record acceptance on paper');

    await pickDate(/^Date signed/, '2020-11-04');
    await pressButton('Add photo');
    await pressButton('Take a photo');
    await screen.findByRole('button', { name: 'Photo 1 of 1' });
    await pressButton('Record acceptance');

    expect(await network.waitForRequestBody(`POST /quotes/${DRAFT.id}/accept-on-paper`)).toEqual({
      signerName: 'Amara Okafor',
      signedOn: '2020-11-04',
      photoPath: expect.stringMatching(/^\/files\//),
    });
  });

  test('is marked as such', async () => {
    await openCurrentQuote({ quote: [{ ...SENT_QUOTE, status: 'accepted', paperSignedOn: '2026-11-04' }] });

    expect(await screen.findByText('Accepted on paper on 4 Nov 2026')).toBeOnTheScreen();
  });
});
