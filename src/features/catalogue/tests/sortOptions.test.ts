import { buildColourOption } from '../../../../dev/testing/recordBuilders';
import { sortOptions } from '../domain/sortOptions';

test('sorts by numeric price, then by name', () => {
  const options = [
    buildColourOption({ name: 'Red earth', upgradePrice: '1200.00' }),
    buildColourOption({ name: 'Harbour', upgradePrice: '850.00' }),
    buildColourOption({ name: 'Gumleaf', upgradePrice: '850.00' }),
  ];

  expect(sortOptions(options).map(option => option.name)).toEqual(['Gumleaf', 'Harbour', 'Red earth']);
});
