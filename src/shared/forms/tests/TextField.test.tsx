import { render, screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';
import { fillField, pressButton } from '../../../../dev/testing/interactions';
import { KitProviders } from '../../ui/tests/KitProviders';
import { SubmitButton, TextField, useAppForm } from '..';

const CONTACT_SCHEMA = z
  .object({ phone: z.string(), email: z.string() })
  .refine(({ phone, email }) => phone || email, { path: ['phone'], message: 'Add a contact' });

function ContactForm() {
  const form = useAppForm({
    schema: CONTACT_SCHEMA,
    defaultValues: { phone: '', email: '' },
    onSubmit: jest.fn(),
  });
  return (
    <>
      <TextField form={form} name="phone" label="Phone" />
      <TextField form={form} name="email" label="E-mail" dependentName="phone" />
      <SubmitButton form={form} label="Save" />
    </>
  );
}

test('clears the error of dependentName on a change that resolves it', async () => {
  render(<ContactForm />, { wrapper: KitProviders });
  await pressButton('Save');
  await screen.findByText('Add a contact');

  await fillField('E-mail', 'buyer@example.com');

  await waitFor(() => expect(screen.queryByText('Add a contact')).not.toBeOnTheScreen());
});
