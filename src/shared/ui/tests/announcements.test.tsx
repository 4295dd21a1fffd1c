import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { FieldErrorText } from '../../forms';
import { Notice } from '..';
import { KitProviders } from './KitProviders';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

test("announces a field's error", () => {
  render(<FieldErrorText message="Enter a name" />, { wrapper: KitProviders });

  expect(announce.mock.calls).toEqual([['Enter a name']]);
});

test('announces a danger notice', () => {
  render(<Notice tone="danger" message="That didn't save" />, { wrapper: KitProviders });

  expect(announce.mock.calls).toEqual([["That didn't save"]]);
});

test('does not announce a notice of another tone', () => {
  render(<Notice tone="info" message="Prices include GST" />, { wrapper: KitProviders });

  expect(announce).not.toHaveBeenCalled();
});
