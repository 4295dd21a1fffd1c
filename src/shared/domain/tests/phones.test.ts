import PHONE_VECTORS from '../../../../test-vectors/phones.json';
import { parsePhone } from '../phones';

test.each(PHONE_VECTORS)('parses $input in $country as $expected', ({ input, country, expected }) => {
  expect(parsePhone(input, country)).toBe(expected);
});
