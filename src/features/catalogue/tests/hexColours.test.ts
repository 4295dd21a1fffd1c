import { lightenHex, parseHex } from '../domain/hexColours';

test.each([
  ['#3a4048', '#3A4048'],
  ['3A4048', '#3A4048'],
  [' # 3A4048; ', '#3A4048'],
  ['0X3A4048', '#3A4048'],
  ['#abc', '#AABBCC'],
  ['RGB(58, 64, 72)', '#3A4048'],
  ['rgb(0 5 255)', '#0005FF'],
])('parses %j as %s', (text, expected) => {
  expect(parseHex(text)).toBe(expected);
});

test.each(['', '#', '#3A404', '#3A404880', '#GGGGGG', 'charcoal', '58 64 72', 'rgb(256, 0, 0)'])(
  'rejects %j',
  text => {
    expect(parseHex(text)).toBeNull();
  },
);

test('mixes each channel with white', () => {
  expect(lightenHex('#0064FF', 0.2)).toBe('#3383FF');
});
