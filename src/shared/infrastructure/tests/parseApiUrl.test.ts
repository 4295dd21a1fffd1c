import { parseApiUrl } from '../parseApiUrl';

test.each(['https://api.example.com', 'https://example.com:8443/api'])('accepts %s', apiUrl => {
  expect(parseApiUrl(apiUrl)).toBe(apiUrl);
});

test('removes a trailing slash', () => {
  expect(parseApiUrl('https://api.example.com/')).toBe('https://api.example.com');
});

test.each([
  undefined,
  '',
  'http://api.example.com',
  'api.example.com',
  'https://',
  'https://api.example.com ',
  'https://api.example.com?key=1',
])('rejects %p', apiUrl => {
  expect(() => parseApiUrl(apiUrl)).toThrow('RIDGECAP_API_URL must be an https:// URL');
});
