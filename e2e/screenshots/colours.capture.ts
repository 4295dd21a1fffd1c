import type { Schemas } from '../../src/shared/api/requests';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { openDemoJob } from '../support/screenshots/openDemoJob';

const REMAINING_CHOICES = [
  ['Portico render', /^Warm white,/],
  ['Driveway', /^Exposed aggregate,/],
  ['Benchtop', /^Marble porcelain,/],
  ['Flooring', /^Coastal oak hybrid,/],
] as const;

const UNLOCKED_FIELDS = {
  status: 'open',
  lockedOption: null,
  unlockReason: 'Blackbutt is out of stock for ten weeks. Please confirm it or choose another.',
};

test('choosing and submitting colours', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('priya.nair@example.com');
  await app.openTab('Colours');
  await app.selectOption('Bricks');
  await captureScreen(app, 'colours-picker-photos');

  await app.setOffline(true);
  await app.selectOption(/^Heritage red,/);
  await app.selectOption('Garage door');
  await app.selectOption(/^Harbour,/);
  await app.selectOption('Roof');
  await app.selectOption(/^Harbour,/);
  await captureScreen(app, 'colours-picker');

  await app.pressButton('Review your choices');
  await app.pressButton('Submit');
  await captureScreen(app, 'colours-review-missing');

  for (const [category, option] of REMAINING_CHOICES) {
    await app.selectOption(category);
    await app.selectOption(option);
  }
  await app.pressButton('Next');
  await app.getByText(/^9 of 9 chosen/).waitFor();
  await app.pressButton('Submit');
  await captureScreen(app, 'colours-confirm');

  await app.pressButton('Submit and lock');
  await captureScreen(app, 'colours-submitted');
});

test('locked colours', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('daniel.osei@example.com');
  await app.openTab('Colours');
  await captureScreen(app, 'colours-locked');
});

test('an unlocked category', async ({ openApp }) => {
  const app = await openApp();
  // No demo login has an unlocked selection, and unlocking one would change the shared demo data.
  await app.page.route('**/portal', async route => {
    const response = await route.fetch({ headers: { ...route.request().headers(), 'if-none-match': '' } });
    const records: Schemas['PortalRecords'] = await response.json();
    const benchtop = records.colourCategory.find(category => category.name === 'Benchtop');
    const selection = records.selection.map(record =>
      record.categoryId === benchtop?.id ? { ...record, ...UNLOCKED_FIELDS } : record,
    );
    await route.fulfill({ response, json: { ...records, selection } });
  });
  await app.signInToDemo('zoe.papadopoulos@example.com');
  await app.openTab('Colours');
  await captureScreen(app, 'colours-unlocked');

  await app.selectOption('Roof');
  await captureScreen(app, 'colours-locked-category');
});

test('colours before a job starts', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('mei.lin@example.com');
  await app.openTab('Colours');
  await captureScreen(app, 'colours-no-job');
});

test('overdue selections', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('admin');
  await openDemoJob(app, '21 Kurrajong Street');
  await app.pressButton('Colours');
  await captureScreen(app, 'colours-staff-overdue');
});

test('unlocking a selection', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('admin');
  await openDemoJob(app, '38 Paperbark Crescent');
  await app.pressButton('Colours');
  await captureScreen(app, 'colours-staff-locked', app.getByText(/^Unlocked:/));

  await app.pressButton(/^Roof/);
  await app.pressButton('Unlock');
  await captureScreen(app, 'colours-staff-unlock');
});
