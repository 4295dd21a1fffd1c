import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useFormState } from 'react-hook-form';
import { z } from 'zod';
import { FakePhone } from '../../../../dev/fakes/FakePhone';
import { openWorkspace } from '../../../../dev/testing/openWorkspace';
import { buildCompany, buildSession } from '../../../../dev/testing/recordBuilders';
import { storeSession } from '../../../../dev/testing/storeSession';
import { stubPulls } from '../../../../dev/testing/stubPulls';
import { WorkspaceContext } from '../../sync';
import { Text } from '../../ui';
import { KitProviders } from '../../ui/tests/KitProviders';
import { createMoneySchema, MoneyField, useAppForm } from '..';

function PriceForm({ price }: { price: string }) {
  const form = useAppForm({
    schema: z.object({ price: createMoneySchema() }),
    defaultValues: { price },
    onSubmit: jest.fn(),
  });
  const { isDirty } = useFormState({ control: form.control });
  return (
    <>
      <MoneyField form={form} name="price" label="Price" />
      <Text>{isDirty ? 'Edited' : 'Unedited'}</Text>
    </>
  );
}

async function renderPriceField(price: string, company = buildCompany()) {
  const phone = new FakePhone();
  stubPulls(phone.network, 'admin', { company: [company] });
  const workspace = await openWorkspace(phone, await storeSession(phone, buildSession('admin')));
  await workspace.engine.requestCycle();
  render(
    <KitProviders phone={phone}>
      <WorkspaceContext value={workspace}>
        <QueryClientProvider client={workspace.queryClient}>
          <PriceForm price={price} />
        </QueryClientProvider>
      </WorkspaceContext>
    </KitProviders>,
  );
  return screen.findByLabelText('Price');
}

test('groups the digits of a typed amount on blur', async () => {
  const input = await renderPriceField('');

  await userEvent.type(input, '485000');

  expect(input).toHaveDisplayValue('485,000.00');
});

test('omits the whole of a currency symbol that has a full stop', async () => {
  const input = await renderPriceField('1250', buildCompany({ currency: 'DKK', country: 'DK' }));

  expect(input).toHaveDisplayValue('1.250,00');
});

test('shows the ungrouped text while focused', async () => {
  const input = await renderPriceField('485000.00');

  fireEvent(input, 'focus');

  expect(input).toHaveDisplayValue('485000.00');
});

test('releases the selection after focus', async () => {
  const input = await renderPriceField('485000.00');

  fireEvent(input, 'focus');

  expect(input.props.selection).toBeUndefined();
});

test('keeps the form unedited after focus and blur', async () => {
  const input = await renderPriceField('485000');

  fireEvent(input, 'focus');
  fireEvent(input, 'blur');

  expect(screen.getByText('Unedited')).toBeOnTheScreen();
});

test.each(['12,75', '1000.005', ''])('shows the invalid amount %j as typed', async text => {
  expect(await renderPriceField(text)).toHaveDisplayValue(text);
});
