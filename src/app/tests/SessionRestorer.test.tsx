import { screen } from '@testing-library/react-native';
import { FakePhone } from '../../../dev/fakes/FakePhone';
import { pressButton } from '../../../dev/testing/interactions';
import { launchApp } from '../../../dev/testing/renderApp';

test('offers a retry when the disk is full at the first launch', async () => {
  const phone = new FakePhone();
  phone.isDiskFull = true;
  launchApp(phone);
  await screen.findByRole('button', { name: 'Try again' });
  phone.isDiskFull = false;

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
