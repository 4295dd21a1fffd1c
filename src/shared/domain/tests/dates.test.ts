import { addDays, countDaysBetween, toBusinessDate } from '../dates';

test('dates an instant in the company time zone', () => {
  expect(toBusinessDate('2027-03-14T22:00:00.000000Z', 'Australia/Melbourne')).toBe('2027-03-15');
});

test('adds 365 days across a leap day', () => {
  expect(addDays('2027-03-15', 365)).toBe('2028-03-14');
});

test('counts calendar days between two dates', () => {
  expect(countDaysBetween('2027-10-01', '2027-10-05')).toBe(4);
});
