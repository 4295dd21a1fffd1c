import { screen } from '@testing-library/react-native';
import { pressButton, selectOption } from '../../../../dev/testing/interactions';
import {
  buildColourCategory,
  buildColourOption,
  buildJob,
  buildJobStage,
  buildQuote,
  buildSelection,
} from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { RecordSet } from '../../../shared/domain/records';

const JOB = buildJob({ status: 'construction', contractDate: '2020-01-01' });

function renderHome(records: RecordSet) {
  return renderApp({ role: 'customer', records });
}

test('asks a customer with no job to review a sent quote', async () => {
  await renderHome({ portalQuote: [{ ...buildQuote({ status: 'sent' }), items: [] }] });

  expect(screen.getByRole('button', { name: 'Review your quote' })).toBeOnTheScreen();
});

test('does not ask for a review of an expired quote', async () => {
  const quote = buildQuote({ status: 'sent', validUntil: '2020-01-01' });

  await renderHome({ portalQuote: [{ ...quote, items: [] }] });

  expect(screen.queryByRole('button', { name: 'Review your quote' })).toBeNull();
});

test('shows the next planned date', async () => {
  const portalJobStage = [
    buildJobStage({ jobId: JOB.id, state: 'in_progress' }),
    buildJobStage({ jobId: JOB.id, name: 'Frame', order: 1, plannedStart: '2021-03-22' }),
  ];

  await renderHome({ portalJob: [JOB], portalJobStage });

  expect(screen.getByRole('button', { name: 'Next: Frame' })).toHaveTextContent(/Mon 22 Mar 2021/);
});

test('shows open colours as overdue after the deadline', async () => {
  const category = buildColourCategory();

  await renderHome({
    portalJob: [JOB],
    colourCategory: [category],
    colourOption: [buildColourOption({ categoryId: category.id })],
    selection: [buildSelection({ jobId: JOB.id, categoryId: category.id })],
  });

  expect(screen.getByText('Overdue since 31 Jan 2020')).toBeOnTheScreen();
});

test('shows colours that were unlocked after the deadline as unlocked', async () => {
  const category = buildColourCategory();

  await renderHome({
    portalJob: [JOB],
    colourCategory: [category],
    colourOption: [buildColourOption({ categoryId: category.id })],
    selection: [buildSelection({ jobId: JOB.id, categoryId: category.id, unlockReason: 'Out of stock' })],
  });

  expect(screen.getByText('Unlocked for you to choose again')).toBeOnTheScreen();
});

test('switches between several jobs', async () => {
  const olderJob = buildJob({ number: 0, address: '9 Myrtle Lane, Berwick', status: 'handover' });
  await renderHome({ portalJob: [JOB, olderJob] });

  await selectOption('9 Myrtle Lane');

  expect(await screen.findByText('Sign your handover')).toBeOnTheScreen();
});

test('leads to a task on a job that is not selected', async () => {
  const olderJob = buildJob({ number: 0, address: '21 Kurrajong Street, Tarneit', status: 'handover' });
  await renderHome({ portalJob: [JOB, olderJob] });

  await pressButton(/21 Kurrajong Street needs you/);

  expect(await screen.findByRole('button', { name: 'Your home is ready' })).toBeOnTheScreen();
});
