import { render, screen } from '@testing-library/react-native';
import { Input } from '..';
import { KitProviders } from './KitProviders';

function renderDecimalInput(locale: string) {
  jest.spyOn(Number.prototype, 'toLocaleString').mockImplementation(function (this: number) {
    return new Intl.NumberFormat(locale).format(this);
  });
  render(<Input aria-label="Price" inputMode="decimal" />, { wrapper: KitProviders });
  return screen.getByLabelText('Price');
}

afterEach(() => jest.mocked(Number.prototype.toLocaleString).mockRestore());

test('uses the decimal pad where the decimal separator is a point', () => {
  expect(renderDecimalInput('en-AU')).toHaveProp('inputMode', 'decimal');
});

test('uses a keyboard with a point on iOS where the decimal separator is a comma', () => {
  const input = renderDecimalInput('de-DE');

  expect(input).toHaveProp('keyboardType', 'numbers-and-punctuation');
  expect(input).not.toHaveProp('inputMode');
});
